import { act, screen } from '@testing-library/react-native';
import { createSignedInServices } from '../../../test/app/createTestServices.js';
import { renderApp } from '../../../test/app/renderApp.js';
import { parseReturnHref } from '../../auth/parseReturnHref.js';

test('a deep link leads through sign-in and back', async () => {
  const { sessionManager, getHref } = await renderApp('/members?source=mail', { role: null });
  expect(getHref()).toBe('/sign-in?next=%2Fmembers%3Fsource%3Dmail');

  const { member, organization } = await createSignedInServices();
  await act(() => sessionManager.startSession({ token: 'token', member, organization }));
  expect(getHref()).toBe('/members?source=mail');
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
