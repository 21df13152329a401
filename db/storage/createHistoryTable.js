import { getOrCreate } from '@zafral/domain/collections.js';
import { createPartitionDirectory } from './createPartitionDirectory.js';
import { openLocator } from './openLocator.js';

/**
 * Confirmed history records of one type: partitions read on demand, their directory, and the id locator.
 * `getKey(record)` returns the record's partition key, `<ownerId>/<suffix>`.
 */
export function createHistoryTable({ documents, namespace, cache }, tableName, getKey) {
  const getPartitionName = (key) => `${namespace}history/${tableName}/${key}`;
  const createDirectory = () => createPartitionDirectory(documents, `${namespace}directory/${tableName}`);
  let directory = createDirectory();
  let locator = null;

  async function loadLocator() {
    locator ??= await openLocator(documents, `${namespace}locator/${tableName}`);
  }

  async function readPartitions(keys, { fillsCache = true } = {}) {
    const partitions = new Map(keys.map((key) => [key, cache.getPartition(getPartitionName(key))]));
    const missingKeys = [...partitions.keys()].filter((key) => !partitions.get(key));
    const storedPartitions = await documents.readMany(missingKeys.map(getPartitionName));
    missingKeys.forEach((key, index) => {
      partitions.set(key, storedPartitions[index] ?? []);
      if (fillsCache) cache.setPartition(getPartitionName(key), tableName, partitions.get(key));
    });
    return partitions;
  }

  const readRecords = async (keys, options) => [...(await readPartitions(keys, options)).values()].flat();

  async function findRecordsById(ids) {
    const cachedRecords = [...new Set(ids)].flatMap((id) => cache.getRecord(tableName, id) ?? []);
    const missingIds = new Set(ids.filter((id) => !cache.getRecord(tableName, id)));
    if (missingIds.size === 0) return cachedRecords;
    await loadLocator();
    const candidates = await readRecords([...missingIds].flatMap(locator.findKeys));
    return [...cachedRecords, ...candidates.filter((record) => missingIds.has(record.id))];
  }

  /**
   * Plans the write of `changes` (id to record, or to null for a removal). The locator and the directory come first in
   * `documents`, so after an interrupted write they still cover every stored record.
   */
  async function planWrite(changes) {
    await loadLocator();
    const recordsByKey = new Map();
    for (const [id, record] of changes) {
      for (const key of locator.findKeys(id)) getOrCreate(recordsByKey, key, () => []);
      if (!record) continue;
      const key = getKey(record);
      getOrCreate(recordsByKey, key, () => []).push(record);
      locator.addEntry(id, key);
    }

    const keys = [...recordsByKey.keys()];
    const partitions = [...(await readPartitions(keys, { fillsCache: false }))].map(([key, records]) => [
      getPartitionName(key),
      records.filter((record) => !changes.has(record.id)).concat(recordsByKey.get(key)),
    ]);
    return {
      documents: [
        ...locator.takeDocuments(),
        ...(await directory.addKeys(keys)),
        ...partitions.map(([name, records]) => [name, records.length > 0 ? records : null]),
      ],
      commit() {
        for (const [name, records] of partitions) {
          if (cache.hasPartition(name)) cache.setPartition(name, tableName, records);
        }
      },
    };
  }

  return {
    listKeys: (ownerIds) => directory.listKeys(ownerIds),
    readRecords,
    findRecordsById,
    planWrite,
    /** Forgets the index entries that `planWrite` added. Call it when the planned write fails. */
    unloadIndexes() {
      locator = null;
      directory = createDirectory();
    },
  };
}
