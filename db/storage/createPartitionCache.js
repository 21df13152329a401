import { getOrCreate } from '@zafral/domain/collections.js';

// Holds a year of closed tasks of 2,000 fields, which the task list can read together.
const MAX_CACHED_RECORD_COUNT = 40_000;

/** Least-recently-used cache of history partitions (arrays of records), bounded by record count, with lookup by id. */
export function createPartitionCache(maxRecordCount = MAX_CACHED_RECORD_COUNT) {
  const partitionsByName = new Map();
  const recordsByType = new Map();
  const getRecordsById = (typeName) => getOrCreate(recordsByType, typeName, () => new Map());
  let recordCount = 0;

  function removePartition(name) {
    const partition = partitionsByName.get(name);
    if (!partition) return;
    const recordsById = getRecordsById(partition.typeName);
    for (const record of partition.records) if (recordsById.get(record.id) === record) recordsById.delete(record.id);
    partitionsByName.delete(name);
    recordCount -= partition.records.length;
  }

  return {
    getRecord: (typeName, id) => getRecordsById(typeName).get(id),

    hasPartition: (name) => partitionsByName.has(name),

    getPartition(name) {
      const partition = partitionsByName.get(name);
      if (!partition) return undefined;
      partitionsByName.delete(name);
      partitionsByName.set(name, partition);
      return partition.records;
    },

    setPartition(name, typeName, records) {
      removePartition(name);
      partitionsByName.set(name, { typeName, records });
      const recordsById = getRecordsById(typeName);
      for (const record of records) recordsById.set(record.id, record);
      recordCount += records.length;
      while (recordCount > maxRecordCount) removePartition(partitionsByName.keys().next().value);
    },
  };
}
