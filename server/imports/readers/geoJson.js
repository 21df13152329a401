import { createUnsupportedFileError } from './errors.js';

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
  const document = JSON.parse(text);
  return [{ name, features: listFeatures(document), projectPosition: await findProjection(document) }];
}
