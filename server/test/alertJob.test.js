import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';

import { runAlertJob, runScheduledAlertJob } from '../alerts/alertJob.js';
import { PUSH_LEASE_MS } from '../alerts/sendPendingPushes.js';
import { updateFarmAlerts } from '../alerts/updateFarmAlerts.js';
import { listItems, startAlertServer, storeFarm } from './support/alertFixtures.js';
import { createRecordingLogger } from './support/createRecordingLogger.js';
import { findTablesContaining } from './support/dumpTables.js';
import { createSample, createSamples, recordStatements, storeChanges } from './support/recordRequests.js';

const NOW = '2024-03-11T15:00:00Z';
const OVERDUE_TASK = { dueDate: '2024-03-10' };
const NO_COUNTS = { openedAlertCount: 0, resolvedAlertCount: 0, pushCount: 0, failureCount: 0 };
const ONE_ALERT = { ...NO_COUNTS, openedAlertCount: 1, pushCount: 1 };

test('a task due yesterday opens one alert and sends one push to the active members', async (context) => {
  const { server, owner } = await startAlertServer(context, NOW);
  const technician = await server.addMember(owner, 'technician');
  const outsider = await server.signUpOwner();
  await storeChanges(server, owner, [createSample('member')]);
  await server.createClient(owner).patch('/organization').send({ language: 'es' }).expect(200);
  const ids = await storeFarm(server, owner, { task: OVERDUE_TASK });
  const otherTasks = [{ dueDate: '2024-03-11' }, { status: 'cancelled' }];
  await storeChanges(
    server,
    owner,
    createSamples(otherTasks.length, 'task', ids, (index) => otherTasks[index]),
  );

  assert.deepEqual(await runAlertJob(server.dependencies), ONE_ALERT);
  assert.deepEqual(await runAlertJob(server.dependencies), NO_COUNTS);

  const alerts = await listItems(server, owner, '/alerts');
  assert.deepEqual(
    alerts.map(({ kind, state, fieldId, taskId }) => [kind, state, fieldId, taskId]),
    [['overdue_task', 'open', ids.field, ids.task]],
  );
  assert.deepEqual(
    server.pushService.sends.map(({ userIds }) => new Set(userIds)),
    [new Set([owner.member.id, technician.member.id])],
  );
  assert.deepEqual(await listItems(server, technician, '/notifications'), [
    {
      id: alerts[0].id,
      title: 'Labor atrasada: Field 0',
      body: '«Task 0» venció el 10 de marzo. Plot 0 · Farm 0',
      sentAt: new Date(NOW).toISOString(),
    },
  ]);
  assert.deepEqual(await listItems(server, outsider, '/notifications'), []);
});

test('a monitoring alert opens past the threshold, stays acknowledged, and opens anew after a new gap', async (context) => {
  const { server, owner } = await startAlertServer(context, NOW);
  const ids = await storeFarm(server, owner, { field: { plantingDate: '2024-02-19' } });
  const listStates = async () => (await listItems(server, owner, '/alerts')).map(({ state }) => state).sort();
  const runJobAt = (time) => {
    server.clock.setTime(time);
    return runAlertJob(server.dependencies);
  };

  // Still day 21 in Caracas.
  assert.deepEqual(await runJobAt('2024-03-12T03:59:00Z'), NO_COUNTS);
  assert.deepEqual(await runJobAt('2024-03-12T10:00:00Z'), ONE_ALERT);
  const [{ alertId, body }] = server.pushService.sends;
  assert.equal(body, 'No inspection for 22 days. Plot 0 · Farm 0');

  await server.createClient(owner).patch(`/alerts/${alertId}`).send({ state: 'acknowledged' }).expect(200);
  assert.deepEqual(await runJobAt('2024-03-13T10:00:00Z'), NO_COUNTS);
  await storeChanges(server, owner, [createSample('inspection', ids, { at: '2024-03-13T10:00:00Z' })]);
  assert.deepEqual(await listStates(), ['resolved']);
  assert.deepEqual(await runJobAt('2024-04-04T10:00:00Z'), ONE_ALERT);
  assert.deepEqual(await listStates(), ['open', 'resolved']);
});

test('the job resolves open and acknowledged alerts that have no cause', async (context) => {
  const { server, owner } = await startAlertServer(context, NOW);
  const ids = await storeFarm(server, owner, { task: { dueDate: '2024-04-01' } });
  await storeChanges(server, owner, [
    createSample('alert', ids),
    createSample('alert', ids, { kind: 'overdue_task', taskId: ids.task, state: 'acknowledged' }),
  ]);
  assert.deepEqual(await runAlertJob(server.dependencies), { ...NO_COUNTS, resolvedAlertCount: 2 });
  assert.equal((await listItems(server, owner, '/alerts?state=resolved')).length, 2);
});

