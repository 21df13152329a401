// A sync request can hold its mutations by column. A property name then appears once, and similar values are adjacent,
// so the request is shorter and compresses better.
import { groupBy } from '../collections.js';

export const MUTATION_COLUMNS = ['mutationId', 'recordId', 'editedAt', 'baseVersion'];

// In a column, undefined would become null. So records that omit different properties go into different tables.
const listDefinedProperties = (record) => Object.keys(record ?? {}).filter((name) => record[name] !== undefined);

const getTableKey = ({ recordType, operation, record }) =>
  `${recordType} ${operation} ${listDefinedProperties(record)}`;

const pickColumns = (rows, names) => Object.fromEntries(names.map((name) => [name, rows.map((row) => row[name])]));

/** Returns `{recordType, operation, indexes, ...columns, record: columns}` for each shape of mutation in `mutations`. */
export function encodeMutationTables(mutations) {
  const indexGroups = groupBy(mutations.keys(), (index) => getTableKey(mutations[index]));
  return Array.from(indexGroups.values(), (indexes) => {
    const rows = indexes.map((index) => mutations[index]);
    const records = rows.map(({ record }) => record);
    return {
      recordType: rows[0].recordType,
      operation: rows[0].operation,
      indexes,
      ...pickColumns(rows, MUTATION_COLUMNS),
      record: pickColumns(records, listDefinedProperties(records[0])),
    };
  });
}

/** The inverse of `encodeMutationTables`. The `indexes` of `tables` must together list each index from 0 once. */
export function decodeMutationTables(tables) {
  const mutations = [];
  for (const table of tables) {
    const recordProperties = Object.keys(table.record);
    table.indexes.forEach((index, rowIndex) => {
      const mutation = { recordType: table.recordType, operation: table.operation, record: {} };
      for (const name of MUTATION_COLUMNS) mutation[name] = table[name][rowIndex];
      for (const name of recordProperties) mutation.record[name] = table.record[name][rowIndex];
      mutations[index] = mutation;
    });
  }
  return mutations;
}
