import { expect, goOffline, reloadPage, test } from './support/index.js';
import { getMap } from './support/map.js';

test("a farm takes pasted coordinates and the device's time zone, and is deleted by typing its name", async ({
  openApp,
  api,
}) => {
  const page = await openApp({ path: '/farms/new', timezoneId: 'America/Guatemala' });
  await page.getByLabel('Farm name').fill('River farm');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Set the farm centre')).toBeVisible();
  await page.getByLabel('Latitude, longitude').fill(`14°15'00"N 90°45'00"O`);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect
    .poll(() => api.list('/farms'))
    .toMatchObject([{ centerLat: 14.25, centerLng: -90.75, timeZone: 'America/Guatemala' }]);

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Edit farm' }).click();
  await page.getByRole('button', { name: 'Delete farm' }).click();
  await page.getByLabel('Type “River farm” to confirm').fill('River farm');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('Create your first farm').first()).toBeVisible();
  await expect.poll(() => api.list('/farms')).toEqual([]);
});

test('the map has its tiles offline, and zooms by pinch, wheel, keyboard and button', async ({ openApp }) => {
  const page = await openApp({ path: '/farms/new' });
  await goOffline(page);
  await reloadPage(page);
  await expect(page.getByTestId('map-tiles-land').locator('path').first()).toBeAttached();

  const map = await getMap(page);
  const getScaleKm = async () => Number((await map.scale.innerText()).replace(/\D/g, ''));
  const zoomActions = [
    () =>
      map.swipe(
        [
          [-20, 0],
          [-100, 0],
        ],
        [
          [20, 0],
          [100, 0],
        ],
      ),
    () => map.surface.hover().then(() => page.mouse.wheel(0, -480)),
    () => map.surface.pressSequentially('++'),
    () => page.getByRole('button', { name: 'Zoom in' }).dblclick(),
  ];
  for (const zoomIn of zoomActions) {
    const previousScaleKm = await getScaleKm();
    await zoomIn();
    await expect.poll(getScaleKm).toBeLessThan(previousScaleKm);
  }
});
