import { useMemo } from 'react';
import { useRecords } from '../../../services/records/hooks.js';

/** Crews and machines belong to no farm: their dates follow the zone that all farms share, else the device's. */
export function useOrganizationTimeZone() {
  const farms = useRecords('farm');
  return useMemo(() => {
    const timeZones = [...new Set(farms.map((farm) => farm.timeZone))];
    return timeZones.length === 1 ? timeZones[0] : new Intl.DateTimeFormat().resolvedOptions().timeZone;
  }, [farms]);
}
