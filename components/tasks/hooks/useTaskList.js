import { addDaysToDate } from '@zafral/domain/dates.js';
import { filterTasks, groupTasks, STATUS_FILTERS } from '@zafral/domain/tasks/taskList.js';
import { isTaskOpen } from '@zafral/domain/tasks/taskStatus.js';
import { useMemo, useState } from 'react';
import { useRecordQuery, useRecords } from '../../../services/records/hooks.js';
import { getPeriodRange } from '../../periods/periods.js';

const INITIAL_HISTORY_DAYS = 30;
const HISTORY_GROWTH_FACTOR = 2;
const MAX_HISTORY_DAYS = 36_500;

const toRows = (groups) =>
  groups.flatMap(({ name, tasks }) => [{ id: name, groupName: name, taskCount: tasks.length }, ...tasks]);

/**
 * The farm's `tasks` that match `filters`, and the list's `rows`: tasks under `{groupName, taskCount}` headings. Unless
 * the date filter has a start, closed tasks are read from `historyStartDate`, which `loadEarlier` moves back.
 */
export function useTaskList(farmId, filters, today) {
  const { status, type, crewId, plotId } = filters;
  const { from, to } = getPeriodRange(filters, today);
  const [historyDays, setHistoryDays] = useState(INITIAL_HISTORY_DAYS);
  const closedStatuses = STATUS_FILTERS[status].filter((value) => !isTaskOpen({ status: value }));
  const hasHistory = closedStatuses.length > 0;
  const historyStartDate = hasHistory && !from ? addDaysToDate(to && to < today ? to : today, -historyDays) : null;

  const openTasks = useRecords('task', { farmId });
  const plotFields = useRecords('field', { plotId });
  const closedQuery = useRecordQuery(
    'task',
    hasHistory ? { where: { farmId, status: closedStatuses }, from: from ?? historyStartDate, to } : null,
  );

  const tasks = useMemo(() => {
    const fieldIds = plotId && new Set(plotFields.map(({ id }) => id));
    // A reopened task is in both sets until the history query has run again.
    const closedIds = new Set(closedQuery.records.map(({ id }) => id));
    const candidates = [...openTasks.filter(({ id }) => !closedIds.has(id)), ...closedQuery.records];
    return filterTasks(candidates, { status, from, to, type, crewId, fieldIds }, today);
  }, [closedQuery.records, crewId, from, openTasks, plotFields, plotId, status, to, today, type]);

  return {
    tasks,
    rows: useMemo(() => toRows(groupTasks(tasks, today)), [tasks, today]),
    isLoading: closedQuery.isLoading,
    error: closedQuery.error,
    historyStartDate,
    loadEarlier: () => setHistoryDays(Math.min(MAX_HISTORY_DAYS, historyDays * HISTORY_GROWTH_FACTOR)),
  };
}
