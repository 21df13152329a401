import en from '../locales/en/index.js';
import { expect, getScreen, goOffline, goOnline, reloadPage } from './support/index.js';
import { getButton, getInput, locateInField, saveInspection, waitForRecords } from './support/inspections.js';
import { getFarmDate, getPastInstant, test } from './support/today.js';

/**
 * Counts the taps that reach the page. Resolves to a function that reads and resets the count. The counted flows type
 * with `page.keyboard`, which reaches only the focused input, so focusing an input costs a tap, as on a phone.
 */
async function startTapCounter(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });
  return () =>
    page.evaluate(() => {
      const { tapCount } = window;
      window.tapCount = 0;
      return tapCount;
    });
}

async function tapAndType(page, name, text) {
  await page.getByRole('textbox', { name }).click();
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.type(text, { delay: 30 });
}

const getHeadings = (page) => getScreen(page).getByRole('heading', { level: 2 });
const postFront = (api, { id, farmId }) => api.post('/harvest-fronts', { farmId, name: 'Front 1', fieldIds: [id] });

test('offline, a nothing-found inspection takes at most 3 taps and a candelilla sample 8', async ({
  api,
  fields,
  openApp,
}) => {
  const page = await openApp({ role: 'technician', ...locateInField(fields[12]) });
  await goOffline(page);
  const takeTapCount = await startTapCounter(page);
  await expect(getButton(page, /^You are in field 12.*Never inspected/)).toBeVisible();
  await getButton(page, 'Inspect').click();
  await saveInspection(page);
  expect(await takeTapCount()).toBe(2);
  await expect(getButton(page, /^You are in field 12.*Inspected today/)).toBeVisible();
  await expect(getButton(page, /^7 To inspect/)).toBeVisible();

  await getButton(page, 'Inspect').click();
  await getButton(page, /^Candelilla/).click();
  await expect(getInput(page, 'Stems sampled')).toBeFocused();
  await page.keyboard.type('50', { delay: 30 });
  await tapAndType(page, 'Stems with spittle', '12');
  await tapAndType(page, 'Nymphs', '30');
  await page.getByRole('radio', { name: /^2: / }).click();
  await tapAndType(page, 'Adults per trap', '7');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Treat field 12.*24% of stems/)).toBeVisible();
  expect(await takeTapCount()).toBe(7);

  await goOnline(page);
  const inspections = await waitForRecords(api, '/inspections', 2);
  expect(inspections.map(({ fieldId }) => fieldId)).toEqual([fields[12].id, fields[12].id]);
  expect(inspections.flatMap(({ candelilla }) => candelilla ?? [])).toEqual([
    { stemsSampled: 50, stemsWithSpittle: 12, nymphs: 30, adultsPerTrap: 7, damageGrade: 2 },
  ]);
});

test('progress on today’s task takes at most 4 taps, as does each further delivery', async ({
  api,
  fields,
  openApp,
}) => {
  const fieldId = fields[12].id;
  const task = await api.post('/tasks', { fieldId, type: 'irrigation', dueDate: getFarmDate() });
  const { id: frontId } = await postFront(api, fields[12]);
  const load = { truck: 'A12', grossKg: 30_000, tareKg: 10_000 };
  await api.post('/deliveries', { frontId, fieldId, ticket: '100', date: new Date().toISOString(), ...load });
  const page = await openApp({ role: 'supervisor' });
  const takeTapCount = await startTapCounter(page);

  await getButton(page, /^Add progress/).click();
  await tapAndType(page, en.tasks.progress.ha, '2');
  await getButton(page, 'Save').click();
  expect(await waitForRecords(api, '/progress-entries', 1)).toMatchObject([{ taskId: task.id, ha: 2 }]);
  expect(await takeTapCount()).toBe(3);

  await getButton(page, 'Add delivery').click();
  await page.getByRole('radio', { name: 'A12' }).click();
  await tapAndType(page, 'Gross', '31000');
  await getButton(page, 'Save and next').click();
  await expect(getInput(page, 'Ticket')).toHaveValue('102');
  expect(await takeTapCount()).toBe(4);

  await tapAndType(page, 'Truck', 'B34');
  await tapAndType(page, 'Gross', '33000');
  await tapAndType(page, 'Tare', '11000');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^63 t Delivered/)).toBeVisible();
  await expect(getScreen(page).getByText('3 deliveries today')).toBeVisible();
  expect(await takeTapCount()).toBe(4);
  const deliveries = await waitForRecords(api, '/deliveries', 3);
  expect(deliveries.map(({ ticket, netKg }) => `${ticket}: ${netKg}`).sort()).toEqual([
    '100: 20000',
    '101: 21000',
    '102: 22000',
  ]);
});

