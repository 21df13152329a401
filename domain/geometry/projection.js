import { computeMetersPerDegree, wrapLongitude } from './ellipsoid.js';

/**
 * Creates an equirectangular projection to [metres east, metres north] of `origin`, true to scale at its latitude.
 * Below 35° of latitude the scale error is under 0.012% per kilometre north or south of `origin`.
 */
export function createLocalProjection([originLng, originLat]) {
  const [metersPerLng, metersPerLat] = computeMetersPerDegree(originLat);
  return {
    toMeters: ([lng, lat]) => [wrapLongitude(lng - originLng) * metersPerLng, (lat - originLat) * metersPerLat],
    toPosition: ([east, north]) => [wrapLongitude(originLng + east / metersPerLng), originLat + north / metersPerLat],
  };
}
