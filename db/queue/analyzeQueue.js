import { getEntryKey, isCreate, isDelete, listEntryReferences } from './entries.js';

/**
 * Sorts queue entries by what can happen to them next.
 *
 * An entry is *held* when it is rejected, follows a held entry of its record, or refers to a record whose create is
 * held; `rootIds` maps each held entry's id to the id of the rejected entry that holds it. A photo is in `uploads` once
 * its inspection is confirmed, and its later mutations are sendable once it is uploaded.
 */
export function analyzeQueue(entries) {
  const queue = {
    entries,
    sendable: [],
    uploads: [],
    rejected: [],
    superseded: [],
    rootIds: new Map(),
    syncStates: new Map(),
  };
  const rootIdsByRecordKey = new Map();
  const rootIdsByCreatedKey = new Map();
  const createdKeys = new Set();
  const uploadKeys = new Set();

  function findRootId(entry, key) {
    if (rootIdsByRecordKey.has(key)) return rootIdsByRecordKey.get(key);
    const referencedKeys = rootIdsByCreatedKey.size > 0 ? listEntryReferences(entry) : [];
    const heldKey = referencedKeys.find((referencedKey) => rootIdsByCreatedKey.has(referencedKey));
    if (heldKey) return rootIdsByCreatedKey.get(heldKey);
    return entry.status === 'rejected' ? entry.id : null;
  }

  for (const entry of entries) {
    if (entry.status === 'superseded') {
      queue.superseded.push(entry);
      continue;
    }
    const key = getEntryKey(entry);
    const rootId = findRootId(entry, key);
    queue.syncStates.set(key, rootId ? 'failed' : 'local');

    if (rootId) {
      queue.rootIds.set(entry.id, rootId);
      if (rootId === entry.id) queue.rejected.push(entry);
      if (!isDelete(entry)) rootIdsByRecordKey.set(key, rootId);
      if (isCreate(entry)) rootIdsByCreatedKey.set(key, rootId);
    } else if (entry.fileKey) {
      uploadKeys.add(key);
      if (!listEntryReferences(entry).some((referencedKey) => createdKeys.has(referencedKey)))
        queue.uploads.push(entry);
    } else if (!uploadKeys.has(key)) {
      queue.sendable.push(entry);
    }
    if (isCreate(entry)) createdKeys.add(key);
  }
  return queue;
}
