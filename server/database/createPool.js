import { userInfo } from 'node:os';

import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);

// Columns are read in the form that the API returns. A `date` is a calendar day and never becomes an instant.
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, (text) => text);
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());

/** Adds the operating-system user to a URL that names none, as psql does. `pg` reads $USER, which can be unset. */
export function resolveConnectionString(databaseUrl) {
  const url = new URL(databaseUrl);
  if (!url.username && !url.searchParams.has('user') && !process.env.PGUSER) {
    url.searchParams.set('user', userInfo().username);
  }
  return url.href;
}

/** Creates a connection pool that discards broken connections and opens new ones on demand. */
export function createPool(databaseUrl, logger) {
  const pool = new pg.Pool({
    connectionString: resolveConnectionString(databaseUrl),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    application_name: 'zafral',
    keepAlive: true,
    // A connection holds its prepared statements and PostgreSQL's caches, so one stays open while the server is idle.
    min: 1,
    pipeline: true,
    types,
  });
  // An 'error' event with no listener ends the process. The pool emits it for idle clients only.
  const logConnectionError = (error) => logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('acquire', (client) => client.on('error', logConnectionError));
  pool.on('release', (_error, client) => client.off('error', logConnectionError));
  return pool;
}
