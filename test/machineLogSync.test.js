import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../server/test/support/startTestServer.js';
import { createSyncedTeam } from './support/farmFixtures.js';

const server = await startTestServer();
after(() => server.stop());

/** Two devices that both hold a machine at 1,200 h. */
async function createSharedMachine() {
  const { owner, technician } = await createSyncedTeam(server);
  const { id: machineId } = await owner.createRecord('machine', { name: 'Tractor 1', hourMeter: 1200 });
  await owner.sync();
  await technician.sync();
  const getHourMeter = (device) => device.store.getRecord('machine', machineId).hourMeter;

  return {
    owner,
    technician,
    getHourMeter,
    createLog: (device, startHours, endHours) =>
      device.createRecord('machineLog', { machineId, date: '2026-03-02', startHours, endHours }),

    /** Syncs the technician's queue before the owner's, then compares the server and both devices. */
    async assertSyncedState(expected) {
      for (const device of [technician, owner, technician]) await device.sync();
      const { body } = await server.createClient(owner.session).get(`/machines/${machineId}`).expect(200);
      assert.equal(body.hourMeter, expected.hourMeter);
      for (const device of [owner, technician]) {
        const logs = await device.store.queryRecords('machineLog', { where: { machineId } });
        assert.deepEqual({ hourMeter: getHourMeter(device), logCount: logs.length }, expected);
        assert.equal(device.getStatus().rejectedCount, 0);
      }
    },
  };
}

test('the logs of two offline devices arrive out of order and all land', async () => {
  const { owner, technician, createLog, assertSyncedState } = await createSharedMachine();
  await createLog(owner, 1200, 1208);
  await createLog(technician, 1208, 1215.5);
  await createLog(owner, 1215.5, 1220);
  await createLog(technician, 1220, 1226);
  await assertSyncedState({ hourMeter: 1226, logCount: 4 });
});

test('a queued log that overlaps another is rejected alone, and lands once corrected', async () => {
  const { owner, technician, createLog, assertSyncedState } = await createSharedMachine();
  await createLog(technician, 1206, 1212);
  const overlappingLog = await createLog(owner, 1200, 1208);
  await createLog(owner, 1212, 1214);
  await technician.sync();
  await owner.sync();
  assert.deepEqual(
    owner.getStatus().queue.rejected.map(({ error }) => error.code),
    ['hours_overlap'],
  );

  await owner.updateRecord('machineLog', overlappingLog, { endHours: 1206 });
  await assertSyncedState({ hourMeter: 1214, logCount: 3 });
});

test('deleting or shortening a log corrects hourMeter, offline and after the sync', async () => {
  const { owner, technician, createLog, getHourMeter, assertSyncedState } = await createSharedMachine();
  const firstLog = await createLog(owner, 1200, 1208);
  const secondLog = await createLog(technician, 1208, 1216);
  await assertSyncedState({ hourMeter: 1216, logCount: 2 });

  await technician.restart();
  await technician.deleteRecord('machineLog', secondLog.id);
  assert.equal(getHourMeter(technician), 1208);
  await owner.updateRecord('machineLog', await owner.findRecord('machineLog', firstLog.id), { endHours: 1205 });
  await assertSyncedState({ hourMeter: 1205, logCount: 1 });

  await owner.deleteRecord('machineLog', firstLog.id);
  assert.equal(getHourMeter(owner), 1200);
  await assertSyncedState({ hourMeter: 1200, logCount: 0 });
});
