// As in production, and before any schema is built.
import 'zod/compile';

import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { splitIntoBatches } from '@zafral/domain/collections.js';
import { EXPORTS } from '@zafral/domain/exports/catalog.js';
import { updateRecord } from '@zafral/domain/mutations/changes.js';
import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';
import { createPropertyOptions } from '@zafral/domain/test/support/properties.js';
import fc from 'fast-check';

import { encodeCursor } from '../http/cursor.js';
import { COLLECTION_TYPES } from '../records/routes.js';
import {
  assertMatchesContent,
  buildValidRequest,
  createSampleOrganization,
  describeRequest,
  sendRequest,
} from './support/documentedRequests.js';
import { dumpTables } from './support/dumpTables.js';
import { createSample, createSyncClient } from './support/recordRequests.js';
import { applyEdits, editsArbitrary } from './support/requestEdits.js';
import { startTestServer } from './support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

const { body: document } = await server.createClient().get('/openapi.json').expect(200);
const getOperation = (method, path) => ({ ...document.paths[path][method], method, path });
const SYNC_OPERATION = getOperation('post', '/sync');

// A refused request still counts against the rate limits, and against the tries of its code.
const COUNTER_TABLES = ['rate_counters', 'sign_in_codes'];
const SELECT_ROW_VERSIONS = Object.keys(await dumpTables(server.pool))
  .filter((name) => !COUNTER_TABLES.includes(name))
  .map((name) => `SELECT '${name}' AS name, count(*), max(xmin::text::bigint) FROM ${name}`)
  .join(' UNION ALL ');
const readRowVersions = async () => (await server.pool.query({ name: 'versions', text: SELECT_ROW_VERSIONS })).rows;

let sampleCount = 0;
let requestCount = 0;

/** Lists the edits of each case. The first case has none. */
function listCases(runCount) {
  const { seed, numRuns } = createPropertyOptions(runCount);
  sampleCount += 1;
  return [[], ...fc.sample(editsArbitrary, { seed: seed * 1000 + sampleCount, numRuns })];
}

async function sendDocumented(client, operation, request) {
  const response = await sendRequest(client, operation, request);
  assert.ok(response.status < 500, `status ${response.status}`);
  const description = operation.responses[response.ok ? response.status : 'default'];
  assert.ok(description, `status ${response.status} is not documented`);
  assert.ok(description.content ? response.type in description.content : !response.text, `type ${response.type}`);
  if (response.type === 'application/json') assertMatchesContent(document, description, response.body);
  return response;
}

async function checkRequest(client, operation, request, { mustSucceed }) {
  try {
    const rowVersions = await readRowVersions();
    const { ok: isAccepted, body, text } = await sendDocumented(client, operation, request);
    assert.ok(isAccepted || !mustSucceed, text);
    // Without details, it was PostgreSQL that refused the value, which would fail a whole batch or import.
    assert.ok(body.error?.code !== 'invalid_value' || body.error.details.length > 0, text);
    const isRefused = !isAccepted || body.results?.every(({ status }) => status === 'rejected');
    if (isRefused) assert.deepEqual(await readRowVersions(), rowVersions);
    return body;
  } catch (cause) {
    throw new Error(`${operation.method} ${operation.path}: ${cause.message}\n${JSON.stringify(request)}`, { cause });
  }
}

/** Lists, syncs and exports all that the organisation holds, and then deletes it. */
async function checkStoredRecords({ client, ids }) {
  async function readJson(path, parameters) {
    const response = await sendDocumented(client, getOperation('get', path), {
      path: parameters,
      query: { limit: 1000 },
    });
    assert.equal(response.status, 200, path);
    return response.body;
  }
  for (const { collection } of COLLECTION_TYPES) await readJson(`/${collection}`);
  await readJson('/fields/{id}/calendar', { id: ids.field });
  await readJson('/harvest-fronts/{id}/progress', { id: ids.harvestFront });
  await readJson('/farms/{id}/weather', { id: ids.farm });
  for (const name of ['all', 'fields']) {
    for (const format of EXPORTS[name].formats)
      await readJson('/farms/{id}/exports/{name}.{format}', { id: ids.farm, name, format });
  }
  await checkRequest(client, SYNC_OPERATION, { body: { sentAt: new Date().toISOString() } }, { mustSucceed: true });
  await client.delete(`/farms/${ids.farm}`).expect(204);
  await client.delete('/account').expect(204);
}

async function checkOperation(organization, operation) {
  const schemas = describeRequest(operation);
  // No edit aims a deletion at a sample record, since later cases need them.
  const knownIds = operation.method === 'delete' ? [] : Object.values(organization.ids);
  const runCount = operation.requestBody ? 6 : operation.parameters.length;
  for (const edits of listCases(runCount)) {
    await server.pool.query('DELETE FROM rate_counters');
    requestCount += 1;
    const { session, ...validRequest } = await buildValidRequest(organization, operation, requestCount);
    const properties = Object.fromEntries(Object.keys(validRequest).map((name) => [name, schemas[name]]));
    const request = applyEdits(validRequest, { properties }, edits, knownIds);
    const client = server.createClient(session ?? organization.owner);
    await checkRequest(client, operation, request, { mustSucceed: edits.length === 0 });
  }
}

