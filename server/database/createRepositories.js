import { createAccountRepository } from '../accounts/createAccountRepository.js';
import { createAlertJobRepository } from '../alerts/createAlertJobRepository.js';
import { createPushRepository } from '../push/createPushRepository.js';
import { createRecordRepository } from '../records/createRecordRepository.js';
import { createForecastRepository } from '../weather/createForecastRepository.js';

const HEALTH_TIMEOUT_MS = 3000;

/** Binds every repository to `queryable`: the pool, or the client of one transaction. */
function bindRepositories(queryable, deferResult = (promise) => promise) {
  return {
    records: createRecordRepository(queryable, deferResult),
    accounts: createAccountRepository(queryable),
    alertJob: createAlertJobRepository(queryable),
    pushes: createPushRepository(queryable),
    forecasts: createForecastRepository(queryable),
  };
}

/**
 * Calls `operation` with repositories that send record writes without waiting, so that it continues while PostgreSQL
 * executes them. The connection runs statements in order, so a later read sees them. Settles after the last write, and
 * rejects with the error of the first that failed: later statements report only an aborted transaction.
 */
async function runPipelined(client, operation) {
  const writeErrors = [];
  const pendingWrites = [];
  function deferResult(promise) {
    pendingWrites.push(promise.catch((error) => writeErrors.push(error)));
  }
  async function waitForWrites() {
    await Promise.all(pendingWrites);
    if (writeErrors.length > 0) throw writeErrors[0];
  }
  try {
    return await operation(bindRepositories(client, deferResult));
  } finally {
    await waitForWrites();
  }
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
        const result = await runPipelined(client, operation);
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
