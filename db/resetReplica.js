// After the server is restored from a backup, the device downloads into a new generation of storage keys. It keeps the
// stale generations until it has queued the user's own records that the new one lacks.
import { pickWritableValues } from '@zafral/domain/mutations/changes.js';
import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';
import { createEntry, getEntryKey, getRecordKey, isCreate } from './queue/entries.js';
import { getGenerationNamespace, openConfirmedRecords } from './storage/openConfirmedRecords.js';

export const isResetting = ({ manifest }) => manifest.staleGenerations.length > 0;

export function beginReset(replica) {
  const { generation, staleGenerations } = replica.manifest;
  return replica.reopenConfirmed({
    generation: generation + 1,
    staleGenerations: [generation, ...staleGenerations],
    cursor: null,
    isDownloading: true,
  });
}

/** The mutation takes the record's version as its id, so that a queued edit of the record keeps a current base. */
const createRecoveryMutation = (recordType, record) => ({
  mutationId: record.version,
  recordType,
  operation: 'create',
  recordId: record.id,
  record: pickWritableValues(recordType, record),
  editedAt: record.editedAt,
});

async function findRecoveryMutations({ documents, manifest, confirmed, queue, getActor }) {
  const { memberId } = getActor();
  const staleRecordSets = await Promise.all(
    manifest.staleGenerations.map((generation) => openConfirmedRecords(documents, { ...manifest, generation })),
  );
  const queuedCreates = queue.entries.filter((entry) => isCreate(entry) && entry.status !== 'superseded');
  const coveredKeys = new Set(queuedCreates.map(getEntryKey));
  const mutations = [];

  for (const { name: typeName, writers } of Object.values(RECORD_TYPES)) {
    if (writers.create === 'system') continue;
    for (const staleRecords of staleRecordSets) {
      for (const record of await staleRecords.scanRecords(typeName, ({ authorId }) => authorId === memberId)) {
        const key = getRecordKey(typeName, record.id);
        if (coveredKeys.has(key) || (await confirmed.findRecord(typeName, record.id))) continue;
        coveredKeys.add(key);
        mutations.push(createRecoveryMutation(typeName, record));
      }
    }
  }
  return mutations;
}

/** Call after a complete download. The lost records go before the rest of the queue, parents first. */
export async function finishReset(replica) {
  if (!isResetting(replica)) return;
  const { staleGenerations } = replica.manifest;
  const { entries } = replica.queue;
  const mutations = await findRecoveryMutations(replica);
  const firstSequence = (entries[0]?.sequence ?? 0) - mutations.length;
  const recoveryEntries = mutations.map((mutation, index) =>
    createEntry(mutation, { isRecovery: true, sequence: firstSequence + index }),
  );
  await replica.writeQueue(replica.planQueue([...recoveryEntries, ...entries]), { staleGenerations: [] });
  for (const generation of staleGenerations) await replica.documents.removeByPrefix(getGenerationNamespace(generation));
}
