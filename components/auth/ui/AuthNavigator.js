import { Redirect, Stack, useGlobalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useSessionState } from '../../../services/auth/hooks.js';
import { AuthFlowContext } from '../hooks/useAuthFlow.js';
import { parseReturnHref } from '../parseReturnHref.js';

const SCREEN_OPTIONS = { headerShown: false };

function SignedInRedirect({ returnHref }) {
  // The `next` parameter disappears as soon as the redirect begins.
  const [href] = useState(returnHref ?? '/');
  return <Redirect href={href} />;
}

export function AuthNavigator() {
  const { status } = useSessionState();
  const returnHref = parseReturnHref(useGlobalSearchParams().next);
  const [typedValues, setTypedValues] = useState({});
  const flow = useMemo(() => ({ returnHref, typedValues, setTypedValues }), [returnHref, typedValues]);

  if (status === 'signedIn') return <SignedInRedirect returnHref={returnHref} />;
  return (
    <AuthFlowContext value={flow}>
      <Stack screenOptions={SCREEN_OPTIONS} />
    </AuthFlowContext>
  );
}
