import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import {
  readReferenceAreas,
  readReferenceFile,
  REFERENCE_SKIP_REASON,
} from '../../domain/test/support/referenceData.js';
import { runAlertJob } from '../alerts/alertJob.js';
import { dumpTables } from './support/dumpTables.js';
import {
  createFeature,
  createGeoJson,
  createImportFarm,
  createKml,
  createPlacemark,
  createSquare,
  listOutcomes,
} from './support/importFiles.js';
import { startTestServer } from './support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

const BOW_TIE = [0, 2, 1, 3, 0].map((corner) => createSquare()[corner]);
const createMap = (...propertySets) =>
  createGeoJson(propertySets.map((properties, index) => createFeature(properties, createSquare(index))));

test('a dry run reports what the import then writes, and writes nothing', async () => {
  const { importFile, listRecords } = await createImportFarm(server);
  const content = createGeoJson([
    createFeature({ lote: 'North', name: 'crossed' }, BOW_TIE),
    createFeature({ lote: 'North', name: '1', soca: 'Soca 2', 'último corte': '2023-12-20' }, createSquare(0)),
    createFeature({ lote: ' NORTH', name: '1' }, createSquare(1)),
    createFeature({ lote: 'South', name: '1' }, createSquare(2)),
    createFeature({ lote: 'Unused', name: '2', spacing: 9 }, createSquare(3)),
    createFeature({ lote: 'Unused', name: '3', soca: 500 }, createSquare(4)),
    createFeature({ lote: 'x'.repeat(201), name: '4' }, createSquare(5)),
  ]);
  const tablesBefore = await dumpTables(server.pool);
  const preview = await importFile('fields', content, { dryRun: true });
  assert.deepEqual(await dumpTables(server.pool), tablesBefore);
  assert.deepEqual(listOutcomes(preview), ['edges_cross', 'create', 'create', 'too_big', 'too_big', 'too_long']);
  assert.deepEqual(
    preview.rows.map(({ index }) => index),
    [0, 1, 3, 4, 5, 6],
  );

  const result = await importFile('fields', content);
  assert.deepEqual(listOutcomes(result), listOutcomes(preview));
  assert.deepEqual(result.counts, { create: 2, update: 0, unchanged: 0, rejected: 4 });
  assert.deepEqual((await listRecords('/plots')).map(({ name }) => name).sort(), ['North', 'South']);
  const { areaHa, ratoon, lastCutDate } = (await listRecords('/fields')).find(
    ({ id }) => id === result.rows[1].record.id,
  );
  assert.deepEqual([areaHa, ratoon, lastCutDate], [2.39, 2, '2023-12-20']);
});

test('a placemark with no geometry is reported, and the others import', async () => {
  const { importFile } = await createImportFarm(server);
  const content = createKml(
    createPlacemark('1', createSquare()),
    createPlacemark('2'),
    createPlacemark('&lt;b&gt;', createSquare(200)),
  );
  const result = await importFile('fields', content);
  assert.deepEqual(listOutcomes(result), ['create', 'no_polygon', 'create']);
  assert.deepEqual([result.rows[2].record.name, result.rows[2].warnings[0].code], ['<b>', 'far_from_farm']);
});

test('unnamed features take the name of the file, as a browser or a phone sends it', async () => {
  const { importFile } = await createImportFarm(server);
  const { rows } = await importFile('fields', createMap({}, {}), {}, { fileName: 'La Caña.geojson' });
  const { name, plotName, rowSpacingM, stage } = rows[1].record;
  assert.deepEqual([name, plotName, rowSpacingM, stage], ['La Caña 2', 'La Caña', 1.5, 'fallow']);
  const repeat = await importFile('fields', createMap({}, {}), {}, { fileName: encodeURIComponent('La Caña.geojson') });
  assert.equal(repeat.counts.unchanged, 2);
});

test('a second import updates, ignores winding, and lets no default replace a stored value', async () => {
  const { importFile, listRecords } = await createImportFarm(server);
  await importFile(
    'fields',
    createMap({ name: 'Río 2', variety: 'A', spacing: 1.8 }, { name: 'B', variety: 'A' }, { name: 'C' }),
  );
  const content = createGeoJson([
    createFeature({ name: ' RI\u0301O\u00a02' }, createSquare(0).reverse()),
    createFeature({ name: 'b' }, createSquare(9, { side: 0.002 })),
    createFeature({ name: 'c' }, createSquare(2)),
  ]);
  const result = await importFile(
    'fields',
    content,
    { defaultValues: { variety: 'Z', rowSpacingM: '1,4' } },
    { fileName: 'new.json' },
  );
  assert.deepEqual(listOutcomes(result), ['unchanged', 'update', 'update']);
  const [, { previous, record, warnings }, filledRow] = result.rows;
  assert.deepEqual(
    [previous.areaHa, record.areaHa, warnings[0].code, filledRow.record.variety],
    [1.19, 4.78, 'boundary_moved', 'Z'],
  );
  assert.deepEqual([(await listRecords('/fields')).length, (await listRecords('/plots')).length], [3, 1]);
});

