import { computeDistanceM, FAR_FROM_FARM_DISTANCE_M } from '@zafral/domain/geometry/distance.js';
import { createLocalProjection } from '@zafral/domain/geometry/projection.js';
import { buildPolylinePath } from './pixels.js';

const MIN_CELL_PX = 36;
const MAX_GRID_SPACING_M = 2000;

/** Returns the grid spacing and scale bar length: the first 1, 2 or 5 × 10ⁿ metres that spans MIN_CELL_PX. */
export function computeGridSpacingM(metersPerPixel) {
  const minSpacingM = MIN_CELL_PX * metersPerPixel;
  const magnitude = 10 ** Math.floor(Math.log10(minSpacingM));
  return [1, 2, 5, 10].map((step) => step * magnitude).find((spacingM) => spacingM >= minSpacingM);
}

/**
 * Creates the metric grid for `viewport`, or null when it is zoomed too far out. The grid starts at `origin`; away
 * from it, or without one, at the nearest tenth of a degree, so that its cells stay true to scale.
 */
export function createGrid(viewport, origin) {
  const spacingM = computeGridSpacingM(viewport.metersPerPixel);
  if (spacingM > MAX_GRID_SPACING_M) return null;
  const isOriginNear = origin && computeDistanceM(origin, viewport.center) <= FAR_FROM_FARM_DISTANCE_M;
  const gridOrigin = isOriginNear ? origin : viewport.center.map((degrees) => Math.round(degrees * 10) / 10);
  return { spacingM, projection: createLocalProjection(gridOrigin) };
}

export function snapToGrid(position, { spacingM, projection }) {
  return projection.toPosition(projection.toMeters(position).map((meters) => Math.round(meters / spacingM) * spacingM));
}

/** Returns the SVG paths `{minor, major}`. A major line falls on each multiple of the next power of ten. */
export function buildGridPaths({ spacingM, projection }, viewport) {
  const { left, top, right, bottom } = viewport.drawnArea;
  const southWest = projection.toMeters(viewport.toPosition([left, bottom]));
  const northEast = projection.toMeters(viewport.toPosition([right, top]));
  const cellsPerMajorLine = Math.round(10 ** Math.ceil(Math.log10(spacingM * 1.5)) / spacingM);
  const paths = { minor: '', major: '' };
  for (const axis of [0, 1]) {
    for (let index = Math.ceil(southWest[axis] / spacingM); index * spacingM <= northEast[axis]; index += 1) {
      const [x, y] = viewport.toPixel(projection.toPosition([index * spacingM, index * spacingM]));
      const start = axis === 0 ? [x, top] : [left, y];
      const end = axis === 0 ? [x, bottom] : [right, y];
      paths[index % cellsPerMajorLine === 0 ? 'major' : 'minor'] += buildPolylinePath([start, end]);
    }
  }
  return paths;
}
