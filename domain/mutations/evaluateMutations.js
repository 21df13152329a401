import isEqual from 'fast-deep-equal';
import { catchRuleError } from '../errors.js';
import { RECORD_TYPES } from '../records/recordTypes.js';
import { listReferencedIds, OUTGOING_REFERENCES } from '../records/references.js';
import { applyMutation } from './applyMutation.js';
import { findAlertsWithoutCause, findConflictsWithoutRecord } from './obsoleteRecords.js';
import { parseMutation } from './parseMutation.js';
import { createWorkingSet } from './workingSet.js';

/** Requests what nearly every mutation reads, so that a typical batch is applied in one pass. */
function requestDirectReads({ type, operation, recordId, values }, records) {
  records.getRecord(type.name, recordId);
  if (operation === 'create') records.isDeleted(type.name, recordId);
  if (operation === 'delete' || !values) return;
  type.requestReads?.(values, records);
  for (const { recordType, property } of OUTGOING_REFERENCES[type.name]) {
    for (const id of listReferencedIds(values[property])) records.getRecord(recordType, id);
  }
}

async function repeatUntilLoaded(records, runPass) {
  let result;
  do result = runPass();
  while (await records.loadMissingRecords());
  return result;
}

function collectChanges(records) {
  const writes = [];
  const deletions = [];
  for (const recordType of Object.keys(RECORD_TYPES)) {
    for (const { id, record, previous } of records.listChanges(recordType)) {
      if (!record) deletions.push({ recordType, recordId: id, previous });
      else if (!isEqual(record, previous)) writes.push({ recordType, record, previous });
    }
  }
  return { writes, deletions };
}

/**
 * Applies `mutations` in order, in memory, and returns what storage must write. The server and the device both use it.
 *
 * `source` is 'sync', 'rest', 'import', 'form' (a save on the device), 'replay' (the device lays its queue over the
 * confirmed records, without checks) or 'system' (no role check; server-only properties are writable).
 * `loadRecords(typeName, filters)` resolves to the stored records that match any of `filters`, which all have the same
 * properties. The server's is also asked for the type 'tombstone', and returns `{recordType, id}` for each deleted one.
 *
 * Each result has `record`, as it stands after the batch, and `appliedRecord`, as that mutation left it. `writes` and
 * `deletions` list each record once, parents first; `previous` is undefined when storage does not have it.
 */
export async function evaluateMutations({ mutations, actor, source, now, loadRecords }) {
  const isOnDevice = source === 'form' || source === 'replay';
  const records = createWorkingSet((typeName, filters) =>
    isOnDevice && typeName === 'tombstone' ? [] : loadRecords(typeName, filters),
  );
  const batch = { records, actor, source, now, isOnDevice };

  const parsedMutations = mutations.map((mutation) => parseMutation(mutation, source));
  for (const mutation of parsedMutations) if (!mutation.error) requestDirectReads(mutation, records);
  await records.loadMissingRecords();

  const outcomes = await repeatUntilLoaded(records, () => {
    records.discardChanges();
    return parsedMutations.map((mutation) =>
      mutation.error ? mutation : catchRuleError(() => applyMutation(mutation, batch)),
    );
  });

  const [alerts, conflicts] = await repeatUntilLoaded(records, () => [
    findAlertsWithoutCause(batch),
    findConflictsWithoutRecord(batch),
  ]);
  for (const alert of alerts) records.putRecord('alert', { ...alert, state: 'resolved' });
  for (const { id } of conflicts) records.removeRecord('conflict', id);

  const results = outcomes.map(({ status = 'rejected', hasConflict = false, error, appliedRecord }, index) => {
    const { type, recordId } = parsedMutations[index];
    const record = (type && records.getRecord(type.name, recordId)) ?? null;
    return {
      mutationId: mutations[index]?.mutationId ?? null,
      status,
      hasConflict,
      error: error?.toJSON() ?? null,
      record,
      appliedRecord,
    };
  });
  return { results, ...collectChanges(records) };
}