test('a register updates fields that exist, and needs a plot only where a name repeats', async () => {
  const { importFile } = await createImportFarm(server);
  await importFile(
    'fields',
    createMap({ plot: 'N', name: '1' }, { plot: 'S', name: '1' }, { plot: 'S', name: '02', variety: 'Kept' }),
  );
  const content = 'Lote;Tablón;Variedad;Siembra;Soca\n;02;;03/04/2023;SC3\ns;1;A;;\n;1;B;;\n;2;C;;\nS;02;D;;';
  const result = await importFile('fields', content, { dateOrder: 'mdy' });
  assert.deepEqual(listOutcomes(result), ['update', 'update', 'ambiguous_field', 'unknown_field', 'duplicate_row']);
  const { variety, plantingDate, ratoon, areaHa } = result.rows[0].record;
  assert.deepEqual([variety, plantingDate, ratoon, areaHa], ['Kept', '2023-03-04', 3, 1.19]);
  assert.equal((await importFile('fields', content, { dateOrder: 'mdy' })).counts.unchanged, 2);
});

test('a plot whose fields span several chunks is created once', async () => {
  const { importFile, listRecords } = await createImportFarm(server);
  const content = createMap(...Array(501).fill({}));
  for (const dryRun of [true, false])
    assert.equal((await importFile('fields', content, { dryRun })).counts.create, 501);
  assert.equal((await listRecords('/plots')).length, 1);
});

const REAL_FILES = {
  'cane_br_monte_alegre.geojson': {},
  'cane_br_jalles_machado.kml': { layer: 'Input Fields' },
  'cane_co_mask_utm_shp.zip': {},
  'crops_br_lem_shp.zip': {},
};
for (const [fileName, options] of Object.entries(REAL_FILES)) {
  test(`${fileName} imports with its reference areas`, { skip: REFERENCE_SKIP_REASON }, async () => {
    const { importFile } = await createImportFarm(server);
    const expectedAreas = readReferenceAreas(fileName).map(({ areaHa }) => areaHa);
    // The second import reports the stored records.
    for (const expectedAction of ['create', 'unchanged']) {
      const { rows, counts } = await importFile('fields', readReferenceFile(fileName), options, { fileName });
      assert.deepEqual(
        rows.map(({ record, errors }) => record?.areaHa ?? errors),
        expectedAreas,
      );
      assert.equal(counts[expectedAction], expectedAreas.length);
    }
  });
}

test('new plots and their fields are stored in every chunk, and a second file updates them', async () => {
  const { importFile, listRecords } = await createImportFarm(server);
  const createLargeMap = (variety) =>
    createMap(...Array.from({ length: 900 }, (_item, name) => ({ lote: `P${Math.floor(name / 70)}`, name, variety })));
  assert.equal((await importFile('fields', createLargeMap('CP 72-2086'))).counts.create, 900);
  assert.equal((await importFile('fields', createLargeMap('CG 02-163'))).counts.update, 900);
  assert.equal((await listRecords('/plots')).length, 13);
  assert.deepEqual(
    (await listRecords('/fields')).map(({ variety }) => variety),
    Array(900).fill('CG 02-163'),
  );
});

test('the reply is gzipped only for a client that accepts it', async () => {
  const { sendFile } = await createImportFarm(server);
  for (const [acceptedEncoding, expectedEncoding] of [['gzip', 'gzip'], ['identity']]) {
    const request = sendFile('fields', createMap({ name: 'Tablón 1' }), { dryRun: true });
    const { headers, body } = await request.set('Accept-Encoding', acceptedEncoding).expect(200);
    assert.deepEqual([headers['content-encoding'], body.rows[0].record.name], [expectedEncoding, 'Tablón 1']);
  }
});

test('a new planting date resolves the monitoring alert of its field', async () => {
  const { importFile, listRecords } = await createImportFarm(server);
  await importFile('fields', createMap({ name: 'A', siembra: '2020-01-15' }, { name: 'B', siembra: '2020-01-15' }));
  await runAlertJob(server.dependencies);
  const today = new Date(server.clock.now()).toISOString().slice(0, 10);
  const [{ record }] = (await importFile('fields', createMap({ name: 'A', siembra: today }))).rows;
  const alerts = await listRecords('/alerts');
  assert.deepEqual(alerts.map(({ state, fieldId }) => [state, fieldId === record.id]).sort(), [
    ['open', false],
    ['resolved', true],
  ]);
});
