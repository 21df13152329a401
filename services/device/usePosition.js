import { MAX_FIX_AGE_MS, getFreshFix } from '@zafral/domain/positions/fixes.js';
import { useEffect, useState } from 'react';
import { useDevice } from './DeviceProvider.js';
import { usePermission } from './usePermission.js';

/**
 * Watches the GPS while `isEnabled`. Returns `{position, permission, requestPermission, error}`.
 * `position` is the latest fix `{lat, lng, accuracyM, timestamp}`, and null once that is older than MAX_FIX_AGE_MS.
 * With `shouldPrompt` false, the hook uses an existing permission and never opens the system prompt.
 */
export function usePosition({ shouldPrompt = true, isEnabled = true } = {}) {
  const { location, clock } = useDevice();
  const { permission, requestPermission, error: permissionError } = usePermission(location);
  const [position, setPosition] = useState(null);
  const [watchError, setWatchError] = useState(null);

  // Android reports an expired "Only this time" as denied, and would ask again. After a final denial nothing is shown.
  const shouldRequest = isEnabled && shouldPrompt && permission !== null && permission !== 'granted';
  useEffect(() => {
    if (shouldRequest) requestPermission();
  }, [shouldRequest, requestPermission]);

  const shouldWatch = isEnabled && permission === 'granted';
  useEffect(() => {
    if (!shouldWatch) return undefined;
    const handleFix = (fix) => {
      if (!getFreshFix(fix, clock.now())) return;
      setPosition(fix);
      setWatchError(null);
    };
    const watch = location.watch(handleFix, setWatchError, { shouldPrompt }).catch(setWatchError);
    return () => {
      watch.then((stop) => stop?.());
    };
  }, [shouldWatch, shouldPrompt, location, clock]);

  useEffect(() => {
    if (!position) return undefined;
    const timer = setTimeout(() => setPosition(null), position.timestamp + MAX_FIX_AGE_MS - clock.now());
    return () => clearTimeout(timer);
  }, [position, clock]);

  return {
    // Timers pause in the background, so the age is checked on each render too.
    position: permission === 'granted' ? getFreshFix(position, clock.now()) : null,
    permission,
    requestPermission,
    error: watchError ?? permissionError,
  };
}
