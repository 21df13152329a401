import { gpx, kmlWithFolders } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { listPolygons } from '@zafral/domain/imports/features.js';

import { createUnsupportedFileError } from './errors.js';

const STYLE_PROPERTY = /^(styleUrl|styleHash|visibility|open|_gpxType|(stroke|fill|icon|label)(-.*)?)$/;
const FOLDER_COLUMN = 'folder';

const omitStyles = (properties) =>
  Object.fromEntries(Object.entries(properties).filter(([name]) => !STYLE_PROPERTY.test(name)));

const countPolygonFeatures = ({ features }) =>
  features.filter(({ geometry }) => listPolygons(geometry).length > 0).length;

/**
 * Appends a layer to `layers` for `folder` and for each folder in it, and returns that of `folder`. A layer holds the
 * placemarks of its subfolders too; a folder that adds no polygon to one of its subfolders is no layer of its own.
 */
function collectLayers(folder, name, layers) {
  const sublayers = [];
  const features = folder.children.flatMap((child) => {
    if (child.type === 'folder') {
      sublayers.push(collectLayers(child, child.meta.name?.trim() || name, layers));
      return sublayers.at(-1).features;
    }
    // togeojson marks overlays and network links with this property.
    if (child.properties['@geometry-type']) return [];
    return { geometry: child.geometry, properties: { ...omitStyles(child.properties), [FOLDER_COLUMN]: name } };
  });
  const layer = { name, features };
  const polygonCount = countPolygonFeatures(layer);
  if (!sublayers.some((sublayer) => countPolygonFeatures(sublayer) === polygonCount)) layers.push(layer);
  return layer;
}

function readKml(document, name) {
  // Google Earth accepts spaces around the commas of a tuple.
  for (const element of Array.from(document.getElementsByTagName('coordinates'))) {
    if (/\s,|,\s/.test(element.textContent))
      element.textContent = element.textContent
        .split(',')
        .map((part) => part.trim())
        .join();
  }
  const layers = [];
  collectLayers(kmlWithFolders(document), name, layers);
  return layers;
}

/** A walked track rarely ends on its first point, and a pause splits it into segments. */
function closeTrack(geometry) {
  if (!geometry?.type.endsWith('LineString')) return geometry;
  const segments = geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates;
  if (listPolygons(geometry).length === segments.length) return geometry;
  return { type: 'Polygon', coordinates: [segments.flat()] };
}

function readGpx(document, name) {
  const features = gpx(document).features.map(({ geometry, properties }) => ({
    geometry: closeTrack(geometry),
    properties: omitStyles(properties),
  }));
  return [{ name, features }];
}

function parseDocument(text) {
  const document = new DOMParser({ locator: false, onError: onErrorStopParsing }).parseFromString(text, 'text/xml');
  const { prefix } = document.documentElement;
  // togeojson finds elements by their unprefixed names.
  return prefix ? parseDocument(text.replaceAll(`<${prefix}:`, '<').replaceAll(`</${prefix}:`, '</')) : document;
}

export function readXml(text, { name }) {
  const document = parseDocument(text.trim());
  const rootName = document.documentElement.localName;
  if (rootName === 'gpx') return readGpx(document, name);
  if (['kml', 'Document', 'Folder', 'Placemark'].includes(rootName)) return readKml(document, name);
  throw createUnsupportedFileError();
}
