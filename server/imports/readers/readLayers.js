// Each reader is imported when a file needs it: loading all their libraries takes longer than parsing most files.
import path from 'node:path';

import { makeNamesUnique } from '@zafral/domain/imports/table.js';

import { createUnsupportedFileError } from './errors.js';
import { decodeText } from './text.js';

const SIGNATURES = { zip: /^504b0[35]/, xls: /^d0cf11e0/, shp: /^0000270a/ };
const TEXT_EXTENSIONS = ['.kml', '.gpx', '.geojson', '.json', '.csv', '.tsv'];
// Old systems pad text with NUL and end it with Ctrl-Z. Any other ASCII control character marks a binary file.
const BINARY_CONTENT = /^%PDF|[^\P{Cc}\s\0\x1a\x7f-\x9f]/u;

async function readText(bytes, context) {
  const text = decodeText(bytes);
  const start = text.slice(0, 2000).trimStart();
  if (BINARY_CONTENT.test(start)) throw createUnsupportedFileError();
  if (/^(\[\s*)?\{/.test(start)) return (await import('./geoJson.js')).readGeoJson(text, context);
  if (start.startsWith('<')) return (await import('./xml.js')).readXml(text, context);
  return (await import('./csv.js')).readCsv(text, context);
}

async function readMember(member, members, context) {
  const { ext, name } = path.posix.parse(member.path);
  // The document of a KMZ is always called doc.kml.
  const memberContext = name === 'doc' ? context : { ...context, name };
  if (TEXT_EXTENSIONS.includes(ext.toLowerCase())) return readText(await member.readBytes(), memberContext);
  if (ext.toLowerCase() !== '.shp') return [];

  const stem = member.path.slice(0, -ext.length).toLowerCase();
  const readPart = (extension) => members.find((part) => part.path.toLowerCase() === stem + extension)?.readBytes();
  const parts = { shp: await member.readBytes(), dbf: await readPart('.dbf'), prj: await readPart('.prj') };
  return (await import('./shapefile.js')).readShapefile(parts, memberContext);
}

async function readArchive(bytes, context) {
  const members = await (await import('./zip.js')).listZipMembers(bytes);
  if (members.some((member) => /^xl\/workbook\./i.test(member.path))) {
    // The workbook library inflates the archive itself, with no limit.
    for (const member of members) await member.verifySize();
    return (await import('./workbook.js')).readWorkbook(bytes);
  }
  const layerLists = [];
  for (const member of members) if (!member.isMetadata) layerLists.push(await readMember(member, members, context));
  if (layerLists.flat().length === 0) throw createUnsupportedFileError();
  return layerLists.flat();
}

async function readByContent(bytes, context) {
  const signature = bytes.toString('hex', 0, 4);
  if (SIGNATURES.zip.test(signature)) return readArchive(bytes, context);
  if (SIGNATURES.xls.test(signature)) return (await import('./workbook.js')).readWorkbook(bytes);
  if (SIGNATURES.shp.test(signature)) {
    throw createUnsupportedFileError('shapefile_not_zipped', 'A .shp file must be zipped with its .dbf and .prj');
  }
  return readText(bytes, context);
}

/** Returns the layers of a file, whose format is judged by its content. `context` is `{name, headerHints}`. */
export async function readLayers(bytes, context) {
  const layers = await readByContent(bytes, context);
  const names = makeNamesUnique(layers.map(({ name }) => name));
  return layers.map((layer, index) => ({ ...layer, name: names[index] }));
}
