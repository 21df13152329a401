import { act, cleanup, render } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { ExpoRoot } from 'expo-router';
import { AppProviders } from '../../components/shell/ui/AppProviders.js';
import { RootNavigator } from '../../components/shell/ui/RootNavigator.js';
import { useCurrentHref } from '../../components/shell/hooks/useCurrentHref.js';
import { useEffect } from 'react';
import { addCleanup } from './cleanups.js';
import { createSignedInServices, createTestServices } from './createTestServices.js';

const routeModules = getMockContext('app');

/** A form navigates two frames after its save. The router is global, so a later navigation would reach the next test. */
export const waitForNavigation = () =>
  act(async () => {
    for (let frameIndex = 0; frameIndex < 4; frameIndex += 1) await new Promise(requestAnimationFrame);
  });

function HrefReporter({ onChange }) {
  const href = useCurrentHref();
  useEffect(() => {
    onChange(href);
  }, [href, onChange]);
  return null;
}

/**
 * Renders the whole app at `href`, a path or a function of the services. Only the root layout is replaced, to hand in
 * the services of `createSignedInServices`; `role: null` starts signed out. Resolves to them, with `getHref()`.
 */
export async function renderApp(href, options = {}) {
  const services = await (options.role === null ? createTestServices(options) : createSignedInServices(options));
  const reportHref = jest.fn();

  function RootLayout() {
    return (
      <AppProviders appServices={services}>
        <HrefReporter onChange={reportHref} />
        <RootNavigator />
      </AppProviders>
    );
  }
  const loadRoute = (file) => (file === './_layout.js' ? { default: RootLayout } : routeModules(file));
  loadRoute.keys = routeModules.keys;

  render(<ExpoRoot context={loadRoute} location={typeof href === 'function' ? href(services) : href} />);
  addCleanup(cleanup);
  addCleanup(waitForNavigation);
  await act(async () => {});
  return { ...services, getHref: () => reportHref.mock.lastCall[0] };
}
