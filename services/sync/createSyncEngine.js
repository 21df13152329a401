import { createStore } from 'zustand/vanilla';
import { NETWORK_ERROR_CODE } from '../api/ApiError.js';
import { computeBackoffMs } from './backoff.js';
import { createPhotoUploader } from './createPhotoUploader.js';
import { createRecordExchange } from './createRecordExchange.js';
import { gzipText } from './syncRequest.js';

const SYNC_INTERVAL_MS = 60_000;

/**
 * Keeps `store` and the server in step, with one request in flight. After `start()` it runs on every save and at an
 * interval; `syncNow()` works without `start()`. `state` is a zustand store of `{isOnline, isSyncing, error}`.
 */
export function createSyncEngine({ store, httpClient, clock, files, onPhotoUploaded, compress = gzipText }) {
  const state = createStore(() => ({ isOnline: true, isSyncing: false, error: null }));
  const onReply = () => state.setState({ isOnline: true, error: null });
  const exchangeRecords = createRecordExchange({ store, httpClient, compress, clock, onReply });
  const photoUploader = createPhotoUploader({ store, httpClient, files, clock, onPhotoUploaded });

  let unsubscribeFromStore = null;
  let timer = null;
  let activeRun = null;
  let abortController = null;
  let isPassRequested = false;
  let isConnected = true;
  let failureCount = 0;
  let retryAfter = { startTime: 0, endTime: 0 };

  /** A clock that was set back must not extend the wait. */
  const getRetryAfterMs = () =>
    clock.now() < retryAfter.startTime ? 0 : Math.max(0, retryAfter.endTime - clock.now());

  function recordFailure(error) {
    failureCount += 1;
    if (error.retryAfterSeconds) {
      retryAfter = { startTime: clock.now(), endTime: clock.now() + error.retryAfterSeconds * 1000 };
    }
    const isOffline = error.code === NETWORK_ERROR_CODE;
    state.setState({ isOnline: !isOffline, error: isOffline ? null : error });
  }

  async function runPass() {
    abortController = new AbortController();
    const { signal } = abortController;
    try {
      do {
        await exchangeRecords(signal);
        await photoUploader.uploadDuePhotos(signal);
      } while (!signal.aborted && store.sync.hasSendableMutations());
      await photoUploader.removeObsoleteFiles();
      failureCount = 0;
    } catch (error) {
      if (!signal.aborted) recordFailure(error);
    }
  }

  async function runRequestedPasses() {
    state.setState({ isSyncing: true });
    do {
      isPassRequested = false;
      await runPass();
    } while (isPassRequested && getRetryAfterMs() === 0);
    activeRun = null;
    state.setState({ isSyncing: false });
    scheduleRun(getNextDelayMs());
  }

  async function requestRun() {
    clearTimeout(timer);
    if (getRetryAfterMs() > 0) {
      scheduleRun(getRetryAfterMs());
      return;
    }
    isPassRequested = true;
    activeRun ??= runRequestedPasses();
    await activeRun;
  }

  function getNextDelayMs() {
    // The network state can be wrong, so a disconnected device still tries at the interval.
    if (!isConnected) return SYNC_INTERVAL_MS;
    if (failureCount > 0) return getRetryAfterMs() || computeBackoffMs(failureCount);
    return Math.max(0, Math.min(SYNC_INTERVAL_MS, photoUploader.getNextDueTime() - clock.now()));
  }

  function scheduleRun(delayMs) {
    clearTimeout(timer);
    if (unsubscribeFromStore) timer = setTimeout(requestRun, delayMs);
  }

  function handleStoreChange({ enqueueCount }, previousState) {
    if (enqueueCount !== previousState.enqueueCount && isConnected && failureCount === 0) scheduleRun(0);
  }

  /** Resolves, never rejects, after a pass that began after this call. It skips backoff, but not `Retry-After`. */
  async function syncNow() {
    photoUploader.skipBackoff();
    await requestRun();
    const { isOnline, error } = state.getState();
    return { isOnline, error };
  }

  return {
    state,
    syncNow,

    start() {
      unsubscribeFromStore ??= store.state.subscribe(handleStoreChange);
      scheduleRun(0);
    },

    /** Abandons the request in flight, and resolves when the engine no longer writes to the store. */
    async stop() {
      unsubscribeFromStore?.();
      unsubscribeFromStore = null;
      clearTimeout(timer);
      isPassRequested = false;
      abortController?.abort();
      await activeRun;
    },

    setConnected(isNowConnected) {
      if (isNowConnected === isConnected) return;
      isConnected = isNowConnected;
      state.setState({ isOnline: isConnected });
      // A request sent on the previous network would wait for its timeout.
      abortController?.abort();
      if (!isConnected || !unsubscribeFromStore) return;
      failureCount = 0;
      syncNow();
    },
  };
}
