import { getOrCreate, groupBy } from '@zafral/domain/collections.js';
import { findLabelPosition } from '@zafral/domain/geometry/center.js';
import { findNearestField } from '@zafral/domain/geometry/distance.js';
import { computeOrientation, computePlanarDistance } from '@zafral/domain/geometry/planar.js';
import { getInnerRings, getOuterRings, unwrapRing } from '@zafral/domain/geometry/rings.js';
import { memoizeByRecord } from '@zafral/domain/memoize.js';
import { mergeWorldBoxes, toWorldPoint } from './mercator.js';
import { createPixelBox, doBoxesOverlap } from './pixels.js';

const SIMPLIFY_TOLERANCE_PX = 1;
const TAP_TOLERANCE_PX = 16;
const ROW_ANGLE_STEP_DEGREES = 6;
const MAX_TABULATED_TENTHS = 500;

/** Winds parts one way and holes the other: under the nonzero rule, overlapping fields in one path do not cancel. */
function windRing(points, isHole) {
  let doubleArea = 0;
  for (let index = 2; index < points.length; index += 1) {
    doubleArea += computeOrientation(points[0], points[index - 1], points[index]);
  }
  return doubleArea < 0 === isHole ? points : points.reverse();
}

/** Returns `{rings, box}` in world coordinates; each ring is a flat array x0, y0, x1, y1... */
export const getFieldShape = memoizeByRecord((field) => {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  const projectRing = (ring, isHole) => {
    const coordinates = new Float64Array(ring.length * 2);
    windRing(unwrapRing(ring, field.boundary[0][0]).map(toWorldPoint), isHole).forEach(([x, y], index) => {
      coordinates[index * 2] = x;
      coordinates[index * 2 + 1] = y;
      box.left = Math.min(box.left, x);
      box.right = Math.max(box.right, x);
      box.top = Math.min(box.top, y);
      box.bottom = Math.max(box.bottom, y);
    });
    return coordinates;
  };
  const parts = getOuterRings(field).map((ring) => projectRing(ring, false));
  return { rings: [...parts, ...getInnerRings(field).map((ring) => projectRing(ring, true))], box };
});

export const getLabelPosition = memoizeByRecord(findLabelPosition);

/** Returns the direction in degrees of the longest edge, along which the texture of cane rows is drawn. */
export const getRowAngle = memoizeByRecord((field) => {
  const points = unwrapRing(field.boundary).map(toWorldPoint);
  let longest = { length: 0, radians: 0 };
  points.forEach((end, index) => {
    const start = points.at(index - 1);
    const length = computePlanarDistance(start, end);
    if (length > longest.length) longest = { length, radians: Math.atan2(end[1] - start[1], end[0] - start[0]) };
  });
  const degrees = (longest.radians * 180) / Math.PI + 180;
  return (Math.round(degrees / ROW_ANGLE_STEP_DEGREES) * ROW_ANGLE_STEP_DEGREES) % 180;
});

export function computeFieldsBox(fields) {
  return mergeWorldBoxes(fields.map((field) => getFieldShape(field).box));
}

export function selectDrawnFields(fields, viewport) {
  return fields.filter((field) => viewport.isBoxDrawn(getFieldShape(field).box));
}

/** Returns the fields whose bounding box is within `radiusPx` of the view point `pixel`. */
export function selectFieldsNearPixel(fields, viewport, pixel, radiusPx) {
  const searchBox = createPixelBox(pixel, 2 * radiusPx, 2 * radiusPx);
  return fields.filter((field) => doBoxesOverlap(viewport.projectBox(getFieldShape(field).box), searchBox));
}

/** Returns the field under `pixel`, else the nearest one within the tap tolerance, else null. */
export function findFieldAtPixel(fields, viewport, pixel) {
  const candidates = selectFieldsNearPixel(fields, viewport, pixel, TAP_TOLERANCE_PX);
  const nearest = findNearestField(viewport.toPosition(pixel), candidates);
  return nearest && nearest.distanceM <= TAP_TOLERANCE_PX * viewport.metersPerPixel ? nearest.field : null;
}

// Converting a fraction to text is the slowest step of a redraw.
const TENTHS_TEXTS = Array.from({ length: 2 * MAX_TABULATED_TENTHS + 1 }, (_, index) =>
  String((index - MAX_TABULATED_TENTHS) / 10),
);
const formatTenths = (tenths) =>
  Math.abs(tenths) <= MAX_TABULATED_TENTHS ? TENTHS_TEXTS[tenths + MAX_TABULATED_TENTHS] : String(tenths / 10);

/**
 * Omits each vertex that is within `tolerancePx` of the last one kept. Steps are relative, because small numbers are
 * faster to format and to parse; they are differences of whole tenths of a pixel, so rounding does not accumulate.
 */
function buildRingPath(coordinates, viewport, tolerancePx) {
  const tolerance = tolerancePx * 10;
  // Joined once: a concatenated string would keep every piece alive in the cache of getPathBuilder.
  const pieces = [];
  let lastX = 0;
  let lastY = 0;
  for (let index = 0; index < coordinates.length; index += 2) {
    const stepX = Math.round(viewport.projectX(coordinates[index]) * 10) - lastX;
    const stepY = Math.round(viewport.projectY(coordinates[index + 1]) * 10) - lastY;
    if (index > 0 && Math.abs(stepX) < tolerance && Math.abs(stepY) < tolerance) continue;
    pieces.push(index === 0 ? 'M' : 'l', formatTenths(stepX), ' ', formatTenths(stepY));
    lastX += stepX;
    lastY += stepY;
  }
  pieces.push('Z');
  return pieces.join('');
}

/** Returns `getPath(field)` for one viewport. It keeps its results, so a change of colours projects nothing again. */
const getPathBuilder = memoizeByRecord((viewport, tolerancePx) => {
  const pathsByField = new Map();
  const buildPath = (field) =>
    getFieldShape(field).rings.reduce((path, ring) => path + buildRingPath(ring, viewport, tolerancePx), '');
  return (field) => getOrCreate(pathsByField, field, buildPath);
});

/** Returns `[key, path]` pairs: one SVG path for all the fields with the same `getKey(field)`. */
export function buildFieldPaths(fields, viewport, getKey, tolerancePx = SIMPLIFY_TOLERANCE_PX) {
  const getPath = getPathBuilder(viewport, tolerancePx);
  return [...groupBy(fields, getKey)].map(([key, group]) => [key, group.map(getPath).join('')]);
}
