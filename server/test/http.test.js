import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, describe, test } from 'node:test';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import { MAX_JSON_BYTES } from '../http/parseJsonBody.js';
import { assertError, createAccountRequests } from './support/accountRequests.js';
import { createRecordingLogger } from './support/createRecordingLogger.js';
import { generateEmail, startTestServer } from './support/startTestServer.js';

const BUNDLE_NAME = `index-${'a1'.repeat(16)}.js`;
const INDEX_HTML = '<!doctype html><title>Zafral</title>';
const ALLOWED_ORIGIN = 'http://localhost:8081';
const WEB_FILES = {
  'index.html': INDEX_HTML,
  'sw.js': 'worker',
  [BUNDLE_NAME]: 'bundle',
  [`${BUNDLE_NAME}.gz`]: gzipSync('bundle'),
  [`${BUNDLE_NAME}.br`]: brotliCompressSync('bundle'),
};

const webDirectory = await mkdtemp(path.join(tmpdir(), 'zafral-web-'));
for (const [name, content] of Object.entries(WEB_FILES)) await writeFile(path.join(webDirectory, name), content);
const { logger, lines } = createRecordingLogger();
const server = await startTestServer({ logger, config: { webDirectory, allowedOrigins: [ALLOWED_ORIGIN] } });
const owner = await server.signUpOwner();
after(() => Promise.all([server.stop(), rm(webDirectory, { recursive: true })]));

const anonymousClient = server.createClient();
const ownerClient = server.createClient(owner);
const sendBody = (body, headers) =>
  ownerClient
    .patch('/account')
    .set({ 'Content-Type': 'application/json', ...headers })
    .serialize((value) => value)
    .send(body);

describe('request bodies', () => {
  test('malformed input gets 400', async () => {
    for (const body of ['{"name":', '"text"', 'null', '[]'])
      assertError(await sendBody(body), 400, 'malformed_request');
    assertError(await sendBody('{}', { 'Content-Encoding': 'gzip' }), 400, 'malformed_request');
    assertError(await ownerClient.get('/farms/%E0%A4%A'), 400, 'malformed_request');
    assertError(await anonymousClient.get('/app/%E0%A4%A'), 400, 'malformed_request');
  });

  test('an unsupported type, charset or encoding gets 415', async () => {
    const cases = [
      { 'Content-Type': 'text/plain' },
      { 'Content-Type': 'multipart/form-data; boundary=x' },
      { 'Content-Type': 'application/json; charset=latin1' },
      { 'Content-Encoding': 'compress' },
    ];
    for (const headers of cases) assertError(await sendBody('{}', headers), 415, 'unsupported_media_type');
  });

  test('the limit of 10 MB applies after decompression', async () => {
    const sendCompressed = (byteCount) => sendBody(gzipSync('{}'.padEnd(byteCount)), { 'Content-Encoding': 'gzip' });
    await sendCompressed(MAX_JSON_BYTES).expect(200);
    assert.match((await sendCompressed(MAX_JSON_BYTES + 1).expect(413)).body.error.message, /10 MB/);
    assertError(await sendBody('{}'.padEnd(MAX_JSON_BYTES + 1)), 413, 'payload_too_large');
  });

  test('a missing body or a value of the wrong type gets 422 on every account route', async () => {
    for (const route of ['/auth/signup', '/auth/login', '/auth/code/request', '/auth/code/verify', '/members']) {
      for (const body of [undefined, { email: { length: 1e9 }, password: [], code: 1 }, { email: null }]) {
        assertError(await ownerClient.post(route).send(body), 422, 'validation_failed');
      }
    }
  });
});

describe('routing', () => {
  test('a request needs a valid bearer token', async () => {
    for (const authorization of ['', 'Bearer', 'Bearer unknown', `Basic ${owner.token}`]) {
      assertError(await anonymousClient.get('/farms').set('Authorization', authorization), 401, 'unauthorized');
    }
    await anonymousClient.get('/health').expect(200);
  });

  test('an unknown route gets 404 as JSON', async () => {
    assertError(await ownerClient.get('/unknown'), 404, 'not_found');
  });

  test('only configured origins are allowed', async () => {
    for (const [origin, expectedHeader] of [
      [ALLOWED_ORIGIN, ALLOWED_ORIGIN],
      ['https://example.com', undefined],
    ]) {
      const { headers } = await anonymousClient.options('/sync').set('Origin', origin);
      assert.equal(headers['access-control-allow-origin'], expectedHeader);
    }
  });

  test('security headers suit plain HTTP, and API replies are not cached', async () => {
    const { headers } = await ownerClient
      .get('/account')
      .expect('Cache-Control', 'no-store')
      .expect('X-Content-Type-Options', 'nosniff');
    assert.match(headers['content-security-policy'], /default-src 'self'.*img-src 'self' blob:/);
    assert.doesNotMatch(headers['content-security-policy'], /upgrade-insecure-requests/);
    assert.deepEqual([headers['strict-transport-security'], headers['x-powered-by']], [undefined, undefined]);
  });
});

describe('the web app', () => {
  test('/ redirects to it, and each of its routes gets the page', async () => {
    await anonymousClient.get('/').expect(302).expect('Location', '/app');
    for (const route of ['/app', '/app/', '/app/farms/1/plots?zoom=1.5']) {
      await anonymousClient.get(route).expect(200, INDEX_HTML).expect('Cache-Control', 'no-cache');
    }
    assertError(await anonymousClient.get('/app/missing.js'), 404, 'not_found');
  });

  test('a hashed file is immutable and served from its precompressed sibling', async () => {
    for (const [acceptedEncodings, expectedEncoding] of [
      ['gzip, br', 'br'],
      ['gzip', 'gzip'],
    ]) {
      await anonymousClient
        .get(`/app/${BUNDLE_NAME}`)
        .set('Accept-Encoding', acceptedEncodings)
        .expect(200, 'bundle')
        .expect('Content-Encoding', expectedEncoding)
        .expect('Content-Type', /javascript/)
        .expect('Cache-Control', /immutable/);
    }
  });

  test('the service worker is revalidated and may control /app', async () => {
    await anonymousClient
      .get('/app/sw.js')
      .expect(200)
      .expect('Cache-Control', 'no-cache')
      .expect('Service-Worker-Allowed', '/app');
  });
});

test('the log holds no token, code, password or position', async () => {
  const { post, requestCode, verifyLastCode } = createAccountRequests(server);
  const email = generateEmail();
  const code = await requestCode(email);
  const session = (await verifyLastCode(email, { password: 'secret-password' }).expect(200)).body;
  await post('/farms?lat=9.87654', { name: 'Farm', centerLat: 9.87654, centerLng: -69 }, session).expect(201);
  await sendBody('{"password": secret-password}').expect(400);
  const query = server.pool.query("INSERT INTO rate_counters VALUES ('9.87654', 0, now())");
  logger.error({ err: await query.catch((error) => error) }, 'query failed');

  const entry = lines.map((line) => JSON.parse(line)).findLast(({ req }) => req?.path === '/farms');
  assert.deepEqual([entry.req.method, entry.res.status], ['POST', 201]);
  const log = lines.join('');
  for (const secret of [session.token, owner.token, `"${code}"`, 'secret-pas', '9.87654', email]) {
    assert.equal(log.includes(secret), false, secret);
  }
});
