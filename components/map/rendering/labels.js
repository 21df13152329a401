import { createPixelBox, doBoxesOverlap } from './pixels.js';
import { getFieldShape, getLabelPosition } from './fieldShapes.js';

export const LABEL_FONT_SIZE = 12;
export const LABEL_HEIGHT = 18;
const CHARACTER_WIDTH = 7.2;
const LABEL_PADDING = 8;
const MAX_LABEL_LENGTH = 18;
const MAX_LABEL_COUNT = 120;
// A rotated field fills only part of its bounding box.
const USABLE_BOX_FRACTION = 0.8;

/** Returns `{text, pixel, width}`. SVG text cannot be measured before it is drawn, so `width` is an estimate. */
export function createLabel(fullText, pixel) {
  const characters = [...fullText];
  const text =
    characters.length > MAX_LABEL_LENGTH ? `${characters.slice(0, MAX_LABEL_LENGTH - 1).join('')}…` : fullText;
  return { text, pixel, width: text.length * CHARACTER_WIDTH + LABEL_PADDING };
}

/** Keeps each of `labels`, in order, that overlaps no label kept before it. */
export function removeCollidingLabels(labels) {
  const boxes = [];
  return labels.filter((label) => {
    const box = createPixelBox(label.pixel, label.width, LABEL_HEIGHT);
    const isKept = boxes.length < MAX_LABEL_COUNT && !boxes.some((other) => doBoxesOverlap(box, other));
    if (isKept) boxes.push(box);
    return isKept;
  });
}

/** Keeps the `labels` that no marker of `radiusPx` at one of `pixels` would cover. */
export function removeCoveredLabels(labels, pixels, radiusPx) {
  const boxes = pixels.map((pixel) => createPixelBox(pixel, 2 * radiusPx, 2 * radiusPx));
  return labels.filter((label) => {
    const labelBox = createPixelBox(label.pixel, label.width - LABEL_PADDING, LABEL_FONT_SIZE);
    return !boxes.some((box) => doBoxesOverlap(labelBox, box));
  });
}

/** Returns a label, with its `field`, for each field that is large enough on screen; the nearest to the centre first. */
export function layOutFieldLabels(fields, viewport) {
  const labels = [];
  for (const field of fields) {
    const box = viewport.projectBox(getFieldShape(field).box);
    if ((box.bottom - box.top) * USABLE_BOX_FRACTION < LABEL_HEIGHT) continue;
    const label = createLabel(field.name, viewport.toPixel(getLabelPosition(field)));
    if (label.width > (box.right - box.left) * USABLE_BOX_FRACTION || !viewport.isPixelDrawn(label.pixel)) continue;
    const offset = Math.hypot(label.pixel[0] - viewport.width / 2, label.pixel[1] - viewport.height / 2);
    labels.push({ ...label, field, offset });
  }
  return removeCollidingLabels(labels.sort((first, second) => first.offset - second.offset));
}
