import { CODE_LIFETIME_MS } from './codes.js';
import { TOKEN_IDLE_TIMEOUT_MS } from './sessions.js';

/** Deletes expired tokens, codes and rate counters. Expiry is also checked on use, so this only limits retention. */
export function pruneExpiredRows({ repositories, clock }) {
  const now = clock.now();
  return repositories.accounts.deleteExpiredRows({
    tokenCutoff: now - TOKEN_IDLE_TIMEOUT_MS,
    codeCutoff: now - CODE_LIFETIME_MS,
    now,
  });
}
