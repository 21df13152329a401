import { hashSecret } from '../server/accounts/hashing.js';
import { acceptInvitation, createInvitation, createOrganization } from '../server/accounts/membership.js';
import { createSession } from '../server/accounts/sessions.js';

// Verified accounts for demo data and tests, made without mail and outside the rate limits.
// Each function returns a session with its `actor`: `{token, member, organization, actor}`.

async function createVerifiedAccount({ repositories, clock, config }, { password, ...values }, createUser) {
  const profile = { ...values, passwordHash: await hashSecret(password, config.scryptCost), isEmailVerified: true };
  return repositories.runTransaction(async (transaction) => {
    const now = clock.now();
    const user = await createUser(transaction, profile, now);
    const session = await createSession(transaction, user, now);
    return { ...session, actor: { orgId: user.orgId, memberId: user.id, role: session.member.role } };
  });
}

/** Creates an organisation and its owner from `{organizationName, email, password, name?, language?}`. */
export function createOwnerAccount(dependencies, { organizationName, ...values }) {
  return createVerifiedAccount(dependencies, values, (transaction, profile, now) =>
    createOrganization(transaction, { organizationName, profile, now }),
  );
}

/** Adds an active member to the organisation of the session `owner`, from `{role, email, password, name?, language?}`. */
export function createMemberAccount(dependencies, owner, { role, ...values }) {
  return createVerifiedAccount(dependencies, values, async (transaction, profile, now) => {
    const invitation = await createInvitation(transaction, { actor: owner.actor, email: profile.email, role, now });
    return acceptInvitation(transaction, { invitation, profile, now });
  });
}
