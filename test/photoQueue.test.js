import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { startTestServer } from '../server/test/support/startTestServer.js';
import { createDraftPhotos } from '../services/photos/createDraftPhotos.js';
import { MAX_UPLOAD_ATTEMPT_COUNT } from '../services/sync/createPhotoUploader.js';
import { dropReply, dropRequest } from './support/createTestDevice.js';
import { buildInspectionValues, createSyncedTeam, INSPECTED_AT } from './support/farmFixtures.js';

const server = await startTestServer();
after(() => server.stop());

const JPEG_BYTES = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } })
  .jpeg()
  .toBuffer();

const interceptUploads =
  (interceptor) =>
  (send, { path }) =>
    path === '/photos' ? interceptor(send) : send();

const hasFile = async (device, { fileKey }) => (await device.files.getUri(fileKey)) !== null;

async function takePhoto(device, inspectionId, bytes = JPEG_BYTES) {
  const id = randomUUID();
  await device.files.save(`photos/${id}.jpg`, bytes);
  return {
    id,
    inspectionId,
    takenAt: INSPECTED_AT,
    lat: 9.5,
    lng: -69.2,
    caption: 'Leaf',
    fileKey: `photos/${id}.jpg`,
  };
}

async function createQueuedPhoto(bytes) {
  const team = await createSyncedTeam(server);
  const values = buildInspectionValues(team.field, { id: randomUUID() });
  const photo = await takePhoto(team.technician, values.id, bytes);
  return { ...team, photo, inspection: await team.technician.createRecord('inspection', values, { photos: [photo] }) };
}

async function downloadPhotos(device) {
  await device.sync();
  return device.store.queryRecords('photo');
}

test('a photo saved offline survives a restart, and uploads after its inspection', async () => {
  const { owner, technician, field, photo } = await createQueuedPhoto();
  await technician.restart();
  const [queuedPhoto] = await technician.store.queryRecords('photo', { where: { fieldId: field.id } });
  assert.deepEqual([queuedPhoto.uploadState, queuedPhoto.fileKey], ['pending', photo.fileKey]);
  await technician.sync();
  assert.deepEqual(
    (await downloadPhotos(owner)).map(({ id, lat, caption }) => [id, lat, caption]),
    [[photo.id, 9.5, 'Leaf']],
  );
  assert.equal(await hasFile(technician, photo), false);
  assert.equal(technician.getStatus().pendingCount, 0);
});

test('a lost upload reply makes one photo and one file, and a later caption still applies', async () => {
  const { owner, technician, photo } = await createQueuedPhoto();
  await technician.syncThrough(interceptUploads(dropReply));
  const storedFiles = await readdir(server.mediaDirectory, { recursive: true });
  await technician.updateRecord('photo', await technician.findRecord('photo', photo.id), { caption: 'Stem' });
  await technician.sync();
  assert.deepEqual(
    (await downloadPhotos(owner)).map(({ caption }) => caption),
    ['Stem'],
  );
  assert.deepEqual(await readdir(server.mediaDirectory, { recursive: true }), storedFiles);
  assert.deepEqual(owner.store.getRecords('conflict'), []);
});

test('a photo that does not upload is pending, then failed, and keeps its file until Retry succeeds', async () => {
  const { owner, technician, photo } = await createQueuedPhoto();
  const uploadStates = [];
  for (let attempt = 0; attempt < MAX_UPLOAD_ATTEMPT_COUNT; attempt += 1) {
    await technician.syncThrough(interceptUploads(dropRequest));
    uploadStates.push((await technician.findRecord('photo', photo.id)).uploadState);
  }
  assert.deepEqual(uploadStates, ['pending', 'pending', 'pending', 'pending', 'failed']);
  await technician.sync();
  assert.equal(await hasFile(technician, photo), true);
  await technician.store.retryRecord('photo', photo.id);
  await technician.sync();
  assert.equal((await downloadPhotos(owner)).length, 1);
});

test('a refused or missing file fails at once, and a photo added by an edit still uploads', async () => {
  const { owner, technician, inspection } = await createQueuedPhoto(Buffer.from('not an image'));
  const photos = [await takePhoto(technician, inspection.id), await takePhoto(technician, inspection.id)];
  await technician.updateRecord('inspection', inspection, { notes: 'Edited' }, { photos });
  await technician.files.remove(photos[0].fileKey);
  await technician.sync();
  assert.equal(technician.getStatus().rejectedCount, 2);
  assert.deepEqual(
    (await downloadPhotos(owner)).map(({ id }) => id),
    [photos[1].id],
  );
});

for (const typeName of ['photo', 'inspection']) {
  test(`deleting a queued ${typeName} cancels the upload and removes the file`, async () => {
    const { owner, technician, ...records } = await createQueuedPhoto();
    await technician.deleteRecord(typeName, records[typeName].id);
    assert.equal((await technician.syncThrough(interceptUploads(dropRequest))).isOnline, true);
    assert.deepEqual(technician.getStatus().queue.entries, []);
    assert.equal(await hasFile(technician, records.photo), false);
    assert.deepEqual(await downloadPhotos(owner), []);
  });
}

test('a photo deleted while it uploads stays deleted', async () => {
  const { owner, technician, photo } = await createQueuedPhoto();
  await technician.syncThrough(interceptUploads((send) => technician.deleteRecord('photo', photo.id).then(send)));
  assert.deepEqual(await downloadPhotos(owner), []);
  assert.deepEqual(await downloadPhotos(technician), []);
});

test('a photo waits for its rejected inspection, and follows it to another field', async () => {
  const { owner, technician, field, otherField, photo } = await createQueuedPhoto();
  await owner.deleteRecord('field', field.id);
  await owner.sync();
  await technician.sync();
  assert.equal(await hasFile(technician, photo), true);
  await technician.store.moveEntry(technician.getStatus().queue.rejected[0].id, { fieldId: otherField.id });
  await technician.sync();
  assert.deepEqual(
    (await downloadPhotos(owner)).map(({ fieldId }) => fieldId),
    [otherField.id],
  );
});

test('the sweep at start keeps the photo of an inspection whose field was deleted', async () => {
  const { owner, technician, field, otherField } = await createSyncedTeam(server);
  const device = { files: technician.files, generateId: randomUUID, camera: { compressPhoto: async () => JPEG_BYTES } };
  const openDraftPhotos = () => createDraftPhotos({ device, store: technician.store, memberId: 'member' });
  const capture = { draftKey: 'inspection-new', source: 'camera', fix: null, now: Date.parse(INSPECTED_AT) };
  const values = buildInspectionValues(field, { id: randomUUID() });
  const photo = { ...(await openDraftPhotos().importPhoto({ uri: 'camera' }, capture)), inspectionId: values.id };
  await technician.createRecord('inspection', values, { photos: [photo] });
  await owner.deleteRecord('field', field.id);
  await owner.sync();
  await technician.sync();

  await technician.restart();
  await openDraftPhotos().removeOrphanedFiles({ savedBefore: Infinity, isDraftObsolete: () => true });
  assert.equal(await hasFile(technician, photo), true);
  await technician.store.moveEntry(technician.getStatus().queue.rejected[0].id, { fieldId: otherField.id });
  await technician.sync();
  assert.equal((await downloadPhotos(owner)).length, 1);
});
