import { groupBy } from '../collections.js';
import { addDaysToDate, getLaterDate, getWeekStartDate } from '../dates.js';
import { compareNames, compareValues } from '../text.js';
import { getFirstCurrentDate, listSuggestions } from './calendarItems.js';
import { listOccurrencesInRange } from './occurrences.js';

const DAYS_PER_WEEK = 7;

/** Returns the Monday and the Sunday of the week that contains `date`. */
export function getWeekRange(date) {
  const from = getWeekStartDate(date);
  return { from, to: addDaysToDate(from, DAYS_PER_WEEK - 1) };
}

/** Returns `{date, taskCount}` for each day of the week that starts on `from`. */
export function countTasksByDay(tasks, from) {
  const tasksByDate = groupBy(tasks, (task) => task.dueDate);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => {
    const date = addDaysToDate(from, index);
    return { date, taskCount: tasksByDate.get(date)?.length ?? 0 };
  });
}

const getEntryTitle = ({ task, templateItem }) => (task ?? templateItem).title;

// A task sorts where its suggestion did, so accepting one moves no row.
const compareEntries = (first, second) =>
  compareValues(first.dueDate, second.dueDate) ||
  compareNames(first.field.name, second.field.name) ||
  compareValues(first.field.id, second.field.id) ||
  compareValues(getEntryTitle(first), getEntryTitle(second)) ||
  compareValues(first.task?.id ?? '', second.task?.id ?? '');

/** Lists the occurrences in `range` that are not past activities, by due date and field. */
export function listCurrentOccurrences(plannedFields, { from, to }, today) {
  const range = { from: getLaterDate(from, getFirstCurrentDate(today)), to };
  return listOccurrencesInRange(plannedFields, range).sort(compareEntries);
}

/**
 * Merges `tasks` with the suggestions among `occurrences` into `{dueDate, task}` and `{dueDate, suggestion}` entries.
 * `storedItems` holds the records of `loadedFieldIds` only: the entries end before the first occurrence on another
 * field, and `isComplete` is then false.
 */
export function mergeWeekEntries({ tasks, occurrences, fieldsById, storedItems, loadedFieldIds }) {
  const taskEntries = tasks
    .filter(({ fieldId }) => fieldsById.has(fieldId))
    .map((task) => ({ dueDate: task.dueDate, field: fieldsById.get(task.fieldId), task }));
  const storedItemsByFieldId = groupBy(storedItems, (item) => item.fieldId);
  const entries = [];
  for (const entry of [...taskEntries, ...occurrences].sort(compareEntries)) {
    const { dueDate, field, task } = entry;
    if (task) {
      entries.push({ dueDate, task });
      continue;
    }
    if (!loadedFieldIds.has(field.id)) return { entries, isComplete: false };
    const [suggestion] = listSuggestions([entry], storedItemsByFieldId.get(field.id) ?? []);
    if (suggestion) entries.push({ dueDate, suggestion });
  }
  return { entries, isComplete: true };
}
