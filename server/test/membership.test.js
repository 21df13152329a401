import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';

import { assertError, countStatuses, createAccountRequests } from './support/accountRequests.js';
import { TEST_PASSWORD, generateEmail, startTestServer } from './support/startTestServer.js';

const server = await startTestServer({ config: { publicUrl: 'https://zafral.example.com' } });
after(() => server.stop());
const { signUp, logIn, requestCode, verifyLastCode, signInWithCode, getAccount, inviteMember } =
  createAccountRequests(server);
const sendPatch = (session, path, body) => server.createClient(session).patch(path).send(body);
const getMailText = (email) => server.mailer.getLastMessage(email).text;

async function createInvitation(ownerValues, email = generateEmail()) {
  const owner = await server.signUpOwner({ organizationName: 'La Vega', ...ownerValues });
  return { owner, email, invited: (await inviteMember(owner, email, 'supervisor').expect(201)).body };
}

describe('invitations', () => {
  test('need an owner with a verified address', async () => {
    const unverified = (await signUp(generateEmail())).body;
    assertError(await inviteMember(unverified, generateEmail()), 403, 'email_not_verified');
    await signInWithCode(unverified.member.email, {}, unverified);
    await inviteMember(unverified, generateEmail()).expect(201);
    await inviteMember(unverified, generateEmail(), 'admin').expect(422);

    const owner = await server.signUpOwner();
    for (const role of ['technician', 'supervisor']) {
      assertError(await inviteMember(await server.addMember(owner, role), generateEmail()), 403, 'forbidden');
    }
  });

  test('an invited user signs up, verifies a code and joins with the invited role', async () => {
    const { owner, email, invited } = await createInvitation();
    assert.deepEqual([invited.status, invited.userId, invited.email], ['invited', null, email]);
    assert.match(getMailText(email), /“La Vega”[^]*https:\/\/zafral\.example\.com\/app\/sign-up/);

    await signUp(email, { name: 'Supervisor 1' }).expect(202, { codeRequired: true });
    assert.match(getMailText(email), /“La Vega”/);
    await logIn(email).expect(401);
    const { member, organization } = (await verifyLastCode(email, { password: TEST_PASSWORD }).expect(200)).body;
    assert.deepEqual(
      [organization.id, member.id, member.userId, member.role, member.status, member.name],
      [owner.organization.id, invited.id, invited.id, 'supervisor', 'active', 'Supervisor 1'],
    );
    await logIn(email).expect(200);
  });

  test("a password typed for someone else's invited address gives no way in", async () => {
    const { email } = await createInvitation();
    await signUp(email).expect(202);
    await signInWithCode(email);
    await logIn(email).expect(202, { codeRequired: true });
  });

  test('declineInvite creates an organisation instead', async () => {
    const { email } = await createInvitation();
    const { member, organization } = await signInWithCode(email, { declineInvite: true, organizationName: 'Mine' });
    assert.deepEqual([organization.name, member.role], ['Mine', 'owner']);
  });

  test('a user joins the organisation that the code mail named, not one that invited them since', async () => {
    const { email } = await createInvitation();
    await requestCode(email);
    const code = server.mailer.getLastCode(email);
    server.clock.advanceTime(1000);
    await createInvitation({ organizationName: 'Later' }, email);
    assert.equal((await verifyLastCode(email, { code })).body.organization.name, 'La Vega');
  });

  test('a cancelled invitation no longer applies', async () => {
    const { owner, email, invited } = await createInvitation();
    await server.createClient(owner).delete(`/members/${invited.id}`).expect(204);
    await signUp(email).expect(201);
  });

  test('an address is invited once per organisation, also under concurrency', async () => {
    const owner = await server.signUpOwner();
    const email = generateEmail();
    assert.deepEqual(await countStatuses(4, () => inviteMember(owner, email)), { 201: 1, 409: 3 });
    assertError(await inviteMember(owner, owner.member.email.toUpperCase()), 409, 'email_in_use');
  });

  test('someone with an account is told, in their language, to delete it, and can then join', async () => {
    const existing = await server.signUpOwner({ language: 'es' });
    const { owner, email } = await createInvitation({}, existing.member.email);
    assert.match(getMailText(email), /primero elimina tu cuenta/);
    assert.equal((await signInWithCode(email)).organization.id, existing.organization.id);
    await server.createClient(existing).delete('/account').expect(204);
    assert.equal((await signInWithCode(email)).organization.id, owner.organization.id);
  });
});

describe('members', () => {
  test('a role change applies to the next request', async () => {
    const owner = await server.signUpOwner();
    const technician = await server.addMember(owner, 'technician');
    await sendPatch(owner, `/members/${technician.member.id}`, { role: 'owner' }).expect(200);
    await inviteMember(technician, generateEmail()).expect(201);
  });

  test('a removal ends the account, and its email can sign up as a new user', async () => {
    const owner = await server.signUpOwner();
    const { token, member } = await server.addMember(owner, 'technician');
    await server.createClient(owner).delete(`/members/${member.id}`).expect(204);
    await getAccount({ token }).expect(401);
    await logIn(member.email).expect(401);
    assert.notEqual((await signUp(member.email).expect(201)).body.member.id, member.id);
  });
});

describe('settings', () => {
  test('PATCH /account changes the given properties and ignores the role', async () => {
    const technician = await server.addMember(await server.signUpOwner(), 'technician');
    await sendPatch(technician, '/account', { name: ' Technician 2 ', role: 'owner' }).expect(200);
    const { member, organization } = (await sendPatch(technician, '/account', { language: 'es' }).expect(200)).body;
    assert.deepEqual(
      [member.name, member.language, member.role, organization.language],
      ['Technician 2', 'es', 'technician', 'en'],
    );
  });

  test('only an unverified address can be corrected', async () => {
    const owner = await server.signUpOwner();
    const unverified = (await signUp(generateEmail())).body;
    const email = generateEmail();
    assertError(await sendPatch(owner, '/account', { email }), 422, 'email_already_verified');
    assertError(await sendPatch(unverified, '/account', { email: owner.member.email }), 409, 'email_in_use');
    assert.equal((await sendPatch(unverified, '/account', { email }).expect(200)).body.member.email, email);
    await logIn(email).expect(200);
    await logIn(unverified.member.email).expect(401);
  });

  test('only an owner changes the organisation', async () => {
    const owner = await server.signUpOwner({ language: 'es' });
    const supervisor = await server.addMember(owner, 'supervisor');
    assertError(await sendPatch(supervisor, '/organization', { name: 'Other' }), 403, 'forbidden');
    await sendPatch(owner, '/organization', { inspectionGapDays: 6 }).expect(422);
    const { body } = await sendPatch(owner, '/organization', { inspectionGapDays: 7 }).expect(200);
    assert.deepEqual([body.inspectionGapDays, body.language, body.name], [7, 'es', owner.organization.name]);
    await server.createClient(supervisor).get('/organization').expect(200, body);
  });
});
