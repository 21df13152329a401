import { randomUUID } from 'node:crypto';

import { createRecord } from '@zafral/domain/mutations/changes.js';

import { createPropertyError, HttpError } from '../http/HttpError.js';
import { applyChanges } from '../records/applyChanges.js';
import { lockAsMember } from '../records/applyMutations.js';
import { processImage } from './processImage.js';
import { sweepMedia } from './sweepMedia.js';

/** How long the files of an upload may exist without their record before a sweep removes them. */
export const UPLOAD_LEASE_MS = 2 * 60_000;

async function insertPhoto(transaction, { actor, values, now }) {
  const syncState = await lockAsMember(transaction, actor);
  const changes = [createRecord('photo', values)];
  const { results } = await applyChanges(transaction, { actor, changes, source: 'system', now, syncState });
  const [{ record, status }] = results;
  if (!record) throw createPropertyError('id_in_use', 'id', { message: 'The photo with this id was deleted.' });
  const isCreated = status === 'applied';
  if (isCreated && !(await transaction.records.cancelMediaDeletion(values.storageKey))) {
    throw new HttpError('media_unavailable', [], { message: 'Storing the file took longer than its lease.' });
  }
  return { photo: record, isCreated };
}

/**
 * Stores the image `bytes` and the record `values`, unless a photo has that id. Returns `{photo, isCreated}`.
 *
 * The deletion of the files is queued before they are written, and cancelled by the transaction that creates the
 * record. So wherever the server stops, no record lacks its files and no file is left without a record.
 */
export async function storePhoto(dependencies, actor, values, bytes) {
  const { repositories, mediaStore, clock } = dependencies;
  const storedPhoto = values.id && (await repositories.records.getRecord(actor.orgId, 'photo', values.id));
  if (storedPhoto) return { photo: storedPhoto, isCreated: false };

  const { extension, thumbnail } = await processImage(bytes);
  // The key is unique to this attempt, so concurrent uploads of one id never touch each other's files.
  const storageKey = `${actor.orgId}/${randomUUID()}.${extension}`;
  await repositories.records.queueMediaDeletions([storageKey], clock.now() + UPLOAD_LEASE_MS);

  let outcome;
  try {
    await mediaStore.savePhoto(storageKey, { image: bytes, thumbnail }).catch((cause) => {
      throw new HttpError('media_unavailable', [], { cause });
    });
    outcome = await repositories.runTransaction((transaction) =>
      insertPhoto(transaction, { actor, values: { ...values, storageKey }, now: clock.now() }),
    );
    return outcome;
  } finally {
    if (!outcome?.isCreated) await discardUpload(dependencies, actor.orgId, storageKey);
  }
}

/** Removes the files of a failed upload, unless its transaction committed and only the acknowledgement was lost. */
async function discardUpload(dependencies, orgId, storageKey) {
  await dependencies.repositories.runTransaction(async ({ records }) => {
    await records.lockOrganization(orgId);
    const photos = await records.findRecords(orgId, 'photo', [{ storageKey }]);
    if (photos.length === 0) await records.queueMediaDeletions([storageKey], dependencies.clock.now());
  });
  await sweepMedia(dependencies);
}
