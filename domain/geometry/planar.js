// Cartesian primitives on points [x, y], in any unit.
import { clampValue } from '../numbers.js';

/** Positive when `point` is left of the line from `start` to `end`, negative when right of it, 0 when on it. */
export function computeOrientation(start, end, point) {
  return (end[0] - start[0]) * (point[1] - start[1]) - (end[1] - start[1]) * (point[0] - start[0]);
}

export function computePlanarDistance(first, second) {
  return Math.sqrt((second[0] - first[0]) ** 2 + (second[1] - first[1]) ** 2);
}

export function interpolatePoint(start, end, fraction) {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

export function findNearestPointOnSegment(point, start, end) {
  const [deltaX, deltaY] = [end[0] - start[0], end[1] - start[1]];
  const lengthSquared = deltaX ** 2 + deltaY ** 2;
  if (lengthSquared === 0) return start;
  const fraction = ((point[0] - start[0]) * deltaX + (point[1] - start[1]) * deltaY) / lengthSquared;
  return interpolatePoint(start, end, clampValue(fraction, 0, 1));
}
