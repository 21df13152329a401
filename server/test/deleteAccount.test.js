import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { after, test } from 'node:test';

import { createRecord, updateRecord } from '@zafral/domain/mutations/changes.js';
import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';
import sharp from 'sharp';

import { sweepMedia } from '../photos/sweepMedia.js';
import { applyChanges } from '../records/applyChanges.js';
import { DAY_MS, createAccountRequests } from './support/accountRequests.js';
import { createRecordingLogger } from './support/createRecordingLogger.js';
import { dumpTables, findTablesContaining } from './support/dumpTables.js';
import { createSampleChanges, createSampleValues } from './support/sampleRecords.js';
import { generateEmail, startTestServer } from './support/startTestServer.js';

const SAMPLE_TYPE_NAMES = Object.keys(RECORD_TYPES).filter(
  (name) => !['organization', 'member', 'photo'].includes(name),
);
const POSITION = { lat: 9.5512347, lng: -69.1987653, accuracyM: 4.321987 };

const image = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } })
  .jpeg()
  .toBuffer();
const server = await startTestServer({ logger: createRecordingLogger().logger });
after(() => server.stop());
const { post, getAccount, requestCode, inviteMember, signUp } = createAccountRequests(server);

const deleteAccount = (session) => server.createClient(session).delete('/account').expect(204);
const getBody = async (session, path) => (await server.createClient(session).get(path).expect(200)).body;
const listMediaFiles = async () => (await readdir(server.mediaDirectory, { recursive: true })).sort();

const saveChanges = ({ actor }, changes) =>
  server.repositories.runTransaction((transaction) =>
    applyChanges(transaction, { actor, changes, source: 'system', now: server.clock.now() }),
  );

async function syncChanges(session, { cursor = null, mutations = [] } = {}) {
  const request = { deviceId: randomUUID(), sentAt: new Date(server.clock.now()).toISOString(), cursor, mutations };
  return (await post('/sync', request, session).expect(200)).body;
}

/** The id remains only in the tombstone, which tells other devices to delete the member. */
async function assertErased({ id, email, name }) {
  assert.deepEqual(await findTablesContaining(server.pool, [id]), ['tombstones']);
  assert.deepEqual(await findTablesContaining(server.pool, [email, name, ...Object.values(POSITION)]), []);
}

async function uploadPhoto(session, inspectionId, position) {
  const fields = { id: randomUUID(), inspectionId, takenAt: '2024-03-04T14:31:00Z', ...position };
  return (await server.createClient(session).post('/photos').field(fields).attach('file', image, 'a.jpg').expect(201))
    .body;
}

/** An organisation with a record of every type, and a technician's inspection at `position` with a conflict. */
async function createPopulatedOrganization(position = {}) {
  const owner = await server.signUpOwner({ name: `Owner ${randomUUID()}` });
  const technician = await server.addMember(owner, 'technician', { name: `Technician ${randomUUID()}` });
  const invited = (await inviteMember(owner, generateEmail())).body;
  for (const { email } of [owner.member, technician.member, invited]) await requestCode(email);

  const { ids, changes } = createSampleChanges(SAMPLE_TYPE_NAMES);
  await saveChanges(owner, changes);
  const inspectionValues = { ...createSampleValues('inspection', ids), at: '2024-05-01T10:00:00Z', ...position };
  const inspection = (await post('/inspections', inspectionValues, technician).expect(201)).body;
  await server.createClient(technician).patch(`/tasks/${ids.task}`).send({ title: 'Edited' }).expect(200);
  const losingEdit = {
    ...updateRecord('inspection', inspection, { notes: 'Losing edit' }),
    mutationId: randomUUID(),
    baseVersion: randomUUID(),
    editedAt: '2024-05-01T11:00:00Z',
  };
  await syncChanges(owner, { mutations: [losingEdit] });

  const ownerPhoto = await uploadPhoto(owner, ids.inspection);
  const technicianPhoto = await uploadPhoto(technician, inspection.id, position);
  return { owner, technician, invited, ids, inspection, ownerPhoto, technicianPhoto };
}

