import { useContext, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { serializeQuery } from '../../db/createRecordStore.js';
import { RecordsContext } from './RecordsProvider.js';

const NO_RECORDS = Object.freeze([]);

function useRecordsContext() {
  const context = useContext(RecordsContext);
  if (!context) throw new Error('Record hooks require a RecordsProvider ancestor');
  return context;
}

export const useRecordStore = () => useRecordsContext().store;

export const useSyncEngine = () => useRecordsContext().syncEngine;

/** Returns a resident or queued record, or null. Use `useStoredRecord` for a record that can be in history. */
export function useRecord(typeName, id) {
  const store = useRecordStore();
  return useStore(store.state, () => store.getRecord(typeName, id));
}

/** Returns the resident records that match `where`, unordered. The array is shared: copy it before sorting. */
export function useRecords(typeName, where) {
  const store = useRecordStore();
  return useStore(
    store.state,
    useShallow(() => store.getRecords(typeName, where)),
  );
}

/**
 * Returns the resident and history records that match `query` (`{where, from, to}`), unordered; null skips the query.
 * `isLoading` is true until the first result for this query. A refresh after a change keeps the previous result.
 */
export function useRecordQuery(typeName, query) {
  const store = useRecordStore();
  const queryKey = query ? serializeQuery([typeName, query]) : null;
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (queryKey === null) return undefined;
    return store.watchRecords(...JSON.parse(queryKey), (outcome) => setResult({ ...outcome, queryKey, store }));
  }, [store, queryKey]);

  return useMemo(() => {
    if (result?.queryKey !== queryKey || result.store !== store) {
      return { records: NO_RECORDS, isLoading: queryKey !== null, error: null };
    }
    return { records: result.records, isLoading: false, error: result.error };
  }, [result, queryKey, store]);
}

/** Returns any record by id, resident or in history. `record` is null while loading and when it does not exist. */
export function useStoredRecord(typeName, id) {
  const loadedRecord = useRecord(typeName, id);
  const { records, isLoading, error } = useRecordQuery(typeName, id ? { where: { id } } : null);
  const record = loadedRecord ?? records[0] ?? null;
  return useMemo(() => ({ record, isLoading: isLoading && !record, error }), [record, isLoading, error]);
}

/** Returns 'local', 'synced' or 'failed'. */
export function useSyncState(typeName, id) {
  const store = useRecordStore();
  return useStore(store.state, () => store.getSyncState(typeName, id));
}

const selectQueueStatus = ({ queue, lastChange, enqueueCount, ...status }) => status;

/**
 * Returns `{isOnline, isSyncing, error, isDownloading, pendingCount, rejectedCount, conflictCount, unsyncedCount,
 * lastSyncedAt}`. `unsyncedCount` covers every change that exists only on this device.
 * `isDownloading` is true until the first download is complete; `lastSyncedAt` is epoch milliseconds or null.
 */
export function useSyncStatus() {
  const { store, syncEngine } = useRecordsContext();
  const queueStatus = useStore(store.state, useShallow(selectQueueStatus));
  const engineStatus = useStore(
    syncEngine.state,
    useShallow((state) => state),
  );
  return useMemo(() => ({ ...engineStatus, ...queueStatus }), [engineStatus, queueStatus]);
}

/** True while the first download is making progress, so that a missing record can still arrive. */
export function useIsDownloadRunning() {
  const { isDownloading, isOnline, error } = useSyncStatus();
  return isDownloading && isOnline && !error;
}
