import { indexBy } from '@zafral/domain/collections.js';
import { deriveId } from '@zafral/domain/ids.js';
import { pickWritableValues } from '@zafral/domain/mutations/changes.js';
import { getRecordType } from '@zafral/domain/records/recordTypes.js';
import isDeepEqual from 'fast-deep-equal';
import { findRecordEntries, requeueEntry } from './editQueue.js';
import { createEntry, findMissingReference, getEntryKey, isCreate, isDelete, markRejected } from './entries.js';

/** True when the values of a superseded mutation exist nowhere else. The loser of an edit gets a conflict record. */
export function losesValues(entry, { record, hasConflict }) {
  if (isDelete(entry) || entry.isRecovery) return false;
  const { recordType, record: values } = entry.mutation;
  if (isCreate(entry) && getRecordType(recordType).isRedundantCreate?.(values, record)) return false;
  if (!record) return true;
  return !hasConflict && !isDeepEqual(values, pickWritableValues(recordType, record));
}

/** Returns the entry that stays in the queue after `result`, or null. */
function settleEntry(entry, result) {
  if (result.status === 'rejected') {
    return isDelete(entry) && result.error.code === 'not_found' ? null : markRejected(entry, result.error);
  }
  return result.status === 'superseded' && losesValues(entry, result) ? { ...entry, status: 'superseded' } : null;
}

/** Returns the queue after the `results` of a sync reply. */
export function settleResults(entries, results, generateId) {
  const resultsById = indexBy(results, (result) => result.mutationId);
  const rejectedByKey = new Map();
  const supersededByKey = new Map();
  const obsoleteIds = new Set();
  const settledEntries = [];

  for (const entry of entries) {
    const key = getEntryKey(entry);
    const result = resultsById.get(entry.id);
    const earlierRejection = result && rejectedByKey.get(key);
    let settledEntry = result ? settleEntry(entry, result) : entry;

    if (earlierRejection && (result.status === 'applied' || result.hasConflict)) {
      // A mutation carries the whole record, so this one replaces the rejected ones before it.
      for (const { id } of findRecordEntries(settledEntries, earlierRejection.id)) obsoleteIds.add(id);
      rejectedByKey.delete(key);
    } else if (earlierRejection) {
      // It is merged with the rejected one below. The id is new because the server can remember this one.
      settledEntry = createEntry({ ...entry.mutation, mutationId: generateId() }, entry);
    } else if (result && settledEntry?.status === 'rejected') {
      rejectedByKey.set(key, settledEntry);
    }

    // Only the last values of a record deserve a notice, and none once the user has deleted it too.
    const isSuperseded = settledEntry?.status === 'superseded';
    if (supersededByKey.has(key) && (isSuperseded || (result && isDelete(entry)))) {
      obsoleteIds.add(supersededByKey.get(key).id);
    }
    if (isSuperseded) supersededByKey.set(key, settledEntry);
    if (settledEntry) settledEntries.push(settledEntry);
  }

  const remainingEntries = settledEntries.filter(({ id }) => !obsoleteIds.has(id));
  const unsettledEntries = remainingEntries.filter(({ status }) => status !== 'superseded');
  const lastIdsByKey = new Map(unsettledEntries.map((entry) => [getEntryKey(entry), entry.id]));
  const correctedIds = [...rejectedByKey]
    .filter(([key, { id }]) => lastIdsByKey.get(key) !== id)
    .map(([, { id }]) => id);
  return correctedIds.reduce(requeueEntry, remainingEntries);
}

/**
 * Returns the queue after records arrived from the server. An upload whose photo arrived is complete, and the edits of
 * that photo take the server's version as their base. A rejection for a missing record that arrived is tried again.
 * A superseded edit gives way to its conflict.
 */
export function settleArrivals(entries, changesByType) {
  const getArrival = ({ recordType, recordId }) => changesByType.get(recordType)?.get(recordId);
  const completedUploads = entries.filter((entry) => entry.fileKey && getArrival(entry.mutation));
  const versionsByUploadId = new Map(completedUploads.map(({ id, mutation }) => [id, getArrival(mutation).version]));
  const hasConflictArrived = ({ id, status }) =>
    status === 'superseded' && changesByType.get('conflict')?.get(deriveId('conflict', id));

  const remainingEntries = entries
    .filter((entry) => !versionsByUploadId.has(entry.id) && !hasConflictArrived(entry))
    .map((entry) => {
      const baseVersion = versionsByUploadId.get(entry.mutation.baseVersion);
      return baseVersion ? { ...entry, mutation: { ...entry.mutation, baseVersion } } : entry;
    });
  return remainingEntries
    .filter((entry) => entry.error && getArrival(findMissingReference(entry) ?? {}))
    .map(({ id }) => id)
    .reduce(requeueEntry, remainingEntries);
}
