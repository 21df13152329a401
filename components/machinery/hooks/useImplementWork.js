import { listMachineIds, matchLogsToTasks } from '@zafral/domain/machinery/machineUse.js';
import { useMemo } from 'react';
import { useRecordQuery } from '../../../services/records/hooks.js';

/**
 * Loads the machine `logs` of the implement's tasks from `from` to `to`, and the `workedTasks` that have one. Logs are
 * stored by machine, so it reads those of the machines that the tasks' summaries name.
 */
export function useImplementWork(implementId, { from, to }) {
  const taskQuery = useRecordQuery('task', { where: { implementId } });
  const machineIds = useMemo(() => listMachineIds(taskQuery.records), [taskQuery.records]);
  const logQuery = useRecordQuery(
    'machineLog',
    machineIds.length > 0 ? { where: { machineId: machineIds }, from, to } : null,
  );
  const work = useMemo(
    () => matchLogsToTasks(logQuery.records, taskQuery.records),
    [logQuery.records, taskQuery.records],
  );
  return { ...work, isLoading: taskQuery.isLoading || logQuery.isLoading, error: taskQuery.error ?? logQuery.error };
}
