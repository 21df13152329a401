import { sumBy } from '../numbers.js';
import { computeAreaM2 } from './area.js';
import { findLabelPosition } from './center.js';
import { isPositionInRing } from './containment.js';
import { wrapLongitude } from './ellipsoid.js';
import { computeOrientation } from './planar.js';
import { createLocalProjection } from './projection.js';
import { arePositionsEqual, getInnerRings, getOuterRings, unwrapRing } from './rings.js';
import { findSelfIntersection } from './selfIntersection.js';

export const MIN_RING_VERTEX_COUNT = 3;
export const MAX_VERTEX_COUNT = 20000;
const MIN_AREA_M2 = 0.01;

/** Drops consecutive repeats and the closing vertex of `ring`. The remaining coordinates are unchanged. */
export function normalizeRing(ring) {
  const vertices = ring.filter((position, index) => index === 0 || !arePositionsEqual(position, ring[index - 1]));
  return vertices.length > 1 && arePositionsEqual(vertices[0], vertices.at(-1)) ? vertices.slice(0, -1) : vertices;
}

/** Sums unsigned triangle areas, because the signed area of a symmetric bow-tie is also 0. */
function isRingCollinear(ring) {
  const points = ring.map(createLocalProjection(ring[0]).toMeters);
  let fanAreaM2 = 0;
  for (let index = 2; index < points.length; index += 1) {
    fanAreaM2 += Math.abs(computeOrientation(points[0], points[index - 1], points[index])) / 2;
  }
  return fanAreaM2 < MIN_AREA_M2;
}

function findRingDefect(ring, path) {
  if (ring.length < MIN_RING_VERTEX_COUNT) return { code: 'too_few_vertices', path, position: ring[0] ?? null };
  if (isRingCollinear(ring)) return { code: 'zero_area', path, position: ring[0] };
  const crossing = findSelfIntersection(unwrapRing(ring));
  return crossing && { code: 'edges_cross', path, position: [wrapLongitude(crossing[0]), crossing[1]] };
}

function findShapeDefect(outerRings, innerRings) {
  const ringEntries = [
    ...outerRings.map((ring, index) => [ring, index === 0 ? 'boundary' : `additionalOuterRings.${index - 1}`]),
    ...innerRings.map((ring, index) => [ring, `innerRings.${index}`]),
  ];
  if (sumBy(ringEntries, ([ring]) => ring.length) > MAX_VERTEX_COUNT) {
    return { code: 'too_many_vertices', path: 'boundary', position: null };
  }
  for (const [ring, path] of ringEntries) {
    const defect = findRingDefect(ring, path);
    if (defect) return defect;
  }
  for (const [index, hole] of innerRings.entries()) {
    const position = findLabelPosition({ boundary: hole });
    if (!outerRings.some((ring) => isPositionInRing(position, ring))) {
      return { code: 'hole_outside_boundary', path: `innerRings.${index}`, position };
    }
  }
  return null;
}

/** Returns `{defect}` as `findGeometryDefect` does, or the normalised `geometry` and its `areaM2`. */
export function validateGeometry(sourceGeometry) {
  const outerRings = getOuterRings(sourceGeometry).map(normalizeRing);
  const innerRings = getInnerRings(sourceGeometry).map(normalizeRing);
  const defect = findShapeDefect(outerRings, innerRings);
  if (defect) return { defect };
  const [boundary, ...additionalOuterRings] = outerRings;
  const geometry = { boundary, additionalOuterRings, innerRings };
  const areaM2 = computeAreaM2(geometry);
  if (areaM2 < MIN_AREA_M2) return { defect: { code: 'zero_area', path: 'boundary', position: boundary[0] } };
  return { geometry, areaM2 };
}

/**
 * Returns the first defect of `geometry`, or null when it is valid. Rings are normalised before they are checked.
 *
 * @returns {{code: string, path: string, position: ?number[]} | null} `code` is too_many_vertices, too_few_vertices,
 *   zero_area, edges_cross or hole_outside_boundary. `path` is the ring's dotted path ('boundary', 'innerRings.0'),
 *   and `position` the [lng, lat] of the defect.
 */
export const findGeometryDefect = (geometry) => validateGeometry(geometry).defect ?? null;
