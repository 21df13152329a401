import { randomUUID } from 'node:crypto';

import { stampMutations } from '@zafral/domain/mutations/changes.js';
import { evaluateMutations } from '@zafral/domain/mutations/evaluateMutations.js';
import { UNRESOLVED_ALERT_STATES } from '@zafral/domain/records/enums.js';
import { compareValues } from '@zafral/domain/text.js';

import { applyMutations, lockAsMember } from '../records/applyMutations.js';
import { requireRecord } from '../records/requireRecord.js';
import { createRecordBuffer } from './createRecordBuffer.js';

/** A dry run takes no lock, and discards its writes where an import stores them. */
async function openStorage(repositories, actor, isDryRun) {
  const { records } = repositories;
  if (!isDryRun) return { storage: records, syncState: await lockAsMember(repositories, actor) };
  const { findRecords, getSyncState } = records;
  const saveChanges = async (_orgId, { lastChangeNumber }) => lastChangeNumber;
  return { storage: { findRecords, getSyncState, saveChanges }, syncState: { changeNumber: 0 } };
}

/** Returns the land of the farm, and what an importer reads and writes through. */
export async function createImportContext(repositories, { actor, farmId, options }, now) {
  const { storage, syncState } = await openStorage(repositories, actor, options.dryRun);
  const buffer = createRecordBuffer(storage, actor.orgId, syncState);
  const loadRecords = (typeName, filters) => buffer.records.findRecords(actor.orgId, typeName, filters);

  const farm = await requireRecord(buffer, actor, 'farm', farmId);
  const listFarmRecords = async (typeName) =>
    (await loadRecords(typeName, [{ farmId: farm.id }])).sort((first, second) => compareValues(first.id, second.id));
  const [plots, fields] = await Promise.all(['plot', 'field'].map(listFarmRecords));
  // The write engine reads the alerts of each field whose cycle changes. Once cached, they need no query for each batch.
  await loadRecords(
    'alert',
    fields.flatMap(({ id }) => UNRESOLVED_ALERT_STATES.map((state) => ({ fieldId: id, state }))),
  );

  const createRunner = (runBatch) => async (changes) => {
    if (changes.length === 0) return [];
    for (const change of changes) change.recordId ??= buffer.generateId(change.recordType);
    const mutations = stampMutations(changes, { now, generateId: randomUUID });
    return (await runBatch({ actor, mutations, source: 'import', now })).results;
  };
  return {
    farm,
    plots,
    fields,
    now,
    buffer,
    loadRecords,
    listFarmRecords,
    evaluateChanges: createRunner((batch) => evaluateMutations({ ...batch, loadRecords })),
    writeChanges: createRunner((batch) => applyMutations(buffer, { ...batch, syncState })),
  };
}
