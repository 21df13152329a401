import { addDaysToDate } from '@zafral/domain/dates.js';

// The first and last day of each period, as offsets from today, which counts as one of its days. Null leaves that end open.
const PERIOD_OFFSETS = {
  any: [null, null],
  today: [0, 0],
  next7Days: [0, 6],
  next30Days: [0, 29],
  last7Days: [-6, 0],
  last30Days: [-29, 0],
  last90Days: [-89, 0],
  last365Days: [-364, 0],
  since30Days: [-30, null],
  since90Days: [-90, null],
  since365Days: [-365, null],
};

/** Returns the inclusive `{from, to}` of a date filter. The period 'custom' brings its own. */
export function getPeriodRange({ period, from, to }, today) {
  if (period === 'custom') return { from, to };
  const [firstDate, lastDate] = PERIOD_OFFSETS[period].map((offset) =>
    offset === null ? null : addDaysToDate(today, offset),
  );
  return { from: firstDate, to: lastDate };
}

/** Describes a range that has at least one end. `t` may be bound to any namespace. */
export function formatDateRange({ from, to }, { t, formatDate }) {
  if (from && to) return `${formatDate(from)} – ${formatDate(to)}`;
  return t(from ? 'tasks:period.since' : 'tasks:period.until', { date: formatDate(from ?? to) });
}
