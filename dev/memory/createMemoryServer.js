import { startTemporaryServer } from '../startTemporaryServer.js';
import { createMemoryAccountRepository } from './accountRepository.js';
import { createMemoryForecastRepository } from './forecastRepository.js';
import { createMemoryPushRepository } from './pushRepository.js';
import { createMemoryRecordRepository } from './recordRepository.js';

/** The in-memory counterpart of `createRepositories`. Transactions run one at a time, and are not rolled back. */
function createMemoryRepositories() {
  const records = createMemoryRecordRepository();
  const repositories = {
    records,
    accounts: createMemoryAccountRepository(records),
    pushes: createMemoryPushRepository(),
    forecasts: createMemoryForecastRepository(),
  };
  let lastTransaction = Promise.resolve();

  return {
    ...repositories,
    runTransaction(operation) {
      const runOperation = () => operation(repositories);
      lastTransaction = lastTransaction.then(runOperation, runOperation);
      return lastTransaction;
    },
    checkHealth: async () => undefined,
  };
}

/** Serves the real routes with no database. Takes and returns what `startTemporaryServer` does. */
export const createMemoryServer = (overrides) => startTemporaryServer(createMemoryRepositories(), overrides);
