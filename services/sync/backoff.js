const FIRST_DELAY_MS = 2000;
const MAX_DELAY_MS = 60_000;

/** Exponential backoff. The jitter keeps the devices of one farm from retrying at the same instant. */
export function computeBackoffMs(failureCount) {
  const delayMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1));
  return Math.round(delayMs * (0.75 + Math.random() / 4));
}
