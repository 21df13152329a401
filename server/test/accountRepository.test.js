import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';

import { createMemoryServer } from '../../dev/memory/createMemoryServer.js';
import { createInvitation } from '../accounts/membership.js';
import { createClient, generateEmail, startTestServer } from './support/startTestServer.js';

const NOW = Date.parse('2026-03-01T12:00:00.123Z');
const servers = { PostgreSQL: await startTestServer(), memory: await createMemoryServer() };

const buildCode = (values) => ({
  email: generateEmail(),
  codeHash: 'first',
  issuedAt: NOW,
  language: 'es',
  confirmsPassword: false,
  pendingSignup: null,
  ...values,
});

for (const [implementationName, server] of Object.entries(servers)) {
  describe(`account repository: ${implementationName}`, () => {
    const { accounts } = server.repositories;
    const removeMember = (owner, memberId) =>
      createClient(server.url, owner).delete(`/members/${memberId}`).expect(204);
    after(() => server.stop());

    test('a user is found by id and by email, and an update keeps what it leaves out', async () => {
      const { member } = await server.signUpOwner();
      const user = await accounts.getUser(member.id);
      const changes = { email: generateEmail(), isEmailVerified: false };
      const expectedUser = { ...user, ...changes };
      assert.deepEqual(await accounts.updateUser(user.id, { ...changes, passwordHash: undefined }), expectedUser);
      assert.deepEqual(await accounts.findUserByEmail(changes.email), expectedUser);
      assert.equal(await accounts.findUserByEmail(member.email), null);
      assert.equal(await accounts.updateUser(randomUUID(), { language: 'es' }), null);
    });

    test('a token resolves to its actor until it or its member is deleted', async () => {
      const owner = await server.signUpOwner();
      const { actor, member } = await server.addMember(owner, 'supervisor');
      const deletions = [
        () => accounts.deleteToken('token'),
        () => accounts.deleteUserTokens(member.id),
        () => removeMember(owner, member.id),
      ];
      for (const runDeletion of deletions) {
        await accounts.insertToken('token', member.id, NOW);
        await accounts.touchToken('token', NOW + 1);
        assert.deepEqual(await accounts.findToken('token'), { ...actor, lastUsedAt: NOW + 1 });
        await runDeletion();
        assert.equal(await accounts.findToken('token'), null);
      }
      assert.equal(await accounts.findUserByEmail(member.email), null);
    });

    test('invitations are listed latest first, and end with their member', async () => {
      const email = generateEmail();
      const owners = [await server.signUpOwner(), await server.signUpOwner()];
      const [earlier, later] = await Promise.all(
        owners.map(({ actor }, index) =>
          server.repositories.runTransaction((transaction) =>
            createInvitation(transaction, { actor, email, role: 'technician', now: NOW + index }),
          ),
        ),
      );
      assert.deepEqual(await accounts.findInvitations(email), [later, earlier]);
      await accounts.deleteInvitation(later);
      await removeMember(owners[0], earlier.memberId);
      assert.deepEqual(await accounts.findInvitations(email), []);
    });

    test('a code counts attempts, is replaced by the next, and is consumed once', async () => {
      const first = buildCode();
      const second = { ...first, codeHash: 'second', confirmsPassword: true, pendingSignup: { name: 'Member 1' } };
      assert.equal(await accounts.countCodeAttempt(first.email), null);
      await accounts.saveCode(first);
      assert.deepEqual(await accounts.countCodeAttempt(first.email), { ...first, attemptCount: 1 });
      await accounts.saveCode(second);
      assert.deepEqual(await accounts.getCode(first.email), { ...second, attemptCount: 0 });
      assert.equal(await accounts.consumeCode(first), false);
      assert.equal(await accounts.consumeCode(second), true);
      assert.equal(await accounts.consumeCode(second), false);
      await accounts.saveCode(first);
      await accounts.deleteCodes([first.email]);
      assert.equal(await accounts.getCode(first.email), null);
    });

    test('a counter is atomic, and restarts after its window', async () => {
      const counters = await Promise.all([1, 2, 3].map(() => accounts.incrementCounter('key', NOW, 1000)));
      assert.deepEqual(counters.map(({ hitCount }) => hitCount).sort(), [1, 2, 3]);
      assert.deepEqual(await accounts.getCounter('key', NOW + 999), { hitCount: 3, expiresAt: NOW + 1000 });
      assert.equal(await accounts.getCounter('key', NOW + 1000), null);
      assert.deepEqual(await accounts.incrementCounter('key', NOW + 1000, 1000), {
        hitCount: 1,
        expiresAt: NOW + 2000,
      });
      await accounts.deleteCounter('key');
      assert.equal(await accounts.getCounter('key', NOW), null);
    });

    test('deleteExpiredRows keeps what has not expired', async () => {
      const { member } = await server.signUpOwner();
      await accounts.insertToken('expiring', member.id, NOW);
      await accounts.saveCode(buildCode({ email: member.email }));
      await accounts.incrementCounter('expiring', NOW - 1000, 1000);
      for (const [cutoff, expectedRowCount] of [
        [NOW - 1, 3],
        [NOW, 0],
      ]) {
        await accounts.deleteExpiredRows({ tokenCutoff: cutoff, codeCutoff: cutoff, now: cutoff });
        const rows = await Promise.all([
          accounts.findToken('expiring'),
          accounts.getCode(member.email),
          accounts.getCounter('expiring', 0),
        ]);
        assert.equal(rows.filter(Boolean).length, expectedRowCount);
      }
    });
  });
}
