import { Redirect, Stack } from 'expo-router';
import { useState } from 'react';
import { useSessionState } from '../../../services/auth/hooks.js';
import { SignedInProvider } from '../../../services/auth/SignedInProvider.js';
import { useNotificationTaps } from '../../alerts/hooks/useNotificationTaps.js';
import { useInspectionRecovery } from '../../inspections/hooks/useInspectionRecovery.js';
import { SyncNotices } from '../../sync/ui/SyncNotices.js';
import { useAccountLanguageSync } from '../hooks/useAccountLanguageSync.js';
import { useCurrentHref } from '../hooks/useCurrentHref.js';
import { MainLayout, RecentScreen } from './MainLayout.js';

// From iOS 26 a swipe anywhere goes back by default, which competes with panning a map. The edge swipe remains.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function SignInRedirect({ shouldReturn }) {
  const [returnHref] = useState(useCurrentHref());
  const params = shouldReturn && returnHref !== '/' ? { next: returnHref } : {};
  return <Redirect href={{ pathname: '/sign-in', params }} />;
}

/** Hosts the hooks that run for as long as a member is signed in, without rendering the navigator again. */
function SessionEffects() {
  useAccountLanguageSync();
  useInspectionRecovery();
  useNotificationTaps();
  return null;
}

/** The signed-in routes. A signed-out visitor comes back to the requested address after signing in. */
export function MainNavigator() {
  const { status, account, services, endedSession } = useSessionState();
  if (status !== 'signedIn') return <SignInRedirect shouldReturn={endedSession?.reason !== 'signOut'} />;
  return (
    <SignedInProvider account={account} services={services}>
      <SessionEffects />
      <SyncNotices />
      <Stack
        screenOptions={SCREEN_OPTIONS}
        layout={(props) => <MainLayout {...props} />}
        screenLayout={(props) => <RecentScreen {...props} />}
      />
    </SignedInProvider>
  );
}
