import { StartupError } from '../runCommand.js';
import { createPool } from './createPool.js';
import { createRepositories } from './createRepositories.js';
import { migrateDatabase } from './migrate.js';

/** Connects to `databaseUrl` and applies the pending migrations. Throws a `StartupError` when it cannot connect. */
export async function openDatabase(databaseUrl, logger) {
  const pool = createPool(databaseUrl, logger);
  const repositories = createRepositories(pool);
  try {
    await repositories.checkHealth().catch((error) => {
      throw new StartupError(`DATABASE_URL is unusable: ${error.message || error.code}.`, { cause: error });
    });
    await migrateDatabase(pool, logger);
  } catch (error) {
    await pool.end();
    throw error;
  }
  return { pool, repositories, close: () => pool.end() };
}
