import { findCurrentField } from '@zafral/domain/positions/fieldProximity.js';
import { useMemo } from 'react';
import { usePosition } from '../../../services/device/usePosition.js';
import { useIsScreenFocused } from '../../ui/navigation.js';
import { useCandidateFields } from './useCandidateFields.js';

/** Returns the result of `usePosition` plus the `field` in which the user stands, or null. A covered screen stops the GPS. */
export function useCurrentField({ farmId, fieldIds, shouldPrompt = true, isEnabled = true } = {}) {
  const isFocused = useIsScreenFocused();
  const gps = usePosition({ shouldPrompt, isEnabled: isEnabled && isFocused });
  const fields = useCandidateFields({ farmId, fieldIds });
  const field = useMemo(() => findCurrentField(gps.position, fields), [gps.position, fields]);
  return { ...gps, field };
}
