import { getOrCreate } from '@zafral/domain/collections.js';
import { createStore } from 'zustand/vanilla';
import { applyReply, confirmUpload, forgetFileKeys, rejectEntry } from './applyReplies.js';
import { createKeyValueStore } from './createKeyValueStore.js';
import { listHistoryPages } from './listHistoryPages.js';
import { createMutex } from './mutex.js';
import { openReplica } from './openReplica.js';
import { getRecordKey } from './queue/entries.js';
import { beginReset, finishReset, isResetting } from './resetReplica.js';
import { discardEntry, moveEntry, restoreConflict, restoreEntry, retryEntry, retryRecord } from './resolveEntries.js';
import { saveChanges } from './saveChanges.js';
import { createDocumentStore } from './storage/createDocumentStore.js';
import { watchRecords } from './view/watchRecords.js';

/** Serialises a query so that an undefined value, which matches null, is not dropped. */
export const serializeQuery = (query) => JSON.stringify(query, (_property, value) => value ?? null);

/**
 * The local records of `member`: the confirmed ones with the queued mutations laid over them. `storage` has the
 * interface of AsyncStorage 3. Open at most one store for a member at a time. `state` is a zustand store that changes
 * after every write. docs/sync.md describes the design.
 */
export function createRecordStore({ storage, member, clock, generateId }) {
  const documents = createDocumentStore(storage, `member/${member.id}/`);
  const drafts = createKeyValueStore(documents, 'draft/');
  const cache = createKeyValueStore(documents, 'cache/');
  const runExclusively = createMutex();
  const state = createStore(() => ({ enqueueCount: 0 }));
  const resultsByType = new Map();
  let replica = null;
  let isWritable = false;

  function getRecords(typeName, where) {
    const results = getOrCreate(resultsByType, typeName, () => new Map());
    return getOrCreate(results, serializeQuery(where), () => replica.view.findResident(typeName, where));
  }

  function publishChange(change) {
    if (change.affectsAllTypes) resultsByType.clear();
    for (const typeName of [...(change.changedTypes ?? []), ...(change.changedRecords?.keys() ?? [])]) {
      resultsByType.delete(typeName);
    }
    const { queue, manifest } = replica;
    state.setState({
      lastChange: change,
      queue,
      isDownloading: manifest.isDownloading,
      lastSyncedAt: manifest.lastSyncedAt,
      pendingCount: queue.entries.length - queue.rootIds.size - queue.superseded.length,
      rejectedCount: queue.rejected.length,
      unsyncedCount: queue.entries.length,
      conflictCount: queue.superseded.length + getRecords('conflict', { authorId: member.id }).length,
    });
  }

  const bindWrite =
    (write) =>
    (...parameters) =>
      runExclusively(() => {
        if (!isWritable) throw new Error('The record store is not open');
        return write(replica, ...parameters);
      });

  /** Like `bindWrite`, for a write that gives the sync engine work. */
  const bindEnqueue =
    (write) =>
    async (...parameters) => {
      const result = await bindWrite(write)(...parameters);
      state.setState(({ enqueueCount }) => ({ enqueueCount: enqueueCount + 1 }));
      return result;
    };

  const queryRecords = (typeName, query = {}) => runExclusively(() => replica.view.queryRecords(typeName, query));

  /** Resolves when earlier writes are on disk. Later writes are refused; reads still answer. */
  async function closeStore() {
    await runExclusively(() => {
      isWritable = false;
    });
    await Promise.all([drafts.flushWrites(), cache.flushWrites()]);
  }

  // Queued edits wait during a reset, because they can refer to records that must be created again first.
  const listSendable = () => (isResetting(replica) ? [] : replica.queue.sendable);

  return {
    state,
    drafts,
    /** The member's values that are not records, such as forecasts. `destroy` erases them too. */
    cache,
    member,
    close: closeStore,
    open: () =>
      runExclusively(async () => {
        replica = await openReplica({ documents, member, clock, generateId, onChange: publishChange });
        isWritable = true;
        publishChange({ affectsAllTypes: true });
      }),

    /** Closes the store and removes everything that it holds for this member. */
    async destroy() {
      await closeStore();
      await Promise.all([drafts.disableWrites(), cache.disableWrites()]);
      await documents.removeByPrefix('');
    },

    getDeviceId: () => replica.manifest.deviceId,
    getRecord: (typeName, id) => replica.view.getRecord(typeName, id),
    getRecords,
    queryRecords,
    listHistoryPages: (typeNames) => listHistoryPages({ getView: () => replica.view, runExclusively }, typeNames),
    watchRecords: (typeName, query, listener) => watchRecords({ state, queryRecords }, typeName, query, listener),
    getSyncState: (typeName, id) => replica.queue.syncStates.get(getRecordKey(typeName, id)) ?? 'synced',

    /** The view is no evidence: it lacks a queued photo whose field or inspection was deleted on the server. */
    isFileQueued: (fileKey) => replica.queue.entries.some((entry) => entry.fileKey === fileKey),

    save: bindEnqueue(saveChanges),
    retryRecord: bindEnqueue(retryRecord),
    retryEntry: bindEnqueue(retryEntry),
    moveEntry: bindEnqueue(moveEntry),
    discardEntry: bindEnqueue(discardEntry),
    restoreEntry: bindEnqueue(restoreEntry),
    restoreConflict: bindEnqueue(restoreConflict),

    /** For the sync engine. */
    sync: {
      readOutbox: () =>
        runExclusively(() => {
          const { deviceId, cursor } = replica.manifest;
          return { deviceId, cursor, mutations: listSendable().map(({ mutation }) => mutation) };
        }),
      hasSendableMutations: () => listSendable().length > 0,
      listUploads: () => replica.queue.uploads,
      listObsoleteFileKeys: () => replica.manifest.obsoleteFileKeys,
      applyReply: bindWrite(applyReply),
      confirmUpload: bindWrite(confirmUpload),
      rejectEntry: bindWrite(rejectEntry),
      forgetFileKeys: bindWrite(forgetFileKeys),
      beginReset: bindWrite(beginReset),
      finishReset: bindWrite(finishReset),
    },
  };
}
