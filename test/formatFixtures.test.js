import assert from 'node:assert/strict';
import { cp, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { createFakeDevice } from '../dev/fakes/createFakeDevice.js';
import { createMemoryStorage } from '../dev/fakes/createMemoryStorage.js';
import { describeDevice } from '../dev/formatFixture/describeDevice.js';
import { FIXTURE_NAME_PATTERN, FIXTURES_DIRECTORY, readFixture } from '../dev/formatFixture/fixtureFiles.js';
import { startTestServer } from '../server/test/support/startTestServer.js';
import { createSessionStorage } from '../services/auth/createSessionStorage.js';
import { assertConverged, readServerRecords } from './support/convergence.js';
import { createFaultyStorage } from './support/createFaultyStorage.js';
import { createTestDevice } from './support/createTestDevice.js';
import { assertDerivedValues } from './support/derivedValues.js';
import { downloadPhoto } from './support/downloadPhoto.js';

const isObject = (value) => typeof value === 'object' && value !== null;

function pickExpectedProperties(actual, expected) {
  if (!isObject(actual) || !isObject(expected)) return actual;
  if (Array.isArray(actual)) return actual.map((item, index) => pickExpectedProperties(item, expected[index]));
  return Object.fromEntries(
    Object.keys(expected).map((key) => [key, pickExpectedProperties(actual[key], expected[key])]),
  );
}

/** Like `deepEqual`, except that a later release may have added properties and record types. */
const assertPreserved = (actual, expected) => assert.deepEqual(pickExpectedProperties(actual, expected), expected);

/** Restores, migrates and serves the fixture. The clock stands at the fixture's time, so its token never expires. */
async function startFixtureServer(context, { dump, mediaDirectory, expected }) {
  const server = await startTestServer({ dump });
  context.after(server.stop);
  server.clock.setTime(expected.now);
  await cp(mediaDirectory, server.mediaDirectory, { recursive: true });
  return server;
}

async function openFixtureDevice(server, { device: { token, storage: valuesByKey, files } }) {
  const storage = createFaultyStorage(createMemoryStorage(valuesByKey));
  const account = await createSessionStorage(createFakeDevice({ storage })).loadAccount();
  const device = await createTestDevice(server, { token, ...account }, { storage });
  for (const [fileKey, base64] of Object.entries(files))
    await device.files.save(fileKey, Buffer.from(base64, 'base64'));
  return device;
}

const fixtureNames = (await readdir(FIXTURES_DIRECTORY)).filter((name) => FIXTURE_NAME_PATTERN.test(name));
assert.ok(fixtureNames.includes('format-1'));

for (const name of fixtureNames) {
  const fixture = await readFixture(name);
  const { expected } = fixture;
  const orgId = expected.serverRecords.organization[0].id;

  test(`${name}: the database migrates with every account, record and photo`, async (context) => {
    const server = await startFixtureServer(context, fixture);
    const sessions = [];
    for (const { memberId, ...login } of expected.logins) {
      sessions.push((await server.createClient().post('/auth/login').send(login).expect(200)).body);
      assert.equal(sessions.at(-1).member.id, memberId);
    }

    const records = await readServerRecords(server, orgId);
    assertPreserved(records, expected.serverRecords);
    assertDerivedValues(records);
    await assertConverged(server, [await createTestDevice(server, sessions[0])]);
    for (const { id, storageKey } of expected.serverRecords.photo) {
      const expectedBytes = await readFile(path.join(fixture.mediaDirectory, storageKey));
      assert.deepEqual(await downloadPhoto(server.url, sessions[0], id), expectedBytes);
    }
    const emptyTypeNames = Object.keys(expected.serverRecords).filter((typeName) => records[typeName].length === 0);
    assert.deepEqual(emptyTypeNames, []);
  });

  test(`${name}: the device store opens offline with every record, its queue and its draft`, async () => {
    const device = await openFixtureDevice({ clock: { now: () => expected.now } }, fixture);
    assertPreserved(await describeDevice(device), expected.device);
    for (const [key, draft] of Object.entries(expected.drafts))
      assertPreserved(await device.store.drafts.get(key), draft);
  });

  test(`${name}: the queue syncs, and rejected and conflicting work can be restored`, async (context) => {
    const server = await startFixtureServer(context, fixture);
    const device = await openFixtureDevice(server, fixture);
    const { store } = device;
    const { entries, rejected, superseded } = device.getStatus().queue;
    const [conflict] = store.getRecords('conflict');
    const getServerRecord = ({ recordType, recordId }) =>
      server.repositories.records.getRecord(orgId, recordType, recordId);

    await device.sync();
    await store.moveEntry(rejected[0].id, { crewId: null });
    await store.restoreEntry(superseded[0].id);
    await store.restoreConflict(conflict);
    await assertConverged(server, [device]);

    assert.deepEqual((await describeDevice(device)).counts, { pendingCount: 0, rejectedCount: 0, conflictCount: 0 });
    assertPreserved(await getServerRecord(conflict), conflict.losingRecord);
    assert.equal(store.getRecords('task', { title: superseded[0].mutation.record.title }).length, 1);
    for (const { mutation } of entries.filter((entry) => entry !== superseded[0])) {
      assert.equal(Boolean(await getServerRecord(mutation)), mutation.operation !== 'delete');
    }
    const { mutation: update } = entries.findLast(({ mutation }) => mutation.operation === 'update');
    assertPreserved(await getServerRecord(update), update.record);
    const { mutation: upload, fileKey } = entries.find((entry) => entry.fileKey);
    const bytes = await downloadPhoto(server.url, device.session, upload.recordId);
    assert.equal(bytes.toString('base64'), fixture.device.files[fileKey]);
  });
}
