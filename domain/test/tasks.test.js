import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { parseWithSchema } from '../errors.js';
import { getAppliedQuantity } from '../tasks/inputRollUp.js';
import { progressFormSchema, proposeProgress } from '../tasks/progress.js';
import { completeTask, listTaskChanges } from '../tasks/taskAggregate.js';
import {
  buildTaskAggregates,
  EMPTY_INPUT_LINE,
  rebaseFormValues,
  taskFormSchema,
  toTaskFormValues,
} from '../tasks/taskForm.js';
import { hasTaskHistory } from '../tasks/taskStatus.js';
import { createRectangle, createTestFarm, TEST_NOW } from './support/createTestFarm.js';

const TODAY = '2026-03-15';

/** A test farm whose `submitForm` saves the task form as the app does. */
async function createFormFixture() {
  const farm = await createTestFarm();
  const product = await farm.addRecord('product', { name: 'Urea', category: 'fertilizer', unit: 'kg' });
  const getSaved = () => ({ task: farm.listRecords('task')[0], inputs: farm.listRecords('inputApplication') });

  async function submitForm(formValues, { saved = null, opened = saved, shouldComplete = false } = {}) {
    const initialValues = saved
      ? toTaskFormValues(opened)
      : { type: 'fertilisation', dueDate: TODAY, fieldIds: [farm.fieldId] };
    const parsedValues = parseWithSchema(taskFormSchema, { workDate: TODAY, ...initialValues, ...formValues });
    const values = saved ? rebaseFormValues(parsedValues, opened, saved) : parsedValues;
    const fields = values.fieldIds.map((id) => farm.getRecord('field', id));
    const changes = buildTaskAggregates(values, { fields, saved, today: TODAY, generateId: randomUUID }).flatMap(
      (aggregate) => {
        const totals = aggregate.inputs.map((input) => getAppliedQuantity(input, aggregate.task));
        const completion = { totals, today: TODAY, timeZone: 'America/Bogota' };
        return listTaskChanges(saved, shouldComplete ? completeTask(aggregate, completion) : aggregate);
      },
    );
    const { results } = await farm.applyChanges(changes, { source: 'form' });
    assert.deepEqual(
      results.flatMap(({ error }) => error ?? []),
      [],
    );
    return { ...getSaved(), changes };
  }

  return {
    ...farm,
    getSaved,
    submitForm,
    submitEdit: (values, options) => submitForm(values, { saved: getSaved(), ...options }),
    createLine: (values) => ({ ...EMPTY_INPUT_LINE, productId: product.id, ratePerHa: 150, ...values }),
    editLine: (values) => ({ ...toTaskFormValues(getSaved()).inputs[0], ...values }),
  };
}

test('a total is rate × field area, rate × planned area, or the override', async () => {
  const { submitForm, createLine } = await createFormFixture();
  const lines = [{}, { totalBasis: 'planned' }, { totalBasis: 'override', totalQty: 550 }, { totalBasis: 'override' }];
  const { inputs } = await submitForm({ plannedHa: 4, inputs: lines.map(createLine) });
  assert.deepEqual(
    inputs.map(({ totalQty }) => totalQty),
    [1500, 600, 550, 1500],
  );
});

test('an override survives edits of the task, its field and its rate', async () => {
  const { submitForm, submitEdit, createLine, editLine, addField } = await createFormFixture();
  await submitForm({ inputs: [createLine({ totalBasis: 'override', totalQty: 550 })] });
  const otherField = await addField({ name: '2', boundary: createRectangle(200, 100) });
  const { inputs } = await submitEdit({
    plannedHa: 1,
    fieldIds: [otherField.id],
    inputs: [editLine({ ratePerHa: 90 })],
  });
  assert.deepEqual([inputs[0].ratePerHa, inputs[0].totalQty, inputs[0].fieldId], [90, 550, otherField.id]);
});

test('a computed total ignores a boundary change, and follows the task to another field', async () => {
  const { submitForm, submitEdit, createLine, editRecord, addField, fieldId } = await createFormFixture();
  await submitForm({ inputs: [createLine()] });
  await editRecord('field', fieldId, { boundary: createRectangle(500, 100) });
  assert.equal((await submitEdit({ title: 'Nitrogen' })).inputs[0].totalQty, 1500);
  const otherField = await addField({ name: '2', boundary: createRectangle(200, 100) });
  assert.equal((await submitEdit({ fieldIds: [otherField.id] })).inputs[0].totalQty, 300);
});

test('several fields each get a task for their own area', async () => {
  const { submitForm, createLine, addField, listRecords, fieldId } = await createFormFixture();
  const otherField = await addField({ name: '2', boundary: createRectangle(200, 100) });
  const singleFieldValues = { plannedHa: 4, doneHa: 1, inputs: [createLine({ totalBasis: 'override', totalQty: 5 })] };
  const { inputs } = await submitForm({ ...singleFieldValues, fieldIds: [fieldId, otherField.id] });
  assert.deepEqual(
    listRecords('task').map(({ plannedHa }) => plannedHa),
    [10, 2],
  );
  assert.deepEqual(
    inputs.map(({ totalQty }) => totalQty),
    [1500, 300],
  );
  assert.deepEqual(listRecords('progressEntry'), []);
});

