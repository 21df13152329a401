import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { RuleError } from '@zafral/domain/errors.js';
import { millisecondsInDay } from 'date-fns/constants';
import { isCreate } from '../../db/queue/entries.js';
import { StorageError } from '../../db/storage/createDocumentStore.js';
import { createSaveLedger } from '../support/createSaveLedger.js';
import { createTestDevice } from '../support/createTestDevice.js';
import { USER_ACTIONS } from '../support/randomWrites.js';
import { addPhoto } from './photos.js';

const MAX_CLOCK_SKEW_MS = 5 * millisecondsInDay;
const EXPECTED_ERROR_CODES = ['service_unavailable', 'media_unavailable', 'unexpected_response'];
const WEIGHTED_ACTIONS = [
  [USER_ACTIONS.create, 20],
  [USER_ACTIONS.update, 32],
  [USER_ACTIONS.delete, 5],
  [USER_ACTIONS.review, 8],
  [addPhoto, 1],
].flatMap(([action, weight]) => Array(weight).fill(action));

/** A member who edits random records on a device, and syncs it, while `schedule` injects faults. */
export async function createSimulatedUser(
  session,
  { network, schedule, picker, random, protectedIds, maxActionCount },
) {
  const pickSkewMs = () => random.pickItem([-1, 1]) * random.nextInteger(millisecondsInDay, MAX_CLOCK_SKEW_MS);
  let clockSkewMs = pickSkewMs();
  const device = await createTestDevice({ clock: { now: () => Date.now() + clockSkewMs } }, session);
  const ledger = createSaveLedger(device);
  const sendWithFaults = network.createInterceptor();
  const actionContext = {
    pickIndex: (count) => random.nextInteger(0, count - 1),
    protectedIds,
    pickRecord: picker.pickRecord,
  };

  /** A kill fails every write from a random one on, which may itself be stored, and discards the device's memory. */
  function runWithStorageFaults(activity, maxWriteCount, action) {
    const createInjector = (isKill) => async (countFault) => {
      const failureCount = device.storage.getFailureCount();
      const commitsFirstFailure = isKill && random.nextBoolean(0.5);
      device.storage.failWritesAfter(random.nextInteger(0, maxWriteCount), { commitsFirstFailure });
      try {
        return await action({ hasStorageFault: true });
      } finally {
        device.storage.allowWrites();
        const hasFailed = device.storage.getFailureCount() > failureCount;
        if (hasFailed) countFault();
        if (hasFailed && isKill) await device.restart();
      }
    };
    const injectors = {
      [`device killed during ${activity}`]: createInjector(true),
      [`device storage failed during ${activity}`]: createInjector(false),
    };
    return schedule.runWithFault(injectors, () => action({ hasStorageFault: false }));
  }

  /** A restart waits for the sync in flight, so it cannot be injected from inside that sync's interceptor. */
  async function runActions(actionCount, { isSyncing }) {
    for (let index = 0; index < actionCount; index += 1) {
      // An action does no I/O, and the database proxy runs on this event loop.
      await yieldToEventLoop();
      const runAction = () => random.pickItem(WEIGHTED_ACTIONS)(device, actionContext);
      try {
        const record = await ledger.trackAction(() =>
          isSyncing ? runAction() : runWithStorageFaults('a save', 0, runAction),
        );
        const { entry } = ledger.getSaves().get(record?.version) ?? {};
        if (entry && isCreate(entry)) picker.addRecordId(entry.mutation.recordType, record.id);
      } catch (error) {
        // The form shows either error and stays open, so nothing was confirmed.
        if (!(error instanceof RuleError || error instanceof StorageError)) throw error;
      }
    }
  }

  /** Resolves to whether the pass completed. */
  async function syncThrough(interceptor) {
    const { isOnline, error } = await device.syncThrough((send, request) =>
      ledger.trackRequest(() => interceptor(send, request)),
    );
    if (error && !(error instanceof StorageError || EXPECTED_ERROR_CODES.includes(error.code))) throw error;
    // Moves the clock past Retry-After instead of waiting for it.
    clockSkewMs += (error?.retryAfterSeconds ?? 0) * 1000;
    return isOnline && !error;
  }

  /** The user keeps editing while a request is in flight. */
  const sendWhileEditing = (send, request) =>
    sendWithFaults(send, request).finally(() =>
      runActions(random.nextBoolean(0.3) ? random.nextInteger(1, 3) : 0, { isSyncing: true }),
    );

  function moveClock(countFault) {
    clockSkewMs = -Math.sign(clockSkewMs) * Math.abs(pickSkewMs());
    countFault();
  }

  return Object.assign(device, {
    ledger,

    /** Edits offline, and then tries to sync once. */
    async runSession() {
      schedule.countSession();
      await runActions(random.nextInteger(1, maxActionCount), { isSyncing: false });
      await schedule.runWithFault({ 'device clock moved by days': moveClock }, () => undefined);
      await runWithStorageFaults('a sync', 2, ({ hasStorageFault }) =>
        syncThrough(hasStorageFault ? sendWithFaults : sendWhileEditing),
      );
    },

    syncWithoutFaults: () => syncThrough(network.sendToAnyReplica),
  });
}
