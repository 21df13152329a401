import { useState } from 'react';
import { useIsScreenFocused } from './navigation.js';

/** Returns `value`; while `isHeld`, the last value from before the hold. `value` must have a stable identity. */
export function useHeldValue(value, isHeld) {
  const [heldValue, setHeldValue] = useState(value);
  if (!isHeld && heldValue !== value) setHeldValue(value);
  return isHeld ? heldValue : value;
}

/** Holds `value` while another screen covers this one. */
export const useFocusedValue = (value) => useHeldValue(value, !useIsScreenFocused());
