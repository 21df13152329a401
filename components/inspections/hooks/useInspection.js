import { compareValues } from '@zafral/domain/text.js';
import { useMemo } from 'react';
import { useRecord, useRecordQuery, useStoredRecord } from '../../../services/records/hooks.js';

const comparePhotos = (first, second) =>
  compareValues(first.takenAt, second.takenAt) || compareValues(first.id, second.id);

/** Loads an inspection with its field and its photos, oldest first. `inspection` is null when either is deleted. */
export function useInspection(inspectionId) {
  const { record, isLoading, error } = useStoredRecord('inspection', inspectionId);
  const field = useRecord('field', record?.fieldId);
  const photoQuery = useRecordQuery('photo', record ? { where: { fieldId: record.fieldId, inspectionId } } : null);
  const photos = useMemo(() => [...photoQuery.records].sort(comparePhotos), [photoQuery.records]);
  return { inspection: field ? record : null, field, photos, isLoading, error: error ?? photoQuery.error };
}
