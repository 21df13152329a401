import { expect } from '@playwright/test';
import { findLabelPosition } from '@zafral/domain/geometry/center.js';
import { getScreen, goOffline, goOnline, loadPath, reloadPage } from './app.js';
import { test as baseTest } from './fixtures.js';
import { choosePhotos, createPhotoFile, expectImage } from './photos.js';

export const getButton = (page, name) => page.getByRole('button', { name, exact: true });
export const getInput = (page, name) => page.getByRole('textbox', { name, exact: true });
export const getFormPath = (field) => `/inspections/new?fieldId=${field.id}`;

/** Creates a farm centred on `[lng, lat]` with one plot. Resolves to a function that posts a field in that plot. */
export async function createFieldFactory(api, [centerLng, centerLat]) {
  const farm = await api.post('/farms', { name: 'La Vega', centerLat, centerLng, timeZone: 'America/Bogota' });
  const plot = await api.post('/plots', { farmId: farm.id, name: 'Norte' });
  return (values) => api.post('/fields', { plotId: plot.id, rowSpacingM: 1.5, plantingDate: '2024-01-10', ...values });
}

export const test = baseTest.extend({
  field: async ({ api }, use) => {
    const boundary = [
      [-76.3, 3.5],
      [-76.298, 3.5],
      [-76.298, 3.502],
      [-76.3, 3.502],
    ];
    const postField = await createFieldFactory(api, boundary[0]);
    await use(await postField({ name: '12', boundary }));
  },
});

/** Returns the context options of a device that stands in `field`. */
export function locateInField(field) {
  const [longitude, latitude] = findLabelPosition(field);
  return { permissions: ['geolocation'], geolocation: { latitude, longitude, accuracy: 4 } };
}

export async function saveInspection(page) {
  await getButton(page, 'Save').click();
  await expect(page.getByText('Inspection saved')).toBeVisible();
}

export async function waitForRecords(api, collectionPath, expectedCount) {
  await expect.poll(async () => (await api.list(collectionPath)).length).toBe(expectedCount);
  return api.list(collectionPath);
}

/** A technician inspects `field` offline with a photo, reloads and reconnects; the owner sees both on another device. */
export async function runOfflineInspection({ api, openApp, field }) {
  const location = locateInField(field);
  const page = await openApp({ role: 'technician', path: '/inspections/new', ...location });
  await goOffline(page);
  await reloadPage(page);
  await expect(page.getByText(`You are in field ${field.name}`)).toBeVisible();
  await choosePhotos(page, 'Camera', await createPhotoFile());
  await getInput(page, 'Photo 1 caption').fill('Spittle at the base');
  await getInput(page, 'Notes').fill('Worst by the canal');
  await saveInspection(page);

  await loadPath(page, `/fields/${field.id}`);
  await page
    .getByRole('button', { name: /^Inspection/ })
    .last()
    .click();
  await expect(getScreen(page).getByText('Saved on this device')).toBeVisible();
  await expect(getScreen(page).getByText('Pending')).toBeVisible();
  await expectImage(getButton(page, 'Open photo 1'));
  expect(await api.list('/inspections')).toEqual([]);

  await goOnline(page);
  await expect(getScreen(page).getByText('Uploaded')).toBeVisible();
  await expect(getScreen(page).getByText('Synced')).toBeVisible();
  const position = { lat: location.geolocation.latitude, lng: location.geolocation.longitude };
  const inspections = await api.list('/inspections');
  expect(inspections).toMatchObject([{ fieldId: field.id, accuracyM: 4, ...position }]);
  expect(await api.list('/photos')).toMatchObject([position]);

  const ownerPage = await openApp({ path: `/inspections/${inspections[0].id}` });
  await expect(ownerPage.getByText('Worst by the canal')).toBeVisible();
  await expect(ownerPage.getByText('Spittle at the base')).toBeVisible();
  await getButton(ownerPage, 'Open photo 1').click();
  await expectImage(ownerPage.getByRole('dialog'), 800);
  return ownerPage;
}
