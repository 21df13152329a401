import { act, fireEvent, screen } from '@testing-library/react-native';
import { createPreferencesStore } from '../../../services/preferences/createPreferencesStore.js';
import { selectLanguage } from '../../../services/preferences/selectLanguage.js';
import { renderWithProviders } from '../../../test/app/renderWithProviders.js';
import { MembersScreen } from '../../members/ui/MembersScreen.js';
import { SettingsScreen } from '../ui/SettingsScreen.js';

const pressControl = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));

test.each([
  [['es'], 'es'],
  [['pt', 'es', 'en'], 'es'],
  [['fr'], 'en'],
])('device languages %j start the app in %s', (languageCodes, expected) => {
  expect(selectLanguage(languageCodes.map((languageCode) => ({ languageCode })))).toBe(expected);
});

test('language and theme apply at once and persist', async () => {
  const { device } = await renderWithProviders(<SettingsScreen />);
  act(() => device.network.setConnected(false));
  await pressControl('radio', 'Español');
  await pressControl('radio', 'Oscuro');

  const preferencesStore = createPreferencesStore(device);
  await preferencesStore.persist.rehydrate();
  expect(preferencesStore.getState()).toMatchObject({ chosenLanguage: 'es', themePreference: 'dark' });
});

test('an owner renames the organisation offline', async () => {
  const { store } = await renderWithProviders(<SettingsScreen />);
  await pressControl('button', /Test organisation/);
  fireEvent.changeText(screen.getByLabelText('Organisation name'), ' Central Azucarero ');
  await pressControl('button', 'Save');

  expect(await screen.findByText('Central Azucarero')).toBeOnTheScreen();
  expect(store.state.getState().pendingCount).toBe(1);
});

test('a technician sees the members and cannot change them', async () => {
  await renderWithProviders(<MembersScreen />, { role: 'technician' });
  expect(screen.getByText('Test owner')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Invite|Test owner/ })).toBeNull();
});

test('offline, the members screen says that changes need a connection', async () => {
  const { device } = await renderWithProviders(<MembersScreen />);
  act(() => device.network.setConnected(false));
  expect(screen.getByText(/need a connection/)).toBeOnTheScreen();
});
