import { randomUUID } from 'node:crypto';
import { createSampleChanges } from '../../../server/test/support/sampleRecords.js';
import { createSignedInServices } from '../../../test/app/createTestServices.js';
import { createI18n } from '../../i18n/createI18n.js';
import { startPushDelivery } from '../startPushDelivery.js';

// Each sync succeeds at once, so that these tests do not depend on the sync protocol.
jest.mock('../../sync/createRecordExchange.js', () => ({ createRecordExchange: () => async () => {} }));

const PAGE_SIZE = 2;

/** Returns a stored session that is being restored, as when the system starts the app for a background task. */
async function startApp({ language = 'en', changes } = {}) {
  const pushes = [];
  const registrations = [];
  async function handleRequest({ url, data, params }) {
    if (url === '/device-tokens') registrations.push(JSON.parse(data));
    const startIndex = Number(params?.cursor ?? 0);
    const items = pushes.slice(startIndex, startIndex + PAGE_SIZE);
    return { status: 200, data: { items, nextCursor: items.length > 0 ? String(startIndex + items.length) : null } };
  }
  const { device, sessionManager, store } = await createSignedInServices({ adapter: handleRequest, changes });
  await sessionManager.suspend();
  sessionManager.state.setState({ status: 'loading' });
  const delivery = startPushDelivery({ device, sessionManager, getTranslator: () => createI18n(language).t });
  sessionManager.restore();

  const addPush = (title, id = randomUUID()) => pushes.push({ id, title, body: 'Body' });
  const listTitles = () => device.notifications.visibleNotifications.map(({ title }) => title);
  return {
    ...delivery,
    device,
    sessionManager,
    deviceId: store.getDeviceId(),
    pushes,
    registrations,
    addPush,
    listTitles,
  };
}

test('a background run registers the device once and shows each push once, across restarts', async () => {
  const app = await startApp();
  for (const title of ['A', 'B', 'C']) app.addPush(title);
  expect(await app.syncInBackground()).toBe(true);
  expect(app.listTitles()).toEqual(['A', 'B', 'C']);
  expect(app.device.notifications.visibleNotifications[0].href).toBe(`/alerts?alertId=${app.pushes[0].id}`);

  await app.sessionManager.restore();
  const { store } = app.sessionManager.state.getState().services;
  app.addPush('D');
  await app.syncInBackground();
  expect(app.listTitles()).toEqual(['A', 'B', 'C', 'D']);
  expect(app.registrations).toEqual([{ token: app.deviceId, platform: 'android' }]);
  expect(app.sessionManager.state.getState().services.store).toBe(store);
});

test("more than three pushes make one notification, in the device's language", async () => {
  const app = await startApp({ language: 'es' });
  for (const title of ['A', 'B', 'C', 'D']) app.addPush(title);
  await app.syncInBackground();
  expect(app.device.notifications.visibleNotifications).toMatchObject([
    { title: '4 alertas nuevas', body: 'A\nB\nC\ny 1 más', href: '/alerts' },
  ]);
});

test('an acknowledged alert is not shown, nor is a push collected while permission was denied', async () => {
  // An odd index gives an acknowledged alert.
  const { ids, changes } = createSampleChanges(['farm', 'plot', 'field', 'alert'], {}, 1);
  const app = await startApp({ changes });
  app.device.notifications.setPermission('denied');
  app.addPush('Denied');
  await app.syncInBackground();

  app.device.notifications.setPermission('granted');
  app.addPush('Acknowledged', ids.alert);
  app.addPush('New');
  await app.syncInBackground();
  expect(app.listTitles()).toEqual(['New']);
});

test('signing out dismisses notifications and ends the background task', async () => {
  const app = await startApp();
  app.addPush('A');
  await app.syncInBackground();
  expect(app.device.backgroundTask.isRegistered()).toBe(true);

  await app.sessionManager.signOut();
  app.addPush('B');
  await app.syncInBackground();
  expect(app.listTitles()).toEqual([]);
  expect(app.device.backgroundTask.isRegistered()).toBe(false);
});
