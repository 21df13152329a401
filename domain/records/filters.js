/** True when `record` has every value of `where`; an array property matches when it contains the value. */
export function matchesFilter(record, where) {
  for (const property in where) {
    const value = record[property];
    if (value !== where[property] && !(Array.isArray(value) && value.includes(where[property]))) return false;
  }
  return true;
}
