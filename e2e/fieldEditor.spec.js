import { createLocalProjection } from '@zafral/domain/geometry/projection.js';
import { formatCoordinates } from '@zafral/domain/input/parseCoordinatesInput.js';
import { test as baseTest, expect, getScreen, goOffline, loadPath, reloadPage } from './support/index.js';
import { getMap } from './support/map.js';

const CENTER = [-69.2, 9.55];
const { toPosition } = createLocalProjection(CENTER);
/** Builds a ring from "east,north" pairs in metres from CENTER. */
const createRing = (text) => text.split(' ').map((pair) => toPosition(pair.split(',').map(Number)));

const test = baseTest.extend({
  plot: async ({ api }, use) => {
    const farm = await api.post('/farms', { name: 'River farm', centerLng: CENTER[0], centerLat: CENTER[1] });
    await use(await api.post('/plots', { farmId: farm.id, name: 'North' }));
  },
});

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const getSummary = (page) => page.getByTestId('boundary-summary');

async function saveNewField(page) {
  await pressButton(page, 'Continue');
  await page.getByLabel('Field name').fill('T-1');
  await page.getByLabel('Row spacing').fill('1,5');
  await page.getByLabel('Planting date').fill('2024-03-01');
  await expect(page.getByText('March 1, 2024')).toBeVisible();
  await pressButton(page, 'Save');
}

test('a 100 m square drawn on the grid saves as 1.00 ha and appears on the farm map', async ({
  openApp,
  api,
  plot,
}) => {
  const page = await openApp({ path: `/fields/new?plotId=${plot.id}` });
  await page.getByRole('switch', { name: 'Snap to grid' }).click();
  const map = await getMap(page);
  const { width: barPx } = await page.getByTestId('map-scale-bar').boundingBox();
  const sidePx = (barPx * 100) / parseInt(await map.scale.innerText(), 10);
  await map.tap([-60, -30], [sidePx - 58, -33], [sidePx - 62, sidePx - 28], [-57, sidePx - 31]);
  await expect(getSummary(page)).toContainText('1.00 ha');
  await expect(page.getByTestId('map-drawing').getByText(/^100\sm$/)).toHaveCount(4);
  await saveNewField(page);

  await expect.poll(() => api.list('/fields')).toMatchObject([{ name: 'T-1', areaHa: 1, rowSpacingM: 1.5 }]);
  await loadPath(page, `/farms/${plot.farmId}/plots`);
  await expect(page.getByTestId('map-drawing').getByText('T-1').last()).toBeVisible();
  await (await getMap(page)).tap([0, 0]);
  await expect(page.getByRole('heading', { name: 'T-1', level: 1 })).toBeVisible();
});

test('a bow-tie shows where its edges cross and is not saved', async ({ openApp, api, plot }) => {
  const page = await openApp({ path: `/fields/new?plotId=${plot.id}` });
  await (await getMap(page)).tap([-80, -80], [60, 60], [60, -80], [-80, 60]);
  await saveNewField(page);

  await expect(getScreen(page).getByRole('alert')).toContainText('The edges cross');
  await expect(page.getByTestId('boundary-defect')).toBeVisible();
  await loadPath(page, `/plots/${plot.id}`);
  await expect(page.getByText('T-1')).toHaveCount(0);
  expect(await api.list('/fields')).toEqual([]);
});

test('a GPS walk skips bad fixes, and its vertices come back after a reload offline', async ({ openApp, plot }) => {
  const createFix = (meters, accuracy = 3) => ({
    longitude: toPosition(meters)[0],
    latitude: toPosition(meters)[1],
    accuracy,
  });
  const page = await openApp({
    path: `/fields/new?plotId=${plot.id}`,
    permissions: ['geolocation'],
    geolocation: createFix([0, 0]),
  });
  const walkTo = (meters, accuracy) => page.context().setGeolocation(createFix(meters, accuracy));
  await goOffline(page);
  await page.getByRole('switch', { name: 'GPS walk' }).click();
  await pressButton(page, 'Start walking');
  await expect(getSummary(page)).toHaveText('1 point');
  await walkTo([100, 0]);
  await expect(getSummary(page)).toHaveText('2 points');
  await walkTo([160, 60], 45);
  await expect(page.getByText('Weak GPS')).toBeVisible();
  await walkTo([101, 1], 4);
  await expect(page.getByText('GPS ±4 m')).toBeVisible();
  await expect(getSummary(page)).toHaveText('2 points');

  await reloadPage(page);
  await expect(getSummary(page)).toHaveText('2 points');
  await page.getByRole('switch', { name: 'GPS walk' }).click();
  await pressButton(page, 'Continue walking');
  await walkTo([100, 200]);
  await expect(getSummary(page)).toContainText('3 points');
  await walkTo([0, 200]);
  await expect(getSummary(page)).toContainText('2.00 ha');
});

test('vertices are dragged, inserted, removed, placed by crosshair and undone', async ({ openApp, plot }) => {
  const page = await openApp({ path: `/fields/new?plotId=${plot.id}` });
  const map = await getMap(page);
  await map.tap([-80, -80], [60, -80], [60, 60], [-80, 60]);
  await expect(getSummary(page)).toContainText('4 points');
  const initialSummary = await getSummary(page).textContent();

  await map.swipe([
    [-80, -80],
    [-30, -30],
  ]);
  await expect(getSummary(page)).not.toHaveText(initialSummary);
  await expect(getSummary(page)).toContainText('4 points');
  await pressButton(page, 'Undo');
  await expect(getSummary(page)).toHaveText(initialSummary);

  await map.tap([-10, -80]);
  await expect(getSummary(page)).toContainText('5 points');
  await pressButton(page, 'Remove point');
  await expect(getSummary(page)).toHaveText(initialSummary);

  await page.getByRole('switch', { name: 'Crosshair' }).click();
  await map.swipe([
    [-120, 0],
    [20, 0],
  ]);
  await pressButton(page, 'Add point here');
  await expect(getSummary(page)).toContainText('5 points');
  expect(parseFloat(await getSummary(page).textContent())).toBeGreaterThan(parseFloat(initialSummary));
});

test('an edit keeps holes, adds a typed part, and saves beyond 20 km with a warning', async ({
  openApp,
  api,
  plot,
}) => {
  const geometry = {
    boundary: createRing('0,0 200,0 200,100 0,100'),
    innerRings: [createRing('25,25 75,25 75,75 25,75')],
  };
  const field = await api.post('/fields', {
    plotId: plot.id,
    name: 'T-2',
    rowSpacingM: 1.5,
    plantingDate: '2024-03-01',
    ...geometry,
  });
  const page = await openApp({ path: `/fields/${field.id}/edit` });
  await pressButton(page, 'More drawing tools');
  await pressButton(page, 'Add a separate part');
  await pressButton(page, 'Type coordinates');
  await page
    .getByLabel('Latitude, longitude')
    .fill(createRing('21000,0 21100,0 21100,100 21000,100').map(formatCoordinates).join('\n'));
  await pressButton(page, 'Add points');
  await expect(page.getByText('more than 20 km from the farm centre')).toBeVisible();
  await pressButton(page, 'Save');
  await expect.poll(() => api.get(`/fields/${field.id}`)).toMatchObject({ ...geometry, areaHa: 2.75 });
});
