import { indexById } from '@zafral/domain/collections.js';
import { useMemo } from 'react';
import { useRecords } from '../../../services/records/hooks.js';
import { useFocusedValue } from '../../ui/useHeldValue.js';

/** Returns a Map of the resident records that match `where`. It is not rebuilt while another screen covers this one. */
export function useRecordsById(typeName, where) {
  const records = useFocusedValue(useRecords(typeName, where));
  return useMemo(() => indexById(records), [records]);
}