test("the only owner's deletion leaves no row or file of the organisation, and another is untouched", async () => {
  await createPopulatedOrganization();
  // Rate counters hold only hashes, and must outlive an account so that deleting it resets no limit.
  const dumpWithoutCounters = async () => ({ ...(await dumpTables(server.pool)), rate_counters: [] });
  const expectedTables = await dumpWithoutCounters();
  const expectedFiles = await listMediaFiles();

  const { owner, technician, invited } = await createPopulatedOrganization();
  await inviteMember(owner, generateEmail(), 'owner').expect(201);
  const identifiers = [
    owner.organization.id,
    ...[owner.member, technician.member, invited].flatMap(({ id, email }) => [id, email]),
  ];
  assert.ok((await findTablesContaining(server.pool, identifiers)).length > Object.keys(RECORD_TYPES).length);
  await deleteAccount(owner);

  assert.deepEqual(await findTablesContaining(server.pool, identifiers), []);
  assert.deepEqual(await dumpWithoutCounters(), expectedTables);
  assert.deepEqual(await listMediaFiles(), expectedFiles);
  await getAccount(technician).expect(401);
  await signUp(technician.member.email).expect(201);
});

test("another member's deletion removes their identity, photos and positions, and devices receive that", async () => {
  const { owner, technician, ids, inspection, ownerPhoto, technicianPhoto } =
    await createPopulatedOrganization(POSITION);
  const expectedTask = { ...(await getBody(owner, `/tasks/${ids.task}`)), editorId: null };
  const expectedFiles = (await listMediaFiles()).filter((file) => !file.startsWith(technicianPhoto.storageKey));
  let reply = await syncChanges(owner);
  while (reply.hasMore) reply = await syncChanges(owner, { cursor: reply.cursor });
  assert.deepEqual((await findTablesContaining(server.pool, [POSITION.lat])).sort(), [
    'conflicts',
    'fields',
    'inspections',
    'photos',
  ]);

  await deleteAccount(technician);

  await getAccount(technician).expect(401);
  await assertErased(technician.member);
  assert.deepEqual(await listMediaFiles(), expectedFiles);
  await getBody(owner, `/photos/${ownerPhoto.id}/file`);
  assert.notEqual((await getBody(owner, `/inspections/${ids.inspection}`)).lat, null);

  const { changes, deletions } = await syncChanges(owner, { cursor: reply.cursor });
  assert.deepEqual(
    changes.inspection.map(({ notes, authorId, lat }) => [notes, authorId, lat]),
    [[inspection.notes, null, null]],
  );
  assert.deepEqual(
    changes.conflict.map(({ losingRecord }) => [losingRecord.notes, losingRecord.lat]),
    [['Losing edit', null]],
  );
  assert.deepEqual(changes.task, [expectedTask]);
  assert.deepEqual(
    deletions.map(({ recordId }) => recordId),
    [technician.member.id, technicianPhoto.id],
  );
});

test("an owner's queued edit does not bring an erased position back", async () => {
  const { owner, technician, inspection } = await createPopulatedOrganization(POSITION);
  await deleteAccount(technician);
  const mutations = ['2024-05-02T10:00:00Z', '2100-01-01T00:00:00Z'].map((editedAt) => ({
    ...updateRecord('inspection', inspection, { notes: editedAt }),
    mutationId: randomUUID(),
    editedAt,
  }));
  const { results } = await syncChanges(owner, { mutations });
  assert.deepEqual(
    results.map(({ status }) => status),
    ['superseded', 'applied'],
  );
  await assertErased(technician.member);
});

test('a history of several pages is erased in full', async () => {
  const { owner, technician, ids } = await createPopulatedOrganization();
  const values = { ...createSampleValues('inspection', ids), ...POSITION };
  await saveChanges(
    technician,
    Array.from({ length: 1100 }, () => createRecord('inspection', values)),
  );
  await deleteAccount(technician);
  await assertErased(technician.member);
  assert.equal((await getBody(owner, '/inspections?limit=1000')).items.length, 1000);
});

test('the founder can leave when another owner remains', async () => {
  const { owner, ids } = await createPopulatedOrganization();
  const secondOwner = await server.addMember(owner, 'owner');
  await deleteAccount(owner);
  await assertErased(owner.member);
  assert.equal((await getBody(secondOwner, `/farms/${ids.farm}`)).authorId, null);
});

test('two owners who leave at once leave no organisation without an owner', async () => {
  const { owner } = await createPopulatedOrganization();
  await Promise.all([owner, await server.addMember(owner, 'owner')].map(deleteAccount));
  assert.deepEqual(await findTablesContaining(server.pool, [owner.organization.id]), []);
});

test('files that cannot be removed at once are removed by a later sweep', async (context) => {
  const expectedFiles = await listMediaFiles();
  const { owner } = await createPopulatedOrganization();
  context.mock.method(server.mediaStore, 'removeMedia', () => Promise.reject(new Error('EIO')), { times: 1 });
  await deleteAccount(owner);
  assert.notDeepEqual(await listMediaFiles(), expectedFiles);
  server.clock.advanceTime(DAY_MS);
  await sweepMedia(server.dependencies);
  assert.deepEqual(await listMediaFiles(), expectedFiles);
});
