import { computeSignedRingAreaM2 } from './area.js';
import { findParallelCrossings } from './containment.js';
import { wrapLongitude } from './ellipsoid.js';
import { getInnerRings, getOuterRings, unwrapLongitude } from './rings.js';

// Heights of the parallels that are searched for a label position, as fractions of a ring's extent.
const LABEL_SCAN_FRACTIONS = [0.5, 0.4, 0.6, 0.25, 0.75];

/** Returns `{west, south, east, north}`, or null for no `positions`. Across the antimeridian a side passes ±180. */
export function computeBounds(positions) {
  if (positions.length === 0) return null;
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const position of positions) {
    const lng = unwrapLongitude(position[0], positions[0][0]);
    bounds.west = Math.min(bounds.west, lng);
    bounds.east = Math.max(bounds.east, lng);
    bounds.south = Math.min(bounds.south, position[1]);
    bounds.north = Math.max(bounds.north, position[1]);
  }
  return bounds;
}

function findLargestRing(rings) {
  if (rings.length === 1) return rings[0];
  const areas = rings.map((ring) => Math.abs(computeSignedRingAreaM2(ring)));
  return rings[areas.indexOf(Math.max(...areas))];
}

/** Returns a central position inside the largest part of `geometry`. A centroid can lie outside a concave field. */
export function findLabelPosition(geometry) {
  const ring = findLargestRing(getOuterRings(geometry));
  const { west, south, north } = computeBounds(ring);
  let best = { score: 0, position: ring[0] };

  for (const fraction of LABEL_SCAN_FRACTIONS) {
    const lat = south + (north - south) * fraction;
    const listCrossings = (source, isHole) => findParallelCrossings(source, lat, west).map((lng) => ({ lng, isHole }));
    const crossings = [listCrossings(ring, false), ...getInnerRings(geometry).map((hole) => listCrossings(hole, true))]
      .flat()
      .sort((first, second) => first.lng - second.lng);
    let isInRing = false;
    let isInHole = false;
    for (let index = 0; index < crossings.length - 1; index += 1) {
      if (crossings[index].isHole) isInHole = !isInHole;
      else isInRing = !isInRing;
      const width = crossings[index + 1].lng - crossings[index].lng;
      const score = width * Math.min(fraction, 1 - fraction);
      if (isInRing && !isInHole && score > best.score) {
        best = { score, position: [wrapLongitude(crossings[index].lng + width / 2), lat] };
      }
    }
  }
  return best.position;
}
