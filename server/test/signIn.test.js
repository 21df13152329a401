import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';

import { pruneExpiredRows } from '../accounts/pruneExpiredRows.js';
import { DAY_MS, MINUTE_MS, assertError, countStatuses, createAccountRequests } from './support/accountRequests.js';
import { dumpTables, findTablesContaining } from './support/dumpTables.js';
import { TEST_PASSWORD, generateEmail, startTestServer } from './support/startTestServer.js';

const server = await startTestServer();
after(() => server.stop());
const { post, signUp, logIn, requestCode, verifyLastCode, signInWithCode, getAccount } = createAccountRequests(server);

async function signUpUnverified() {
  const email = generateEmail();
  return { email, session: (await signUp(email).expect(201)).body };
}

describe('passwords', () => {
  test('sign-up creates an organisation and its owner, and both sync', async () => {
    const { body } = await signUp(' Peña@Example.COM ', { name: 'Owner 1', language: 'es', role: 'x' }).expect(201);
    const { member, organization } = body;
    assert.deepEqual(
      [member.email, member.name, member.role, member.status, member.userId, member.orgId, member.isEmailVerified],
      ['peña@example.com', 'Owner 1', 'owner', 'active', member.id, organization.id, false],
    );
    assert.deepEqual(
      [organization.name, organization.language, organization.inspectionGapDays],
      ['Own farm', 'es', 21],
    );
    await getAccount(body).expect(200, { member, organization });

    const syncRequest = { deviceId: member.id, sentAt: new Date().toISOString(), cursor: null, mutations: [] };
    const { changes } = (await post('/sync', syncRequest, body).expect(200)).body;
    assert.deepEqual([changes.organization[0].id, changes.member[0].id], [organization.id, member.id]);
  });

  test('emails compare without regard to letter case and surrounding spaces', async () => {
    const { email } = await signUpUnverified();
    await logIn(` ${email.toUpperCase()} `).expect(200);
    assertError(await signUp(email.toUpperCase()), 409, 'email_in_use');
  });

  test('concurrent sign-ups with one email create one account', async () => {
    const email = generateEmail();
    assert.deepEqual(await countStatuses(12, () => signUp(email)), { 201: 1, 409: 11 });
  });

  test('an invalid sign-up names the property', async () => {
    const cases = [
      ['password', 'x'.repeat(7), 'too_short'],
      ['password', 'x'.repeat(201), 'too_long'],
      ['email', 'a@example.com, b@example.com', 'invalid_email'],
      ['email', 'a\0@example.com', 'invalid_email'],
      ['organizationName', '  ', 'required'],
      ['name', 'a\0', 'invalid_text'],
      ['language', 'fr', 'invalid_value'],
    ];
    for (const [path, value, code] of cases) {
      const { body } = await signUp(generateEmail(), { [path]: value }).expect(422);
      assert.deepEqual([body.error.details[0].path, body.error.details[0].code], [path, code]);
    }
  });

  test('an unknown email, a wrong password and an account with no password get the same reply', async () => {
    const { email } = await signUpUnverified();
    const { member } = await signInWithCode(generateEmail());
    const { body } = await logIn(email, 'wrong').expect(401);
    await logIn(generateEmail()).expect(401, body);
    await logIn(member.email).expect(401, body);
  });

  test('a password matches in either Unicode form', async () => {
    const email = generateEmail();
    await signUp(email, { password: 'cañaveral'.normalize('NFC') }).expect(201);
    await logIn(email, 'cañaveral'.normalize('NFD')).expect(200);
  });

  test('no table holds a password, a token or a code', async () => {
    const { email, session } = await signUpUnverified();
    const code = await requestCode(email);
    assert.deepEqual(await findTablesContaining(server.pool, [TEST_PASSWORD, session.token, `,${code},`]), []);
  });
});

