import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';

import { COLLECTION_TYPES } from '../records/routes.js';
import { assertError, countStatuses } from './support/accountRequests.js';
import { createSamples, FARM_TYPE_NAMES, storeChanges, storeSamples } from './support/recordRequests.js';
import { createSampleValues } from './support/sampleRecords.js';
import { startTestServer } from './support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

let owner, ids, client;
beforeEach(async () => {
  owner = await server.signUpOwner();
  ids = await storeSamples(server, owner, ['member', ...FARM_TYPE_NAMES]);
  client = server.createClient(owner);
});

async function listPages(path, query) {
  const pages = [];
  let cursor;
  do {
    const { body } = await client
      .get(path)
      .query({ ...query, cursor })
      .expect(200);
    pages.push(body.items);
    cursor = body.nextCursor;
  } while (cursor !== null);
  return pages;
}
const listPageSizes = async (path, query) => (await listPages(path, query)).map((items) => items.length);

test('a create may bring its id, once, and ignores what the server sets', async () => {
  const id = randomUUID();
  const ignored = {
    areaHa: 1,
    farmId: randomUUID(),
    authorId: randomUUID(),
    version: randomUUID(),
    stage: 'fallow',
    colour: 'red',
  };
  const values = {
    ...createSampleValues('field', ids),
    ...ignored,
    id: id.toUpperCase(),
    lastCutDate: '2025-01-20',
    ratoon: 3,
  };
  const { body } = await client.post('/fields').send(values).expect(201);
  for (const [property, value] of Object.entries(ignored)) assert.notEqual(body[property], value);
  assert.deepEqual(
    [body.id, body.authorId, body.ratoon, body.baselineCutDate, body.status],
    [id, owner.member.id, 3, '2025-01-20', 'active'],
  );
  await client.get(`/fields/${id.toUpperCase()}`).expect(200, body);

  assertError(await client.post('/fields').send(values), 409, 'id_in_use');
  await client.delete(`/fields/${id}`).expect(204);
  await client.delete(`/fields/${id}`).expect(404);
  assertError(await client.post('/fields').send(values), 409, 'id_in_use');
  assert.equal(
    (
      await client
        .post('/fields')
        .send({ ...values, id: '7' })
        .expect(422)
    ).body.error.details[0].path,
    'id',
  );
});

test('concurrent patches of different properties are all kept', async () => {
  const patches = [{ title: 'New' }, { dueDate: '2024-04-01' }, { crewId: null }, { plannedHa: 7.25 }];
  await Promise.all(patches.map((patch) => client.patch(`/tasks/${ids.task}`).send(patch).expect(200)));
  const { body } = await client.get(`/tasks/${ids.task}`);
  assert.deepEqual(body, Object.assign({ ...body, machineId: ids.machine }, ...patches));
});

test('of concurrent deliveries with one ticket, one is stored', async () => {
  const postDelivery = () => client.post('/deliveries').send(createSampleValues('delivery', ids, 1));
  assert.deepEqual(await countStatuses(5, postDelivery), { 201: 1, 422: 4 });
});

test('a list is paged by limit, 200 by default, and by bytes', async () => {
  await storeChanges(
    server,
    owner,
    createSamples(449, 'inspection', ids, () => ({ notes: 'x'.repeat(10_000) })),
  );
  assert.deepEqual(await listPageSizes('/inspections'), [200, 200, 50]);
  assert.deepEqual(await listPageSizes('/inspections', { limit: 225 }), [225, 225]);
  const pages = await listPages('/inspections', { limit: 1000 });
  assert.deepEqual([pages.length, new Set(pages.flat().map(({ id }) => id)).size], [2, 450]);
});

test('fields are filtered by their computed status', async () => {
  await storeChanges(
    server,
    owner,
    createSamples(1100, 'field', ids, (index) => ({ isFallow: index < 25 })),
  );
  assert.deepEqual(await listPageSizes('/fields', { status: 'idle', limit: 10, farmId: ids.farm }), [10, 10, 5]);
  assert.deepEqual(await listPageSizes('/fields', { status: 'harvesting' }), [1]);
  assert.deepEqual(await listPageSizes('/fields', { status: 'active', limit: 1000 }), [1000, 75]);
});

test('every collection is filtered by each of its ids, its status and its state', async () => {
  for (const { name, collection } of COLLECTION_TYPES) {
    const { body: record } = await client.get(`/${collection}/${ids[name]}`).expect(200);
    const filters = Object.entries(record).filter(
      ([property, value]) => value && /Id$|^status$|^state$/.test(property),
    );
    assert.deepEqual(await listPages(`/${collection}`, Object.fromEntries(filters)), [[record]]);
    for (const [property] of filters.filter(([filterProperty]) => filterProperty.endsWith('Id'))) {
      assert.deepEqual(await listPages(`/${collection}`, { [property]: randomUUID() }), [[]]);
    }
  }
  assert.deepEqual(await listPages('/tasks', { status: 'done' }), [[]]);
  assert.deepEqual(await listPages('/calendar-items', { state: 'accepted' }), [[]]);
});

test('an invalid query is refused, and a malformed id is not found', async () => {
  for (const query of [
    'limit=0',
    'limit=1001',
    'limit=many',
    'fieldId=7',
    'status=late',
    'status=done&status=planned',
    'templateItemId=%00',
  ]) {
    assertError(await client.get(`/tasks?${query}`), 422, 'validation_failed');
  }
  assertError(await client.get('/tasks?cursor=abc'), 400, 'invalid_cursor');
  for (const method of ['get', 'patch', 'delete']) assertError(await client[method]('/tasks/%00abc'), 404, 'not_found');
});

test('an extreme value of any property is stored as returned, or refused by the domain', async () => {
  const extremeValues = {
    number: [0, -1, 5e-324, 0.001, 1e7, 1e308],
    string: ['', '\0', '\ufdfa'.repeat(200), '0000-01-01', '2199-12-31', '1900-01-01T00:00:00.0009+23:59'],
    object: [[[]], [null], {}, 5e-324, 1e7],
    boolean: ['true'],
  };
  for (const { name, collection, writableProperties } of COLLECTION_TYPES) {
    const path = `/${collection}/${ids[name]}`;
    const { body: original } = await client.get(path);
    let expectedRecord = original;
    for (const property of writableProperties) {
      for (const value of [null, ...extremeValues[typeof original[property]]]) {
        const { status, body } = await client.patch(path).send({ [property]: value });
        // A refusal by PostgreSQL has no details, and in a sync it would fail the whole batch.
        assert.ok(
          status === 200 || (status === 422 && body.error.details.length > 0),
          `${name}.${property} = ${JSON.stringify(value)}`,
        );
        if (status === 200) expectedRecord = body;
      }
    }
    await client.get(path).expect(200, expectedRecord);
  }
});
