/**
 * Caches the latest result of `compute(record, ...otherArguments)` for each record. Stored records are immutable, so a
 * screen over thousands of fields computes only those that changed. Callers must not modify a result.
 */
export function memoizeByRecord(compute) {
  const entriesByRecord = new WeakMap();
  return (record, ...otherArguments) => {
    const entry = entriesByRecord.get(record);
    if (entry?.otherArguments.every((value, index) => value === otherArguments[index])) return entry.result;
    const result = compute(record, ...otherArguments);
    entriesByRecord.set(record, { otherArguments, result });
    return result;
  };
}
