import { randomBytes } from 'node:crypto';

import { HttpError } from '../http/HttpError.js';
import { computeDigest } from './hashing.js';

const HOUR_MS = 3_600_000;
const TOKEN_BYTES = 32;
export const TOKEN_IDLE_TIMEOUT_MS = 90 * 24 * HOUR_MS;
// Recording a token's use at most this often keeps authentication a read.
const TOKEN_TOUCH_INTERVAL_MS = HOUR_MS;

/** Returns `{orgId, memberId, role}` for a valid `token`, else null. */
export async function findActor({ repositories, clock }, token) {
  if (!token) return null;
  const tokenHash = computeDigest(token);
  const storedToken = await repositories.accounts.findToken(tokenHash);
  if (!storedToken) return null;

  const { lastUsedAt, ...actor } = storedToken;
  const now = clock.now();
  if (now - lastUsedAt >= TOKEN_IDLE_TIMEOUT_MS) return null;
  if (now - lastUsedAt >= TOKEN_TOUCH_INTERVAL_MS) await repositories.accounts.touchToken(tokenHash, now);
  return actor;
}

/** Returns the user of `actor`, and throws 401 when the account ended after the request was authenticated. */
export async function requireUser(repositories, actor) {
  const user = await repositories.accounts.getUser(actor.memberId);
  if (!user) throw new HttpError('unauthorized');
  return user;
}

export const getOrganization = (repositories, orgId) => repositories.records.getRecord(orgId, 'organization', orgId);

/** Returns `{member, organization}`. Only here does a member carry the user's `language` and `isEmailVerified`. */
export async function loadAccount(repositories, { id, orgId, language, isEmailVerified }) {
  const member = await repositories.records.getRecord(orgId, 'member', id);
  const organization = await getOrganization(repositories, orgId);
  if (!member || !organization) throw new HttpError('unauthorized');
  return { member: { ...member, language, isEmailVerified }, organization };
}

/** Issues a token to `user`, and returns `{token, member, organization}`. */
export async function createSession(repositories, user, now) {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await repositories.accounts.insertToken(computeDigest(token), user.id, now);
  return { token, ...(await loadAccount(repositories, user)) };
}

export async function revokeToken(repositories, token) {
  if (token) await repositories.accounts.deleteToken(computeDigest(token));
}
