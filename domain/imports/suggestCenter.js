import { computeBounds } from '../geometry/center.js';
import { wrapLongitude } from '../geometry/ellipsoid.js';
import { getOuterRings, unwrapLongitude } from '../geometry/rings.js';
import { roundTo } from '../numbers.js';

// About 2 km: a farmhouse often stands beside its fields.
const MARGIN_DEGREES = 0.02;

/** Returns `{centerLng, centerLat}` in the middle of `fields`, or null when the centre of `farm` is among them. */
export function suggestFarmCenter(fields, farm) {
  const bounds = computeBounds(fields.flatMap((field) => getOuterRings(field).flat()));
  if (!bounds) return null;
  const { west, south, east, north } = bounds;
  const isWithin = (value, minimum, maximum) => value >= minimum - MARGIN_DEGREES && value <= maximum + MARGIN_DEGREES;
  if (isWithin(unwrapLongitude(farm.centerLng, west), west, east) && isWithin(farm.centerLat, south, north))
    return null;
  return { centerLng: roundTo(wrapLongitude((west + east) / 2), 6), centerLat: roundTo((south + north) / 2, 6) };
}
