import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { isPastActivity, listCalendarItems } from '../calendar/calendarItems.js';
import { buildAcceptance, buildDismissal, buildDismissalUndo } from '../calendar/decisions.js';
import { buildPlanChanges, buildTemplateAssignment } from '../calendar/fieldPlans.js';
import { createPlanFormSchema, templateItemFormSchema, toTemplateItemFormValues } from '../calendar/formSchemas.js';
import {
  getAnchorDates,
  listFieldOccurrences,
  listOccurrencesInRange,
  listPlannedFields,
} from '../calendar/occurrences.js';
import { createStarterItems } from '../calendar/starterPlan.js';
import { countTasksByDay, getWeekRange, listCurrentOccurrences, mergeWeekEntries } from '../calendar/week.js';
import { addDaysToDate } from '../dates.js';
import { parseWithSchema } from '../errors.js';
import { getReplantValues } from '../fields/baseline.js';
import { getFieldPlanId } from '../ids.js';
import { createTestFarm } from './support/createTestFarm.js';

const ITEMS = [
  { itemId: 'furrow', anchor: 'planting', offsetDays: -3, taskType: 'mechanical', title: 'Furrowing' },
  { itemId: 'water', anchor: 'cut', offsetDays: 15, taskType: 'irrigation', title: 'First irrigation' },
  { itemId: 'ripen', anchor: 'next_cut', offsetDays: -42, taskType: 'application', title: 'Ripener' },
];

/** A field planted on 2024-01-10 and cut on 2026-03-01, which follows a template of `items`. */
async function createPlannedFarm(items = ITEMS) {
  const farm = await createTestFarm({ lastCutDate: '2026-03-01', ratoon: 2 });
  const template = await farm.addRecord('planTemplate', { name: 'Plan', items });
  await farm.applyChanges(buildPlanChanges(farm.fieldId, null, { templateId: template.id }));
  const planId = getFieldPlanId(farm.fieldId);
  const getSources = () => ({
    field: farm.getField(),
    plan: farm.getRecord('fieldPlan', planId),
    template: farm.listRecords('planTemplate')[0],
    storedItems: farm.listRecords('calendarItem'),
  });
  const listItems = (itemId) => listCalendarItems(getSources()).filter((item) => item.templateItemId === itemId);
  return {
    ...farm,
    template,
    getSources,
    listItems,
    describeItems: (itemId) => listItems(itemId).map(({ dueDate, state }) => `${dueDate} ${state}`),
    acceptItem: (itemId) => farm.applyChanges(buildAcceptance(listItems(itemId), getSources().storedItems)),
    dismissItem: (itemId, options) =>
      farm.applyChanges(buildDismissal(listItems(itemId)[0], getSources().storedItems), options),
    editField: (values) => farm.editRecord('field', farm.fieldId, values),
    planCut: (plannedCutDate) => farm.editRecord('fieldPlan', planId, { plannedCutDate }),
    listPlannedFields: () =>
      listPlannedFields({
        fields: farm.listRecords('field'),
        plans: farm.listRecords('fieldPlan'),
        templates: [template],
      }),
  };
}

describe('suggestions', () => {
  test('are due at their anchor plus their offset', async () => {
    const { describeItems } = await createPlannedFarm();
    assert.deepEqual(['furrow', 'water', 'ripen'].flatMap(describeItems), [
      '2024-01-07 suggested',
      '2026-03-16 suggested',
      '2027-01-18 suggested',
    ]);
  });

  test('need an anchor date, and a cut before planting is none', () => {
    assert.equal(getAnchorDates({ plantingDate: '2026-02-01', lastCutDate: '2026-01-31' }).cut, null);
    assert.equal(getAnchorDates({ plantingDate: null, lastCutDate: '2026-01-31' }).cut, '2026-01-31');
    const field = { plantingDate: null, lastCutDate: null };
    assert.deepEqual(
      listFieldOccurrences({ field, plan: { plannedCutDate: '2026-06-01' }, template: { items: ITEMS } }),
      [],
    );
  });

  test('follow a planned cut only while it is more than 120 days into the cycle', async () => {
    const farm = await createPlannedFarm();
    await farm.planCut('2026-06-30');
    assert.deepEqual(farm.describeItems('ripen'), ['2026-05-19 suggested']);
    await farm.planCut('2026-06-29');
    assert.deepEqual(farm.describeItems('ripen'), ['2027-01-18 suggested']);
    const { error } = createPlanFormSchema(farm.getField()).safeParse({ plannedCutDate: '2026-06-29' });
    assert.equal(error.issues[0].params.code, 'cut_too_early');
  });

  test('are past activities after 30 days', () => {
    assert.equal(isPastActivity({ dueDate: '2026-02-13' }, '2026-03-15'), false);
    assert.equal(isPastActivity({ dueDate: '2026-02-12' }, '2026-03-15'), true);
  });
});

