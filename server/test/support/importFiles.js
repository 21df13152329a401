// Builders of small files in each format that an import reads.
import { utils, write } from '@e965/xlsx';
import { OPTION_SCHEMAS } from '@zafral/domain/imports/options.js';
import { zipSync } from 'fflate';

import { parseFile } from '../../imports/parseFile.js';

/** A closed clockwise ring of about 1.19 ha. Each `index` lies east of the one before. */
export function createSquare(index = 0, { west = -90.75 + index / 500, south = 14.25, side = 0.001 } = {}) {
  const [east, north] = [west + side, south + side];
  return [west, west, east, east, west].map((x, corner) => [x, corner === 1 || corner === 2 ? north : south]);
}

export const createCircle = (vertexCount) =>
  Array.from({ length: vertexCount }, (_item, index) => (2 * Math.PI * index) / vertexCount).map((angle) => [
    Math.cos(angle) / 100,
    Math.sin(angle) / 100,
  ]);

export const createFeature = (properties, ...rings) => ({
  type: 'Feature',
  properties,
  geometry: rings.length > 0 ? { type: 'Polygon', coordinates: rings } : null,
});

export const createGeoJson = (features, members) => JSON.stringify({ type: 'FeatureCollection', features, ...members });

export const createPlacemark = (name, ring, content = '') =>
  `<Placemark><name>${name}</name>${content}${
    ring
      ? `<Polygon><outerBoundaryIs><LinearRing><coordinates>${ring.join(',0 ')}</coordinates></LinearRing></outerBoundaryIs></Polygon>`
      : ''
  }</Placemark>`;

export const createKmlFolder = (name, ...children) => `<Folder><name>${name}</name>${children.join('')}</Folder>`;

export const createKml = (...children) =>
  `<?xml version="1.0"?>\n<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${children.join('\n')}</Document></kml>`;

export const createZip = (contentsByPath, options) =>
  Buffer.from(
    zipSync(
      Object.fromEntries(Object.entries(contentsByPath).map(([path, content]) => [path, Buffer.from(content)])),
      options,
    ),
  );

/** A zip whose directory declares `byteCount` for its one member. */
export function createMisdeclaredZip(memberPath, byteCount) {
  const bytes = createZip({ [memberPath]: createGeoJson([createFeature({}, createSquare())]) });
  bytes.writeUInt32LE(byteCount, bytes.indexOf('PK\x01\x02') + 24);
  return bytes;
}

/** `sheets` has, by name, rows of values or SheetJS cells. */
export function createWorkbook(sheets, { merges = [], bookType = 'xlsx', ...workbookProperties } = {}) {
  const workbook = { ...utils.book_new(), Workbook: { WBProps: workbookProperties } };
  for (const [name, rows] of Object.entries(sheets)) {
    utils.book_append_sheet(workbook, { ...utils.aoa_to_sheet(rows), '!merges': merges.map(utils.decode_range) }, name);
  }
  return write(workbook, { type: 'buffer', bookType, compression: true });
}

/** The .shp part with one polygon for each of `rings`. */
export function createShp(rings) {
  const records = rings.map((ring, index) => {
    const record = Buffer.alloc(56 + ring.length * 16);
    record.writeInt32BE(index + 1, 0);
    record.writeInt32BE((record.length - 8) / 2, 4);
    record.writeInt32LE(5, 8);
    record.writeInt32LE(1, 44);
    record.writeInt32LE(ring.length, 48);
    ring.flat().forEach((coordinate, position) => record.writeDoubleLE(coordinate, 56 + position * 8));
    return record;
  });
  const bytes = Buffer.concat([Buffer.alloc(100), ...records]);
  bytes.writeInt32BE(9994, 0);
  bytes.writeInt32BE(bytes.length / 2, 24);
  bytes.writeInt32LE(1000, 28);
  bytes.writeInt32LE(5, 32);
  return bytes;
}

/** The .dbf part. `columnTypes` has a dBASE type letter by column name. */
export function createDbf(columnTypes, rows, encoding = 'latin1') {
  const width = 20;
  const columns = Object.entries(columnTypes);
  const header = Buffer.alloc(33 + columns.length * 32);
  header[0] = 3;
  header.writeUInt32LE(rows.length, 4);
  header.writeUInt16LE(header.length, 8);
  header.writeUInt16LE(1 + columns.length * width, 10);
  columns.forEach(([name, type], index) => {
    header.write(name.padEnd(11, '\0') + type, 32 + index * 32);
    header[48 + index * 32] = width;
  });
  header[header.length - 1] = 13;
  const records = rows.map((cells) => {
    const record = Buffer.alloc(1 + columns.length * width, ' ');
    cells.forEach((cell, index) => record.write(cell, 1 + index * width, encoding));
    return record;
  });
  return Buffer.concat([header, ...records]);
}

/** Parses `content` in this process. */
export const parseContent = (kind, content, options = {}) =>
  parseFile({
    kind,
    bytes: Buffer.from(content),
    fileName: 'survey.dat',
    options: OPTION_SCHEMAS[kind].parse(options),
  });

/** Creates an organisation with one farm, and the requests of its imports. */
export async function createImportFarm(server) {
  const owner = await server.signUpOwner();
  const client = server.createClient(owner);
  const postRecord = async (path, values) => (await client.post(path).send(values).expect(201)).body;
  const farm = await postRecord('/farms', {
    name: 'Farm',
    centerLat: 14.25,
    centerLng: -90.75,
    timeZone: 'America/Guatemala',
  });
  const sendFile = (kind, content, options = {}, { fileName = 'survey.dat', session = owner } = {}) =>
    server
      .createClient(session)
      .post(`/farms/${farm.id}/imports/${kind}`)
      .field('options', typeof options === 'string' ? options : JSON.stringify(options))
      .attach('file', Buffer.from(content), fileName);
  return {
    owner,
    client,
    farm,
    postRecord,
    sendFile,
    importFile: async (...request) => (await sendFile(...request).expect(200)).body,
    listRecords: async (path) => (await client.get(path).query({ limit: 1000 }).expect(200)).body.items,
  };
}

/** Each row's action, or for a rejected row the code of its first error. */
export const listOutcomes = ({ rows }) => rows.map(({ action, errors }) => errors[0]?.code ?? action);
