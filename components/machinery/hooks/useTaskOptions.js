import { addDaysToDate, countDaysBetween } from '@zafral/domain/dates.js';
import { joinDetails } from '@zafral/domain/text.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecordQuery, useRecords, useRecordStore } from '../../../services/records/hooks.js';
import { getTaskTitle, TASK_TYPE_APPEARANCE } from '../../tasks/index.js';

const RECENT_DAY_COUNT = 14;

/** Select options for the open and recently due done tasks: those of `machineId` first, then the nearest to `today`. */
export function useTaskOptions({ machineId, today }) {
  const { t } = useTranslation('tasks');
  const { formatDayMonth } = useFormat();
  const store = useRecordStore();
  const openTasks = useRecords('task');
  const from = addDaysToDate(today, -RECENT_DAY_COUNT);
  const { records: doneTasks, error } = useRecordQuery('task', { where: { status: 'done' }, from });

  const options = useMemo(() => {
    function buildOption(task) {
      const field = store.getRecord('field', task.fieldId);
      const plot = store.getRecord('plot', field?.plotId);
      return {
        value: task.id,
        label: getTaskTitle(task, t),
        description: joinDetails([field?.name, plot?.name, formatDayMonth(task.dueDate)]),
        icon: TASK_TYPE_APPEARANCE[task.type].icon,
        isAssigned: machineId !== null && task.machineId === machineId,
        dayDistance: task.status === 'in_progress' ? -1 : Math.abs(countDaysBetween(today, task.dueDate)),
      };
    }
    return [...openTasks, ...doneTasks]
      .map(buildOption)
      .sort((first, second) => second.isAssigned - first.isAssigned || first.dayDistance - second.dayDistance);
  }, [doneTasks, formatDayMonth, machineId, openTasks, store, t, today]);
  return { options, error };
}
