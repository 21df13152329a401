import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getWaterPriority, isPestHigh } from '../inspections/findings.js';
import { createRectangle, createTestFarm } from './support/createTestFarm.js';

const createSample = (stemsWithSpittle, damageGrade = 2, stemsSampled = 50) => ({
  stemsSampled,
  stemsWithSpittle,
  damageGrade,
});
const addTask = (farm, values) =>
  farm.addRecord('task', { fieldId: farm.fieldId, type: 'irrigation', dueDate: '2026-03-10', ...values });
const addProgress = (farm, task, ha) => farm.addRecord('progressEntry', { taskId: task.id, date: '2026-03-15', ha });
const addInspection = (farm, day, values) =>
  farm.addRecord('inspection', { fieldId: farm.fieldId, at: `${day}T15:00:00Z`, ...values });

test('pest high starts at 20% unrounded, or at damage grade 4', () => {
  const samples = [createSample(10), createSample(9), createSample(0, 4), createSample(1999, 3, 10_000)];
  assert.deepEqual(samples.map(isPestHigh), [true, false, true, false]);
});

test('water priority counts rolled leaves and dry soil', () => {
  const readings = [
    [2, 'dry'],
    [1, 'dry'],
    [3, 'wet'],
    [1, 'moist'],
  ];
  assert.deepEqual(
    readings.map(([leafRolling, soilMoisture]) => getWaterPriority({ leafRolling, soilMoisture })),
    ['high', 'medium', 'medium', 'low'],
  );
});

test('pestHigh follows the latest sample of the cycle', async () => {
  const farm = await createTestFarm();
  await assert.rejects(addInspection(farm, '2026-03-01', { candelilla: createSample(60) }), {
    code: 'validation_failed',
  });
  const highInspection = await addInspection(farm, '2026-03-05', { candelilla: createSample(12) });
  await addInspection(farm, '2026-03-01', { candelilla: createSample(1) });
  await addInspection(farm, '2026-03-08');
  assert.deepEqual([farm.getField().pestHigh, farm.getField().lastInspectionAt], [true, '2026-03-08T15:00:00.000Z']);
  assert.equal((await farm.editRecord('field', farm.fieldId, { lastCutDate: '2026-03-06' })).pestHigh, false);
  assert.equal((await farm.editRecord('field', farm.fieldId, { lastCutDate: null })).pestHigh, true);
  await farm.removeRecord('inspection', highInspection.id);
  assert.deepEqual([farm.getField().pestHigh, farm.getField().summary.lastCandelilla.incidencePct], [false, 2]);
});

test('a done irrigation clears the priority until it is reopened', async () => {
  const farm = await createTestFarm();
  await addInspection(farm, '2026-03-05', { waterStress: { leafRolling: 3, soilMoisture: 'dry' } });
  const task = await addTask(farm);
  await addProgress(farm, task, 10);
  await farm.editRecord('task', task.id, { status: 'done' });
  assert.equal(farm.getField().irrigationPriority, null);
  await farm.editRecord('task', task.id, { status: 'planned' });
  assert.equal(farm.getField().irrigationPriority, 'high');
});

test('(0, 0) is no position', async () => {
  const { lat, lng } = await addInspection(await createTestFarm(), '2026-03-05', { lat: 0, lng: 0 });
  assert.deepEqual([lat, lng], [null, null]);
});

test('progress derives doneHa and in_progress without changing the version', async () => {
  const farm = await createTestFarm();
  const task = await addTask(farm, { plannedHa: 0.3 });
  const entry = await addProgress(farm, task, 0.1);
  const { status, version } = farm.getRecord('task', task.id);
  assert.deepEqual([status, version], ['in_progress', task.version]);
  await assert.rejects(farm.editRecord('task', task.id, { status: 'done' }), { code: 'area_incomplete' });
  await farm.editRecord('task', task.id, { title: 'Renamed' });
  await farm.removeRecord('progressEntry', entry.id);
  assert.equal(farm.getRecord('task', task.id).status, 'planned');

  await addProgress(farm, task, 0.1);
  await addProgress(farm, task, 0.2);
  assert.equal((await farm.editRecord('task', task.id, { status: 'done' })).doneHa, 0.3);
  await assert.rejects(farm.editRecord('task', task.id, { status: 'cancelled' }), { code: 'invalid_transition' });
});

