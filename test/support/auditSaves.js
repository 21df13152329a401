// Checks the ledgers of devices against the database. No reply of the server is taken as evidence.
import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { getOrCreate } from '@zafral/domain/collections.js';
import { deriveId } from '@zafral/domain/ids.js';
import { getRecordType } from '@zafral/domain/records/recordTypes.js';
import { getEntryKey, getRecordKey, isCreate, isDelete, listEntryReferences } from '../../db/queue/entries.js';

const MAX_REPORTED_COUNT = 5;
// Rules move these without a mutation: progress starts a task, and an alert resolves with its cause.
const RULE_DRIVEN_PROPERTIES = { task: 'status', alert: 'state' };

/** Numbers the accepted mutations of a throwaway database. The organisation's lock makes that their commit order. */
export const recordMutationOrder = (pool) => pool.query('ALTER TABLE applied_mutations ADD COLUMN sequence bigserial');

/** Compares the values of `mutation` with `values`, except those that a rule or a cascade can change. */
function hasSameValues({ recordType, record }, values) {
  const { writableProperties, references } = getRecordType(recordType);
  if (recordType === 'calendarItem' && values?.state === 'accepted') return true;
  return writableProperties.every(
    (property) =>
      property === RULE_DRIVEN_PROPERTIES[recordType] ||
      ['setNull', 'remove'].includes(references[property]?.onDelete) ||
      isDeepStrictEqual(record[property], values?.[property]),
  );
}

async function readEvidence(pool, orgId, recordsByType) {
  const readRows = async (statement) => (await pool.query(statement, [orgId])).rows;
  const tombstones = await readRows('SELECT record_type, id FROM tombstones WHERE org_id = $1');
  return {
    acceptedRows: await readRows('SELECT * FROM applied_mutations WHERE org_id = $1 ORDER BY sequence'),
    deletedKeys: new Set(tombstones.map((row) => getRecordKey(row.record_type, row.id))),
    recordsByKey: new Map(
      Object.entries(recordsByType).flatMap(([typeName, records]) =>
        records.map((record) => [getRecordKey(typeName, record.id), record]),
      ),
    ),
  };
}

/** Returns how a save that the database does not hold as applied ended, or null when it vanished. */
function classifyUnapplied({ entry, removal, shownConflictIds }, { isSuperseded, winningValues, isStored }) {
  const { mutation } = entry;
  if (!removal) return null;
  if (shownConflictIds.has(deriveId('conflict', entry.id))) return 'superseded';
  if (removal.isByUser && removal.shownStatus) return removal.shownStatus;
  if (removal.isReplaced) return 'replaced';
  // The user deleted the photo, or its inspection, before the upload.
  if (removal.isByUser) return mutation.recordType === 'photo' ? 'replaced' : null;
  if (isDelete(entry)) return isStored ? null : 'redundant';
  const { isRedundantCreate } = getRecordType(mutation.recordType);
  const isRedundant =
    hasSameValues(mutation, winningValues) || (isCreate(entry) && isRedundantCreate?.(mutation.record, winningValues));
  return isSuperseded && isRedundant ? 'redundant' : null;
}

/** Returns what is wrong with the stored record, given the last applied `entry` of it, or null. */
function findRecordDefect(entry, { recordsByKey }) {
  const record = recordsByKey.get(getEntryKey(entry));
  if (isDelete(entry)) return record ? 'the deleted record exists' : null;
  // The alert job edits alerts too, and a user's mutation does not name their parents.
  if (entry.mutation.recordType === 'alert') return null;
  if (!record) {
    const isParentDeleted = listEntryReferences(entry, 'cascade').some((key) => !recordsByKey.has(key));
    return isParentDeleted ? null : 'the record is missing';
  }
  if (!entry.fileKey && record.version !== entry.id) return `the record has version ${record.version}`;
  return hasSameValues(entry.mutation, record) ? null : `the record has other values: ${JSON.stringify(record)}`;
}

