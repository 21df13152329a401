// Converts GeoJSON features, which every map format is read into, to table rows.
import { createRuleError } from '../errors.js';
import { normalizeRing } from '../geometry/boundary.js';
import { arePositionsEqual } from '../geometry/rings.js';
import { normalizeCell } from './cells.js';
import { createDetail } from './details.js';
import { packRing } from './packedPolygons.js';
import { MAX_COLUMN_COUNT } from './table.js';

const toArray = (value) => (Array.isArray(value) ? value : []);
const isCoordinate = (value) => Number.isFinite(typeof value === 'string' && value.trim() ? Number(value) : value);
const isPosition = (position) => Array.isArray(position) && isCoordinate(position[0]) && isCoordinate(position[1]);
const isGeographic = (position) => Math.abs(position[0]) <= 180 && Math.abs(position[1]) <= 90;
const isEveryPosition = (polygons, isValid) => polygons.every((rings) => rings.every((ring) => ring.every(isValid)));
const isClosedLine = (line) =>
  toArray(line).length > 3 && line.every(isPosition) && arePositionsEqual(line[0], line.at(-1));

/** Returns the polygons of `geometry`, each a list of rings with the outer one first. A closed line is a polygon. */
export function listPolygons(geometry) {
  const coordinates = toArray(geometry?.coordinates);
  switch (geometry?.type) {
    case 'Polygon':
      return coordinates.length > 0 ? [coordinates.map(toArray)] : [];
    case 'LineString':
      return isClosedLine(coordinates) ? [[coordinates]] : [];
    case 'MultiPolygon':
    case 'MultiLineString':
      return coordinates.flatMap((part) =>
        listPolygons({ type: geometry.type.replace('Multi', ''), coordinates: part }),
      );
    case 'GeometryCollection':
      return toArray(geometry.geometries).flatMap(listPolygons);
    default:
      return [];
  }
}

/** Returns `{error}`, or `{polygons}` with each ring packed. */
function readPolygons(geometry, projectPosition) {
  const createRefusal = (code, message) => ({ error: createDetail(code, 'boundary', message) });
  const sourcePolygons = listPolygons(geometry);
  if (sourcePolygons.length === 0) return createRefusal('no_polygon', 'The feature has no polygon or closed line');
  if (!isEveryPosition(sourcePolygons, isPosition))
    return createRefusal('invalid_coordinates', 'A coordinate is not a number');
  const polygons = sourcePolygons.map((rings) =>
    rings.map((ring) =>
      normalizeRing(ring.map((position) => projectPosition([Number(position[0]), Number(position[1])]))),
    ),
  );
  if (isEveryPosition(polygons, isGeographic)) return { polygons: polygons.map((rings) => rings.map(packRing)) };
  return createRefusal('projected_coordinates', 'The coordinates are not longitudes and latitudes');
}

/** `projectPosition` converts a position of the file to [lng, lat]. */
export function buildFeatureTable({ features, projectPosition = (position) => position }) {
  const isScalar = (value) => value === null || typeof value !== 'object';
  const names = new Set();
  for (const { properties } of features) {
    for (const [name, value] of Object.entries(properties ?? {})) if (isScalar(value)) names.add(name);
  }
  const columnNames = [...names].slice(0, MAX_COLUMN_COUNT);
  const rows = features.map(({ properties, geometry }, index) => ({
    rowNumber: index + 1,
    cells: columnNames.map((name) => (isScalar(properties?.[name]) ? normalizeCell(properties?.[name]) : '')),
    ...readPolygons(geometry, projectPosition),
  }));
  if (!rows.some((row) => row.polygons) && rows.some((row) => row.error.code === 'projected_coordinates')) {
    const message = 'The coordinates are projected, and the file has no .prj or known crs to convert them with';
    throw createRuleError('projected_coordinates', 'file', message);
  }
  return { columnNames, rows, hasGeometry: true };
}
