import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { computeAreaHa, computeAreaM2 } from '../geometry/area.js';
import { findGeometryDefect, MAX_VERTEX_COUNT, normalizeRing } from '../geometry/boundary.js';
import { classifyWalkFix, trimWalkOvershoot } from '../geometry/boundaryWalk.js';
import { findLabelPosition } from '../geometry/center.js';
import { isPositionInField } from '../geometry/containment.js';
import { computeDistanceM, computeDistanceToFieldM, findNearestField, isFarFromFarm } from '../geometry/distance.js';
import { computeOrientation } from '../geometry/planar.js';
import { createLocalProjection } from '../geometry/projection.js';
import { findSelfIntersection } from '../geometry/selfIntersection.js';

const SEED = 20240611;
const ORIGIN = [-90.75, 14.25];
const { toPosition } = createLocalProjection(ORIGIN);

/** Builds a ring from "east,north" pairs in metres from `origin`. */
const createRing = (text, origin = ORIGIN) =>
  text.split(' ').map((pair) => createLocalProjection(origin).toPosition(pair.split(',').map(Number)));
const SQUARE = '0,0 100,0 100,100 0,100';
const assertNear = (actual, expected, tolerance) =>
  assert.ok(Math.abs(actual - expected) <= tolerance, `${actual} is not within ${tolerance} of ${expected}`);

test('a 100 m square is 1.00 ha anywhere, in either winding, across the antimeridian too', () => {
  const longitudes = fc.oneof(fc.double({ min: -180, max: 180, noNaN: true }), fc.constant(179.9996));
  const property = fc.property(longitudes, fc.integer({ min: -70, max: 70 }), (lng, lat) => {
    const boundary = createRing(SQUARE, [lng, lat]);
    assertNear(computeAreaM2({ boundary }), 10000, 0.5);
    assert.equal(computeAreaHa({ boundary: [...boundary].reverse() }), 1);
    assert.equal(findGeometryDefect({ boundary }), null);
    assert.ok(isPositionInField(findLabelPosition({ boundary }), { boundary }));
    assertNear(computeDistanceM(boundary[0], boundary[1]), 100, 0.001);
  });
  fc.assert(property, { seed: SEED });
});

test('adds parts and subtracts holes', () => {
  const geometry = {
    boundary: createRing(SQUARE),
    additionalOuterRings: [createRing('200,0 300,0 300,50 200,50')],
    innerRings: [createRing('30,30 70,30 70,70 30,70')],
  };
  assert.equal(computeAreaHa(geometry), 1.34);
  assert.equal(findGeometryDefect(geometry), null);
  assert.equal(isPositionInField(toPosition([50, 50]), geometry), false);
  assert.equal(isPositionInField(toPosition([250, 25]), geometry), true);
  assert.equal(isPositionInField(findLabelPosition(geometry), geometry), true);
  assertNear(computeDistanceToFieldM(toPosition([50, 45]), geometry), 15, 0.01);
});

test('drops the closing vertex and consecutive repeats', () => {
  assert.deepEqual(normalizeRing(createRing('0,0 0,0 100,0 100,100 100,100 0,100 0,0 0,0')), createRing(SQUARE));
});

test('reports where the edges of a bow-tie cross', () => {
  for (const origin of [ORIGIN, [179.9999, -17]]) {
    const defect = findGeometryDefect({ boundary: createRing('0,0 100,100 100,0 0,100', origin) });
    assert.deepEqual([defect.code, defect.path], ['edges_cross', 'boundary']);
    assertNear(computeDistanceM(defect.position, createRing('50,50', origin)[0]), 0, 0.01);
  }
});

test('reports each other defect with the path of its ring', () => {
  const boundary = createRing(SQUARE);
  const cases = [
    [{ boundary: [] }, 'too_few_vertices', 'boundary'],
    [{ boundary: createRing('0,0 100,0 0,0') }, 'too_few_vertices', 'boundary'],
    [{ boundary: createRing('0,0 500,500 1000,1000') }, 'zero_area', 'boundary'],
    [{ boundary, innerRings: [boundary] }, 'zero_area', 'boundary'],
    [{ boundary, additionalOuterRings: [createRing('200,0 300,0')] }, 'too_few_vertices', 'additionalOuterRings.0'],
    [{ boundary, innerRings: [createRing('200,0 210,0 210,10')] }, 'hole_outside_boundary', 'innerRings.0'],
  ];
  for (const [geometry, code, path] of cases) {
    const defect = findGeometryDefect(geometry);
    assert.deepEqual([defect.code, defect.path], [code, path]);
  }
});

