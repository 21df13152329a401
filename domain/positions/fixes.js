/** A fix is `{lat, lng, accuracyM, timestamp}`, with `timestamp` in epoch milliseconds. */
export const MAX_FIX_AGE_MS = 60_000;

/** Receivers and cameras report (0, 0) when they have no position. */
export function hasCoordinates(point) {
  if (!Number.isFinite(point?.lat) || !Number.isFinite(point?.lng)) return false;
  return Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180 && (point.lat !== 0 || point.lng !== 0);
}

/** Returns `fix` when it has coordinates and an accuracy and is at most MAX_FIX_AGE_MS old at `now`, else null. */
export function getFreshFix(fix, now) {
  const isComplete = hasCoordinates(fix) && Number.isFinite(fix.accuracyM) && fix.accuracyM >= 0;
  return isComplete && now - fix.timestamp <= MAX_FIX_AGE_MS ? fix : null;
}
