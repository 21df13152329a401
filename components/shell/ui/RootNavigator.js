import { router, Stack } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useSessionManager, useSessionState } from '../../../services/auth/hooks.js';
import { useCurrentHref } from '../hooks/useCurrentHref.js';
import { useHiddenSplash } from '../hooks/useHiddenSplash.js';
import { InsecurePageScreen, OtherTabScreen, StorageFailureScreen } from './StatusScreens.js';

const SCREEN_OPTIONS = { headerShown: false, animation: 'fade' };

/** Sets the address again after SessionGate unmounts the nested navigators, which discards their state. */
function HrefRestorer() {
  const { status } = useSessionState();
  const hasNavigators = status === 'signedIn' || status === 'signedOut';
  const href = useCurrentHref();
  const lastHrefRef = useRef(null);

  useEffect(() => {
    if (!hasNavigators && lastHrefRef.current) router.replace(lastHrefRef.current);
    lastHrefRef.current = hasNavigators ? href : null;
  }, [hasNavigators, href]);

  return null;
}

/** Keeps the splash screen until the stored session is restored, so that no route renders with an unknown session. */
function SessionGate({ onTakeOver, children }) {
  const sessionManager = useSessionManager();
  const { status, error } = useSessionState();
  useHiddenSplash(status !== 'loading');

  if (status === 'loading') return null;
  if (status === 'suspended') return <OtherTabScreen onTakeOver={onTakeOver} />;
  if (status === 'failed') return <StorageFailureScreen error={error} onRetry={sessionManager.restore} />;
  return children;
}

export function RootNavigator({ onTakeOver, isInsecurePage }) {
  if (isInsecurePage) return <InsecurePageScreen />;
  return (
    <>
      <Stack
        screenOptions={SCREEN_OPTIONS}
        screenLayout={({ children }) => <SessionGate onTakeOver={onTakeOver}>{children}</SessionGate>}
      />
      <HrefRestorer />
    </>
  );
}
