import { compareNames, compareValues } from './text.js';

const isMissing = (value) => value === null || value === undefined || value === '';

/** Returns `items` stably sorted by `getValue`. Text is in natural order; missing values are last in both directions. */
export function sortByValue(items, getValue, { isDescending = false } = {}) {
  const sign = isDescending ? -1 : 1;
  function compareEntries({ value: first }, { value: second }) {
    if (isMissing(first) || isMissing(second)) return isMissing(first) - isMissing(second);
    return sign * (typeof first === 'string' ? compareNames(first, second) : compareValues(first, second));
  }
  return items
    .map((item) => ({ item, value: getValue(item) }))
    .sort(compareEntries)
    .map(({ item }) => item);
}
