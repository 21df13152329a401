import assert from 'node:assert/strict';

import { TEST_PASSWORD } from './startTestServer.js';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export function assertError(response, expectedStatus, expectedCode) {
  assert.deepEqual([response.status, response.body.error?.code], [expectedStatus, expectedCode]);
}

/** Sends `requestCount` requests at once, and returns the number of replies by status. */
export async function countStatuses(requestCount, sendRequest) {
  const responses = await Promise.all(Array.from({ length: requestCount }, (_item, index) => sendRequest(index)));
  const counts = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

/** The account requests as a user makes them, against a server from `startTestServer`. */
export function createAccountRequests(server) {
  const sendPost = (path, body, session) => server.createClient(session).post(path).send(body);

  async function requestCode(email, values) {
    await sendPost('/auth/code/request', { email, ...values }).expect(202);
    return server.mailer.getLastCode(email);
  }

  const verifyLastCode = (email, values, session) =>
    sendPost('/auth/code/verify', { email, code: server.mailer.getLastCode(email), ...values }, session);

  return {
    post: sendPost,
    requestCode,
    verifyLastCode,
    signUp: (email, values) =>
      sendPost('/auth/signup', { email, password: TEST_PASSWORD, organizationName: 'Own farm', ...values }),
    logIn: (email, password = TEST_PASSWORD) => sendPost('/auth/login', { email, password }),
    getAccount: (session) => server.createClient(session).get('/account'),
    inviteMember: (owner, email, role = 'technician') => sendPost('/members', { email, role }, owner),
    async signInWithCode(email, values, session) {
      await requestCode(email);
      return (await verifyLastCode(email, values, session).expect(200)).body;
    },
  };
}
