import { getInnerRings, getOuterRings, unwrapLongitude } from './rings.js';

/** Returns the longitudes at which the edges of `ring` cross the parallel `lat`, unwrapped around `referenceLng`. */
export function findParallelCrossings(ring, lat, referenceLng) {
  const crossings = [];
  for (let index = 0, previous = ring.length - 1; index < ring.length; previous = index++) {
    const start = ring[previous];
    const end = ring[index];
    if (start[1] > lat === end[1] > lat) continue;
    const startLng = unwrapLongitude(start[0], referenceLng);
    const endLng = unwrapLongitude(end[0], referenceLng);
    crossings.push(startLng + ((lat - start[1]) / (end[1] - start[1])) * (endLng - startLng));
  }
  return crossings;
}

export function isPositionInRing([lng, lat], ring) {
  if (ring.length === 0) return false;
  const referenceLng = ring[0][0];
  const unwrappedLng = unwrapLongitude(lng, referenceLng);
  return findParallelCrossings(ring, lat, referenceLng).filter((crossing) => crossing > unwrappedLng).length % 2 === 1;
}

/** True when `position` is inside a part of `geometry` and outside its holes. A part may lie inside a hole. */
export function isPositionInField(position, geometry) {
  const countContainingRings = (rings) => rings.filter((ring) => isPositionInRing(position, ring)).length;
  return countContainingRings(getOuterRings(geometry)) > countContainingRings(getInnerRings(geometry));
}
