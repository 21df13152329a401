import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../../../dev/fakes/createFakeDevice.js';
import { createSampleChanges } from '../../../server/test/support/sampleRecords.js';
import { renderApp } from '../../../test/app/renderApp.js';

const { ids, changes } = createSampleChanges(['farm', 'plot', 'field', 'alert']);

test('the tap that launches the app opens its alert', async () => {
  const device = createFakeDevice();
  device.notifications.subscribeToTaps = (listener) => listener(`/alerts?alertId=${ids.alert}`);
  await renderApp('/', { device, changes });
  expect(await screen.findByText('From your notification')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Acknowledge: Field 0' })).toBeOnTheScreen();
});

test('permission is requested only when the user turns notifications on, and a refusal leaves alerts visible', async () => {
  const device = createFakeDevice();
  device.notifications.setPermission('undetermined', 'denied');
  await renderApp(`/farms/${ids.farm}/alerts`, { device, changes });
  expect(await device.notifications.getPermission()).toBe('undetermined');

  fireEvent.press(await screen.findByText('Turn on'));
  await waitFor(() => expect(screen.queryByText('Turn on')).not.toBeOnTheScreen());
  expect(await device.notifications.getPermission()).toBe('denied');
  expect(screen.getByText('No monitoring')).toBeOnTheScreen();
});