/** True when the author of the applied save `loser` was not told that the concurrent edit `winner` overwrote it. */
function isOverwrittenSilently(loser, winner, { deletedKeys }) {
  const { operation, baseVersion } = winner.entry.mutation;
  if (operation !== 'update' || loser.entry.fileKey || baseVersion === loser.entry.id) return false;
  const conflictId = deriveId('conflict', winner.entry.id);
  if (loser.shownConflictIds.has(conflictId) || deletedKeys.has(getEntryKey(winner.entry))) return false;
  return !hasSameValues(winner.entry.mutation, loser.values);
}

/**
 * Asserts that each save in the ledgers of `devices`, whose queues are empty, has an outcome; that each record of
 * `recordsByType` is what its last applied mutation wrote; and that no other record exists than those saved and
 * `initialRecords`. Resolves to the number of confirmed saves by outcome.
 */
export async function auditSaves(pool, { devices, initialRecords, recordsByType }) {
  const evidence = await readEvidence(pool, devices[0].session.member.orgId, recordsByType);
  const { acceptedRows, deletedKeys, recordsByKey } = evidence;
  const initialRecordsById = new Map(
    Object.values(initialRecords).flatMap((records) => records.map((record) => [record.id, record])),
  );
  const unauditedSaves = new Map(devices.flatMap(({ ledger }) => [...ledger.getSaves()]));
  const lastAppliedByKey = new Map();
  const outcomeCounts = { applied: 0, superseded: 0, rejected: 0, replaced: 0, redundant: 0 };
  const examplesByDefect = new Map();
  const addDefect = (defect, example) => getOrCreate(examplesByDefect, defect, () => []).push(example);

  function auditSave(save, status) {
    const { entry, removal } = save;
    const key = getEntryKey(entry);
    const lastApplied = lastAppliedByKey.get(key);
    const winningValues = lastApplied ? lastApplied.values : initialRecordsById.get(entry.mutation.recordId);
    const context = { isSuperseded: status === 'superseded', winningValues, isStored: recordsByKey.has(key) };
    const outcome = status === 'applied' ? status : classifyUnapplied(save, context);
    unauditedSaves.delete(entry.id);
    if (!outcome) addDefect('the save is lost', { entry, removal, ...context });
    else if (save.isConfirmed) outcomeCounts[outcome] += 1;
    if (status !== 'applied') return;

    if (lastApplied && isOverwrittenSilently(lastApplied, save, evidence)) {
      addDefect('the save is overwritten with no notice', { entry: lastApplied.entry, winner: entry });
    }
    const isIgnored = winningValues?.state === 'accepted' && entry.mutation.operation === 'update';
    lastAppliedByKey.set(key, { ...save, values: isIgnored ? winningValues : entry.mutation.record });
  }

  for (const save of unauditedSaves.values()) {
    const key = getEntryKey(save.entry);
    if (save.entry.fileKey && (recordsByKey.has(key) || deletedKeys.has(key))) auditSave(save, 'applied');
  }
  // Creating a record again removes its tombstone.
  const writtenKeys = new Set();
  for (const { id, status } of acceptedRows) {
    const entry = status === 'applied' && unauditedSaves.get(id)?.entry;
    if (entry && isCreate(entry) && writtenKeys.has(getEntryKey(entry))) deletedKeys.add(getEntryKey(entry));
    if (entry) writtenKeys.add(getEntryKey(entry));
  }
  for (const row of acceptedRows) {
    if (unauditedSaves.has(row.id)) auditSave(unauditedSaves.get(row.id), row.status);
    else addDefect('no device queued the mutation', row);
  }
  for (const save of unauditedSaves.values()) auditSave(save, null);

  for (const { entry } of lastAppliedByKey.values()) {
    const reason = findRecordDefect(entry, evidence);
    if (reason) addDefect('the applied mutation is not stored', { reason, entry });
  }
  for (const [key, record] of recordsByKey) {
    const isKnown = lastAppliedByKey.has(key) || initialRecordsById.has(record.id) || /^(alert|conflict)\//.test(key);
    if (!isKnown) addDefect('no user saved the record', record);
  }

  const reports = [...examplesByDefect].flatMap(([defect, examples]) => [
    `${examples.length} times, ${defect}:`,
    ...examples.slice(0, MAX_REPORTED_COUNT).map((example) => JSON.stringify(example)),
  ]);
  assert.ok(reports.length === 0, reports.join('\n'));
  return outcomeCounts;
}
