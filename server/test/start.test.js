import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';

import { generate as generateCertificate } from 'selfsigned';

import { createTemporaryDatabase } from '../../dev/database.js';
import { readConfig } from '../config.js';
import { startSmtpServer } from './support/startSmtpServer.js';
import { TEST_PASSWORD, createClient, generateEmail } from './support/startTestServer.js';

const ENTRY_POINT = fileURLToPath(new URL('../start.js', import.meta.url));

const directory = await mkdtemp(path.join(tmpdir(), 'zafral-start-'));
const database = await createTemporaryDatabase();
const smtpServer = await startSmtpServer();

async function writeCertificate(name) {
  const pems = await generateCertificate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
  });
  const variables = {
    TLS_CERT_FILE: path.join(directory, `${name}.crt`),
    TLS_KEY_FILE: path.join(directory, `${name}.key`),
  };
  await writeFile(variables.TLS_CERT_FILE, pems.cert);
  await writeFile(variables.TLS_KEY_FILE, pems.private);
  return { variables, pem: pems.cert };
}

const certificate = await writeCertificate('server');
const otherCertificate = await writeCertificate('other');
const environment = {
  DATABASE_URL: database.url,
  MEDIA_DIR: path.join(directory, 'media'),
  SMTP_URL: smtpServer.url,
  MAIL_FROM: 'Zafral <zafral@example.com>',
};
after(() => Promise.all([database.drop(), smtpServer.stop(), rm(directory, { recursive: true })]));

async function waitForPort(child) {
  for await (const line of createInterface(child.stdout)) {
    const { msg, url } = JSON.parse(line);
    if (msg === 'listening') return new URL(url).port;
  }
  throw new Error('The server exited before it listened');
}

test('a missing or invalid variable is named, and its value is not quoted', () => {
  const cases = [
    ...Object.keys(environment).map((name) => [{ [name]: '' }, `${name} is missing`]),
    ...['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'PORT', 'TRUST_PROXY', 'WEATHER_URL', 'PUBLIC_URL'].map((name) => [
      { [name]: 'ftp://secret' },
      `${name} is invalid`,
    ]),
    [{ PORT: '65536' }, 'PORT is invalid'],
    [{ TLS_CERT_FILE: certificate.variables.TLS_CERT_FILE }, 'TLS_KEY_FILE is missing'],
    [{ ...certificate.variables, TLS_CERT_FILE: ENTRY_POINT }, 'TLS_CERT_FILE is invalid'],
    [{ ...certificate.variables, TLS_KEY_FILE: otherCertificate.variables.TLS_KEY_FILE }, 'TLS_KEY_FILE is invalid'],
  ];
  for (const [variables, expectedPrefix] of cases) {
    const message = new RegExp(`^${expectedPrefix}(?!.*secret).*$`);
    assert.throws(() => readConfig({ ...environment, ...variables }), { name: 'StartupError', message });
  }
});

test('the server leaves loopback only with TLS or a trusted proxy', () => {
  const cases = [
    [{}, '127.0.0.1', false],
    [{ TRUST_PROXY: 'false' }, '127.0.0.1', false],
    [{ TRUST_PROXY: 'true' }, undefined, 1],
    [{ TRUST_PROXY: '2' }, undefined, 2],
    [{ TRUST_PROXY: 'loopback, 192.0.2.0/24' }, undefined, 'loopback, 192.0.2.0/24'],
    [certificate.variables, undefined, false],
  ];
  for (const [variables, ...expected] of cases) {
    const { host, trustProxy, port } = readConfig({ ...environment, ...variables });
    assert.deepEqual([host, trustProxy, port], [...expected, 3000]);
  }
});

test('the entry point stops with one line for a setting that it cannot use', () => {
  const cases = {
    DATABASE_URL: database.url.replace('zafral_test', 'zafral_absent'),
    MEDIA_DIR: ENTRY_POINT,
    PORT: new URL(smtpServer.url).port,
  };
  for (const [name, value] of Object.entries(cases)) {
    const env = { ...process.env, ...environment, [name]: value };
    const { status, stderr } = spawnSync(process.execPath, [ENTRY_POINT], { env, encoding: 'utf8' });
    assert.equal(status, 1);
    assert.match(stderr, new RegExp(`^${name} is .*\n$`));
  }
});

test('the entry point serves HTTPS, mails a code, and exits cleanly on SIGTERM', async (context) => {
  const env = { ...process.env, ...environment, ...certificate.variables, PORT: '0' };
  const child = spawn(process.execPath, [ENTRY_POINT], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  context.after(() => child.kill('SIGKILL'));
  const client = createClient(`https://localhost:${await waitForPort(child)}`).ca(certificate.pem);
  const email = generateEmail();

  await client
    .get('/health')
    .expect(200)
    .expect('Strict-Transport-Security', /max-age/);
  await client.post('/auth/code/request').send({ email }).expect(202);
  const [code] = smtpServer.messages.at(-1).text.match(/\d{6}/);
  await client.post('/auth/code/verify').send({ email, code, password: TEST_PASSWORD }).expect(200);
  await client.post('/auth/login').send({ email, password: TEST_PASSWORD }).expect(200);

  child.kill('SIGTERM');
  assert.deepEqual(await once(child, 'exit'), [0, null]);
});
