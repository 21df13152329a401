import { HttpError, createPropertyError } from '../http/HttpError.js';
import { composeMessage } from '../mail/messages.js';
import { createInvitation } from './membership.js';
import { createRateLimiter } from './rateLimits.js';
import { loadAccount, requireUser } from './sessions.js';

async function assertNotMember(repositories, orgId, email) {
  const members = await repositories.records.findRecords(orgId, 'member', [{ email }]);
  if (members.length > 0) throw createPropertyError('email_in_use', 'email');
}

/** Mails an invitation to `email`, and returns the invited member. */
export async function inviteMember(dependencies, actor, { email, role }) {
  const { repositories, mailer, clock, config } = dependencies;
  const inviter = await requireUser(repositories, actor);
  if (!inviter.isEmailVerified) throw new HttpError('email_not_verified');
  await assertNotMember(repositories, actor.orgId, email);
  await createRateLimiter(dependencies, 'invitations', actor.orgId).consumeHit();

  // The mail goes first: a failure then leaves nothing to undo, and no lock is held while the mail server answers.
  const { organization } = await loadAccount(repositories, inviter);
  const invitedUser = await repositories.accounts.findUserByEmail(email);
  await mailer.send(
    composeMessage('invitation', {
      to: email,
      language: (invitedUser ?? organization).language,
      email,
      role,
      inviterEmail: inviter.email,
      organizationName: organization.name,
      hasAccount: invitedUser !== null,
      appUrl: config.publicUrl && new URL('/app/sign-up', config.publicUrl).href,
    }),
  );

  return repositories.runTransaction(async (transaction) => {
    await transaction.accounts.lockEmail(email);
    await assertNotMember(transaction, actor.orgId, email);
    const { memberId } = await createInvitation(transaction, { actor, email, role, now: clock.now() });
    return transaction.records.getRecord(actor.orgId, 'member', memberId);
  });
}
