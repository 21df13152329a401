import supertest from 'supertest';

import { createTemporaryDatabase } from '../../../dev/database.js';
import { startTemporaryServer } from '../../../dev/startTemporaryServer.js';
import { openDatabase } from '../../database/openDatabase.js';
import { createLogger } from '../../logger.js';

export { TEST_PASSWORD, generateEmail } from '../../../dev/startTemporaryServer.js';

/** Returns a supertest agent for `url` that sends the token of `session`, when given. */
export function createClient(url, session) {
  const agent = supertest.agent(url);
  return session ? agent.auth(session.token, { type: 'bearer' }) : agent;
}

/** Creates a migrated throwaway database, and returns `{url, pool, repositories, close()}`. Closing drops it. */
export async function openTestDatabase() {
  const { url, drop } = await createTemporaryDatabase();
  const database = await openDatabase(url, createLogger({ level: 'error' })).catch(async (error) => {
    await drop();
    throw error;
  });
  return { ...database, url, close: () => database.close().then(drop) };
}

/** `startTemporaryServer` on a throwaway PostgreSQL database, plus `pool`, `databaseUrl` and `createClient(session?)`. */
export async function startTestServer(overrides) {
  const database = await openTestDatabase();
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
