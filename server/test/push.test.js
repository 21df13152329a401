import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';

import { NOTIFICATION_PAGE_SIZE } from '../push/listNotifications.js';
import { MAX_DEVICES_PER_USER, NOTIFICATION_RETENTION_MS, prunePushes } from '../push/prunePushes.js';
import { startTestServer } from './support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

const sendPush = ({ member }, title) => server.pushService.send([member.id], title, 'Body');
const postToken = (session, body) => server.createClient(session).post('/device-tokens').send(body);

async function readPage(session, cursor) {
  const { body } = await server.createClient(session).get('/notifications').query({ cursor }).expect(200);
  return { titles: body.items.map(({ title }) => title), nextCursor: body.nextCursor };
}

async function listTokens({ member }) {
  const { rows } = await server.pool.query('SELECT token FROM device_tokens WHERE user_id = $1', [member.id]);
  return rows.map(({ token }) => token);
}

async function hasBlockedQuery() {
  const query = "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
  return (await server.pool.query(query)).rowCount > 0;
}

test('a device registers through PushService, once per token', async () => {
  const owner = await server.signUpOwner();
  const device = { token: randomUUID(), platform: 'ios' };
  await postToken(owner, device).expect(204);
  await postToken(owner, device).expect(204);
  assert.deepEqual(server.pushService.registrations.at(-1), { ...device, userId: owner.member.id });
  assert.deepEqual(await listTokens(owner), [device.token]);

  await postToken(owner, { ...device, token: '' }).expect(422);
  await postToken(owner, { token: device.token }).expect(422);
  await postToken(null, device).expect(401);
});

test('pages cover every push once, and the last cursor finds later pushes', async () => {
  const owner = await server.signUpOwner();
  const titles = Array.from({ length: NOTIFICATION_PAGE_SIZE + 5 }, (_item, index) => `Push ${index}`);
  await Promise.all(titles.map((title) => sendPush(owner, title)));

  const firstPage = await readPage(owner);
  const secondPage = await readPage(owner, firstPage.nextCursor);
  assert.deepEqual([...firstPage.titles, ...secondPage.titles].sort(), titles.sort());
  assert.deepEqual(await readPage(owner, secondPage.nextCursor), { titles: [], nextCursor: null });
  await sendPush(owner, 'Later');
  assert.deepEqual((await readPage(owner, secondPage.nextCursor)).titles, ['Later']);
  await server.createClient(owner).get('/notifications?cursor=invalid').expect(400);
});

test('a push cannot commit ahead of an earlier one, which a cursor would then skip', async () => {
  const owner = await server.signUpOwner();
  let secondSend;
  await server.repositories.runTransaction(async ({ pushes }) => {
    const push = { id: randomUUID(), userIds: [owner.member.id], title: 'First', body: 'Body' };
    await pushes.insertNotifications([push], server.clock.now());
    secondSend = sendPush(owner, 'Second');
    while (server.pushService.sends.at(-1)?.title !== 'Second' && !(await hasBlockedQuery())) await delay(10);
    assert.deepEqual((await readPage(owner)).titles, []);
  });
  await secondSend;
  assert.deepEqual((await readPage(owner)).titles, ['First', 'Second']);
});

test('a cursor from before a restore starts over', async () => {
  const owner = await server.signUpOwner();
  await sendPush(owner, 'Restored');
  const { nextCursor } = await readPage(owner);
  await server.pool.query('UPDATE database_state SET sync_epoch = gen_random_uuid()');
  assert.deepEqual((await readPage(owner, nextCursor)).titles, ['Restored']);
});

test('pruning deletes old pushes and the oldest surplus device tokens', async () => {
  const owner = await server.signUpOwner();
  await sendPush(owner, 'Expired');
  await postToken(owner, { token: 'oldest', platform: 'web' });
  server.clock.advanceTime(NOTIFICATION_RETENTION_MS + 1);
  await sendPush(owner, 'Recent');
  const tokens = Array.from({ length: MAX_DEVICES_PER_USER }, () => randomUUID());
  for (const token of tokens) await postToken(owner, { token, platform: 'web' });

  await prunePushes(server.dependencies);
  assert.deepEqual((await readPage(owner)).titles, ['Recent']);
  assert.deepEqual((await listTokens(owner)).sort(), tokens.sort());
});
