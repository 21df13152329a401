import { isTaskOpen } from '@zafral/domain/tasks/taskStatus.js';
import { useCallback, useMemo, useState } from 'react';
import { toggleValue } from '../../ui/selection.js';

/** Multi-selection among the open `tasks`. A task that a filter hides is never acted on. */
export function useTaskSelection(tasks) {
  const [selectedIds, setSelectedIds] = useState(null);
  const openTasks = useMemo(() => tasks.filter(isTaskOpen), [tasks]);
  const selectedTasks = useMemo(
    () => (selectedIds ? openTasks.filter(({ id }) => selectedIds.has(id)) : []),
    [openTasks, selectedIds],
  );
  const isAllSelected = selectedTasks.length > 0 && selectedTasks.length === openTasks.length;

  return {
    isSelecting: selectedIds !== null,
    canSelect: openTasks.length > 0,
    selectedIds,
    selectedTasks,
    isAllSelected,
    startSelecting: () => setSelectedIds(new Set()),
    stopSelecting: () => setSelectedIds(null),
    toggleAll: () => setSelectedIds(new Set(isAllSelected ? [] : openTasks.map(({ id }) => id))),
    toggleTask: useCallback((id) => setSelectedIds((ids) => new Set(toggleValue([...(ids ?? [])], id))), []),
  };
}
