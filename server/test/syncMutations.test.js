import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { gzipSync } from 'node:zlib';

import { deleteRecord, updateRecord } from '@zafral/domain/mutations/changes.js';
import { encodeMutationTables } from '@zafral/domain/mutations/mutationTables.js';

import { assertError, DAY_MS, MINUTE_MS } from './support/accountRequests.js';
import { dumpTables } from './support/dumpTables.js';
import {
  createSample,
  createSamples,
  createSyncClient,
  FARM_TYPE_NAMES,
  listChangedKeys,
  recordStatements,
  storeSamples,
} from './support/recordRequests.js';
import { startTestServer } from './support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

let owner, ids, device;
beforeEach(async () => {
  owner = await server.signUpOwner();
  ids = await storeSamples(
    server,
    owner,
    FARM_TYPE_NAMES.filter((name) => name !== 'conflict'),
  );
  device = createSyncClient(server, owner);
  await device.pullChanges();
  server.clock.advanceTime(60 * MINUTE_MS);
});

const getRecord = (typeName) => device.records.get(`${typeName}/${ids[typeName]}`);
const editRecord = (typeName, values) => updateRecord(typeName, getRecord(typeName), values);
const listOutcomes = ({ results }) => results.map(({ status, error }) => error?.code ?? status);

test('a retry after a lost reply writes nothing, and still brings the derived changes', async () => {
  const { cursor } = device;
  const mutations = device.stampChanges([createSample('progressEntry', ids), deleteRecord('worker', ids.worker)]);
  const firstReply = await device.sendMutations(mutations);
  const expectedTables = await dumpTables(server.pool);

  device.cursor = cursor;
  assert.deepEqual(await device.sendMutations(mutations), firstReply);
  assert.deepEqual(await dumpTables(server.pool), expectedTables);
  assert.equal(getRecord('task').doneHa, 3);
});

test('a repeated mutation gets its first status and the record as it now stands', async () => {
  const mutations = device.stampChanges([editRecord('plot', { name: 'First' })]);
  await device.sendMutations(mutations);
  const laterMutations = device.stampChanges([editRecord('plot', { name: 'Second' })]);
  const { results } = await device.sendMutations([
    { ...mutations[0], mutationId: mutations[0].mutationId.toUpperCase() },
    ...laterMutations,
    ...laterMutations,
  ]);
  assert.deepEqual(
    results.map(({ status, hasConflict, record }) => [status, hasConflict, record.name]),
    Array(3).fill(['applied', false, 'Second']),
  );
});

test('a malformed or refused mutation is rejected alone', async () => {
  const [valid] = device.stampChanges([createSample('inspection', ids)]);
  const defects = [
    { mutationId: 7 },
    { mutationId: { nested: [] } },
    { recordType: 'constructor' },
    { recordType: null },
    { operation: 'merge' },
    { recordId: 'abc' },
    { editedAt: '2024-02-30T00:00:00Z' },
    { record: null },
    { record: [] },
    { record: { ...valid.record, notes: 'a\0b' } },
    { record: { ...valid.record, notes: '\ud800' } },
    { record: { ...valid.record, fieldId: randomUUID() } },
  ];
  const malformed = [
    null,
    5,
    'text',
    [],
    {},
    ...defects.map((defect) => ({ ...valid, mutationId: randomUUID(), recordId: randomUUID(), ...defect })),
  ];
  const { results } = await device.sendMutations([...malformed, valid]);
  assert.deepEqual(
    results.map(({ status }) => status),
    [...malformed.map(() => 'rejected'), 'applied'],
  );
  for (const result of results)
    assert.deepEqual(Object.keys(result), ['mutationId', 'status', 'hasConflict', 'error', 'record']);
});

test('a rejection is not remembered, so a child lands after its parent is corrected', async () => {
  const crew = createSample('crew', ids, { name: '' });
  const mutations = device.stampChanges([crew, createSample('worker', { crew: crew.recordId })]);
  assert.deepEqual(listOutcomes(await device.sendMutations(mutations)), ['validation_failed', 'unknown_reference']);
  mutations[0].record.name = 'Crew 2';
  assert.deepEqual(listOutcomes(await device.sendMutations(mutations)), ['applied', 'applied']);
});

