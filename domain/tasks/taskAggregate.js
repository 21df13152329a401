// An aggregate is `{task, inputs, newEntry}`: a task, its input applications and, optionally, one unsaved progress entry.
// Each operation returns a new aggregate; `listTaskChanges` turns the result into the changes of one save.
import isEqual from 'fast-deep-equal';
import { getLaterDate, toInstant } from '../dates.js';
import { createRecord, deleteRecord, pickWritableValues, updateRecord } from '../mutations/changes.js';
import { roundTo } from '../numbers.js';

/** An input is dated with its task's due date unless it was given a date of its own. */
const moveInputs = ({ task, inputs }, date) =>
  inputs.map((input) => (input.date === task.dueDate ? { ...input, date } : input));

export const updateTask = (aggregate, values) => ({ ...aggregate, task: { ...aggregate.task, ...values } });

export const rescheduleTask = (aggregate, dueDate) => ({
  ...updateTask(aggregate, { dueDate }),
  inputs: aggregate.task.status === 'done' ? aggregate.inputs : moveInputs(aggregate, dueDate),
});

export const addProgress = (aggregate, entryValues) => ({
  ...updateTask(aggregate, { doneHa: roundTo(aggregate.task.doneHa + entryValues.ha) }),
  newEntry: { ...entryValues, taskId: aggregate.task.id },
});

/**
 * Marks the task done and lowers `plannedHa` to `doneHa`. The inputs take `totals`, by index, and the last day worked.
 * When `newEntry` records work of a day before `today`, the task is completed at the end of the last day worked.
 */
export function completeTask(aggregate, { totals, today, timeZone }) {
  const { task, newEntry } = aggregate;
  const lastWorkDate = getLaterDate(task.summary?.progressDays.at(-1)?.date ?? null, newEntry?.date ?? null) ?? today;
  return {
    ...updateTask(aggregate, {
      status: 'done',
      plannedHa: Math.min(task.plannedHa, task.doneHa),
      completedAt: newEntry && lastWorkDate < today ? toInstant(lastWorkDate, '23:59', timeZone) : null,
    }),
    inputs: moveInputs(aggregate, lastWorkDate).map((input, index) => ({ ...input, totalQty: totals[index] })),
  };
}

/** An unchanged record gets no mutation, so that it cannot conflict with another member's edit. */
function listUpdates(typeName, savedRecord, record) {
  const values = pickWritableValues(typeName, record);
  return isEqual(values, pickWritableValues(typeName, savedRecord))
    ? []
    : [updateRecord(typeName, savedRecord, values)];
}

function listInputChanges(savedInputs, inputs) {
  const removedInputs = savedInputs.filter(({ id }) => !inputs.some((input) => input.id === id));
  return [
    ...removedInputs.map(({ id }) => deleteRecord('inputApplication', id)),
    ...inputs.flatMap((input) => {
      const savedInput = savedInputs.find(({ id }) => id === input.id);
      return savedInput ? listUpdates('inputApplication', savedInput, input) : createRecord('inputApplication', input);
    }),
  ];
}

/** Returns the changes from the `saved` aggregate, which is null for a new task. Progress precedes the done status. */
export function listTaskChanges(saved, { task, inputs, newEntry }) {
  const savedTask = saved?.task ?? { ...task, status: 'planned' };
  return [
    ...(saved ? [] : [createRecord('task', savedTask)]),
    ...(newEntry ? [createRecord('progressEntry', newEntry)] : []),
    ...listUpdates('task', savedTask, task),
    ...listInputChanges(saved?.inputs ?? [], inputs),
  ];
}
