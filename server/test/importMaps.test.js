import assert from 'node:assert/strict';
import { test } from 'node:test';

import { computeAreaHa } from '@zafral/domain/geometry/area.js';
import { unpackGeometry } from '@zafral/domain/imports/packedPolygons.js';
import iconv from 'iconv-lite';

import {
  createDbf,
  createFeature,
  createGeoJson,
  createKml,
  createKmlFolder,
  createPlacemark,
  createShp,
  createSquare,
  createZip,
  parseContent,
} from './support/importFiles.js';

const RING = createSquare();
const UTM_RING = createSquare(0, { west: 500_000, south: 1_575_000, side: 100 });
const UTM_PRJ =
  'PROJCS["WGS_1984_UTM_Zone_15N",GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137,298.257223563]],' +
  'PRIMEM["Greenwich",0],UNIT["Degree",0.017453292519943295]],PROJECTION["Transverse_Mercator"],' +
  'PARAMETER["latitude_of_origin",0],PARAMETER["central_meridian",-93],PARAMETER["scale_factor",0.9996],' +
  'PARAMETER["false_easting",500000],PARAMETER["false_northing",0],UNIT["Meter",1]]';
const NAME = '007 Cañada';
const FEATURE = createFeature({ NOMBRE: NAME }, RING);
const KML = createKml(createPlacemark(NAME, RING));

const createPoints = (tag, positions) =>
  positions.map(([lng, lat]) => `<${tag} lat="${lat}" lon="${lng}"><ele>9</ele></${tag}>`).join('');
const createSegment = (positions) => `<trkseg>${createPoints('trkpt', positions)}</trkseg>`;
const createShapefile = (stem, encoding) =>
  createZip({ [`${stem}.SHP`]: createShp([RING]), [`${stem}.dbf`]: createDbf({ TABLON: 'C' }, [[NAME]], encoding) });

const MAP_FORMS = {
  GeoJSON: createGeoJson([FEATURE]),
  'a lone GeoJSON feature with a BOM': `\ufeff${JSON.stringify(FEATURE)}`,
  'GeoJSON with coordinates as text': createGeoJson([
    createFeature(
      { name: NAME },
      RING.map((position) => position.map(String)),
    ),
  ]),
  'GeoJSON in UTF-16': iconv.encode(createGeoJson([FEATURE]), 'utf-16'),
  KML,
  'KML in Windows-1252 after a blank line': iconv.encode(`\n${KML}`, 'windows-1252'),
  'KML with tags in a comment and in CDATA, and a second namespace': createKml(
    `<!-- ${createPlacemark('Removed', RING)} -->`,
    createPlacemark(NAME, RING, '<description><![CDATA[</Placemark>]]></description><gx:drawOrder>1</gx:drawOrder>'),
  ).replace('<kml', '<kml xmlns:gx="http://www.google.com/kml/ext/2.2"'),
  'KML with inline styles, and a style tag in CDATA': createKml(
    createPlacemark(NAME, RING, '<Style id="a"/><description><![CDATA[<Style><b>]]></description>').replace(
      '</Placemark>',
      '<Style><LineStyle><width>2</width></LineStyle></Style></Placemark>',
    ),
  ),
  'KML with spaces in its tuples': KML.replaceAll(',', ', '),
  'KML with a namespace prefix': KML.replace(/<(\/?)(?=\w)/g, '<$1kml:').replace('xmlns', 'xmlns:kml'),
  'KML with a closed path': createKml(
    createPlacemark(NAME, null, `<LineString><coordinates>${RING.join(' ')}</coordinates></LineString>`),
  ),
  'KML in nested folders': createKml(
    createKmlFolder(
      'Farm',
      createKmlFolder('Fields', createPlacemark(NAME, RING)),
      createKmlFolder('Wells', createPlacemark('1')),
    ),
  ),
  KMZ: createZip({ 'doc.kml': KML, 'files/icon.png': '\0' }),
  'a GPX track with a pause': `<gpx><trk><name>${NAME}</name>${createSegment(RING.slice(0, 2))}${createSegment(RING.slice(2, 4))}</trk></gpx>`,
  'a GPX track with empty points': `<gpx><trk><name>${NAME}</name>${createSegment(RING).replace('><ele>9</ele></trkpt>', '/>')}</trk></gpx>`,
  'a GPX route': `<gpx><rte><name>${NAME}</name>${createPoints('rtept', RING)}</rte></gpx>`,
  'a Windows-1252 shapefile': createShapefile('fields'),
  'a UTF-8 shapefile in a directory': createShapefile('export/maps/fields', 'utf8'),
};
for (const [name, content] of Object.entries(MAP_FORMS)) {
  test(`a map reads the same: ${name}`, async () => {
    const { rows } = await parseContent('fields', content);
    assert.deepEqual(
      rows.map(({ values, polygons }) => [values.name, unpackGeometry(polygons).boundary]),
      [[NAME, RING.slice(0, 4)]],
    );
  });
}

