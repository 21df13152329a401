import { sortByName } from '@zafral/domain/text.js';
import { useMemo } from 'react';
import { useRecords } from '../../../services/records/hooks.js';

/** Returns Select options, in name order, for the resident records that match `where`. */
export function useNameOptions(typeName, where) {
  const records = useRecords(typeName, where);
  return useMemo(() => sortByName(records).map(({ id, name }) => ({ value: id, label: name })), [records]);
}
