import { RECORD_TYPES } from './recordTypes.js';

const PERIOD_LENGTHS = { year: 4, month: 7 };

// Inherited ids are not references, yet they locate a partition as well as one.
const INHERITED_REFERENCES = { fieldId: { recordType: 'field' }, plotId: { recordType: 'plot' } };

/** True for structure and open work, which a device loads at start. `values` is a record or a filter. */
export function isResident(typeName, values) {
  const { partition } = RECORD_TYPES[typeName];
  return !partition || Boolean(partition.residentWhen?.values.includes(values[partition.residentWhen.property]));
}

/** Returns filters that together match the resident records among those that match `where`. */
export function listResidentFilters(typeName, where) {
  const { partition } = RECORD_TYPES[typeName];
  if (!partition) return [where];
  return partition.residentWhen?.values.map((value) => ({ ...where, [partition.residentWhen.property]: value })) ?? [];
}

/** Returns 'YYYY' or 'YYYY-MM' for a date or a UTC instant. */
export const getPeriod = (typeName, date) => date.slice(0, PERIOD_LENGTHS[RECORD_TYPES[typeName].partition.period]);

/** Returns the partition of a record that is not resident. `shard` is '' for a type without shards. */
export function getPartition(typeName, record) {
  const { ownerProperty, dateProperty, shardProperty } = RECORD_TYPES[typeName].partition;
  return {
    ownerId: record[ownerProperty],
    period: getPeriod(typeName, record[dateProperty]),
    shard: shardProperty ? record[shardProperty][0] : '',
  };
}

/**
 * Returns `{ownerIds, shard}` for the partitions that can hold records matching `where`; null stands for any.
 * `findRecord(typeName, id)` resolves to a stored record, or undefined.
 */
export async function resolvePartitionScope(typeName, where, findRecord) {
  if (isResident(typeName, where)) return { ownerIds: [], shard: null };
  const { references, partition } = RECORD_TYPES[typeName];
  const { ownerProperty, shardProperty } = partition;
  let ownerIds = where[ownerProperty] ? [where[ownerProperty]] : null;
  let shardId = where[shardProperty];

  for (const [property, id] of Object.entries(where)) {
    const reference = references[property] ?? INHERITED_REFERENCES[property];
    if (!reference || !id || property === ownerProperty) continue;
    const target = await findRecord(reference.recordType, id);
    if (!target) return { ownerIds: [], shard: null };
    if (reference.getOwnerIds) ownerIds ??= [...new Set(reference.getOwnerIds(target))];
    else if (target[ownerProperty]) ownerIds ??= [target[ownerProperty]];
    shardId ??= target[shardProperty];
  }
  return { ownerIds, shard: shardId?.[0] ?? null };
}
