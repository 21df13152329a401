import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePosition } from '../../../services/device/usePosition.js';
import { useToast } from '../../ui/index.js';
import { useIsScreenFocused } from '../../ui/navigation.js';
import { useStableCallback } from './useStableCallback.js';

const LOCATE_TIMEOUT_MS = 30_000;

/**
 * Follows the GPS when it is already permitted. `fix` is `{position, accuracyM}` or null. `locateUser()` asks for the
 * permission if necessary, then calls `onLocated(position)` with the first fix, or explains the failure in a toast.
 */
export function useMapLocation(onLocated) {
  const { t } = useTranslation('map');
  const showToast = useToast();
  const isEnabled = useIsScreenFocused();
  const { position: reading, permission, requestPermission } = usePosition({ shouldPrompt: false, isEnabled });
  const [status, setStatus] = useState('idle');
  const fix = useMemo(
    () => reading && { position: [reading.lng, reading.lat], accuracyM: reading.accuracyM },
    [reading],
  );

  const finishLocating = useStableCallback(() => {
    setStatus('idle');
    if (fix) onLocated(fix.position);
    else showToast(t(permission === 'denied' ? 'location.denied' : 'location.unavailable'), { tone: 'warning' });
  });

  const isSettled = Boolean(fix) || permission === 'denied';
  useEffect(() => {
    if (status !== 'waiting') return undefined;
    const timer = setTimeout(finishLocating, isSettled ? 0 : LOCATE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status, isSettled, finishLocating]);

  async function locateUser() {
    setStatus('requesting');
    if (permission !== 'granted') await requestPermission();
    setStatus('waiting');
  }

  return { fix, permission, requestPermission, locateUser, isLocating: status !== 'idle' };
}
