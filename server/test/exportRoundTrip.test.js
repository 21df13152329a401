import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { DOMParser } from '@xmldom/xmldom';
import { EXPORTS } from '@zafral/domain/exports/catalog.js';
import { computeSignedRingAreaM2 } from '@zafral/domain/geometry/area.js';
import Papa from 'papaparse';

import { parseWorkbook, requestExport } from './support/exportRequests.js';
import { createSample, storeChanges, storeSamples } from './support/recordRequests.js';
import { startTestServer } from './support/startTestServer.js';

const MARKUP = '<b>Caña</b> & "Río" ]]> &amp;';
const NAMES = [
  '=SUM(A1:A9)',
  '+58',
  '-4',
  '@norte',
  "'=quoted",
  '="007"',
  '007',
  '7',
  '1,5',
  '3-4',
  '12345678901234567890',
  'a;b,c\td',
  'two\nlines',
  'Ñandú 🌱',
  '_x0041_',
  'Total',
  'N/A',
  MARKUP,
];

const createSquare = (offset, size) =>
  [
    [0, 0],
    [0, size],
    [size, size],
    [size, 0],
  ].map(([east, north]) => [-69.2 + (offset + east) / 3000, 9.55 + (offset + north) / 3000]);

// Three parts: one with a hole, an island in that hole with a hole of its own, and a separate one.
const NESTED_GEOMETRY = {
  boundary: createSquare(0, 10),
  additionalOuterRings: [createSquare(3, 4), createSquare(20, 5)],
  innerRings: [createSquare(1, 8), createSquare(4, 2)],
};

const server = await startTestServer();
after(server.stop);
const owner = await server.signUpOwner();
const client = server.createClient(owner);
const { farm } = await storeSamples(server, owner, ['farm']);

const plots = await storeChanges(
  server,
  owner,
  NAMES.map((name) => createSample('plot', { farm }, { name })),
);
const fields = await storeChanges(server, owner, [
  ...plots.map(({ id, name }) => createSample('field', { plot: id }, { name, variety: name, rowSpacingM: 1.125 })),
  createSample(
    'field',
    { plot: plots[0].id },
    { name: '007', variety: '', baselineRatoon: 3, baselineCutDate: '2024-03-02', ...NESTED_GEOMETRY },
  ),
]);
const [front] = await storeChanges(server, owner, [
  createSample('harvestFront', { farm }, { fieldIds: fields.map(({ id }) => id) }),
]);
await storeChanges(
  server,
  owner,
  NAMES.map((name, index) => {
    const values = {
      ticket: name,
      truck: name,
      date: '2024-12-04T03:59:59Z',
      grossKg: 30_000 + index / 8,
      tareKg: index * 500,
    };
    return createSample('delivery', { harvestFront: front.id, field: fields[index].id }, values);
  }),
);

const requestFile = async (path) => (await requestExport(client, farm, path)).body;

async function importExport(farmId, name, format, language) {
  const bytes = await requestFile(`${name}.${format}?language=${language}`);
  const { body } = await client.post(`/farms/${farmId}/imports/${name}`).attach('file', bytes, `export.${format}`);
  assert.equal(body.error, undefined);
  return body;
}

for (const [name, rowCount] of Object.entries({ fields: fields.length, deliveries: NAMES.length })) {
  for (const format of EXPORTS[name].formats) {
    for (const language of ['en', 'es']) {
      test(`${name}.${format} in ${language} imports again unchanged`, async () => {
        const { rows, counts } = await importExport(farm, name, format, language);
        assert.deepEqual(
          rows.filter(({ action }) => action !== 'unchanged'),
          [],
        );
        assert.equal(counts.unchanged, rowCount);
      });
    }
  }
}

for (const format of ['geojson', 'kml']) {
  test(`fields.${format} recreates the fields on another farm`, async () => {
    const target = await storeSamples(server, owner, ['farm']);
    await importExport(target.farm, 'fields', format, 'es');
    const { body } = await client.get(`/fields?farmId=${target.farm}`);
    const describeField = ({ name, variety, areaHa, plantingDate, lastCutDate, ratoon, rowSpacingM }) =>
      JSON.stringify([name, variety, areaHa, plantingDate, lastCutDate, ratoon, rowSpacingM]);
    const { body: source } = await client.get(`/fields?farmId=${farm}`);
    // An import reads the variety 'N/A' as missing.
    const listFields = ({ items }) =>
      items
        .filter(({ name }) => name !== 'N/A')
        .map(describeField)
        .sort();
    assert.deepEqual(listFields(body), listFields(source));
  });
}

test('text that starts like a formula stays text in a spreadsheet', async () => {
  const { data } = Papa.parse((await requestFile('deliveries.csv?language=en')).toString(), { delimiter: ',' });
  assert.deepEqual(
    data.flat().filter((cell) => /^[=+\-@]/.test(cell)),
    [],
  );
  assert.ok(data.flat().includes("'=SUM(A1:A9)"));

  const rows = parseWorkbook(await requestFile('deliveries.xlsx?language=en')).Sheets.Deliveries['!data'];
  const tickets = rows.slice(1).map((row) => row[1]);
  assert.deepEqual(tickets.map(({ v }) => v).sort(), NAMES.toSorted());
  assert.ok(tickets.every(({ t, f }) => t === 's' && f === undefined));
});

test('markup stays text in KML, also where a viewer renders HTML', async () => {
  const document = new DOMParser().parseFromString(
    (await requestFile('fields.kml?language=en')).toString(),
    'text/xml',
  );
  const listTexts = (tagName) => Array.from(document.getElementsByTagName(tagName), ({ textContent }) => textContent);
  assert.deepEqual(listTexts('b'), []);
  assert.ok(listTexts('name').includes(MARKUP));
  assert.ok(listTexts('description').some((html) => html.includes('Field: &lt;b&gt;Caña&lt;/b&gt;')));
});

test('GeoJSON gives each hole to its part, with closed rings wound as RFC 7946 requires', async () => {
  const { features } = JSON.parse(await requestFile('fields.geojson'));
  const { coordinates } = features.find(({ geometry }) => geometry.type === 'MultiPolygon').geometry;
  const { boundary, additionalOuterRings, innerRings } = NESTED_GEOMETRY;
  assert.deepEqual(
    coordinates.map((rings) => rings.map((ring) => ring[0])),
    [[boundary[0], innerRings[0][0]], [additionalOuterRings[0][0], innerRings[1][0]], [additionalOuterRings[1][0]]],
  );
  for (const rings of coordinates) {
    for (const [index, ring] of rings.entries()) {
      assert.deepEqual(ring.at(-1), ring[0]);
      assert.equal(computeSignedRingAreaM2(ring) > 0, index === 0);
    }
  }
});
