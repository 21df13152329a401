import { unwrapLongitude } from '@zafral/domain/geometry/rings.js';
import GeoJSONVT from 'geojson-vt';
import { feature, mesh } from 'topojson-client';
import { TILE_EXTENT } from './tileGrid.js';

/** Makes longitudes continuous: the source data is spherical, so its rings jump by 360° at the antimeridian. */
function unwrapCoordinates(coordinates) {
  if (Array.isArray(coordinates[0]?.[0])) return coordinates.map(unwrapCoordinates);
  let previousLng = coordinates[0]?.[0];
  return coordinates.map(([lng, lat]) => {
    previousLng = unwrapLongitude(lng, previousLng);
    return [previousLng, lat];
  });
}

/** Cuts the Natural Earth `topology` into vector tiles on demand. `getTile` returns SVG paths by layer name. */
export function createTileSource(topology) {
  const { land, lakes, rivers, countries, subunits } = topology.objects;
  const listGeometries = (object) => feature(topology, object).features.flatMap(({ geometry }) => geometry ?? []);
  const extractSharedEdges = (object) => mesh(topology, object, (first, second) => first !== second);
  const geometriesByLayer = {
    land: listGeometries(land),
    lakes: listGeometries(lakes),
    rivers: listGeometries(rivers),
    countryBorders: [extractSharedEdges(countries)],
    stateBorders: [extractSharedEdges(subunits)],
  };
  const features = Object.entries(geometriesByLayer).flatMap(([layer, geometries]) =>
    geometries.map(({ type, coordinates }) => ({
      type: 'Feature',
      properties: { layer },
      geometry: { type, coordinates: unwrapCoordinates(coordinates) },
    })),
  );
  const tileIndex = new GeoJSONVT(
    { type: 'FeatureCollection', features },
    { extent: TILE_EXTENT, tolerance: 4, indexMaxZoom: 0 },
  );

  return {
    getTile({ zoom, column, row }) {
      const paths = {};
      for (const { tags, geometry } of tileIndex.getTile(zoom, column, row)?.features ?? []) {
        paths[tags.layer] = (paths[tags.layer] ?? '') + geometry.map((points) => `M${points.join('L')}`).join('');
      }
      return paths;
    },
  };
}
