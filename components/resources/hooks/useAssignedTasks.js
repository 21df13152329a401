import { indexById } from '@zafral/domain/collections.js';
import { groupTasks } from '@zafral/domain/tasks/taskList.js';
import { isTaskOpen } from '@zafral/domain/tasks/taskStatus.js';
import { useMemo } from 'react';
import { useRecords } from '../../../services/records/hooks.js';

/** Returns the `openTasks` that match `where`, and `listedTasks`: those and the closed `workedTasks`, in display order. */
export function useAssignedTasks(where, workedTasks, today) {
  const openTasks = useRecords('task', where);
  const listedTasks = useMemo(() => {
    const tasksById = indexById([...workedTasks.filter((task) => !isTaskOpen(task)), ...openTasks]);
    return groupTasks([...tasksById.values()], today).flatMap((group) => group.tasks);
  }, [openTasks, today, workedTasks]);
  return { openTasks, listedTasks };
}
