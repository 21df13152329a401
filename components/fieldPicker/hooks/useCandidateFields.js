import { useMemo } from 'react';
import { useRecords } from '../../../services/records/hooks.js';

/** Returns the organisation's fields, narrowed to `farmId` and to `fieldIds` where those are given. */
export function useCandidateFields({ farmId, fieldIds }) {
  const fields = useRecords('field', farmId ? { farmId } : undefined);
  return useMemo(() => {
    if (!fieldIds) return fields;
    const allowedIds = new Set(fieldIds);
    return fields.filter((field) => allowedIds.has(field.id));
  }, [fields, fieldIds]);
}
