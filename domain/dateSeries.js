import { addDaysToDate, countDaysBetween, getLaterDate, getWeekStartDate } from './dates.js';
import { roundTo } from './numbers.js';

const MAX_POINT_COUNT = 100;

// From shortest to longest. Adding `maxDayCount` to an interval's first date gives a date in the next interval.
const INTERVALS = {
  day: { maxDayCount: 1, getStartDate: (date) => date },
  week: { maxDayCount: 7, getStartDate: getWeekStartDate },
  month: { maxDayCount: 31, getStartDate: (date) => `${date.slice(0, 7)}-01` },
  year: { maxDayCount: 366, getStartDate: (date) => `${date.slice(0, 4)}-01-01` },
};

function selectInterval(shortestInterval, dayCount) {
  const names = Object.keys(INTERVALS);
  const candidates = names.slice(names.indexOf(shortestInterval));
  return candidates.find((name) => dayCount <= INTERVALS[name].maxDayCount * MAX_POINT_COUNT) ?? 'year';
}

/**
 * Sums `entries` (`{date, value}`, within the range) into `{interval, points: [{date, value}]}`, with a zero for each
 * empty interval. A null `from` is the first entry's date; a null `to` is `today`, or the last entry's date if later.
 * A range of over 100 times `shortestInterval` takes a longer interval. Weeks start on Monday.
 */
export function buildDateSeries(entries, { from, to, today, shortestInterval }) {
  if (entries.length === 0) return { interval: shortestInterval, points: [] };
  const dates = entries.map(({ date }) => date).sort();
  const firstDate = from ?? dates[0];
  const lastDate = to ?? getLaterDate(today, dates.at(-1));
  const interval = selectInterval(shortestInterval, countDaysBetween(firstDate, lastDate) + 1);
  const { maxDayCount, getStartDate } = INTERVALS[interval];

  const totals = new Map();
  for (let date = getStartDate(firstDate); date <= lastDate; date = getStartDate(addDaysToDate(date, maxDayCount))) {
    totals.set(date, 0);
  }
  for (const { date, value } of entries) {
    const startDate = getStartDate(date);
    totals.set(startDate, totals.get(startDate) + value);
  }
  return { interval, points: [...totals].map(([date, total]) => ({ date, value: roundTo(total) })) };
}
