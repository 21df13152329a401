import { addDaysToDate, isDateInRange } from '../dates.js';
import { OPEN_TASK_STATUSES, TASK_STATUSES } from '../records/enums.js';
import { compareValues } from '../text.js';
import { isTaskOpen, isTaskOverdue } from './taskStatus.js';

/** The statuses that each value of the status filter admits. */
export const STATUS_FILTERS = {
  open: OPEN_TASK_STATUSES,
  overdue: OPEN_TASK_STATUSES,
  ...Object.fromEntries(TASK_STATUSES.map((status) => [status, [status]])),
  all: TASK_STATUSES,
};

/** `from` and `to` bound the due date, inclusive. `fieldIds` is a Set. A null filter admits every task. */
export function filterTasks(tasks, { status, from, to, type, crewId, fieldIds }, today) {
  return tasks.filter(
    (task) =>
      STATUS_FILTERS[status].includes(task.status) &&
      (status !== 'overdue' || isTaskOverdue(task, today)) &&
      isDateInRange(task.dueDate, { from, to }) &&
      (!type || task.type === type) &&
      (!crewId || task.crewId === crewId) &&
      (!fieldIds || fieldIds.has(task.fieldId)),
  );
}

export const compareByDueDate = (first, second) =>
  compareValues(first.dueDate, second.dueDate) ||
  compareValues(first.title, second.title) ||
  compareValues(first.id, second.id);

/** Returns the non-empty `{name, tasks}` groups: open work by due date, so overdue first, then closed work, newest first. */
export function groupTasks(tasks, today) {
  const weekEndDate = addDaysToDate(today, 7);
  const groups = { overdue: [], today: [], week: [], later: [], closed: [] };
  function getGroup(task) {
    if (!isTaskOpen(task)) return groups.closed;
    if (isTaskOverdue(task, today)) return groups.overdue;
    if (task.dueDate === today) return groups.today;
    return task.dueDate <= weekEndDate ? groups.week : groups.later;
  }
  for (const task of [...tasks].sort(compareByDueDate)) getGroup(task).push(task);
  groups.closed.reverse();
  return Object.entries(groups).flatMap(([name, members]) => (members.length > 0 ? { name, tasks: members } : []));
}
