import { useMemo } from 'react';
import { useRecordQuery } from '../../../services/records/hooks.js';

/** Queries the tasks, open or closed, that match `where` and are the `taskId` of one of `records`. */
export function useReferencedTasks(records, where) {
  const taskIds = useMemo(() => [...new Set(records.flatMap(({ taskId }) => taskId ?? []))].sort(), [records]);
  return useRecordQuery('task', taskIds.length > 0 ? { where: { ...where, id: taskIds } } : null);
}
