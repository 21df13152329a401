import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { createMemoryServer } from '../../dev/memory/createMemoryServer.js';
import { storeSamples } from './support/recordRequests.js';
import { createClient } from './support/startTestServer.js';

const server = await createMemoryServer();
after(server.stop);
const owner = await server.signUpOwner();
const client = createClient(server.url, owner);

test('the in-memory server registers a device, and lists a push once', async () => {
  await client.post('/device-tokens').send({ token: 'device', platform: 'android' }).expect(204);
  await server.pushService.send([owner.member.id], 'Title', 'Body');
  const { items, nextCursor } = (await client.get('/notifications').expect(200)).body;
  assert.deepEqual(
    items.map(({ title }) => title),
    ['Title'],
  );
  await client.get('/notifications').query({ cursor: nextCursor }).expect(200, { items: [], nextCursor: null });
});

test('the in-memory server caches a forecast', async () => {
  const { farm: farmId } = await storeSamples(server, owner, ['farm']);
  const { body: forecast } = await client.get(`/farms/${farmId}/weather`).expect(200);
  server.weatherSource.setAvailable(false);
  await client.get(`/farms/${farmId}/weather`).expect(200, forecast);
});