const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.keys(methods).map((method) => getOperation(method, path)),
);

test('each route without a body answers any parameters as documented', async () => {
  const organization = await createSampleOrganization(server);
  for (const operation of operations.filter(({ requestBody }) => !requestBody))
    await checkOperation(organization, operation);
  await organization.client.delete('/account').expect(204);
});

for (const operation of operations.filter(({ requestBody }) => requestBody)) {
  test(`${operation.method} ${operation.path} answers any values as documented`, async () => {
    const organization = await createSampleOrganization(server);
    await checkOperation(organization, operation);
    await checkStoredRecords(organization);
  });
}

for (const typeName of Object.keys(RECORD_TYPES)) {
  test(`no values in a ${typeName} mutation fail its sync request`, async () => {
    const organization = await createSampleOrganization(server);
    const { owner, client, ids } = organization;
    const syncClient = createSyncClient(server, owner);
    const { items } = describeRequest(SYNC_OPERATION).body.properties.mutations;
    const writableEntries = Object.entries(document.components.schemas[typeName].properties).filter(([name]) =>
      RECORD_TYPES[typeName].writableProperties.includes(name),
    );
    const record = { properties: Object.fromEntries(writableEntries) };
    // No edit makes a deletion, so that later cases have the sample records.
    const schema = { properties: { ...items.properties, operation: { enum: ['create', 'update'] }, record } };

    const stored = await server.repositories.records.getRecord(ids.organization, typeName, ids[typeName]);
    const allMutations = listCases(40).flatMap((edits, index) =>
      syncClient
        .stampChanges([
          createSample(typeName, ids, {}, index + 1),
          updateRecord(typeName, stored, index % 4 ? {} : stored),
        ])
        .map((mutation) => applyEdits(mutation, schema, edits, Object.values(ids))),
    );
    for (const [index, mutations] of splitIntoBatches(allMutations, 50).entries()) {
      await syncClient.pullChanges();
      const envelope = { sentAt: new Date().toISOString(), cursor: syncClient.cursor, acceptsPatches: index % 2 === 1 };
      const sendMutations = (batch) =>
        checkRequest(client, SYNC_OPERATION, { body: { ...envelope, mutations: batch } }, { mustSucceed: true });
      const { results } = await sendMutations(mutations);
      await sendMutations(mutations.filter((_mutation, position) => results[position].status === 'rejected'));
    }
    await checkStoredRecords(organization);
  });
}

for (const kind of ['fields', 'deliveries']) {
  test(`no values in a row of ${kind} fail their import`, async () => {
    const organization = await createSampleOrganization(server);
    const operation = getOperation('post', `/farms/{id}/imports/${kind}`);
    const listRows = ({ parts: { file } }) => file.features ?? file;
    for (const cases of splitIntoBatches(listCases(200), 250)) {
      const request = await buildValidRequest(organization, operation, 0);
      // A control character in the first rows would mark the whole file as binary.
      for (const edits of [...Array(60).fill([]), ...cases]) {
        const row = listRows(await buildValidRequest(organization, operation, (requestCount += 1))).at(-1);
        listRows(request).push(applyEdits(row, {}, edits, []));
      }
      Object.assign(request.parts.options, { dateOrder: 'dmy', decimalSeparator: '.', weightUnit: 'kg' });
      await checkRequest(organization.client, operation, request, { mustSucceed: true });
    }
    await checkStoredRecords(organization);
  });
}

test('a cursor with any content is followed or refused', async () => {
  const { client, ids } = await createSampleOrganization(server);
  const syncState = await server.repositories.records.getSyncState(ids.organization);
  const createSyncPosition = (recordType, date) => ({
    ...syncState,
    orgId: ids.organization,
    download: { recordType, scope: 'history', afterKey: [ids.field, date, ids.field] },
  });
  const createSyncRequest = (cursor) => ({ body: { sentAt: new Date().toISOString(), cursor } });
  const cases = [
    [SYNC_OPERATION, createSyncPosition('inspection', '2024-03-04T14:30:00.000Z'), 'date-time', createSyncRequest],
    [SYNC_OPERATION, createSyncPosition('yieldEstimate', '2024-03-04'), 'date', createSyncRequest],
    [getOperation('get', '/notifications'), { syncEpoch: syncState.syncEpoch, sequenceNumber: 0 }],
    [getOperation('get', '/fields'), ids.field],
  ];
  // PostgreSQL has no year 0.
  const { body } = createSyncRequest(encodeCursor(createSyncPosition('inspection', '0000-01-01T00:00:00Z')));
  await client.post('/sync').send(body).expect(400);

  for (const [operation, position, format, createRequest = (cursor) => ({ query: { cursor } })] of cases) {
    const schema = [1, 'afterKey', 'download', 'position'].reduce((inner, key) => ({ properties: { [key]: inner } }), {
      format,
    });
    for (const edits of listCases(10)) {
      const cursor = encodeCursor(applyEdits({ position }, schema, edits, Object.values(ids)).position ?? null);
      await checkRequest(client, operation, createRequest(cursor), { mustSucceed: edits.length === 0 });
    }
  }
});
