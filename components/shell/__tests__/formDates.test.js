import { screen } from '@testing-library/react-native';
import { generateDemoData } from '../../../dev/demo/generateDemoData.js';
import { createFakeDevice } from '../../../dev/fakes/createFakeDevice.js';
import { fillRoute } from '../../../e2e/support/routes.js';
import { renderApp } from '../../../test/app/renderApp.js';

const NOW = Date.parse('2027-03-10T21:00:00-05:00');

const demoData = generateDemoData({ now: NOW, size: 'small' });
const changes = demoData.changes.map((change) =>
  change.recordType === 'farm' ? { ...change, record: { ...change.record, timeZone: 'America/Bogota' } } : change,
);

test.each([
  '/inspections/new?fieldId=[fieldId]',
  '/tasks/new?fieldId=[fieldId]',
  '/tasks/new',
  '/tasks/[taskId]/progress',
  '/machine-logs/new',
  '/fields/[fieldId]/estimate',
  '/deliveries/new?frontId=[frontId]',
  '/farms/[farmId]/summary',
])("%s, opened at 21:00 in UTC-5, proposes the farm's date", async (pattern) => {
  const device = createFakeDevice({ clock: { now: () => NOW } });
  await renderApp(fillRoute(pattern, demoData.exampleIds), { device, changes });

  expect(await screen.findByRole('button', { name: /: Mar 10, 2027$/ })).toBeOnTheScreen();
});
