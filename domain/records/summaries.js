// A summary folds child records into `summary[name]` of the record that `property` refers to, so that derived values
// never need the whole history. `getEntry(child)` returns the child's contribution, or null. `addEntry` gives the same
// result in any order. Without `removeEntry`, an edit or a deletion folds the remaining children again.
import { extendObject } from '../collections.js';
import { roundTo } from '../numbers.js';
import { compareValues } from '../text.js';

const SUM_DECIMAL_COUNT = 6;

function compareByProperties(properties, first, second) {
  for (const name of properties) if (first[name] !== second[name]) return compareValues(first[name], second[name]);
  return 0;
}

/** Rows sorted by `keyProperties`, each with the totals of `sumProperties` and a `count` of its children. */
export function defineTotalsSummary({ keyProperties, sumProperties = [], ...summary }) {
  function mergeEntry(rows, entry, sign) {
    const compareWithEntry = (row) => compareByProperties(keyProperties, row, entry);
    const index = rows.findLastIndex((row) => compareWithEntry(row) < 0) + 1;
    const existingRow = index < rows.length && compareWithEntry(rows[index]) === 0 ? rows[index] : undefined;
    const mergedRow = extendObject(entry, { count: (existingRow?.count ?? 0) + sign });
    for (const property of sumProperties) {
      const amount = sign * roundTo(entry[property], SUM_DECIMAL_COUNT);
      mergedRow[property] = roundTo((existingRow?.[property] ?? 0) + amount, SUM_DECIMAL_COUNT);
    }
    const mergedRows = [...rows];
    mergedRows.splice(index, existingRow ? 1 : 0, ...(mergedRow.count > 0 ? [mergedRow] : []));
    return mergedRows;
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
