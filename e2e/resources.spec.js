import { addDaysToDate, getLocalDate } from '@zafral/domain/dates.js';
import { buildFieldValues, buildTaskValues } from '../test/support/farmFixtures.js';
import { expect, getScreen, goOffline, goOnline, loadPath, test } from './support/index.js';

const TIME_ZONE = 'America/Caracas';

const getPastDate = (dayCount) => addDaysToDate(getLocalDate(Date.now(), TIME_ZONE), -dayCount);
const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
const getInput = (page, name) => page.getByRole('textbox', { name, exact: true });
const pressInDialog = (page, title, name) => getButton(page.getByRole('dialog', { name: title }), name).click();

async function expectFigures(page, figures) {
  for (const [label, value] of Object.entries(figures)) {
    await expect(getScreen(page).getByText(label, { exact: true }).locator('..')).toHaveText(`${value}${label}`);
  }
}

async function chooseRowAction(page, recordName, actionName) {
  await getButton(page, `Actions for ${recordName}`).click();
  await pressInDialog(page, recordName, actionName);
}

async function createTask(api, values) {
  const farm = await api.post('/farms', { name: 'Farm 1', centerLat: 9.5, centerLng: -69.2, timeZone: TIME_ZONE });
  const plot = await api.post('/plots', { farmId: farm.id, name: 'Plot 1' });
  return api.post('/tasks', buildTaskValues(await api.post('/fields', buildFieldValues(plot)), values));
}

test('a log below the hour meter is refused and keeps its draft; a valid one moves the meter', async ({
  api,
  openApp,
}) => {
  const machine = await api.post('/machines', { name: 'Tractor 1', hourMeter: 1200 });
  const task = await createTask(api, { title: 'Subsoiling', machineId: machine.id });
  const getHourMeter = async () => (await api.get(`/machines/${machine.id}`)).hourMeter;
  const page = await openApp({ role: 'supervisor', path: `/machines/${machine.id}` });
  await goOffline(page);
  await expect(getButton(page, 'More actions')).toBeHidden();
  await getButton(page, 'Log hours').click();
  await expect(getInput(page, 'Start reading')).toHaveValue('1200');
  await getInput(page, 'Start reading').fill('1,190');
  await getInput(page, 'End reading').fill('1208');
  await getInput(page, 'Area').fill('12');
  await getInput(page, 'Fuel').fill('96');
  await getButton(page, 'Save').click();
  await expect(page.getByText('The hour meter already reads 1,200 h.')).toBeVisible();
  await expect(getInput(page, 'Start reading')).toHaveAttribute('aria-invalid', 'true');

  await getButton(page, 'Back').click();
  await expectFigures(page, { 'Hour meter': '1,200 h' });
  await getButton(page, 'Log hours').click();
  await expect(getInput(page, 'Start reading')).toHaveValue('1190');
  await getInput(page, 'Start reading').fill('1200');
  await getInput(page, 'End reading').fill('12080');
  await getButton(page, 'Save').click();
  await pressInDialog(page, 'Log 10,880 hours?', 'Check the readings');
  await getInput(page, 'End reading').fill('1208');
  await getButton(page, /^Task/).click();
  await page.getByRole('radio', { name: /^Subsoiling/ }).click();
  await getButton(page, 'Save').click();
  await expectFigures(page, {
    'Hour meter': '1,208 h',
    'Work rate': '1.5 ha/h',
    'Fuel per hour': '12 L/h',
    'Fuel per hectare': '8 L/ha',
  });
  await expect(page.getByRole('img', { name: /^Hours per week.*: 8\sh$/ })).toBeVisible();
  await goOnline(page);
  await expect.poll(getHourMeter).toBe(1208);
  expect(await api.list('/machine-logs')).toMatchObject([{ taskId: task.id, startHours: 1200, endHours: 1208 }]);

  await getButton(page, /^8\sh.*Subsoiling/).click();
  await getInput(page, 'End reading').fill('1206,5');
  await getButton(page, 'Save').click();
  await expectFigures(page, { 'Hour meter': '1,206.5 h' });
  await getButton(page, /^6\.5\sh/).click();
  await getButton(page, 'Delete log').click();
  await pressInDialog(page, 'Delete this log?', 'Delete');
  await expectFigures(page, { 'Hour meter': '1,200 h' });
  await expect.poll(getHourMeter).toBe(1200);
});

test('an owner builds a crew offline, and edits, moves and deletes its workers', async ({ api, openApp }) => {
  const otherCrew = await api.post('/crews', { name: 'Crew 2' });
  const page = await openApp();
  await goOffline(page);
  await page.getByRole('navigation').getByText('Resources').click();
  await getButton(page, 'Add crew').click();
  await getInput(page, 'Name').fill('crew 2');
  await expect(page.getByText('This name is already in the list.')).toBeVisible();
  await getInput(page, 'Name').fill('Crew 1');
  await getButton(page, 'Save').click();
  await page.getByRole('radio', { name: 'Workers' }).click();
  await getButton(page, 'Add workers').click();
  await getInput(page, 'Names').fill('1. Worker 1\n2. Worker 2\n\n3. Worker 3');
  await getButton(page, 'Save').click();

  await getButton(page, 'Worker 1').click();
  await page.getByRole('switch', { name: 'Active' }).click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Worker 1.*Inactive/)).toBeVisible();
  await getButton(page, 'Worker 2').click();
  await pressInDialog(page, 'Edit worker', /^Crew/);
  await page.getByRole('radio', { name: 'Crew 2' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Worker 3').click();
  await getButton(page, 'Delete worker').click();
  await pressInDialog(page, 'Delete “Worker 3”?', 'Delete');
  await expect(getButton(page, /^Worker \d/)).toHaveCount(1);

  await goOnline(page);
  await expect.poll(() => api.list('/workers')).toHaveLength(2);
  await expect
    .poll(() => api.list('/workers'))
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({ name: 'Worker 1', active: false }),
        expect.objectContaining({ name: 'Worker 2', crewId: otherCrew.id }),
      ]),
    );
});

