import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { startTemporaryServer } from '../../dev/startTemporaryServer.js';
import { DAY_MS, MINUTE_MS, countStatuses, createAccountRequests } from './support/accountRequests.js';
import { createClient, generateEmail, startTestServer } from './support/startTestServer.js';

const server = await startTestServer();
after(() => server.stop());
beforeEach(() => server.clock.advanceTime(DAY_MS));
const { post, logIn, requestCode, signInWithCode, inviteMember } = createAccountRequests(server);

test('10 failed logins block an email for 15 minutes, however many arrive at once', async () => {
  const { email } = (await server.signUpOwner()).member;
  assert.deepEqual(await countStatuses(25, () => logIn(email, 'wrong-password')), { 401: 10, 429: 15 });
  const { body } = await logIn(email).expect(429).expect('Retry-After', '900');
  assert.match(body.error.message, /10 failed logins per email in 15 minutes/);
  await logIn((await server.signUpOwner()).member.email).expect(200);
  server.clock.advanceTime(15 * MINUTE_MS);
  await logIn(email).expect(200);
});

test('an unknown email is limited like a known one', async () => {
  const email = generateEmail();
  assert.deepEqual(await countStatuses(11, () => logIn(email)), { 401: 10, 429: 1 });
});

test('successful logins do not count', async () => {
  const { email } = (await server.signUpOwner()).member;
  assert.deepEqual(await countStatuses(15, () => logIn(email)), { 200: 15 });
});

test('a password reset lifts the block', async () => {
  const { email } = (await server.signUpOwner()).member;
  await countStatuses(10, () => logIn(email, 'wrong-password'));
  await signInWithCode(email, { password: 'new-password' });
  await logIn(email, 'new-password').expect(200);
});

test('an email gets 5 codes an hour, across replicas', async (context) => {
  const replica = await startTemporaryServer(server.repositories, { clock: server.clock });
  context.after(() => replica.stop());
  const email = generateEmail();
  const sendRequest = (index) =>
    createClient([server, replica][index % 2].url)
      .post('/auth/code/request')
      .send({ email });
  assert.deepEqual(await countStatuses(8, sendRequest), { 202: 5, 429: 3 });
  server.clock.advanceTime(60 * MINUTE_MS);
  await requestCode(email);
});

test('an IP address makes 300 /auth requests in 15 minutes; X-Forwarded-For counts only behind a proxy', async (context) => {
  const sendRequest = (url, address) => createClient(url).post('/auth/logout').set('X-Forwarded-For', address);
  assert.deepEqual(await countStatuses(301, () => post('/auth/logout')), { 204: 300, 429: 1 });
  await sendRequest(server.url, '192.0.2.1').expect(429);
  await server
    .createClient(await server.signUpOwner())
    .get('/account')
    .expect(200);

  const proxied = await startTemporaryServer(server.repositories, { clock: server.clock, config: { trustProxy: 1 } });
  context.after(() => proxied.stop());
  await sendRequest(proxied.url, '192.0.2.1').expect(204);
  await sendRequest(proxied.url, '192.0.2.1, 127.0.0.1').expect(429);
});

test('an organisation sends 100 invitations a day', async () => {
  const owner = await server.signUpOwner();
  assert.deepEqual(await countStatuses(102, () => inviteMember(owner, generateEmail())), { 201: 100, 429: 2 });
  server.clock.advanceTime(DAY_MS);
  await inviteMember(owner, generateEmail()).expect(201);
});
