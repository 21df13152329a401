import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useMemo, useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';
import { serializeQuery } from '../../db/createRecordStore.js';
import { RecordsContext } from './RecordsProvider.js';
import { subscribeWhileFocused, useFocusedStore } from './screenSubscriptions.js';

const NO_RECORDS = Object.freeze([]);

const hasSameItems = (first, second) =>
  first.length === second.length && first.every((item, index) => item === second[index]);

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
  const selectRecord = useCallback(() => store.getRecord(typeName, id), [store, typeName, id]);
  return useFocusedStore(store.state, selectRecord);
}

/** Returns the resident records that match `where`, unordered. The array is shared: copy it before sorting. */
export function useRecords(typeName, where) {
  const store = useRecordStore();
  const queryKey = serializeQuery([typeName, where]);
  const selectRecords = useMemo(() => {
    const query = JSON.parse(queryKey);
    return () => store.getRecords(...query);
  }, [store, queryKey]);
  return useFocusedStore(store.state, selectRecords, hasSameItems);
}

/**
 * Returns the resident and history records that match `query` (`{where, from, to}`), unordered; null skips the query.
 * `isLoading` is true until the first result for this query. A refresh after a change keeps the previous result.
 */
export function useRecordQuery(typeName, query) {
  const store = useRecordStore();
  const queryKey = query ? serializeQuery([typeName, query]) : null;
  const navigation = useContext(NavigationContext);
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (queryKey === null) return undefined;
    const watchQuery = (listener) => store.watchRecords(...JSON.parse(queryKey), listener);
    return subscribeWhileFocused(navigation, watchQuery, (outcome) => setResult({ ...outcome, queryKey, store }));
  }, [navigation, store, queryKey]);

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
  const selectSyncState = useCallback(() => store.getSyncState(typeName, id), [store, typeName, id]);
  return useFocusedStore(store.state, selectSyncState);
}

const selectEngineStatus = (state) => state;

const selectQueueStatus = ({ queue, lastChange, enqueueCount, ...status }) => status;

/**
 * Returns `{isOnline, isSyncing, error, isDownloading, pendingCount, rejectedCount, conflictCount, unsyncedCount,
 * lastSyncedAt}`. `unsyncedCount` covers every change that exists only on this device.
 * `isDownloading` is true until the first download is complete; `lastSyncedAt` is epoch milliseconds or null.
 */
export function useSyncStatus() {
  const { store, syncEngine } = useRecordsContext();
  const queueStatus = useFocusedStore(store.state, selectQueueStatus, shallow);
  const engineStatus = useFocusedStore(syncEngine.state, selectEngineStatus, shallow);
  return useMemo(() => ({ ...engineStatus, ...queueStatus }), [engineStatus, queueStatus]);
}

/** True while the first download is making progress, so that a missing record can still arrive. */
export function useIsDownloadRunning() {
  const { isDownloading, isOnline, error } = useSyncStatus();
  return isDownloading && isOnline && !error;
}
