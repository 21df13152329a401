import { useMemo, useState } from 'react';
import { useRecords } from '../../../services/records/hooks.js';
import { useToday } from '../../../services/time/hooks.js';
import { getPeriodRange } from '../../tasks/periods.js';

/** Crews and machines belong to no farm: their dates follow the zone that all farms share, else the device's. */
export function useOrganizationTimeZone() {
  const farms = useRecords('farm');
  return useMemo(() => {
    const timeZones = [...new Set(farms.map((farm) => farm.timeZone))];
    return timeZones.length === 1 ? timeZones[0] : new Intl.DateTimeFormat().resolvedOptions().timeZone;
  }, [farms]);
}

/** The state of a PeriodFilter, with its `range` as `{from, to, today}`. */
export function usePeriod(initialPeriod) {
  const today = useToday(useOrganizationTimeZone());
  const [selection, setSelection] = useState({ period: initialPeriod, from: null, to: null });
  const range = useMemo(() => ({ ...getPeriodRange(selection, today), today }), [selection, today]);
  return { selection, setSelection, range };
}
