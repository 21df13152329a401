import { useCallback } from 'react';
import { useFormat } from '../../../services/i18n/index.js';

/** Returns a function that formats metres as '85 m' or '1.2 km'. */
export function useFormatDistance() {
  const { formatQuantity } = useFormat();
  return useCallback(
    (distanceM) =>
      Math.round(distanceM) < 1000
        ? formatQuantity(distanceM, 'm', { decimals: 0 })
        : formatQuantity(distanceM / 1000, 'km', { maxDecimals: 1 }),
    [formatQuantity],
  );
}
