import { isDateInRange } from '../dates.js';
import { buildDateSeries } from '../dateSeries.js';
import { roundTo, sumBy } from '../numbers.js';
import { computeRate } from '../rates.js';

/** Selects the `tasks` that have progress within `range` (`{from, to}`). */
export const selectWorkedTasks = (tasks, range) =>
  tasks.filter((task) => task.summary.progressDays.some(({ date }) => isDateInRange(date, range)));

/**
 * Sums the progress of a crew's `tasks` that is dated from `from` to `to`, inclusive; null leaves that end open.
 * `haPerWorkerDay` counts only the entries that have a worker count.
 */
export function summarizeCrewOutput(tasks, { from, to, today }) {
  const days = tasks
    .flatMap((task) => task.summary.progressDays)
    .filter(({ date }) => isDateInRange(date, { from, to }));
  const totalHa = sumBy(days, (day) => day.ha);
  const workedDayCount = new Set(days.map((day) => day.date)).size;
  return {
    totalHa: roundTo(totalHa),
    workedDayCount,
    haPerWorkedDay: workedDayCount > 0 ? roundTo(totalHa / workedDayCount) : null,
    haPerWorkerDay: computeRate(
      days,
      (day) => day.staffedHa,
      (day) => day.workers,
    ),
    series: buildDateSeries(
      days.map(({ date, ha }) => ({ date, value: ha })),
      { from, to, today, shortestInterval: 'day' },
    ),
  };
}
