import { gpx, kml, kmlWithFolders } from '@tmcw/togeojson';
import { listPolygons } from '@zafral/domain/imports/features.js';

import { createUnsupportedFileError } from './errors.js';
import { splitDocument } from './xmlFragments.js';

const STYLE_PROPERTY =
  /^(styleUrl|styleHash|visibility|open|_gpxType|coordinateProperties|(stroke|fill|icon|label)(-.*)?)$/;
const FOLDER_COLUMN = 'folder';

const omitStyles = (properties) =>
  Object.fromEntries(Object.entries(properties).filter(([name]) => !STYLE_PROPERTY.test(name)));

const countPolygonFeatures = ({ features }) => features.filter(({ hasPolygon }) => hasPolygon).length;

/** Holds the geometry as JSON, which takes a fifth of the memory, until it is read. */
function compactFeature(geometry, properties) {
  const geometryJson = JSON.stringify(geometry);
  return {
    properties: omitStyles(properties),
    hasPolygon: listPolygons(geometry).length > 0,
    get geometry() {
      return JSON.parse(geometryJson);
    },
  };
}

/**
 * Appends a layer to `layers` for `folder` and for each folder in it, and returns that of `folder`. A layer holds the
 * placemarks of its subfolders too; a folder that adds no polygon to one of its subfolders is no layer of its own.
 */
function collectLayers(folder, name, layers, featuresById) {
  const sublayers = [];
  const features = folder.children.flatMap((child) => {
    if (child.type === 'folder') {
      sublayers.push(collectLayers(child, child.meta.name?.trim() || name, layers, featuresById));
      return sublayers.at(-1).features;
    }
    // togeojson marks overlays and network links with this property.
    if (child.properties['@geometry-type']) return [];
    const feature = featuresById.get(child.id) ?? compactFeature(null, {});
    feature.properties[FOLDER_COLUMN] = name;
    return feature;
  });
  const layer = { name, features };
  const polygonCount = countPolygonFeatures(layer);
  if (!sublayers.some((sublayer) => countPolygonFeatures(sublayer) === polygonCount)) layers.push(layer);
  return layer;
}

function readPlacemarks(document) {
  // Google Earth accepts spaces around the commas of a tuple.
  for (const element of Array.from(document.getElementsByTagName('coordinates'))) {
    if (/\s,|,\s/.test(element.textContent))
      element.textContent = element.textContent
        .split(',')
        .map((part) => part.trim())
        .join();
  }
  return kml(document).features;
}

function readKml({ outline, iterateBatches }, name) {
  const columnDeclarations = Array.from(outline.getElementsByTagName('SimpleField')).join('');
  const featuresById = new Map();
  for (const document of iterateBatches(columnDeclarations)) {
    for (const { geometry, properties } of readPlacemarks(document)) {
      featuresById.set(`#${featuresById.size}`, compactFeature(geometry, properties));
    }
  }
  const layers = [];
  collectLayers(kmlWithFolders(outline), name, layers, featuresById);
  return layers;
}

/** A walked track rarely ends on its first point, and a pause splits it into segments. */
function closeTrack(geometry) {
  if (!geometry?.type.endsWith('LineString')) return geometry;
  const segments = geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates;
  if (listPolygons(geometry).length === segments.length) return geometry;
  return { type: 'Polygon', coordinates: [segments.flat()] };
}

function readGpx({ iterateBatches }, name) {
  const readFeatures = (document) =>
    gpx(document).features.map(({ geometry, properties }) => compactFeature(closeTrack(geometry), properties));
  return [{ name, features: Array.from(iterateBatches(), readFeatures).flat() }];
}

export function readXml(text, { name }) {
  const document = splitDocument(text.trim());
  const { prefix, localName: rootName } = document.outline.documentElement;
  // togeojson finds elements by their unprefixed names.
  if (prefix) return readXml(text.replaceAll(`<${prefix}:`, '<').replaceAll(`</${prefix}:`, '</'), { name });
  if (rootName === 'gpx') return readGpx(document, name);
  if (['kml', 'Document', 'Folder', 'Placemark'].includes(rootName)) return readKml(document, name);
  throw createUnsupportedFileError();
}
