import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createRecord } from '@zafral/domain/mutations/changes.js';
import { startTestServer } from '../server/test/support/startTestServer.js';
import { ApiError } from '../services/api/ApiError.js';
import { assertConverged, listServerRecords } from './support/convergence.js';
import { createTestDevice, dropReply, dropRequest } from './support/createTestDevice.js';
import { buildInspectionValues, createSyncedTeam, INSPECTED_AT } from './support/farmFixtures.js';

const DAY_MS = 86_400_000;
const server = await startTestServer();
after(() => server.stop());

const saveInspections = (device, field, count) =>
  device.store.save(Array.from({ length: count }, () => createRecord('inspection', buildInspectionValues(field))));

async function countInspections(device) {
  await device.sync();
  return (await device.store.queryRecords('inspection')).length;
}

/** Runs `action` after the server has answered the first request, and before the device sees the reply. */
function runInFlight(action) {
  let actionResult = null;
  return async (send) => {
    const response = await send();
    await (actionResult ??= action());
    return response;
  };
}

/** Resolves to a function that undoes the organisation's later inspections and replaces the sync epoch, as a restore does. */
async function createBackup(orgId) {
  const { pool, repositories } = server;
  const fields = await listServerRecords(server, orgId, 'field');
  const idsByTable = { inspections: [], applied_mutations: [] };
  for (const table of Object.keys(idsByTable)) {
    idsByTable[table] = (await pool.query(`SELECT id FROM ${table} WHERE org_id = $1`, [orgId])).rows.map(
      ({ id }) => id,
    );
  }
  return async function restoreBackup() {
    for (const [table, ids] of Object.entries(idsByTable)) {
      await pool.query(`DELETE FROM ${table} WHERE org_id = $1 AND id <> ALL ($2)`, [orgId, ids]);
    }
    const currentFields = await listServerRecords(server, orgId, 'field');
    const writes = fields.map((record) => ({
      recordType: 'field',
      record,
      previous: currentFields.find(({ id }) => id === record.id),
    }));
    const { changeNumber } = await repositories.records.getSyncState(orgId);
    await repositories.records.saveChanges(orgId, { writes, lastChangeNumber: changeNumber });
    await pool.query('UPDATE database_state SET sync_epoch = gen_random_uuid()');
  };
}

test('a retry after a lost reply makes one record', async () => {
  const { owner, technician, field } = await createSyncedTeam(server);
  await saveInspections(technician, field, 1);
  await technician.syncThrough(dropReply);
  assert.equal(technician.getStatus().pendingCount, 1);
  assert.equal(await countInspections(technician), 1);
  assert.equal(await countInspections(owner), 1);
  assert.equal(technician.getStatus().conflictCount, 0);
});

test('30 queued records survive an expired token', async () => {
  const { owner, technician, field } = await createSyncedTeam(server);
  await saveInspections(technician, field, 30);
  technician.token = 'expired';
  await assert.rejects(technician.sync(), { status: 401 });
  technician.token = technician.session.token;
  await technician.restart();
  await technician.sync();
  assert.equal(await countInspections(owner), 30);
});

test('an edit made while the previous one is in flight is sent next and stands', async () => {
  const { owner, technician, field } = await createSyncedTeam(server);
  const editedField = await owner.updateRecord('field', field, { name: 'First' });
  await owner.syncThrough(runInFlight(() => owner.updateRecord('field', editedField, { name: 'Second' })));
  await technician.sync();
  assert.equal(technician.store.getRecord('field', field.id).name, 'Second');
  assert.deepEqual(owner.store.getRecords('conflict'), []);
});

