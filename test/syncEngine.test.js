import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { ApiError } from '../services/api/ApiError.js';
import { dropRequest } from './support/createTestDevice.js';
import { createOfflineDevice } from './support/farmFixtures.js';
import { readSentMutations } from './support/readSentMutations.js';

function acceptMutations(_send, { body }) {
  const results = readSentMutations(body).map(({ mutationId, recordId, record }) => ({
    mutationId,
    status: 'applied',
    record: { ...record, id: recordId },
  }));
  return { data: { results, changes: {}, deletions: [], cursor: randomUUID(), hasMore: false } };
}

async function startDevice(context, interceptor) {
  context.mock.timers.enable({ apis: ['setTimeout', 'Date'], now: Date.parse('2026-03-02T15:00:00Z') });
  const device = await createOfflineDevice();
  context.after(() => device.engine.stop());
  async function advanceTime(durationMs) {
    context.mock.timers.tick(durationMs);
    await flushMicrotasks();
  }
  device.interceptRequests(interceptor);
  device.engine.start();
  await advanceTime(1);
  return { device, advanceTime };
}

test('syncs at start, after a save and at the interval, until it is stopped', async (context) => {
  const { device, advanceTime } = await startDevice(context, acceptMutations);
  assert.equal(device.requestCount, 1);
  await device.createRecord('crew', { name: 'Crew 1' });
  await advanceTime(1);
  assert.equal(device.getStatus().pendingCount, 0);
  await advanceTime(60_000);
  assert.equal(device.requestCount, 3);
  await device.engine.stop();
  await advanceTime(600_000);
  assert.equal(device.requestCount, 3);
});

test('backs off while the server is unreachable, and syncs at once on reconnection', async (context) => {
  const { device, advanceTime } = await startDevice(context, dropRequest);
  assert.equal(device.engine.state.getState().isOnline, false);
  await device.createRecord('crew', { name: 'Crew 1' });
  for (let second = 0; second < 20; second += 1) await advanceTime(1000);
  assert.equal(device.requestCount, 4);

  device.engine.setConnected(false);
  device.interceptRequests(acceptMutations);
  device.engine.setConnected(true);
  await advanceTime(0);
  assert.equal(device.getStatus().pendingCount, 0);
  assert.deepEqual(device.engine.state.getState(), { isOnline: true, isSyncing: false, error: null });
});

test('sends nothing before Retry-After has passed', async (context) => {
  const { device, advanceTime } = await startDevice(context, async () => {
    throw new ApiError({ status: 503, code: 'service_unavailable', retryAfterSeconds: 120 });
  });
  device.interceptRequests(acceptMutations);
  await advanceTime(119_000);
  assert.equal((await device.engine.syncNow()).error.code, 'service_unavailable');
  assert.equal(device.requestCount, 1);
  await advanceTime(1000);
  assert.equal(device.engine.state.getState().error, null);
});

test('keeps one request in flight, and ignores the reply to an abandoned one', async (context) => {
  let deliverReply;
  const { device } = await startDevice(
    context,
    (send, request) =>
      new Promise((resolve) => {
        deliverReply = () => resolve(acceptMutations(send, request));
      }),
  );
  const calls = [device.engine.syncNow(), device.engine.syncNow(), device.engine.stop()];
  deliverReply();
  await Promise.all(calls);
  assert.equal(device.requestCount, 1);
  assert.equal((await device.store.sync.readOutbox()).cursor, null);
});

test("keeps the queue when a captive portal answers in the server's place", async () => {
  const device = await createOfflineDevice();
  await device.createRecord('crew', { name: 'Crew 1' });
  const { error } = await device.syncThrough(async () => ({ status: 200, data: '<html>Sign in to Wi-Fi</html>' }));
  assert.equal(error.code, 'unexpected_response');
  assert.equal(device.getStatus().pendingCount, 1);
});
