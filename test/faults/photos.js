import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { createLogger } from '../../server/logger.js';
import { createMediaStore } from '../../server/photos/createMediaStore.js';
import { UPLOAD_LEASE_MS } from '../../server/photos/storePhoto.js';
import { sweepMedia } from '../../server/photos/sweepMedia.js';
import { downloadPhoto } from '../support/downloadPhoto.js';

const IMAGE = await sharp({ create: { width: 64, height: 48, channels: 3, background: 'green' } })
  .jpeg()
  .toBuffer();

/** Decoders ignore bytes after the end of a JPEG image, so the id makes each file unique. */
const createPhotoBytes = (id) => Buffer.concat([IMAGE, Buffer.from(id)]);

/** A user's action like those of `USER_ACTIONS`: adds a photo to an inspection. */
export async function addPhoto(device, { pickIndex, pickRecord }) {
  const inspection = await pickRecord(device, 'inspection', pickIndex);
  if (!inspection) return null;
  const id = randomUUID();
  const photo = { id, inspectionId: inspection.id, takenAt: inspection.at, fileKey: `photos/${id}` };
  await device.files.save(photo.fileKey, createPhotoBytes(id));
  await device.store.save([], { photos: [photo] });
  return device.store.getRecord('photo', id);
}

/** Asserts that the servers return each of `photos` with the bytes that its device saved. */
export async function assertPhotosOpen({ replicas }, session, photos) {
  for (const [index, { id }] of photos.entries()) {
    const bytes = await downloadPhoto(replicas[index % replicas.length].url, session, id);
    assert.ok(bytes.equals(createPhotoBytes(id)), `The photo ${id} has other bytes than were saved`);
  }
}

/** Runs the sweep that is due when every lease has ended, and asserts that it leaves exactly the files of `photos`. */
export async function assertNoOrphanedMedia({ repositories, mediaDirectory }, photos) {
  const mediaStore = createMediaStore(mediaDirectory);
  const clock = { now: () => Date.now() + UPLOAD_LEASE_MS };
  await sweepMedia({ repositories, mediaStore, clock, logger: createLogger({ level: 'error' }) });

  const entries = await readdir(mediaDirectory, { recursive: true, withFileTypes: true });
  const filePaths = entries
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => path.join(parentPath, name));
  const expectedPaths = photos.flatMap(({ storageKey }) => [
    mediaStore.getFilePath(storageKey),
    mediaStore.getFilePath(storageKey, 'thumbnail'),
  ]);
  assert.deepEqual(filePaths.sort(), expectedPaths.sort());
}
