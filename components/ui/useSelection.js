import { useCallback, useMemo, useState } from 'react';
import { toggleValue } from './selection.js';

/** Multi-selection among `items`, each with an `id`. An item that leaves the list is no longer in `selectedItems`. */
export function useSelection(items) {
  const [selectedIds, setSelectedIds] = useState(null);
  const selectedItems = useMemo(
    () => (selectedIds ? items.filter(({ id }) => selectedIds.has(id)) : []),
    [items, selectedIds],
  );
  const isAllSelected = selectedItems.length > 0 && selectedItems.length === items.length;

  return {
    isSelecting: selectedIds !== null,
    canSelect: items.length > 0,
    selectedIds,
    selectedItems,
    isAllSelected,
    startSelecting: () => setSelectedIds(new Set()),
    stopSelecting: () => setSelectedIds(null),
    toggleAll: () => setSelectedIds(new Set(isAllSelected ? [] : items.map(({ id }) => id))),
    toggleItem: useCallback((id) => setSelectedIds((ids) => new Set(toggleValue([...(ids ?? [])], id))), []),
  };
}
