import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rollUpInputs } from '../tasks/inputRollUp.js';
import { filterTasks, groupTasks } from '../tasks/taskList.js';

const TODAY = '2026-03-15';
const TASKS = [
  { id: 'later', status: 'planned', dueDate: '2026-03-23', fieldId: 'north' },
  { id: 'done', status: 'done', dueDate: '2026-03-01', crewId: 'crew' },
  { id: 'week', status: 'planned', dueDate: '2026-03-22', type: 'irrigation' },
  { id: 'today', status: 'planned', dueDate: TODAY, crewId: 'crew' },
  { id: 'cancelled', status: 'cancelled', dueDate: '2026-03-10' },
  { id: 'yesterday', status: 'in_progress', dueDate: '2026-03-14' },
  { id: 'oldest', status: 'planned', dueDate: '2026-02-01' },
];
const listIds = (tasks) => tasks.map(({ id }) => id);

test('groups put the longest overdue first and closed work last', () => {
  assert.deepEqual(
    groupTasks(TASKS, TODAY).map(({ name, tasks }) => [name, listIds(tasks)]),
    [
      ['overdue', ['oldest', 'yesterday']],
      ['today', ['today']],
      ['week', ['week']],
      ['later', ['later']],
      ['closed', ['cancelled', 'done']],
    ],
  );
});

for (const [filters, expectedIds] of [
  [{ status: 'overdue' }, ['yesterday', 'oldest']],
  [{ status: 'in_progress' }, ['yesterday']],
  [{ status: 'open', from: TODAY, to: '2026-03-22' }, ['week', 'today']],
  [{ status: 'open', type: 'irrigation' }, ['week']],
  [{ status: 'all', crewId: 'crew' }, ['done', 'today']],
  [{ status: 'all', fieldIds: new Set(['north']) }, ['later']],
]) {
  test(`filters by ${Object.keys(filters).join(', ')} (${filters.status})`, () => {
    assert.deepEqual(listIds(filterTasks(TASKS, filters, TODAY)), expectedIds);
  });
}

const listQuantities = (inputs, tasks) => rollUpInputs(inputs, tasks).map((row) => [row.appliedQty, row.plannedQty]);

for (const [status, doneHa, plannedHa, expectedRows] of [
  ['planned', 0, 10, [[0, 100]]],
  ['planned', 0, 0, [[0, 100]]],
  ['in_progress', 1, 3, [[33.333, 66.667]]],
  ['in_progress', 12, 10, [[100, 0]]],
  ['in_progress', 1, 0, [[100, 0]]],
  ['done', 4, 10, [[100, 0]]],
  ['cancelled', 4, 10, [[40, 0]]],
  ['cancelled', 0, 10, []],
]) {
  test(`rolls up a task that is ${status} with ${doneHa} of ${plannedHa} ha`, () => {
    const input = { taskId: 'task', productId: 'urea', totalQty: 100 };
    assert.deepEqual(listQuantities([input], [{ id: 'task', status, doneHa, plannedHa }]), expectedRows);
  });
}

test('the roll-up sums each product apart, to three decimals', () => {
  const inputs = [
    ['lime', 0.1],
    ['urea', 5],
    ['lime', 0.2],
  ].map(([productId, totalQty]) => ({ taskId: 'task', productId, totalQty }));
  assert.deepEqual(listQuantities(inputs, [{ id: 'task', status: 'done' }]), [
    [0.3, 0],
    [5, 0],
  ]);
});
