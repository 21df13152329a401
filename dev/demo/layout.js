import {
  computeExtent,
  computePlanarArea,
  computeVertexMean,
  interpolatePoint,
  listEdges,
  splitPolygon,
} from './convexPolygon.js';

const ROAD_WIDTH_M = 22;
const DRAIN_WIDTH_M = 14;
const HEADLAND_WIDTH_M = 6;
const VERTEX_SPACING_M = 80;
const METRES_PER_DEGREE = 111_000;
const SQUARE_METRES_PER_HECTARE = 10_000;

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

function createOutline(areaHa, random) {
  const vertexCount = 8;
  const polygon = Array.from({ length: vertexCount }, (_, index) => {
    const angle = ((index + random.nextFloat(-0.35, 0.35)) / vertexCount) * 2 * Math.PI;
    return [1.2 * Math.cos(angle), Math.sin(angle)];
  });
  const scale = Math.sqrt((areaHa * SQUARE_METRES_PER_HECTARE) / computePlanarArea(polygon));
  return polygon.map((point) => point.map((value) => value * scale));
}

/** Returns whichever of `bearing` and its perpendicular runs along the longer extent of `polygon`. */
function findLongAxis(polygon, bearing) {
  const perpendicular = bearing + Math.PI / 2;
  return computeExtent(polygon, bearing).length > computeExtent(polygon, perpendicular).length
    ? bearing
    : perpendicular;
}

/** Recursively bisects `polygon` into one part for each of `weights`, with areas in proportion. */
function subdividePolygon(polygon, weights, options) {
  if (weights.length === 1) return [polygon];
  const { bearing, maxSkew, gapM, random } = options;
  const splitIndex = Math.round(weights.length * random.nextFloat(0.35, 0.65));
  const groups = [weights.slice(0, splitIndex), weights.slice(splitIndex)];
  const parts = splitPolygon(polygon, {
    angle: findLongAxis(polygon, bearing) + random.nextFloat(-maxSkew, maxSkew),
    areaFraction: sumValues(groups[0]) / sumValues(weights),
    gapM,
  });
  return parts.flatMap((part, index) => subdividePolygon(part, groups[index], options));
}

/** Returns a rounded ring inside `polygon`: a shrunken copy with its corners cut. */
function createPond(polygon, random) {
  const center = interpolatePoint(computeVertexMean(polygon), polygon[0], 0.5);
  return listEdges(polygon)
    .flatMap(([start, end]) => [0.25, 0.75].map((fraction) => interpolatePoint(start, end, fraction)))
    .map((point) => interpolatePoint(center, point, random.nextFloat(0.19, 0.23)));
}

/** By `fieldIndex`, some fields are divided by a drain and some surround a pond. */
function createFieldRings(polygon, fieldIndex, random) {
  if (fieldIndex % 9 === 4) {
    const angle = findLongAxis(polygon, random.nextFloat(0, Math.PI));
    return { outerRings: splitPolygon(polygon, { angle, areaFraction: 0.65, gapM: DRAIN_WIDTH_M }), innerRings: [] };
  }
  return { outerRings: [polygon], innerRings: fieldIndex % 13 === 7 ? [createPond(polygon, random)] : [] };
}

function densifyRing(ring) {
  return listEdges(ring).flatMap(([start, end]) => {
    const lengthM = Math.hypot(end[0] - start[0], end[1] - start[1]);
    // An edge under 1 m yields no vertex, since rounding to six decimals could reverse it.
    const segmentCount = Math.ceil((lengthM - 1) / VERTEX_SPACING_M);
    return Array.from({ length: segmentCount }, (_, index) => interpolatePoint(start, end, index / segmentCount));
  });
}

/** Returns a function from metres to [lng, lat]. Its two sinusoidal shears bend straight cuts and preserve area. */
function createProjection([centerLng, centerLat], random) {
  const [eastPhase, northPhase] = [random.nextFloat(0, 2 * Math.PI), random.nextFloat(0, 2 * Math.PI)];
  const computeShear = (distanceM, phase) => 130 * Math.sin(distanceM / 560 + phase) + 16 * Math.sin(distanceM / 150);
  const metresPerDegreeLng = METRES_PER_DEGREE * Math.cos((centerLat * Math.PI) / 180);
  return ([x, y]) => {
    const eastM = x + computeShear(y, eastPhase);
    const northM = y + 0.6 * computeShear(eastM, northPhase);
    return [centerLng + eastM / metresPerDegreeLng, centerLat + northM / METRES_PER_DEGREE].map((degrees) =>
      Number(degrees.toFixed(6)),
    );
  };
}

/**
 * Lays out `fieldCount` adjoining fields around `center` ([lng, lat]), in `plotCount` plots separated by roads.
 * Returns an array per plot of `{geometry, interiorPosition}`.
 */
export function generateLayout({ center, plotCount, fieldCount, random }) {
  const areasByPlot = Array.from({ length: plotCount }, () => []);
  for (let index = 0; index < fieldCount; index += 1) {
    const plotIndex = index < fieldCount * 0.7 ? index % plotCount : random.nextInteger(0, plotCount - 1);
    areasByPlot[plotIndex].push(3.5 + 11 * random.nextFloat() ** 2);
  }
  // The first and last parcels belong to neighbours, which makes the farm's outline concave.
  const neighbourAreaHa = sumValues(areasByPlot.flat()) * 0.07;
  const parcelAreas = [neighbourAreaHa, ...areasByPlot.map(sumValues), neighbourAreaHa];
  const bearing = random.nextFloat(0.2, 0.6);
  const outline = createOutline(sumValues(parcelAreas), random);
  const plotPolygons = subdividePolygon(outline, parcelAreas, {
    bearing,
    maxSkew: 0.25,
    gapM: ROAD_WIDTH_M,
    random,
  }).slice(1, -1);

  const toPosition = createProjection(center, random);
  const toRing = (ring) => densifyRing(ring).map(toPosition);
  let fieldIndex = 0;
  return plotPolygons.map((plotPolygon, plotIndex) => {
    const options = { bearing: bearing + random.nextFloat(-0.2, 0.2), maxSkew: 0.08, gapM: HEADLAND_WIDTH_M, random };
    return subdividePolygon(plotPolygon, areasByPlot[plotIndex], options).map((polygon) => {
      const { outerRings, innerRings } = createFieldRings(polygon, fieldIndex++, random);
      const [boundary, ...additionalOuterRings] = outerRings.map(toRing);
      return {
        geometry: { boundary, additionalOuterRings, innerRings: innerRings.map(toRing) },
        interiorPosition: toPosition(computeVertexMean(outerRings[0])),
      };
    });
  });
}
