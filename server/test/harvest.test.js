import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { createRectangle } from '../../domain/test/support/createTestFarm.js';
import { startTestServer } from './support/startTestServer.js';

const server = await startTestServer();
after(server.stop);
server.clock.setTime(Date.parse('2026-03-15T12:00:00Z'));

const owner = await server.signUpOwner();
const postRecord = async (path, values) => (await server.createClient(owner).post(path).send(values).expect(201)).body;
const { id: farmId } = await postRecord('/farms', { name: 'Farm', centerLat: 3.5, centerLng: -76.3 });
const { id: plotId } = await postRecord('/plots', { farmId, name: 'Plot' });
const fieldValues = { plotId, boundary: createRectangle(500, 200), rowSpacingM: 1.5, plantingDate: '2025-01-10' };
const getProgress = (session, frontId) => server.createClient(session).get(`/harvest-fronts/${frontId}/progress`);

test('any member reads the progress of a front, its plots and its fields', async () => {
  const { id: fieldId } = await postRecord('/fields', { ...fieldValues, name: '1' });
  const { id: otherFieldId } = await postRecord('/fields', { ...fieldValues, name: '2' });
  const front = await postRecord('/harvest-fronts', { farmId, name: 'Front', fieldIds: [otherFieldId, fieldId] });
  await postRecord('/yield-estimates', { fieldId, date: '2026-03-01', stalksPerM: 12, stalkWeightKg: 1.2 });
  const delivery = { frontId: front.id, date: '2026-03-15T10:00:00Z', tareKg: 10_000 };
  await postRecord('/deliveries', { ...delivery, fieldId, ticket: '1', grossKg: 34_000 });
  await postRecord('/deliveries', { ...delivery, fieldId: otherFieldId, ticket: '2', grossKg: 25_000 });

  const { body } = await getProgress(await server.addMember(owner, 'technician'), front.id).expect(200);
  const estimated = { netTonnes: 24, estimateTonnes: 960, progressPct: 2.5 };
  const unestimated = { netTonnes: 15, estimateTonnes: null, progressPct: null };
  const total = { ...estimated, otherTonnes: 15, totalTonnes: 39 };
  const fieldProperties = { plotId, lastDeliveryDate: '2026-03-15', otherTonnes: 0 };
  assert.deepEqual(body, {
    ...total,
    plots: [{ plotId, ...total }],
    fields: [
      { ...fieldProperties, ...estimated, fieldId, totalTonnes: 24 },
      { ...fieldProperties, ...unestimated, fieldId: otherFieldId, totalTonnes: 15 },
    ],
  });
});

test("an empty front has no progress, and another organisation's front is not found", async () => {
  const front = await postRecord('/harvest-fronts', { farmId, name: 'Empty' });
  const { body } = await getProgress(owner, front.id).expect(200);
  assert.deepEqual([body.netTonnes, body.progressPct, body.plots, body.fields], [0, null, [], []]);
  await getProgress(await server.signUpOwner(), front.id).expect(404);
  await getProgress(owner, 'not-an-id').expect(404);
  await getProgress(undefined, front.id).expect(401);
});
