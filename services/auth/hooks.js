import { canWrite } from '@zafral/domain/records/permissions.js';
import { useContext } from 'react';
import { useStore } from 'zustand';
import { SessionContext, SessionManagerContext } from './contexts.js';

export const useSessionManager = () => useContext(SessionManagerContext);

/** Returns the session manager's state, signed in or not. */
export const useSessionState = () => useStore(useSessionManager().state);

/** Returns `{member, organization, httpClient, forecastCache, getToken, signOut}`. */
export function useSession() {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession requires a SignedInProvider ancestor');
  return session;
}

export const useHttpClient = () => useSession().httpClient;

/** Returns whether the signed-in member may apply `operation` ('create', 'update' or 'delete'). */
export function useCanWrite(typeName, operation, record) {
  const { member } = useSession();
  return canWrite({ memberId: member.id, role: member.role }, typeName, operation, record);
}
