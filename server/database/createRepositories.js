import { createAccountRepository } from '../accounts/createAccountRepository.js';
import { createAlertJobRepository } from '../alerts/createAlertJobRepository.js';
import { createPushRepository } from '../push/createPushRepository.js';
import { createRecordRepository } from '../records/createRecordRepository.js';
import { createForecastRepository } from '../weather/createForecastRepository.js';

const HEALTH_TIMEOUT_MS = 3000;

/** Binds every repository to `queryable`: the pool, or the client of one transaction. */
function bindRepositories(queryable) {
  return {
    records: createRecordRepository(queryable),
    accounts: createAccountRepository(queryable),
    alertJob: createAlertJobRepository(queryable),
    pushes: createPushRepository(queryable),
    forecasts: createForecastRepository(queryable),
  };
}

/** Creates the PostgreSQL repositories. A call outside `runTransaction` commits on its own. */
export function createRepositories(pool) {
  return {
    ...bindRepositories(pool),

    /** Calls `operation(repositories)` in one transaction, which commits unless it throws, and returns its result. */
    async runTransaction(operation) {
      const client = await pool.connect();
      let rollbackError;
      try {
        await client.query('BEGIN');
        const result = await operation(bindRepositories(client));
        await client.query('COMMIT');
        return result;
      } catch (error) {
        await client.query('ROLLBACK').catch((failure) => {
          rollbackError = failure;
        });
        throw error;
      } finally {
        // Releasing with an error closes the connection, which also ends its transaction.
        client.release(rollbackError);
      }
    },

    /** Rejects unless the database answers. */
    async checkHealth() {
      await pool.query({ text: 'SELECT 1', query_timeout: HEALTH_TIMEOUT_MS });
    },
  };
}
