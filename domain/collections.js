/** `Map.groupBy`, which Node 20 lacks. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) getOrCreate(groups, getKey(item), () => []).push(item);
  return groups;
}

/** Returns the value of `key`, first storing `createValue(key)` when `map` has none. */
export function getOrCreate(map, key, createValue) {
  let value = map.get(key);
  if (value === undefined) {
    value = createValue(key);
    map.set(key, value);
  }
  return value;
}

export function splitIntoBatches(items, batchSize) {
  const batchCount = Math.ceil(items.length / batchSize);
  return Array.from({ length: batchCount }, (_, index) => items.slice(index * batchSize, (index + 1) * batchSize));
}

export const indexBy = (items, getKey) => new Map(items.map((item) => [getKey(item), item]));

export const indexById = (records) => indexBy(records, (record) => record.id);

/**
 * `{...base, ...additions}` for loops over records. In Node 20, a spread that gains a property gives each result a hidden
 * class of its own, which makes it ten times slower to build, and slow to read.
 */
export const extendObject = (base, additions) => Object.assign({}, base, additions);
