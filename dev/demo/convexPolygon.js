// Planar operations on convex polygons: arrays of [x, y] in metres, counterclockwise.

const BISECTION_STEP_COUNT = 16;

export const listEdges = (polygon) => polygon.map((start, index) => [start, polygon[(index + 1) % polygon.length]]);

export const interpolatePoint = (start, end, fraction) =>
  start.map((value, axis) => value + (end[axis] - value) * fraction);

const projectPoint = ([x, y], angle) => x * Math.cos(angle) + y * Math.sin(angle);

export function computePlanarArea(polygon) {
  return listEdges(polygon).reduce((sum, [start, end]) => sum + start[0] * end[1] - end[0] * start[1], 0) / 2;
}

export function computeVertexMean(polygon) {
  return [0, 1].map((axis) => polygon.reduce((sum, point) => sum + point[axis], 0) / polygon.length);
}

/** Returns the interval that `polygon` covers on the axis at `angle` radians. */
export function computeExtent(polygon, angle) {
  const offsets = polygon.map((point) => projectPoint(point, angle));
  const [min, max] = [Math.min(...offsets), Math.max(...offsets)];
  return { min, max, length: max - min };
}

/** Keeps the part of `polygon` whose projection on the axis at `angle` is at most `offset`. */
function clipPolygon(polygon, angle, offset) {
  return listEdges(polygon).flatMap(([start, end]) => {
    const [startDistance, endDistance] = [start, end].map((point) => projectPoint(point, angle) - offset);
    const points = startDistance <= 0 ? [start] : [];
    if (startDistance * endDistance < 0)
      points.push(interpolatePoint(start, end, startDistance / (startDistance - endDistance)));
    return points;
  });
}

/** Cuts `polygon` across the axis at `angle` into two parts `gapM` apart, the first with `areaFraction` of its area. */
export function splitPolygon(polygon, { angle, areaFraction, gapM }) {
  const targetArea = computePlanarArea(polygon) * areaFraction;
  let { min, max } = computeExtent(polygon, angle);
  for (let step = 0; step < BISECTION_STEP_COUNT; step += 1) {
    const offset = (min + max) / 2;
    if (computePlanarArea(clipPolygon(polygon, angle, offset)) < targetArea) min = offset;
    else max = offset;
  }
  return [clipPolygon(polygon, angle, min - gapM / 2), clipPolygon(polygon, angle + Math.PI, -min - gapM / 2)];
}
