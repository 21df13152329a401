import { createRecord, updateRecord } from '@zafral/domain/mutations/changes.js';
import { AxiosError } from 'axios';
import { AppState } from 'react-native';
import { createSignedInServices, createTestServices } from '../../../test/app/createTestServices.js';

const getState = ({ sessionManager }) => sessionManager.state.getState();
const queueCrew = (store) => store.save([createRecord('crew', { name: 'Crew 1' })]);
const listCrewNames = (services) =>
  getState(services)
    .services.store.getRecords('crew')
    .map(({ name }) => name);
const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

function refuseToken(config) {
  const response = { status: 401, data: { error: { code: 'unauthorized' } } };
  return Promise.reject(new AxiosError('Unauthorized', 'ERR_BAD_REQUEST', config, null, response));
}

beforeEach(() => {
  jest.spyOn(console, 'info').mockImplementation(() => {});
});

test('a cold start with no network opens the stored session', async () => {
  const { device, store, sessionManager, member } = await createSignedInServices();
  await queueCrew(store);
  await sessionManager.suspend();

  const restarted = await createTestServices({ device });
  expect(getState(restarted).account.member).toEqual(member);
  expect(listCrewNames(restarted)).toEqual(['Crew 1']);
});

test('a token read error sends no request and keeps the session; the next read recovers', async () => {
  const { device, sessionManager } = await createSignedInServices();
  await sessionManager.suspend();
  const readToken = jest.spyOn(device.tokenStore, 'get').mockRejectedValue(new Error('The keychain is locked'));
  const adapter = jest.fn(refuseToken);

  const restarted = await createTestServices({ device, adapter });
  await getState(restarted).services.syncEngine.syncNow();
  expect(adapter).not.toHaveBeenCalled();
  expect(getState(restarted).status).toBe('signedIn');

  readToken.mockRestore();
  expect(await restarted.sessionManager.getToken()).toBe('test-token');
});

test('a 401 signs out and keeps the queue for the next sign-in', async () => {
  const services = await createSignedInServices({ adapter: refuseToken });
  const { member, organization } = services;
  await queueCrew(services.store);
  await services.syncEngine.syncNow();
  await flushPromises();
  expect(getState(services)).toMatchObject({ status: 'signedOut', endedSession: { reason: 'unauthorized' } });
  expect(await services.device.tokenStore.get()).toBeNull();

  await services.sessionManager.startSession({ token: 'second', member, organization });
  expect(listCrewNames(services)).toEqual(['Crew 1']);
});

test('a late 401 for a replaced token keeps the session', async () => {
  let sendResponse;
  const responseReady = new Promise((resolve) => (sendResponse = resolve));
  const services = await createSignedInServices({ adapter: (config) => responseReady.then(() => refuseToken(config)) });
  const sync = services.syncEngine.syncNow();
  await flushPromises();

  await services.sessionManager.startSession({ ...getState(services).account, token: 'second' });
  sendResponse();
  await sync;
  await flushPromises();
  expect(getState(services).status).toBe('signedIn');
});

test('the next member sees none of the previous queue, and the previous client never gets their token', async () => {
  const adapter = jest.fn(refuseToken);
  const first = await createSignedInServices({ adapter });
  const { httpClient } = getState(first).services;
  await queueCrew(first.store);
  await first.sessionManager.signOut();

  const { member, organization } = await createSignedInServices();
  await first.sessionManager.startSession({ token: 'second', member, organization });
  expect(listCrewNames(first)).toEqual([]);
  await expect(httpClient.get('/account')).rejects.toMatchObject({ status: 401 });
  expect(adapter.mock.lastCall[0].headers.Authorization).toBeUndefined();
});

test('signing out with nothing queued revokes the token and erases the records and photos', async () => {
  const adapter = jest.fn(async () => ({ status: 204 }));
  const { device, sessionManager, member } = await createSignedInServices({ adapter });
  await device.files.save(`${member.id}/photos/1.jpg`, new Uint8Array(1));
  await sessionManager.signOut();

  expect(adapter.mock.lastCall[0]).toMatchObject({ url: '/auth/logout', bearerToken: 'test-token' });
  expect(await device.storage.getAllKeys()).toEqual([]);
  expect(await device.files.list(member.id)).toEqual([]);
});

test('signing out keeps an edit of a deleted record, whose values exist only on the device', async () => {
  const services = await createSignedInServices({ changes: [createRecord('crew', { name: 'Crew 1' })] });
  const { store, sessionManager, member, organization, records } = services;
  const [{ version }] = await store.save([updateRecord('crew', records.crew[0], { name: 'Crew 2' })]);
  const results = [{ mutationId: version, status: 'superseded', hasConflict: false, record: null }];
  await store.sync.applyReply({ results, cursor: 'next', hasMore: false });
  await sessionManager.signOut();

  await sessionManager.startSession({ token: 'second', member, organization });
  const { queue, unsyncedCount } = getState(services).services.store.state.getState();
  expect(queue.superseded.map(({ mutation }) => mutation.record.name)).toEqual(['Crew 2']);
  expect(unsyncedCount).toBe(1);
});

test('returning to the foreground syncs, and a network change reaches the engine', async () => {
  const { syncEngine, device } = await createSignedInServices();
  const syncNow = jest.spyOn(syncEngine, 'syncNow');
  const [, notifyAppState] = AppState.addEventListener.mock.lastCall;
  notifyAppState('background');
  notifyAppState('active');
  expect(syncNow).toHaveBeenCalledTimes(1);

  device.network.setConnected(false);
  expect(syncEngine.state.getState().isOnline).toBe(false);
});

test('a storage failure at start is reported, and a retry opens the session', async () => {
  const services = await createSignedInServices();
  jest.spyOn(services.device.storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  await services.sessionManager.restore();
  expect(getState(services).status).toBe('failed');

  await services.sessionManager.restore();
  expect(getState(services).status).toBe('signedIn');
});