test('each role gets its own lists, and a row leads to its action', async ({ api, fields, openApp }) => {
  await api.post('/inspections', {
    fieldId: fields[10].id,
    at: getPastInstant(30),
    candelilla: { stemsSampled: 50, stemsWithSpittle: 20, damageGrade: 2 },
    waterStress: { leafRolling: 2, soilMoisture: 'dry' },
  });
  for (const dayOffset of [0, -2])
    await api.post('/tasks', { fieldId: fields[11].id, type: 'mechanical', dueDate: getFarmDate(dayOffset) });
  await postFront(api, fields[17]);

  const ownerPage = await openApp();
  await expect(getHeadings(ownerPage)).toHaveText([
    'Farms',
    'Harvest today',
    'Work for today',
    'Overdue work',
    'Pest high',
    'Needs water',
    'Inspect next',
  ]);
  await getButton(ownerPage, /^Treat field 10/).click();
  await getButton(ownerPage, 'Save').click();
  await getButton(ownerPage, /^Treat field 10.*Task for/).click();
  const application = (await waitForRecords(api, '/tasks', 3)).find(({ type }) => type === 'application');
  await expect(ownerPage).toHaveURL(new RegExp(`/tasks/${application.id}$`));

  const page = await openApp({ role: 'technician', ...locateInField(fields[17]) });
  await expect(getHeadings(page)).toHaveText(['Farms', 'Inspect next', 'Pest high', 'Needs water']);
  await expect(getButton(page, /^Inspect field/)).toHaveText([
    /field 17.*You are here/,
    /field 16.*33\d\sm/,
    /field 15/,
  ]);
  await getButton(page, 'See all 8: Inspect next').click();
  await expect(getButton(page, /^Inspect field/)).toHaveCount(8);
  await reloadPage(page);
  await getButton(page, /^Inspect field 10.*9 days overdue/).click();
  await expect(page).toHaveURL(new RegExp(`/inspections/new\\?fieldId=${fields[10].id}$`));
});

test('GPS picks the field of a new task without leaving a draft, and the picker lists the nearest first', async ({
  api,
  fields,
  openApp,
}) => {
  const page = await openApp({
    role: 'supervisor',
    path: `/farms/${fields[12].farmId}/tasks`,
    ...locateInField(fields[12]),
  });
  await getButton(page, 'New task').first().click();
  await expect(getScreen(page).getByText('You are in field 12')).toBeVisible();
  await getButton(page, 'Back').click();

  await page.context().setGeolocation(locateInField(fields[17]).geolocation);
  await getButton(page, 'New task').first().click();
  await expect(getScreen(page).getByText('You are in field 17')).toBeVisible();
  await expect(page.getByText('Draft restored')).toBeHidden();
  await getButton(page, /^Fields/).click();
  const picker = page.getByRole('dialog');
  const options = picker.getByRole('checkbox', { name: /^1\d/ });
  await expect(options).toHaveText([17, 16, 15, 14, 13, 12, 11, 10].map((name) => new RegExp(`^\\D*${name}`)));
  await picker.getByRole('searchbox').fill('13');
  await expect(options).toHaveCount(1);
  await getButton(picker, 'Close').click();
  await page.getByRole('radio', { name: 'Irrigation' }).click();
  await getButton(page, 'Save').click();
  expect(await waitForRecords(api, '/tasks', 1)).toMatchObject([
    { fieldId: fields[17].id, plannedHa: fields[17].areaHa },
  ]);
});

test('Home leads the owner of an empty farm to its first plot, then to its first field', async ({ api, openApp }) => {
  await api.post('/farms', { name: 'La Vega', centerLat: 3.5, centerLng: -76.3 });
  const page = await openApp();
  await expect(getHeadings(page).first()).toHaveText('Divide La Vega into plots');
  await getButton(page, 'Add plot').click();
  await getInput(page, 'Name').fill('Norte');
  await getButton(page, 'Save').click();
  const [plot] = await waitForRecords(api, '/plots', 1);
  await page.goBack();
  await expect(getHeadings(page).first()).toHaveText('Draw the first field of Norte');
  await getButton(page, 'Add field').click();
  await expect(page).toHaveURL(new RegExp(`/fields/new\\?plotId=${plot.id}$`));
});
