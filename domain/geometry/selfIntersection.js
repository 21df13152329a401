import { computeOrientation, interpolatePoint } from './planar.js';
import { arePositionsEqual } from './rings.js';

const comparePoints = (first, second) => first[0] - second[0] || first[1] - second[1];
const computeSide = (edge, point) => computeOrientation(edge.start, edge.end, point);

/** Returns the point at which the interiors of two edges cross, or null. Either edge may be undefined. */
function findEdgeCrossing(first, second) {
  if (!first || !second) return null;
  const startSide = computeSide(second, first.start);
  const endSide = computeSide(second, first.end);
  const isCrossing = startSide * endSide < 0 && computeSide(first, second.start) * computeSide(first, second.end) < 0;
  return isCrossing ? interpolatePoint(first.start, first.end, startSide / (startSide - endSide)) : null;
}

/** Binary search in `activeEdges`, which are ordered from bottom to top. */
function countEdgesBelow(activeEdges, point) {
  let low = 0;
  let high = activeEdges.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (computeSide(activeEdges[middle], point) > 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Lists the edges that leave the vertex `index` in sweep order, from bottom to top. */
function listStartingEdges(points, index) {
  const start = points[index];
  const edges = [];
  for (const end of [points.at(index - 1), points[(index + 1) % points.length]]) {
    if (comparePoints(start, end) < 0) edges.push({ start, end });
  }
  return edges.length === 2 && computeSide(edges[1], edges[0].end) > 0 ? edges.reverse() : edges;
}

/**
 * Returns a point at which the planar ring `points` crosses, touches or retraces itself, or null for a simple ring.
 * Shamos-Hoey sweep: only edges that are adjacent on the sweep line are compared, O(n log n) comparisons for any shape.
 */
export function findSelfIntersection(points) {
  const sweepOrder = points
    .map((_, index) => index)
    .sort((first, second) => comparePoints(points[first], points[second]));
  const activeEdges = [];
  let previousPoint = null;

  for (const index of sweepOrder) {
    const point = points[index];
    if (previousPoint && arePositionsEqual(point, previousPoint)) return point;
    previousPoint = point;

    const startingEdges = listStartingEdges(points, index);
    const endingCount = 2 - startingEdges.length;

    // In a simple ring, the only active edges that contain a vertex are those that end at it.
    const lowIndex = countEdgesBelow(activeEdges, point);
    let highIndex = lowIndex;
    while (highIndex < activeEdges.length && computeSide(activeEdges[highIndex], point) === 0) highIndex += 1;
    if (highIndex - lowIndex !== endingCount) return point;

    activeEdges.splice(lowIndex, endingCount, ...startingEdges);
    const aboveIndex = lowIndex + startingEdges.length;
    const crossing =
      findEdgeCrossing(activeEdges[lowIndex - 1], activeEdges[lowIndex]) ??
      findEdgeCrossing(activeEdges[aboveIndex - 1], activeEdges[aboveIndex]);
    if (crossing) return crossing;
  }
  return null;
}
