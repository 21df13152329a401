/** Returns a Map from `recordType` to the `items` that have it, both in order of appearance. */
export function groupByType(items) {
  const groups = new Map();
  for (const item of items) {
    if (!groups.has(item.recordType)) groups.set(item.recordType, []);
    groups.get(item.recordType).push(item);
  }
  return groups;
}
