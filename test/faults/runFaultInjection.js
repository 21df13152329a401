import assert from 'node:assert/strict';
import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';
import { sumBy } from '@zafral/domain/numbers.js';
import { createRandom } from '../../dev/demo/random.js';
import { seedChanges } from '../../dev/demo/seedDemo.js';
import { startTemporaryServer } from '../../dev/startTemporaryServer.js';
import { createSampleChanges } from '../../server/test/support/sampleRecords.js';
import { auditSaves, recordMutationOrder } from '../support/auditSaves.js';
import { assertFindsByReference, assertStoresRecords, readServerRecords } from '../support/convergence.js';
import { assertDerivedValues } from '../support/derivedValues.js';
import { createFaultSchedule } from './createFaultSchedule.js';
import { createFaultyNetwork } from './createFaultyNetwork.js';
import { createRecordPicker } from './createRecordPicker.js';
import { createSimulatedUser } from './createSimulatedUser.js';
import { assertNoOrphanedMedia, assertPhotosOpen } from './photos.js';
import { startCluster } from './startCluster.js';

const DEVICE_COUNT = 20;
const ROLES = ['owner', 'technician', 'supervisor'];
const INITIAL_FARM_COUNT = 8;
const MAX_ATTEMPT_COUNT = 100;

/** Creates one organisation with sample records, and resolves to a session for each device. */
async function seedOrganization({ repositories }) {
  const server = await startTemporaryServer(repositories);
  try {
    const sessions = [await server.signUpOwner()];
    while (sessions.length < DEVICE_COUNT) {
      sessions.push(await server.addMember(sessions[0], ROLES[sessions.length % ROLES.length]));
    }
    const typeNames = Object.keys(RECORD_TYPES).filter((name) => !['organization', 'photo', 'conflict'].includes(name));
    const samples = Array.from({ length: INITIAL_FARM_COUNT }, (_, index) => createSampleChanges(typeNames, {}, index));
    await seedChanges(
      server,
      sessions[0].actor,
      samples.flatMap(({ changes }) => changes),
    );
    return sessions;
  } finally {
    await server.stop();
  }
}

async function repeatUntil(description, attempt) {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    const result = await attempt();
    if (result) return result;
  }
  return assert.fail(`Not reached in ${MAX_ATTEMPT_COUNT} attempts: ${description}`);
}

const waitForReplicas = ({ replicas }) => Promise.all(replicas.map(({ startPromise }) => startPromise));

/** Runs sessions on all devices at once, until `isFinished()` or the first defect, and at least one on each. */
async function runSessions(cluster, devices, isFinished) {
  async function runDevice(device) {
    do await device.runSession().catch((error) => cluster.defects.push(error));
    while (cluster.defects.length === 0 && !isFinished());
  }
  await Promise.all(devices.map(runDevice));
  await waitForReplicas(cluster);
  assert.ifError(cluster.defects[0]);
}

/** Resolves to the server's records at a moment when every device has them. The alert job can write at any time. */
async function settleDevices(cluster, devices) {
  for (const device of devices) {
    await repeatUntil('an empty queue', async () => {
      const isSynced = await device.syncWithoutFaults();
      await device.ledger.discardShownEntries();
      return isSynced && device.getStatus().queue.entries.length === 0;
    });
  }
  const { orgId } = devices[0].session.member;
  const readChangeNumber = async () => (await cluster.repositories.records.getSyncState(orgId)).changeNumber;
  return repeatUntil('a sync of every device with no write in between', async () => {
    const changeNumber = await readChangeNumber();
    const syncResults = await Promise.all(devices.map((device) => device.syncWithoutFaults()));
    const recordsByType = await readServerRecords(cluster, orgId);
    return syncResults.every(Boolean) && changeNumber === (await readChangeNumber()) && recordsByType;
  });
}

async function runOnCluster(cluster, { mutationCount, maxActionCount, seed, signal, onProgress }) {
  signal?.addEventListener('abort', () => cluster.defects.push(signal.reason));
  await recordMutationOrder(cluster.pool);
  const sessions = await seedOrganization(cluster);
  const initialRecords = await readServerRecords(cluster, sessions[0].member.orgId);

  const random = createRandom(seed);
  const getMutationCount = () => sumBy(devices, ({ ledger }) => ledger.getConfirmedCount());
  const schedule = createFaultSchedule(random);
  const context = {
    random,
    schedule,
    maxActionCount,
    network: createFaultyNetwork({ cluster, schedule, random }),
    picker: createRecordPicker(initialRecords),
    protectedIds: sessions.map(({ member }) => member.id),
  };
  const devices = await Promise.all(sessions.map((session) => createSimulatedUser(session, context)));

  await runSessions(cluster, devices, () => {
    onProgress?.(getMutationCount());
    return getMutationCount() >= mutationCount;
  });
  schedule.stopRepeats();
  await repeatUntil('a fault of every kind', async () => {
    if (schedule.hasInjectedEveryKind()) return true;
    return runSessions(cluster, random.shuffleItems(devices).slice(0, DEVICE_COUNT / 4), () => true);
  });

  const recordsByType = await settleDevices(cluster, devices);
  await assertPhotosOpen(cluster, sessions[0], recordsByType.photo);
  const outcomeCounts = await auditSaves(cluster.pool, { devices, initialRecords, recordsByType });
  assertDerivedValues(recordsByType);
  for (const device of devices) await assertStoresRecords(device, recordsByType);
  await assertFindsByReference(random.pickItem(devices), recordsByType);
  // A sweep of a running server would hold queue entries that this one must see.
  await Promise.all(cluster.replicas.map((replica) => replica.stop()));
  await assertNoOrphanedMedia(cluster, recordsByType.photo);
  assert.ifError(cluster.defects[0]);

  return {
    mutationCount: getMutationCount(),
    outcomeCounts,
    faultCounts: schedule.faultCounts,
    requestCount: sumBy(devices, ({ requestCount }) => requestCount),
    recordCount: Object.values(recordsByType).flat().length,
    photoCount: recordsByType.photo.length,
  };
}

/**
 * Runs 20 devices against two servers under faults until at least `mutationCount` mutations are confirmed to their
 * users, then asserts that nothing is lost, duplicated or inconsistent. A user takes up to `maxActionCount` actions
 * between two syncs. Resolves to the figures of the run.
 */
export async function runFaultInjection(options) {
  const cluster = await startCluster();
  try {
    assert.ifError(cluster.defects[0]);
    return await runOnCluster(cluster, options);
  } finally {
    await cluster.stop();
  }
}
