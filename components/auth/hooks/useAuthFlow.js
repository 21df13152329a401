import { router } from 'expo-router';
import { createContext, useContext } from 'react';
import { useSessionManager } from '../../../services/auth/hooks.js';

/** Holds `{returnHref, typedValues, setTypedValues}`. Typed values pass between screens in memory, never in the URL. */
export const AuthFlowContext = createContext(null);

export function useAuthFlow() {
  const { returnHref, typedValues, setTypedValues } = useContext(AuthFlowContext);
  const { anonymousClient, startSession } = useSessionManager();

  const getHref = (pathname, params) => ({ pathname, params: { ...params, ...(returnHref && { next: returnHref }) } });

  function openScreen(pathname, values, params) {
    setTypedValues(values);
    router.push(getHref(pathname, params));
  }

  const openCodeScreen = (purpose, values) => openScreen('/code', values, { email: values.email, purpose });

  return {
    httpClient: anonymousClient,
    typedValues,
    signInHref: getHref('/sign-in'),
    openScreen,
    openCodeScreen,
    startSession,

    /** Takes the response to a sign-up or a sign-in: a session, or a demand for a code. */
    continueFlow: (response, codePurpose, values) =>
      response.codeRequired ? openCodeScreen(codePurpose, values) : startSession(response),
  };
}
