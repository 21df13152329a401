import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runAlertJob, runScheduledAlertJob } from '../alerts/alertJob.js';
import { updateFarmAlerts } from '../alerts/updateFarmAlerts.js';
import { openDatabase } from '../database/openDatabase.js';
import { startServer } from '../startServer.js';
import { listItems, startAlertServer, storeFarm } from './support/alertFixtures.js';
import { createSample, storeChanges } from './support/recordRequests.js';

const OVERDUE_TASK = { dueDate: '2024-03-01' };

async function assertAlertAndPushCount({ server, owner }, expectedCount) {
  assert.equal((await listItems(server, owner, '/alerts')).length, expectedCount);
  assert.equal((await listItems(server, owner, '/notifications')).length, expectedCount);
  assert.equal(server.pushService.sends.length, expectedCount);
}

/** Asserts that the total of alerts and of pushes reaches `expectedCount` at `time`, and not a second earlier. */
async function assertRunTime(fixture, time, expectedCount) {
  const { clock, dependencies } = fixture.server;
  clock.setTime(Date.parse(time) - 1000);
  await runScheduledAlertJob(dependencies);
  await assertAlertAndPushCount(fixture, expectedCount - 1);
  clock.setTime(time);
  await runScheduledAlertJob(dependencies);
  await assertAlertAndPushCount(fixture, expectedCount);
}

const storeFarmInZone = ({ server, owner }, timeZone) =>
  storeFarm(server, owner, { farm: { timeZone }, task: OVERDUE_TASK });
const storeOverdueTask = ({ server, owner }, ids) =>
  storeChanges(server, owner, [createSample('task', ids, OVERDUE_TASK)]);

test('each farm runs at 06:00 in its own time zone', async (context) => {
  const fixture = await startAlertServer(context, '2024-03-10T20:00:00Z');
  await storeFarmInZone(fixture, 'Asia/Kathmandu');
  await storeFarmInZone(fixture, 'America/Caracas');
  await assertRunTime(fixture, '2024-03-11T00:15:00Z', 1);
  await assertRunTime(fixture, '2024-03-11T10:00:00Z', 2);
});

for (const [changeName, firstTime, secondTime] of [
  ['start', '2024-03-09T12:00:00Z', '2024-03-10T11:00:00Z'],
  ['end', '2024-11-02T11:00:00Z', '2024-11-03T12:00:00Z'],
]) {
  test(`the job stays at 06:00, once a day, across the ${changeName} of daylight saving`, async (context) => {
    const fixture = await startAlertServer(context, Date.parse(firstTime) - 60_000);
    const ids = await storeFarmInZone(fixture, 'America/Chicago');
    await assertRunTime(fixture, firstTime, 1);
    await storeOverdueTask(fixture, ids);
    await assertRunTime(fixture, secondTime, 2);
  });
}

test('a missed run is made up at start, and the run of that morning still follows', async (context) => {
  const fixture = await startAlertServer(context, '2024-03-10T20:00:00Z');
  const ids = await storeFarmInZone(fixture, 'America/Caracas');
  fixture.server.clock.setTime('2024-03-14T07:00:00Z');
  await (await startServer(fixture.server.dependencies)).stop();
  await assertAlertAndPushCount(fixture, 1);
  await storeOverdueTask(fixture, ids);
  await assertRunTime(fixture, '2024-03-14T10:00:00Z', 2);
});

test('two replicas make one run', async (context) => {
  const fixture = await startAlertServer(context, '2024-03-10T20:00:00Z');
  const { server, owner } = fixture;
  const ids = await storeFarmInZone(fixture, 'America/Caracas');
  const { repositories, close } = await openDatabase(server.databaseUrl, server.logger);
  const replicas = [server.dependencies, { ...server.dependencies, repositories }];
  server.clock.setTime('2024-03-11T10:00:00Z');

  try {
    await Promise.all(replicas.map(runScheduledAlertJob));
    await assertAlertAndPushCount(fixture, 1);

    // A replica that listed the farm as due before the other committed.
    await storeOverdueTask(fixture, ids);
    await updateFarmAlerts(replicas[1], { orgId: owner.actor.orgId, id: ids.farm, scheduledTime: server.clock.now() });
    await assertAlertAndPushCount(fixture, 1);

    await Promise.all(replicas.map(runAlertJob));
    await assertAlertAndPushCount(fixture, 2);
  } finally {
    await close();
  }
});
