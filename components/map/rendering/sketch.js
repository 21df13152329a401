import { memoizeByRecord } from '@zafral/domain/memoize.js';
import { createViewport, fitCamera } from './camera.js';
import { buildFieldPaths, computeFieldsBox, getFieldShape } from './fieldShapes.js';

const MAX_SKETCH_FIELD_COUNT = 250;
const MAX_DETAILED_FIELD_COUNT = 100;
const PADDING_FRACTION = 0.14;
const MIN_FIELD_WIDTH_PX = 2.5;
const SKETCH_TOLERANCE_PX = 0.3;
// Multiples of the golden ratio sample evenly without repeating the period of a regular field layout.
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** Keeps the westernmost, easternmost, southernmost and northernmost vertices of `ring`, and four evenly spaced ones. */
function reduceRing(ring) {
  let [west, east, south, north] = [0, 0, 0, 0];
  for (let index = 1; index < ring.length; index += 1) {
    if (ring[index][0] < ring[west][0]) west = index;
    if (ring[index][0] > ring[east][0]) east = index;
    if (ring[index][1] < ring[south][1]) south = index;
    if (ring[index][1] > ring[north][1]) north = index;
  }
  const step = Math.ceil(ring.length / 4);
  return ring.filter(
    (_, index) => index % step === 0 || index === west || index === east || index === south || index === north,
  );
}

/** A field that is a few pixels wide looks the same with eight vertices as with all of them. */
const reduceField = memoizeByRecord((field) => ({ ...field, boundary: reduceRing(field.boundary), innerRings: [] }));

/**
 * Returns `{color, path, dilationPx}` for a square thumbnail of `size` pixels. Beyond MAX_SKETCH_FIELD_COUNT it draws a
 * sample; `dilationPx` is the stroke width that lets the sample cover the farm, and keeps tiny fields visible.
 */
export function buildSketchPaths(fields, size, getFillColor) {
  const sampleFraction = Math.min(1, MAX_SKETCH_FIELD_COUNT / fields.length);
  const sampledFields = fields.filter((_, index) => (index * GOLDEN_RATIO) % 1 < sampleFraction);
  const sample =
    fields.length > MAX_DETAILED_FIELD_COUNT ? sampledFields.map((field) => reduceField(field)) : sampledFields;
  const inset = size * PADDING_FRACTION;
  const viewSize = { width: size, height: size };
  const camera = fitCamera(computeFieldsBox(sample), viewSize, {
    top: inset,
    right: inset,
    bottom: inset,
    left: inset,
  });
  const widths = sample.map((field) => getFieldShape(field).box).map((box) => (box.right - box.left) * camera.scale);
  const meanWidthPx = widths.reduce((sum, width) => sum + width, 0) / sample.length;
  const dilationPx = Math.max(MIN_FIELD_WIDTH_PX, meanWidthPx / Math.sqrt(sampleFraction)) - meanWidthPx;
  const paths = buildFieldPaths(sample, createViewport(camera, viewSize), getFillColor, SKETCH_TOLERANCE_PX);
  return paths.map(([color, path]) => ({ color, path, dilationPx }));
}
