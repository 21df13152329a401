import { listPlannedFields } from '@zafral/domain/calendar/occurrences.js';
import { listCurrentOccurrences, mergeWeekEntries } from '@zafral/domain/calendar/week.js';
import { indexById } from '@zafral/domain/collections.js';
import { OPEN_TASK_STATUSES } from '@zafral/domain/records/enums.js';
import { useMemo } from 'react';
import { useRecordQuery, useRecords } from '../../../services/records/hooks.js';
import { usePagedDecisions } from './usePagedDecisions.js';

const LISTED_STATUSES = [...OPEN_TASK_STATUSES, 'done'];

/** The farm's tasks and suggestions that are due from `from` to `to`. A null `plotId` or `type` is no filter. */
export function useWeek({ farmId, plotId, type, from, to, today }) {
  const fields = useRecords('field', plotId ? { farmId, plotId } : { farmId });
  const plans = useRecords('fieldPlan', { farmId });
  const templates = useRecords('planTemplate');
  const fieldsById = useMemo(() => indexById(fields), [fields]);
  const plannedFields = useMemo(() => listPlannedFields({ fields, plans, templates }), [fields, plans, templates]);
  const occurrences = useMemo(
    () =>
      listCurrentOccurrences(plannedFields, { from, to }, today).filter(
        ({ templateItem }) => !type || templateItem.taskType === type,
      ),
    [from, plannedFields, to, today, type],
  );

  const { storedItems, loadedFieldIds, loadMore, loadAll, ...decisionQuery } = usePagedDecisions(
    occurrences,
    [from, plotId, type].join(),
  );
  const taskQuery = useRecordQuery('task', {
    where: { farmId, status: LISTED_STATUSES, ...(type && { type }) },
    from,
    to,
  });
  const { entries, isComplete } = useMemo(
    () =>
      taskQuery.isLoading
        ? { entries: [], isComplete: false }
        : mergeWeekEntries({ tasks: taskQuery.records, occurrences, fieldsById, storedItems, loadedFieldIds }),
    [fieldsById, loadedFieldIds, occurrences, storedItems, taskQuery],
  );
  const isLoading = taskQuery.isLoading || (decisionQuery.isLoading && !isComplete);
  const error = taskQuery.error ?? decisionQuery.error;

  return {
    entries,
    occurrences,
    isLoading,
    isComplete,
    error,
    hasPlans: plannedFields.length > 0,
    tasks: taskQuery.records.filter(({ fieldId }) => fieldsById.has(fieldId)),
    suggestionCount: entries.filter(({ suggestion }) => suggestion).length,
    loadAll,
    loadMore: isComplete || isLoading || error ? undefined : loadMore,
  };
}
