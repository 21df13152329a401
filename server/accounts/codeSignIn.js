import { createPropertyError } from '../http/HttpError.js';
import { checkCode } from './codes.js';
import { hashSecret } from './hashing.js';
import { acceptInvitation, createOrganization, updateMember } from './membership.js';
import { createRateLimiter } from './rateLimits.js';
import { createSession, findActor } from './sessions.js';

async function registerUser(repositories, { request, storedCode, passwordHash, now }) {
  const { email, language, issuedAt, pendingSignup } = storedCode;
  const profile = {
    email,
    language,
    name: request.name || pendingSignup?.name,
    passwordHash: passwordHash ?? pendingSignup?.passwordHash,
    isEmailVerified: true,
    // Anyone can have typed the sign-up's password, whereas only the address's owner has the code.
    isCodeRequired: !passwordHash && pendingSignup !== null,
  };

  // The code mail named the latest invitation at that time, which one made since does not displace.
  const invitations = request.declineInvite ? [] : await repositories.accounts.findInvitations(email);
  const invitation = invitations.find(({ invitedAt }) => invitedAt <= issuedAt) ?? invitations[0];
  if (invitation) return acceptInvitation(repositories, { invitation, profile, now });

  const organizationName =
    request.organizationName || pendingSignup?.organizationName || profile.name || email.split('@')[0];
  return createOrganization(repositories, { organizationName, profile, now });
}

async function verifyUser(repositories, user, { request, storedCode, passwordHash, actor, now }) {
  const hasOwnToken = actor?.memberId === user.id;
  // Until an address is verified, its tokens and its password can belong to someone who merely typed it.
  const isClaimingAddress = !user.isEmailVerified && !hasOwnToken;
  const isResettingPassword = Boolean(passwordHash && user.passwordHash) && !user.isCodeRequired && !hasOwnToken;
  const isPasswordConfirmed = Boolean(passwordHash) || storedCode.confirmsPassword;

  if (request.name)
    await updateMember(repositories, { orgId: user.orgId, memberId: user.id }, { name: request.name }, now);
  if (isClaimingAddress || isResettingPassword) await repositories.accounts.deleteUserTokens(user.id);
  return repositories.accounts.updateUser(user.id, {
    passwordHash,
    isEmailVerified: true,
    isCodeRequired: (isClaimingAddress || user.isCodeRequired) && !isPasswordConfirmed,
  });
}

/** Consumes a code, verifies its address, and returns a session. `token` is the request's bearer token, if any. */
export async function signInWithCode(dependencies, request, token) {
  const { repositories, clock, config } = dependencies;
  const storedCode = await checkCode(dependencies, request);
  const passwordHash = request.password && (await hashSecret(request.password, config.scryptCost));
  const actor = await findActor(dependencies, token);

  return repositories.runTransaction(async (transaction) => {
    const { accounts } = transaction;
    await accounts.lockEmail(request.email);
    if (!(await accounts.consumeCode(storedCode))) throw createPropertyError('invalid_code', 'code');

    const context = { request, storedCode, passwordHash, actor, now: clock.now() };
    const existingUser = await accounts.findUserByEmail(request.email);
    const user = existingUser
      ? await verifyUser(transaction, existingUser, context)
      : await registerUser(transaction, context);
    // A user who forgot the password has often reached the limit by then, and the new one must work at once.
    if (passwordHash)
      await createRateLimiter({ repositories: transaction, clock }, 'failedLogins', request.email).resetCounter();
    return createSession(transaction, user, context.now);
  });
}
