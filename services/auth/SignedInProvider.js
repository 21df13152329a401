import { useMemo } from 'react';
import { useRecord } from '../records/hooks.js';
import { RecordsProvider } from '../records/RecordsProvider.js';
import { SessionContext } from './contexts.js';
import { useSessionManager } from './hooks.js';

/** Lays the synced member and organization records over the stored account, so a role change applies at once. */
function LiveSessionProvider({ account, services: { httpClient, forecastCache }, children }) {
  const { signOut, getToken } = useSessionManager();
  const syncedMember = useRecord('member', account.member.id);
  const syncedOrganization = useRecord('organization', account.organization.id);

  const session = useMemo(
    () => ({
      member: { ...account.member, ...syncedMember },
      organization: { ...account.organization, ...syncedOrganization },
      httpClient,
      forecastCache,
      getToken,
      signOut,
    }),
    [account, syncedMember, syncedOrganization, httpClient, forecastCache, getToken, signOut],
  );
  return <SessionContext value={session}>{children}</SessionContext>;
}

/** Provides the record hooks and `useSession`. `account` and `services` come from the session manager's state. */
export function SignedInProvider({ account, services, children }) {
  return (
    <RecordsProvider store={services.store} syncEngine={services.syncEngine}>
      <LiveSessionProvider account={account} services={services}>
        {children}
      </LiveSessionProvider>
    </RecordsProvider>
  );
}
