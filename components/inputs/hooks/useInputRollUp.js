import { rollUpInputs } from '@zafral/domain/tasks/inputRollUp.js';
import { sortByName } from '@zafral/domain/text.js';
import { useMemo } from 'react';
import { useRecordQuery, useRecords } from '../../../services/records/hooks.js';
import { useReferencedTasks } from '../../tasks/hooks/useReferencedTasks.js';

/** The roll-up (see `rollUpInputs`) of a plot's inputs dated within `range`, in product order. */
export function useInputRollUp(plotId, range) {
  const products = useRecords('product');
  const inputQuery = useRecordQuery('inputApplication', { where: { plotId }, ...range });
  const taskQuery = useReferencedTasks(inputQuery.records);

  const rows = useMemo(() => {
    const unorderedRows = rollUpInputs(inputQuery.records, taskQuery.records);
    return sortByName(products).flatMap(({ id }) => unorderedRows.filter(({ productId }) => productId === id));
  }, [inputQuery.records, products, taskQuery.records]);

  return { rows, isLoading: inputQuery.isLoading || taskQuery.isLoading, error: inputQuery.error ?? taskQuery.error };
}
