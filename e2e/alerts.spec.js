import { addDaysToDate, getLocalDate } from '@zafral/domain/dates.js';
import { DEMO_TIME_ZONE } from '../dev/demo/generatorContext.js';
import { runAlertJob } from '../server/alerts/alertJob.js';
import { storeFarm } from '../server/test/support/alertFixtures.js';
import { createSamples, storeChanges } from '../server/test/support/recordRequests.js';
import { expect, getScreen, goOffline, goOnline, loadPath, syncNow, test } from './support/index.js';

const getDate = (dayOffset) => addDaysToDate(getLocalDate(Date.now(), DEMO_TIME_ZONE), dayOffset);
const getButton = (page, name) => page.getByRole('button', { name, exact: true });

const listNotifications = (page) =>
  page.evaluate(async () => {
    const notifications = await (await navigator.serviceWorker.ready).getNotifications();
    return notifications.map(({ title }) => title).sort();
  });

/** Playwright cannot click a system notification, so the event is dispatched in the service worker. */
const tapNotification = (page) =>
  page
    .context()
    .serviceWorkers()[0]
    .evaluate(async () => {
      const [notification] = await self.registration.getNotifications();
      self.dispatchEvent(Object.assign(new Event('notificationclick'), { notification, waitUntil() {} }));
    });

test('9. a task due yesterday gives one alert and one push, and a second run no duplicate', async ({
  server,
  accounts,
  api,
  openApp,
}) => {
  const ids = await storeFarm(server, accounts.owner, { task: { title: 'Nitrogen', dueDate: getDate(-1) } });
  const page = await openApp({ role: 'supervisor', permissions: ['notifications'] });
  const userId = accounts.supervisor.member.id;
  await expect(getScreen(page).getByText('No open alerts')).toBeVisible();

  await runAlertJob(server.dependencies);
  await runAlertJob(server.dependencies);
  expect(await api.list('/alerts')).toMatchObject([{ kind: 'overdue_task', taskId: ids.task, state: 'open' }]);
  expect(server.pushService.sends.filter(({ userIds }) => userIds.includes(userId))).toHaveLength(1);

  await syncNow(page);
  await expect(getScreen(page).getByText('1 open alert').first()).toBeVisible();
  await expect(getButton(page, 'Alerts, 1')).toBeVisible();
  await expect.poll(() => listNotifications(page)).toEqual(['Overdue task: Field 0']);
  expect(server.pushService.registrations).toContainEqual({ userId, platform: 'web', token: expect.any(String) });

  await tapNotification(page);
  await expect(page.getByRole('heading', { name: 'From your notification' })).toBeVisible();
  await page.getByRole('button', { name: '“Nitrogen” was due yesterday' }).click();
  await expect(page).toHaveURL(new RegExp(`/fields/${ids.field}$`));

  await storeChanges(server, accounts.owner, createSamples(4, 'task', ids));
  await runAlertJob(server.dependencies);
  await syncNow(page);
  await expect.poll(() => listNotifications(page)).toEqual(['4 new alerts']);
});

test('without notification permission, alerts show, are acknowledged offline, and follow the threshold', async ({
  server,
  accounts,
  api,
  openApp,
}) => {
  const ids = await storeFarm(server, accounts.owner, { field: { plantingDate: getDate(-25) } });
  await storeChanges(server, accounts.owner, createSamples(2, 'task', ids));
  await runAlertJob(server.dependencies);
  const listStates = async () => (await api.list('/alerts')).map(({ state }) => state).sort();
  const page = await openApp({ path: `/farms/${ids.farm}/alerts`, permissions: [] });
  await expect(page.getByRole('tab', { name: 'Alerts, 3' })).toBeVisible();
  await expect(getScreen(page).getByText('Never inspected in 25 days')).toBeVisible();
  expect(await listNotifications(page)).toEqual([]);

  await goOffline(page);
  await getButton(page, 'Acknowledge: Field 0').first().click();
  await expect(page.getByRole('tab', { name: 'Alerts, 2' })).toBeVisible();
  for (const name of ['Select', 'Select all', 'Acknowledge selected']) await getButton(page, name).click();
  await expect(getScreen(page).getByText('No open alerts')).toBeVisible();
  await page.getByRole('radio', { name: 'Acknowledged (3)' }).click();
  await expect(getButton(page, 'Inspect: Field 0')).toBeVisible();
  await goOnline(page);
  await expect.poll(listStates).toEqual(['acknowledged', 'acknowledged', 'acknowledged']);

  await loadPath(page, '/settings');
  await page.getByRole('button', { name: 'Alert threshold' }).click();
  const input = page.getByLabel('Days without an inspection', { exact: true });
  await input.fill('6');
  await getButton(page, 'Save').click();
  await expect(input).toHaveAttribute('aria-invalid', 'true');
  await input.fill('30');
  await getButton(page, 'Save').click();
  await expect(getScreen(page).getByText('Over 30 days without an inspection')).toBeVisible();
  await expect.poll(listStates).toEqual(['acknowledged', 'acknowledged', 'resolved']);
});
