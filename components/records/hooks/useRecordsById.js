import { indexById } from '@zafral/domain/collections.js';
import { useMemo } from 'react';
import { useRecords } from '../../../services/records/hooks.js';

/** Returns a Map of the resident records that match `where`. */
export function useRecordsById(typeName, where) {
  const records = useRecords(typeName, where);
  return useMemo(() => indexById(records), [records]);
}
