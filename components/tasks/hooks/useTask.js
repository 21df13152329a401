import { compareNames, compareValues } from '@zafral/domain/text.js';
import { useMemo } from 'react';
import { useRecord, useRecordQuery, useRecords, useStoredRecord } from '../../../services/records/hooks.js';

/** Loads a task's aggregate, with its inputs in product order. `saved` is null until both load, and once deleted. */
export function useTask(taskId) {
  const { record: task, isLoading, error } = useStoredRecord('task', taskId);
  const field = useRecord('field', task?.fieldId);
  const products = useRecords('product');
  const inputQuery = useRecordQuery('inputApplication', task ? { where: { taskId } } : null);

  const saved = useMemo(() => {
    if (!field || inputQuery.isLoading || inputQuery.error) return null;
    const getName = ({ productId }) => products.find(({ id }) => id === productId)?.name ?? '';
    const compareInputs = (first, second) =>
      compareNames(getName(first), getName(second)) || compareValues(first.id, second.id);
    return { task, inputs: [...inputQuery.records].sort(compareInputs) };
  }, [field, inputQuery, products, task]);

  return { saved, field, isLoading: isLoading || inputQuery.isLoading, error: error ?? inputQuery.error };
}
