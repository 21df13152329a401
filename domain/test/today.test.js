import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { addDaysToDate } from '../dates.js';
import { listFieldsToInspect, selectOrigin } from '../today/inspectionQueue.js';
import { listIrrigationEntries, listPestEntries, listTodayTasks, summarizeTodayHarvest } from '../today/workLists.js';
import { createRectangle, createTestFarm } from './support/createTestFarm.js';

const TODAY = '2026-03-15';
const ORIGIN = { lng: -76.3, lat: 3.5 };
const DEGREES_PER_KM = 0.009;

const getDate = (dayOffset) => addDaysToDate(TODAY, dayOffset);
const listFieldNames = (entries) => entries.map(({ field }) => field.name);

async function createFarm() {
  const farm = await createTestFarm({ name: 'fallow', isFallow: true });
  async function addInspectedField(name, { ageDays = 1, distanceKm = 0, ...findings }) {
    const boundary = createRectangle(50, 50).map(([lng, lat]) => [lng + distanceKm * DEGREES_PER_KM, lat]);
    const field = await farm.addField({ name, boundary });
    await farm.addRecord('inspection', { fieldId: field.id, at: `${getDate(-ageDays)}T15:00:00Z`, ...findings });
    return field;
  }
  return { ...farm, addInspectedField, todayByFarmId: { [farm.farmId]: TODAY } };
}

describe('fields to inspect', () => {
  test('are ordered by days overdue, discounted by distance, and followed by those due within three days', async () => {
    const { addInspectedField, listRecords, todayByFarmId } = await createFarm();
    await addInspectedField('far', { ageDays: 41, distanceKm: 9 });
    await addInspectedField('near', { ageDays: 25, distanceKm: 0.2 });
    await addInspectedField('neglected', { ageDays: 36, distanceKm: 1 });
    await addInspectedField('due 2', { ageDays: 21, distanceKm: 2 });
    await addInspectedField('due 10', { ageDays: 21, distanceKm: 1 });
    await addInspectedField('upcoming', { ageDays: 18 });
    await addInspectedField('recent', { ageDays: 17 });
    const listEntries = (origin) =>
      listFieldsToInspect(listRecords('field'), { inspectionGapDays: 21, todayByFarmId, origin });

    assert.deepEqual(
      listEntries(null).map(({ field, overdueDays, distanceM }) => [field.name, overdueDays, distanceM]),
      [
        ['far', 20, null],
        ['neglected', 15, null],
        ['near', 4, null],
        ['due 2', 0, null],
        ['due 10', 0, null],
        ['upcoming', -3, null],
      ],
    );
    assert.deepEqual(listFieldNames(listEntries(ORIGIN)), ['neglected', 'near', 'far', 'due 10', 'due 2', 'upcoming']);
  });

  test('keep their origin through jitter, an inaccurate fix and a short signal loss', () => {
    const origin = { ...ORIGIN, accuracyM: 5, timestamp: 0 };
    const createFix = (distanceKm, values) => ({ ...origin, lng: ORIGIN.lng + distanceKm * DEGREES_PER_KM, ...values });
    assert.equal(selectOrigin(null, origin, 0), origin);
    assert.equal(selectOrigin(origin, createFix(0.05), 1000), origin);
    assert.equal(selectOrigin(origin, createFix(3, { accuracyM: 2000 }), 1000), origin);
    assert.equal(selectOrigin(origin, null, 29 * 60_000), origin);
    assert.equal(selectOrigin(origin, null, 31 * 60_000), null);
    assert.deepEqual(selectOrigin(origin, createFix(0.15), 1000), createFix(0.15));
  });
});

test('tasks follow the date of their own farm, with the assigned ones first', () => {
  const createTask = (id, dayOffset, values) => ({
    id,
    farmId: 'west',
    status: 'planned',
    title: '',
    dueDate: getDate(dayOffset),
    ...values,
  });
  const tasks = [
    createTask('later', 1),
    createTask('started', 2, { status: 'in_progress' }),
    createTask('due', 0),
    createTask('due, assigned', 0, { assigneeId: 'member' }),
    createTask('overdue in the east', 0, { farmId: 'east' }),
    createTask('oldest', -9, { status: 'in_progress' }),
    createTask('overdue, assigned', -1, { assigneeId: 'member' }),
  ];
  function listIds(role) {
    const todayByFarmId = { west: TODAY, east: getDate(1) };
    const { due, overdue } = listTodayTasks(tasks, { todayByFarmId, member: { id: 'member', role } });
    return [due, overdue].map((list) => list.map(({ id }) => id));
  }
  assert.deepEqual(listIds('supervisor'), [
    ['due, assigned', 'due', 'started'],
    ['overdue, assigned', 'oldest', 'overdue in the east'],
  ]);
  assert.deepEqual(listIds('technician'), [['due, assigned'], ['overdue, assigned']]);
});

test('a finding with a matching task due within a week follows those with none', async () => {
  const { addInspectedField, addRecord, listRecords, todayByFarmId } = await createFarm();
  const addField = (name, stemsWithSpittle, leafRolling) =>
    addInspectedField(name, {
      candelilla: { stemsSampled: 100, stemsWithSpittle, damageGrade: 1 },
      waterStress: { leafRolling, soilMoisture: leafRolling > 0 ? 'dry' : 'wet' },
    });
  await addField('healthy', 5, 0);
  await addField('mild', 20, 1);
  const moderate = await addField('moderate', 30, 3);
  const severe = await addField('severe', 60, 0);
  const addTask = (field, type, dayOffset) =>
    addRecord('task', { fieldId: field.id, type, dueDate: getDate(dayOffset) });
  await addTask(moderate, 'application', 8);
  await addTask(severe, 'application', 5);
  const application = await addTask(severe, 'application', 2);
  const irrigation = await addTask(moderate, 'irrigation', 7);

  const describeEntries = (listEntries) =>
    listEntries(listRecords('field'), listRecords('task'), todayByFarmId).map(({ field, task }) => [
      field.name,
      task?.id,
    ]);
  assert.deepEqual(describeEntries(listPestEntries), [
    ['moderate', undefined],
    ['mild', undefined],
    ['severe', application.id],
  ]);
  assert.deepEqual(describeEntries(listIrrigationEntries), [
    ['mild', undefined],
    ['moderate', irrigation.id],
  ]);
});

test('today’s tonnes count the farm’s day, also on a front that has since closed', async () => {
  const { addRecord, editRecord, listRecords, farmId, fieldId } = await createTestFarm();
  async function addFront(name, status, dates) {
    const { id: frontId } = await addRecord('harvestFront', { farmId, name, fieldIds: [fieldId] });
    for (const date of dates) await addRecord('delivery', { frontId, fieldId, ticket: date, date, grossKg: 20_100 });
    await editRecord('harvestFront', frontId, { status });
  }
  await addFront('finished yesterday', 'closed', ['2026-03-15T04:59:00Z']);
  await addFront('finished today', 'closed', ['2026-03-15T05:00:00Z']);
  await addFront('cutting', 'open', ['2026-03-15T09:00:00Z', '2026-03-15T10:00:00Z']);
  await addFront('waiting', 'open', []);

  const { fronts, ...total } = summarizeTodayHarvest(listRecords('harvestFront'), listRecords('field'), {
    [farmId]: TODAY,
  });
  assert.deepEqual(total, { tonnes: 60.3, deliveryCount: 3 });
  assert.deepEqual(
    fronts.map(({ name, tonnes }) => [name, tonnes]),
    [
      ['cutting', 40.2],
      ['finished today', 20.1],
      ['waiting', 0],
    ],
  );
});
