import { splitIntoBatches } from '@zafral/domain/collections.js';
import { isResident } from '@zafral/domain/records/partitions.js';
import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';
import { createRecordTable } from '../view/createRecordTable.js';
import { createHistoryIndex } from './createHistoryIndex.js';
import { createHistoryTable } from './createHistoryTable.js';
import { createPartitionCache } from './createPartitionCache.js';
import { openChunkedCollection } from './openChunkedCollection.js';
import { findPartitionKeys, getPartitionKey } from './partitionKeys.js';

const RESIDENT_CHUNK_SIZE = 32_000;
const SCAN_PARTITION_COUNT = 100;

export const getGenerationNamespace = (generation) => `records/${generation}/`;

/** Opens the records that the server has confirmed: resident ones are read now, history on demand. */
export async function openConfirmedRecords(documents, { generation, chunkCounts }) {
  const namespace = getGenerationNamespace(generation);
  const storageOptions = { documents, namespace, cache: createPartitionCache() };

  async function openType({ name: typeName, partition }) {
    const name = `${namespace}resident/${typeName}`;
    const chunkCount = chunkCounts[name] ?? 0;
    const collection = await openChunkedCollection({ documents, name, chunkCount, chunkSize: RESIDENT_CHUNK_SIZE });
    const history =
      partition && createHistoryTable(storageOptions, typeName, (record) => getPartitionKey(typeName, record));
    const indexes = (partition?.indexProperties ?? []).map((property) =>
      createHistoryIndex(storageOptions, typeName, property),
    );
    const historyStores = history ? [...indexes, history] : [];
    return [typeName, { collection, history, indexes, historyStores, table: createRecordTable(collection.getItems()) }];
  }
  const types = new Map(await Promise.all(Object.values(RECORD_TYPES).map(openType)));

  async function findHistoryById(typeName, ids) {
    const { table, history } = types.get(typeName);
    return history ? history.findRecordsById(ids.filter((id) => id && !table.getRecord(id))) : [];
  }

  const findRecord = async (typeName, id) =>
    types.get(typeName).table.getRecord(id) ?? (await findHistoryById(typeName, [id]))[0];

  /** Resolves to a superset of the history records that match any of `wheres` within `dates`. */
  async function readHistory(typeName, wheres, dates) {
    const { history, indexes } = types.get(typeName);
    if (!history) return [];
    const index = indexes.find(({ coversFilter }) => wheres.every(coversFilter));
    if (index) return index.readRecords(wheres.filter((where) => !isResident(typeName, where)));
    const { listKeys } = history;
    return history.readRecords(await findPartitionKeys({ typeName, listKeys, findRecord }, wheres, dates));
  }

  const listPartitionKeys = async (typeName) => (await types.get(typeName).history?.listKeys(null)) ?? [];
  const scanPartitions = (typeName, keys) => types.get(typeName).history.readRecords(keys, { fillsCache: false });

  /** Resolves to every record that `predicate` accepts, reading history in bounded steps. */
  async function scanRecords(typeName, predicate) {
    const batches = [types.get(typeName).table.findRecords().filter(predicate)];
    for (const keys of splitIntoBatches(await listPartitionKeys(typeName), SCAN_PARTITION_COUNT)) {
      batches.push((await scanPartitions(typeName, keys)).filter(predicate));
    }
    return batches.flat();
  }

  async function planTypeWrite(typeName, changes) {
    const { collection, table, history, historyStores } = types.get(typeName);
    const residentChanges = new Map();
    const historyChanges = new Map();
    for (const [id, record] of changes) {
      const wasResident = Boolean(table.getRecord(id));
      const residentRecord = record && isResident(typeName, record) ? record : null;
      const historyRecord = residentRecord ? null : record;
      if (wasResident || residentRecord) residentChanges.set(id, residentRecord);
      // Also for a resident record: an interrupted write can have left a copy of it in history.
      if (history) historyChanges.set(id, historyRecord);
    }
    const commitTable = () => residentChanges.forEach((record, id) => table.setRecord(id, record));
    const historyPlans = [];
    for (const historyStore of historyStores) historyPlans.push(await historyStore.planWrite(historyChanges));
    return {
      historyPlans,
      residentPlans: [collection.planWrite(residentChanges), { documents: [], commit: commitTable }],
    };
  }

  /**
   * Writes `changesByType` (type name to id to record or null) through `writePlans(plans)`. History comes first, so
   * the resident records, whose summaries count it, commit in the same batch as the queue and the cursor.
   */
  async function writeChanges(changesByType, writePlans) {
    try {
      const plans = [];
      for (const [typeName, changes] of changesByType) plans.push(await planTypeWrite(typeName, changes));
      await writePlans([...plans.flatMap((plan) => plan.historyPlans), ...plans.flatMap((plan) => plan.residentPlans)]);
    } catch (error) {
      for (const typeName of changesByType.keys()) {
        for (const historyStore of types.get(typeName).historyStores) historyStore.unloadIndexes();
      }
      throw error;
    }
  }

  return {
    getTable: (typeName) => types.get(typeName).table,
    findRecord,
    findHistoryById,
    readHistory,
    listPartitionKeys,
    scanPartitions,
    scanRecords,
    writeChanges,
  };
}
