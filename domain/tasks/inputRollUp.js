import { indexById } from '../collections.js';
import { roundQuantity } from './inputQuantity.js';
import { getDoneFraction, isTaskOpen } from './taskStatus.js';

/** A done task applied all of `totalQty`; any other, the share of its planned area that is done. */
export const getAppliedQuantity = ({ totalQty }, task) =>
  task.status === 'done' ? totalQty : roundQuantity(totalQty * getDoneFraction(task));

/** The share of the applied quantity that went on `ha` of the task's done area. */
export const getQuantityOnArea = (input, task, ha) =>
  task.doneHa > 0 ? roundQuantity((getAppliedQuantity(input, task) * ha) / task.doneHa) : 0;

/** What an open task has yet to apply. */
export const getPlannedQuantity = (input, task) =>
  isTaskOpen(task) ? roundQuantity(input.totalQty - getAppliedQuantity(input, task)) : 0;

/**
 * Returns `{productId, appliedQty, plannedQty, lines}` for each product with a quantity, in the product's unit. Each of
 * `lines` is `{input, task, appliedQty, plannedQty}`. An input whose task is not among `tasks` is left out.
 */
export function rollUpInputs(inputs, tasks) {
  const tasksById = indexById(tasks);
  const rows = new Map();
  for (const input of inputs) {
    const { productId, taskId } = input;
    const task = tasksById.get(taskId);
    if (!task) continue;
    const appliedQty = getAppliedQuantity(input, task);
    const plannedQty = getPlannedQuantity(input, task);
    if (appliedQty + plannedQty === 0) continue;
    const row = rows.get(productId) ?? { productId, appliedQty: 0, plannedQty: 0, lines: [] };
    row.appliedQty = roundQuantity(row.appliedQty + appliedQty);
    row.plannedQty = roundQuantity(row.plannedQty + plannedQty);
    row.lines.push({ input, task, appliedQty, plannedQty });
    rows.set(productId, row);
  }
  return [...rows.values()];
}
