import { buildPolygons } from '@zafral/domain/geometry/polygons.js';

function formatFeature({ record, cells }, columns) {
  const polygons = buildPolygons(record);
  return JSON.stringify({
    type: 'Feature',
    // Map programs label a feature with its `name`.
    properties: {
      name: record.name,
      ...Object.fromEntries(columns.map(({ header }, index) => [header, cells[index]])),
    },
    geometry:
      polygons.length === 1
        ? { type: 'Polygon', coordinates: polygons[0] }
        : { type: 'MultiPolygon', coordinates: polygons },
  });
}

export async function* writeGeoJson([{ columns, batches }]) {
  yield '{"type":"FeatureCollection","features":[';
  let separator = '\n';
  for await (const rows of batches) {
    yield separator + rows.map((row) => formatFeature(row, columns)).join(',\n');
    separator = ',\n';
  }
  yield '\n]}\n';
}
