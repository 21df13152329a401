import { indexById } from '@zafral/domain/collections.js';
import { groupTasks } from '@zafral/domain/tasks/taskList.js';
import { isTaskOpen } from '@zafral/domain/tasks/taskStatus.js';
import { useMemo } from 'react';
import { useRecordQuery, useRecords } from '../../../services/records/hooks.js';
import { useReferencedTasks } from '../../tasks/hooks/useReferencedTasks.js';

/**
 * Loads the tasks that match `where` and have a record of `workTypeName` (a progress entry or a machine log) in the
 * range. They are found through those records, because tasks are stored by due date, which can be far from the work.
 * `listedTasks` adds every open task, in display order.
 */
export function useAssignedTasks(where, workTypeName, { from, to, today }) {
  const openTasks = useRecords('task', where);
  const work = useRecordQuery(workTypeName, { from, to });
  const worked = useReferencedTasks(work.records, where);

  const workRecords = useMemo(() => {
    const workedTaskIds = new Set(worked.records.map((task) => task.id));
    return work.records.filter((record) => workedTaskIds.has(record.taskId));
  }, [work.records, worked.records]);
  const listedTasks = useMemo(() => {
    const closedTasks = worked.records.filter((task) => !isTaskOpen(task));
    const tasksById = indexById([...closedTasks, ...openTasks]);
    return groupTasks([...tasksById.values()], today).flatMap((group) => group.tasks);
  }, [openTasks, today, worked.records]);

  return {
    openTasks,
    workedTasks: worked.records,
    listedTasks,
    workRecords,
    isLoading: work.isLoading || worked.isLoading,
    error: work.error ?? worked.error,
  };
}
