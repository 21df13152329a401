// A packed ring is `[lng, lat, lng, lat, ...]`. It takes a quarter of the memory of an array of positions.
import { sumBy } from '../numbers.js';

export function packRing(ring) {
  const coordinates = Array(2 * ring.length);
  ring.forEach((position, index) => {
    coordinates[2 * index] = position[0];
    coordinates[2 * index + 1] = position[1];
  });
  return coordinates;
}

function unpackRing(coordinates) {
  const ring = [];
  for (let index = 0; index < coordinates.length; index += 2) ring.push([coordinates[index], coordinates[index + 1]]);
  return ring;
}

/** Returns the geometry of a field from its `polygons`, each a list of packed rings with the outer one first. */
export function unpackGeometry(polygons) {
  const [boundary, ...additionalOuterRings] = polygons.map(([outerRing]) => unpackRing(outerRing));
  return { boundary, additionalOuterRings, innerRings: polygons.flatMap((rings) => rings.slice(1).map(unpackRing)) };
}

export const countVertices = (polygons) => sumBy(polygons, (rings) => sumBy(rings, (ring) => ring.length / 2));