describe('a decision', () => {
  test('stays with its task however far the planting date moves, until a replanting', async () => {
    const farm = await createPlannedFarm();
    await farm.acceptItem('furrow');
    await farm.editField({ plantingDate: '2023-01-10' });
    assert.deepEqual(farm.describeItems('furrow'), ['2024-01-07 accepted']);
    const [{ id, dueDate, type, title, templateItemId, plannedHa }] = farm.listRecords('task');
    assert.deepEqual(
      [id, dueDate, type, title, templateItemId, plannedHa],
      [farm.listItems('furrow')[0].taskId, '2024-01-07', 'mechanical', 'Furrowing', 'furrow', 10],
    );

    await farm.editField(getReplantValues(farm.getField(), { plantingDate: '2026-04-10', variety: '' }));
    assert.deepEqual(farm.describeItems('furrow'), ['2024-01-07 accepted', '2026-04-07 suggested']);
    assert.deepEqual(farm.describeItems('water'), []);
  });

  test('covers a cut date corrected by up to 120 days, and not a new cut', async () => {
    const farm = await createPlannedFarm();
    await farm.dismissItem('water');
    await farm.editField({ lastCutDate: '2026-06-29' });
    assert.deepEqual(farm.describeItems('water'), ['2026-03-16 dismissed']);
    await farm.editField({ lastCutDate: '2026-06-30' });
    assert.deepEqual(farm.describeItems('water'), ['2026-03-16 dismissed', '2026-07-15 suggested']);
  });

  test('keeps its id while deliveries extend the cut', async () => {
    const farm = await createPlannedFarm();
    const { farmId, fieldId } = farm;
    const [{ id }] = farm.listItems('water');
    const front = await farm.addRecord('harvestFront', { farmId, name: 'Front', fieldIds: [fieldId] });
    await farm.addRecord('delivery', {
      frontId: front.id,
      fieldId,
      ticket: '1',
      date: '2026-03-04T15:00:00Z',
      grossKg: 20_000,
    });
    assert.deepEqual(
      farm.listItems('water').map((item) => [item.id, item.dueDate]),
      [[id, '2026-03-19']],
    );
  });

  test('to dismiss can be undone, and the item then follows the dates again', async () => {
    const farm = await createPlannedFarm();
    await farm.dismissItem('furrow');
    await farm.editField({ plantingDate: '2024-01-20' });
    assert.deepEqual(farm.describeItems('furrow'), ['2024-01-07 dismissed']);
    await farm.applyChanges(buildDismissalUndo(farm.listItems('furrow')[0]));
    assert.deepEqual(farm.describeItems('furrow'), ['2024-01-17 suggested']);
    await farm.acceptItem('furrow');
    assert.deepEqual(farm.describeItems('furrow'), ['2024-01-17 accepted']);
  });

  test('to accept outlives a dismissal, its task and its template', async () => {
    const farm = await createPlannedFarm();
    await farm.acceptItem('water');
    assert.equal((await farm.dismissItem('water')).results[0].error.code, 'already_accepted');
    assert.equal((await farm.dismissItem('water', { source: 'sync' })).results[0].record.state, 'accepted');
    await farm.removeRecord('task', farm.listItems('water')[0].taskId);
    await farm.removeRecord('planTemplate', farm.template.id);
    assert.deepEqual(
      listCalendarItems(farm.getSources()).map(({ state, taskId, title }) => [state, taskId, title]),
      [['accepted', null, 'First irrigation']],
    );
  });
});