test('a typed done area records the difference, and cannot fall below the entries', async () => {
  const { submitForm, submitEdit, listRecords } = await createFormFixture();
  await submitForm({ doneHa: 0.1 });
  const { task, changes } = await submitEdit({ doneHa: 0.3, workers: 4 });
  assert.deepEqual([task.doneHa, task.status], [0.3, 'in_progress']);
  assert.deepEqual(
    listRecords('progressEntry').map(({ ha }) => ha),
    [0.1, 0.2],
  );
  assert.deepEqual(
    changes.map(({ recordType }) => recordType),
    ['progressEntry'],
  );
  await assert.rejects(submitEdit({ doneHa: 0.2 }), { code: 'below_recorded_area' });
  await assert.rejects(submitEdit({ doneHa: 1, workDate: '2026-03-16' }), { code: 'date_after_today' });
});

test('closing with the done area is one save that scales the totals', async () => {
  const { submitForm, createLine } = await createFormFixture();
  const { task, inputs } = await submitForm({ doneHa: 4, inputs: [createLine()] }, { shouldComplete: true });
  assert.deepEqual([task.status, task.plannedHa, task.doneHa, inputs[0].totalQty], ['done', 4, 4, 600]);
  assert.equal(Date.parse(task.completedAt), TEST_NOW);
});

test('work beyond the plan raises neither the planned area nor the totals', async () => {
  const { submitForm, createLine } = await createFormFixture();
  const { task, inputs } = await submitForm({ doneHa: 12, inputs: [createLine()] }, { shouldComplete: true });
  assert.deepEqual([task.plannedHa, inputs[0].totalQty], [10, 1500]);
});

test('work recorded late is completed, and its inputs dated, on the day worked', async () => {
  const { submitForm, createLine } = await createFormFixture();
  const { task, inputs } = await submitForm(
    { doneHa: 10, workDate: '2026-03-10', inputs: [createLine()] },
    { shouldComplete: true },
  );
  assert.deepEqual([task.completedAt, inputs[0].date], ['2026-03-11T04:59:00.000Z', '2026-03-10']);
});

test('a new due date moves the inputs that have no date of their own', async () => {
  const { submitForm, submitEdit, createLine, editRecord } = await createFormFixture();
  const { inputs } = await submitForm({ inputs: [createLine(), createLine()] });
  await editRecord('inputApplication', inputs[1].id, { date: '2026-03-01' });
  const edited = await submitEdit({ dueDate: '2026-04-02' });
  assert.deepEqual(
    edited.inputs.map(({ date }) => date),
    ['2026-04-02', '2026-03-01'],
  );
});

test('an old draft changes only what the user edited', async () => {
  const { submitForm, submitEdit, createLine, editLine } = await createFormFixture();
  const opened = await submitForm({ doneHa: 2, inputs: [createLine()] });
  await submitEdit({ doneHa: 5, inputs: [editLine(), createLine({ ratePerHa: 10 })] }, { shouldComplete: true });
  const { task, inputs } = await submitEdit({ title: 'Nitrogen' }, { opened });
  assert.deepEqual([task.title, task.status, task.plannedHa, task.doneHa], ['Nitrogen', 'done', 5, 5]);
  assert.deepEqual(
    inputs.map(({ totalQty }) => totalQty),
    [750, 50],
  );
  assert.deepEqual((await submitEdit({ inputs: [] }, { opened })).inputs, [inputs[1]]);
});

test('a task with progress cannot be deleted, and reopens in progress', async () => {
  const { submitForm, submitEdit, editRecord, removeRecord } = await createFormFixture();
  assert.equal(hasTaskHistory((await submitForm({})).task), false);
  const { task } = await submitEdit({ doneHa: 1 });
  assert.equal(hasTaskHistory(task), true);
  await assert.rejects(removeRecord('task', task.id), { code: 'record_in_use' });
  await editRecord('task', task.id, { status: 'cancelled' });
  assert.equal((await editRecord('task', task.id, { status: 'planned' })).status, 'in_progress');
});

test('the progress form proposes the remaining area and the last head count, else the crew size', async () => {
  const { submitForm, submitEdit } = await createFormFixture();
  const context = { today: TODAY, crewSize: 8 };
  assert.deepEqual(proposeProgress((await submitForm({})).task, context), {
    date: TODAY,
    ha: 10,
    workers: 8,
    note: '',
  });
  const { task } = await submitEdit({ doneHa: 3.3, workers: 5 });
  assert.deepEqual(proposeProgress(task, context), { date: TODAY, ha: 6.7, workers: 5, note: '' });
  assert.equal(parseWithSchema(progressFormSchema, { date: TODAY, ha: 1, workers: null }).workers, 0);
});
