import { useMemo } from 'react';
import { useRecordQuery } from '../../../services/records/hooks.js';

/** Queries the tasks, open or closed, that are the `taskId` of one of `records`. */
export function useReferencedTasks(records) {
  const taskIds = useMemo(() => [...new Set(records.flatMap(({ taskId }) => taskId ?? []))].sort(), [records]);
  return useRecordQuery('task', taskIds.length > 0 ? { where: { id: taskIds } } : null);
}
