import { compareValues } from '@zafral/domain/text.js';
import { getApplicationRisk, isForecastRelevant } from '@zafral/domain/weather/forecast.js';
import { useMemo } from 'react';
import { useRecords } from '../../../services/records/hooks.js';

/** Returns the farm's open applications that are due on a rainy or windy day of `forecast`, earliest first. */
export function useTasksAtRisk(farmId, forecast, today) {
  const tasks = useRecords('task', { farmId, type: 'application' });
  return useMemo(() => {
    const adverseDates = new Set(forecast?.days.filter(getApplicationRisk).map(({ date }) => date));
    return tasks
      .filter((task) => adverseDates.has(task.dueDate) && isForecastRelevant(task, today))
      .sort((first, second) => compareValues(first.dueDate, second.dueDate) || compareValues(first.id, second.id));
  }, [tasks, forecast, today]);
}
