import { LAYER_NAMES } from '@zafral/domain/layers/mapLayers.js';
import en from '../locales/en/index.js';
import { LAYER_COLORS } from '../styles/mapColors.js';
import { buildFieldValues } from '../test/support/farmFixtures.js';
import { expect, goOffline, reloadPage, test } from './support/index.js';
import { getLegendEntries, selectLayer } from './support/map.js';
import { createPhotoFile, expectImage } from './support/photos.js';

const getPastInstant = (dayCount) => new Date(Date.now() - dayCount * 86_400_000).toISOString();
const getPastDate = (dayCount) => getPastInstant(dayCount).slice(0, 10);
const getFills = (scope, color) => scope.getByTestId('map-drawing').locator(`path[fill="${color}"]`);

/** Two fields of 1.21 ha, side by side, in the stages tillering and maturation. */
async function createLand(api) {
  const farm = await api.post('/farms', { name: 'Farm 1', centerLat: 9.5, centerLng: -69.2, timeZone: 'UTC' });
  const plot = await api.post('/plots', { farmId: farm.id, name: 'Plot 1' });
  const field = await api.post('/fields', buildFieldValues(plot, { plantingDate: getPastDate(60) }));
  const boundary = field.boundary.map(([lng, lat]) => [lng + 0.001, lat]);
  await api.post('/fields', buildFieldValues(plot, { name: 'Field 2', boundary, plantingDate: getPastDate(300) }));
  return { field, path: `/farms/${farm.id}/plots` };
}

async function tapShape(page, shape) {
  const { x, y, width, height } = await shape.boundingBox();
  await page.touchscreen.tap(x + width / 2, y + height / 2);
}

test('every layer draws the classes of its legend, offline', async ({ demo, openApp }) => {
  const page = await openApp({ role: 'technician', path: `/farms/${demo.farm}/plots` });
  await goOffline(page);
  for (const layerName of LAYER_NAMES) {
    await selectLayer(page, en.layers[layerName].title);
    await expect(page.getByRole('button', { name: `Map layer: ${en.layers[layerName].title}` })).toBeVisible();
    const entryCount = await getLegendEntries(page).count();
    expect(entryCount, layerName).toBeGreaterThan(1);
    const fills = Object.values(LAYER_COLORS[layerName]).map((color) => getFills(page, color));
    await expect(fills.reduce((union, fill) => union.or(fill))).toHaveCount(entryCount);
  }
});

test('a layer chosen in full screen survives a reload, and a legend class highlights its fields', async ({
  api,
  openApp,
}) => {
  const { field, path } = await createLand(api);
  const page = await openApp({ path });
  await expect(getLegendEntries(page)).toHaveText([/^Active2\.42\sha$/]);
  await page.getByRole('button', { name: 'Full-screen map', exact: true }).click();
  await selectLayer(page, 'Stage');
  await expect(getFills(page.getByRole('dialog'), LAYER_COLORS.stage.tillering)).toBeVisible();
  await page.getByRole('button', { name: 'Close full-screen map' }).click();
  await expect(getFills(page, LAYER_COLORS.stage.maturation)).toBeVisible();

  await reloadPage(page);
  await expect(getLegendEntries(page)).toHaveText([/^Tillering1\.21\sha$/, /^Maturation1\.21\sha$/]);
  await getLegendEntries(page).first().check();
  await expect(getFills(page, LAYER_COLORS.stage.maturation)).toHaveCount(0);
  await expect(getFills(page, LAYER_COLORS.stage.tillering)).toBeVisible();
  await getLegendEntries(page).first().uncheck();
  await expect(getFills(page, LAYER_COLORS.stage.maturation)).toBeVisible();
  await tapShape(page, getFills(page, LAYER_COLORS.stage.tillering));
  await expect(page).toHaveURL(new RegExp(`/fields/${field.id}$`));
});

test('the points of the last 30 days open their inspection or photo', async ({ api, openApp }) => {
  const { field, path } = await createLand(api);
  await api.post('/inspections', { fieldId: field.id, at: getPastInstant(40), lat: 9.5009, lng: -69.1991 });
  const inspection = await api.post('/inspections', {
    fieldId: field.id,
    at: getPastInstant(5),
    lat: 9.5002,
    lng: -69.1998,
  });
  await api.post('/inspections', { fieldId: field.id, at: getPastInstant(1) });
  const upload = new FormData();
  const photoValues = { inspectionId: inspection.id, takenAt: inspection.at, lat: 9.5008, lng: -69.1998 };
  for (const [name, value] of Object.entries(photoValues)) upload.set(name, value);
  upload.set('file', new Blob([(await createPhotoFile()).buffer], { type: 'image/jpeg' }), 'photo.jpg');
  await api.post('/photos', upload);

  const page = await openApp({ path });
  await page.getByRole('switch', { name: 'Inspections and photos' }).check();
  await tapShape(page, page.getByTestId('map-points-circle'));
  await expect(page).toHaveURL(new RegExp(`/inspections/${inspection.id}$`));
  await page.goBack();
  await reloadPage(page);
  await tapShape(page, page.getByTestId('map-points-square'));
  await expectImage(page.getByRole('dialog'));
});

test('a field charts its candelilla samples with the threshold and its applications', async ({ api, openApp }) => {
  const { field } = await createLand(api);
  const addSample = (dayCount, values) =>
    api.post('/inspections', {
      fieldId: field.id,
      at: getPastInstant(dayCount),
      candelilla: { stemsSampled: 50, damageGrade: 2, ...values },
    });
  await addSample(20, { stemsWithSpittle: 12, nymphs: 25, adultsPerTrap: 40 });
  await addSample(5, { stemsWithSpittle: 3, nymphs: 5 });
  const task = await api.post('/tasks', { fieldId: field.id, type: 'application', dueDate: getPastDate(18) });
  await api.post('/progress-entries', { taskId: task.id, date: getPastDate(17), ha: 1 });

  const page = await openApp({ role: 'technician', path: `/fields/${field.id}` });
  await expect(
    page.getByRole('img', { name: /^Incidence\. .*: 24\s?%; .*: 6\s?%\. Application, [^.]+$/ }),
  ).toBeVisible();
  await expect(page.getByText('20% threshold')).toBeVisible();
  await page.getByRole('radio', { name: 'Nymphs' }).click();
  await expect(page.getByRole('img', { name: /^Nymphs per stem\. .*: 0\.5.*: 0\.1/ })).toBeVisible();
  await expect(page.getByText('20% threshold')).toBeHidden();
  await page.getByRole('radio', { name: 'Adults' }).click();
  await expect(page.getByRole('img', { name: /^Adults per trap\. [^;]*: 40[^;]*$/ })).toBeVisible();
});