for (const skewMs of [0, 3 * DAY_MS, -3 * DAY_MS]) {
  for (const isLaterEdit of [true, false]) {
    test(`the ${isLaterEdit ? 'later' : 'earlier'} edit arrives second, from a clock off by ${skewMs} ms`, async () => {
      const supervisor = await server.addMember(owner, 'supervisor');
      const otherDevice = createSyncClient(server, supervisor);
      await otherDevice.pullChanges();
      const now = server.clock.now();
      const editedAt = now + skewMs - (isLaterEdit ? 5 : 15) * MINUTE_MS;
      const mutations = otherDevice.stampChanges([editRecord('task', { title: 'Supervisor' })], editedAt);
      await device.sendMutations(device.stampChanges([editRecord('task', { title: 'Owner' })], now - 10 * MINUTE_MS));

      const {
        results: [result],
        changes,
      } = await otherDevice.sendMutations(mutations, now + skewMs);
      const expected = isLaterEdit
        ? ['applied', true, 'Supervisor', 'Owner', owner.member.id]
        : ['superseded', true, 'Owner', 'Supervisor', supervisor.member.id];
      const [{ losingRecord, authorId }] = changes.conflict;
      assert.deepEqual(
        [result.status, result.hasConflict, result.record.title, losingRecord.title, authorId],
        expected,
      );
      assert.deepEqual((await device.sendMutations([])).changes.conflict, changes.conflict);
      assert.deepEqual((await otherDevice.sendMutations(mutations)).results, [result]);
    });
  }
}

test("Monday's inspection keeps its time on Thursday, and editedAt is capped at now", async () => {
  const now = server.clock.now();
  const mutations = device.stampChanges(
    [createSample('inspection', ids, { at: '2024-03-04T08:00:00-05:00' })],
    now + DAY_MS,
  );
  const [{ record }] = (await device.sendMutations(mutations, now - DAY_MS)).results;
  assert.deepEqual(
    [record.at, record.editedAt, record.version],
    ['2024-03-04T13:00:00.000Z', new Date(now).toISOString(), mutations[0].mutationId],
  );
});

test('a reply has the derived changes with their version unchanged, and echoes no result', async () => {
  const { version } = getRecord('field');
  const reply = await device.sendChanges([createSample('inspection', ids, { at: '2025-01-01T00:00:00Z' })]);
  assert.deepEqual(listChangedKeys(reply), [`field/${ids.field}`]);
  assert.deepEqual(
    [getRecord('field').lastInspectionAt, getRecord('field').version, getRecord('field').status],
    ['2025-01-01T00:00:00.000Z', version, 'harvesting'],
  );
  assert.deepEqual((await device.sendMutations([])).changes, {});
});

test('a deletion lists every cascaded record to every device, and is final', async () => {
  const otherDevice = createSyncClient(server, owner);
  await otherDevice.pullChanges();
  const lateChanges = [
    editRecord('inspection', { notes: 'Late' }),
    createSample('inspection', ids),
    createSample('farm', ids, { id: ids.farm }),
    deleteRecord('plot', ids.plot),
  ];
  const { deletions } = await device.sendChanges([deleteRecord('farm', ids.farm)]);

  assert.deepEqual(
    [...device.records.keys()].map((key) => key.split('/')[0]),
    ['organization', 'member', 'crew', 'worker', 'machine', 'implement', 'product', 'planTemplate', 'machineLog'],
  );
  assert.deepEqual((await otherDevice.sendMutations([])).deletions, deletions);
  assert.deepEqual(otherDevice.records, device.records);
  assert.deepEqual(listOutcomes(await otherDevice.sendChanges(lateChanges)), [
    'superseded',
    'parent_deleted',
    'superseded',
    'applied',
  ]);
});

test('a field plan can be created again after its deletion, which is then no longer sent', async () => {
  const { cursor } = device;
  await device.sendChanges([deleteRecord('fieldPlan', ids.fieldPlan)]);
  assert.deepEqual(listOutcomes(await device.sendChanges(createSamples(2, 'fieldPlan', ids))), [
    'applied',
    'superseded',
  ]);
  device.cursor = cursor;
  const reply = await device.sendMutations([]);
  assert.deepEqual([listChangedKeys(reply), reply.deletions], [[`fieldPlan/${ids.fieldPlan}`], []]);
});

test('one batch can swap two tickets, and move a field out of the plot that it deletes', async () => {
  const [{ record: second }] = (await device.sendChanges(createSamples(1, 'delivery', ids))).results;
  const plot = createSample('plot', ids);
  const reply = await device.sendChanges([
    editRecord('delivery', { ticket: 'temporary' }),
    updateRecord('delivery', second, { ticket: 'T-0' }),
    editRecord('delivery', { ticket: 'T-1' }),
    plot,
    editRecord('field', { plotId: plot.recordId }),
    deleteRecord('plot', ids.plot),
  ]);
  assert.deepEqual(listOutcomes(reply), Array(6).fill('applied'));
  const newDevice = createSyncClient(server, owner);
  await newDevice.pullChanges();
  assert.deepEqual(newDevice.records, device.records);
});

