import { countDaysBetween } from '../dates.js';
import { listFieldsToIrrigate } from '../fields/fieldLists.js';
import { sumBy } from '../numbers.js';
import { compareByDueDate } from '../tasks/taskList.js';
import { isTaskOverdue } from '../tasks/taskStatus.js';
import { compareNames, sortByName } from '../text.js';
import { sumNetKg, toTonnes } from '../weights.js';

/** A task due later than this does not count as the response to a finding. */
const RESPONSE_DAY_COUNT = 7;

/**
 * Splits `openTasks` into `overdue` and `due` (due today, or started early), each with the tasks assigned to `member`
 * first and then by due date. A technician gets only the assigned ones.
 */
export function listTodayTasks(openTasks, { todayByFarmId, member }) {
  const isAssigned = (task) => task.assigneeId === member.id;
  const lists = { due: [], overdue: [] };
  for (const task of member.role === 'technician' ? openTasks.filter(isAssigned) : openTasks) {
    const today = todayByFarmId[task.farmId];
    if (isTaskOverdue(task, today)) lists.overdue.push(task);
    else if (task.dueDate === today || task.status === 'in_progress') lists.due.push(task);
  }
  const compareTasks = (first, second) => isAssigned(second) - isAssigned(first) || compareByDueDate(first, second);
  return { due: lists.due.sort(compareTasks), overdue: lists.overdue.sort(compareTasks) };
}

/** Pairs each field with its earliest open task of `taskType` that is due soon, or null. Those with one come last. */
function attachOpenTasks(fields, openTasks, { taskType, todayByFarmId }) {
  const entriesById = new Map(fields.map((field) => [field.id, { id: field.id, field, taskType, task: null }]));
  for (const task of openTasks) {
    const entry = task.type === taskType && entriesById.get(task.fieldId);
    if (!entry || countDaysBetween(todayByFarmId[task.farmId], task.dueDate) > RESPONSE_DAY_COUNT) continue;
    if (!entry.task || compareByDueDate(task, entry.task) < 0) entry.task = task;
  }
  return [...entriesById.values()].sort((first, second) => Boolean(first.task) - Boolean(second.task));
}

/** Returns `{field, taskType, task}` for the pest-high fields, highest incidence first. */
export function listPestEntries(fields, openTasks, todayByFarmId) {
  const getIncidencePct = (field) => field.summary.lastCandelilla.incidencePct;
  const pestHighFields = fields
    .filter((field) => field.pestHigh)
    .sort((first, second) => getIncidencePct(second) - getIncidencePct(first) || compareNames(first.name, second.name));
  return attachOpenTasks(pestHighFields, openTasks, { taskType: 'application', todayByFarmId });
}

/** Returns `{field, taskType, task}` for the fields of listFieldsToIrrigate. */
export const listIrrigationEntries = (fields, openTasks, todayByFarmId) =>
  attachOpenTasks(listFieldsToIrrigate(fields), openTasks, { taskType: 'irrigation', todayByFarmId });

const sumDays = (days) => ({
  tonnes: toTonnes(sumNetKg(days)),
  deliveryCount: sumBy(days, (day) => day.count),
});

/** Returns today's `tonnes` and `deliveryCount`, and in `fronts` those of each front that is open or delivered today. */
export function summarizeTodayHarvest(fronts, fields, todayByFarmId) {
  // Delivery days are in date order, so the last one rules out most fields.
  const days = fields
    .filter(({ summary, farmId }) => summary.deliveryDays.at(-1)?.date >= todayByFarmId[farmId])
    .flatMap(({ summary, farmId }) => summary.deliveryDays.filter((day) => day.date === todayByFarmId[farmId]));
  const entries = fronts.map((front) => ({
    id: front.id,
    name: front.name,
    front,
    today: todayByFarmId[front.farmId],
    ...sumDays(days.filter((day) => day.frontId === front.id)),
  }));
  return {
    ...sumDays(days),
    fronts: sortByName(entries.filter(({ front, deliveryCount }) => front.status === 'open' || deliveryCount > 0)),
  };
}
