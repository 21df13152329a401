// The ways out of rejected, superseded and conflicting work. Each takes the replica and runs under its lock.
import { createRuleError } from '@zafral/domain/errors.js';
import { deleteRecord, pickWritableValues, updateRecord } from '@zafral/domain/mutations/changes.js';
import { getRecordType } from '@zafral/domain/records/recordTypes.js';
import { discardEntry as removeEntry, findRecordEntries, requeueEntry } from './queue/editQueue.js';
import { createEntry, getEntryKey, getRecordKey } from './queue/entries.js';
import { saveChanges } from './saveChanges.js';

const writeEntries = (replica, entries) => replica.writeQueue(replica.planQueue(entries));

const findRecord = async (replica, typeName, id) => (await replica.view.queryRecords(typeName, { where: { id } }))[0];

/** The values are stored ones, baselines included, so they bypass the conversion of form input. */
const overwriteRecord = (typeName, current, values) => ({
  ...updateRecord(typeName, current, {}),
  record: pickWritableValues(typeName, values),
});

export const retryEntry = (replica, entryId) => writeEntries(replica, requeueEntry(replica.queue.entries, entryId));

export const discardEntry = (replica, entryId) => writeEntries(replica, removeEntry(replica.queue.entries, entryId));

/** Retries the rejected entry that holds a record, such as the failed upload of a photo. */
export async function retryRecord(replica, typeName, id) {
  const { entries, rootIds } = replica.queue;
  const heldEntry = entries.find((entry) => rootIds.has(entry.id) && getEntryKey(entry) === getRecordKey(typeName, id));
  if (heldEntry) await retryEntry(replica, rootIds.get(heldEntry.id));
}

/** Queues a rejected entry again with the references in `changedValues`, after the rest of the queue. */
export async function moveEntry(replica, entryId, changedValues) {
  const { entries } = replica.queue;
  const mutation = findRecordEntries(entries, entryId).at(-1)?.mutation;
  if (!mutation) return;
  const record = { ...mutation.record, ...changedValues };
  const movedEntry = createEntry({ ...mutation, mutationId: replica.generateId(), record });
  await writeEntries(replica, requeueEntry([...entries, movedEntry], entryId));
}

/** Saves the values of a superseded entry over the record, or as a new record when that one is deleted. */
export async function restoreEntry(replica, entryId, changedValues) {
  const entry = replica.queue.superseded.find(({ id }) => id === entryId);
  if (!entry) return;
  const { recordType, recordId } = entry.mutation;
  const record = { ...entry.mutation.record, ...changedValues };
  const { getId, isRecreatable } = getRecordType(recordType);
  const current = await findRecord(replica, recordType, recordId);
  const newId = getId?.(record) ?? (isRecreatable ? recordId : undefined);
  const change = current
    ? overwriteRecord(recordType, current, record)
    : { recordType, operation: 'create', recordId: newId, record };
  await saveChanges(replica, [change], { resolvedEntryId: entryId });
}

/** Saves the losing values of a conflict record over the winning ones, and dismisses the conflict. */
export async function restoreConflict(replica, { id, recordType, recordId, losingRecord }) {
  const current = await findRecord(replica, recordType, recordId);
  if (!current) throw createRuleError('not_found', '', `No ${recordType} has the id ${recordId}`);
  await saveChanges(replica, [overwriteRecord(recordType, current, losingRecord), deleteRecord('conflict', id)]);
}
