import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { after, test } from 'node:test';

import { createTemporaryDatabase } from '../../dev/database.js';
import { startTemporaryServer } from '../../dev/startTemporaryServer.js';
import { createPool } from '../database/createPool.js';
import { isDatabaseUnavailable } from '../database/databaseErrors.js';
import { migrateDatabase } from '../database/migrate.js';
import { openDatabase } from '../database/openDatabase.js';
import { scheduleJobs } from '../jobs/scheduleJobs.js';
import { assertError } from './support/accountRequests.js';
import { createRecordingLogger } from './support/createRecordingLogger.js';
import { startDatabaseProxy } from './support/startDatabaseProxy.js';
import { createClient, generateEmail, openTestDatabase } from './support/startTestServer.js';

const { logger, lines } = createRecordingLogger();
const database = await openTestDatabase();
after(() => database.close());

test('the server answers 503 while the database restarts, and then recovers', async (context) => {
  const proxy = await startDatabaseProxy(database.url);
  const { repositories, close } = await openDatabase(proxy.url, logger);
  const server = await startTemporaryServer(repositories, { logger });
  context.after(() => server.stop().then(close).then(proxy.stop));
  const client = createClient(server.url, await server.signUpOwner());
  await Promise.all([client.get('/account'), client.get('/account')]);

  const interruptedTransaction = repositories.runTransaction(async ({ accounts }) => {
    await accounts.incrementCounter('interrupted', 0, 1000);
    await proxy.stop();
  });
  await assert.rejects(interruptedTransaction, isDatabaseUnavailable);
  for (const request of [client.get('/health'), client.get('/farms'), client.post('/auth/logout')]) {
    assertError(await request.expect('Retry-After', '5'), 503, 'service_unavailable');
  }

  await proxy.start();
  await client.get('/health').expect(200);
  await client.patch('/organization').send({ name: 'After the restart' }).expect(200);
  assert.equal(await repositories.accounts.getCounter('interrupted', 0), null);
});

test('a connection that PostgreSQL terminates counts as an outage and is replaced', async () => {
  await assert.rejects(database.pool.query('SELECT pg_terminate_backend(pg_backend_pid())'), isDatabaseUnavailable);
  await assert.doesNotReject(database.repositories.checkHealth());
});

test('shutdown refuses new connections and finishes the request in flight', async () => {
  const events = new EventEmitter();
  const mailer = { send: () => new Promise((resolve) => events.emit('send', resolve)) };
  const server = await startTemporaryServer(database.repositories, { mailer });
  const client = createClient(server.url);
  const status = client
    .post('/auth/code/request')
    .send({ email: generateEmail() })
    .then((response) => response.status);

  const [finishSending] = await once(events, 'send');
  const stopped = server.stop();
  await assert.rejects(client.get('/health'), /ECONNREFUSED/);
  finishSending();
  assert.equal(await status, 202);
  await stopped;
});

test('replicas that start together apply each migration once', async (context) => {
  const { url, drop } = await createTemporaryDatabase();
  const pool = createPool(url, logger);
  context.after(() => pool.end().then(drop));
  const results = await Promise.all([1, 2, 3].map(() => migrateDatabase(pool, logger)));
  assert.equal(results.filter((migrationNames) => migrationNames.length > 0).length, 1);
});

test('jobs run at start, a failure is logged, and stopping waits for a running job', async () => {
  const jobs = [
    { name: 'failing', pattern: '0 0 1 1 *', run: () => Promise.reject(new Error('Expected failure')) },
    {
      name: 'counting',
      pattern: '0 0 1 1 *',
      run: ({ repositories }) => repositories.accounts.incrementCounter('job', 0, 1),
    },
  ];
  await scheduleJobs(jobs, { logger, repositories: database.repositories }).stop();
  assert.equal((await database.repositories.accounts.getCounter('job', 0)).hitCount, 1);
  assert.ok(lines.some((line) => JSON.parse(line).job === 'failing'));
});
