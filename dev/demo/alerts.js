import { createRecord } from '@zafral/domain/mutations/changes.js';
import { isTaskOpen } from '@zafral/domain/tasks/taskStatus.js';

/** Returns the alerts that the daily job would have opened by today. Every fifth one is acknowledged. */
export function generateAlerts({ conditions, jobs }, { random, getInstant }) {
  const monitoringAlerts = [...conditions]
    .filter(([, condition]) => condition === 'unmonitored')
    .map(([fieldId]) => ({ kind: 'no_monitoring', fieldId, openedAt: getInstant(-2, 0) }));
  const taskAlerts = jobs
    .filter((job) => isTaskOpen(job) && job.dueDay < 0)
    .map(({ field, taskId, dueDay }) => ({
      kind: 'overdue_task',
      fieldId: field.id,
      taskId,
      openedAt: getInstant(dueDay + 1, 0),
    }));
  return [...monitoringAlerts, ...taskAlerts].map((values, index) =>
    createRecord('alert', { id: random.nextUuid(), ...values, state: index % 5 === 4 ? 'acknowledged' : 'open' }),
  );
}
