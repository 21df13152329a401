// The write engine holds in memory every record that a deletion cascades to. So a batch that deletes a farm or plot is
// applied in stages, all in the caller's transaction, and each stage deletes a bounded number of fields.
import { randomUUID } from 'node:crypto';

import { deleteRecord, stampMutations } from '@zafral/domain/mutations/changes.js';
import { mutationSchema } from '@zafral/domain/mutations/parseMutation.js';
import { canWrite } from '@zafral/domain/records/permissions.js';

import { MAX_PAGE_BYTES } from './listRecords.js';

export const FIELDS_PER_STAGE = 50;
const LAND_TYPE_NAMES = ['farm', 'plot'];

/** Returns the parsed `mutation` when it deletes a farm or plot and will apply: no rule refuses that. */
function parseLandDeletion(mutation, actor) {
  if (mutation?.operation !== 'delete' || !LAND_TYPE_NAMES.includes(mutation.recordType)) return undefined;
  return canWrite(actor, mutation.recordType, 'delete') ? mutationSchema.safeParse(mutation).data : undefined;
}

/** Yields stages that delete the fields of a farm or plot. */
async function* iterateCascadeStages(records, { actor, now }, { recordType, recordId }) {
  const query = { where: { [`${recordType}Id`]: recordId }, maxRows: FIELDS_PER_STAGE, maxBytes: MAX_PAGE_BYTES };
  for (;;) {
    const rows = await records.listRows(actor.orgId, 'field', query);
    if (rows.length === 0) return;
    const changes = rows.map(({ id }) => deleteRecord('field', id));
    yield { mutations: stampMutations(changes, { now, generateId: randomUUID }), source: 'system', isCascade: true };
  }
}

/** Each stage must be stored before the next is requested. */
async function* iterateStages(records, batch) {
  let mutations = [];
  for (const mutation of batch.mutations) {
    const deletion = parseLandDeletion(mutation, batch.actor);
    if (deletion) {
      yield { mutations };
      mutations = [];
      yield* iterateCascadeStages(records, batch, deletion);
    }
    mutations.push(mutation);
  }
  yield { mutations };
}

/**
 * Calls `applyStage(records, batch, lastChangeNumber)` for each stage of `batch`, and returns their outcomes as one. With
 * several stages, the `previous` of a deletion has only `storageKey`.
 */
export async function applyInStages(records, batch, lastChangeNumber, applyStage) {
  if (!batch.mutations.some((mutation) => parseLandDeletion(mutation, batch.actor))) {
    return applyStage(records, batch, lastChangeNumber);
  }
  const [results, writes, deletions] = [[], new Map(), new Map()];
  let changeNumber = lastChangeNumber;
  for await (const { isCascade, ...stage } of iterateStages(records, batch)) {
    const outcome = await applyStage(records, { ...batch, ...stage }, changeNumber);
    changeNumber = outcome.changeNumber;
    if (!isCascade) results.push(...outcome.results);
    for (const write of outcome.writes) {
      const key = `${write.recordType}/${write.record.id}`;
      writes.set(key, { ...(writes.get(key) ?? write), record: write.record });
      deletions.delete(key);
    }
    for (const { recordType, recordId, previous } of outcome.deletions) {
      const key = `${recordType}/${recordId}`;
      const storageKey = previous?.storageKey;
      deletions.set(key, { recordType, recordId, previous: storageKey && { storageKey } });
      writes.delete(key);
    }
  }
  for (const [index, result] of results.entries()) {
    const { recordType, recordId } = mutationSchema.safeParse(batch.mutations[index]).data ?? {};
    const key = `${recordType}/${recordId}`;
    result.record = deletions.has(key) ? null : (writes.get(key)?.record ?? result.record);
  }
  return { results, writes: [...writes.values()], deletions: [...deletions.values()], changeNumber };
}
