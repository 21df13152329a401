import { useMemo, useState } from 'react';
import { useToday } from '../../../services/time/hooks.js';
import { getPeriodRange } from '../../periods/periods.js';
import { useOrganizationTimeZone } from './useOrganizationTimeZone.js';

/** The state of a PeriodFilter, with its `range` as `{from, to, today}`. */
export function usePeriod(initialPeriod) {
  const today = useToday(useOrganizationTimeZone());
  const [selection, setSelection] = useState({ period: initialPeriod, from: null, to: null });
  const range = useMemo(() => ({ ...getPeriodRange(selection, today), today }), [selection, today]);
  return { selection, setSelection, range };
}
