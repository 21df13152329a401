import { sumBy } from '../numbers.js';
import { ECCENTRICITY_SQUARED, RADIANS_PER_DEGREE, SEMI_MAJOR_AXIS_M, wrapLongitude } from './ellipsoid.js';
import { getInnerRings, getOuterRings } from './rings.js';

const ECCENTRICITY = Math.sqrt(ECCENTRICITY_SQUARED);
const SQUARE_METERS_PER_ARE = 100;
const ARES_PER_HECTARE = 100;

/** The function q of the authalic latitude: proportional to the area between the equator and a parallel. */
function computeZoneFactor(sineOfLatitude) {
  const scaledSine = ECCENTRICITY * sineOfLatitude;
  return (1 - ECCENTRICITY_SQUARED) * (sineOfLatitude / (1 - scaledSine ** 2) + Math.atanh(scaledSine) / ECCENTRICITY);
}

const POLAR_ZONE_FACTOR = computeZoneFactor(1);
const AUTHALIC_RADIUS_SQUARED = (SEMI_MAJOR_AXIS_M ** 2 * POLAR_ZONE_FACTOR) / 2;

function computeHalfAuthalicTangent(latitude) {
  const sine = computeZoneFactor(Math.sin(latitude * RADIANS_PER_DEGREE)) / POLAR_ZONE_FACTOR;
  return sine / (1 + Math.sqrt(Math.max(0, 1 - sine ** 2)));
}

/**
 * Returns the area of `ring` on the WGS84 ellipsoid in square metres, positive when it winds anticlockwise.
 * The ring is mapped to the equal-area (authalic) sphere, where the spherical excesses under its edges are summed.
 */
export function computeSignedRingAreaM2(ring) {
  const tangents = ring.map((position) => computeHalfAuthalicTangent(position[1]));
  let excess = 0;
  for (let index = 0, previous = ring.length - 1; index < ring.length; previous = index++) {
    const halfLngStep = (wrapLongitude(ring[previous][0] - ring[index][0]) * RADIANS_PER_DEGREE) / 2;
    const tangentSum = tangents[previous] + tangents[index];
    excess += 2 * Math.atan2(Math.tan(halfLngStep) * tangentSum, 1 + tangents[previous] * tangents[index]);
  }
  return excess * AUTHALIC_RADIUS_SQUARED;
}

const sumRingAreasM2 = (rings) => sumBy(rings, (ring) => Math.abs(computeSignedRingAreaM2(ring)));

/** Returns the unrounded area of `geometry` in square metres: parts added, holes subtracted, either winding. */
export function computeAreaM2(geometry) {
  return sumRingAreasM2(getOuterRings(geometry)) - sumRingAreasM2(getInnerRings(geometry));
}

/** Rounds to two decimals. */
export const toHectares = (areaM2) => Math.round(areaM2 / SQUARE_METERS_PER_ARE) / ARES_PER_HECTARE;

export const computeAreaHa = (geometry) => toHectares(computeAreaM2(geometry));
