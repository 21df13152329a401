import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDaysToDate } from '../dates.js';
import { listCandelillaSamples, listControlDates } from '../layers/candelillaTrend.js';
import { classifyFields, LAYER_NAMES } from '../layers/mapLayers.js';
import { getPointPeriodStart, listMapPoints, selectRecentlyInspected } from '../layers/mapPoints.js';
import { sumBy } from '../numbers.js';
import { createTestFarm } from './support/createTestFarm.js';

const TODAY = '2026-03-15';
const TIME_ZONE = 'America/Bogota';

const listClasses = (farm, layerName, context) =>
  classifyFields(layerName, farm.listRecords('field'), { today: TODAY, inspectionGapDays: 21, ...context });

/** The class of the farm's first field: `[min, limit]` for a range, else its key. */
function getFieldClass(farm, layerName, context) {
  const { key, min, limit } = listClasses(farm, layerName, context).find(({ fields }) =>
    fields.some(({ id }) => id === farm.fieldId),
  );
  return min === undefined ? key : [min, limit];
}

const addInspection = (farm, date, values) =>
  farm.addRecord('inspection', { fieldId: farm.fieldId, at: `${date}T11:00:00Z`, ...values });
const addFront = (farm, name = 'Front') =>
  farm.addRecord('harvestFront', { farmId: farm.farmId, name, fieldIds: [farm.fieldId] });
const addDelivery = (farm, front, date, tonnes) =>
  farm.addRecord('delivery', {
    frontId: front.id,
    fieldId: farm.fieldId,
    ticket: date,
    date: `${date}T15:00:00Z`,
    grossKg: tonnes * 1000,
    tareKg: 0,
  });
const buildSample = (stemsWithSpittle, values) => ({
  candelilla: { stemsSampled: 1000, stemsWithSpittle, damageGrade: 1, ...values },
});

test('every layer puts each field in one class, so its hectares add up to the farm', async () => {
  const farm = await createTestFarm();
  for (const values of [{ isFallow: true }, { variety: '' }, { plantingDate: '2026-05-01' }, { ratoon: 9 }])
    await farm.addField(values);
  for (const layerName of LAYER_NAMES)
    assert.equal(
      sumBy(listClasses(farm, layerName), ({ areaHa }) => areaHa),
      50,
      layerName,
    );
  assert.deepEqual(
    listClasses(farm, 'ratoon').map(({ areaHa }) => areaHa),
    [20, 0, 0, 0, 10, 20],
  );
});

test('the five largest varieties have a class, whatever their spelling', async () => {
  const farm = await createTestFarm();
  for (const variety of ['cc8592', 'CC 85-92', 'F', 'F', 'E', 'D', 'C', 'B', '']) await farm.addField({ variety });
  assert.deepEqual(
    listClasses(farm, 'variety').map(({ key, name = key, areaHa }) => `${name}: ${areaHa}`),
    ['CC 85-92: 30', 'F: 20', 'B: 10', 'C: 10', 'D: 10', 'other: 10', 'none: 10'],
  );
});

test('inspection age classes break where a monitoring alert opens', async () => {
  const farm = await createTestFarm();
  assert.equal(getFieldClass(farm, 'inspectionAge'), 'never');
  await addInspection(farm, TODAY);
  const getClassAfter = (dayCount, inspectionGapDays) =>
    getFieldClass(farm, 'inspectionAge', { today: addDaysToDate(TODAY, dayCount), inspectionGapDays });
  assert.deepEqual(getClassAfter(7, 21), [0, 8]);
  assert.deepEqual(getClassAfter(21, 21), [8, 22]);
  assert.deepEqual(getClassAfter(22, 21), [22, 43]);
  assert.deepEqual(getClassAfter(22, 7), [15, null]);
});

test('the candelilla class follows the latest sample of the cycle, and shows a high damage grade', async () => {
  const farm = await createTestFarm();
  await addInspection(farm, '2026-03-01', buildSample(199));
  assert.deepEqual(getFieldClass(farm, 'candelilla'), [10, 20]);
  await addInspection(farm, '2026-03-02', buildSample(200));
  await addInspection(farm, '2026-03-03');
  assert.deepEqual(getFieldClass(farm, 'candelilla'), [20, null]);
  await addInspection(farm, '2026-03-04', buildSample(0, { damageGrade: 4 }));
  assert.equal(getFieldClass(farm, 'candelilla'), 'damaged');
  await farm.editRecord('field', farm.fieldId, { lastCutDate: '2026-03-05' });
  assert.equal(getFieldClass(farm, 'candelilla'), 'none');
});

