import { randomBytes } from 'node:crypto';

import pg from 'pg';

import { resolveConnectionString } from '../server/database/createPool.js';

const MAINTENANCE_DATABASE_NAME = 'postgres';
const UNKNOWN_DATABASE_SQLSTATE = '3D000';

export const DEV_DATABASE_URL = process.env.DATABASE_URL || 'postgres://localhost/zafral_dev';

const getDatabaseName = (databaseUrl) => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function runStatement(databaseUrl, statement) {
  const client = new pg.Client({
    connectionString: resolveConnectionString(databaseUrl),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function runMaintenanceStatement(databaseUrl, buildStatement) {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  return runStatement(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME), buildStatement(identifier));
}

const createDatabase = (databaseUrl) => runMaintenanceStatement(databaseUrl, (name) => `CREATE DATABASE ${name}`);

/** Creates the database that `databaseUrl` names, unless it exists. */
export async function ensureDatabase(databaseUrl) {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE_SQLSTATE) throw error;
    await createDatabase(databaseUrl);
  }
}

/** Creates an empty database with a random name on the server of `DEV_DATABASE_URL`. */
export async function createTemporaryDatabase() {
  const url = replaceDatabaseName(DEV_DATABASE_URL, `zafral_test_${randomBytes(8).toString('hex')}`);
  await createDatabase(url);
  return { url, drop: () => runMaintenanceStatement(url, (name) => `DROP DATABASE ${name} WITH (FORCE)`) };
}
