import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { Validator as DocumentValidator } from '@seriousme/openapi-schema-validator';
import { deleteRecord } from '@zafral/domain/mutations/changes.js';

import { createApp } from '../createApp.js';
import { COLLECTION_TYPES } from '../records/routes.js';
import { assertMatchesContent } from './support/documentedRequests.js';
import { createSample, createSyncClient, FARM_TYPE_NAMES, storeSamples } from './support/recordRequests.js';
import { createSampleValues } from './support/sampleRecords.js';
import { startTestServer, TEST_PASSWORD } from './support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

const { body: document } = await server.createClient().get('/openapi.json').expect(200);
const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { operationId }]) => ({ route: `${method} ${path}`, operationId })),
);

// Express does not keep a router's mount path, so it is found by matching the known ones.
function listRoutes({ stack }, prefix = '') {
  return stack.flatMap((layer) => {
    if (layer.route)
      return Object.keys(layer.route.methods).map((method) =>
        `${method} ${prefix}${layer.route.path}`.replaceAll(/:(\w+)/g, '{$1}'),
      );
    const mountPath = ['', '/auth'].find((path) => layer.match(`${path}/`));
    return layer.handle.stack && mountPath !== undefined ? listRoutes(layer.handle, prefix + mountPath) : [];
  });
}

test('the document is valid OpenAPI 3.1', async () => {
  assert.deepEqual(await new DocumentValidator().validate(structuredClone(document)), { valid: true });
  assert.equal(new Set(operations.map(({ operationId }) => operationId)).size, operations.length);
});

test('the document lists exactly the routes of the server', () => {
  // The first redirects to the web app, and the others always refuse.
  const undocumentedRoutes = ['get /', 'post /alerts', 'delete /alerts/{id}'];
  assert.deepEqual(
    [...operations.map(({ route }) => route), ...undocumentedRoutes].sort(),
    [...new Set(listRoutes(createApp(server.dependencies).router))].sort(),
  );
});

test('requests and replies match their schemas', async () => {
  const owner = await server.signUpOwner();
  const ids = await storeSamples(server, owner, FARM_TYPE_NAMES);

  async function checkExchange(method, path, body) {
    const { requestBody, responses } = document.paths[path][method];
    if (body) assertMatchesContent(document, requestBody, body);
    const response = await server.createClient(owner)[method](path).send(body);
    assertMatchesContent(document, response.ok ? responses[response.status] : responses.default, response.body);
  }
  for (const { name, collection, writers } of COLLECTION_TYPES) {
    await checkExchange('get', `/${collection}`);
    if (writers.create !== 'system') await checkExchange('post', `/${collection}`, createSampleValues(name, ids, 1));
  }
  for (const path of ['/health', '/account', '/organization']) await checkExchange('get', path);
  await checkExchange('post', '/auth/login', { email: owner.member.email, password: TEST_PASSWORD });

  const changes = [createSample('field', ids), createSample('plot'), deleteRecord('worker', ids.worker)];
  const mutations = createSyncClient(server, owner).stampChanges(changes);
  await checkExchange('post', '/sync', {
    deviceId: 'test-device',
    sentAt: mutations[0].editedAt,
    cursor: null,
    mutations,
  });
});
