import { countDaysBetween } from '../dates.js';
import { isFieldFallow } from '../fields/cropCycle.js';
import { countDaysSinceInspection } from '../inspections/fieldHealth.js';
import { isTaskOverdue } from '../tasks/taskStatus.js';

/** Days since the last inspection; with none, since planting, else since the last cut. Null for a fallow field. */
export function countUnmonitoredDays(field, today) {
  if (isFieldFallow(field, today)) return null;
  return countDaysSinceInspection(field, today) ?? countDaysBetween(field.plantingDate ?? field.lastCutDate, today);
}

export const isMonitoringOverdue = (field, inspectionGapDays, today) =>
  (countUnmonitoredDays(field, today) ?? 0) > inspectionGapDays;

export const hasAlertCause = (kind, { field, task, inspectionGapDays, today }) =>
  kind === 'overdue_task' ? isTaskOverdue(task, today) : isMonitoringOverdue(field, inspectionGapDays, today);
