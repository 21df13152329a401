import { createStore } from 'zustand/vanilla';
import { createMutex } from '../../db/mutex.js';
import { deleteAccount, postLogout } from '../api/accountApi.js';
import { createSessionStorage } from './createSessionStorage.js';
import { openMemberServices } from './openMemberServices.js';

const DELETION_REQUESTED_KEY = 'isAccountDeletionRequested';
const INITIAL_STATE = { status: 'loading', account: null, services: null, endedSession: null, error: null };

/**
 * Owns the session's life cycle. `createClient({getToken, onUnauthorized})` returns an HTTP client.
 *
 * `state.status` is 'loading', 'signedOut', 'signedIn', 'suspended' or 'failed' (with `error`). While signed in,
 * `account` is `{member, organization}` and `services` holds the store, the sync engine and the HTTP client. Afterwards,
 * `endedSession` is `{reason: 'signOut' | 'unauthorized', email}`. Transitions run one at a time.
 */
export function createSessionManager({ device, createClient }) {
  const sessionStorage = createSessionStorage(device);
  const state = createStore(() => INITIAL_STATE);
  const runExclusively = createMutex();
  let activeClient = null;

  const replaceState = (values) => state.setState({ ...INITIAL_STATE, ...values });

  const runTransition = (transition) =>
    runExclusively(transition).catch((error) => state.setState({ status: 'failed', error }));

  async function openSession({ member, organization }) {
    const httpClient = createClient({
      // A request that outlives its session must not carry the next member's token.
      getToken: () => (activeClient === httpClient ? sessionStorage.getToken() : null),
      onUnauthorized: (token) => activeClient === httpClient && expireSession(token),
    });
    activeClient = httpClient;
    const services = await openMemberServices({ device, member, httpClient });
    replaceState({ status: 'signedIn', account: { member, organization }, services });
  }

  /** Unmounts the signed-in screens, which saves their drafts, and then closes the store. */
  async function closeSession({ nextState, shouldErase = false }) {
    const { services } = state.getState();
    activeClient = null;
    replaceState(nextState);
    await (shouldErase ? services?.destroy() : services?.close());
  }

  async function endSession({ reason, shouldErase }) {
    const endedSession = { reason, email: state.getState().account.member.email };
    await sessionStorage.clear();
    await closeSession({ nextState: { status: 'signedOut', endedSession }, shouldErase });
  }

  function expireSession(refusedToken) {
    return runTransition(async () => {
      const { status, services } = state.getState();
      if (status !== 'signedIn' || !sessionStorage.isCurrentToken(refusedToken)) return;
      // The server may have deleted the account although its reply was lost.
      const isDeletionRequested = await services.store.cache.get(DELETION_REQUESTED_KEY);
      await endSession({ reason: 'unauthorized', shouldErase: isDeletionRequested && !services.hasUnsyncedWork() });
    });
  }

  async function revokeToken(tokenPromise) {
    try {
      const token = await tokenPromise;
      await postLogout(createClient({ getToken: () => token }));
    } catch (error) {
      // Signing out works offline: the device forgets the token, which then expires on the server.
      console.info(`The token was not revoked: ${error.message}`);
    }
  }

  return {
    state,
    anonymousClient: createClient({}),
    getToken: sessionStorage.getToken,

    /** Opens the stored session, without the network. */
    restore: () =>
      runTransition(async () => {
        await closeSession({ nextState: INITIAL_STATE });
        const account = await sessionStorage.loadAccount();
        if (account) await openSession(account);
        else replaceState({ status: 'signedOut' });
      }),

    /** Closes the store and keeps the stored session, for another browser tab to open. */
    suspend: () => runTransition(() => closeSession({ nextState: { status: 'suspended' } })),

    /** Takes a `{token, member, organization}` from the server. For the signed-in member it only replaces the token. */
    startSession: ({ token, member, organization }) =>
      runTransition(async () => {
        if (state.getState().status === 'suspended') return;
        const isSameMember = state.getState().account?.member.id === member.id;
        if (!isSameMember && state.getState().services) await closeSession({ nextState: INITIAL_STATE });
        await sessionStorage.save({ token, member, organization });
        if (isSameMember) state.setState({ account: { member, organization } });
        else await openSession({ member, organization });
      }),

    /** Stores a newer `{member, organization}` of the signed-in member. */
    saveAccount: (account) =>
      runExclusively(async () => {
        if (state.getState().account?.member.id !== account.member.id) return;
        await sessionStorage.saveAccount(account);
        state.setState({ account });
      }),

    /**
     * Deletes the account on the server, and then all its data on the device. It is one transition, so that a sync
     * which the server refuses meanwhile cannot end the session with the data kept. Rejects when the request fails.
     */
    deleteAccount: () =>
      runExclusively(async () => {
        const { store, httpClient } = state.getState().services;
        await deleteAccount(httpClient).catch(async (error) => {
          if (error.status !== 401) await store.cache.set(DELETION_REQUESTED_KEY, true);
          throw error;
        });
        await endSession({ reason: 'signOut', shouldErase: true });
      }),

    /** Erases the member's data from the device, unless it holds unsynced work. */
    signOut: () =>
      runTransition(async () => {
        const { services } = state.getState();
        if (!services) return;
        const tokenPromise = sessionStorage.getToken();
        revokeToken(tokenPromise);
        await Promise.allSettled([tokenPromise]);
        await endSession({ reason: 'signOut', shouldErase: !services.hasUnsyncedWork() });
      }),
  };
}
