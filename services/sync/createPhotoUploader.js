import { computeBackoffMs } from './backoff.js';

export const MAX_UPLOAD_ATTEMPT_COUNT = 5;
const UPLOAD_TIMEOUT_MS = 120_000;
const PERMANENT_FAILURE_STATUSES = [400, 403, 404, 409, 413, 415, 422];
const FORM_PROPERTIES = ['inspectionId', 'takenAt', 'lat', 'lng', 'caption'];
const MISSING_FILE_CODE = 'photo_file_missing';

const isPermanentFailure = ({ status, code }) =>
  PERMANENT_FAILURE_STATUSES.includes(status) || code === MISSING_FILE_CODE;

/** Uploads the queued photos whose inspection is confirmed, and removes the files that the queue no longer needs. */
export function createPhotoUploader({ store, httpClient, files, clock, onPhotoUploaded }) {
  const attemptsByEntryId = new Map();
  const getDueTime = (entry) => attemptsByEntryId.get(entry.id)?.dueTime ?? 0;

  async function readUploadPart(fileKey) {
    const part = await files.getUploadPart(fileKey);
    if (part) return part;
    throw Object.assign(new Error(`The file "${fileKey}" does not exist`), { code: MISSING_FILE_CODE });
  }

  async function postPhoto({ mutation, fileKey }, signal) {
    const form = new FormData();
    form.append('id', mutation.recordId);
    for (const property of FORM_PROPERTIES) {
      const value = mutation.record[property] ?? null;
      if (value !== null) form.append(property, String(value));
    }
    form.append('file', await readUploadPart(fileKey));
    const headers = { 'Content-Type': 'multipart/form-data' };
    const { data: photo } = await httpClient.post('/photos', form, { headers, timeout: UPLOAD_TIMEOUT_MS, signal });
    if (photo?.id === mutation.recordId) return photo;
    throw Object.assign(new Error('The response body is not the uploaded photo'), { code: 'unexpected_response' });
  }

  async function recordFailure(entry, error) {
    const failureCount = (attemptsByEntryId.get(entry.id)?.failureCount ?? 0) + 1;
    if (failureCount < MAX_UPLOAD_ATTEMPT_COUNT && !isPermanentFailure(error)) {
      attemptsByEntryId.set(entry.id, { failureCount, dueTime: clock.now() + computeBackoffMs(failureCount) });
    } else {
      await store.sync.rejectEntry(entry.id, error);
      attemptsByEntryId.delete(entry.id);
    }
  }

  async function uploadPhoto(entry, signal) {
    let photo;
    try {
      photo = await postPhoto(entry, signal);
    } catch (error) {
      // These failures concern the session or the server, not this photo.
      if (signal.aborted || error.status === 401 || error.retryAfterSeconds) throw error;
      await recordFailure(entry, error);
      if (error.status === null) throw error;
      return;
    }
    await store.sync.confirmUpload(photo);
    attemptsByEntryId.delete(entry.id);
    await onPhotoUploaded?.({ id: photo.id, fileKey: entry.fileKey });
  }

  return {
    /** Returns early when a mutation is waiting: records go before photos. */
    async uploadDuePhotos(signal) {
      while (!signal.aborted && !store.sync.hasSendableMutations()) {
        const entry = store.sync.listUploads().find((upload) => getDueTime(upload) <= clock.now());
        if (!entry) return;
        await uploadPhoto(entry, signal);
      }
    },

    async removeObsoleteFiles() {
      const fileKeys = store.sync.listObsoleteFileKeys();
      if (fileKeys.length === 0) return;
      for (const fileKey of fileKeys) await files.remove(fileKey);
      await store.sync.forgetFileKeys(fileKeys);
    },

    /** Returns the epoch milliseconds of the next attempt, or Infinity when no photo waits. */
    getNextDueTime: () => store.sync.listUploads().reduce((time, entry) => Math.min(time, getDueTime(entry)), Infinity),

    skipBackoff() {
      for (const attempt of attemptsByEntryId.values()) attempt.dueTime = 0;
    },
  };
}
