import pg from 'pg';

/** Returns the rows of every table in the catalogue as sorted text, by table name. */
export async function dumpTables(pool) {
  const { rows: tables } = await pool.query('SELECT tablename FROM pg_tables WHERE schemaname = current_schema()');
  const dump = {};
  for (const { tablename } of tables) {
    const { rows } = await pool.query(
      `SELECT entry::text AS text FROM ${pg.escapeIdentifier(tablename)} entry ORDER BY 1`,
    );
    dump[tablename] = rows.map(({ text }) => text);
  }
  return dump;
}

/** Returns the names of the tables that have a row containing any of `values`. */
export async function findTablesContaining(pool, values) {
  const hasValue = (row) => values.some((value) => row.includes(value));
  return Object.entries(await dumpTables(pool)).flatMap(([name, rows]) => (rows.some(hasValue) ? [name] : []));
}
