import { computeSignedRingAreaM2 } from './area.js';
import { findLabelPosition } from './center.js';
import { isPositionInRing } from './containment.js';
import { getInnerRings, getOuterRings } from './rings.js';

function orientRing(ring, isAnticlockwise) {
  const signedAreaM2 = computeSignedRingAreaM2(ring);
  const closedRing = [...ring, ring[0]];
  if (signedAreaM2 > 0 !== isAnticlockwise) closedRing.reverse();
  return { closedRing, areaM2: Math.abs(signedAreaM2) };
}

/** Returns the RFC 7946 polygons of a valid `geometry`: for each part, its anticlockwise ring and its clockwise holes. */
export function buildPolygons(geometry) {
  const parts = getOuterRings(geometry).map((ring) => ({ ...orientRing(ring, true), holes: [] }));
  const partsByArea = [...parts].sort((first, second) => first.areaM2 - second.areaM2);
  for (const ring of getInnerRings(geometry)) {
    const hole = orientRing(ring, false);
    const position = findLabelPosition({ boundary: ring });
    const candidates = partsByArea.filter(({ closedRing }) => isPositionInRing(position, closedRing));
    // A candidate that is smaller than the hole lies inside it.
    const owner = candidates.find(({ areaM2 }) => areaM2 > hole.areaM2) ?? candidates.at(-1);
    owner.holes.push(hole.closedRing);
  }
  return parts.map(({ closedRing, holes }) => [closedRing, ...holes]);
}
