import { getOrCreate } from '@zafral/domain/collections.js';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getEntryKey } from '../../../db/queue/entries.js';
import { useRecords, useRecordStore } from '../../../services/records/hooks.js';

function listRejectedItems({ entries, rejected, rootIds }) {
  const heldKeysByRootId = new Map();
  for (const entry of entries) {
    if (rootIds.has(entry.id))
      getOrCreate(heldKeysByRootId, rootIds.get(entry.id), () => new Set()).add(getEntryKey(entry));
  }
  return rejected.map((entry) => ({
    kind: 'rejected',
    entry,
    dependantCount: heldKeysByRootId.get(entry.id).size - 1,
  }));
}

function listSyncItems(queue, conflicts) {
  const pendingItems = queue.entries
    .filter(({ id, status }) => status === 'pending' && !queue.rootIds.has(id))
    .map((entry) => ({ kind: 'pending', entry }));
  const sections = {
    rejected: listRejectedItems(queue),
    conflicts: [
      ...conflicts.map((conflict) => ({ kind: 'conflict', conflict })),
      ...queue.superseded.map((entry) => ({ kind: 'superseded', entry })),
    ],
    pending: pendingItems.filter(({ entry }) => !entry.fileKey),
    photos: pendingItems.filter(({ entry }) => entry.fileKey),
  };
  return Object.entries(sections).flatMap(([section, items]) =>
    items.length > 0 ? [{ kind: 'heading', section, count: items.length }, ...items] : [],
  );
}

/** Returns the rows of the sync screen: each non-empty section's heading, then its items. */
export function useSyncItems() {
  const store = useRecordStore();
  const queue = useStore(store.state, (state) => state.queue);
  const conflicts = useRecords('conflict', { authorId: store.member.id });
  return useMemo(() => listSyncItems(queue, conflicts), [queue, conflicts]);
}
