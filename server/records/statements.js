// The SQL that is the same for every record table. $1 is always the organisation.
//
// A statement with a `name` is prepared once per connection. `(SELECT $n)` hides a value from the planner, which
// would otherwise take an organisation that is newer than its statistics to be empty, and scan all of its rows.
import pg from 'pg';

import { selectEncodedColumns } from './columnParameters.js';
import { getSortProperties, isPartitionOrdered, TABLES } from './tables.js';

const IN_ORGANIZATION = 'org_id = (SELECT $1::uuid)';
// The predicate of the partial indexes that sync reads: see 001_records.sql.
const IS_NUMBERED = 'change_number > 0';

const formatOutputColumn = ({ property, name, sqlType }) =>
  sqlType === 'timestamptz'
    ? `to_char(stored.${name} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "${property}"`
    : `stored.${name} AS "${property}"`;

/** Adds the relation `record`: the row `stored` with the names and formats of the API. */
const joinRecord = (table) =>
  `CROSS JOIN LATERAL (SELECT ${Object.values(table.columns).map(formatOutputColumn)}) record`;

/** Keeps the rows of `selection` that start within `maxBytes`, so the first row is kept whatever its size. */
const limitBytes = (selection, { columns, order, maxBytes }) => `
  SELECT ${columns}, json, octet_length(json) AS "byteCount"
  FROM (
    SELECT *, sum(octet_length(json)) OVER (ORDER BY ${order} ROWS UNBOUNDED PRECEDING) AS total_bytes
    FROM (${selection}) selection
  ) page
  WHERE total_bytes - octet_length(json) < ${maxBytes}
  ORDER BY ${order}`;

/** $2: ids. The lateral LIMIT makes each id one probe of the primary key. */
const buildSelectByIds = (table) => ({
  name: `select_${table.name}`,
  text: `
    SELECT row_to_json(record) AS record
    FROM unnest($2::uuid[]) requested (id)
    CROSS JOIN LATERAL (SELECT * FROM ${table.name} WHERE org_id = $1 AND id = requested.id LIMIT 1) stored
    ${joinRecord(table)}`,
});

/**
 * Starts an INSERT of whole rows, which takes `writtenColumns` from the parameters and any others from `stored`.
 * $2: the change number before the first row. From $3: `encodeColumns` of `writtenColumns`.
 */
function insertWrittenRecords(table, writtenColumns) {
  const columns = Object.values(table.columns).filter(({ property }) => property !== 'orgId');
  const selectValue = (column) => `${writtenColumns.includes(column) ? 'written' : 'stored'}.${column.name}`;
  return `
    INSERT INTO ${table.name} (org_id, change_number, ${columns.map(({ name }) => name)})
    SELECT $1::uuid, $2::bigint + ordinality, ${columns.map(selectValue)}
    FROM (${selectEncodedColumns(writtenColumns, 3)}) written`;
}

/**
 * Sets `writtenColumns`, which include `id`, of existing rows. The planner can join an UPDATE to its values by scanning
 * the organisation, whereas the lateral LIMIT and ON CONFLICT each probe the primary key. The outer join makes a missing
 * row violate NOT NULL instead of being skipped.
 */
export function buildUpdate(table, writtenColumns) {
  const updatedNames = ['change_number', ...writtenColumns.map(({ name }) => name).filter((name) => name !== 'id')];
  return {
    text: `
      ${insertWrittenRecords(table, writtenColumns)}
      LEFT JOIN LATERAL (SELECT * FROM ${table.name} WHERE org_id = $1 AND id = written.id LIMIT 1) stored ON true
      ON CONFLICT (org_id, id) DO UPDATE SET ${updatedNames.map((name) => `${name} = excluded.${name}`)}`,
  };
}

/** By type name, the statements whose text never varies. */
export const TABLE_STATEMENTS = Object.fromEntries(
  Object.entries(TABLES).map(([typeName, table]) => [
    typeName,
    {
      selectByIds: buildSelectByIds(table),
      insert: { name: `insert_${table.name}`, text: insertWrittenRecords(table, Object.values(table.columns)) },
      deleteByIds: { text: `DELETE FROM ${table.name} WHERE ${IN_ORGANIZATION} AND id = ANY ($2::uuid[])` },
    },
  ]),
);

// The planner cannot see the rows that an import has inserted so far, and would join by scanning them for each chunk.
const PROBED_KEYS = { delivery: 'frontId,ticketKey' };

