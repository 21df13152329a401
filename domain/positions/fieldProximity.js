import { computeBounds } from '../geometry/center.js';
import { computeDistanceM, computeDistanceToFieldM } from '../geometry/distance.js';
import { getOuterRings, unwrapLongitude } from '../geometry/rings.js';
import { memoizeByRecord } from '../memoize.js';
import { clampValue } from '../numbers.js';

/** A less accurate fix cannot tell neighbouring fields apart. */
export const MAX_LOCATING_ACCURACY_M = 100;
/** A user on the headland, within this distance of a boundary, counts as in that field. */
export const HEADLAND_WIDTH_M = 25;
const EXACT_DISTANCE_RANGE_M = 1000;

const getFieldBounds = memoizeByRecord((field) => computeBounds(getOuterRings(field).flat()));

/** Metres from `point` (`{lat, lng}`) to `field`: exact nearby, and to its bounding box beyond EXACT_DISTANCE_RANGE_M. */
export function estimateFieldDistanceM({ lat, lng }, field) {
  const { west, south, east, north } = getFieldBounds(field);
  const nearestPosition = [clampValue(unwrapLongitude(lng, west), west, east), clampValue(lat, south, north)];
  const boundsDistanceM = computeDistanceM([lng, lat], nearestPosition);
  return boundsDistanceM > EXACT_DISTANCE_RANGE_M ? boundsDistanceM : computeDistanceToFieldM([lng, lat], field);
}

/** Returns the member of `fields` in which a user with `fix` stands, or null. */
export function findCurrentField(fix, fields) {
  if (!fix || fix.accuracyM > MAX_LOCATING_ACCURACY_M) return null;
  let nearest = { field: null, distanceM: HEADLAND_WIDTH_M };
  for (const field of fields) {
    const distanceM = estimateFieldDistanceM(fix, field);
    if (distanceM === 0) return field;
    if (distanceM <= nearest.distanceM) nearest = { field, distanceM };
  }
  return nearest.field;
}
