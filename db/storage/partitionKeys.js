import { getPartition, getPeriod, resolvePartitionScope } from '@zafral/domain/records/partitions.js';
import { toArray } from '../toArray.js';

export function getPartitionKey(typeName, record) {
  const { ownerId, period, shard } = getPartition(typeName, record);
  return `${ownerId}/${period}/${shard}`;
}

export const getPartitionPeriod = (key) => key.split('/')[1];

/** Expands the any-of arrays of `where` into filters with one value for each property. */
const expandWhere = (where) =>
  Object.entries(where ?? {}).reduce(
    (filters, [property, values]) =>
      filters.flatMap((filter) => toArray(values).map((value) => ({ ...filter, [property]: value }))),
    [{}],
  );

/** Resolves to the keys of the partitions that can hold a record that matches any of `wheres` within the dates. */
export async function findPartitionKeys({ typeName, listKeys, findRecord }, wheres, { from, to } = {}) {
  const firstPeriod = from ? getPeriod(typeName, from) : null;
  const lastPeriod = to ? getPeriod(typeName, to) : null;
  const keys = new Set();
  for (const filter of wheres.flatMap(expandWhere)) {
    const scope = await resolvePartitionScope(typeName, filter, findRecord);
    if (scope.ownerIds?.length === 0) continue;
    for (const key of await listKeys(scope.ownerIds)) {
      const [, period, shard] = key.split('/');
      if ((firstPeriod && period < firstPeriod) || (lastPeriod && period > lastPeriod)) continue;
      if (scope.shard === null || scope.shard === shard) keys.add(key);
    }
  }
  return [...keys];
}
