import { randomUUID } from 'node:crypto';

import { DEFAULT_LANGUAGE } from '@zafral/domain/accounts/schemas.js';
import { createRecord, updateRecord } from '@zafral/domain/mutations/changes.js';

import { HttpError } from '../http/HttpError.js';
import { applyChanges } from '../records/applyChanges.js';

// These functions run inside a transaction. They write organisations and members as records, so that devices sync them.
// A `profile` is `{email, name?, language?, passwordHash?, isEmailVerified?, isCodeRequired?}`.

async function insertUser(repositories, { orgId, memberId }, profile) {
  const {
    email,
    language = DEFAULT_LANGUAGE,
    passwordHash = null,
    isEmailVerified = false,
    isCodeRequired = false,
  } = profile;
  const user = { id: memberId, orgId, email, language, passwordHash, isEmailVerified, isCodeRequired };
  await repositories.accounts.insertUser(user);
  return user;
}

/** Sets properties of a member's own record, including those that only the server may write. */
export async function updateMember(repositories, { orgId, memberId }, values, now) {
  // The update carries the whole record, so the lock keeps it from undoing a concurrent role change.
  await repositories.records.lockOrganization(orgId);
  const member = await repositories.records.getRecord(orgId, 'member', memberId);
  if (!member) throw new HttpError('unauthorized');
  const changes = [updateRecord('member', member, values)];
  await applyChanges(repositories, { actor: { orgId, memberId, role: member.role }, changes, source: 'system', now });
}

/** Creates an organisation with `profile` as its owner, and returns the user. */
export async function createOrganization(repositories, { organizationName, profile, now }) {
  const actor = { orgId: randomUUID(), memberId: randomUUID(), role: 'owner' };
  const { email, name, language } = profile;
  const changes = [
    createRecord('organization', { id: actor.orgId, name: organizationName, language }),
    createRecord('member', {
      id: actor.memberId,
      userId: actor.memberId,
      email,
      name,
      role: 'owner',
      status: 'active',
    }),
  ];
  await applyChanges(repositories, { actor, changes, source: 'system', now });
  return insertUser(repositories, actor, profile);
}

/** Adds an invited member to the organisation of `actor`, and returns the invitation. */
export async function createInvitation(repositories, { actor, email, role, now }) {
  const invitation = { orgId: actor.orgId, memberId: randomUUID(), email, invitedAt: now };
  const changes = [createRecord('member', { id: invitation.memberId, userId: null, email, role, status: 'invited' })];
  await applyChanges(repositories, { actor, changes, source: 'system', now });
  await repositories.accounts.insertInvitation(invitation);
  return invitation;
}

/** Activates the invited member as `profile`, and returns the user. */
export async function acceptInvitation(repositories, { invitation, profile, now }) {
  const values = { status: 'active', userId: invitation.memberId, name: profile.name ?? '' };
  await updateMember(repositories, invitation, values, now);
  await repositories.accounts.deleteInvitation(invitation);
  return insertUser(repositories, invitation, profile);
}
