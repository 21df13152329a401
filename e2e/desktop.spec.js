import { groupBy } from '@zafral/domain/collections.js';
import { compareNames } from '@zafral/domain/text.js';
import { DEVICES, expect, getScreen, reloadPage, test } from './support/index.js';

const getNavigation = (page) => page.getByRole('navigation', { name: 'Sections' });
const getLink = (page, name) => getNavigation(page).getByRole('link', { name });
const getTitle = (page) => getScreen(page).getByRole('heading', { level: 1 });
const getHeader = (page, name) => page.getByRole('columnheader', { name, exact: true });
const sortByColumn = (page, name) => getHeader(page, name).getByRole('button').click();
const getFirstRowLink = (page) => page.getByRole('table').getByRole('link').first();
const findMaximum = (records, property) => Math.max(...records.map((record) => record[property]));

async function findFirstRowRecord(page, records) {
  const href = await getFirstRowLink(page).getAttribute('href');
  return records.find(({ id }) => href.includes(id));
}

const getDocumentStartTime = (page) => page.evaluate(() => performance.timeOrigin);

async function pressTabUntil(page, control) {
  const isFocused = () => control.evaluate((element) => element === document.activeElement);
  for (let pressCount = 0; pressCount < 40 && !(await isFocused()); pressCount++) await page.keyboard.press('Tab');
  await expect(control).toBeFocused();
}

async function activateByKeyboard(page, control) {
  await pressTabUntil(page, control);
  await page.keyboard.press('Enter');
}

test('the field tables sort, and the sort survives a reload and Back', async ({ openApp, demo, api }) => {
  const fields = (await api.list('/fields')).filter(({ farmId }) => farmId === demo.farm);
  await api.patch(`/fields/${fields[0].id}`, { name: 'A10' });
  await api.patch(`/fields/${fields[1].id}`, { name: 'A2' });
  const page = await openApp({ ...DEVICES.desktop, path: `/farms/${demo.farm}/fields?sort=unknown` });
  await expect(getHeader(page, 'Field')).toHaveAttribute('aria-sort', 'ascending');
  await expect(page.getByRole('rowheader')).toContainText(['A2', 'A10']);

  async function expectLargestFirst() {
    await expect(page).toHaveURL(/\/fields\?sort=-area$/);
    await expect(getHeader(page, 'Area (ha)')).toHaveAttribute('aria-sort', 'descending');
    expect((await findFirstRowRecord(page, fields)).areaHa).toBe(findMaximum(fields, 'areaHa'));
  }
  await sortByColumn(page, 'Area (ha)');
  await expectLargestFirst();
  await activateByKeyboard(page, getFirstRowLink(page));
  await expect(page.getByRole('button', { name: 'Inspect', exact: true })).toBeVisible();
  await expect(getLink(page, 'Fields')).toHaveAttribute('aria-current', 'page');
  await page.goBack();
  await expectLargestFirst();
  await expect(getFirstRowLink(page)).toBeFocused();
  await reloadPage(page);
  await expectLargestFirst();

  await page.goto(`/app/plots/${demo.plot}`);
  await sortByColumn(page, 'Field');
  const plotFields = (await api.list('/fields')).filter(({ plotId }) => plotId === demo.plot);
  const expectedNames = plotFields.map(({ name }) => name).sort(compareNames);
  await expect(page.getByRole('rowheader')).toHaveText(expectedNames.reverse());
});

test('the task table sorts under a filter, and selects rows for a bulk action', async ({ openApp, demo, api }) => {
  const tasks = (await api.list('/tasks')).filter(({ farmId, status }) => farmId === demo.farm && status === 'planned');
  const page = await openApp({ ...DEVICES.desktop, path: `/farms/${demo.farm}/tasks?status=planned` });
  await expect(getHeader(page, 'Due date')).toHaveAttribute('aria-sort', 'ascending');
  await sortByColumn(page, 'Area (ha)');
  await expect(page).toHaveURL(/status=planned&sort=-area/);
  await reloadPage(page);
  await expect(page.getByRole('table')).toHaveAttribute('aria-rowcount', String(tasks.length + 1));
  const largestTask = await findFirstRowRecord(page, tasks);
  expect(largestTask.plannedHa).toBe(findMaximum(tasks, 'plannedHa'));

  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await expect(getScreen(page).getByText(`${tasks.length} selected`)).toBeVisible();
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await page.getByRole('row').nth(1).getByRole('checkbox').click();
  await expect(getScreen(page).getByText('1 selected', { exact: true })).toBeVisible();
  await getScreen(page)
    .getByRole('button', { name: /^Cancel/ })
    .click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Cancel task/ })
    .click();
  await expect.poll(async () => (await api.get(`/tasks/${largestTask.id}`)).status).toBe('cancelled');
});