test('a push survives a crash before its send, a failed send and a crash after it, and arrives once', async (context) => {
  const { server, owner } = await startAlertServer(context, NOW, { logger: createRecordingLogger().logger });
  const ids = await storeFarm(server, owner, { task: OVERDUE_TASK });
  const failOnce = (object, name) =>
    context.mock.method(object, name, () => Promise.reject(new Error('Injected fault')), { times: 1 });
  const runAfterLease = () => {
    server.clock.advanceTime(PUSH_LEASE_MS);
    return runScheduledAlertJob(server.dependencies);
  };

  await updateFarmAlerts(server.dependencies, { orgId: owner.actor.orgId, id: ids.farm });
  failOnce(server.pushService, 'send');
  assert.deepEqual(await runScheduledAlertJob(server.dependencies), { ...NO_COUNTS, failureCount: 1 });
  failOnce(server.repositories.alertJob, 'dequeuePushes');
  await assert.rejects(runAfterLease(), /Injected fault/);
  assert.deepEqual(await runAfterLease(), { ...NO_COUNTS, pushCount: 1 });
  assert.deepEqual(await runAfterLease(), NO_COUNTS);
  assert.equal((await listItems(server, owner, '/notifications')).length, 1);
});

test('a farm that fails does not stop the others, and stays due', async (context) => {
  const { server, owner } = await startAlertServer(context, NOW, { logger: createRecordingLogger().logger });
  await storeFarm(server, owner, { task: OVERDUE_TASK });
  await storeFarm(server, owner, { task: OVERDUE_TASK });
  server.clock.setTime('2024-03-12T10:00:00Z');
  context.mock.method(server.repositories, 'runTransaction', () => Promise.reject(new Error('Fault')), { times: 1 });
  assert.deepEqual(await runScheduledAlertJob(server.dependencies), { ...ONE_ALERT, failureCount: 1 });
  assert.deepEqual(await runScheduledAlertJob(server.dependencies), ONE_ALERT);
});

test('the query count does not grow with the number of fields or alerts', async (context) => {
  const { server, owner } = await startAlertServer(context, NOW);
  const ids = await storeFarm(server, owner, {});
  async function countQueries(fieldCount) {
    const fields = createSamples(fieldCount, 'field', ids);
    const tasks = fields.map(({ recordId }) => createSample('task', { field: recordId }));
    await storeChanges(server, owner, [...fields, ...tasks]);
    const runJob = async () => assert.equal((await runAlertJob(server.dependencies)).pushCount, 2 * fieldCount);
    return (await recordStatements(server.pool, runJob)).length;
  }
  assert.equal(await countQueries(2), await countQueries(150));
});

test('deleting a farm or the organisation leaves none of its runs, pushes, devices or forecasts', async (context) => {
  const { server, owner } = await startAlertServer(context, NOW);
  const client = server.createClient(owner);
  const deletedIds = await storeFarm(server, owner, { farm: { name: 'Deleted farm' }, task: OVERDUE_TASK });
  const ids = await storeFarm(server, owner, { task: OVERDUE_TASK });
  await runAlertJob(server.dependencies);
  await storeChanges(server, owner, [createSample('task', ids)]);
  await updateFarmAlerts(server.dependencies, { orgId: owner.actor.orgId, id: ids.farm });
  await client.post('/device-tokens').send({ token: 'device-1', platform: 'android' }).expect(204);
  for (const { farm } of [deletedIds, ids]) await client.get(`/farms/${farm}/weather`).expect(200);

  await client.delete(`/farms/${deletedIds.farm}`).expect(204);
  assert.deepEqual(await findTablesContaining(server.pool, [deletedIds.farm, 'Deleted farm']), ['tombstones']);

  const identifiers = [owner.actor.orgId, owner.member.id];
  const tableNames = await findTablesContaining(server.pool, identifiers);
  for (const name of ['alert_runs', 'pending_pushes', 'notifications', 'device_tokens', 'forecasts']) {
    assert.ok(tableNames.includes(name), name);
  }
  await client.delete('/account').expect(204).expect('Clear-Site-Data', '"cache"');
  assert.deepEqual(await findTablesContaining(server.pool, identifiers), []);
});

test('the command needs only DATABASE_URL and prints its counts as the last line', async (context) => {
  const { server, owner } = await startAlertServer(context, null);
  await storeFarm(server, owner, { task: OVERDUE_TASK });
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [path.join(import.meta.dirname, '../startAlertJob.js')],
    {
      env: { ...process.env, DATABASE_URL: server.databaseUrl, MEDIA_DIR: '', SMTP_URL: '', MAIL_FROM: '' },
    },
  );
  assert.equal(stdout, '{"openedAlertCount":1,"resolvedAlertCount":0,"pushCount":1}\n');
  assert.equal((await listItems(server, owner, '/notifications')).length, 1);
});
