import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { expect, getScreen, goOffline, loadPath, reloadPage } from './support/index.js';
import {
  createFieldFactory,
  getButton,
  getFormPath,
  getInput,
  locateInField,
  runOfflineInspection,
  saveInspection,
  test,
  waitForRecords,
} from './support/inspections.js';
import { choosePhotos, createPhotoFile, expectImage } from './support/photos.js';

test('12 of 50 stems with spittle show 24% and flag the field, in three taps', async ({ api, field, openApp }) => {
  const page = await openApp({ role: 'technician', path: getFormPath(field) });
  await page.getByRole('button', { name: /^Candelilla/ }).click();
  await expect(getInput(page, 'Stems sampled')).toBeFocused();
  await page.keyboard.type('50\n12\n30', { delay: 30 });
  await page.getByRole('radio', { name: /^2: / }).click();
  for (const text of ['24%', '0.6', 'Pest high']) await expect(page.getByText(text, { exact: true })).toBeVisible();
  await saveInspection(page);

  await expect(page).toHaveURL(new RegExp(`/fields/${field.id}$`));
  await expect(getScreen(page).getByText('Pest high').first()).toBeVisible();
  const [{ candelilla }] = await waitForRecords(api, '/inspections', 1);
  expect(candelilla).toEqual({
    stemsSampled: 50,
    stemsWithSpittle: 12,
    nymphs: 30,
    adultsPerTrap: null,
    damageGrade: 2,
  });
  expect((await api.get(`/fields/${field.id}`)).pestHigh).toBe(true);
});

test('60 stems with spittle out of 50 block the save until either count is corrected', async ({
  api,
  field,
  openApp,
}) => {
  const page = await openApp({ role: 'technician', path: getFormPath(field) });
  await page.getByRole('button', { name: /^Candelilla/ }).click();
  await getInput(page, 'Stems sampled').fill('50');
  await getInput(page, 'Stems with spittle').fill('60');
  await page.getByRole('radio', { name: /^2: / }).click();
  await getButton(page, 'Save').click();
  const errorMessage = page.getByText('Stems with spittle cannot be more than stems sampled.');
  await expect(errorMessage).toBeInViewport();

  await getInput(page, 'Stems sampled').fill('100');
  await expect(errorMessage).toBeHidden();
  await saveInspection(page);
  expect(await waitForRecords(api, '/inspections', 1)).toMatchObject([
    { candelilla: { stemsSampled: 100, nymphs: 0 }, lat: null },
  ]);
});

test('an offline inspection with a photo reaches the owner, who can then view it offline', async ({
  api,
  field,
  openApp,
}) => {
  const ownerPage = await runOfflineInspection({ api, field, openApp });
  await goOffline(ownerPage);
  await reloadPage(ownerPage);
  await getButton(ownerPage, 'Open photo 1').click();
  await expectImage(ownerPage.getByRole('dialog'), 800);
});

test('a 12-megapixel photo uploads upright, at 2,048 pixels and under 600 KB', async ({
  accounts,
  api,
  field,
  openApp,
  request,
}) => {
  const page = await openApp({ path: getFormPath(field) });
  await choosePhotos(page, 'Camera', await createPhotoFile({ width: 4032, height: 3024, orientation: 6 }));
  await expectImage(getButton(page, 'Open photo 1'));
  await saveInspection(page);

  const [photo] = await waitForRecords(api, '/photos', 1);
  const response = await request.get(`/photos/${photo.id}/file`, {
    headers: { Authorization: `Bearer ${accounts.owner.token}` },
  });
  const bytes = await response.body();
  expect(bytes.byteLength).toBeLessThan(600_000);
  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 1536, height: 2048 });
});

test('gallery photos with one name survive a reload in the draft, each with its own or the device’s tags', async ({
  api,
  field,
  openApp,
}) => {
  const createTaggedFile = (GPSLatitude, GPSLongitude) =>
    createPhotoFile({
      exif: {
        IFD2: { DateTimeOriginal: '2025:03:03 21:30:00' },
        IFD3: { GPSLatitudeRef: 'S', GPSLatitude, GPSLongitudeRef: 'W', GPSLongitude },
      },
    });
  const location = locateInField(field);
  const page = await openApp({ role: 'technician', path: getFormPath(field), ...location });
  await expect(page.getByText('You are in field 12')).toBeVisible();
  await choosePhotos(page, 'Gallery', [
    await createTaggedFile('21/1 30/1 0/1', '46/1 15/1 0/1'),
    { name: 'IMG_0001.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') },
    await createTaggedFile('0/1 0/1 0/1', '0/1 0/1 0/1'),
  ]);
  await expect(page.getByText('That file could not be read as a photo.')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeEnabled();

  await reloadPage(page);
  await expectImage(getButton(page, 'Open photo 2'));
  await saveInspection(page);
  const photos = await waitForRecords(api, '/photos', 2);
  expect(photos.sort((first, second) => first.lat - second.lat)).toMatchObject([
    { lat: -21.5, lng: -46.25, takenAt: '2025-03-04T02:30:00.000Z' },
    { lat: location.geolocation.latitude, lng: location.geolocation.longitude },
  ]);
});

