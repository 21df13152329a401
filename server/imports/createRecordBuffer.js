import { randomUUID } from 'node:crypto';

import { getOrCreate, splitIntoBatches } from '@zafral/domain/collections.js';
import { createWorkingSet } from '@zafral/domain/mutations/workingSet.js';
import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';

import { groupByType } from '../records/groupByType.js';

const DERIVED_WRITES_PER_STATEMENT = 100;
const MAX_SAVES_IN_FLIGHT = 8;

function sortParentsFirst(writes) {
  const writesByType = groupByType(writes);
  return Object.keys(RECORD_TYPES).flatMap((typeName) => writesByType.get(typeName) ?? []);
}

/**
 * A read cache and write buffer over the record repository `storage`, for one import. It relies on the organisation's
 * lock, which gave `changeNumber`: nothing else writes meanwhile. It buffers no deletion, since an import makes none.
 */
export function createRecordBuffer(storage, orgId, { changeNumber }) {
  const tables = new Map();
  // Each delivery changes the summary of its field, which is stored once, at the end.
  const derivedWrites = new Map();
  const pendingWrites = [];
  let lastChangeNumber = changeNumber;
  // `saveChanges` sends writes without waiting for them. They are stored once a later read is answered.
  let inFlightCount = 0;

  async function loadRecords(typeName, filters) {
    const storedFilters = filters.filter(({ recordType = typeName, id }) => !getTable(recordType).knownIds.has(id));
    if (storedFilters.length === 0) return [];
    inFlightCount = 0;
    return storage.findRecords(orgId, typeName, storedFilters);
  }
  // Storage is not asked about `knownIds`: the import generated them or wrote their records.
  const createTable = () => ({ cache: createWorkingSet(loadRecords), knownIds: new Set() });
  const getTable = (typeName) => getOrCreate(tables, typeName, createTable);

  function cacheWrite({ recordType, record }) {
    const { cache, knownIds } = getTable(recordType);
    knownIds.add(record.id);
    cache.putRecord(recordType, record);
  }

  async function findRecords(_orgId, typeName, filters) {
    if (typeName === 'tombstone') return loadRecords(typeName, filters);
    const { cache } = getTable(typeName);
    const listMatches = () =>
      filters[0]?.id
        ? filters.map(({ id }) => cache.getRecord(typeName, id)).filter(Boolean)
        : filters.flatMap((where) => cache.listRecords(typeName, where));
    const cachedRecords = listMatches();
    return (await cache.loadMissingRecords()) ? listMatches() : cachedRecords;
  }

  async function sendWrites(writes) {
    lastChangeNumber = await storage.saveChanges(orgId, { writes, lastChangeNumber });
    inFlightCount += 1;
  }

  return {
    /** The part of the repository that an import uses. Its reads see its writes. */
    records: {
      findRecords,
      getRecord: async (_orgId, typeName, id) => (await findRecords(orgId, typeName, [{ id }]))[0] ?? null,

      async saveChanges(_orgId, { writes }) {
        for (const write of writes) {
          const { recordType, record, previous } = write;
          cacheWrite(write);
          const key = previous && `${recordType}/${record.id}`;
          const derivedWrite = derivedWrites.get(key) ?? (record.version === previous?.version && write);
          if (derivedWrite) derivedWrites.set(key, { ...derivedWrite, record });
          else pendingWrites.push(write);
        }
      },
    },

    generateId(typeName) {
      const id = randomUUID();
      getTable(typeName).knownIds.add(id);
      return id;
    },

    /** Frees the cached records of `typeName` that storage has. */
    evictRecords(typeName) {
      tables.delete(typeName);
      for (const write of pendingWrites) if (write.recordType === typeName) cacheWrite(write);
    },

    /** Sends the records that were created or edited since the last call. A slow database delays it. */
    async flushWrites() {
      if (pendingWrites.length === 0) return;
      if (inFlightCount >= MAX_SAVES_IN_FLIGHT) await storage.getSyncState(orgId);
      await sendWrites(sortParentsFirst(pendingWrites.splice(0)));
    },

    /** Sends the records of which only derived values changed. */
    async flushDerivedWrites() {
      for (const writes of splitIntoBatches([...derivedWrites.values()], DERIVED_WRITES_PER_STATEMENT))
        await sendWrites(writes);
    },
  };
}
