// A geometry is any object with a field's `boundary` and optional `additionalOuterRings` and `innerRings`.

export function arePositionsEqual(first, second) {
  return first[0] === second[0] && first[1] === second[1];
}

export function getOuterRings({ boundary, additionalOuterRings }) {
  return [boundary, ...(additionalOuterRings ?? [])];
}

export function getInnerRings({ innerRings }) {
  return innerRings ?? [];
}

export function getRings(geometry) {
  return [...getOuterRings(geometry), ...getInnerRings(geometry)];
}

/** Shifts `lng` by whole turns to within 180° of `referenceLng`. */
export function unwrapLongitude(lng, referenceLng) {
  return Math.abs(lng - referenceLng) <= 180 ? lng : lng - 360 * Math.round((lng - referenceLng) / 360);
}

/** Makes the longitudes of `ring` continuous across the antimeridian, so that planar algorithms apply. */
export function unwrapRing(ring, referenceLng = ring[0][0]) {
  return ring.map(([lng, lat]) => [unwrapLongitude(lng, referenceLng), lat]);
}
