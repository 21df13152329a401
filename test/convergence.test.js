import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { RuleError } from '@zafral/domain/errors.js';
import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';
import fc from 'fast-check';
import { StorageError } from '../db/storage/createDocumentStore.js';
import { applyChanges } from '../server/records/applyChanges.js';
import { createSampleChanges } from '../server/test/support/sampleRecords.js';
import { startTestServer } from '../server/test/support/startTestServer.js';
import { auditSaves, recordMutationOrder } from './support/auditSaves.js';
import { assertConverged, readServerRecords } from './support/convergence.js';
import { createSaveLedger } from './support/createSaveLedger.js';
import { createTestDevice, dropReply } from './support/createTestDevice.js';
import { assertDerivedValues } from './support/derivedValues.js';
import { USER_ACTIONS } from './support/randomWrites.js';

const DAY_MS = 86_400_000;
const ROLES = ['owner', 'owner', 'supervisor'];
const ACTION_WEIGHTS = { create: 8, update: 14, delete: 2, review: 2, sync: 2, loseReply: 1, restart: 1 };

const server = await startTestServer();
after(() => server.stop());
await recordMutationOrder(server.pool);

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(ROLES.length - 1),
  action: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  isDiskFull: fc.nat(15).map((value) => value === 0),
  choices: fc.array(fc.nat(), { minLength: 16, maxLength: 16 }),
});

async function createDevices(clockSkewsMs) {
  const founder = await server.signUpOwner();
  const typeNames = Object.keys(RECORD_TYPES).filter((typeName) => typeName !== 'organization');
  const changes = [0, 1, 2].flatMap((index) => createSampleChanges(typeNames, {}, index).changes);
  await server.repositories.runTransaction((repositories) =>
    applyChanges(repositories, { actor: founder.actor, changes, source: 'system', now: server.clock.now() }),
  );
  const devices = [];
  for (const [index, role] of ROLES.entries()) {
    const session = index === 0 ? founder : await server.addMember(founder, role);
    const device = await createTestDevice(server, session, { clockSkewMs: clockSkewsMs[index] });
    await device.sync();
    devices.push(Object.assign(device, { ledger: createSaveLedger(device) }));
  }
  return devices;
}

async function syncDevice(device, interceptor = device.ledger.trackRequest) {
  const { error } = await device.syncThrough(interceptor);
  if (error) throw error;
}

const DEVICE_ACTIONS = {
  sync: syncDevice,
  loseReply: (device) =>
    syncDevice(device, (send, request) => dropReply(() => device.ledger.trackRequest(send, request))),
  restart: (device) => device.restart(),
};

async function runStep(devices, { deviceIndex, action, isDiskFull, choices }) {
  const device = devices[deviceIndex];
  let choiceCount = 0;
  const pickIndex = (count) => choices[choiceCount++ % choices.length] % count;
  const protectedIds = devices.map(({ session }) => session.member.id);
  server.clock.advanceTime(60_000);
  if (isDiskFull) device.storage.failWritesAfter(pickIndex(2));
  try {
    if (DEVICE_ACTIONS[action]) await DEVICE_ACTIONS[action](device);
    else await device.ledger.trackAction(() => USER_ACTIONS[action](device, { pickIndex, protectedIds }));
  } catch (error) {
    if (!(error instanceof RuleError || (isDiskFull && error instanceof StorageError))) throw error;
  }
  device.storage.allowWrites();
}

test('three devices converge on the server with nothing lost or duplicated', async () => {
  const property = fc.asyncProperty(
    fc.tuple(...ROLES.map(() => fc.integer({ min: -3 * DAY_MS, max: 3 * DAY_MS }))),
    fc.array(stepArbitrary, { minLength: 300, maxLength: 300 }),
    async (clockSkewsMs, steps) => {
      const devices = await createDevices(clockSkewsMs);
      const { orgId } = devices[0].session.member;
      const initialRecords = await readServerRecords(server, orgId);
      for (const step of steps) await runStep(devices, step);

      for (const device of devices) {
        await syncDevice(device);
        assert.equal(device.getStatus().pendingCount, 0);
        while (await device.ledger.discardShownEntries()) await syncDevice(device);
      }
      await assertConverged(server, devices);
      const recordsByType = await readServerRecords(server, orgId);
      assertDerivedValues(recordsByType);
      await auditSaves(server.pool, { devices, initialRecords, recordsByType });
    },
  );
  const { SYNC_RUN_COUNT = 5, SYNC_SEED = 1 } = process.env;
  await fc.assert(property, {
    numRuns: Number(SYNC_RUN_COUNT),
    seed: Number(SYNC_SEED),
    unbiased: true,
    endOnFailure: true,
  });
});
