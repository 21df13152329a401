import isEqual from 'fast-deep-equal';
import { ERASED_POSITIONS } from '../accounts/erasure.js';
import { extendObject } from '../collections.js';
import { createRuleError } from '../errors.js';
import { deriveId } from '../ids.js';
import { canWrite } from '../records/permissions.js';
import { INCOMING_REFERENCES } from '../records/references.js';
import { buildRecord } from './buildRecord.js';
import { pickWritableValues } from './changes.js';
import { eraseRecord, writeRecord } from './propagation.js';

const APPLIED = { status: 'applied' };
const SUPERSEDED = { status: 'superseded' };

function checkPermission({ type, operation }, current, { actor, source }) {
  if (source === 'system' || source === 'replay' || canWrite(actor, type.name, operation, current)) return;
  throw createRuleError('forbidden', '', `The role ${actor.role} may not ${operation} this ${type.name}`);
}

function applyCreation(mutation, current, batch) {
  const { type, recordId } = mutation;
  checkPermission(mutation, undefined, batch);
  if (mutation.valuesError) throw mutation.valuesError;
  if (current || (!type.isRecreatable && batch.records.isDeleted(type.name, recordId))) {
    if (batch.source === 'rest') throw createRuleError('id_in_use', 'id', `The id ${recordId} is in use`);
    return SUPERSEDED;
  }
  const appliedRecord = buildRecord(mutation, extendObject(batch, { previous: undefined, hasConflict: false }));
  writeRecord(batch.records, type, appliedRecord, undefined);
  return { status: 'applied', appliedRecord };
}

function retainLosingValues({ type, recordId, mutationId }, loser, winner, records) {
  const losingValues = pickWritableValues(type.name, loser);
  if (!loser.editorId || isEqual(losingValues, pickWritableValues(type.name, winner))) return;
  const id = deriveId('conflict', mutationId);
  // Storage inserts a write that has no `previous`, so every written id must be looked up.
  records.getRecord('conflict', id);
  records.putRecord('conflict', {
    id,
    version: mutationId,
    editedAt: loser.editedAt,
    authorId: loser.editorId,
    editorId: loser.editorId,
    recordType: type.name,
    recordId,
    losingRecord: { id: recordId, ...losingValues },
  });
}

function applyUpdate(mutation, current, batch) {
  const { records, source, actor } = batch;
  const hasConflict = source === 'sync' && mutation.baseVersion !== current.version;
  if (hasConflict && mutation.editedAt < current.editedAt) {
    retainLosingValues(
      mutation,
      { ...mutation.values, editedAt: mutation.editedAt, editorId: actor.memberId },
      current,
      records,
    );
    return { status: 'superseded', hasConflict };
  }
  const appliedRecord = buildRecord(mutation, extendObject(batch, { previous: current, hasConflict }));
  if (hasConflict) retainLosingValues(mutation, current, appliedRecord, records);
  writeRecord(records, mutation.type, appliedRecord, current);
  return { status: 'applied', hasConflict, appliedRecord };
}

/** An edit that was queued before the author deleted their account must not bring their position back. */
function omitErasedPosition(mutation, current) {
  if (current.authorId !== null) return mutation;
  return { ...mutation, values: { ...mutation.values, ...ERASED_POSITIONS[mutation.type.name] } };
}

function checkDeletion(type, record, batch) {
  type.checkDeletion?.(record, batch);
  for (const { referrerType, property, onDelete, blocksDeletion } of INCOMING_REFERENCES[type.name]) {
    if (onDelete !== 'restrict' && !blocksDeletion) continue;
    if (batch.records.listRecords(referrerType.name, { [property]: record.id }).length > 0) {
      const message = `The ${type.name} cannot be deleted while a ${referrerType.name} refers to it`;
      throw createRuleError('record_in_use', '', message, { recordType: referrerType.name });
    }
  }
}

/** Applies one parsed mutation to `batch.records`. A RuleError is thrown before anything is written. */
export function applyMutation(mutation, batch) {
  const { type, operation, recordId } = mutation;
  const { records, source, isOnDevice } = batch;
  const current = records.getRecord(type.name, recordId);
  if (operation === 'create') return applyCreation(mutation, current, batch);

  if (!current) {
    const isDeleted = source === 'replay' || (source === 'sync' && records.isDeleted(type.name, recordId));
    if (isDeleted) return operation === 'delete' ? APPLIED : SUPERSEDED;
    throw createRuleError('not_found', '', `No ${type.name} has the id ${recordId}`);
  }
  checkPermission(mutation, current, batch);
  if (mutation.valuesError) throw mutation.valuesError;
  if (operation === 'update') return applyUpdate(omitErasedPosition(mutation, current), current, batch);

  if (source !== 'replay') checkDeletion(type, current, batch);
  eraseRecord(records, type, current, isOnDevice);
  return APPLIED;
}