test('crew and implement figures follow the date of the work, also for a closed task due long ago', async ({
  api,
  openApp,
}) => {
  const crew = await api.post('/crews', { name: 'Crew 1' });
  const implement = await api.post('/implements', { name: 'Harrow 1' });
  const { id: machineId } = await api.post('/machines', { name: 'Tractor 1' });
  const { id: taskId } = await createTask(api, {
    title: 'Harrowing',
    dueDate: getPastDate(400),
    plannedHa: 10,
    crewId: crew.id,
    implementId: implement.id,
  });
  await api.post('/progress-entries', { taskId, date: getPastDate(20), ha: 4, workers: 2 });
  await api.post('/progress-entries', { taskId, date: getPastDate(1), ha: 6, workers: 6 });
  await api.post('/machine-logs', { machineId, taskId, date: getPastDate(1), startHours: 0, endHours: 4, haWorked: 6 });
  await api.post('/machine-logs', { machineId, date: getPastDate(1), startHours: 4, endHours: 9, haWorked: 1 });
  await api.patch(`/tasks/${taskId}`, { status: 'done' });

  const page = await openApp({ role: 'technician', path: `/crews/${crew.id}` });
  await expectFigures(page, { 'Area done': '10 ha', 'Per worker-day': '1.25 ha' });
  await expect(getButton(page, /^Harrowing/)).toBeVisible();
  await getButton(page, /^Period/).click();
  await page.getByRole('radio', { name: 'Last 7 days' }).click();
  await expectFigures(page, { 'Area done': '6 ha', 'Per worker-day': '1 ha' });
  await expect(page.getByRole('img', { name: /^Hectares per day.*: 6\sha;/ })).toBeVisible();

  await loadPath(page, `/implements/${implement.id}`);
  await expectFigures(page, { Hours: '4 h', 'Area worked': '6 ha' });
  await loadPath(page, `/implements/${implement.id}/edit`);
  await expect(page.getByText('Only an owner can do this')).toBeVisible();
});

test('an unused product is deleted; one in use is archived instead, and restored', async ({ api, openApp }) => {
  const product = await api.post('/products', { name: 'Urea', category: 'fertilizer', unit: 'kg' });
  const task = await createTask(api);
  await api.post('/input-applications', { taskId: task.id, productId: product.id, ratePerHa: 200 });
  const isArchived = async () => (await api.get(`/products/${product.id}`)).isArchived;
  const page = await openApp({ path: '/products' });
  await getButton(page, 'Add product').click();
  await getInput(page, 'Name').fill('Cal agrícola');
  await page.getByRole('radio', { name: 'Soil amendment' }).click();
  await page.getByRole('radio', { name: 'Tonnes' }).click();
  await getButton(page, 'Save').click();
  await page.getByRole('searchbox').fill('AGRICOLA');
  await expect(getButton(page, /^Urea/)).toBeHidden();
  await chooseRowAction(page, 'Cal agrícola', 'Delete');
  await pressInDialog(page, 'Delete “Cal agrícola”?', 'Delete');
  await expect(page.getByText('Nothing matches “AGRICOLA”')).toBeVisible();
  await page.getByRole('searchbox').clear();

  await chooseRowAction(page, 'Urea', 'Delete');
  await pressInDialog(page, 'Delete “Urea”?', 'Delete');
  await pressInDialog(page, '“Urea” cannot be deleted', 'Archive');
  await expect(getButton(page, /^Urea/)).toBeHidden();
  await expect.poll(isArchived).toBe(true);
  await page.getByRole('radio', { name: 'Archived (1)' }).click();
  await chooseRowAction(page, 'Urea', 'Restore');
  await expect.poll(isArchived).toBe(false);
  await expect(getButton(page, /^Urea/)).toBeVisible();
  expect(await api.list('/products')).toHaveLength(1);
});

test('an owner corrects the typed hour meter until the machine has a log', async ({ openApp }) => {
  const page = await openApp({ path: '/machines' });
  async function openEditForm() {
    await getButton(page, 'More actions').click();
    await pressInDialog(page, 'Tractor 1', 'Edit');
  }
  await getButton(page, 'Add machine').click();
  await getInput(page, 'Name').fill('Tractor 1');
  await getInput(page, 'Hour meter').fill('2100');
  await getButton(page, 'Save').click();
  await openEditForm();
  await getInput(page, 'Hour meter').fill('1200');
  await getButton(page, 'Save').click();
  await getButton(page, 'Log hours').click();
  await getInput(page, 'End reading').fill('1208');
  await getButton(page, 'Save').click();
  await expectFigures(page, { 'Hour meter': '1,208 h', 'Work rate': '—' });
  await openEditForm();
  await expect(getInput(page, 'Hour meter')).not.toBeEditable();
});
