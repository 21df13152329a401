import { addDaysToDate, getLocalDate } from '@zafral/domain/dates.js';
import { createRectangle } from '../domain/test/support/createTestFarm.js';
import { test as baseTest, expect, getScreen, goOffline, goOnline, loadPath, reloadPage } from './support/index.js';

const TIME_ZONE = 'America/Bogota';
const getDate = (dayOffset) => addDaysToDate(getLocalDate(Date.now(), TIME_ZONE), dayOffset);

const test = baseTest.extend({
  /** Plot North with the fields N-1 (10 ha) and N-2 (5 ha), plot South with S-1 (2 ha), and resources. */
  farm: async ({ api }, use) => {
    const { id } = await api.post('/farms', {
      name: 'River farm',
      centerLat: 3.5,
      centerLng: -76.3,
      timeZone: TIME_ZONE,
    });
    const north = await api.post('/plots', { farmId: id, name: 'North' });
    const south = await api.post('/plots', { farmId: id, name: 'South' });
    const addField = (plot, name, areaHa) =>
      api.post('/fields', {
        plotId: plot.id,
        name,
        boundary: createRectangle(areaHa * 100, 100),
        rowSpacingM: 1.5,
        plantingDate: getDate(-60),
      });
    const fields = [await addField(north, 'N-1', 10), await addField(north, 'N-2', 5), await addField(south, 'S-1', 2)];
    await api.post('/products', { name: 'Atrazine', category: 'herbicide', unit: 'L' });
    await use({
      north,
      fields,
      tasksPath: `/farms/${id}/tasks`,
      urea: await api.post('/products', { name: 'Urea', category: 'fertilizer', unit: 'kg' }),
      crew: await api.post('/crews', { name: 'Crew 1' }),
      machine: await api.post('/machines', { name: 'Tractor 1', hourMeter: 1200 }),
      addTask: (values) => api.post('/tasks', { fieldId: fields[0].id, type: 'other', dueDate: getDate(0), ...values }),
    });
  },
});

const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
const pressButton = (scope, name) => getButton(scope, name).click();
const getInput = (scope, label) => scope.getByRole('textbox', { name: new RegExp(`^${label}`) });
const getRows = (page) => page.getByRole('button', { name: /^Job/ });

async function chooseOption(page, label, optionName, scope = page) {
  await pressButton(scope, new RegExp(`^${label}: `));
  await page.getByRole('dialog', { name: label, exact: true }).getByRole('radio', { name: optionName }).click();
}

async function addInput(page, productName, rate) {
  await pressButton(page, 'Add input');
  await chooseOption(page, 'Product', productName, page.getByRole('group', { name: 'Product' }));
  const line = page.getByRole('group', { name: productName });
  await getInput(line, 'Rate').fill(rate);
  return line;
}

test('a supervisor runs a day offline, and it syncs', async ({ openApp, api, farm }) => {
  const page = await openApp({ role: 'supervisor', path: `/fields/${farm.fields[0].id}` });
  await goOffline(page);

  await pressButton(page, 'New task');
  await page.getByRole('radio', { name: 'Application' }).click();
  await expect(getInput(await addInput(page, 'Atrazine', '2,5'), 'Total')).toHaveValue('25');
  await getInput(await addInput(page, 'Urea', '150'), 'Total').fill('1400');
  await chooseOption(page, 'Crew', 'Crew 1');
  await chooseOption(page, 'Machine', 'Tractor 1');
  await pressButton(page, 'Save');

  await pressButton(page, /^Application/);
  await pressButton(page, 'Add progress');
  await getInput(page, 'Area worked').fill('6');
  await getInput(page, 'Workers').fill('4');
  await pressButton(page, 'Save');
  await expect(getScreen(page)).toContainText('In progress');

  await pressButton(page, 'Log hours');
  await getInput(page, 'End').fill('1208');
  await pressButton(page, 'Save');
  await expect(getButton(page, /^8\sh · Tractor 1/)).toBeVisible();

  await reloadPage(page);
  await pressButton(page, 'Close with done area');
  await expect(getInput(page, 'Atrazine')).toHaveValue('15');
  await expect(getInput(page, 'Urea')).toHaveValue('840');
  await getInput(page, 'Urea').fill('850');
  await pressButton(page, 'Close task');
  await expect(getButton(page, 'Reopen task')).toBeVisible();
  expect(await api.list('/tasks')).toEqual([]);

  await goOnline(page);
  await expect
    .poll(() => api.list('/tasks'))
    .toMatchObject([{ status: 'done', plannedHa: 6, doneHa: 6, crewId: farm.crew.id }]);
  const [{ id: taskId }] = await api.list('/tasks');
  expect((await api.list('/input-applications')).map(({ totalQty }) => totalQty).sort()).toEqual([15, 850]);
  expect(await api.list('/progress-entries')).toMatchObject([{ taskId, ha: 6, workers: 4, date: getDate(0) }]);
  expect(await api.list('/machine-logs')).toMatchObject([{ taskId, startHours: 1200, endHours: 1208 }]);
  expect(await api.get(`/machines/${farm.machine.id}`)).toMatchObject({ hourMeter: 1208 });
});

