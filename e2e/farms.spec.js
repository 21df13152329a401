import { randomUUID } from 'node:crypto';
import { buildFieldValues } from '../test/support/farmFixtures.js';
import { expect, getScreen, goOffline, goOnline, loadPath, reloadPage, test } from './support/index.js';

const getPastInstant = (dayCount) => new Date(Date.now() - dayCount * 86_400_000).toISOString();
const getPastDate = (dayCount) => getPastInstant(dayCount).slice(0, 10);
const getButton = (page, name) => page.getByRole('button', { name, exact: true });

async function createLand(api) {
  const farm = await api.post('/farms', { name: 'Farm 1', centerLat: 9.5, centerLng: -69.2, timeZone: 'UTC' });
  const plot = await api.post('/plots', { farmId: farm.id, name: 'Plot 1' });
  const field = await api.post(
    '/fields',
    buildFieldValues(plot, { variety: 'CP72-2086', plantingDate: getPastDate(50) }),
  );
  return { farm, plot, field };
}

test('with no farms, only an owner is invited to create the first', async ({ openApp }) => {
  const ownerPage = await openApp();
  await getButton(ownerPage, 'Create your first farm').click();
  await expect(ownerPage).toHaveURL(/\/farms\/new$/);

  const technicianPage = await openApp({ role: 'technician' });
  await expect(technicianPage.getByText('Farms appear here when an owner adds them.')).toBeVisible();
  await expect(getButton(technicianPage, 'Create your first farm')).toBeHidden();
});

test('a technician browses from Home to a field, and Back works after a reload', async ({ api, openApp }) => {
  const { field } = await createLand(api);
  await api.post('/inspections', {
    fieldId: field.id,
    at: getPastInstant(3),
    candelilla: { stemsSampled: 50, stemsWithSpittle: 12, damageGrade: 2 },
    waterStress: { leafRolling: 2, soilMoisture: 'dry' },
  });
  const page = await openApp({ role: 'technician' });
  await getButton(page, /^Farm 1/).click();
  await expect(getButton(page, /^Field 1.*High/)).toBeVisible();
  await getButton(page, 'More actions').click();
  await expect(getButton(page, 'Import mill tickets')).toBeVisible();
  await expect(getButton(page, /Add plot|Edit farm|Import fields/)).toBeHidden();
  await getButton(page, 'Close').click();
  await getButton(page, /^Plot 1/).click();
  await getButton(page, /^Field 1.*CP72-2086.*Inspected 3 days ago.*Tillering.*Pest high/).click();
  await expect(page).toHaveTitle('Field 1 · Zafral');
  await getButton(page, 'More actions').click();
  await expect(getButton(page, 'History as PDF')).toBeVisible();
  await expect(getButton(page, /Edit field|Delete field|Replant/)).toBeHidden();

  await reloadPage(page);
  await expect(page.getByText('Grand growth starts in 70 days')).toBeVisible();
  for (const title of ['Plot 1', 'Plots · Farm 1', 'Home']) {
    await getButton(page, 'Back').click();
    await expect(page).toHaveTitle(`${title} · Zafral`);
  }
});

test('an owner creates and renames a plot offline, through a restored draft', async ({ api, openApp }) => {
  const { farm } = await createLand(api);
  const page = await openApp({ path: `/farms/${farm.id}/plots` });
  await goOffline(page);
  await getButton(page, 'Add plot').click();
  await getButton(page, 'Save').click();
  await expect(page.getByLabel('Name')).toHaveAttribute('aria-invalid', 'true');
  await page.getByLabel('Name').fill('North');
  await getButton(page, 'Back').click();
  await getButton(page, 'Add plot').click();
  await expect(page.getByText('Draft restored')).toBeVisible();
  await reloadPage(page);
  await expect(page.getByLabel('Name')).toHaveValue('North');
  await getButton(page, 'Save').click();

  await getButton(page, 'More actions').click();
  await getButton(page, 'Edit plot').click();
  await page.getByLabel('Name').fill('North 2');
  await page.getByLabel('Name').press('Enter');
  await expect(page).toHaveTitle('North 2 · Zafral');
  await goOnline(page);
  await expect
    .poll(async () => (await api.list('/plots')).map(({ name }) => name).sort())
    .toEqual(['North 2', 'Plot 1']);
});

test('deleting a plot needs its name typed, and deletes its fields', async ({ api, openApp }) => {
  const { plot } = await createLand(api);
  const page = await openApp({ path: `/plots/${plot.id}` });
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete plot').click();
  await page.getByLabel('Type “Plot 1” to confirm').fill('Plot');
  await expect(getButton(page, 'Delete')).toBeDisabled();
  await page.getByLabel('Type “Plot 1” to confirm').fill('plot 1 ');
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No plots yet')).toBeVisible();
  await expect.poll(() => api.list('/fields')).toEqual([]);
});

test('the history merges five record types, newest first, and loads a year at a time', async ({ api, openApp }) => {
  const {
    farm,
    field: { id: fieldId },
  } = await createLand(api);
  const product = await api.post('/products', { name: 'Urea', category: 'fertilizer', unit: 'kg' });
  const front = await api.post('/harvest-fronts', { farmId: farm.id, name: 'Front 1', fieldIds: [fieldId] });
  const task = await api.post('/tasks', { fieldId, type: 'fertilisation', title: 'Nitrogen', dueDate: getPastDate(4) });
  await api.post('/input-applications', {
    taskId: task.id,
    productId: product.id,
    ratePerHa: 100,
    date: getPastDate(3),
  });
  await api.post('/yield-estimates', { fieldId, date: getPastDate(2), stalksPerM: 12, stalkWeightKg: 1.2 });
  await api.post('/deliveries', {
    frontId: front.id,
    fieldId,
    ticket: '007',
    date: getPastInstant(1),
    grossKg: 30000,
    tareKg: 10000,
  });
  await api.post('/inspections', { fieldId, at: getPastInstant(5) });
  await api.post('/inspections', { fieldId, at: getPastInstant(400), notes: 'Previous season' });

  const page = await openApp({ path: `/fields/${fieldId}` });
  await expect(getScreen(page)).toContainText(/20\st · Ticket 007.*96\st\/ha.*Urea.*Nitrogen.*Nothing found/);
  await expect(page.getByText('Previous season')).toBeHidden();
  await page.getByRole('radio', { name: 'Inspections' }).click();
  await expect(page.getByText('Urea')).toBeHidden();
  await getButton(page, /^Show before/).click();
  await expect(page.getByText(/^Show before/)).toBeHidden();
  await getButton(page, /Previous season/).click();
  await expect(page).toHaveURL(/\/inspections\//);
});

test('the address of a missing record offers the way to Home', async ({ openApp }) => {
  const page = await openApp();
  for (const path of [`/farms/${randomUUID()}/plots`, `/plots/${randomUUID()}`, '/fields/invalid-id']) {
    await loadPath(page, path);
    await getButton(page, 'Go to Home').click();
    await expect(page).toHaveTitle('Home · Zafral');
  }
});