describe('codes', () => {
  test('a new user creates an organisation, in the language of the request', async () => {
    const email = generateEmail();
    const code = await requestCode(email, { language: 'es' });
    assert.equal(server.mailer.getLastMessage(email).subject, 'Tu código de Zafral');
    const spacedCode = ` ${code.slice(0, 3)} ${code.slice(3)}`;
    const { body } = await verifyLastCode(email, { code: spacedCode, organizationName: 'La Vega' }).expect(200);
    assert.deepEqual([body.member.role, body.member.isEmailVerified], ['owner', true]);
    assert.deepEqual([body.organization.name, body.organization.language], ['La Vega', 'es']);
  });

  test('a code works once, also under concurrency', async () => {
    const email = generateEmail();
    await requestCode(email);
    assert.deepEqual(await countStatuses(4, () => verifyLastCode(email)), { 200: 1, 401: 3 });
  });

  test('a code is valid for ten minutes', async () => {
    const emails = [generateEmail(), generateEmail()];
    server.clock.advanceTime(0);
    for (const email of emails) await requestCode(email);
    server.clock.advanceTime(10 * MINUTE_MS - 1);
    await verifyLastCode(emails[0]).expect(200);
    server.clock.advanceTime(1);
    assertError(await verifyLastCode(emails[1]), 401, 'invalid_code');
  });

  test('five wrong tries void a code, and four do not', async () => {
    for (const [wrongCount, expectedStatus] of [
      [4, 200],
      [5, 401],
    ]) {
      const email = generateEmail();
      const code = (await requestCode(email)) === '000000' ? '000001' : '000000';
      assert.deepEqual(await countStatuses(wrongCount, () => verifyLastCode(email, { code })), { 401: wrongCount });
      await verifyLastCode(email).expect(expectedStatus);
    }
  });

  test('a refused password leaves the code usable', async () => {
    const email = generateEmail();
    await requestCode(email);
    await verifyLastCode(email, { password: 'short' }).expect(422);
    await verifyLastCode(email).expect(200);
  });

  test('signing in by code keeps other sessions, and a password reset ends them', async () => {
    const owner = await server.signUpOwner();
    await signInWithCode(owner.member.email);
    await getAccount(owner).expect(200);
    await signInWithCode(owner.member.email, { password: 'new-password' });
    await getAccount(owner).expect(401);
    await logIn(owner.member.email).expect(401);
    await logIn(owner.member.email, 'new-password').expect(200);
  });
});

describe('the first verification of an address', () => {
  test("with the user's token keeps tokens and password", async () => {
    const { email, session } = await signUpUnverified();
    await signInWithCode(email, {}, session);
    assert.equal((await getAccount(session).expect(200)).body.member.isEmailVerified, true);
    await logIn(email).expect(200);
  });

  test("without that user's token revokes tokens, and the earlier password needs a code once", async () => {
    const { email, session } = await signUpUnverified();
    await signInWithCode(email, {}, await server.signUpOwner());
    await getAccount(session).expect(401);
    await logIn(email).expect(202, { codeRequired: true });
    await verifyLastCode(email).expect(200);
    await logIn(email).expect(200);
  });

  test("later code sign-ins by the address's owner never confirm the earlier password", async () => {
    const { email } = await signUpUnverified();
    await signInWithCode(email);
    await logIn(email).expect(202);
    await requestCode(email);
    await logIn(email).expect(202);
    await verifyLastCode(email).expect(200);
    await logIn(email).expect(202);
  });

  test('that sets a password replaces the earlier one', async () => {
    const { email } = await signUpUnverified();
    await signInWithCode(email, { password: 'new-password' });
    await logIn(email).expect(401);
    await logIn(email, 'new-password').expect(200);
  });
});

describe('tokens', () => {
  test('logout revokes only its own token', async () => {
    const { email, session } = await signUpUnverified();
    const otherSession = (await logIn(email)).body;
    await post('/auth/logout', undefined, session).expect(204);
    assertError(await getAccount(session), 401, 'unauthorized');
    await getAccount(otherSession).expect(200);
  });

  test('a request soon after the last one writes nothing', async () => {
    const owner = await server.signUpOwner();
    const expectedTables = await dumpTables(server.pool);
    server.clock.advanceTime(MINUTE_MS);
    await getAccount(owner).expect(200);
    assert.deepEqual(await dumpTables(server.pool), expectedTables);
  });

  test('a token expires after 90 days without use, and pruning then removes it', async () => {
    const owner = await server.signUpOwner();
    for (const [idleDays, expectedStatus] of [
      [89, 200],
      [89, 200],
      [90, 401],
    ]) {
      server.clock.advanceTime(idleDays * DAY_MS);
      await getAccount(owner).expect(expectedStatus);
      await pruneExpiredRows(server.dependencies);
    }
    const tables = await dumpTables(server.pool);
    assert.deepEqual([tables.access_tokens, tables.sign_in_codes, tables.rate_counters], [[], [], []]);
  });
});