test('finished part-field work is one save, and its draft survives errors and a reload', async ({
  openApp,
  api,
  farm,
}) => {
  const page = await openApp({ path: `/fields/${farm.fields[0].id}` });
  await pressButton(page, 'New task');
  await getInput(page, 'Planned area').fill('4');
  await addInput(page, 'Atrazine', '1');
  const line = await addInput(page, 'Urea', '0');
  await pressButton(page, 'Remove Atrazine');
  await pressButton(page, 'Save');
  await expect(line.getByRole('alert')).toContainText('Must be more than 0.');
  await page.getByRole('radio', { name: 'Fertilisation' }).click();
  await getInput(line, 'Rate').fill('100');
  await pressButton(line, 'Use planned area');
  await getInput(page, 'Done area').fill('3');

  await pressButton(page, 'Back');
  await pressButton(page, 'New task');
  await expect(getScreen(page)).toContainText('Draft restored');
  await reloadPage(page);
  await expect(getInput(line, 'Total')).toHaveValue('400');
  await pressButton(page, 'Close with done area');
  await pressButton(page, 'Close');
  await pressButton(page, 'Close with done area');
  await pressButton(page, 'Close task');
  await expect.poll(() => api.list('/tasks')).toMatchObject([{ status: 'done', plannedHa: 3, doneHa: 3 }]);
  expect(await api.list('/input-applications')).toMatchObject([{ ratePerHa: 100, totalQty: 300 }]);
});

test('one form creates the task for a whole plot, and the plot rolls its inputs up', async ({ openApp, api, farm }) => {
  const page = await openApp({ path: farm.tasksPath });
  await expect(getScreen(page)).toContainText('No open tasks');
  await pressButton(page, 'New task');
  await page.getByRole('radio', { name: 'Fertilisation' }).click();
  await pressButton(page, /^Fields: /);
  await page.getByRole('checkbox', { name: /plot.*North/i }).click();
  await pressButton(page, 'Done');
  await expect(getInput(await addInput(page, 'Urea', '50'), 'Total')).toHaveValue('750');
  await pressButton(page, 'Create 2 tasks');

  await pressButton(page, 'Add progress: Fertilisation, N-2');
  await pressButton(page, 'Save and mark done');
  await expect(page).toHaveURL(`/app${farm.tasksPath}`);
  await expect
    .poll(() => api.list('/tasks', { fieldId: farm.fields[1].id }))
    .toMatchObject([{ status: 'done', doneHa: 5 }]);

  await loadPath(page, `/plots/${farm.north.id}`);
  await page.getByRole('radio', { name: 'Inputs' }).click();
  await expect(getButton(page, /^Urea/)).toContainText(/250 kg\s*Applied\s*500 kg\s*Planned/);
  await pressButton(page, /^Dates: /);
  await page.getByLabel('From', { exact: true }).fill(getDate(-5));
  await page.getByLabel('To', { exact: true }).fill(getDate(-9));
  await pressButton(page, 'Use these dates');
  await expect(page.getByRole('dialog')).toContainText('The last date cannot be before the first.');
  await page.getByLabel('To', { exact: true }).fill(getDate(-1));
  await pressButton(page, 'Use these dates');
  await expect(getScreen(page)).toContainText('No inputs on these dates');
});

test('the list puts overdue work first, and keeps its filters across a reload', async ({ openApp, farm }) => {
  await farm.addTask({ title: 'Job today', type: 'irrigation' });
  await farm.addTask({ title: 'Job later', dueDate: getDate(20), fieldId: farm.fields[2].id });
  await farm.addTask({ title: 'Job overdue', dueDate: getDate(-3), crewId: farm.crew.id });
  await farm.addTask({ title: 'Job cancelled', dueDate: getDate(-40), status: 'cancelled' });
  const page = await openApp({ path: farm.tasksPath });

  for (const [label, optionName, expectedTitle] of [
    ['Status', 'Overdue', /Job overdue/],
    ['Date', 'Today', /Job today/],
    ['Type', 'Irrigation', /Job today/],
    ['Crew', 'Crew 1', /Job overdue/],
    ['Plot', 'South', /Job later/],
  ]) {
    await expect(getRows(page)).toHaveText([/Job overdue/, /Job today/, /Job later/]);
    await chooseOption(page, label, optionName);
    await expect(getRows(page)).toHaveText([expectedTitle]);
    await reloadPage(page);
    await expect(getRows(page)).toHaveText([expectedTitle]);
    await pressButton(page, 'Clear filters');
  }
  await chooseOption(page, 'Status', 'Cancelled');
  await expect(getScreen(page)).toContainText('No tasks match');
  await pressButton(page, 'Show earlier');
  await expect(getRows(page)).toHaveText([/Job cancelled/]);
});