test('projected coordinates are converted by the .prj or the crs', async () => {
  const crs = { type: 'name', properties: { name: 'urn:ogc:def:crs:EPSG::32615' } };
  for (const content of [
    createZip({ 'a.shp': createShp([UTM_RING]), 'a.prj': UTM_PRJ }),
    createGeoJson([createFeature({}, UTM_RING)], { crs }),
  ]) {
    const geometry = unpackGeometry((await parseContent('fields', content)).rows[0].polygons);
    assert.equal(computeAreaHa(geometry), 1);
    assert.deepEqual(
      geometry.boundary[0].map((degrees) => degrees.toFixed(2)),
      ['-93.00', '14.25'],
    );
  }
});

test('attributes come from truncated DBF columns and from KML extended data', async () => {
  const dbf = createDbf({ TABLON: 'N', FECHA_SIEM: 'D', ULT_CORTE: 'D', SOCA: 'N' }, [['12', '20230305', '', '']]);
  const data = '<ExtendedData><Data name="Siembra"><value>5 mar 2023</value></Data></ExtendedData>';
  for (const content of [
    createZip({ 'a.shp': createShp([RING]), 'a.dbf': dbf }),
    createKml(createPlacemark('12', RING, data)),
  ]) {
    const [{ values, errors }] = (await parseContent('fields', content)).rows;
    assert.deepEqual([values, errors], [{ name: '12', plantingDate: '2023-03-05', plot: undefined }, []]);
  }
});

test('a KML file with a folder for each plot imports whole', async () => {
  const content = createKml(
    ...['North', 'South'].map((name, index) => createKmlFolder(name, createPlacemark('1', createSquare(index)))),
  );
  const { details } = await parseContent('fields', content).catch((error) => error);
  assert.deepEqual(
    [details[0].choices, details[0].params.rowCounts],
    [
      ['North', 'South', 'survey'],
      [1, 1, 2],
    ],
  );
  const { rows } = await parseContent('fields', content, { layer: 'survey', columnMapping: { plot: 'folder' } });
  assert.deepEqual(
    rows.map(({ values }) => values.plot),
    ['North', 'South'],
  );
});

const REFUSED_FILES = [
  ['a projected shapefile with no .prj', createZip({ 'a.shp': createShp([UTM_RING]) }), 'projected_coordinates'],
  ['projected GeoJSON with no crs', createGeoJson([createFeature({}, UTM_RING)]), 'projected_coordinates'],
  ['an unknown .prj', createZip({ 'a.shp': createShp([UTM_RING]), 'a.prj': 'local grid' }), 'unknown_projection'],
  ['a lone .shp', createShp([RING]), 'shapefile_not_zipped'],
  ['a PDF', '%PDF-1.7\n', 'unsupported_file'],
  ['a PNG', Buffer.from('89504e470d0a1a0a0000000d49484452000000010000000108', 'hex'), 'unsupported_file'],
  ['a zip of other files', createZip({ 'notes.docx': 'text' }), 'unsupported_file'],
  ['JSON that is not GeoJSON', '{"name": 1}', 'unsupported_file'],
  ['truncated KML', KML.slice(0, -30), 'file_unreadable'],
  ['a truncated zip', createShapefile('a').subarray(0, 90), 'file_unreadable'],
  [
    'KML with a declared entity',
    `<!DOCTYPE kml [<!ENTITY a "b">]><kml>${createPlacemark('&a;', RING)}</kml>`,
    'file_unreadable',
  ],
  ['KML with too many tags', createKml(createPlacemark('A', RING, '<a/>'.repeat(1_250_000))), 'file_too_complex'],
  ['KML with too many coordinates', createKml(createPlacemark('A', Array(2_500_001).fill('1,1'))), 'file_too_complex'],
  ['an empty file', '', 'file_empty'],
  ['a map with no features', createGeoJson([]), 'file_empty'],
];
for (const [name, content, expectedCode] of REFUSED_FILES) {
  test(`${name} is refused as ${expectedCode}`, async () => {
    const { details } = await parseContent('fields', content).catch((error) => error);
    assert.equal(details[0].code, expectedCode);
  });
}