test.describe('with more deliveries than one page', () => {
  test.use({ demoSize: 'demo' });

  test('the delivery table sorts the whole front and renders only a window of it', async ({ openApp, demo, api }) => {
    const farmDeliveries = (await api.list('/deliveries')).filter(({ farmId }) => farmId === demo.farm);
    const [deliveries] = [...groupBy(farmDeliveries, ({ frontId }) => frontId).values()].sort(
      (first, second) => second.length - first.length,
    );
    const page = await openApp({ ...DEVICES.desktop, path: `/fronts/${deliveries[0].frontId}?view=deliveries` });
    await expect(getHeader(page, 'Weighed on')).toHaveAttribute('aria-sort', 'descending');
    await expect(page.getByRole('button', { name: 'Show earlier deliveries' })).toBeVisible();
    await sortByColumn(page, 'Net (t)');
    await expect(page.getByRole('table')).toHaveAttribute('aria-rowcount', String(deliveries.length + 1));
    expect((await findFirstRowRecord(page, deliveries)).netKg).toBe(findMaximum(deliveries, 'netKg'));
    expect(await page.getByRole('row').count()).toBeLessThan(deliveries.length);
    await getFirstRowLink(page).click();
    await expect(getTitle(page)).toHaveText('Edit delivery');
    await expect(getLink(page, 'Harvest')).toHaveAttribute('aria-current', 'page');
  });
});

test('a form, a menu and a dialog work by keyboard alone', async ({ openApp, demo, api }) => {
  const page = await openApp({ ...DEVICES.desktop, path: `/plots/${demo.plot}` });
  const menuButton = page.getByRole('button', { name: 'More actions' });
  const dialog = page.getByRole('dialog');
  await activateByKeyboard(page, menuButton);
  await expect(dialog.getByRole('button', { name: 'New task' })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(menuButton).toBeFocused();
  await expect(menuButton).toHaveCSS('outline-width', '2px');

  await activateByKeyboard(page, getLink(page, 'Resources'));
  await activateByKeyboard(page, getScreen(page).getByRole('button', { name: /^Products/ }));
  await activateByKeyboard(page, page.getByRole('button', { name: 'Add product' }));
  const nameInput = getScreen(page).getByLabel('Name', { exact: true });
  await expect(nameInput).toBeFocused();
  await page.keyboard.type('Keyboard product');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('radio', { name: 'Herbicide' })).toBeFocused();
  await page.keyboard.press('Space');
  await pressTabUntil(page, page.getByRole('radio').last());
  await page.keyboard.press('Space');
  await activateByKeyboard(page, nameInput);
  await expect(page.getByRole('button', { name: 'Add product' })).toBeFocused();
  await expect.poll(async () => (await api.list('/products')).map(({ name }) => name)).toContain('Keyboard product');

  await page.goto(`/app/crews/${demo.crew}`);
  await activateByKeyboard(page, page.getByRole('radio', { name: 'Workers' }));
  const addButton = getScreen(page).getByRole('button', { name: 'Add workers' });
  await activateByKeyboard(page, addButton);
  await expect(dialog.getByRole('textbox')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(addButton).toBeFocused();
});

test('the side navigation changes farm, and Back retraces every step', async ({ openApp, demo, api }) => {
  const { name, centerLat, centerLng, timeZone } = await api.get(`/farms/${demo.farm}`);
  const otherFarm = await api.post('/farms', { name: 'Second farm', centerLat, centerLng, timeZone });
  const page = await openApp({ ...DEVICES.desktop, path: `/farms/${demo.farm}/tasks?sort=field` });
  const documentStartTime = await getDocumentStartTime(page);
  const steps = [
    ['Harvest', `/farms/${demo.farm}/harvest`, 'Harvest'],
    ['Second farm', `/farms/${otherFarm.id}/plots`, 'Plots'],
    ['Tasks', `/farms/${otherFarm.id}/tasks`, 'Tasks'],
    ['Settings', '/settings', 'Settings'],
    ['Resources', '/resources', 'Resources'],
    [name, `/farms/${demo.farm}/plots`, 'Plots'],
    ['Fields', `/farms/${demo.farm}/fields`, 'Fields'],
  ];
  async function expectPage(path, title) {
    await expect(page).toHaveURL(`/app${path}`);
    await expect(getTitle(page)).toHaveText(title);
  }
  for (const [linkName, path, title] of steps) {
    await getLink(page, linkName).click();
    await expectPage(path, title);
    await expect(getLink(page, title)).toHaveAttribute('aria-current', 'page');
  }
  expect(await getDocumentStartTime(page)).toBe(documentStartTime);
  expect(await page.locator('main').count()).toBeLessThan(steps.length);

  for (const [, path, title] of steps.toReversed()) {
    await expectPage(path, title);
    await page.goBack();
  }
  await expectPage(`/farms/${demo.farm}/tasks?sort=field`, 'Tasks');
  await expect(getHeader(page, 'Field')).toHaveAttribute('aria-sort', 'ascending');
});
