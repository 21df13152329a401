import { findTablesContaining } from '../server/test/support/dumpTables.js';
import { expect, getScreen, goOffline, goOnline, loadPath, reloadPage, test } from './support/index.js';

const listStoredKeys = (page) =>
  page.evaluate(async () => {
    const toPromise = (request) =>
      new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    const keys = Object.keys(localStorage);
    for (const { name } of await indexedDB.databases()) {
      const database = await toPromise(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        keys.push(...(await toPromise(database.transaction(storeName).objectStore(storeName).getAllKeys())));
      }
      database.close();
    }
    return keys.filter((key) => key !== 'preferences');
  });

const expectStoredKey = (page, pattern) =>
  expect.poll(() => listStoredKeys(page)).toContainEqual(expect.stringMatching(pattern));

const openDeletion = (page) => page.getByRole('button', { name: 'Delete my account and data' }).click();

async function submitDeletion(page, text) {
  await page.getByRole('textbox', { name: 'to confirm' }).fill(text);
  await page.getByRole('button', { name: 'Delete permanently' }).click();
}

async function expectErasedDevice(page) {
  await expect(page).toHaveURL(/\/sign-in/);
  await expect.poll(() => listStoredKeys(page)).toEqual([]);
}

test("the only owner's deletion erases the organisation and everything on the device", async ({
  server,
  accounts,
  demo,
  openApp,
}) => {
  const { organization } = accounts.owner;
  const page = await openApp({ path: `/farms/${demo.farm}/weather` });
  await expectStoredKey(page, /cache\/forecast/);
  await loadPath(page, `/inspections/${demo.inspection}`);
  await expectStoredKey(page, /\.jpg$/);
  await loadPath(page, `/plots/new?farmId=${demo.farm}`);
  await getScreen(page).getByRole('textbox').first().fill('Draft plot');
  await expectStoredKey(page, /draft\//);

  await loadPath(page, '/settings');
  await openDeletion(page);
  await expect(page.getByText('The accounts of its 2 other members')).toBeVisible();
  await submitDeletion(page, 'delete');
  await expect(page.getByText('This does not match')).toBeVisible();
  await goOffline(page);
  await submitDeletion(page, organization.name);
  await expect(page.getByText('No connection to the server')).toBeVisible();
  await goOnline(page);
  await submitDeletion(page, organization.name);

  await expect(page.getByText('Your account and data were deleted')).toBeVisible();
  await expectErasedDevice(page);
  expect(await findTablesContaining(server.pool, [organization.id])).toEqual([]);
});

test("a technician's deletion keeps the organisation, and erases the device even when the reply is lost", async ({
  api,
  openApp,
}) => {
  const page = await openApp({ role: 'technician', path: '/settings', serviceWorkers: 'block' });
  await page.route('**/account', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await openDeletion(page);
  await expect(page.getByText('Your farm records stay with the organisation')).toBeVisible();
  await submitDeletion(page, 'Delete ');
  await expect(page.getByText('No connection to the server')).toBeVisible();
  await reloadPage(page);
  await expectErasedDevice(page);
  expect(await api.list('/members')).toHaveLength(2);
});

test('an owner who has just become the only one confirms again', async ({ server, accounts, api, openApp }) => {
  const otherOwner = await server.addMember(accounts.owner, 'owner');
  const page = await openApp({ path: '/settings' });
  await openDeletion(page);
  await expect(page.getByText('Your farm records stay with the organisation')).toBeVisible();
  await server.createClient(otherOwner).delete('/account').expect(204);
  await submitDeletion(page, 'delete');
  await expect(page.getByText('You are now the only owner')).toBeVisible();
  await expect(page.getByText('since you are its only owner')).toBeVisible();
  expect(await api.list('/members')).toHaveLength(3);
});