test('only the author or an owner edits an inspection, its photos included, and deletes it', async ({
  api,
  field,
  openApp,
}) => {
  const inspection = await api.post('/inspections', { fieldId: field.id, at: '2025-03-03T15:00:00Z' });
  const detailPath = `/inspections/${inspection.id}`;
  const technicianPage = await openApp({ role: 'technician', path: detailPath });
  await expect(technicianPage.getByText('No GPS')).toBeVisible();
  await expect(technicianPage.getByRole('button', { name: /(Edit|Delete) inspection/ })).toHaveCount(0);
  await loadPath(technicianPage, `${detailPath}/edit`);
  await expect(technicianPage.getByText('You cannot edit this inspection')).toBeVisible();

  const page = await openApp({ path: `${detailPath}/edit` });
  await choosePhotos(page, 'Gallery', [await createPhotoFile(), await createPhotoFile()]);
  await expectImage(getButton(page, 'Open photo 2'));
  await saveInspection(page);
  await expect(page.getByText('Uploaded')).toHaveCount(2);

  await getButton(page, 'Edit inspection').click();
  await getButton(page, 'Remove photo 1').click();
  await getButton(page, 'Remove').click();
  await getInput(page, 'Photo 1 caption').fill('Kept');
  await saveInspection(page);
  await expect.poll(() => api.list('/photos')).toMatchObject([{ caption: 'Kept' }]);
  expect((await api.get(detailPath)).at).toBe(inspection.at);

  await getButton(page, 'Delete inspection').click();
  await getButton(page, 'Delete').click();
  await waitForRecords(api, '/inspections', 0);
  expect(await api.list('/photos')).toEqual([]);
});

test('264 real fields have their reference areas, and one is inspected offline', async ({ api, openApp }) => {
  const { FIELD_DATA_DIR } = process.env;
  test.skip(!FIELD_DATA_DIR, 'FIELD_DATA_DIR is not set.');
  const fileName = 'cane_br_monte_alegre.geojson';
  const readDataFile = (name) => readFile(path.join(FIELD_DATA_DIR, name), 'utf8');
  const { features } = JSON.parse(await readDataFile(fileName));
  const [header, ...rows] = (await readDataFile('reference_areas.tsv')).split('\n').map((line) => line.split('\t'));
  const expectedAreasHa = rows
    .filter(([file]) => file === fileName)
    .map((row) => Math.round(row[header.indexOf('wgs84_m2')] / 100) / 100);

  const postField = await createFieldFactory(api, features[0].geometry.coordinates[0][0]);
  const fields = [];
  for (const [index, { geometry }] of features.entries()) {
    const [boundary, ...innerRings] = geometry.coordinates;
    fields.push(await postField({ name: String(index + 1), boundary, innerRings }));
  }
  expect(fields).toHaveLength(264);
  expect(fields.map(({ areaHa }) => areaHa)).toEqual(expectedAreasHa);

  await runOfflineInspection({ api, openApp, field: fields.find(({ innerRings }) => innerRings.length > 0) });
});

test('a thumbnail that loads during the press still opens its photo', async ({ api, demo, openApp }) => {
  const [photo] = await api.list(`/photos?farmId=${demo.farm}`);
  const page = await openApp({ role: 'owner' });
  const heldRoutes = [];
  await page.context().route(/size=thumbnail/, (route) => heldRoutes.push(route));
  await loadPath(page, `/inspections/${photo.inspectionId}`);
  const thumbnail = getButton(page, 'Open photo 1');
  await thumbnail.hover();
  await page.mouse.down();
  await expect.poll(() => heldRoutes.length).toBe(await page.getByRole('button', { name: /^Open photo/ }).count());
  await Promise.all(heldRoutes.map((route) => route.continue()));
  await expectImage(thumbnail);
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toBeVisible();
});