/** Like `buildSelectByIds`, for the `columns` of another unique index. */
const buildSelectByKeys = (table, columns, arrays) => ({
  text: `
    SELECT row_to_json(record) AS record
    FROM (SELECT DISTINCT * FROM unnest(${arrays}) requested (${columns.map(({ name }) => name)})) requested
    CROSS JOIN LATERAL (
      SELECT * FROM ${table.name}
      WHERE ${[IN_ORGANIZATION, ...columns.map(({ name }) => `${name} = requested.${name}`)].join(' AND ')} LIMIT 1
    ) stored ${joinRecord(table)}`,
});

/** From $2: one array of values for each of `properties`. An array column must be the only property. */
export function buildSelectByProperties(table, properties) {
  const columns = properties.map((property) => table.columns[property]);
  const arrays = columns.map(({ sqlType }, index) => `$${index + 2}::${sqlType}[]`);
  if (PROBED_KEYS[table.type.name] === properties.join()) return buildSelectByKeys(table, columns, arrays);
  const condition =
    columns[0].sqlType === 'uuid[]'
      ? `stored.${columns[0].name} && $2::uuid[]`
      : `(${columns.map(({ name }) => `stored.${name}`)}) IN (SELECT * FROM unnest(${arrays}))`;
  return {
    text: `
      SELECT row_to_json(record) AS record FROM ${table.name} stored ${joinRecord(table)}
      WHERE ${IN_ORGANIZATION} AND ${condition}`,
  };
}

function listScopeConditions(table, scope) {
  const conditions = isPartitionOrdered(scope) ? [IS_NUMBERED] : [];
  const residentWhen = table.type.partition?.residentWhen;
  if (scope === 'all' || scope === 'dated' || !residentWhen) return conditions;
  // A partial index matches only literal values.
  const isResident = `${table.columns[residentWhen.property].name} IN (${residentWhen.values.map(pg.escapeLiteral)})`;
  return [...conditions, scope === 'resident' ? isResident : `NOT ${isResident}`];
}

/** Returns the statement of `listRows`, with its values. */
export function buildSelectPage(orgId, table, { scope = 'all', where = {}, afterKey, maxRows, maxBytes }) {
  const values = [orgId, maxRows, maxBytes];
  const addParameter = ({ sqlType }, value) => `$${values.push(value)}::${sqlType}`;
  const sortColumns = getSortProperties(table.type.name, scope).map((property) => table.columns[property]);
  const order = sortColumns.map(({ name }) => name);

  const conditions = [IN_ORGANIZATION, ...listScopeConditions(table, scope)];
  for (const [property, value] of Object.entries(where)) {
    conditions.push(`${table.columns[property].name} = ${addParameter(table.columns[property], value)}`);
  }
  if (afterKey) {
    conditions.push(`(${order}) > (${sortColumns.map((column, index) => addParameter(column, afterKey[index]))})`);
  }
  // OFFSET 0 keeps the subquery whole, so that each row is serialised once.
  const selection = `
    SELECT ${order.map((name) => `stored.${name}`)}, row_to_json(record)::text AS json
    FROM (
      SELECT * FROM ${table.name} WHERE ${conditions.join(' AND ')} ORDER BY ${order} LIMIT (SELECT $2::integer)
    ) stored ${joinRecord(table)}
    ORDER BY ${order.map((name) => `stored.${name}`)} OFFSET 0`;
  return { text: limitBytes(selection, { columns: 'id', order, maxBytes: '$3' }), values };
}

const selectChangedRows = (tableName) => `
  SELECT * FROM ${tableName}
  WHERE ${IN_ORGANIZATION} AND ${IS_NUMBERED} AND change_number > (SELECT $2::bigint)`;

const changeSelections = [
  ...Object.values(TABLES).map(
    (table) => `
      SELECT change_number, '${table.type.name}' AS record_type, stored.id, row_to_json(record)::text AS json
      FROM (${selectChangedRows(table.name)}) stored ${joinRecord(table)}`,
  ),
  `SELECT change_number, record_type, id, 'null' FROM (${selectChangedRows('tombstones')}) stored`,
];
const FIRST_CHANGES = 'ORDER BY change_number LIMIT (SELECT $3::integer)';

/** $2: the last change number sent. $3: rows. $4: bytes. One statement, so every table is read in one snapshot. */
export const SELECT_CHANGES = {
  name: 'select_changes',
  text: limitBytes(
    `${changeSelections.map((selection) => `(${selection} ${FIRST_CHANGES})`).join(' UNION ALL ')} ${FIRST_CHANGES}`,
    {
      columns: 'change_number AS "changeNumber", record_type AS "recordType", id',
      order: 'change_number',
      maxBytes: '$4',
    },
  ),
};
