import { addDaysToDate, getLocalDate } from '@zafral/domain/dates.js';
import { DEMO_TIME_ZONE } from '../dev/demo/generatorContext.js';
import { storeFarm } from '../server/test/support/alertFixtures.js';
import { expect, getScreen, goOffline, goOnline, loadPath, syncNow, test } from './support/index.js';

const HOUR_MS = 3_600_000;

test.afterEach(({ server }) => server.weatherSource.setAvailable(true));

test('11. with the network blocked, the cached forecast shows with its age', async ({ server, accounts, openApp }) => {
  const path = `/farms/${(await storeFarm(server, accounts.owner, {})).farm}/weather`;
  const page = await openApp({ path });
  const screen = getScreen(page);
  const days = screen.getByRole('group', { name: 'Chance of rain' });
  await expect(days).toHaveCount(7);
  await expect(days.nth(3)).toHaveAccessibleName(/High 28°, low 21°. Chance of rain 90%. Wind 6.8\sm\/s. Poor day/);
  await expect(screen.getByText('CC BY 4.0')).toBeVisible();

  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await loadPath(page, path);
  await expect(days).toHaveCount(7);
  expect(requestUrls).not.toContain(server.url + path);

  await goOffline(page);
  server.clock.advanceTime(5 * HOUR_MS);
  await page.clock.setSystemTime(server.clock.now());
  await loadPath(page, path);
  await expect(screen.getByText('Updated 5 hours ago')).toBeVisible();
  await expect(screen.getByText('This is the last saved forecast')).toBeVisible();
  await expect(days.last()).toContainText('35° / 23°');

  await goOnline(page);
  await expect(screen.getByText('Updated just now')).toBeVisible();
});

test('an application on a rainy day shows the forecast, until a moved farm has none', async ({
  server,
  accounts,
  api,
  openApp,
}) => {
  const today = getLocalDate(Date.now(), DEMO_TIME_ZONE);
  const task = { type: 'application', title: 'Herbicide', dueDate: addDaysToDate(today, 2) };
  const ids = await storeFarm(server, accounts.owner, { task });
  await api.post('/tasks', { ...task, fieldId: ids.field, title: 'Ripener', dueDate: today });
  const page = await openApp({ path: `/farms/${ids.farm}/tasks` });
  await expect(page.getByRole('button', { name: /^Herbicide/ })).toContainText('Rain 80%');
  await expect(page.getByRole('button', { name: /^Ripener/ })).not.toContainText('Rain');
  await page.getByRole('button', { name: /^Herbicide/ }).click();
  await expect(getScreen(page).getByText('Rain is forecast for')).toBeVisible();
  await page.getByRole('button', { name: 'See forecast' }).click();
  await expect(page.getByRole('heading', { name: 'Applications to review' })).toBeVisible();

  server.weatherSource.setAvailable(false);
  await api.patch(`/farms/${ids.farm}`, { centerLat: 10 });
  await syncNow(page);
  await expect(page.getByRole('heading', { name: 'Forecast unavailable' })).toBeVisible();
  server.weatherSource.setAvailable(true);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(getScreen(page).getByText('Updated just now')).toBeVisible();
});
