import { roundTo } from '../numbers.js';
import { OPEN_TASK_STATUSES } from '../records/enums.js';

export const isTaskOpen = (task) => OPEN_TASK_STATUSES.includes(task.status);

export const isTaskOverdue = (task, today) => isTaskOpen(task) && task.dueDate < today;

export const isAreaComplete = ({ doneHa, plannedHa }) => roundTo(doneHa) >= roundTo(plannedHa);
