import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';

import getPort from 'get-port';

import { DEV_DATABASE_URL } from '../dev/database.js';

const ENTRY_POINT = fileURLToPath(new URL('../dev/start.js', import.meta.url));

function assertStopsWith(databaseUrl, expectedLine) {
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  const { status, stderr } = spawnSync(process.execPath, [ENTRY_POINT], { env, encoding: 'utf8' });
  assert.equal(status, 1);
  assert.match(stderr, expectedLine);
}

test('npm run dev reports an absent database server in one line with the remedy', async () => {
  const databaseUrl = `postgres://127.0.0.1:${await getPort()}/zafral_dev`;
  assertStopsWith(databaseUrl, /^No PostgreSQL server answers.*Start it, or set DATABASE_URL.*\n$/);
});

test('npm run dev reports a refused login in one line with the remedy', () => {
  const url = new URL(DEV_DATABASE_URL);
  url.searchParams.set('user', 'zafral_absent_role');
  assertStopsWith(url.href, /^PostgreSQL refused the login.*createuser --createdb.*\n$/);
});
