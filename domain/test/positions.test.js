import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeDistanceToFieldM } from '../geometry/distance.js';
import { createLocalProjection } from '../geometry/projection.js';
import { estimateFieldDistanceM, findCurrentField } from '../positions/fieldProximity.js';
import { getFreshFix } from '../positions/fixes.js';

const NOW = Date.parse('2026-03-02T15:00:00Z');
const { toPosition } = createLocalProjection([-69.2, 9.55]);

function createSquareField(westM) {
  const corners = [
    [westM, 0],
    [westM + 100, 0],
    [westM + 100, 100],
    [westM, 100],
  ];
  return { boundary: corners.map(toPosition) };
}

function createFix(eastM, northM, accuracyM = 5) {
  const [lng, lat] = toPosition([eastM, northM]);
  return { lat, lng, accuracyM, timestamp: NOW };
}

test('a fix is fresh for 60 seconds', () => {
  const fix = createFix(0, 0);
  assert.equal(getFreshFix(fix, NOW + 60_000), fix);
  assert.equal(getFreshFix(fix, NOW + 60_001), null);
});

test('a fix without an accuracy or coordinates is no position', () => {
  for (const defect of [{ accuracyM: null }, { accuracyM: -1 }, { lat: 0, lng: 0 }, { lat: NaN }, { lng: 181 }]) {
    assert.equal(getFreshFix({ ...createFix(0, 0), ...defect }, NOW), null);
  }
  assert.equal(getFreshFix({ ...createFix(0, 0), lat: 0 }, NOW).lat, 0);
});

test('the current field contains the fix, or is the nearest one from a headland', () => {
  const fields = [createSquareField(0), createSquareField(110)];
  assert.equal(findCurrentField(createFix(112, 50), fields), fields[1]);
  assert.equal(findCurrentField(createFix(103, 50), fields), fields[0]);
  assert.equal(findCurrentField(createFix(50, 124), fields), fields[0]);
  assert.equal(findCurrentField(createFix(50, 126), fields), null);
  assert.equal(findCurrentField(createFix(50, 50, 101), fields), null);
  assert.equal(findCurrentField(null, fields), null);
});

test('the estimated distance matches the exact one, near and far', () => {
  const field = createSquareField(0);
  for (const fix of [createFix(400, 50), createFix(-3000, 4100)]) {
    const exactDistanceM = computeDistanceToFieldM([fix.lng, fix.lat], field);
    assert.ok(Math.abs(estimateFieldDistanceM(fix, field) - exactDistanceM) < 1);
  }
});
