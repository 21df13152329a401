export { getTaskBadge, getTaskTitle, TASK_TYPE_APPEARANCE } from './appearance.js';
export { AddProgressButton } from './ui/AddProgressButton.js';
export { TaskCard } from './ui/TaskCard.js';
export { TaskRow } from './ui/TaskRow.js';