test('several tasks are rescheduled, assigned and cancelled together', async ({ openApp, api, accounts, farm }) => {
  const assigneeId = accounts.supervisor.member.id;
  const tasks = [
    await farm.addTask({ title: 'Job 1', assigneeId }),
    await farm.addTask({ title: 'Job 2', dueDate: getDate(2) }),
    await farm.addTask({ title: 'Job 3' }),
  ];
  await api.post('/input-applications', { taskId: tasks[0].id, productId: farm.urea.id, ratePerHa: 100 });
  const page = await openApp({ role: 'supervisor', path: farm.tasksPath });
  const listValues = (property) => Promise.all(tasks.map(async ({ id }) => (await api.get(`/tasks/${id}`))[property]));
  async function startBulkAction(actionName) {
    await pressButton(page, 'Select');
    for (const name of ['Job 1', 'Job 2']) await page.getByRole('checkbox', { name }).click();
    await pressButton(page, actionName);
  }

  await startBulkAction('Reschedule');
  await page.getByRole('radio', { name: 'Postpone' }).click();
  await getInput(page, 'Days').fill('3');
  await pressButton(page, 'Save');
  await expect.poll(() => listValues('dueDate')).toEqual([3, 5, 0].map(getDate));
  expect(await api.list('/input-applications')).toMatchObject([{ date: getDate(3), totalQty: 1000 }]);

  await startBulkAction('Reschedule');
  await page.getByLabel('Due date').fill(getDate(9));
  await pressButton(page, 'Save');
  await expect.poll(() => listValues('dueDate')).toEqual([9, 9, 0].map(getDate));

  await startBulkAction('Assign');
  await chooseOption(page, 'Crew', 'Crew 1', page.getByRole('dialog'));
  await pressButton(page, 'Save');
  await expect.poll(() => listValues('crewId')).toEqual([farm.crew.id, farm.crew.id, null]);
  expect(await listValues('assigneeId')).toEqual([assigneeId, null, null]);

  await pressButton(page, 'Select');
  await pressButton(page, 'Select all');
  await chooseOption(page, 'Crew', 'Crew 1');
  await pressButton(page, 'Cancel tasks');
  await pressButton(page, 'Cancel 2 tasks');
  await expect.poll(() => listValues('status')).toEqual(['cancelled', 'cancelled', 'planned']);
});

test('a task with progress is cancelled and reopened, and deleted only without it', async ({ openApp, api, farm }) => {
  const task = await farm.addTask({ title: 'Job 1' });
  await api.post('/progress-entries', { taskId: task.id, date: getDate(0), ha: 4 });
  const getTask = () => api.get(`/tasks/${task.id}`);
  const supervisorPage = await openApp({ role: 'supervisor', path: `/tasks/${task.id}` });
  await expect(getScreen(supervisorPage).getByText('4.00 ha', { exact: true })).toHaveCount(2);
  await expect(getButton(supervisorPage, /^4\.00/)).toHaveCount(0);

  const page = await openApp({ path: `/tasks/${task.id}` });
  await pressButton(page, 'More actions');
  await expect(page.getByRole('dialog')).not.toContainText('Delete task');
  await pressButton(page, 'Cancel task');
  await pressButton(page.getByRole('dialog', { name: 'Cancel this task?' }), 'Cancel task');
  await expect.poll(getTask).toMatchObject({ status: 'cancelled' });
  await pressButton(page, 'Reopen task');

  await pressButton(page, /^4\.00/);
  await getInput(page, 'Area worked').fill('2,5');
  await pressButton(page, 'Save');
  await expect.poll(getTask).toMatchObject({ status: 'in_progress', doneHa: 2.5 });

  await pressButton(page, 'Edit task');
  await getInput(page, 'Done area').fill('1');
  await pressButton(page, 'Save');
  await expect(getScreen(page).getByRole('alert')).toContainText('Progress already adds up to 2.5 ha.');
  await pressButton(page, 'Back');

  await pressButton(page, /^2\.50/);
  await pressButton(page, 'Delete progress');
  await pressButton(page, 'Delete');
  await expect.poll(getTask).toMatchObject({ status: 'planned', doneHa: 0 });
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete task');
  await pressButton(page, 'Delete');
  await expect(getScreen(page)).toContainText('No open tasks');
  await expect.poll(() => api.list('/tasks')).toEqual([]);
});
