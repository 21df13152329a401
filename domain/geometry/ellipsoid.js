// The WGS84 ellipsoid. A position is [longitude, latitude] in degrees; a ring is an array of positions.

export const SEMI_MAJOR_AXIS_M = 6378137;
const FLATTENING = 1 / 298.257223563;
export const ECCENTRICITY_SQUARED = FLATTENING * (2 - FLATTENING);
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Reduces a longitude, or a difference of longitudes, to [-180, 180]. A value in that range is returned unchanged. */
export function wrapLongitude(degrees) {
  return Math.abs(degrees) <= 180 ? degrees : degrees - 360 * Math.round(degrees / 360);
}

/** Returns the radius of curvature in the prime vertical, in metres, at `latitude` degrees. */
export function computePrimeVerticalRadiusM(latitude) {
  return SEMI_MAJOR_AXIS_M / Math.sqrt(1 - ECCENTRICITY_SQUARED * Math.sin(latitude * RADIANS_PER_DEGREE) ** 2);
}

/** Returns [metres per degree of longitude, metres per degree of latitude] at `latitude` degrees. */
export function computeMetersPerDegree(latitude) {
  const primeVerticalRadiusM = computePrimeVerticalRadiusM(latitude);
  const meridionalRadiusM = (primeVerticalRadiusM ** 3 * (1 - ECCENTRICITY_SQUARED)) / SEMI_MAJOR_AXIS_M ** 2;
  return [
    primeVerticalRadiusM * Math.cos(latitude * RADIANS_PER_DEGREE) * RADIANS_PER_DEGREE,
    meridionalRadiusM * RADIANS_PER_DEGREE,
  ];
}
