import { isTaskOverdue } from '@zafral/domain/tasks/taskStatus.js';

export const TASK_TYPE_APPEARANCE = {
  application: { icon: 'spray', tone: 'warning' },
  irrigation: { icon: 'water', tone: 'info' },
  fertilisation: { icon: 'sack', tone: 'success' },
  mechanical: { icon: 'tractor-variant', tone: 'neutral' },
  other: { icon: 'shovel', tone: 'neutral' },
};

const STATUS_APPEARANCE = {
  planned: { icon: 'calendar-blank-outline', tone: 'neutral' },
  in_progress: { icon: 'progress-clock', tone: 'info' },
  done: { icon: 'check-circle-outline', tone: 'success' },
  cancelled: { icon: 'cancel', tone: 'neutral' },
};

/** A task without a title is named by its type. `t` may be bound to any namespace. */
export const getTaskTitle = ({ title, type }, t) => title || t(`vocabulary:taskType.${type}`);

/** Returns the props of the Badge that shows the task's status, or that it is overdue. */
export function getTaskBadge(task, { t, today }) {
  if (isTaskOverdue(task, today)) return { icon: 'clock-alert-outline', tone: 'danger', label: t('tasks:overdue') };
  return { ...STATUS_APPEARANCE[task.status], label: t(`vocabulary:taskStatus.${task.status}`) };
}
