import { addDaysToDate } from '../dates.js';

const MONTHS_PER_YEAR = 12;

/** The month, 1 to 12, that follows the longest run of months missing from `months`; January when none is missing. */
function findStartMonth(months) {
  const sortedMonths = [...new Set(months)].sort((first, second) => first - second);
  const gaps = sortedMonths.map(
    (month, index) => (month - sortedMonths.at(index - 1) - 1 + MONTHS_PER_YEAR) % MONTHS_PER_YEAR,
  );
  return sortedMonths[gaps.indexOf(Math.max(...gaps))];
}

/**
 * Lists `{label, from, to}` for each season in which `fields` were cut, latest first. A season is twelve months, and
 * starts with the first month of cutting after the farm's longest yearly pause.
 */
export function listSeasons(fields) {
  const cutMonths = new Set();
  for (const { cuts } of fields) for (const { startDate } of cuts) cutMonths.add(startDate.slice(0, 7));
  const yearMonths = [...cutMonths].sort().map((text) => text.split('-').map(Number));
  const startMonth = findStartMonth(yearMonths.map(([, month]) => month));
  const spansNewYear = yearMonths.some(([, month]) => month < startMonth);
  const getStartDate = (year) => `${year}-${String(startMonth).padStart(2, '0')}-01`;
  const startYears = new Set(yearMonths.map(([year, month]) => (month < startMonth ? year - 1 : year)));
  return [...startYears].reverse().map((year) => ({
    label: spansNewYear ? `${year}–${String(year + 1).slice(2)}` : String(year),
    from: getStartDate(year),
    to: addDaysToDate(getStartDate(year + 1), -1),
  }));
}
