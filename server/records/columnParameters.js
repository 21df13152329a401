// A write sends one text parameter for each column, with a line for each record. PostgreSQL reads that faster than one
// JSON array of records.

// A string of these types is a validated literal. Any other value is sent as JSON, so no value has a line break.
const LITERAL_SQL_TYPES = ['uuid', 'date', 'timestamptz'];

/** Returns the parameter of each of `columns`. */
export const encodeColumns = (columns, records) =>
  columns.map(({ property, sqlType }) => {
    const encodeValue = LITERAL_SQL_TYPES.includes(sqlType) ? String : JSON.stringify;
    return records.map((record) => encodeValue(record[property] ?? null)).join('\n');
  });

function decodeLine({ name, sqlType }) {
  if (sqlType === 'text') return `line.${name}::json #>> '{}'`;
  if (sqlType === 'uuid[]') return `translate(line.${name}, '[]', '{}')::uuid[]`;
  return `line.${name}::${sqlType}`;
}

/** Returns a SELECT of `columns` and `ordinality` from the values of `encodeColumns`, which start at `$firstIndex`. */
export function selectEncodedColumns(columns, firstIndex) {
  const splits = columns.map((_column, index) => `string_to_array($${firstIndex + index}, E'\\n', 'null')`);
  return `
    SELECT ordinality, ${columns.map((column) => `${decodeLine(column)} AS ${column.name}`)}
    FROM unnest(${splits}) WITH ORDINALITY line (${columns.map(({ name }) => name)})`;
}
