import { readFile } from 'node:fs/promises';
import { getLocalDate } from '@zafral/domain/dates.js';
import { parseWorkbook } from '../server/test/support/exportRequests.js';
import { expect, getScreen, goOffline, loadPath } from './support/index.js';
import { getButton, getFormPath, getInput, locateInField, saveInspection, test } from './support/inspections.js';
import { choosePhotos, createPhotoFile, expectImage } from './support/photos.js';

const MARKUP = '<img src=x> & <b>"canal"</b>';

async function chooseMenuAction(page, name) {
  await getScreen(page).getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

async function downloadFile(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Export').click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Resolves to the body of the document that is handed to the print dialog. */
async function createReport(page) {
  await getButton(page, 'Create PDF').click();
  const body = page.frameLocator('iframe').locator('body');
  await expect(body).toContainText('Created with Zafral');
  return body;
}

async function recordWorkDay(api, field) {
  const date = getLocalDate(Date.now(), field.timeZone);
  const product = await api.post('/products', { name: 'Urea <46%>', category: 'fertilizer', unit: 'kg' });
  const task = await api.post('/tasks', { fieldId: field.id, type: 'fertilisation', dueDate: date, plannedHa: 4 });
  await api.post('/input-applications', { taskId: task.id, productId: product.id, ratePerHa: 100, totalQty: 400 });
  await api.post('/progress-entries', { taskId: task.id, date, ha: 1 });
  const front = await api.post('/harvest-fronts', { farmId: field.farmId, name: 'Frente 1', fieldIds: [field.id] });
  for (const ticket of ['001', '002']) {
    await api.post('/deliveries', {
      frontId: front.id,
      fieldId: field.id,
      ticket,
      date: new Date().toISOString(),
      grossKg: 30_000,
      tareKg: 10_000,
    });
  }
}

test('a member downloads exports from the farm menu, and is told that it needs a connection', async ({
  api,
  field,
  openApp,
}) => {
  await recordWorkDay(api, field);
  await api.post('/tasks', { fieldId: field.id, type: 'irrigation', dueDate: '2024-02-01' });
  const page = await openApp({ role: 'technician', path: `/farms/${field.farmId}/plots` });
  await chooseMenuAction(page, 'Export records');
  const workbook = await downloadFile(page);
  expect(workbook.name).toMatch(/^la-vega-everything-[\d-]{10}\.xlsx$/);
  expect(parseWorkbook(workbook.bytes).Sheets.Tasks['!data']).toHaveLength(3);

  for (const name of ['Tasks', 'CSV', 'Comma: 1,5']) await page.getByRole('radio', { name, exact: true }).click();
  await page.getByRole('button', { name: /Period/ }).click();
  await page.getByRole('radio', { name: 'Last 7 days' }).click();
  const lines = (await downloadFile(page)).bytes.toString().trim().split('\r\n');
  expect(lines.slice(1)).toEqual([expect.stringContaining(';Norte;12;Fertilisation;')]);

  await goOffline(page);
  await expect(page.getByText('You are offline. Connect to export.')).toBeVisible();
  await expect(getButton(page, 'Export')).toBeDisabled();
});

test("offline, an inspection, the field's history and the day's summary hold the unsynced work", async ({
  api,
  field,
  openApp,
}) => {
  await recordWorkDay(api, field);
  const permissions = ['geolocation', 'clipboard-read', 'clipboard-write'];
  const page = await openApp({ role: 'technician', path: getFormPath(field), ...locateInField(field), permissions });
  await goOffline(page);
  await choosePhotos(page, 'Camera', await createPhotoFile());
  await getInput(page, 'Photo 1 caption').fill('Spittle at the base');
  await getInput(page, 'Notes').fill(MARKUP);
  await saveInspection(page);

  await loadPath(page, `/fields/${field.id}`);
  await page
    .getByRole('button', { name: /^Inspection/ })
    .last()
    .click();
  await expectImage(getButton(page, 'Open photo 1'));
  const inspectionReport = await createReport(page);
  await expect(inspectionReport).toContainText(MARKUP);
  await expect(inspectionReport.locator('figure')).toContainText('Spittle at the base');
  await expectImage(inspectionReport, 800);

  await loadPath(page, `/fields/${field.id}`);
  await chooseMenuAction(page, 'History as PDF');
  const fieldReport = await createReport(page);
  await expect(fieldReport.locator('svg.map')).toContainText('12');
  const getCells = (hasText) => fieldReport.locator('tr', { hasText }).first().locator('td');
  await expect(getCells('Urea')).toHaveText(['Urea <46%>', 'Fertiliser', '100 kg', '300 kg']);
  await expect(getCells('2 deliveries')).toContainText(['40 t']);
  await expect(getCells('Inspection')).toContainText([MARKUP]);

  await loadPath(page, `/farms/${field.farmId}/plots`);
  await chooseMenuAction(page, 'Day summary');
  await getButton(page, 'Copy text').click();
  await expect(page.getByText('Summary copied')).toBeVisible();
  const text = await page.evaluate(() => navigator.clipboard.readText());
  await expect(getScreen(page).getByText(text)).toBeVisible();
  expect(text.replaceAll('\u00a0', ' ').split('\n\n').slice(1)).toEqual([
    'WORK · 1.00 ha\n• Field 12 (Norte): Fertilisation · 1.00 ha',
    'INPUTS APPLIED\n• Urea <46%>: 100 kg',
    'HARVEST · 40 t · 2 deliveries\n• Field 12 (Norte): 40 t · 2 deliveries',
    `INSPECTIONS · 1\n• Field 12 (Norte): ${MARKUP}`,
  ]);
});

test("an uploaded photo that was never opened is still in its author's offline report", async ({ field, openApp }) => {
  const page = await openApp({ role: 'technician', path: getFormPath(field) });
  await choosePhotos(page, 'Camera', await createPhotoFile());
  await expect(getInput(page, 'Photo 1 caption')).toBeVisible();
  const [upload] = await Promise.all([page.waitForResponse('**/photos'), saveInspection(page)]);
  await upload.finished();

  await goOffline(page);
  await page
    .getByRole('button', { name: /^Inspection/ })
    .last()
    .click();
  await expect(getScreen(page).getByText('Uploaded')).toBeVisible();
  await expectImage(await createReport(page), 800);
});
