import { HttpError, createPropertyError } from '../http/HttpError.js';
import { sendCode } from './codes.js';
import { hashSecret, verifySecret } from './hashing.js';
import { createOrganization } from './membership.js';
import { createRateLimiter } from './rateLimits.js';
import { createSession } from './sessions.js';

/** Creates an organisation and returns its owner's session. For an invited email, mails a code and returns null. */
export async function signUp(dependencies, { email, password, organizationName, name, language }) {
  const { repositories, clock, config } = dependencies;
  const passwordHash = await hashSecret(password, config.scryptCost);

  const session = await repositories.runTransaction(async (transaction) => {
    await transaction.accounts.lockEmail(email);
    if (await transaction.accounts.findUserByEmail(email)) throw createPropertyError('email_in_use', 'email');
    if ((await transaction.accounts.findInvitations(email)).length > 0) return null;

    const now = clock.now();
    const profile = { email, name, language, passwordHash };
    return createSession(transaction, await createOrganization(transaction, { organizationName, profile, now }), now);
  });

  if (!session)
    await sendCode(dependencies, { email, language, pendingSignup: { passwordHash, name, organizationName } });
  return session;
}

/** Returns a session. When the password needs a code, mails one and returns null. */
export async function logIn(dependencies, { email, password }) {
  const { repositories, clock, config } = dependencies;
  const failureLimiter = createRateLimiter(dependencies, 'failedLogins', email);
  await failureLimiter.assertBelowLimit();

  const passwordHash = (await repositories.accounts.findUserByEmail(email))?.passwordHash;
  if (!(await verifySecret(password, passwordHash, config.scryptCost))) {
    await failureLimiter.consumeHit();
    throw new HttpError('invalid_credentials');
  }
  // Concurrent guesses all pass the first check. This one hides a right guess that finishes after the limit is reached.
  await failureLimiter.assertBelowLimit();

  const session = await repositories.runTransaction(async (transaction) => {
    await transaction.accounts.lockEmail(email);
    // The address can have been verified, or the password replaced, while the hash was computed.
    const user = await transaction.accounts.findUserByEmail(email);
    if (user?.passwordHash !== passwordHash) throw new HttpError('invalid_credentials');
    return user.isCodeRequired ? null : createSession(transaction, user, clock.now());
  });

  if (!session) await sendCode(dependencies, { email, isPasswordLogin: true });
  return session;
}