test('the number of statements does not grow with the batch', async () => {
  async function countStatements(recordCount) {
    const creations = ['field', 'task', 'inspection', 'progressEntry', 'delivery'].flatMap((typeName) =>
      createSamples(recordCount, typeName, ids),
    );
    const deletions = creations.map(({ recordType, recordId }) => deleteRecord(recordType, recordId));
    const statements = await recordStatements(server.pool, async () => {
      for (const changes of [creations, deletions]) {
        assert.deepEqual(new Set(listOutcomes(await device.sendChanges(changes))), new Set(['applied']));
      }
    });
    return statements.length;
  }
  // Deleting the latest inspection reads the others. This one is later than all, so neither batch does.
  await device.sendChanges([createSample('inspection', ids, { at: '2025-01-01T00:00:00Z' })]);
  assert.equal(await countStatements(200), await countStatements(2));
});

test('concurrent copies of one request apply once', async () => {
  const mutations = device.stampChanges(createSamples(2, 'progressEntry', ids));
  const replies = await Promise.all(Array.from({ length: 6 }, () => device.sendMutations(mutations)));
  assert.deepEqual(replies.flatMap(listOutcomes), Array(12).fill('applied'));
  assert.equal(getRecord('task').doneHa, 4.5);
});

test('a request may be compressed, and its envelope is validated', async () => {
  const postSync = () => server.createClient(owner).post('/sync');
  const body = { deviceId: 'test-device', sentAt: new Date().toISOString(), cursor: null, mutations: [] };
  await postSync()
    .type('json')
    .set('Content-Encoding', 'gzip')
    .serialize((bytes) => bytes)
    .send(gzipSync(JSON.stringify(body)))
    .expect(200);

  const response = await postSync()
    .send({ ...body, mutations: Array(1001).fill({}) })
    .expect(422);
  assert.match(response.body.error.message, /1000 mutations/);
  for (const defect of [{ sentAt: 'today' }, { mutations: {} }, { cursor: 5 }]) {
    assertError(await postSync().send({ ...body, ...defect }), 422, 'validation_failed');
  }
});

const postTables = (mutationTables, properties) =>
  server
    .createClient(owner)
    .post('/sync')
    .send({ sentAt: new Date(server.clock.now()).toISOString(), cursor: device.cursor, mutationTables, ...properties });

test('mutation tables apply in the order of their indexes, and an omitted property takes its default', async () => {
  const [firstCrew, secondCrew, invalidCrew] = createSamples(3, 'crew', ids, () => ({ leaderName: 'Ana' }));
  secondCrew.record.leaderName = undefined;
  invalidCrew.record.name = '';
  const changes = [
    firstCrew,
    createSample('worker', { ...ids, crew: firstCrew.recordId }),
    secondCrew,
    createSample('worker', { ...ids, crew: secondCrew.recordId }),
    invalidCrew,
    editRecord('field', { name: 'Renamed' }),
    deleteRecord('worker', ids.worker),
  ];
  const mutations = device.stampChanges(changes);
  const { body: reply } = await postTables(encodeMutationTables(mutations)).expect(200);
  assert.deepEqual(
    listOutcomes(reply),
    changes.map((change) => (change === invalidCrew ? 'validation_failed' : 'applied')),
  );
  assert.deepEqual(
    reply.results.map(({ mutationId, hasConflict }) => [mutationId, hasConflict]),
    mutations.map(({ mutationId }) => [mutationId, false]),
  );
  assert.deepEqual([reply.results[0].record.leaderName, reply.results[2].record.leaderName], ['Ana', '']);
});

test('malformed mutation tables refuse the request and write nothing', async () => {
  const mutations = device.stampChanges(createSamples(2, 'crew', ids));
  const [table] = encodeMutationTables(mutations);
  const manyColumns = Object.fromEntries(Array.from({ length: 201 }, (_item, index) => [`p${index}`, [0, 0]]));
  for (const defect of [
    { indexes: [0, 0] },
    { indexes: [0, 2] },
    { indexes: [0] },
    { mutationId: [] },
    { record: { name: ['A'] } },
    { record: { name: 'AB' } },
    { record: null },
    { record: manyColumns },
  ]) {
    assertError(await postTables([{ ...table, ...defect }]), 422, 'validation_failed');
  }
  assertError(await postTables([table, table]), 422, 'validation_failed');
  assertError(await postTables([null]), 422, 'validation_failed');
  assertError(await postTables([table], { mutations }), 422, 'invalid_value');

  const tooManyChanges = [...createSamples(1000, 'crew', ids), deleteRecord('worker', ids.worker)];
  const response = await postTables(encodeMutationTables(device.stampChanges(tooManyChanges))).expect(422);
  assert.match(response.body.error.message, /1000 mutations/);
  const [{ changes, deletions }] = await device.pullChanges();
  assert.deepEqual([changes, deletions], [{}, []]);
});
