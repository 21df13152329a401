import { computePlanarDistance, interpolatePoint } from '@zafral/domain/geometry/planar.js';
import { findNearestPixelIndex } from '../../map/rendering/pixels.js';

const MIN_HANDLE_GAP_PX = 14;
const MIN_LONG_EDGE_PX = 52;
const HANDLE_TOUCH_RADIUS_PX = 24;

/**
 * Returns the handles of `ring` as `{index, pixel}`. `vertices` omits those that would overlap until the user zooms in.
 * `midpoints` insert a vertex at their `index`, on edges that are long on screen, and carry the edge's `direction`.
 */
export function layOutHandles(ring, viewport) {
  const pixels = ring.map(viewport.toPixel);
  const edgeCount = ring.length > 2 ? ring.length : ring.length - 1;
  const vertices = [];
  const midpoints = [];
  pixels.forEach((pixel, index) => {
    const isClear = vertices.length === 0 || computePlanarDistance(vertices.at(-1).pixel, pixel) >= MIN_HANDLE_GAP_PX;
    if (viewport.isPixelDrawn(pixel) && (isClear || index === ring.length - 1)) vertices.push({ index, pixel });

    const end = pixels[(index + 1) % ring.length];
    const lengthPx = computePlanarDistance(pixel, end);
    const midpoint = interpolatePoint(pixel, end, 0.5);
    if (index < edgeCount && lengthPx >= MIN_LONG_EDGE_PX && viewport.isPixelDrawn(midpoint)) {
      const direction = [(end[0] - pixel[0]) / lengthPx, (end[1] - pixel[1]) / lengthPx];
      midpoints.push({ index: index + 1, pixel: midpoint, direction, isMidpoint: true });
    }
  });
  return { vertices, midpoints };
}

/** Returns the handle that a touch at `pixel` reaches, or undefined. */
export function findHandle(ring, viewport, pixel) {
  const { vertices, midpoints } = layOutHandles(ring, viewport);
  const handles = [...vertices, ...midpoints];
  return handles[
    findNearestPixelIndex(
      handles.map((handle) => handle.pixel),
      pixel,
      HANDLE_TOUCH_RADIUS_PX,
    )
  ];
}
