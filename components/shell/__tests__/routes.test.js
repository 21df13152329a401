import { screen } from '@testing-library/react-native';
import { generateDemoData } from '../../../dev/demo/generateDemoData.js';
import { createFakeDevice } from '../../../dev/fakes/createFakeDevice.js';
import { fillRoute, listRoutes } from '../../../e2e/support/routes.js';
import en from '../../../locales/en/index.js';
import { buildRecords } from '../../../test/app/createTestServices.js';
import { renderApp } from '../../../test/app/renderApp.js';

const NOW = Date.parse('2027-03-10T15:00:00Z');
const MISSING_ID = '00000000-0000-4000-8000-000000000000';
const FAILURE_TITLES = [en.auth.crash.title, en.auth.unknownRoute.title, en.common.failure.title];

const { changes, exampleIds } = generateDemoData({ now: NOW, size: 'small' });
const missingIds = Object.fromEntries(Object.keys(exampleIds).map((typeName) => [typeName, MISSING_ID]));
const routes = listRoutes();
let builtRecords;

beforeAll(async () => {
  builtRecords = await buildRecords({ changes, role: 'owner', now: NOW });
});

function expectScreen(absentTitles) {
  expect(screen.getAllByRole('heading').length).toBeGreaterThan(0);
  expect(absentTitles.filter((title) => screen.queryByText(title))).toEqual([]);
}

test.each(routes)('$pattern renders with demo data', async ({ pattern, isSignedOut }) => {
  const href = fillRoute(pattern, exampleIds);
  const device = createFakeDevice({ clock: { now: () => NOW } });
  const { getHref } = await renderApp(href, { device, builtRecords, role: isSignedOut ? null : 'owner' });

  // An index route may redirect to a path below it.
  expect(getHref()).toContain(href);
  expectScreen([...FAILURE_TITLES, en.common.notFound.title]);
});

test.each(routes.filter(({ isSignedOut }) => !isSignedOut))('$pattern renders with no records', async ({ pattern }) => {
  await renderApp(fillRoute(pattern, missingIds));
  expectScreen(FAILURE_TITLES);
});
