import { countJsonValues } from '../../countJsonValues.js';
import { createComplexityError, createUnsupportedFileError } from './errors.js';

// 50 MB of positions with six decimals are 7.2 million values. The heap limit does not interrupt `JSON.parse`.
const MAX_VALUE_COUNT = 7_500_000;

function listFeatures(document) {
  if (Array.isArray(document)) return document.flatMap(listFeatures);
  if (Array.isArray(document?.features)) return document.features.map((feature) => feature ?? {});
  if (document?.type === 'Feature') return [document];
  if (document?.coordinates ?? document?.geometries) return [{ geometry: document }];
  throw createUnsupportedFileError();
}

/** QGIS and ArcGIS still write the `crs` member of the 2008 specification for projected coordinates. */
async function findProjection({ crs }) {
  const epsgNumber = /EPSG\D.*?(\d+)$/i.exec(crs?.properties?.name ?? '')?.[1];
  if (!epsgNumber || epsgNumber === '4326') return undefined;
  const { createProjection, isKnownProjection } = await import('./projection.js');
  return isKnownProjection(`EPSG:${epsgNumber}`) ? createProjection(`EPSG:${epsgNumber}`) : undefined;
}

export async function readGeoJson(text, { name }) {
  if (countJsonValues(text) > MAX_VALUE_COUNT) throw createComplexityError('A GeoJSON file', MAX_VALUE_COUNT, 'values');
  const document = JSON.parse(text);
  return [{ name, features: listFeatures(document), projectPosition: await findProjection(document) }];
}
