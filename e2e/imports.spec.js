import { readReferenceAreas, readReferenceFile, REFERENCE_SKIP_REASON } from '../domain/test/support/referenceData.js';
import {
  createFeature,
  createGeoJson,
  createShp,
  createSquare,
  createZip,
} from '../server/test/support/importFiles.js';
import { expect, goOffline, goOnline, test } from './support/index.js';

const FARM = { name: 'River farm', centerLat: 14.25, centerLng: -90.75, timeZone: 'America/Guatemala' };

const clickButton = (page, name) => page.getByRole('button', { name }).last().click();

async function chooseFile(page, name, content) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, /(Choose|Import) (a|another) file/),
  ]);
  await fileChooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

test("a new owner gets from the mill's KML to a working farm", async ({ openApp, api }) => {
  test.skip(Boolean(REFERENCE_SKIP_REASON), String(REFERENCE_SKIP_REASON));
  test.slow();
  const fileName = 'cane_br_jalles_machado.kml';
  const farm = await api.post('/farms', FARM);
  const page = await openApp({ path: `/farms/${farm.id}/plots` });
  await clickButton(page, 'Import fields');
  await chooseFile(page, fileName, readReferenceFile(fileName));
  await clickButton(page, /Input Fields/);
  await clickButton(page, 'Import 208 fields');
  await clickButton(page, 'Open the farm');
  await page.getByRole('button', { name: /cane_br_jalles_machado.*208 fields/ }).waitFor();

  const sortAreas = (items) => items.map(({ areaHa }) => areaHa).sort((first, second) => first - second);
  const fields = await api.list('/fields');
  expect(sortAreas(fields)).toEqual(sortAreas(readReferenceAreas(fileName)));
  expect(fields.find(({ name }) => name === '003001902302014').areaHa).toBe(74.55);
  await expect.poll(async () => (await api.get(`/farms/${farm.id}`)).centerLat).toBeCloseTo(-15.2, 0);
});

test('an owner matches a column, fills in a value, then imports the register', async ({ openApp, api }) => {
  const farm = await api.post('/farms', FARM);
  const page = await openApp({ path: `/farms/${farm.id}/import` });
  const features = [
    createFeature({ UNIT: '01' }, createSquare(0)),
    createFeature({ UNIT: '02' }, createSquare(1)),
    createFeature({ UNIT: 'Well' }),
  ];
  await chooseFile(page, 'survey.geojson', createGeoJson(features));
  await expect(page.getByTestId('map-drawing').getByText('survey 1').last()).toBeVisible();
  await clickButton(page, /Columns/);
  await clickButton(page, /Field name/);
  await page.getByText('UNIT', { exact: true }).click();
  await clickButton(page, 'Update preview');
  await expect(page.getByText('Read from the file: Field name')).toBeVisible();
  await clickButton(page, /Missing values/);
  await page.getByRole('textbox', { name: 'Plot' }).fill('North');
  await clickButton(page, 'Update preview');
  await expect(page.getByText('Filled in: Plot')).toBeVisible();
  await clickButton(page, 'Import 2 fields');
  await expect(page.getByText('2 fields imported')).toBeVisible();
  await expect(page.getByText('It has no outline')).toBeVisible();

  await chooseFile(page, 'maestro.csv', 'Tablón;Siembra;Soca\n01;03/04/2023;SC2');
  await clickButton(page, /Day first/);
  await expect(page.getByText('Ratoon: Plant cane → Ratoon 2')).toBeVisible();
  await clickButton(page, 'Import 1 field');
  await clickButton(page, 'Open the farm');
  await expect(page.getByRole('button', { name: /North.*2 fields/ })).toBeVisible();
  expect(await api.list('/fields')).toContainEqual(
    expect.objectContaining({ name: '01', plantingDate: '2023-04-03', ratoon: 2 }),
  );
});

test('a differing ticket shows both weights before it is updated', async ({ openApp, api }) => {
  const farm = await api.post('/farms', FARM);
  const plot = await api.post('/plots', { farmId: farm.id, name: 'North' });
  const field = await api.post('/fields', {
    plotId: plot.id,
    name: 'N-01',
    boundary: createSquare(),
    rowSpacingM: 1.5,
    plantingDate: '2023-01-10',
  });
  const front = await api.post('/harvest-fronts', { farmId: farm.id, name: 'Front 1', fieldIds: [field.id] });
  await api.post('/deliveries', {
    frontId: front.id,
    fieldId: field.id,
    ticket: '0041',
    date: '2024-03-25T18:00:00Z',
    grossKg: 30000,
    tareKg: 10000,
  });
  const listNetWeights = async () => (await api.list('/deliveries')).map(({ netKg }) => netKg).sort();

  const page = await openApp({ path: `/farms/${farm.id}/plots` });
  await clickButton(page, 'More actions');
  await clickButton(page, 'Import mill tickets');
  await chooseFile(
    page,
    'bascula.csv',
    'Boleto;Tablón;Fecha;Bruto;Tara\n0041;N-01;25/03/2024;30,5;10\n0042;N-01;25/03/2024;41;12',
  );
  await clickButton(page, /Tonnes/);
  await expect(page.getByText('Net weight: 20,000 kg → 20,500 kg')).toBeVisible();
  expect(await listNetWeights()).toEqual([20000]);
  await clickButton(page, 'Import 2 tickets');
  await expect(page.getByText('2 tickets imported')).toBeVisible();
  expect(await listNetWeights()).toEqual([20500, 29000]);
});

test('an import says that it needs the network, and why a file is refused', async ({ openApp, api }) => {
  const farm = await api.post('/farms', FARM);
  const page = await openApp({ path: `/farms/${farm.id}/import` });
  await goOffline(page);
  await expect(page.getByText('Importing needs a connection')).toBeVisible();
  await chooseFile(
    page,
    'map.zip',
    createZip({ 'a.shp': createShp([createSquare(0, { west: 500_000, south: 1_575_000, side: 100 })]) }),
  );
  await expect(page.getByText('No connection to the server')).toBeVisible();
  await goOnline(page);
  await clickButton(page, 'Try again');
  await expect(page.getByText('no .prj file says how')).toBeVisible();
});
