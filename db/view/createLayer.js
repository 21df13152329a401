import { getOrCreate } from '@zafral/domain/collections.js';
import isDeepEqual from 'fast-deep-equal';
import { createRecordTable } from './createRecordTable.js';

export const setChange = (changesByType, typeName, id, record) =>
  getOrCreate(changesByType, typeName, () => new Map()).set(id, record);

/** Unconfirmed writes and deletions that mask the records beneath them. */
export function createLayer() {
  const changesByType = new Map();
  const tablesByType = new Map();
  const deletedIds = new Set();

  /** A null `record` is a deletion. */
  function setRecord(typeName, id, record) {
    setChange(changesByType, typeName, id, record);
    getOrCreate(tablesByType, typeName, () => createRecordTable()).setRecord(id, record);
    if (record) deletedIds.delete(id);
    else deletedIds.add(id);
  }

  return {
    changesByType,
    deletedIds,
    /** Returns the record, null for a deletion, or undefined when this layer does not mask the id. */
    getRecord: (typeName, id) => changesByType.get(typeName)?.get(id),
    findRecords: (typeName, where) => tablesByType.get(typeName)?.findRecords(where) ?? [],

    addLayer(layer) {
      for (const [typeName, changes] of layer.changesByType)
        changes.forEach((record, id) => setRecord(typeName, id, record));
    },

    /** Adds a result of `evaluateMutations`. A record equal to its version in `previousLayer` keeps that identity. */
    addEvaluation({ writes, deletions }, previousLayer) {
      for (const { recordType, record } of writes) {
        const previous = previousLayer?.getRecord(recordType, record.id);
        setRecord(recordType, record.id, isDeepEqual(record, previous) ? previous : record);
      }
      for (const { recordType, recordId } of deletions) setRecord(recordType, recordId, null);
    },
  };
}

/** Lists the type names whose records differ between two layers. */
export function listChangedTypes(firstLayer, secondLayer) {
  const listDifferences = (layer, other) =>
    [...layer.changesByType]
      .filter(([typeName, changes]) => [...changes].some(([id, record]) => other.getRecord(typeName, id) !== record))
      .map(([typeName]) => typeName);
  return [...listDifferences(firstLayer, secondLayer), ...listDifferences(secondLayer, firstLayer)];
}
