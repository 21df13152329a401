// A pixel is [x, y] in the coordinates of the map's view.
import { computePlanarDistance } from '@zafral/domain/geometry/planar.js';

export function createPixelBox([centerX, centerY], width, height) {
  return {
    left: centerX - width / 2,
    top: centerY - height / 2,
    right: centerX + width / 2,
    bottom: centerY + height / 2,
  };
}

export function doBoxesOverlap(first, second) {
  return (
    first.left <= second.right && second.left <= first.right && first.top <= second.bottom && second.top <= first.bottom
  );
}

export const formatPixel = (x, y) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;

export function buildPolylinePath(pixels) {
  return pixels.map(([x, y], index) => (index === 0 ? 'M' : 'L') + formatPixel(x, y)).join('');
}

/** Returns one SVG path with a circle of `radius` at each of `pixels`. */
export function buildCirclesPath(pixels, radius) {
  const arcs = `a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
  return pixels.map(([x, y]) => `M${formatPixel(x - radius, y)}${arcs}`).join('');
}

/** Returns one SVG path with a square of side `size` centred on each of `pixels`. */
export function buildSquaresPath(pixels, size) {
  return pixels.map(([x, y]) => `M${formatPixel(x - size / 2, y - size / 2)}h${size}v${size}h${-size}Z`).join('');
}

/** Keeps each of `pixels`, in order, that is at least `minDistancePx` from every pixel kept before it. */
export function removeOverlappingPixels(pixels, minDistancePx) {
  const keptByColumn = new Map();
  return pixels.filter((pixel) => {
    const column = Math.floor(pixel[0] / minDistancePx);
    const isNear = (other) =>
      Math.abs(other[1] - pixel[1]) < minDistancePx && computePlanarDistance(other, pixel) < minDistancePx;
    if ([column, column - 1, column + 1].some((key) => keptByColumn.get(key)?.some(isNear))) return false;
    keptByColumn.set(column, [...(keptByColumn.get(column) ?? []), pixel]);
    return true;
  });
}

/** Returns the index of the member of `pixels` that is nearest to `pixel` and within `radiusPx` of it, or -1. */
export function findNearestPixelIndex(pixels, pixel, radiusPx) {
  let nearest = { index: -1, distance: radiusPx };
  pixels.forEach((candidate, index) => {
    const distance = computePlanarDistance(candidate, pixel);
    if (distance < nearest.distance) nearest = { index, distance };
  });
  return nearest.index;
}
