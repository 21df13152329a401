import { findNearestPositionOnRing } from '@zafral/domain/geometry/distance.js';
import { getRings } from '@zafral/domain/geometry/rings.js';
import { selectFieldsNearPixel } from '../../map/rendering/fieldShapes.js';
import { createGrid, snapToGrid } from '../../map/rendering/grid.js';
import { findNearestPixelIndex } from '../../map/rendering/pixels.js';

const VERTEX_SNAP_PX = 16;
const EDGE_SNAP_PX = 10;
// About 1 mm.
const COORDINATE_DECIMALS = 8;

const roundPosition = (position) => position.map((degrees) => Number(degrees.toFixed(COORDINATE_DECIMALS)));

/**
 * Returns the position for a vertex placed at `pixel`: the nearest grid node when `isGridSnapOn`, else a close vertex
 * of one of `neighbors` with its exact coordinates, else a close point on one of their edges, else `pixel` itself.
 */
export function snapPixel(pixel, viewport, { neighbors, gridOrigin, isGridSnapOn }) {
  const position = viewport.toPosition(pixel);
  const grid = isGridSnapOn && createGrid(viewport, gridOrigin);
  if (grid) return roundPosition(snapToGrid(position, grid));

  const rings = selectFieldsNearPixel(neighbors, viewport, pixel, VERTEX_SNAP_PX).flatMap(getRings);
  const findNearest = (positions, radiusPx) =>
    positions[findNearestPixelIndex(positions.map(viewport.toPixel), pixel, radiusPx)];
  const edgePositions = rings.map((ring) => findNearestPositionOnRing(position, ring));
  return (
    findNearest(rings.flat(), VERTEX_SNAP_PX) ?? roundPosition(findNearest(edgePositions, EDGE_SNAP_PX) ?? position)
  );
}
