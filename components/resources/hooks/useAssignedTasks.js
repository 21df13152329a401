import { groupTasks } from '@zafral/domain/tasks/taskList.js';
import { isTaskOpen } from '@zafral/domain/tasks/taskStatus.js';
import { useMemo } from 'react';
import { useRecordQuery, useRecords } from '../../../services/records/hooks.js';

/**
 * Loads the tasks that match `where` and have a record of `workTypeName` (a progress entry or a machine log) in the
 * range. They are found through those records, because tasks are stored by due date, which can be far from the work.
 * `listedTasks` adds every open task, in display order.
 */
export function useAssignedTasks(where, workTypeName, { from, to, today }) {
  const openTasks = useRecords('task', where);
  const work = useRecordQuery(workTypeName, { from, to });
  const taskIds = useMemo(
    () => [...new Set(work.records.flatMap((record) => record.taskId ?? []))].sort(),
    [work.records],
  );
  const worked = useRecordQuery('task', taskIds.length > 0 ? { where: { ...where, id: taskIds } } : null);

  const workRecords = useMemo(() => {
    const workedTaskIds = new Set(worked.records.map((task) => task.id));
    return work.records.filter((record) => workedTaskIds.has(record.taskId));
  }, [work.records, worked.records]);
  const listedTasks = useMemo(() => {
    const closedTasks = worked.records.filter((task) => !isTaskOpen(task));
    const tasksById = new Map([...closedTasks, ...openTasks].map((task) => [task.id, task]));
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
