import { selectWorkedTasks } from '@zafral/domain/crews/crewOutput.js';
import { useMemo } from 'react';
import { useRecordQuery } from '../../../services/records/hooks.js';

/** Loads the crew's `workedTasks` of `range`. The query has no dates, because a due date can be far from the work. */
export function useCrewWork(crewId, range) {
  const { records, isLoading, error } = useRecordQuery('task', { where: { crewId } });
  const workedTasks = useMemo(() => selectWorkedTasks(records, range), [records, range]);
  return { workedTasks, isLoading, error };
}
