import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { deleteRecord, updateRecord } from '@zafral/domain/mutations/changes.js';
import { isResident } from '@zafral/domain/records/partitions.js';
import { presentRecord, RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';
import fc from 'fast-check';

import { decodeCursor, encodeCursor } from '../http/cursor.js';
import { applyChanges } from '../records/applyChanges.js';
import { iterateRecords } from '../records/listRecords.js';
import { positionSchema } from '../sync/schemas.js';
import { synchronizeDevice } from '../sync/synchronizeDevice.js';
import { assertError } from './support/accountRequests.js';
import {
  createSample,
  createSamples,
  createSyncClient,
  FARM_TYPE_NAMES,
  LAND_TYPE_NAMES,
  listChangedKeys,
  recordStatements,
  storeChanges,
  storeSamples,
} from './support/recordRequests.js';
import { startTestServer } from './support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

let owner, ids;
async function createFarm() {
  owner = await server.signUpOwner();
  ids = await storeSamples(server, owner, FARM_TYPE_NAMES);
}
beforeEach(createFarm);

const createPagedClient = (limits) =>
  createSyncClient(server, owner, async (request) => {
    const replyText = await synchronizeDevice(server.dependencies, owner.actor, request, {
      maxRows: 1000,
      maxBytes: 1e6,
      ...limits,
    });
    return JSON.parse(replyText);
  });

async function assertConverged(device) {
  const expectedRecords = new Map();
  for (const typeName of Object.keys(RECORD_TYPES)) {
    for await (const { record } of iterateRecords(server.repositories, owner.actor.orgId, typeName)) {
      expectedRecords.set(`${typeName}/${record.id}`, presentRecord(typeName, record, server.clock.now()));
    }
  }
  assert.deepEqual(device.records, expectedRecords);
}

test('a first download sends resident records, then history by partition, each record once', async () => {
  const otherIds = await storeSamples(server, owner, LAND_TYPE_NAMES);
  await storeChanges(server, owner, [
    ...createSamples(30, 'inspection', ids, (index) => ({
      fieldId: [ids, otherIds][index % 2].field,
      at: `${2024 - (index % 5)}-03-04T14:30:00.123Z`,
    })),
    ...createSamples(12, 'task', ids, (index) => ({ status: index % 2 ? 'cancelled' : 'planned' })),
  ]);
  const device = createPagedClient({ maxRows: 4 });
  const replies = await device.pullChanges();
  await assertConverged(device);

  const keys = replies.flatMap(listChangedKeys);
  assert.equal(keys.length, device.records.size);
  assert.equal(Math.max(...replies.map((reply) => listChangedKeys(reply).length)), 4);
  const isResidentKey = (key) => isResident(key.split('/')[0], device.records.get(key));
  const firstHistoryPageIndex = replies.findIndex((reply) => !listChangedKeys(reply).every(isResidentKey));
  assert.deepEqual(
    replies
      .slice(firstHistoryPageIndex + 1)
      .flatMap(listChangedKeys)
      .filter(isResidentKey),
    [],
  );
  const sortKeys = replies
    .flatMap(({ changes }) => changes.inspection ?? [])
    .map(({ fieldId, at, id }) => `${fieldId} ${at} ${id}`);
  assert.deepEqual(sortKeys, sortKeys.toSorted());
});

test('a page ends at its byte limit, and holds at least one record', async () => {
  const [device, newDevice] = [createPagedClient({ maxBytes: 15_000 }), createPagedClient({ maxBytes: 1 })];
  await device.pullChanges();
  await storeChanges(
    server,
    owner,
    createSamples(6, 'inspection', ids, () => ({ notes: 'ñ'.repeat(5000), at: '2020-01-01T00:00:00Z' })),
  );
  assert.deepEqual(
    (await device.pullChanges()).map((reply) => listChangedKeys(reply).length),
    [2, 2, 2, 0],
  );
  assert.equal((await newDevice.pullChanges()).length, newDevice.records.size + 1);
  await assertConverged(newDevice);
});

test('a reply in the middle of a download has the consequences of its own mutations', async () => {
  const device = createPagedClient({ maxRows: 1 });
  const reply = await device.sendChanges([
    createSample('progressEntry', ids),
    deleteRecord('inspection', ids.inspection),
  ]);
  assert.deepEqual(
    [reply.hasMore, reply.changes.task[0].doneHa, reply.changes.field[0].lastInspectionAt],
    [true, 3, null],
  );
  assert.deepEqual(
    reply.deletions.map(({ recordId }) => recordId),
    [ids.inspection, ids.photo],
  );
  await device.pullChanges();
  await assertConverged(device);
});

test('writes between any two pages are never skipped', async () => {
  const stepsArbitrary = fc.array(fc.tuple(fc.nat(4), fc.nat(11), fc.boolean()), { minLength: 15, maxLength: 25 });
  const property = fc.asyncProperty(fc.integer({ min: 1, max: 6 }), stepsArbitrary, async (maxRows, steps) => {
    await createFarm();
    const inspections = await storeChanges(server, owner, createSamples(12, 'inspection', ids));
    const tasks = await storeChanges(
      server,
      owner,
      createSamples(12, 'task', ids, (index) => ({ status: index % 2 ? 'cancelled' : 'planned' })),
    );
    const [device, writer] = [createPagedClient({ maxRows }), createPagedClient()];
    for (const [kind, index, isOwnWrite] of steps) {
      const change = [
        createSample('inspection', ids, { at: '2001-01-01T00:00:00Z' }),
        updateRecord('inspection', inspections[index], { at: `${2018 + index}-01-01T00:00:00Z` }),
        deleteRecord('inspection', inspections[index].id),
        updateRecord('task', tasks[index], { status: index % 2 ? 'planned' : 'cancelled' }),
        deleteRecord('task', tasks[index].id),
      ][kind];
      await (isOwnWrite ? device : writer).sendChanges([change]);
      await device.sendMutations([]);
    }
    await device.pullChanges();
    await assertConverged(device);
  });
  await fc.assert(property, { seed: 1, numRuns: 6 });
});

test('devices that write and read at once all converge', async () => {
  const devices = Array.from({ length: 6 }, () => createPagedClient({ maxRows: 25 }));
  await Promise.all(
    devices.map(async (device, index) => {
      for (let round = 0; round < 10; round++) await device.sendChanges(createSamples(index % 3, 'progressEntry', ids));
    }),
  );
  for (const device of devices) {
    await device.pullChanges();
    await assertConverged(device);
  }
  assert.equal(devices[0].records.get(`task/${ids.task}`).doneHa, 61 * 1.5);
});

test('a reader neither waits for an open transaction nor skips it, and a later writer waits', async () => {
  const device = createSyncClient(server, owner);
  await device.pullChanges();
  let laterWrite;
  await server.repositories.runTransaction(async (transaction) => {
    await applyChanges(transaction, {
      actor: owner.actor,
      changes: [createSample('crew')],
      source: 'rest',
      now: server.clock.now(),
    });
    laterWrite = storeChanges(server, owner, [createSample('product')]);
    assert.deepEqual((await device.sendMutations([])).changes, {});
  });
  await laterWrite;
  assert.deepEqual(Object.keys((await device.sendMutations([])).changes), ['crew', 'product']);
});

test('with nothing changed, a request reads only the counter, and takes no lock', async () => {
  const device = createPagedClient();
  await device.pullChanges();
  const statements = await recordStatements(server.pool, () => device.pullChanges());
  assert.equal(statements.length, 1);
  assert.match(statements[0], /FROM change_counters WHERE org_id = \$1$/);
});

test('a cursor from another history applies nothing and gets resetRequired', async () => {
  const device = createSyncClient(server, owner);
  await device.pullChanges();
  const position = decodeCursor(positionSchema, device.cursor);

  async function assertReset(cursor) {
    for (const changes of [[], [deleteRecord('farm', ids.farm)]]) {
      device.cursor = cursor;
      const expectedReply = {
        results: [],
        changes: {},
        deletions: [],
        cursor: null,
        hasMore: false,
        resetRequired: true,
      };
      assert.deepEqual(await device.sendChanges(changes), expectedReply);
    }
  }
  await assertReset(encodeCursor({ ...position, changeNumber: position.changeNumber + 1 }));
  await assertReset((await createSyncClient(server, await server.signUpOwner()).sendMutations([])).cursor);
  await server.pool.query('UPDATE database_state SET sync_epoch = DEFAULT');
  await assertReset(encodeCursor(position));

  const [reply] = await device.pullChanges();
  assert.deepEqual([reply.resetRequired, reply.changes.farm.length], [false, 1]);
});

test('a cursor that the server did not issue gets 400', async () => {
  const position = decodeCursor(positionSchema, (await createSyncClient(server, owner).sendMutations([])).cursor);
  const defects = [
    { changeNumber: -1 },
    { changeNumber: 1e30 },
    { download: { recordType: 'users', scope: 'resident' } },
    { download: { recordType: 'farm', scope: 'history' } },
    { download: { recordType: 'farm', scope: 'resident', afterKey: ['abc'] } },
    { download: { recordType: 'task', scope: 'history', afterKey: [ids.farm, '2024-02-30', ids.task] } },
  ];
  for (const cursor of [
    '',
    'abc',
    encodeCursor(null),
    ...defects.map((defect) => encodeCursor({ ...position, ...defect })),
  ]) {
    const response = await server.createClient(owner).post('/sync').send({ sentAt: new Date().toISOString(), cursor });
    assertError(response, 400, 'invalid_cursor');
  }
});