test('harvest progress follows the open front, and a cut is the last yield only once it is finished', async () => {
  const farm = await createTestFarm();
  const front = await addFront(farm);
  await addFront(farm, 'Front without deliveries');
  assert.equal(getFieldClass(farm, 'harvestProgress'), 'notStarted');
  await addDelivery(farm, front, '2026-03-10', 400);
  assert.equal(getFieldClass(farm, 'harvestProgress'), 'noEstimate');
  await farm.addRecord('yieldEstimate', {
    fieldId: farm.fieldId,
    date: '2026-03-01',
    stalksPerM: 12,
    stalkWeightKg: 1.2,
  });
  assert.equal(getFieldClass(farm, 'harvestProgress'), 'firstHalf');
  await addDelivery(farm, front, '2026-03-11', 560);
  assert.equal(getFieldClass(farm, 'harvestProgress'), 'secondHalf');
  await addDelivery(farm, front, '2026-03-12', 1);
  assert.equal(getFieldClass(farm, 'harvestProgress'), 'overEstimate');
  assert.equal(getFieldClass(farm, 'lastYield'), 'none');
  await farm.editRecord('harvestFront', front.id, { status: 'closed' });
  assert.deepEqual(getFieldClass(farm, 'lastYield'), [80, 100]);
});

test('points cover 30 farm days, list an inspection once, and skip records without a position', async () => {
  const periodStart = getPointPeriodStart(TODAY, TIME_ZONE);
  assert.equal(periodStart, '2026-02-14T05:00:00.000Z');
  const farm = await createTestFarm();
  const position = { lat: 3.5, lng: -76.3 };
  await addInspection(farm, '2026-02-13', position);
  assert.deepEqual(selectRecentlyInspected(farm.listRecords('field'), periodStart), []);

  const inspections = [await addInspection(farm, '2026-02-14'), await addInspection(farm, '2026-02-15', position)];
  const inspectionId = inspections[1].id;
  const fields = selectRecentlyInspected(farm.listRecords('field'), periodStart);
  assert.deepEqual(listMapPoints({ fields, inspections, photos: [{ id: 'photo', inspectionId, ...position }] }), [
    { kind: 'inspection', inspectionId, position: [-76.3, 3.5] },
    { kind: 'photo', inspectionId, photoId: 'photo', position: [-76.3, 3.5] },
  ]);
});

test('candelilla samples are in time order, and an unread trap is not zero', () => {
  const inspections = [
    { at: '2026-03-03', ...buildSample(240, { nymphs: 500, adultsPerTrap: null }) },
    { at: '2026-03-02', candelilla: null },
    { at: '2026-03-01', ...buildSample(0, { nymphs: 0, adultsPerTrap: 0 }) },
  ];
  assert.deepEqual(listCandelillaSamples(inspections), [
    { at: '2026-03-01', incidencePct: 0, nymphsPerStem: 0, adultsPerTrap: 0 },
    { at: '2026-03-03', incidencePct: 24, nymphsPerStem: 0.5, adultsPerTrap: null },
  ]);
});

test('an application is marked on the day that work began, unless it was only a herbicide', async () => {
  const farm = await createTestFarm();
  async function addTask(type, category, date) {
    const task = await farm.addRecord('task', { fieldId: farm.fieldId, type, dueDate: '2026-02-01' });
    if (date) await farm.addRecord('progressEntry', { taskId: task.id, date, ha: 1 });
    if (!category) return;
    const product = await farm.addRecord('product', { name: task.id, category, unit: 'L' });
    await farm.addRecord('inputApplication', { taskId: task.id, productId: product.id, ratePerHa: 1 });
  }
  await addTask('application', 'other', '2026-03-04');
  await addTask('application', null, '2026-03-03');
  await addTask('application', 'herbicide', '2026-03-02');
  await addTask('irrigation', null, '2026-03-01');
  await addTask('application', 'other', null);
  const [tasks, inputs, products] = ['task', 'inputApplication', 'product'].map(farm.listRecords);
  assert.deepEqual(listControlDates({ tasks, inputs, products, timeZone: TIME_ZONE }), ['2026-03-03', '2026-03-04']);
});
