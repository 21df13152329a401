import { useRecords } from '../../../services/records/hooks.js';

/** Returns the organisation's fields, narrowed to `farmId` and to `fieldIds` where those are given. */
export const useCandidateFields = ({ farmId, fieldIds }) =>
  useRecords('field', { ...(farmId && { farmId }), ...(fieldIds && { id: fieldIds }) });
