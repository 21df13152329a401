import assert from 'node:assert/strict';
import fc from 'fast-check';
import { prepareGeometry } from '../fields/fieldGeometry.js';
import { computeAreaM2 } from '../geometry/area.js';
import { findGeometryDefect, normalizeRing } from '../geometry/boundary.js';
import { findLabelPosition } from '../geometry/center.js';
import { isPositionInField } from '../geometry/containment.js';
import { computeDistanceM, computeDistanceToFieldM } from '../geometry/distance.js';
import { computeOrientation } from '../geometry/planar.js';
import { createLocalProjection } from '../geometry/projection.js';
import { sumBy } from '../numbers.js';
import { testProperty } from './support/properties.js';

const createAngles = (limit) =>
  fc.oneof(fc.double({ min: -limit, max: limit, noNaN: true }), fc.integer({ min: -limit, max: limit }));
const positions = fc.tuple(createAngles(180), createAngles(90));
const origins = fc.tuple(createAngles(180), createAngles(60));

/** Simple polygons in metres, concave or convex, with a vertex on each of evenly spaced rays from the origin. */
const starPolygons = fc.array(fc.integer({ min: 20, max: 800 }), { minLength: 3, maxLength: 40 }).map((radii) =>
  radii.map((radius, index) => {
    const angle = (2 * Math.PI * index) / radii.length;
    return [radius * Math.cos(angle), radius * Math.sin(angle)];
  }),
);

testProperty(
  'a simple ring has its planar area, from any vertex and in either winding',
  starPolygons,
  origins,
  fc.nat(2),
  (points, origin, start) => {
    const ring = points.map(createLocalProjection(origin).toPosition);
    const expectedAreaM2 =
      sumBy([...points.keys()], (index) => computeOrientation([0, 0], points.at(index - 1), points[index])) / 2;
    for (const boundary of [[...ring.slice(start), ...ring.slice(0, start)], ring.toReversed()]) {
      assert.equal(findGeometryDefect({ boundary }), null);
      assert.ok(Math.abs(computeAreaM2({ boundary }) / expectedAreaM2 - 1) < 0.002);
    }
    assert.deepEqual(normalizeRing([...ring.flatMap((position) => [position, position]), ring[0]]), ring);
  },
);

testProperty(
  'a hole is subtracted, and holds neither the field nor its label',
  starPolygons,
  origins,
  (points, origin) => {
    const { toPosition } = createLocalProjection(origin);
    const boundary = points.map(toPosition);
    const geometry = { boundary, innerRings: [points.map(([x, y]) => toPosition([x / 2, y / 2]))] };
    assert.equal(findGeometryDefect(geometry), null);
    assert.ok(Math.abs(computeAreaM2(geometry) / computeAreaM2({ boundary }) - 0.75) < 0.002);
    assert.ok(computeDistanceToFieldM(origin, geometry) > 0);
    assert.ok(isPositionInField(findLabelPosition(geometry), geometry));
  },
);

const rings = fc.array(positions, { maxLength: 5 });
const ringLists = fc.array(rings, { maxLength: 1 });
const geometries = fc.record({ boundary: rings, additionalOuterRings: ringLists, innerRings: ringLists });
testProperty('any rings have a defect at a position, or an area that validates again', geometries, (geometry) => {
  const defect = findGeometryDefect(geometry);
  if (defect) return defect.position?.every(Number.isFinite);
  const prepared = prepareGeometry(geometry);
  assert.ok(prepared.areaHa >= 0 && findLabelPosition(prepared).every(Number.isFinite));
  assert.deepEqual(prepareGeometry(prepared), prepared);
});

testProperty('a distance is symmetric, and at most half the globe', positions, positions, (first, second) => {
  assert.equal(computeDistanceM(first, second), computeDistanceM(second, first));
  assert.ok(computeDistanceM(first, second) <= 20_040_000);
});
