export { getTaskBadge, getTaskTitle, TASK_TYPE_APPEARANCE } from './appearance.js';
export { TaskRow } from './ui/TaskRow.js';
