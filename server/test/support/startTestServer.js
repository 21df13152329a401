import supertest from 'supertest';

import { createTemporaryDatabase, runStatement } from '../../../dev/database.js';
import { startTemporaryServer } from '../../../dev/startTemporaryServer.js';
import { openDatabase } from '../../database/openDatabase.js';
import { createLogger } from '../../logger.js';

export { TEST_PASSWORD, generateEmail } from '../../../dev/startTemporaryServer.js';

/** Returns a supertest agent for `url` that sends the token of `session`, when given. */
export function createClient(url, session) {
  const agent = supertest.agent(url);
  return session ? agent.auth(session.token, { type: 'bearer' }) : agent;
}

/**
 * Creates a throwaway database, restores the SQL `dump` when given, and migrates it.
 * Returns `{url, pool, repositories, close()}`. Closing drops it.
 */
export async function openTestDatabase({ dump } = {}) {
  const { url, drop } = await createTemporaryDatabase();
  try {
    if (dump) await runStatement(url, dump);
    const database = await openDatabase(url, createLogger({ level: 'error' }));
    return { ...database, url, close: () => database.close().then(drop) };
  } catch (error) {
    await drop();
    throw error;
  }
}

/** `startTemporaryServer` on a throwaway PostgreSQL database, plus `pool`, `databaseUrl` and `createClient(session?)`. */
export async function startTestServer({ dump, ...overrides } = {}) {
  const database = await openTestDatabase({ dump });
  const server = await startTemporaryServer(database.repositories, overrides);

  return {
    ...server,
    pool: database.pool,
    databaseUrl: database.url,
    createClient: (session) => createClient(server.url, session),
    async stop() {
      await server.stop();
      await database.close();
    },
  };
}
