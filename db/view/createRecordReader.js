import { indexById } from '@zafral/domain/collections.js';
import { getRecordType, RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';
import { isResident } from '@zafral/domain/records/partitions.js';
import { OUTGOING_REFERENCES } from '@zafral/domain/records/references.js';
import { toArray } from '../toArray.js';
import { createMatcher, createRecordTable } from './createRecordTable.js';

/** By type name, the properties that hold the id of a record whose deletion cascades to this type. */
export const ANCESTOR_PROPERTIES = Object.fromEntries(
  Object.keys(RECORD_TYPES).map((typeName) => [
    typeName,
    OUTGOING_REFERENCES[typeName]
      .filter(({ onDelete }) => onDelete === 'cascade')
      .flatMap(({ property, inherits }) => [property, ...inherits]),
  ]),
);

/** Compares at the precision of the shorter value, so a date covers every instant of its UTC day. */
const isNotAfter = (first, second) => first.slice(0, second.length) <= second.slice(0, first.length);

export function createQueryMatcher(typeName, { where, from, to }) {
  const matchesWhere = createMatcher(where);
  const dateProperty = getRecordType(typeName).partition?.dateProperty;
  const isInRange = (date) => (!from || isNotAfter(from, date)) && (!to || isNotAfter(date, to));
  return (record) => matchesWhere(record) && (!dateProperty || isInRange(record[dateProperty]));
}

/** Reads the `confirmed` records through `layers`; an earlier layer masks a later one. */
export function createRecordReader(confirmed, layers) {
  const findMaskingLayer = (typeName, id) => layers.find((layer) => layer.getRecord(typeName, id) !== undefined);

  // A pending deletion cascades through resident records only, so history is checked when it is read.
  const isOrphan = (typeName, record) =>
    layers.some(
      ({ deletedIds }) =>
        deletedIds.size > 0 && ANCESTOR_PROPERTIES[typeName].some((property) => deletedIds.has(record[property])),
    );

  /** Selects, among the `records` of `layer` or else the confirmed ones, those that no layer above masks. */
  function selectVisible(typeName, records, layer) {
    let visibleRecords = records;
    for (const upperLayer of layer ? layers.slice(0, layers.indexOf(layer)) : layers) {
      const changes = upperLayer.changesByType.get(typeName);
      if (changes) visibleRecords = visibleRecords.filter((record) => !changes.has(record.id));
    }
    const hasDeletions = layers.some(({ deletedIds }) => deletedIds.size > 0);
    return hasDeletions ? visibleRecords.filter((record) => !isOrphan(typeName, record)) : visibleRecords;
  }

  /** Returns a record that is in memory: a resident or an unconfirmed one. */
  function getRecord(typeName, id) {
    const layer = findMaskingLayer(typeName, id);
    const record = layer ? layer.getRecord(typeName, id) : confirmed.getTable(typeName).getRecord(id);
    return record && !isOrphan(typeName, record) ? record : null;
  }

  const findUnconfirmed = (typeName, where) =>
    layers.flatMap((layer) => selectVisible(typeName, layer.findRecords(typeName, where), layer));

  const findConfirmed = (typeName, where) => selectVisible(typeName, confirmed.getTable(typeName).findRecords(where));

  const findInMemory = (typeName, where) => findConfirmed(typeName, where).concat(findUnconfirmed(typeName, where));

  async function queryRecords(typeName, query) {
    const where = query.where ?? {};
    const listUnmaskedIds = () => toArray(where.id).filter((id) => !findMaskingLayer(typeName, id));
    const history = await ('id' in where
      ? confirmed.findHistoryById(typeName, listUnmaskedIds())
      : confirmed.readHistory(typeName, [where], query));
    const matchesQuery = createQueryMatcher(typeName, query);
    const records = [
      ...selectVisible(typeName, history.filter(matchesQuery)),
      ...findInMemory(typeName, where).filter(matchesQuery),
    ];
    // After an interrupted write, a moved record is stored twice until that reply is downloaded again.
    return [...indexById(records).values()];
  }

  /** Implements `loadRecords` of `evaluateMutations` for filters other than by id. */
  async function findByFilters(typeName, filters) {
    const history = createRecordTable(await confirmed.readHistory(typeName, filters));
    return filters.flatMap((filter) => [
      ...findInMemory(typeName, filter),
      ...selectVisible(typeName, history.findRecords(filter)),
    ]);
  }

  return {
    getRecord,
    findResident: (typeName, where) =>
      findConfirmed(typeName, where).concat(
        findUnconfirmed(typeName, where).filter((record) => isResident(typeName, record)),
      ),
    findUnconfirmedHistory: (typeName) => findUnconfirmed(typeName).filter((record) => !isResident(typeName, record)),
    listPartitionKeys: confirmed.listPartitionKeys,
    scanPartitions: async (typeName, keys) => selectVisible(typeName, await confirmed.scanPartitions(typeName, keys)),
    queryRecords,
    findByFilters,
  };
}
