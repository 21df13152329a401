import { isTaskOverdue } from '../tasks/taskStatus.js';
import { isMonitoringOverdue } from './alertCauses.js';

const getCauseKey = ({ kind, fieldId, taskId }) => `${kind}/${taskId ?? fieldId}`;

/**
 * Compares a farm's `unresolvedAlerts` with the causes among its `fields` and `tasks`. Returns `newCauses`, each a
 * `{kind, fieldId, taskId}` with no open or acknowledged alert, and `obsoleteAlerts`, whose cause is gone.
 */
export function reconcileAlerts({ fields, tasks, unresolvedAlerts, inspectionGapDays, today }) {
  const causes = [
    ...fields
      .filter((field) => isMonitoringOverdue(field, inspectionGapDays, today))
      .map(({ id }) => ({ kind: 'no_monitoring', fieldId: id, taskId: null })),
    ...tasks
      .filter((task) => isTaskOverdue(task, today))
      .map(({ id, fieldId }) => ({ kind: 'overdue_task', fieldId, taskId: id })),
  ];
  const causeKeys = new Set(causes.map(getCauseKey));
  const alertedKeys = new Set(unresolvedAlerts.map(getCauseKey));
  return {
    newCauses: causes.filter((cause) => !alertedKeys.has(getCauseKey(cause))),
    obsoleteAlerts: unresolvedAlerts.filter((alert) => !causeKeys.has(getCauseKey(alert))),
  };
}
