import { groupBy } from '../collections.js';
import { getLocalDate } from '../dates.js';
import { summarizeLogs } from '../machinery/machineUse.js';
import { roundTo, sumBy } from '../numbers.js';

/**
 * Totals what was recorded on `farm` for `date`, a farm day. `fields` are the farm's; `tasks` are those that the
 * progress entries and machine logs refer to. A log with no task counts for every farm.
 */
export function summarizeDay(farm, date, { fields, tasks, progressEntries, inspections, machineLogs }) {
  const isOnDate = (record) => record.date === date;
  const tasksById = new Map(tasks.filter(({ farmId }) => farmId === farm.id).map((task) => [task.id, task]));
  const entries = progressEntries.filter((entry) => isOnDate(entry) && tasksById.has(entry.taskId));
  const logs = machineLogs.filter((log) => isOnDate(log) && (!log.taskId || tasksById.has(log.taskId)));

  return {
    work: Array.from(
      groupBy(entries, ({ taskId }) => taskId),
      ([taskId, taskEntries]) => ({
        task: tasksById.get(taskId),
        fieldId: tasksById.get(taskId).fieldId,
        ha: roundTo(sumBy(taskEntries, ({ ha }) => ha)),
      }),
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
