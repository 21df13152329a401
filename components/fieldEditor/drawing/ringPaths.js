// A ring of a geometry is addressed by the dotted path that defects use: 'boundary', 'additionalOuterRings.0'...

/** Lists `{path, ring, isHole, number}`; parts and holes are each numbered from 1. */
export function listRings({ boundary, additionalOuterRings, innerRings }) {
  return [
    { path: 'boundary', ring: boundary, isHole: false, number: 1 },
    ...additionalOuterRings.map((ring, index) => ({
      path: `additionalOuterRings.${index}`,
      ring,
      isHole: false,
      number: index + 2,
    })),
    ...innerRings.map((ring, index) => ({ path: `innerRings.${index}`, ring, isHole: true, number: index + 1 })),
  ];
}

/** Returns a copy of `items` in which `replacements` take the place of `removalCount` items from `index`. */
export function spliceItems(items, index, removalCount, replacements = []) {
  return [...items.slice(0, index), ...replacements, ...items.slice(index + removalCount)];
}

/** A `path` whose index equals the length of its list appends `ring`. */
export function setRing(geometry, path, ring) {
  const [property, index] = path.split('.');
  return { ...geometry, [property]: index ? spliceItems(geometry[property], Number(index), 1, [ring]) : ring };
}

/** Removing the boundary promotes the next part. */
export function removeRing(geometry, path) {
  const [property, index] = path.split('.');
  if (index) return { ...geometry, [property]: spliceItems(geometry[property], Number(index), 1) };
  const [boundary = [], ...additionalOuterRings] = geometry.additionalOuterRings;
  return { ...geometry, boundary, additionalOuterRings };
}
