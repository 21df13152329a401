// Web Mercator. World coordinates run from 0 to 1, eastwards and southwards; a scale is pixels per world unit.
import { computeMetersPerDegree, RADIANS_PER_DEGREE, wrapLongitude } from '@zafral/domain/geometry/ellipsoid.js';

const MAX_LATITUDE = 85;

export function toWorldPoint([lng, lat]) {
  const sine = Math.sin(Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS_PER_DEGREE);
  return [lng / 360 + 0.5, 0.5 - Math.atanh(sine) / (2 * Math.PI)];
}

export function fromWorldPoint([x, y]) {
  return [wrapLongitude((x - 0.5) * 360), Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE];
}

/** Returns the ground length in metres of one world unit at `latitude`. */
export function computeWorldLengthM(latitude) {
  return computeMetersPerDegree(latitude)[0] * 360;
}

/** Returns the box `{left, top, right, bottom}` around `boxes`, the short way round the world, or null for none. */
export function mergeWorldBoxes(boxes) {
  if (boxes.length === 0) return null;
  const merged = { ...boxes[0] };
  for (const box of boxes) {
    const turns = Math.round(box.left - boxes[0].left);
    merged.left = Math.min(merged.left, box.left - turns);
    merged.right = Math.max(merged.right, box.right - turns);
    merged.top = Math.min(merged.top, box.top);
    merged.bottom = Math.max(merged.bottom, box.bottom);
  }
  return merged;
}

/** Returns the box that extends `radiusM` metres around `position`. */
export function createWorldBox(position, radiusM = 0) {
  const [x, y] = toWorldPoint(position);
  const radius = radiusM / computeWorldLengthM(fromWorldPoint([x, y])[1]);
  return { left: x - radius, top: y - radius, right: x + radius, bottom: y + radius };
}
