import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { after, beforeEach, test } from 'node:test';

import { deleteRecord } from '@zafral/domain/mutations/changes.js';
import sharp from 'sharp';

import { UPLOAD_LEASE_MS, storePhoto } from '../photos/storePhoto.js';
import { sweepMedia } from '../photos/sweepMedia.js';
import { startServer } from '../startServer.js';
import { assertError, countStatuses, MINUTE_MS } from './support/accountRequests.js';
import { createRecordingLogger } from './support/createRecordingLogger.js';
import {
  createImage,
  createSyncClient,
  LAND_TYPE_NAMES,
  storeChanges,
  storeSamples,
  uploadPhoto,
} from './support/recordRequests.js';
import { createSampleValues } from './support/sampleRecords.js';
import { startTestServer } from './support/startTestServer.js';

const { logger, lines: logLines } = createRecordingLogger();
const server = await startTestServer({ logger });
after(server.stop);
const jpegBytes = await createImage().toBuffer();

let owner, ids, client, organizationDirectory;
beforeEach(async () => {
  owner = await server.signUpOwner();
  ids = await storeSamples(server, owner, [...LAND_TYPE_NAMES, 'inspection']);
  client = server.createClient(owner);
  organizationDirectory = path.join(server.mediaDirectory, owner.actor.orgId);
});

const postPhoto = (values, bytes = jpegBytes) =>
  uploadPhoto(client, { inspectionId: ids.inspection, ...values }, bytes);
const countFiles = () => (existsSync(organizationDirectory) ? readdirSync(organizationDirectory).length : 0);
const restartServer = async () => (await startServer(server.dependencies)).stop();

test('photos with the same file name are all kept, each typed by its content', async () => {
  for (const format of ['jpeg', 'png', 'webp']) {
    const bytes = await createImage(format).toBuffer();
    const { body } = await postPhoto({}, bytes).expect(201);
    const response = await client
      .get(`/photos/${body.id}/file`)
      .expect('Content-Type', `image/${format}`)
      .expect('Cache-Control', /^private/);
    assert.deepEqual(response.body, bytes);
  }
  assert.equal(countFiles(), 6);
});

test('a photo is a record that syncs, and its file is private to the organisation', async () => {
  const { body } = await postPhoto({ lat: '9.55', lng: '-69.2', caption: 'Daño en caña', storageKey: '../x' }).expect(
    201,
  );
  assert.deepEqual(
    [body.lat, body.lng, body.caption, body.takenAt],
    [9.55, -69.2, 'Daño en caña', '2024-03-04T14:31:00.000Z'],
  );
  assert.equal(path.dirname(body.storageKey), owner.actor.orgId);
  assert.deepEqual((await createSyncClient(server, owner).sendMutations([])).changes.photo, [body]);
  await server
    .createClient(await server.signUpOwner())
    .get(`/photos/${body.id}/file`)
    .expect(404);
  await server.createClient().get(`/photos/${body.id}/file`).expect(401);
});

test('a missing, empty or (0, 0) position is stored as none', async () => {
  for (const position of [{}, { lat: '', lng: '' }, { lat: 'null', lng: 'null' }, { lat: '0', lng: '0' }]) {
    const { body } = await postPhoto(position).expect(201);
    assert.deepEqual([body.lat, body.lng], [null, null]);
  }
});

test('a thumbnail is small, upright and without metadata', async () => {
  const { body } = await postPhoto({}, await createImage().withMetadata({ orientation: 6 }).toBuffer()).expect(201);
  const response = await client.get(`/photos/${body.id}/file?size=thumbnail`).expect('Content-Type', 'image/jpeg');
  const { width, height, exif } = await sharp(response.body).metadata();
  assert.deepEqual([width, height, exif], [320, 480, undefined]);
});

test('retries of an upload, concurrent or later, leave one record and its files', async () => {
  const id = randomUUID();
  assert.deepEqual(await countStatuses(4, () => postPhoto({ id })), { 200: 3, 201: 1 });
  const { body } = await postPhoto({ id, caption: 'Changed' }, await createImage('png').toBuffer()).expect(200);
  assert.deepEqual([body.caption, countFiles()], ['', 2]);
  assert.deepEqual((await client.get(`/photos/${id}/file`)).body, jpegBytes);

  await client.delete(`/photos/${id}`).expect(204);
  assertError(await postPhoto({ id }), 409, 'id_in_use');
  assert.equal(countFiles(), 0);
});

test('a refused upload names its cause and leaves nothing', async () => {
  const svgBytes = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  const truncatedBytes = jpegBytes.subarray(0, jpegBytes.length / 2);
  for (const bytes of [
    Buffer.alloc(0),
    Buffer.from('text'),
    svgBytes,
    await createImage('gif', 9, 9).toBuffer(),
    truncatedBytes,
  ]) {
    assertError(await postPhoto({}, bytes), 415, 'unsupported_media_type');
  }
  assertError(await client.post('/photos').send({ inspectionId: ids.inspection }), 415, 'unsupported_media_type');
  assertError(await client.post('/photos').field({ inspectionId: ids.inspection }), 422, 'required');
  assertError(await client.post('/photos').attach('image', jpegBytes, 'a.jpg'), 400, 'malformed_request');
  assertError(
    await client.post('/photos').type('multipart/form-data; boundary=x').send('--x\r\nabc'),
    400,
    'malformed_request',
  );
  for (const values of [{ id: '7' }, { lat: 'north', lng: '1' }, { takenAt: '2024-03-04' }]) {
    assertError(await postPhoto(values), 422, 'validation_failed');
  }
  assertError(await postPhoto({ inspectionId: randomUUID() }), 422, 'unknown_reference');
  assert.deepEqual([countFiles(), (await client.get('/photos')).body.items], [0, []]);
});

