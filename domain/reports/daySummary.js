import { groupBy } from '../collections.js';
import { getLocalDate } from '../dates.js';
import { summarizeLogs } from '../machinery/machineUse.js';
import { roundTo, sumBy } from '../numbers.js';
import { getQuantityOnArea } from '../tasks/inputRollUp.js';

/**
 * Totals what was recorded on `farm` for `date`, a farm day. `fields` are the farm's; `tasks` are those that the
 * progress entries and machine logs refer to, and `inputs` are theirs. An input counts in proportion to the day's
 * hectares of its task. A log with no task counts for every farm.
 */
export function summarizeDay(farm, date, { fields, tasks, inputs, progressEntries, inspections, machineLogs }) {
  const isOnDate = (record) => record.date === date;
  const tasksById = new Map(tasks.filter(({ farmId }) => farmId === farm.id).map((task) => [task.id, task]));
  const entries = progressEntries.filter((entry) => isOnDate(entry) && tasksById.has(entry.taskId));
  const logs = machineLogs.filter((log) => isOnDate(log) && (!log.taskId || tasksById.has(log.taskId)));
  const work = Array.from(
    groupBy(entries, ({ taskId }) => taskId),
    ([taskId, taskEntries]) => ({
      task: tasksById.get(taskId),
      fieldId: tasksById.get(taskId).fieldId,
      ha: roundTo(sumBy(taskEntries, ({ ha }) => ha)),
    }),
  );
  const inputsByTaskId = groupBy(inputs, ({ taskId }) => taskId);
  const inputLines = work.flatMap(({ task, ha }) =>
    (inputsByTaskId.get(task.id) ?? []).map((input) => ({
      productId: input.productId,
      quantity: getQuantityOnArea(input, task, ha),
    })),
  );

  return {
    work,
    inputs: Array.from(
      groupBy(inputLines, ({ productId }) => productId),
      ([productId, lines]) => ({ productId, quantity: sumBy(lines, ({ quantity }) => quantity) }),
    ),
    inspections: inspections.filter(({ at }) => getLocalDate(at, farm.timeZone) === date),
    deliveries: fields.flatMap(({ id, summary }) => {
      const days = summary.deliveryDays.filter(isOnDate);
      if (days.length === 0) return [];
      return { fieldId: id, count: sumBy(days, ({ count }) => count), netKg: sumBy(days, ({ netKg }) => netKg) };
    }),
    estimates: fields.flatMap(({ id, summary }) =>
      summary.estimates.filter(isOnDate).map(({ tonnes, tPerHa }) => ({ fieldId: id, tonnes, tPerHa })),
    ),
    machines: Array.from(
      groupBy(logs, ({ machineId }) => machineId),
      ([machineId, group]) => ({ machineId, ...summarizeLogs(group) }),
    ),
  };
}
