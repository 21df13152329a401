import { fileURLToPath } from 'node:url';

import { runner } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/**
 * Applies the pending `.sql` migrations in one transaction, and returns their names.
 * Replicas that start together take turns on an advisory lock.
 */
export async function migrateDatabase(pool, logger) {
  const client = await pool.connect();
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: 'schema_migrations',
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: (message) => logger.debug(message),
    });
    const migrationNames = migrations.map(({ name }) => name);
    if (migrationNames.length > 0) logger.info({ migrationNames }, 'migrations applied');
    return migrationNames;
  } finally {
    client.release();
  }
}
