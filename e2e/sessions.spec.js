import { TOKEN_IDLE_TIMEOUT_MS } from '../server/accounts/sessions.js';
import {
  createRestClient,
  expect,
  getScreen,
  goOffline,
  goOnline,
  loadPath,
  submitSignIn,
  test,
} from './support/index.js';

const createFarm = (api) => api.post('/farms', { name: 'North farm', centerLat: 9.4, centerLng: -69.2 });
const listPlotNames = async (api) => (await api.list('/plots')).map(({ name }) => name).sort();
const getNameInput = (page) => page.getByRole('textbox', { name: /name/i });

async function savePlot(page, name) {
  await getNameInput(page).fill(name);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
}

/** Starts and ends on the farm's Plots tab. */
async function addPlot(page, name) {
  await page.getByRole('button', { name: 'Add plot' }).last().click();
  await savePlot(page, name);
  await page.getByRole('button', { name: 'Back' }).click();
}

test('a token that expires with 30 records queued returns to sign-in, and then all 30 sync', async ({
  openApp,
  api,
  accounts,
  server,
}) => {
  const path = `/farms/${(await createFarm(api)).id}/plots`;
  const plotNames = Array.from({ length: 30 }, (_item, index) => `Plot ${index + 10}`);
  const page = await openApp({ path });
  await goOffline(page);
  for (const name of plotNames) await addPlot(page, name);

  server.clock.advanceTime(TOKEN_IDLE_TIMEOUT_MS);
  await goOnline(page);
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await submitSignIn(page, accounts.owner);
  await expect(page).toHaveURL(`/app${path}`);

  const { email, password } = accounts.owner;
  const renewedApi = createRestClient(server.url, await api.post('/auth/login', { email, password }));
  await expect.poll(() => listPlotNames(renewedApi)).toEqual(plotNames);
});

test('signing out keeps queued work for its author only', async ({ openApp, api, accounts }) => {
  const path = `/farms/${(await createFarm(api)).id}/plots`;
  const page = await openApp({ path });
  await goOffline(page);
  await addPlot(page, 'Queued plot');
  await loadPath(page, '/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('1 change has not been sent')).toBeVisible();
  await page.getByRole('button', { name: 'Sign out anyway' }).click();
  await expect(page).toHaveURL('/app/sign-in');

  await page.context().setOffline(false);
  await submitSignIn(page, accounts.technician);
  await getScreen(page)
    .getByRole('button', { name: /^North farm/ })
    .click();
  await expect(page).toHaveURL(`/app${path}`);
  await expect(page.getByText('Queued plot')).toHaveCount(0);
  await loadPath(page, '/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  expect(await listPlotNames(api)).toEqual([]);

  await submitSignIn(page, accounts.owner);
  await expect.poll(() => listPlotNames(api)).toEqual(['Queued plot']);
});

test('two tabs take turns on one store, keeping queued work, drafts and addresses', async ({ openApp, api }) => {
  const farm = await createFarm(api);
  const firstTab = await openApp({ path: `/farms/${farm.id}/plots` });
  await goOffline(firstTab);
  await addPlot(firstTab, 'First tab');
  await firstTab.getByRole('button', { name: 'Add plot' }).last().click();
  await getNameInput(firstTab).fill('Unsaved');

  const secondTab = await firstTab.context().newPage();
  await loadPath(secondTab, `/plots/new?farmId=${farm.id}`);
  await secondTab.getByRole('button', { name: 'Use here' }).click();
  await expect(firstTab.getByText('Zafral is open in another tab')).toBeVisible();
  await expect(getNameInput(secondTab)).toHaveValue('Unsaved');
  await savePlot(secondTab, 'Second tab');

  await secondTab.close();
  await expect(getNameInput(firstTab)).toHaveValue('');
  await goOnline(firstTab);
  await expect.poll(() => listPlotNames(api)).toEqual(['First tab', 'Second tab']);
});

test('"Use here" takes over from a tab that does not answer', async ({ page, context }) => {
  await page.goto('/health');
  await page.evaluate(
    () =>
      new Promise((resolve) => {
        window.lockOutcome = navigator.locks
          .request('zafral-storage', () => new Promise(() => resolve()))
          .catch(({ name }) => name);
      }),
  );

  const secondTab = await context.newPage();
  await loadPath(secondTab, '/');
  await secondTab.getByRole('button', { name: 'Use here' }).click();
  await expect(secondTab.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  expect(await page.evaluate(() => window.lockOutcome)).toBe('AbortError');
});

test('any address loads offline, in the chosen language', async ({ openApp }) => {
  const page = await openApp({ path: '/settings' });
  await goOffline(page);
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');

  await loadPath(page, '/members');
  await expect(page.getByText('Demo Supervisor')).toBeVisible();
  await loadPath(page, '/no/such/page');
  await page.getByRole('button', { name: /Inicio/i }).click();
  await expect(page.getByRole('tab', { name: 'Inicio' })).toBeVisible();
  await loadPath(page, '');
  await expect(page.getByRole('tab', { name: 'Inicio' })).toBeVisible();
});
