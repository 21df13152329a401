import { randomInt } from 'node:crypto';

import { CODE_LENGTH, CODE_LIFETIME_MINUTES, DEFAULT_LANGUAGE } from '@zafral/domain/accounts/schemas.js';

import { createPropertyError } from '../http/HttpError.js';
import { composeMessage } from '../mail/messages.js';
import { hashSecret, verifySecret } from './hashing.js';
import { createRateLimiter } from './rateLimits.js';
import { getOrganization } from './sessions.js';

export const CODE_LIFETIME_MS = CODE_LIFETIME_MINUTES * 60_000;
const MAX_CODE_ATTEMPTS = 5;

const isUnexpired = (storedCode, now) => storedCode !== null && now - storedCode.issuedAt < CODE_LIFETIME_MS;

/**
 * Mails a new code to `email`, which voids its earlier one.
 *
 * @param {object} request
 * @param {boolean} [request.isPasswordLogin] The code completes a login with a password that needs one.
 * @param {object} [request.pendingSignup] What an invited user typed at sign-up. It survives a resend of the code.
 */
export async function sendCode(dependencies, { email, language, isPasswordLogin = false, pendingSignup }) {
  const { repositories, mailer, clock, config } = dependencies;
  await createRateLimiter(dependencies, 'codes', email).consumeHit();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const codeHash = await hashSecret(code, config.scryptCost);

  const mailValues = await repositories.runTransaction(async (transaction) => {
    const { accounts } = transaction;
    await accounts.lockEmail(email);
    const issuedAt = clock.now();
    const user = await accounts.findUserByEmail(email);
    const [invitation] = user ? [] : await accounts.findInvitations(email);
    const organization = invitation && (await getOrganization(transaction, invitation.orgId));
    const storedCode = await accounts.getCode(email);
    const previous = isUnexpired(storedCode, issuedAt) ? storedCode : null;

    const values = {
      language: language ?? (user ?? previous ?? organization)?.language ?? DEFAULT_LANGUAGE,
      // Whoever knows the password must not be able to slip their code in while the address's owner awaits another.
      confirmsPassword: isPasswordLogin && (previous?.confirmsPassword ?? true),
    };
    await accounts.saveCode({
      ...values,
      email,
      codeHash,
      issuedAt,
      pendingSignup: pendingSignup ?? previous?.pendingSignup ?? null,
    });
    return { ...values, organizationName: organization?.name };
  });

  await mailer.send(composeMessage('code', { ...mailValues, to: email, code, validMinutes: CODE_LIFETIME_MINUTES }));
}

/** Returns the stored code when `code` matches it, else throws 401. The caller consumes it. */
export async function checkCode({ repositories, clock, config }, { email, code }) {
  // The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit.
  const storedCode = await repositories.accounts.countCodeAttempt(email);
  const isUsable = isUnexpired(storedCode, clock.now()) && storedCode.attemptCount <= MAX_CODE_ATTEMPTS;
  if (!isUsable || !(await verifySecret(code, storedCode.codeHash, config.scryptCost))) {
    throw createPropertyError('invalid_code', 'code');
  }
  return storedCode;
}