test('a record deleted while a download that holds it is in flight never shows again', async () => {
  const { owner, technician, field } = await createSyncedTeam(server);
  const [inspection] = await saveInspections(technician, field, 1);
  await technician.sync();
  await owner.sync();
  await technician.updateRecord('inspection', inspection, { notes: 'Edited' });
  await technician.sync();

  const shownRecords = [];
  await owner.syncThrough(
    runInFlight(async () => {
      await owner.deleteRecord('inspection', inspection.id);
      owner.store.watchRecords('inspection', {}, ({ records }) => shownRecords.push(...records));
    }),
  );
  assert.equal(await countInspections(technician), 0);
  assert.deepEqual(shownRecords, []);
});

test('an inspection keeps its date when it syncs days later from a skewed clock', async () => {
  const { owner, technician, field } = await createSyncedTeam(server);
  const skewedDevice = await createTestDevice(server, technician.session, { clockSkewMs: 2 * DAY_MS });
  await skewedDevice.sync();
  const [inspection] = await saveInspections(skewedDevice, field, 1);
  server.clock.advanceTime(3 * DAY_MS);
  await skewedDevice.sync();
  await owner.sync();
  assert.equal((await owner.findRecord('inspection', inspection.id)).at, INSPECTED_AT);
});

test('a long queue goes in compressed batches, and an interrupted first download resumes', async () => {
  const { owner, technician, field } = await createSyncedTeam(server);
  await saveInspections(technician, field, 6000);
  const encodings = [];
  await technician.syncThrough((send, { config }) => {
    encodings.push(config.headers['Content-Encoding']);
    return send();
  });
  assert.deepEqual(encodings.filter(Boolean), Array(6).fill('gzip'));

  const newDevice = await createTestDevice(server, owner.session);
  await newDevice.syncThrough((send) => (newDevice.requestCount === 1 ? send() : dropRequest()));
  await newDevice.restart();
  assert.equal(newDevice.getStatus().isDownloading, true);
  assert.equal(newDevice.store.getRecords('field').length, 2);
  assert.notEqual((await newDevice.store.sync.readOutbox()).cursor, null);
  await saveInspections(newDevice, field, 1);
  assert.equal(await countInspections(newDevice), 6001);
  assert.equal(newDevice.getStatus().isDownloading, false);
});

test("a proxy's body limit splits the batch", async () => {
  const { owner, technician, field } = await createSyncedTeam(server);
  await saveInspections(technician, field, 100);
  await technician.syncThrough(async (send, { body }) => {
    if (body.length > 2000) throw new ApiError({ status: 413, code: 'unexpected_response' });
    return send();
  });
  assert.equal(await countInspections(owner), 100);
});

test('a sync with no changes is one request that reads no records', async () => {
  const { owner } = await createSyncedTeam(server);
  owner.requestCount = 0;
  const { readLength, writtenLength } = await owner.storage.measureUsage(owner.sync);
  assert.deepEqual([owner.requestCount, readLength], [1, 0]);
  assert.ok(writtenLength < 2000, `wrote ${writtenLength} characters`);
});

test('after a restore, devices download again, keep their queues and send the lost records', async () => {
  const { owner, technician, field, otherField } = await createSyncedTeam(server);
  await saveInspections(technician, field, 1);
  await technician.sync();
  const restoreBackup = await createBackup(owner.session.actor.orgId);

  const [lostInspection] = await saveInspections(technician, otherField, 2);
  await technician.sync();
  await owner.sync();
  await technician.updateRecord('inspection', lostInspection, { notes: 'Queued edit' });
  await restoreBackup();

  technician.requestCount = 0;
  await technician.syncThrough((send) => (technician.requestCount === 1 ? send() : dropRequest()));
  await technician.restart();
  assert.equal(await countInspections(technician), 3);
  assert.equal(await countInspections(owner), 3);
  assert.equal((await owner.findRecord('inspection', lostInspection.id)).notes, 'Queued edit');
  assert.equal(technician.getStatus().conflictCount, 0);
  assert.deepEqual(
    (await technician.storage.getAllKeys()).filter((key) => key.includes('/records/0/')),
    [],
  );
  await assertConverged(server, [owner, technician]);
});
