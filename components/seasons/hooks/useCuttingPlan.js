import { listCuttingPlan, sumPlanByMonth } from '@zafral/domain/harvest/cuttingPlan.js';
import { useCallback, useMemo, useState } from 'react';
import { useRecords } from '../../../services/records/hooks.js';
import { toggleValue } from '../../ui/selection.js';

/** The farm's cutting plan, narrowed to `plotId` and `month` where given. A field that a filter hides is never acted on. */
export function useCuttingPlan({ farmId, today, plotId, month }) {
  const fields = useRecords('field', { farmId });
  const plans = useRecords('fieldPlan', { farmId });
  const [selectedIds, setSelectedIds] = useState(() => new Set());
  const allEntries = useMemo(() => listCuttingPlan(fields, plans, today), [fields, plans, today]);
  const { entries, months } = useMemo(() => {
    const plotEntries = plotId ? allEntries.filter(({ field }) => field.plotId === plotId) : allEntries;
    return {
      entries: month ? plotEntries.filter((entry) => entry.month === month) : plotEntries,
      months: sumPlanByMonth(plotEntries),
    };
  }, [allEntries, month, plotId]);
  const selectedEntries = entries.filter(({ field }) => selectedIds.has(field.id));

  return {
    hasStandingCane: allEntries.length > 0,
    entries,
    months,
    selectedIds,
    selectedEntries,
    selectAll: () => setSelectedIds(new Set(entries.map(({ field }) => field.id))),
    clearSelection: () => setSelectedIds(new Set()),
    toggleField: useCallback((id) => setSelectedIds((ids) => new Set(toggleValue([...ids], id))), []),
  };
}
