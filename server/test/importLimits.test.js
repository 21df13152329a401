import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';

import { BYTES_PER_MEGABYTE } from '@zafral/domain/imports/limits.js';

import { assertError } from './support/accountRequests.js';
import { createRecordingLogger } from './support/createRecordingLogger.js';
import { dumpTables } from './support/dumpTables.js';
import {
  createCircle,
  createFeature,
  createGeoJson,
  createImportFarm,
  createMisdeclaredZip,
  createSquare,
  listOutcomes,
  parseContent,
} from './support/importFiles.js';
import { startTestServer } from './support/startTestServer.js';

const server = await startTestServer({ logger: createRecordingLogger().logger });
after(server.stop);
const { owner, sendFile, importFile } = await createImportFarm(server);
const MAP = createGeoJson([createFeature({}, createSquare())]);
const createRegister = (rowCount) => `name,ratoon\n${'A,1\n'.repeat(rowCount)}`;

const REFUSALS = [
  ['a file over 50 MB', [Buffer.alloc(50 * BYTES_PER_MEGABYTE + 1)], 413, /50 MB/],
  ['a zip over 200 MB unzipped', [createMisdeclaredZip('a.geojson', 200 * BYTES_PER_MEGABYTE + 1)], 413, /200 MB/],
  [
    'a workbook over 200 MB unzipped',
    [createMisdeclaredZip('xl/workbook.xml', 200 * BYTES_PER_MEGABYTE + 1)],
    413,
    /200 MB/,
  ],
  ['a zip that understates its size', [createMisdeclaredZip('a.geojson', 10)], 400, /too many bytes/],
  ['a workbook that understates its size', [createMisdeclaredZip('xl/workbook.xml', 10)], 400, /too many bytes/],
  ['60,001 rows', [createRegister(60_001)], 422, /60,000 rows/],
  ['60,001 features', [createGeoJson(Array(60_001).fill({}))], 422, /60,000 rows/],
  ['an unsupported type', ['%PDF-1.7'], 415, /GeoJSON/],
  ['options that are not JSON', [MAP, '{'], 400, /options/],
  ['an invalid option', [MAP, { dryRun: 'yes' }], 422, /dryRun/],
  ['an unknown layer', [MAP, { layer: 'Roads' }], 422, /Roads/],
  ['an unknown column', [MAP, { columnMapping: { name: 'Clave' } }], 422, /Clave/],
  ['an invalid default value', [MAP, { defaultValues: { plantingDate: 'soon' } }], 422, /defaultValues.plantingDate/],
];
for (const [name, request, expectedStatus, expectedMessage] of REFUSALS) {
  test(`${name}: ${expectedStatus}, and nothing is written`, async () => {
    const tablesBefore = await dumpTables(server.pool);
    const { body } = await sendFile('fields', ...request).expect(expectedStatus);
    assert.match(body.error.message, expectedMessage);
    assert.deepEqual(await dumpTables(server.pool), tablesBefore);
  });
}

test('60,000 rows and 50 MB are within the limits', async () => {
  assert.equal((await parseContent('fields', `Title\n${createRegister(60_000)}Total`)).rows.length, 60_000);
  assert.equal((await importFile('fields', MAP.padEnd(50 * BYTES_PER_MEGABYTE), { dryRun: true })).counts.create, 1);
});

test('a field over 20,000 vertices is rejected alone', async () => {
  const content = createGeoJson([20_000, 20_001].map((vertexCount) => createFeature({}, createCircle(vertexCount))));
  assert.deepEqual(listOutcomes(await importFile('fields', content, { dryRun: true })), [
    'create',
    'too_many_vertices',
  ]);
});

test('only an owner imports fields, and only into a farm of their organisation', async () => {
  assertError(
    await sendFile('fields', MAP, {}, { session: await server.addMember(owner, 'supervisor') }),
    403,
    'forbidden',
  );
  for (const kind of ['fields', 'deliveries']) {
    assertError(await sendFile(kind, MAP, {}, { session: await server.signUpOwner() }), 404, 'not_found');
  }
});

const INTERRUPTIONS = {
  async 'the client disconnects'(request) {
    request.abort();
    // The server has seen the closed socket once it answers on a later one.
    await server.createClient().get('/health');
  },
  'the database fails': () => Promise.reject(new Error('Injected failure')),
};
for (const [name, interruptImport] of Object.entries(INTERRUPTIONS)) {
  test(`nothing stays written when ${name} after the first chunk`, async ({ mock }) => {
    const tablesBefore = await dumpTables(server.pool);
    const request = sendFile('fields', createGeoJson(Array(600).fill(createFeature({}, createSquare()))));
    const events = new EventEmitter();
    const { runTransaction } = server.repositories;
    mock.method(server.repositories, 'runTransaction', (operation) =>
      runTransaction(({ records, ...transaction }) => {
        const saveChanges = (...changes) => records.saveChanges(...changes).finally(() => interruptImport(request));
        return operation({ ...transaction, records: { ...records, saveChanges } });
      }).finally(() => events.emit('end')),
    );
    request.end();
    await once(events, 'end');
    assert.deepEqual(await dumpTables(server.pool), tablesBefore);
  });
}

test('no upload stays on disk', async (context) => {
  const uploadDirectory = path.join(server.mediaDirectory, 'uploads');
  mkdirSync(uploadDirectory);
  process.env.TMPDIR = uploadDirectory;
  const ownServer = await startTestServer();
  context.after(ownServer.stop);
  const namesBefore = readdirSync(uploadDirectory);
  const importFarm = await createImportFarm(ownServer);
  for (const request of [[MAP], [MAP, '{'], ['%PDF']]) await importFarm.sendFile('fields', ...request);
  assert.deepEqual(readdirSync(uploadDirectory), namesBefore);
});
