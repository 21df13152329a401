import { compareNames } from '@zafral/domain/text.js';
import { VARIETIES } from '@zafral/domain/vocabulary/pickLists.js';
import { useMemo } from 'react';
import { useRecords } from '../../../services/records/hooks.js';

/** Returns Select options: the organisation's own varieties, the most planted first, then the standard list. */
export function useVarietyOptions() {
  const fields = useRecords('field');
  return useMemo(() => {
    const fieldCounts = new Map();
    for (const { variety } of fields) {
      if (variety) fieldCounts.set(variety, (fieldCounts.get(variety) ?? 0) + 1);
    }
    const ownVarieties = [...fieldCounts.keys()].sort(
      (first, second) => fieldCounts.get(second) - fieldCounts.get(first) || compareNames(first, second),
    );
    return [...new Set([...ownVarieties, ...VARIETIES])].map((variety) => ({ value: variety, label: variety }));
  }, [fields]);
}
