import { getRecordType } from '@zafral/domain/records/recordTypes.js';
import { toArray } from '../toArray.js';
import { createHistoryTable } from './createHistoryTable.js';

/**
 * A covering index of one history type: a copy of each record whose reference `property` is set, partitioned by that id
 * and by year. A query by the reference then reads its own records, which the main partitions scatter over every month.
 */
export function createHistoryIndex(storageOptions, typeName, property) {
  const { dateProperty } = getRecordType(typeName).partition;
  const getKey = (record) => `${record[property]}/${record[dateProperty].slice(0, 4)}`;
  const table = createHistoryTable(storageOptions, `${typeName}.${property}`, getKey);
  return {
    coversFilter: (where) => toArray(where[property]).every(Boolean),
    /** Resolves to a superset of the records that match any of `wheres`, each of which `coversFilter` accepts. */
    async readRecords(wheres) {
      const ownerIds = new Set(wheres.flatMap((where) => where[property]));
      return table.readRecords(await table.listKeys([...ownerIds]));
    },
    planWrite: (changes) =>
      table.planWrite(new Map([...changes].map(([id, record]) => [id, record?.[property] ? record : null]))),
    unloadIndexes: table.unloadIndexes,
  };
}
