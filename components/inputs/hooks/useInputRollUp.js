import { rollUpInputs } from '@zafral/domain/tasks/inputRollUp.js';
import { sortByName } from '@zafral/domain/text.js';
import { useMemo } from 'react';
import { useRecordQuery, useRecords } from '../../../services/records/hooks.js';

/** The roll-up (see `rollUpInputs`) of a plot's inputs dated within `range`, in product order. */
export function useInputRollUp(plotId, range) {
  const products = useRecords('product');
  const inputQuery = useRecordQuery('inputApplication', { where: { plotId }, ...range });
  const taskIds = useMemo(
    () => [...new Set(inputQuery.records.map(({ taskId }) => taskId))].sort(),
    [inputQuery.records],
  );
  const taskQuery = useRecordQuery('task', taskIds.length > 0 ? { where: { id: taskIds } } : null);

  const rows = useMemo(() => {
    const unorderedRows = rollUpInputs(inputQuery.records, taskQuery.records);
    return sortByName(products).flatMap(({ id }) => unorderedRows.filter(({ productId }) => productId === id));
  }, [inputQuery.records, products, taskQuery.records]);

  return { rows, isLoading: inputQuery.isLoading || taskQuery.isLoading, error: inputQuery.error ?? taskQuery.error };
}