test('assigning a template writes only the plans that differ, and keeps planned cut dates', async () => {
  const farm = await createPlannedFarm();
  await farm.planCut('2027-02-01');
  const otherField = await farm.addField({ name: '2' });
  const buildChanges = (id) => buildTemplateAssignment(id, farm.listRecords('field'), farm.listRecords('fieldPlan'));
  assert.deepEqual(
    buildChanges(farm.template.id).map(({ recordId }) => recordId),
    [getFieldPlanId(otherField.id)],
  );

  const { id } = await farm.addRecord('planTemplate', { name: 'Other' });
  await farm.applyChanges(buildChanges(id));
  assert.deepEqual(
    farm.listRecords('fieldPlan').map((plan) => [plan.templateId, plan.plannedCutDate]),
    [
      [id, '2027-02-01'],
      [id, null],
    ],
  );
});

test('the item form round-trips the starter plan, and limits the days in each direction', () => {
  const items = createStarterItems(String);
  assert.equal(items.length, 25);
  for (const item of items) assert.deepEqual(templateItemFormSchema.parse(toTemplateItemFormValues(item)), item);
  for (const [direction, maximum] of [
    ['before', 60],
    ['after', 400],
  ]) {
    assert.throws(
      () => parseWithSchema(templateItemFormSchema, { ...items[0], direction, dayCount: maximum + 1 }),
      ({ details: [{ path, params }] }) => path === 'dayCount' && params.maximum === maximum,
    );
  }
});

describe('a week', () => {
  test('runs from Monday to Sunday', () => {
    for (const date of ['2025-12-29', '2026-01-01', '2026-01-04']) {
      assert.deepEqual(getWeekRange(date), { from: '2025-12-29', to: '2026-01-04' });
    }
  });

  test("has each of a field's occurrences exactly once", async () => {
    const farm = await createPlannedFarm(createStarterItems(String));
    const listKeys = (occurrences) =>
      occurrences.map(({ templateItem, dueDate }) => dueDate + templateItem.itemId).sort();
    const weeks = Array.from({ length: 200 }, (_, index) => getWeekRange(addDaysToDate('2023-10-01', index * 7)));
    const occurrences = weeks.flatMap((range) => listOccurrencesInRange(farm.listPlannedFields(), range));
    assert.deepEqual(listKeys(occurrences), listKeys(listFieldOccurrences(farm.getSources())));
  });

  test('merges tasks with suggestions, up to the first field whose decisions are not loaded', async () => {
    const farm = await createPlannedFarm();
    for (const name of ['10', '2']) await farm.addField({ name, lastCutDate: '2026-03-01' });
    const fields = farm.listRecords('field');
    await farm.applyChanges(buildTemplateAssignment(farm.template.id, fields, farm.listRecords('fieldPlan')));
    await farm.acceptItem('water');
    const fieldsById = new Map(fields.map((field) => [field.id, field]));
    function describeWeek(loadedNames, today = '2026-03-15') {
      const { entries, isComplete } = mergeWeekEntries({
        fieldsById,
        tasks: farm.listRecords('task'),
        occurrences: listCurrentOccurrences(farm.listPlannedFields(), getWeekRange('2026-03-16'), today),
        storedItems: farm.listRecords('calendarItem'),
        loadedFieldIds: new Set(fields.filter(({ name }) => loadedNames.includes(name)).map(({ id }) => id)),
      });
      const describeEntry = ({ task, suggestion }) =>
        `${task ? 'task' : 'suggestion'} ${fieldsById.get((task ?? suggestion).fieldId).name}`;
      return [...entries.map(describeEntry), isComplete];
    }
    assert.deepEqual(describeWeek(['1', '2', '10']), ['task 1', 'suggestion 2', 'suggestion 10', true]);
    assert.deepEqual(describeWeek(['1', '2']), ['task 1', 'suggestion 2', false]);
    assert.deepEqual(describeWeek([], '2026-04-16'), ['task 1', true]);
  });
});

test('countTasksByDay counts each day of the week, the empty ones too', () => {
  const tasks = ['2026-02-23', '2026-03-01', '2026-02-23'].map((dueDate) => ({ dueDate }));
  const days = countTasksByDay(tasks, '2026-02-23');
  assert.deepEqual(
    days.map(({ taskCount }) => taskCount),
    [2, 0, 0, 0, 0, 0, 1],
  );
  assert.equal(days.at(-1).date, '2026-03-01');
});
