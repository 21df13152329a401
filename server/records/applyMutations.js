import { evaluateMutations } from '@zafral/domain/mutations/evaluateMutations.js';

import { HttpError } from '../http/HttpError.js';
import { listDeletedStorageKeys } from '../photos/sweepMedia.js';
import { applyInStages } from './applyInStages.js';
import { separateRepeatedMutations } from './repeatedMutations.js';

const NEW_ORGANIZATION_STATE = { changeNumber: 0 };

/** An organisation has no `syncState` when it was deleted after the request's token was checked. */
export function requireSyncState(syncState) {
  if (!syncState) throw new HttpError('unauthorized');
  return syncState;
}

/** Locks the organisation until the transaction ends, and returns its `{syncEpoch, changeNumber}`. */
export const lockSyncState = async ({ records }, orgId) => requireSyncState(await records.lockOrganization(orgId));

/**
 * `lockSyncState` for a member's request. It checks that the member still exists: a write that waited behind the
 * deletion of its author's account would leave personal data behind.
 */
export async function lockAsMember(repositories, { orgId, memberId }) {
  const syncState = await lockSyncState(repositories, orgId);
  if (!(await repositories.records.getRecord(orgId, 'member', memberId))) throw new HttpError('unauthorized');
  return syncState;
}

const isOrganizationCreation = ({ source, mutations: [first] }) =>
  source === 'system' && first?.recordType === 'organization' && first.operation === 'create';

async function applyStage(records, { actor, mutations, source, now }, lastChangeNumber) {
  const loadRecords = (typeName, filters) => records.findRecords(actor.orgId, typeName, filters);
  const { results, writes, deletions } = await evaluateMutations({ mutations, actor, source, now, loadRecords });
  const acceptedResults = results.filter(({ status }) => status !== 'rejected');
  if (acceptedResults.length === 0) return { results, writes, deletions, changeNumber: lastChangeNumber };

  // Only a device sends a mutationId twice: every other source generates its own.
  const appliedMutations = source === 'sync' ? acceptedResults : [];
  const changeNumber = await records.saveChanges(actor.orgId, {
    writes,
    deletions,
    appliedMutations,
    lastChangeNumber,
  });
  const storageKeys = listDeletedStorageKeys(deletions);
  if (storageKeys.length > 0) await records.queueMediaDeletions(storageKeys, now);
  return { results, writes, deletions, changeNumber };
}

/**
 * The one write path. Call it inside `runTransaction`, and `sweepDeletedMedia` after the commit.
 *
 * `batch` is `{actor, mutations, source, now}` as for `evaluateMutations`, plus `syncState` when the caller has already
 * taken the lock. Returns `{results, writes, deletions, changeNumber}`.
 */
export async function applyMutations(repositories, batch) {
  const { actor, mutations, source } = batch;
  const { changeNumber } = isOrganizationCreation(batch)
    ? NEW_ORGANIZATION_STATE
    : (batch.syncState ?? (await lockSyncState(repositories, actor.orgId)));
  if (source !== 'sync') return applyInStages(repositories.records, batch, changeNumber, applyStage);

  const { newMutations, mergeResults } = await separateRepeatedMutations(repositories.records, actor.orgId, mutations);
  const outcome = await applyInStages(
    repositories.records,
    { ...batch, mutations: newMutations },
    changeNumber,
    applyStage,
  );
  return { ...outcome, results: await mergeResults(outcome.results) };
}
