import { router } from 'expo-router';
import { useEffect } from 'react';
import { useDevice } from '../../../services/device/DeviceProvider.js';
import { useSyncEngine } from '../../../services/records/hooks.js';

/** Opens the alert of a tapped notification, and syncs, since a push can arrive before its alert. */
export function useNotificationTaps() {
  const { notifications } = useDevice();
  const syncEngine = useSyncEngine();
  useEffect(
    () =>
      notifications.subscribeToTaps((href) => {
        syncEngine.syncNow();
        router.navigate(href);
      }),
    [notifications, syncEngine],
  );
}
