import { isPositionInField } from './containment.js';
import { computePrimeVerticalRadiusM, ECCENTRICITY_SQUARED, RADIANS_PER_DEGREE } from './ellipsoid.js';
import { computePlanarDistance, findNearestPointOnSegment } from './planar.js';
import { createLocalProjection } from './projection.js';
import { getOuterRings, getRings } from './rings.js';

export const FAR_FROM_FARM_DISTANCE_M = 20000;
const MEAN_EARTH_RADIUS_M = 6371008.8;

function toGeocentric([lng, lat]) {
  const radiusM = computePrimeVerticalRadiusM(lat);
  const parallelRadiusM = radiusM * Math.cos(lat * RADIANS_PER_DEGREE);
  return [
    parallelRadiusM * Math.cos(lng * RADIANS_PER_DEGREE),
    parallelRadiusM * Math.sin(lng * RADIANS_PER_DEGREE),
    radiusM * (1 - ECCENTRICITY_SQUARED) * Math.sin(lat * RADIANS_PER_DEGREE),
  ];
}

/** Returns the length of the arc over the chord between two geocentric points. */
function computeArcM(start, end) {
  const chordM = Math.sqrt((end[0] - start[0]) ** 2 + (end[1] - start[1]) ** 2 + (end[2] - start[2]) ** 2);
  return 2 * MEAN_EARTH_RADIUS_M * Math.asin(Math.min(1, chordM / (2 * MEAN_EARTH_RADIUS_M)));
}

/** Returns the distance in metres between two [lng, lat] positions on the ellipsoid. */
export const computeDistanceM = (first, second) => computeArcM(toGeocentric(first), toGeocentric(second));

/** Returns the position on the edges of `ring` that is nearest to `position`. */
export function findNearestPositionOnRing(position, ring) {
  const projection = createLocalProjection(ring[0]);
  const target = projection.toMeters(position);
  const points = ring.map(projection.toMeters);
  let nearest = { point: points[0], distance: Infinity };
  points.forEach((end, index) => {
    const point = findNearestPointOnSegment(target, points.at(index - 1), end);
    const distance = computePlanarDistance(target, point);
    if (distance < nearest.distance) nearest = { point, distance };
  });
  return projection.toPosition(nearest.point);
}

/** Returns the distance in metres from `position` to the nearest edge of `geometry`, or 0 inside it. */
export function computeDistanceToFieldM(position, geometry) {
  if (isPositionInField(position, geometry)) return 0;
  return Math.min(
    ...getRings(geometry).map((ring) => computeDistanceM(position, findNearestPositionOnRing(position, ring))),
  );
}

/** Returns `{field, distanceM}` for the member of `fields` nearest to `position`, or null when `fields` is empty. */
export function findNearestField(position, fields) {
  let nearest = null;
  for (const field of fields) {
    const distanceM = computeDistanceToFieldM(position, field);
    if (!nearest || distanceM < nearest.distanceM) nearest = { field, distanceM };
    if (distanceM === 0) break;
  }
  return nearest;
}

/** True when `geometry` extends more than 20 km from the centre of `farm`. This is a warning: the field still saves. */
export function isFarFromFarm(geometry, { centerLng, centerLat }) {
  const center = toGeocentric([centerLng, centerLat]);
  return getOuterRings(geometry).some((ring) =>
    ring.some((position) => computeArcM(toGeocentric(position), center) > FAR_FROM_FARM_DISTANCE_M),
  );
}
