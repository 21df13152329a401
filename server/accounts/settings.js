import { updateRecord } from '@zafral/domain/mutations/changes.js';

import { createPropertyError } from '../http/HttpError.js';
import { applyChanges } from '../records/applyChanges.js';
import { updateMember } from './membership.js';
import { getOrganization, loadAccount, requireUser } from './sessions.js';

async function correctEmail(repositories, actor, { previousEmail, email, now }) {
  // Locking in sorted order rules out a deadlock between two corrections.
  for (const lockedEmail of [previousEmail, email].sort()) await repositories.accounts.lockEmail(lockedEmail);
  if ((await requireUser(repositories, actor)).isEmailVerified)
    throw createPropertyError('email_already_verified', 'email');
  if (await repositories.accounts.findUserByEmail(email)) throw createPropertyError('email_in_use', 'email');

  await updateMember(repositories, actor, { email }, now);
  await repositories.accounts.updateUser(actor.memberId, { email });
  await repositories.accounts.deleteCodes([previousEmail]);
}

/** Changes the given properties of the actor's account, and returns `{member, organization}`. */
export function updateAccount({ repositories, clock }, actor, { name, language, email }) {
  return repositories.runTransaction(async (transaction) => {
    const now = clock.now();
    const { email: previousEmail } = await requireUser(transaction, actor);
    if (email && email !== previousEmail) await correctEmail(transaction, actor, { previousEmail, email, now });
    if (name !== undefined) await updateMember(transaction, actor, { name }, now);
    if (language) await transaction.accounts.updateUser(actor.memberId, { language });
    return loadAccount(transaction, await requireUser(transaction, actor));
  });
}

/** Changes the given properties of the actor's organisation, and returns it. */
export function updateOrganization({ repositories, clock }, actor, values) {
  return repositories.runTransaction(async (transaction) => {
    await transaction.records.lockOrganization(actor.orgId);
    await requireUser(transaction, actor);
    const changes = [updateRecord('organization', await getOrganization(transaction, actor.orgId), values)];
    await applyChanges(transaction, { actor, changes, source: 'rest', now: clock.now() });
    return getOrganization(transaction, actor.orgId);
  });
}
