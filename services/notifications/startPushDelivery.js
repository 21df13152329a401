import { createPushCollector } from './createPushCollector.js';

// The next sync repeats the collection, and the alerts show in the app regardless.
const logFailure = (error) => console.warn(`Notification delivery failed: ${error.message}`);

const isSyncSuccessful = ({ isOnline, error }) => isOnline && !error;

function waitForSession({ state }) {
  return new Promise((resolve) => {
    function checkStatus({ status }) {
      if (status === 'loading') return;
      unsubscribe();
      resolve();
    }
    const unsubscribe = state.subscribe(checkStatus);
    checkStatus(state.getState());
  });
}

/**
 * Collects the signed-in member's pushes after every sync, with no React tree, so that a background task can do it.
 * Call it before the session is restored. `getTranslator()` returns i18next's `t` for the device's language.
 */
export function startPushDelivery({ device: { notifications, backgroundTask }, sessionManager, getTranslator }) {
  let collector = null;
  let unsubscribeFromSync = null;

  function startCollector({ store, syncEngine, httpClient }) {
    collector = createPushCollector({ notifications, store, httpClient, getTranslator });
    unsubscribeFromSync = syncEngine.state.subscribe((syncState, previousState) => {
      const hasFinished = previousState.isSyncing && !syncState.isSyncing;
      if (hasFinished && isSyncSuccessful(syncState)) collector.collectPushes().catch(logFailure);
    });
    backgroundTask.register().catch(logFailure);
  }

  sessionManager.state.subscribe(({ services, status }, previousState) => {
    if (services === previousState.services) return;
    collector?.stop();
    unsubscribeFromSync?.();
    if (services) startCollector(services);
    if (status === 'signedOut')
      Promise.all([notifications.dismissAll(), backgroundTask.unregister()]).catch(logFailure);
  });

  return {
    /** Syncs the session's store and collects its pushes. Resolves to false when the sync fails. */
    async syncInBackground() {
      await waitForSession(sessionManager);
      const { services } = sessionManager.state.getState();
      if (!services) return true;
      if (!isSyncSuccessful(await services.syncEngine.syncNow())) return false;
      await collector.collectPushes();
      return true;
    },
  };
}
