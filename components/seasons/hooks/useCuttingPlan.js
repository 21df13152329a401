import { listCuttingPlan, sumPlanByMonth } from '@zafral/domain/harvest/cuttingPlan.js';
import { useMemo } from 'react';
import { useRecords } from '../../../services/records/hooks.js';
import { useSelection } from '../../ui/index.js';

/** The farm's cutting plan, narrowed to `plotId` and `month` where given. */
export function useCuttingPlan({ farmId, today, plotId, month }) {
  const fields = useRecords('field', { farmId });
  const plans = useRecords('fieldPlan', { farmId });
  const allEntries = useMemo(() => listCuttingPlan(fields, plans, today), [fields, plans, today]);
  const { entries, months } = useMemo(() => {
    const plotEntries = plotId ? allEntries.filter(({ field }) => field.plotId === plotId) : allEntries;
    return {
      entries: month ? plotEntries.filter((entry) => entry.month === month) : plotEntries,
      months: sumPlanByMonth(plotEntries),
    };
  }, [allEntries, month, plotId]);
  return { hasStandingCane: allEntries.length > 0, entries, months, selection: useSelection(entries) };
}
