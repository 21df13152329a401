// A change is a mutation without its `mutationId` and `editedAt`. Forms, REST and imports all build them here.
import { extendObject } from '../collections.js';
import { getRecordType } from '../records/recordTypes.js';

/** Returns the properties of `record` that a client may write. */
export function pickWritableValues(typeName, record) {
  const values = {};
  for (const property of getRecordType(typeName).writableProperties) values[property] = record[property];
  return values;
}

function convertInput(typeName, values, current) {
  const definedValues = {};
  for (const property in values) if (values[property] !== undefined) definedValues[property] = values[property];
  return getRecordType(typeName).convertInput?.(definedValues, current) ?? definedValues;
}

/** `values` may bring an `id`. Throws a RuleError for an invalid `lastCutDate`, `ratoon` or `hourMeter`. */
export function createRecord(recordType, values) {
  const recordId = getRecordType(recordType).getId?.(values) ?? values.id;
  return { recordType, operation: 'create', recordId, record: convertInput(recordType, values) };
}

/** `openedRecord` is the record as the user saw it. Throws like `createRecord`. */
export function updateRecord(recordType, openedRecord, changedValues) {
  const record = {
    ...pickWritableValues(recordType, openedRecord),
    ...convertInput(recordType, changedValues, openedRecord),
  };
  return { recordType, operation: 'update', recordId: openedRecord.id, record, baseVersion: openedRecord.version };
}

export const deleteRecord = (recordType, recordId) => ({ recordType, operation: 'delete', recordId });

export function stampMutations(changes, { now, generateId }) {
  const editedAt = new Date(now).toISOString();
  return changes.map((change) =>
    extendObject(change, { mutationId: generateId(), recordId: change.recordId ?? generateId(), editedAt }),
  );
}
