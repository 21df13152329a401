import { createRuleError } from '../errors.js';
import { EMPTY_SUMMARIES, listReferencedIds, OUTGOING_REFERENCES } from '../records/references.js';
import { assignDerivedValues, assignInheritedValues, detachId } from './propagation.js';

function createInitialValues({ type, recordId, editedAt }, actor) {
  const { shape } = type.recordSchema;
  const values = { id: recordId, authorId: actor.memberId ?? null };
  if (shape.orgId) values.orgId = actor.orgId;
  if (shape.createdAt) values.createdAt = editedAt;
  if (shape.summary) values.summary = EMPTY_SUMMARIES[type.name];
  return values;
}

/** A queued write loses an optional reference to a record that was deleted meanwhile, as it would have by cascade. */
function resolveReferences(type, draft, { records, source }) {
  for (const { recordType, property, onDelete } of OUTGOING_REFERENCES[type.name]) {
    for (const id of listReferencedIds(draft[property])) {
      if (records.getRecord(recordType, id)) continue;
      const isDeleted = source === 'replay' || (source === 'sync' && records.isDeleted(recordType, id));
      if (!isDeleted) records.requireRecord(recordType, id, property);
      if (onDelete !== 'setNull' && onDelete !== 'remove') {
        throw createRuleError('parent_deleted', property, `${property} refers to a deleted ${recordType}`, {
          recordType,
          recordId: id,
        });
      }
      draft[property] = detachId(draft[property], id);
    }
  }
}

function checkRecord(type, record, context) {
  const property = context.previous && type.immutableProperties.find((name) => record[name] !== context.previous[name]);
  if (property)
    throw createRuleError('immutable_property', property, `${property} of a ${type.name} cannot be changed`);
  type.check?.(record, context);
}

/** Returns the complete record that a create or update results in, or throws a RuleError. Writes nothing. */
export function buildRecord(mutation, context) {
  const { type, values, mutationId, editedAt } = mutation;
  const { records, previous, actor, source } = context;
  const draft = Object.assign(previous ? { ...previous } : createInitialValues(mutation, actor), values);
  draft.version = mutationId;
  draft.editedAt = editedAt;
  draft.editorId = actor.memberId ?? null;

  assignInheritedValues(records, type, draft);
  resolveReferences(type, draft, context);
  Object.assign(draft, type.prepare?.(draft, context));
  assignDerivedValues(records, type, draft);
  if (source !== 'replay') checkRecord(type, draft, context);
  return draft;
}
