import { AppState, Platform } from 'react-native';
import { createRecordStore } from '../../db/createRecordStore.js';
import { createPhotoCache } from '../photos/createPhotoCache.js';
import { createSyncEngine } from '../sync/createSyncEngine.js';
import { gzipText } from '../sync/syncRequest.js';
import { createForecastCache } from '../weather/createForecastCache.js';

// Android's network module gzips a text body whose Content-Encoding is gzip, and strips that header from a binary body.
const compress = Platform.OS === 'android' ? (text) => text : gzipText;

/** Opens the member's record store and starts its sync engine, which also runs on reconnect and on foreground. */
export async function openMemberServices({ device, member, httpClient }) {
  const { storage, clock, generateId, files, network } = device;
  const store = createRecordStore({ storage, member, clock, generateId });
  await store.open();

  const { keepUploadedFile } = createPhotoCache({ files, httpClient, store, memberId: member.id });
  const syncEngine = createSyncEngine({ store, httpClient, clock, files, compress, onPhotoUploaded: keepUploadedFile });
  const unsubscribeFromNetwork = network.subscribe((isConnected) => syncEngine.setConnected(isConnected));
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') syncEngine.syncNow();
  });
  syncEngine.start();

  async function stopSync() {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    await syncEngine.stop();
  }

  return {
    store,
    syncEngine,
    httpClient,
    forecastCache: createForecastCache({ store, httpClient, clock }),

    hasUnsyncedWork: () => store.state.getState().unsyncedCount > 0,

    async close() {
      await stopSync();
      await store.close();
    },

    /** Closes the services and erases the member's records, queue, drafts, caches and photo files from the device. */
    async destroy() {
      await stopSync();
      await store.destroy();
      await files.removeDirectory(member.id);
    },
  };
}
