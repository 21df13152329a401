import { createViewport, fitCamera } from './camera.js';
import { buildFieldPaths, computeFieldsBox, getFieldShape } from './fieldShapes.js';

const MAX_SKETCH_FIELD_COUNT = 250;
const PADDING_FRACTION = 0.14;
const MIN_FIELD_WIDTH_PX = 2.5;
const SKETCH_TOLERANCE_PX = 0.3;
// Multiples of the golden ratio sample evenly without repeating the period of a regular field layout.
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/**
 * Returns `{color, path, dilationPx}` for a square thumbnail of `size` pixels. Beyond MAX_SKETCH_FIELD_COUNT it draws a
 * sample; `dilationPx` is the stroke width that lets the sample cover the farm, and keeps tiny fields visible.
 */
export function buildSketchPaths(fields, size, getFillColor) {
  const sampleFraction = Math.min(1, MAX_SKETCH_FIELD_COUNT / fields.length);
  const sample = fields.filter((_, index) => (index * GOLDEN_RATIO) % 1 < sampleFraction);
  const inset = size * PADDING_FRACTION;
  const viewSize = { width: size, height: size };
  const camera = fitCamera(computeFieldsBox(sample), viewSize, {
    top: inset,
    right: inset,
    bottom: inset,
    left: inset,
  });
  const widths = sample.map(getFieldShape).map(({ box }) => (box.right - box.left) * camera.scale);
  const meanWidthPx = widths.reduce((sum, width) => sum + width, 0) / sample.length;
  const dilationPx = Math.max(MIN_FIELD_WIDTH_PX, meanWidthPx / Math.sqrt(sampleFraction)) - meanWidthPx;
  const paths = buildFieldPaths(sample, createViewport(camera, viewSize), getFillColor, SKETCH_TOLERANCE_PX);
  return paths.map(([color, path]) => ({ color, path, dilationPx }));
}