test('a photo is limited to 25 MB and 110 megapixels', async () => {
  const padImage = (byteCount) => Buffer.concat([jpegBytes], byteCount);
  await postPhoto({}, padImage(25 * 1024 * 1024)).expect(201);
  assert.match((await postPhoto({}, padImage(25 * 1024 * 1024 + 1)).expect(413)).body.error.message, /25 MB/);

  // The frame header holds the height and the width, five bytes after its marker.
  const oversizedBytes = Buffer.from(jpegBytes);
  const sizeOffset = oversizedBytes.indexOf(Buffer.from([0xff, 0xc0])) + 5;
  for (const offset of [sizeOffset, sizeOffset + 2]) oversizedBytes.writeUInt16BE(10_500, offset);
  assert.match((await postPhoto({}, oversizedBytes).expect(422)).body.error.message, /110 megapixels/);
});

test('a cascade removes the files, by REST and by sync', async () => {
  await postPhoto().expect(201);
  await client.delete(`/inspections/${ids.inspection}`).expect(204);
  assert.equal(countFiles(), 0);

  ids = await storeSamples(server, owner, ['inspection'], ids);
  await postPhoto().expect(201);
  await createSyncClient(server, owner).sendChanges([deleteRecord('farm', ids.farm)]);
  assert.equal(countFiles(), 0);
});

test('files whose deletion committed just before the server stopped go at the next start', async () => {
  await postPhoto().expect(201);
  await storeChanges(server, owner, [deleteRecord('field', ids.field)]);
  assert.equal(countFiles(), 2);
  await restartServer();
  assert.equal(countFiles(), 0);
});

test('a removal that fails is logged and tried again', async (context) => {
  const { body } = await postPhoto().expect(201);
  context.mock.method(server.mediaStore, 'removeMedia', () => Promise.reject(new Error('EIO')), { times: 1 });
  await client.delete(`/photos/${body.id}`).expect(204);
  assert.deepEqual([countFiles(), logLines.some((line) => line.includes('EIO'))], [2, true]);
  server.clock.advanceTime(MINUTE_MS);
  await sweepMedia(server.dependencies);
  assert.equal(countFiles(), 0);
});

test('an upload that stalls before its commit loses its files to the sweep, and creates no record', async (context) => {
  const { savePhoto } = server.mediaStore;
  const fileCounts = [];
  context.mock.method(server.mediaStore, 'savePhoto', async (...saveArguments) => {
    await savePhoto(...saveArguments);
    for (const elapsedMs of [0, UPLOAD_LEASE_MS]) {
      server.clock.advanceTime(elapsedMs);
      await restartServer();
      fileCounts.push(countFiles());
    }
  });
  await assert.rejects(storePhoto(server.dependencies, owner.actor, createSampleValues('photo', ids), jpegBytes), {
    status: 503,
  });
  assert.deepEqual([fileCounts, (await client.get('/photos')).body.items], [[2, 0], []]);
});

test('a full disk gives 503 and leaves no partial file, and the retry succeeds', async (context) => {
  await postPhoto().expect(201);
  async function failSave(storageKey) {
    writeFileSync(`${server.mediaStore.getFilePath(storageKey)}.partial`, 'half');
    throw new Error('ENOSPC');
  }
  context.mock.method(server.mediaStore, 'savePhoto', failSave, { times: 1 });
  const id = randomUUID();
  assertError(await postPhoto({ id }).expect('Retry-After', '60'), 503, 'media_unavailable');
  assert.equal(countFiles(), 2);
  await postPhoto({ id }).expect(201);
});

test('a commit whose acknowledgement is lost keeps its files', async (context) => {
  const { runTransaction } = server.repositories;
  const commitAndFail = (operation) =>
    runTransaction(operation).then(() => Promise.reject(new Error('Connection terminated')));
  context.mock.method(server.repositories, 'runTransaction', commitAndFail, { times: 1 });
  const id = randomUUID();
  await postPhoto({ id }).expect(503);
  await postPhoto({ id }).expect(200);
  server.clock.advanceTime(UPLOAD_LEASE_MS);
  await sweepMedia(server.dependencies);
  assert.deepEqual((await client.get(`/photos/${id}/file`)).body, jpegBytes);
});

test('an upload in flight when its account is deleted leaves no record and no file', async (context) => {
  const technicianClient = server.createClient(await server.addMember(owner, 'technician'));
  const { savePhoto } = server.mediaStore;
  context.mock.method(server.mediaStore, 'savePhoto', async (...saveArguments) => {
    await technicianClient.delete('/account').expect(204);
    await savePhoto(...saveArguments);
  });
  await uploadPhoto(technicianClient, { inspectionId: ids.inspection }, jpegBytes).expect(401);
  assert.deepEqual([countFiles(), (await client.get('/photos')).body.items], [0, []]);
});
