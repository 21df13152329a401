import { getOrCreate } from '../collections.js';
import { createRuleError } from '../errors.js';
import { matchesFilter } from '../records/filters.js';

const createArray = () => [];
const createSet = () => new Set();

const createTable = () => ({
  stored: new Map(), // By id; undefined for an id that storage does not have.
  changed: new Map(), // By id; undefined for a deleted record.
  tombstones: new Map(), // By id, whether storage has a tombstone.
  requestedKeys: new Map(), // By filter signature, the filter values that were loaded or are about to be.
  missingFilters: new Map(), // By filter signature.
  indexes: new Map(), // By filter signature. An index may list ids that no longer match.
});

function addToIndex({ properties, idsByKey }, record) {
  const values = properties.map((property) => record[property]);
  for (const key of Array.isArray(values[0]) ? values[0] : [values.join('\n')])
    getOrCreate(idsByKey, key, createSet).add(record.id);
}

/**
 * The records that a batch reads and writes, in memory.
 *
 * Reads are synchronous. One that storage has not answered yet returns what is known and is noted; the caller then
 * calls `loadMissingRecords` and runs again. So rules need not declare what they read, and the number of queries
 * follows the depth of the references, not the size of the batch.
 */
export function createWorkingSet(loadRecords) {
  const tables = new Map();
  const missingTombstones = [];
  const getTable = (typeName) => getOrCreate(tables, typeName, createTable);
  const readRecord = (table, id) => (table.changed.has(id) ? table.changed.get(id) : table.stored.get(id));

  function requestFilter(table, signature, key, where) {
    const keys = getOrCreate(table.requestedKeys, signature, createSet);
    if (keys.has(key)) return;
    keys.add(key);
    getOrCreate(table.missingFilters, signature, createArray).push(where);
  }

  function getRecord(typeName, id) {
    const table = getTable(typeName);
    if (!table.stored.has(id)) {
      table.stored.set(id, undefined);
      getOrCreate(table.missingFilters, 'id', createArray).push({ id });
    }
    return readRecord(table, id);
  }

  function buildIndex(table, properties) {
    const index = { properties, idsByKey: new Map() };
    for (const record of [...table.stored.values(), ...table.changed.values()]) if (record) addToIndex(index, record);
    return index;
  }

  /** An array property must be the only property of `where`. */
  function listRecords(typeName, where) {
    const table = getTable(typeName);
    const properties = Object.keys(where);
    const signature = properties.join();
    const key = Object.values(where).join('\n');
    requestFilter(table, signature, key, where);
    const ids = getOrCreate(table.indexes, signature, () => buildIndex(table, properties)).idsByKey.get(key);
    if (!ids) return [];
    return [...ids].map((id) => readRecord(table, id)).filter((record) => record && matchesFilter(record, where));
  }

  async function loadTable(typeName, table) {
    let hasNewRecords = false;
    for (const filters of table.missingFilters.values()) {
      for (const record of await loadRecords(typeName, filters)) {
        if (table.stored.get(record.id)) continue;
        table.stored.set(record.id, record);
        table.indexes.clear();
        hasNewRecords = true;
      }
    }
    table.missingFilters.clear();
    return hasNewRecords;
  }

  async function loadTombstones() {
    if (missingTombstones.length === 0) return false;
    const tombstones = await loadRecords('tombstone', missingTombstones.splice(0));
    for (const { recordType, id } of tombstones) getTable(recordType).tombstones.set(id, true);
    return tombstones.length > 0;
  }

  return {
    getRecord,
    listRecords,

    /** Like `getRecord`, but a missing record refuses the mutation at the property `path`. */
    requireRecord(typeName, id, path) {
      const record = getRecord(typeName, id);
      if (record) return record;
      throw createRuleError('unknown_reference', path, `${path} refers to no ${typeName}`, {
        recordType: typeName,
        recordId: id,
      });
    },

    isDeleted(typeName, id) {
      const { changed, tombstones } = getTable(typeName);
      if (changed.has(id)) return !changed.get(id);
      if (!tombstones.has(id)) {
        tombstones.set(id, false);
        missingTombstones.push({ recordType: typeName, id });
      }
      return tombstones.get(id);
    },

    putRecord(typeName, record) {
      const table = getTable(typeName);
      table.changed.set(record.id, record);
      for (const index of table.indexes.values()) addToIndex(index, record);
    },

    removeRecord(typeName, id) {
      getTable(typeName).changed.set(id, undefined);
    },

    /** Lists `{id, record, previous}`; `record` is undefined after a deletion and `previous` before a creation. */
    listChanges(typeName) {
      const { changed, stored } = getTable(typeName);
      return [...changed.keys()].map((id) => ({ id, record: changed.get(id), previous: stored.get(id) }));
    },

    discardChanges() {
      for (const table of tables.values()) table.changed.clear();
    },

    /**
     * Loads what was read and not yet known, one query per type and filter signature, the types concurrently. Returns
     * whether any was found. It rejects only once every load has settled, so none outlives the caller's lock.
     */
    async loadMissingRecords() {
      const loads = [...Array.from(tables, ([typeName, table]) => loadTable(typeName, table)), loadTombstones()];
      return (await Promise.all(loads).finally(() => Promise.allSettled(loads))).includes(true);
    },
  };
}
