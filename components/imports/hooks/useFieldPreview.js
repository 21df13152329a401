import { isFarFromFarm } from '@zafral/domain/geometry/distance.js';
import { suggestFarmCenter } from '@zafral/domain/imports/suggestCenter.js';
import { updateRecord } from '@zafral/domain/mutations/changes.js';
import { useMemo } from 'react';
import { useRecordStore } from '../../../services/records/hooks.js';

/** The previewed fields, with their `action`, and the offer to move the farm centre among the new ones. */
export function useFieldPreview(farm, preview, isCenterAccepted) {
  const store = useRecordStore();
  const fields = useMemo(
    () => preview.rows.flatMap(({ record, action }) => (record ? { ...record, action } : [])),
    [preview],
  );
  const suggestedCenter = useMemo(
    () => (preview.counts.create > 0 ? suggestFarmCenter(fields, farm) : null),
    [farm, fields, preview],
  );
  const newCenter = isCenterAccepted ? suggestedCenter : null;
  const rows = useMemo(() => {
    if (!newCenter) return preview.rows;
    return preview.rows.map((row) => ({
      ...row,
      warnings: row.warnings.filter(({ code }) => code !== 'far_from_farm' || isFarFromFarm(row.record, newCenter)),
    }));
  }, [newCenter, preview]);

  async function moveCenter() {
    if (newCenter) await store.save([updateRecord('farm', store.getRecord('farm', farm.id), newCenter)]);
  }

  return { fields, rows, suggestedCenter, moveCenter };
}
