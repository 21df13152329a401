const LOCK_NAME = 'zafral-storage';
const HANDOVER_TIMEOUT_MS = 3000;

/**
 * Grants one browser tab at a time access to the local store, whose in-memory index would go stale under a second
 * writer. `locks` is a Web Locks LockManager and `channel` a BroadcastChannel shared by the tabs.
 *
 * `onAcquire` is called when this tab gets the lock, and `onBlock` when another tab has it or asks for it. The lock is
 * released only after `onBlock` resolves, so that pending writes reach the disk first. A blocked tab gets the lock when
 * the holder closes, or through `takeOver`.
 */
export function createTabLock({ locks, channel, onAcquire, onBlock }) {
  let activeRequest = null;
  let handoverTimer = null;
  let acquisition = null;

  async function requestLock(options = {}) {
    activeRequest?.abort();
    activeRequest = new AbortController();
    const { signal } = activeRequest;
    const released = new Promise((resolve) => signal.addEventListener('abort', resolve));

    async function holdLock(lock) {
      if (signal.aborted) return;
      if (!lock) return waitForLock();
      clearTimeout(handoverTimer);
      acquisition = onAcquire();
      await released;
    }

    try {
      // The Web Locks API accepts no signal together with `ifAvailable` or `steal`; neither request waits.
      await locks.request(LOCK_NAME, options.ifAvailable || options.steal ? options : { signal }, holdLock);
    } catch (error) {
      if (error.name !== 'AbortError') throw error;
      const wasStolen = !signal.aborted;
      if (wasStolen) await waitForLock();
    }
  }

  async function waitForLock() {
    clearTimeout(handoverTimer);
    await acquisition;
    await onBlock();
    requestLock();
  }

  return {
    start() {
      channel.addEventListener('message', waitForLock);
      requestLock({ ifAvailable: true });
    },

    takeOver() {
      requestLock();
      channel.postMessage('release');
      // A tab that the browser has suspended never answers.
      clearTimeout(handoverTimer);
      handoverTimer = setTimeout(() => requestLock({ steal: true }), HANDOVER_TIMEOUT_MS);
    },
  };
}
