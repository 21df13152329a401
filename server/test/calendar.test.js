import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { LAND_TYPE_NAMES, storeSamples } from './support/recordRequests.js';
import { startTestServer } from './support/startTestServer.js';

const server = await startTestServer();
after(() => server.stop());

const TEMPLATE = {
  name: 'Plan',
  items: [
    { anchor: 'planting', offsetDays: 10, taskType: 'irrigation', title: 'First irrigation' },
    { anchor: 'planting', offsetDays: 20, taskType: 'fertilisation', title: 'Nitrogen' },
    { anchor: 'next_cut', offsetDays: -30, taskType: 'other', title: 'Yield estimate' },
  ],
};

const describeItems = ({ body }) => body.items.map(({ dueDate, state }) => `${dueDate} ${state}`);

async function createPlannedField() {
  const owner = await server.signUpOwner();
  const client = server.createClient(owner);
  const { field: fieldId } = await storeSamples(server, owner, LAND_TYPE_NAMES);
  const path = `/fields/${fieldId}/calendar`;
  await client.patch(`/fields/${fieldId}`).send({ plantingDate: '2026-03-01', lastCutDate: null }).expect(200);
  await client.get(path).expect(200, { items: [] });
  const { id: templateId } = (await client.post('/plan-templates').send(TEMPLATE).expect(201)).body;
  const { items } = (await client.post(path).send({ templateId }).expect(200)).body;
  const listIds = async (collection) => (await client.get(collection).expect(200)).body.items.map(({ id }) => id);
  return { owner, client, fieldId, templateId, path, items, listIds };
}

test('a new planting date moves the suggestions and leaves the decisions, which alone are stored', async () => {
  const { client, fieldId, path, items, listIds } = await createPlannedField();
  assert.deepEqual(await listIds('/calendar-items'), []);
  const { taskId } = (await client.post(`${path}/${items[0].id}/accept`).expect(200)).body;
  await client.post(`${path}/${items[2].id}/dismiss`).expect(200);
  await client.patch(`/fields/${fieldId}`).send({ plantingDate: '2026-03-06' }).expect(200);

  assert.deepEqual(describeItems(await client.get(path).expect(200)), [
    '2026-03-11 accepted',
    '2026-03-26 suggested',
    '2027-01-30 dismissed',
  ]);
  assert.equal((await client.get(`/tasks/${taskId}`).expect(200)).body.dueDate, '2026-03-11');
  assert.deepEqual(await listIds('/calendar-items'), [items[0].id, items[2].id].sort());
});

test('a plan keeps its planned cut date until a request replaces it', async () => {
  const { client, templateId, path } = await createPlannedField();
  const setPlan = async (values) =>
    describeItems(
      await client
        .post(path)
        .send({ templateId, ...values })
        .expect(200),
    );
  assert.equal((await setPlan({ plannedCutDate: '2027-03-31' })).at(-1), '2027-03-01 suggested');
  assert.equal((await setPlan({})).at(-1), '2027-03-01 suggested');
  assert.equal((await setPlan({ plannedCutDate: null })).at(-1), '2027-01-30 suggested');
  assert.deepEqual(await setPlan({ templateId: null }), []);
});

test('any member can decide, and concurrent repeats return the same item', async () => {
  const { owner, path, items, listIds } = await createPlannedField();
  const technician = await server.addMember(owner, 'technician');
  async function decideTwice(item, action) {
    const [first, second] = await Promise.all(
      [owner, technician].map((session) =>
        server.createClient(session).post(`${path}/${item.id}/${action}`).expect(200),
      ),
    );
    assert.deepEqual(first.body, second.body);
    return first.body;
  }
  const dismissedItem = await decideTwice(items[0], 'dismiss');
  assert.deepEqual([dismissedItem.id, dismissedItem.state, dismissedItem.taskId], [items[0].id, 'dismissed', null]);
  const { taskId } = await decideTwice(items[0], 'accept');
  assert.deepEqual(await listIds('/tasks'), [taskId]);
});

test('a dismissal can be undone, and an acceptance cannot', async () => {
  const { client, path, items, listIds } = await createPlannedField();
  const [{ id }] = items;
  await client.post(`${path}/${id}/dismiss`).expect(200);
  await client.patch(`/calendar-items/${id}`).send({ state: 'suggested' }).expect(200);
  await client.get(path).expect(200, { items });

  const { taskId } = (await client.post(`${path}/${id}/accept`).expect(200)).body;
  assert.equal((await client.post(`${path}/${id}/dismiss`).expect(422)).body.error.code, 'already_accepted');
  await client.patch(`/calendar-items/${id}`).send({ state: 'suggested' }).expect(422);
  await client.delete(`/tasks/${taskId}`).expect(204);
  assert.equal((await client.post(`${path}/${id}/accept`).expect(200)).body.state, 'accepted');
  assert.deepEqual(await listIds('/tasks'), []);
});

test('an item whose acceptance was deleted is accepted again with one task', async () => {
  const { client, path, items, listIds } = await createPlannedField();
  const acceptItem = async () => (await client.post(`${path}/${items[0].id}/accept`).expect(200)).body.taskId;
  const taskId = await acceptItem();
  await client.delete(`/calendar-items/${items[0].id}`).expect(204);
  assert.equal(await acceptItem(), taskId);
  await client.delete(`/calendar-items/${items[0].id}`).expect(204);
  await client.delete(`/tasks/${taskId}`).expect(204);
  assert.deepEqual([await acceptItem()], await listIds('/tasks'));
});

test('an invalid plan gets 422, and an unknown field or item 404', async () => {
  const { client, templateId, path, items } = await createPlannedField();
  for (const [body, expectedPath] of [
    [{}, 'templateId'],
    [{ templateId: randomUUID() }, 'templateId'],
    [{ templateId, plannedCutDate: '2027-02-30' }, 'plannedCutDate'],
  ]) {
    assert.equal((await client.post(path).send(body).expect(422)).body.error.details[0].path, expectedPath);
  }
  await client.get('/fields/1/calendar').expect(404);
  await client.post(`${path}/${randomUUID()}/accept`).expect(404);
  await client.post(`${path}/1/dismiss`).expect(404);

  const otherClient = server.createClient(await server.signUpOwner());
  await otherClient.get(path).expect(404);
  await otherClient.post(path).send({ templateId }).expect(404);
  await otherClient.post(`${path}/${items[0].id}/accept`).expect(404);
});
