import { computeFrontProgress, sumDeliveryDays } from '@zafral/domain/harvest/frontProgress.js';
import { useMemo } from 'react';
import { useRecords } from '../../../services/records/hooks.js';
import { useCandidateFields } from '../../fieldPicker/hooks/useCandidateFields.js';

export function useFrontProgress(front, today) {
  const fields = useCandidateFields(front);
  return useMemo(() => ({ fields, progress: computeFrontProgress(front, fields, today) }), [front, fields, today]);
}

/** The days on which `front` delivered, also from fields that have since left it. */
export function useFrontDays({ id, farmId }) {
  const fields = useRecords('field', { farmId });
  return useMemo(() => sumDeliveryDays(fields, ({ frontId }) => frontId === id), [fields, id]);
}
