import { groupBy } from '../collections.js';
import { buildDateSeries } from '../dateSeries.js';
import { roundTo, sumBy } from '../numbers.js';
import { computeRate } from '../rates.js';
import { compareValues } from '../text.js';

export const getLogHours = ({ startHours, endHours }) => roundTo(endHours - startHours);

const getAreaHa = (log) => log.haWorked;
const getFuelL = (log) => log.fuelL;

function sumRecorded(logs, getFigure) {
  const recordedLogs = logs.filter((log) => getFigure(log) !== null);
  return recordedLogs.length > 0 ? roundTo(sumBy(recordedLogs, getFigure)) : null;
}

/** Totals and rates of machine logs. Each counts only the logs that have its figures, and is null when none does. */
export const summarizeLogs = (logs) => ({
  hours: sumRecorded(logs, getLogHours),
  haWorked: sumRecorded(logs, getAreaHa),
  fuelL: sumRecorded(logs, getFuelL),
  haPerHour: computeRate(logs, getAreaHa, getLogHours),
  fuelLPerHour: computeRate(logs, getFuelL, getLogHours),
  fuelLPerHa: computeRate(logs, getFuelL, getAreaHa),
});

/** `range` is the `{from, to, today}` of `buildDateSeries`, and must contain every log. */
export const buildHoursSeries = (logs, range) =>
  buildDateSeries(
    logs.map((log) => ({ date: log.date, value: getLogHours(log) })),
    { ...range, shortestInterval: 'week' },
  );

/** Lists, sorted, the machines that have a log on any of `tasks`. */
export const listMachineIds = (tasks) =>
  [...new Set(tasks.flatMap((task) => task.summary.machineUse.map(({ machineId }) => machineId)))].sort();

/** Returns the `logs` among `candidateLogs` that belong to one of `tasks`, and the `workedTasks` that they belong to. */
export function matchLogsToTasks(candidateLogs, tasks) {
  const logsByTaskId = groupBy(candidateLogs, (log) => log.taskId);
  const workedTasks = tasks.filter(({ id }) => logsByTaskId.has(id));
  return { workedTasks, logs: workedTasks.flatMap(({ id }) => logsByTaskId.get(id)) };
}

export const sortLogsNewestFirst = (logs) =>
  [...logs].sort((first, second) => compareValues(second.date, first.date) || second.startHours - first.startHours);
