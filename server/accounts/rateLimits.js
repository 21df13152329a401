import { HttpError } from '../http/HttpError.js';
import { computeDigest } from './hashing.js';

const MINUTE_MS = 60_000;

export const RATE_LIMITS = {
  failedLogins: { maxHits: 10, windowMs: 15 * MINUTE_MS, description: 'failed logins per email in 15 minutes' },
  codes: { maxHits: 5, windowMs: 60 * MINUTE_MS, description: 'codes per email in an hour' },
  authRequests: { maxHits: 300, windowMs: 15 * MINUTE_MS, description: '/auth requests per IP address in 15 minutes' },
  invitations: { maxHits: 100, windowMs: 24 * 60 * MINUTE_MS, description: 'invitations per organisation in a day' },
};

/** Returns the operations on the counter of `subject` (an email, IP address or organisation id) under one limit. */
export function createRateLimiter({ repositories, clock }, limitName, subject) {
  const { maxHits, windowMs, description } = RATE_LIMITS[limitName];
  const key = computeDigest(`${limitName}:${subject}`);

  const createLimitError = ({ expiresAt }) =>
    new HttpError('rate_limited', [], {
      message: `The limit of ${maxHits} ${description} is reached.`,
      retryAfterSeconds: Math.max(1, Math.ceil((expiresAt - clock.now()) / 1000)),
    });

  return {
    /** Counts a hit, and throws 429 when it is over the limit. */
    async consumeHit() {
      const counter = await repositories.accounts.incrementCounter(key, clock.now(), windowMs);
      if (counter.hitCount > maxHits) throw createLimitError(counter);
    },

    /** Throws 429 when no hit is left, without counting one. */
    async assertBelowLimit() {
      const counter = await repositories.accounts.getCounter(key, clock.now());
      if (counter?.hitCount >= maxHits) throw createLimitError(counter);
    },

    resetCounter: () => repositories.accounts.deleteCounter(key),
  };
}