test('an input total follows its rate until it is overridden', async () => {
  const farm = await createTestFarm();
  const product = await farm.addRecord('product', { name: 'Diuron', category: 'herbicide', unit: 'L' });
  const { id, totalQty } = await farm.addRecord('inputApplication', {
    taskId: (await addTask(farm)).id,
    productId: product.id,
    ratePerHa: 2.5,
  });
  const editTotal = async (values) => (await farm.editRecord('inputApplication', id, values)).totalQty;
  assert.deepEqual(
    [totalQty, await editTotal({ ratePerHa: 3 }), await editTotal({ totalQty: 28 }), await editTotal({ ratePerHa: 4 })],
    [25, 30, 28, 28],
  );
});

test('machine logs start at the hour meter, but queued ones land in any order', async () => {
  const farm = await createTestFarm();
  const { id: machineId } = await farm.addRecord('machine', { name: 'Tractor', hourMeter: 1200 });
  const addLog = (startHours, endHours, source) =>
    farm.addRecord('machineLog', { machineId, date: '2026-03-15', startHours, endHours }, { source });
  await assert.rejects(addLog(1190, 1200, 'sync'), { code: 'below_hour_meter' });
  const lastLog = await addLog(1208, 1216);
  await assert.rejects(addLog(1200, 1208), { code: 'below_hour_meter' });
  await addLog(1200, 1208, 'sync');
  await assert.rejects(addLog(1207, 1209, 'sync'), { code: 'hours_overlap' });
  await assert.rejects(farm.editRecord('machine', machineId, { hourMeter: 5 }), { code: 'hour_meter_locked' });
  assert.equal(
    (await farm.editRecord('machine', machineId, { name: 'Renamed', hourMeter: 1216 })).baselineHourMeter,
    1200,
  );
  await farm.removeRecord('machineLog', lastLog.id);
  assert.equal(farm.getRecord('machine', machineId).hourMeter, 1208);
});

test('an estimate keeps the area that it was made with', async () => {
  const farm = await createTestFarm();
  const samples = [
    { stalksPerM: 11, stalkWeightKg: 1.1 },
    { stalksPerM: 13, stalkWeightKg: 1.3 },
  ];
  const estimate = await farm.addRecord('yieldEstimate', {
    fieldId: farm.fieldId,
    date: '2026-03-01',
    samples,
    areaHa: 99,
  });
  assert.deepEqual([estimate.tPerHa, estimate.tonnes], [96, 960]);
  await farm.editRecord('field', farm.fieldId, { boundary: createRectangle(100, 100) });
  assert.equal((await farm.editRecord('yieldEstimate', estimate.id, { stalksPerM: 6 })).tonnes, 480);
});

test('the write that removes a cause resolves its alert, and a late acknowledgement does not reopen it', async () => {
  const farm = await createTestFarm();
  const task = await addTask(farm);
  const addAlert = (kind, taskId) =>
    farm.addRecord(
      'alert',
      { fieldId: farm.fieldId, kind, taskId, openedAt: '2026-03-15T11:00:00Z' },
      { source: 'system' },
    );
  const alerts = [await addAlert('no_monitoring'), await addAlert('overdue_task', task.id)];
  const listStates = () => alerts.map(({ id }) => farm.getRecord('alert', id).state);

  await addInspection(farm, '2026-02-21');
  await farm.editRecord('task', task.id, { dueDate: '2026-03-14' });
  assert.deepEqual(listStates(), ['open', 'open']);
  await farm.editRecord('task', task.id, { dueDate: '2026-03-15' });
  assert.deepEqual(listStates(), ['open', 'resolved']);
  await farm.editRecord('organization', farm.owner.orgId, { inspectionGapDays: 22 });
  await farm.editRecord('alert', alerts[1].id, { state: 'acknowledged' });
  assert.deepEqual(listStates(), ['resolved', 'resolved']);
});
