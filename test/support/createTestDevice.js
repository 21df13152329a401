import { randomUUID } from 'node:crypto';
import { createRecord, deleteRecord, updateRecord } from '@zafral/domain/mutations/changes.js';
import { createRecordStore } from '../../db/createRecordStore.js';
import { createFakeDevice } from '../../dev/fakes/createFakeDevice.js';
import { ApiError, NETWORK_ERROR_CODE } from '../../services/api/ApiError.js';
import { createHttpClient } from '../../services/api/createHttpClient.js';
import { createSyncEngine } from '../../services/sync/createSyncEngine.js';
import { createFaultyStorage } from './createFaultyStorage.js';

// Interceptors for `interceptRequests`. Each receives `sendRequest(configOverrides)`, which performs the request, and
// `{path, body, config}`.
export async function dropRequest() {
  throw new ApiError({ code: NETWORK_ERROR_CODE });
}

export const dropReply = (sendRequest) => sendRequest().then(dropRequest);

/**
 * The app's record store and sync engine on in-memory storage, signed in with `session` at `server` (`{url, clock}`).
 * The engine is not started, so it sends only on `sync()`.
 */
export async function createTestDevice(
  server,
  session,
  { clockSkewMs = 0, generateId = randomUUID, storage = createFaultyStorage() } = {},
) {
  const clock = { now: () => server.clock.now() + clockSkewMs };
  const { files } = createFakeDevice({ clock });
  const client = createHttpClient({ baseUrl: server.url, getToken: () => device.token, proxy: false });
  let interceptor = null;

  const httpClient = {
    post(path, body, config) {
      const sendRequest = (overrides) => client.post(path, body, { ...config, ...overrides });
      device.requestCount += 1;
      return interceptor ? interceptor(sendRequest, { path, body, config }) : sendRequest();
    },
  };

  const saveChange = async (change, options) => (await device.store.save([change], options))[0];

  const device = {
    session,
    token: session.token,
    clock,
    storage,
    files,
    requestCount: 0,

    /** Discards everything in memory, as killing the app does, and opens the store again. */
    async restart() {
      await device.engine?.stop();
      device.store = createRecordStore({ storage, member: session.member, clock, generateId });
      await device.store.open();
      device.engine = createSyncEngine({ store: device.store, httpClient, clock, files });
    },

    interceptRequests(nextInterceptor) {
      interceptor = nextInterceptor;
    },

    /** Syncs through `passInterceptor`, and resolves to `{isOnline, error}`. */
    async syncThrough(passInterceptor) {
      interceptor = passInterceptor;
      const outcome = await device.engine.syncNow();
      interceptor = null;
      return outcome;
    },

    /** Syncs, and throws unless the pass completes. */
    async sync() {
      const { isOnline, error } = await device.engine.syncNow();
      if (error || !isOnline) throw error ?? new Error('The server did not answer');
    },

    getStatus: () => device.store.state.getState(),
    findRecord: async (typeName, id) => (await device.store.queryRecords(typeName, { where: { id } }))[0] ?? null,
    createRecord: (typeName, values, options) => saveChange(createRecord(typeName, values), options),
    updateRecord: (typeName, record, values, options) => saveChange(updateRecord(typeName, record, values), options),
    deleteRecord: (typeName, id) => saveChange(deleteRecord(typeName, id)),
  };

  await device.restart();
  return device;
}
