import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createSignedInServices } from '../../../test/app/createTestServices.js';
import { renderApp, waitForNavigation } from '../../../test/app/renderApp.js';
import { parseReturnHref } from '../../auth/parseReturnHref.js';

test('a deep link leads through sign-in and back', async () => {
  const { sessionManager, getHref } = await renderApp('/members?source=mail', { role: null });
  expect(getHref()).toBe('/sign-in?next=%2Fmembers%3Fsource%3Dmail');

  const { member, organization } = await createSignedInServices();
  await act(() => sessionManager.startSession({ token: 'token', member, organization }));
  expect(getHref()).toBe('/members?source=mail');
});

test('the address survives a handover to another tab and back', async () => {
  const { sessionManager, getHref } = await renderApp('/settings');
  await act(async () => router.push('/members?source=mail'));
  await act(sessionManager.suspend);
  expect(screen.getByText('Zafral is open in another tab')).toBeOnTheScreen();

  await act(sessionManager.restore);
  expect(getHref()).toBe('/members?source=mail');
  expect(screen.getByText('Test supervisor')).toBeOnTheScreen();
});

test('a screen that throws offers a retry and the way home', async () => {
  const { store, getHref } = await renderApp('/settings');
  const { getRecords } = store;
  store.getRecords = (typeName, where) => {
    if (typeName === 'member') throw new Error('Render failure');
    return getRecords(typeName, where);
  };
  await act(async () => router.push('/members'));
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(console.error).toHaveBeenCalled();
  console.error.mockClear();

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Go to Home' })));
  expect(getHref()).toBe('/');
  expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});

test('a form that was left during its save does not navigate again', async () => {
  const { store, getHref } = await renderApp('/settings');
  const { save } = store;
  let finishWrite;
  store.save = (changes) => new Promise((resolve) => (finishWrite = resolve)).then(() => save(changes));
  await act(async () => router.push('/crews/new'));
  const nameInput = await screen.findByLabelText('Name');
  await act(async () => fireEvent.changeText(nameInput, 'Crew 1'));
  await act(async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  });

  await act(async () => router.back());
  await act(async () => finishWrite());
  await waitForNavigation();
  expect(store.getRecords('crew')).toMatchObject([{ name: 'Crew 1' }]);
  expect(getHref()).toBe('/settings');
});

test('an unknown address offers the way home', async () => {
  await renderApp('/no/such/page');
  expect(screen.getByRole('button', { name: 'Go to Home' })).toBeOnTheScreen();
});

test.each(['https://other.test', '//other.test', '/\\other.test', '/\t/other.test', 'members', undefined])(
  'the return address %j is ignored',
  (next) => {
    expect(parseReturnHref(next)).toBeNull();
  },
);
