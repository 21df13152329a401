import { act, cleanup, render } from '@testing-library/react-native';
import { AppProviders } from '../../components/shell/ui/AppProviders.js';
import { useSessionState } from '../../services/auth/hooks.js';
import { SignedInProvider } from '../../services/auth/SignedInProvider.js';
import { addCleanup } from './cleanups.js';
import { createSignedInServices } from './createTestServices.js';

function SignedInOnly({ children }) {
  const { account, services } = useSessionState();
  return (
    services && (
      <SignedInProvider account={account} services={services}>
        {children}
      </SignedInProvider>
    )
  );
}

/**
 * Renders `ui`, an element or a function of the services, without a navigator: signed in, on a real in-memory store,
 * a fake device and no network. Takes the options of `createSignedInServices` and resolves to its result.
 */
export async function renderWithProviders(ui, options) {
  const services = await createSignedInServices(options);
  function Providers({ children }) {
    return (
      <AppProviders appServices={services}>
        <SignedInOnly>{children}</SignedInOnly>
      </AppProviders>
    );
  }
  render(typeof ui === 'function' ? ui(services) : ui, { wrapper: Providers });
  addCleanup(cleanup);
  await act(async () => {});
  return services;
}
