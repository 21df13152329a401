import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { createHttpClient } from '../services/api/createHttpClient.js';
import { resolveBaseUrl } from '../services/api/resolveBaseUrl.js';

async function createClient(context, handleRequest, options) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  context.after(() => server.close().closeAllConnections());
  return createHttpClient({ baseUrl: `http://127.0.0.1:${server.address().port}`, proxy: false, ...options });
}

test('an API error keeps its status, code, details and Retry-After', async (context) => {
  const error = { code: 'rate_limited', message: 'Too many.', details: [{ path: 'email', code: 'rate_limited' }] };
  const client = await createClient(context, (_request, response) =>
    response.writeHead(429, { 'Retry-After': '90' }).end(JSON.stringify({ error })),
  );
  await assert.rejects(client.get('/account'), { name: 'ApiError', status: 429, retryAfterSeconds: 90, ...error });
});

test("a proxy's error page is an unexpected_response", async (context) => {
  const client = await createClient(context, (_request, response) =>
    response.writeHead(502).end('<h1>Bad gateway</h1>'),
  );
  await assert.rejects(client.get('/account'), { status: 502, code: 'unexpected_response' });
});

test('a timeout is a network_error', async (context) => {
  const client = await createClient(context, () => {}, { timeout: 20 });
  await assert.rejects(client.get('/account'), { status: null, code: 'network_error' });
});

test('a 401 reports the refused token, except under /auth', async (context) => {
  const authorizations = [];
  const refusedTokens = [];
  function refuseRequest(request, response) {
    authorizations.push(request.headers.authorization);
    response.writeHead(401).end();
  }
  const client = await createClient(context, refuseRequest, {
    getToken: async () => 'abc',
    onUnauthorized: (token) => refusedTokens.push(token),
  });

  await assert.rejects(client.post('/auth/code/verify'), { status: 401 });
  await assert.rejects(client.post('/sync'), { status: 401 });
  assert.deepEqual(authorizations, ['Bearer abc', 'Bearer abc']);
  assert.deepEqual(refusedTokens, ['abc']);
});

test('the base URL is the configured one, else the origin of the page', () => {
  assert.equal(resolveBaseUrl({ pageOrigin: 'http://localhost:3000', isRelease: true }), 'http://localhost:3000');
  assert.equal(resolveBaseUrl({ configuredUrl: 'https://farm.example/ ', isRelease: true }), 'https://farm.example');
  assert.equal(resolveBaseUrl({ configuredUrl: 'http://farm.example', isRelease: false }), 'http://farm.example');
});

test('a phone build needs an address, and a release build needs HTTPS', () => {
  assert.throws(() => resolveBaseUrl({ pageOrigin: null, isRelease: false }), /must be set/);
  assert.throws(() => resolveBaseUrl({ configuredUrl: 'http://farm.example', isRelease: true }), /https/);
});
