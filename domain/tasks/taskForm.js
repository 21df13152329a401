import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { createRuleError } from '../errors.js';
import { roundTo } from '../numbers.js';
import { allowNull, createListSchema, dateSchema, idSchema, quantitySchema } from '../records/schemaParts.js';
import { inputApplication, task as taskType } from '../records/types/work.js';
import { computeLineTotal, TOTAL_BASES } from './inputQuantity.js';
import { checkWorkDate, workerCountSchema } from './progress.js';
import { addProgress, rescheduleTask } from './taskAggregate.js';

const taskValuesSchema = taskType.schema.omit({ fieldId: true, status: true, templateItemId: true, completedAt: true });

const inputLineSchema = inputApplication.schema
  .pick({ productId: true, ratePerHa: true, totalQty: true })
  .extend({ inputId: allowNull(idSchema), totalBasis: z.enum(TOTAL_BASES) });

/** `workDate` and `workers` belong to the progress entry that a raised `doneHa` records. */
export const taskFormSchema = taskValuesSchema.extend({
  fieldIds: z.array(idSchema).min(1),
  doneHa: allowNull(quantitySchema),
  workDate: allowNull(dateSchema),
  workers: workerCountSchema,
  inputs: createListSchema(inputLineSchema),
});

export const EMPTY_INPUT_LINE = {
  inputId: null,
  productId: null,
  ratePerHa: null,
  totalQty: null,
  totalBasis: 'field',
};

const toInputLine = ({ id, productId, ratePerHa, totalQty, isTotalOverridden }) => ({
  inputId: id,
  productId,
  ratePerHa,
  totalQty,
  totalBasis: isTotalOverridden ? 'override' : 'stored',
});

export const toTaskFormValues = ({ task, inputs }) => ({
  ...Object.fromEntries(Object.keys(taskValuesSchema.shape).map((property) => [property, task[property]])),
  fieldIds: [task.fieldId],
  doneHa: task.doneHa || null,
  inputs: inputs.map(toInputLine),
});

/** A three-way merge: what the user left as it was in the `opened` aggregate takes its value in the `current` one. */
export function rebaseFormValues(values, opened, current) {
  const [openedValues, currentValues] = [opened, current].map(toTaskFormValues);
  const findLine = ({ inputs }, { inputId }) => inputs.find((line) => line.inputId === inputId);
  const isUnchanged = ([property]) => isEqual(values[property], openedValues[property]);
  return {
    ...values,
    ...Object.fromEntries(Object.entries(currentValues).filter(isUnchanged)),
    inputs: [
      ...values.inputs.flatMap((line) =>
        isEqual(line, findLine(openedValues, line)) ? (findLine(currentValues, line) ?? []) : line,
      ),
      ...currentValues.inputs.filter((line) => !findLine(openedValues, line)),
    ],
  };
}

/** Records the difference between the typed `doneHa` and the task's as a progress entry. */
function applyDoneArea(aggregate, { doneHa, workDate, workers }, today) {
  const recordedHa = aggregate.task.doneHa;
  const ha = roundTo((doneHa ?? recordedHa) - recordedHa);
  if (ha === 0) return aggregate;
  if (ha < 0) {
    const message = `doneHa ${doneHa} is below the ${recordedHa} ha of the progress entries`;
    throw createRuleError('below_recorded_area', 'doneHa', message, { doneHa: recordedHa });
  }
  checkWorkDate(workDate, today, 'workDate');
  return addProgress(aggregate, { date: workDate, ha, workers });
}

/**
 * Returns the aggregate that the parsed form `values` make for each of `fields`. With several fields, each task plans its
 * whole field and computes its own totals. `saved` is the aggregate being edited, or null.
 */
export function buildTaskAggregates(values, { fields, saved, today, generateId }) {
  const isSingleField = fields.length === 1;
  const taskValues = taskValuesSchema.parse(values);

  return fields.map((field) => {
    const base = saved
      ? rescheduleTask(saved, values.dueDate)
      : { task: { id: generateId(), status: 'planned', doneHa: 0 }, inputs: [] };
    const plannedHa = (isSingleField ? values.plannedHa : null) ?? field.areaHa;
    const task = { ...base.task, ...taskValues, fieldId: field.id, plannedHa };
    const workedDate = task.status === 'done' ? task.summary.progressDays.at(-1)?.date : null;
    const inputs = values.inputs.map((line) => ({
      taskId: task.id,
      date: workedDate ?? task.dueDate,
      ...base.inputs.find(({ id }) => id === line.inputId),
      productId: line.productId,
      ratePerHa: line.ratePerHa,
      totalQty: computeLineTotal(isSingleField ? line : { ...line, totalBasis: 'field' }, {
        areaHa: field.areaHa,
        plannedHa,
        isFieldChanged: field.id !== saved?.task.fieldId,
      }),
    }));
    return isSingleField ? applyDoneArea({ task, inputs }, values, today) : { task, inputs };
  });
}
