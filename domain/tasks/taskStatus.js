import { roundTo } from '../numbers.js';
import { OPEN_TASK_STATUSES } from '../records/enums.js';

export const isTaskOpen = (task) => OPEN_TASK_STATUSES.includes(task.status);

export const isTaskOverdue = (task, today) => isTaskOpen(task) && task.dueDate < today;

export const isAreaComplete = ({ doneHa, plannedHa }) => roundTo(doneHa) >= roundTo(plannedHa);

export const getRemainingHa = ({ doneHa, plannedHa }) => roundTo(Math.max(0, plannedHa - doneHa));

/** The share of the planned area that is done, from 0 to 1. */
export const getDoneFraction = ({ doneHa, plannedHa }) => (doneHa > 0 ? Math.min(1, doneHa / plannedHa) : 0);

/** A task with progress entries or machine logs is cancelled, never deleted. */
export const hasTaskHistory = ({ summary }) => summary.progressDays.length > 0 || summary.machineUse.length > 0;
