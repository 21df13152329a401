// A summary folds child records into `summary[name]` of the record that `property` refers to, so that derived values
// never need the whole history. `getEntry(child)` returns the child's contribution, or null. `addEntry` gives the same
// result in any order. Without `removeEntry`, an edit or a deletion folds the remaining children again.
import { roundTo } from '../numbers.js';
import { compareValues } from '../text.js';

const SUM_DECIMAL_COUNT = 6;

function compareByProperties(properties, first, second) {
  const property = properties.find((name) => first[name] !== second[name]);
  return property === undefined ? 0 : compareValues(first[property], second[property]);
}

/** Rows sorted by `keyProperties`, each with the totals of `sumProperties` and a `count` of its children. */
export function defineTotalsSummary({ keyProperties, sumProperties = [], ...summary }) {
  function mergeEntry(rows, entry, sign) {
    const isSameRow = (row) => compareByProperties(keyProperties, row, entry) === 0;
    const existingRow = rows.find(isSameRow);
    const mergedRow = { ...entry, count: (existingRow?.count ?? 0) + sign };
    for (const property of sumProperties) {
      const amount = sign * roundTo(entry[property], SUM_DECIMAL_COUNT);
      mergedRow[property] = roundTo((existingRow?.[property] ?? 0) + amount, SUM_DECIMAL_COUNT);
    }
    const otherRows = rows.filter((row) => row !== existingRow);
    if (mergedRow.count <= 0) return otherRows;
    return [...otherRows, mergedRow].sort((first, second) => compareByProperties(keyProperties, first, second));
  }

  return {
    ...summary,
    emptyValue: [],
    addEntry: (rows, entry) => mergeEntry(rows, entry, 1),
    removeEntry: (rows, entry) => mergeEntry(rows, entry, -1),
  };
}

/** The greatest entry in the order of `keyProperties`, or null. */
export function defineMaximumSummary({ keyProperties, ...summary }) {
  return {
    ...summary,
    emptyValue: null,
    addEntry: (maximum, entry) =>
      maximum && compareByProperties(keyProperties, maximum, entry) >= 0 ? maximum : entry,
  };
}
