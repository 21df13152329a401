import { countUnmonitoredDays } from '../alerts/alertCauses.js';
import { computeDistanceM } from '../geometry/distance.js';
import { memoizeByRecord } from '../memoize.js';
import { estimateFieldDistanceM, MAX_LOCATING_ACCURACY_M } from '../positions/fieldProximity.js';
import { compareNames } from '../text.js';

const UPCOMING_DAY_COUNT = 3;
/** A field this far away must be twice as overdue as an adjacent one to precede it. */
const HALF_PRIORITY_DISTANCE_M = 1000;
const MIN_ORIGIN_SHIFT_M = 100;
const ORIGIN_REFRESH_MS = 5 * 60_000;
const MAX_ORIGIN_AGE_MS = 30 * 60_000;

const getUnmonitoredDayCount = memoizeByRecord(countUnmonitoredDays);

/**
 * Returns `{field, overdueDays, distanceM}`: overdue fields by days overdue discounted by distance from `origin`, then
 * those due within UPCOMING_DAY_COUNT days (`overdueDays` <= 0), soonest first. A null `origin` gives null distances.
 */
export function listFieldsToInspect(fields, { inspectionGapDays, todayByFarmId, origin = null }) {
  const entries = [];
  for (const field of fields) {
    const unmonitoredDays = getUnmonitoredDayCount(field, todayByFarmId[field.farmId]);
    const overdueDays = unmonitoredDays - inspectionGapDays;
    if (unmonitoredDays === null || overdueDays < -UPCOMING_DAY_COUNT) continue;
    const distanceM = origin && estimateFieldDistanceM(origin, field);
    const priority = overdueDays > 0 ? overdueDays / (1 + (distanceM ?? 0) / HALF_PRIORITY_DISTANCE_M) : overdueDays;
    entries.push({ id: field.id, field, overdueDays, distanceM, priority });
  }
  return entries.sort(
    (first, second) =>
      second.priority - first.priority ||
      (origin && first.distanceM - second.distanceM) ||
      compareNames(first.field.name, second.field.name),
  );
}

/** Returns the fix that orders the list. It ignores GPS jitter and short signal losses, which would move the rows. */
export function selectOrigin(origin, fix, now) {
  const recentOrigin = origin && now - origin.timestamp <= MAX_ORIGIN_AGE_MS ? origin : null;
  if (!fix || fix.accuracyM > MAX_LOCATING_ACCURACY_M) return recentOrigin;
  if (!recentOrigin || fix.timestamp - origin.timestamp > ORIGIN_REFRESH_MS) return fix;
  return computeDistanceM([origin.lng, origin.lat], [fix.lng, fix.lat]) < MIN_ORIGIN_SHIFT_M ? origin : fix;
}
