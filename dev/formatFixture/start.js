// Writes a format fixture from the demo farm. docs/stored-data.md describes when to run it.
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { runCommand, StartupError } from '../../server/runCommand.js';
import { DEFAULT_CONFIG } from '../../server/config.js';
import { startTestServer } from '../../server/test/support/startTestServer.js';
import { createSessionStorage } from '../../services/auth/createSessionStorage.js';
import { readServerRecords } from '../../test/support/convergence.js';
import { createTestDevice } from '../../test/support/createTestDevice.js';
import { createRandom } from '../demo/random.js';
import { createDemoAccounts, seedRecords } from '../demo/seedDemo.js';
import { createFakeDevice } from '../fakes/createFakeDevice.js';
import { createUnsyncedWork, PHOTO_WIDTH_PX } from './createUnsyncedWork.js';
import { describeDevice } from './describeDevice.js';
import { FIXTURE_NAME_PATTERN, writeFixture } from './fixtureFiles.js';

const FIXTURE_TIME = '2026-03-02T19:00:00.000Z';
const RECORD_SEED = 1;
const DEVICE_SEED = 2;
const DUMP_OPTIONS = ['--encoding=UTF8', '--no-owner', '--no-privileges', '--no-tablespaces', '--rows-per-insert=500'];
// Commands that only psql knows, a setting that servers before version 17 refuse, and the versions on this machine.
const UNPORTABLE_LINE_PATTERN = /^(\\(un)?restrict |SET transaction_timeout |-- Dumped (from|by) ).*\n/gm;

/** Returns plain SQL that any client can run on an empty database. */
async function dumpDatabase(databaseUrl) {
  const { stdout } = await promisify(execFile)('pg_dump', [...DUMP_OPTIONS, databaseUrl], { maxBuffer: Infinity });
  return stdout.replace(UNPORTABLE_LINE_PATTERN, '');
}

async function dumpDevice({ session, storage, files }, fileKey) {
  await createSessionStorage(createFakeDevice({ storage })).save(session);
  const valuesByKey = {};
  for (const key of (await storage.getAllKeys()).sort()) valuesByKey[key] = await storage.getItem(key);
  const bytes = Buffer.from(await (await files.getUploadPart(fileKey)).arrayBuffer());
  return { token: session.token, storage: valuesByKey, files: { [fileKey]: bytes.toString('base64') } };
}

async function createFixture(server) {
  const { clock, dependencies } = server;
  clock.setTime(FIXTURE_TIME);
  const accounts = await createDemoAccounts(dependencies);
  const { field: fieldId } = await seedRecords(dependencies, accounts, {
    seed: RECORD_SEED,
    photoWidthPx: PHOTO_WIDTH_PX,
  });
  const generateId = createRandom(DEVICE_SEED).nextUuid;
  const device = await createTestDevice(server, accounts.technician, { generateId });
  const otherDevice = await createTestDevice(server, accounts.owner, { generateId });
  await otherDevice.sync();
  const { draftKey, photo } = await createUnsyncedWork({ device, otherDevice, clock, generateId, fieldId });
  const serverRecords = await readServerRecords(server, accounts.owner.member.orgId);

  return {
    dump: await dumpDatabase(server.databaseUrl),
    mediaDirectory: server.mediaDirectory,
    device: await dumpDevice(device, photo.fileKey),
    expected: {
      now: clock.now(),
      logins: Object.values(accounts).map(({ email, password, member }) => ({ email, password, memberId: member.id })),
      serverRecords,
      device: await describeDevice(device),
      drafts: { [draftKey]: await device.store.drafts.get(draftKey) },
    },
  };
}

await runCommand(async () => {
  const name = process.argv[2] ?? '';
  if (!FIXTURE_NAME_PATTERN.test(name)) throw new StartupError('Usage: npm run fixtures -- format-<number>');
  const server = await startTestServer({ config: { scryptCost: DEFAULT_CONFIG.scryptCost } });
  try {
    await writeFixture(name, await createFixture(server));
  } finally {
    await server.stop();
  }
  console.log(`Wrote test/fixtures/${name}`);
});
