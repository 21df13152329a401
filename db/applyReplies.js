import { deriveId } from '@zafral/domain/ids.js';
import { applyRecordPatch } from '@zafral/domain/mutations/patches.js';
import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';
import { markRejected } from './queue/entries.js';
import { settleArrivals, settleResults } from './queue/settleEntries.js';
import { getGenerationNamespace } from './storage/openConfirmedRecords.js';
import { setChange } from './view/createLayer.js';

/** Drops the properties that depend on the date, which would be stale on the device. */
function omitPresentedValues({ presentedShape }, record) {
  if (!record || !presentedShape) return record;
  return Object.fromEntries(Object.entries(record).filter(([property]) => !(property in presentedShape)));
}

/** Returns the final state of each record in a reply: type name to id to record, or to null for a deletion. */
function collectChanges(entries, { results = [], changes = {}, deletions = [] }) {
  const changesByType = new Map();

  function addChange(typeName, id, record) {
    // A newer server can have record types that this release does not.
    const type = RECORD_TYPES[typeName];
    if (type) setChange(changesByType, typeName, id, omitPresentedValues(type, record));
  }

  const mutationsById = new Map(entries.map(({ id, mutation }) => [id, mutation]));
  for (const { mutationId, status, record } of results) {
    const mutation = mutationsById.get(mutationId);
    if (mutation && (record || status !== 'rejected')) addChange(mutation.recordType, mutation.recordId, record);
  }
  for (const [typeName, records] of Object.entries(changes)) {
    for (const record of records) addChange(typeName, record.id, record);
  }
  for (const { recordType, recordId } of deletions) {
    const isRecreated = RECORD_TYPES[recordType]?.isRecreatable && changesByType.get(recordType)?.get(recordId);
    if (!isRecreated) addChange(recordType, recordId, null);
  }
  return changesByType;
}

function addPatchedRecords(changesByType, confirmed, patches = {}) {
  for (const [typeName, typePatches] of Object.entries(patches)) {
    for (const patch of RECORD_TYPES[typeName] ? typePatches : []) {
      const base = confirmed.getTable(typeName).getRecord(patch.id);
      // The retry repeats applied mutations, and so gets whole records.
      if (!base) throw new Error(`The reply patches ${typeName} ${patch.id}, which the store does not hold`);
      setChange(changesByType, typeName, patch.id, applyRecordPatch(base, patch));
    }
  }
}

/**
 * A repeated result can name a conflict that was deleted since, or that is on a later page and can be deleted before
 * that page is read. The entry then holds the device's only copy of its values.
 */
function clearMissingConflict(result, changesByType, { confirmed, hasMore }) {
  if (result.status !== 'superseded' || !result.hasConflict) return result;
  const conflictId = deriveId('conflict', result.mutationId);
  const arrival = changesByType.get('conflict')?.get(conflictId);
  const isPending = hasMore && !arrival && !confirmed.getTable('conflict').getRecord(conflictId);
  return { ...result, hasConflict: arrival !== null && !isPending };
}

/** A download that starts again lists no earlier deletions, so what an interrupted first page left must go. */
async function removeUncommittedRecords(replica) {
  const removedCount = await replica.documents.removeByPrefix(getGenerationNamespace(replica.manifest.generation));
  if (removedCount > 0) await replica.reopenConfirmed();
}

/** Stores a `/sync` reply: its records, the settled queue and the cursor. */
export async function applyReply(replica, reply) {
  if (replica.manifest.cursor === null) await removeUncommittedRecords(replica);
  const { confirmed, queue, manifest, clock, generateId } = replica;
  const changesByType = collectChanges(queue.entries, reply);
  addPatchedRecords(changesByType, confirmed, reply.patches);
  const { cursor, hasMore } = reply;
  const results = reply.results.map((result) => clearMissingConflict(result, changesByType, { confirmed, hasMore }));
  await replica.writeConfirmed({
    changesByType,
    entries: settleArrivals(settleResults(queue.entries, results, generateId), changesByType),
    manifestChanges: { cursor, hasMore, ...(!hasMore && { isDownloading: false, lastSyncedAt: clock.now() }) },
    // A query finds its partitions through parent records, which can arrive in another page than their children.
    affectsAllTypes: manifest.hasMore && !hasMore,
  });
}

export async function confirmUpload(replica, photo) {
  const { entries } = replica.queue;
  const changesByType = collectChanges(entries, { changes: { photo: [photo] } });
  await replica.writeConfirmed({ changesByType, entries: settleArrivals(entries, changesByType) });
}

export async function rejectEntry(replica, entryId, error) {
  const entries = replica.queue.entries.map((entry) => (entry.id === entryId ? markRejected(entry, error) : entry));
  await replica.writeQueue(replica.planQueue(entries));
}

export function forgetFileKeys(replica, fileKeys) {
  const obsoleteFileKeys = replica.manifest.obsoleteFileKeys.filter((fileKey) => !fileKeys.includes(fileKey));
  return replica.writeManifest({ obsoleteFileKeys });
}