/** The O(n²) definition of a self-intersecting ring; exact for small integer coordinates. */
function hasSelfIntersection(points) {
  const edges = points.map((start, index) => [start, points[(index + 1) % points.length]]);
  const containsPoint = ([start, end], point) =>
    point !== start &&
    point !== end &&
    computeOrientation(start, end, point) === 0 &&
    [0, 1].every((axis) => (point[axis] - start[axis]) * (point[axis] - end[axis]) <= 0);
  const straddlesLine = (edge, [start, end]) =>
    computeOrientation(...edge, start) * computeOrientation(...edge, end) < 0;
  return edges.some((first) =>
    edges.some(
      (second) => containsPoint(first, second[0]) || (straddlesLine(first, second) && straddlesLine(second, first)),
    ),
  );
}

test('the sweep agrees with comparing every pair of edges', () => {
  const rings = fc.array(fc.tuple(fc.nat(7), fc.nat(7)), { minLength: 3, maxLength: 8 });
  const property = fc.property(
    rings,
    (points) => (findSelfIntersection(points) !== null) === hasSelfIntersection(points),
  );
  fc.assert(property, { seed: SEED, numRuns: 20000 });
});

test('checks a ring at the vertex limit whose edges all overlap in extent', () => {
  const teeth = Array.from({ length: MAX_VERTEX_COUNT - 2 }, (_, index) =>
    index % 2 ? [5000, 5000 + index / 10] : [0, index / 10],
  );
  const boundary = [...teeth, [5100, 8000], [5100, -10]].map(toPosition);
  assert.equal(findGeometryDefect({ boundary }), null);
  assert.equal(findGeometryDefect({ boundary: boundary.with(9001, toPosition([5000, 5950])) }).code, 'edges_cross');
  assert.equal(findGeometryDefect({ boundary: [...boundary, toPosition([10, -10])] }).code, 'too_many_vertices');
});

test('distances match the WGS84 lengths of a degree', () => {
  assertNear(computeDistanceM([0, 0], [1, 0]), 111319.49, 0.05);
  assertNear(computeDistanceM([0, 0], [0, 1]), 110574.39, 0.05);
});

test('finds the nearest field and labels a concave one inside it', () => {
  const horseshoe = { boundary: createRing('0,0 100,0 100,100 80,100 80,20 20,20 20,100 0,100') };
  const nearest = findNearestField(toPosition([130, 50]), [{ boundary: createRing('200,0 300,0 300,50') }, horseshoe]);
  assert.equal(nearest.field, horseshoe);
  assertNear(nearest.distanceM, 30, 0.01);
  assert.ok(isPositionInField(findLabelPosition(horseshoe), horseshoe));
});

test('warns when any vertex is more than 20 km from the farm centre', () => {
  const farm = { centerLng: ORIGIN[0], centerLat: ORIGIN[1] };
  assert.equal(isFarFromFarm({ boundary: createRing('19000,0 19990,0 19000,100') }, farm), false);
  assert.equal(isFarFromFarm({ boundary: createRing('19000,0 20010,0 19000,100') }, farm), true);
});

test('a walk drops inaccurate and too-close fixes', () => {
  const classifyStep = (eastM, accuracyM) => classifyWalkFix({ position: toPosition([eastM, 0]), accuracyM }, [ORIGIN]);
  assert.equal(classifyStep(6, 3), 'accepted');
  assert.equal(classifyStep(4, 3), 'too_close');
  assert.equal(classifyStep(9, 12), 'too_close');
  assert.equal(classifyStep(50, 16), 'inaccurate');
  assert.equal(classifyStep(50, null), 'inaccurate');
});

test('a walk that passes its start is trimmed, and other crossings are kept for the user to correct', () => {
  assert.deepEqual(trimWalkOvershoot(createRing(`${SQUARE} 1,8 9,-2 18,1`)), createRing(`${SQUARE} 1,8`));
  const bowTie = createRing('0,0 100,100 100,0 0,100 0,10');
  assert.equal(trimWalkOvershoot(bowTie), bowTie);
});
