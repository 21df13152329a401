import { Stack } from 'expo-router';
import { useSessionManager, useSessionState } from '../../../services/auth/hooks.js';
import { useHiddenSplash } from '../hooks/useHiddenSplash.js';
import { InsecurePageScreen, OtherTabScreen, StorageFailureScreen } from './StatusScreens.js';

const SCREEN_OPTIONS = { headerShown: false, animation: 'fade' };

/** Keeps the splash screen until the stored session is restored, so that no route renders with an unknown session. */
export function RootNavigator({ tabLock, isInsecurePage }) {
  const sessionManager = useSessionManager();
  const { status, error } = useSessionState();
  useHiddenSplash(status !== 'loading');

  if (isInsecurePage) return <InsecurePageScreen />;
  if (status === 'loading') return null;
  if (status === 'suspended') return <OtherTabScreen onTakeOver={tabLock.takeOver} />;
  if (status === 'failed') return <StorageFailureScreen error={error} onRetry={sessionManager.restore} />;
  return <Stack screenOptions={SCREEN_OPTIONS} />;
}
