// Writes a record into the working set together with every consequence: summaries, inherited values and cascades.
import isEqual from 'fast-deep-equal';
import { listResidentFilters } from '../records/partitions.js';
import { RECORD_TYPES } from '../records/recordTypes.js';
import { INCOMING_REFERENCES, listReferencedIds, OUTGOING_REFERENCES } from '../records/references.js';

/** Assigns the derived properties of `draft`, an object that the caller owns. */
export const assignDerivedValues = (records, type, draft) => Object.assign(draft, type.derive?.(draft, records));

/** Assigns the properties that `draft` copies from the records that it refers to. */
export function assignInheritedValues(records, type, draft) {
  for (const { recordType, property, inherits } of OUTGOING_REFERENCES[type.name]) {
    const target = inherits.length > 0 && draft[property] && records.getRecord(recordType, draft[property]);
    if (target) for (const name of inherits) draft[name] = target[name];
  }
  return draft;
}

/** Returns the `value` of `summary` on the record `targetId`, after one child changed from `previous` to `record`. */
function foldChange(records, type, summary, { targetId, value, record, previous }) {
  const removedEntry = previous ? summary.getEntry(previous) : null;
  const addedEntry = record ? summary.getEntry(record) : null;
  if (isEqual(removedEntry, addedEntry)) return value;

  let remainingValue = value;
  if (removedEntry && summary.removeEntry) {
    remainingValue = summary.removeEntry(value, removedEntry);
  } else if (removedEntry && isEqual(value, removedEntry)) {
    const entries = records.listRecords(type.name, { [summary.property]: targetId }).map(summary.getEntry);
    remainingValue = entries.filter(Boolean).reduce(summary.addEntry, summary.emptyValue);
  }
  return addedEntry ? summary.addEntry(remainingValue, addedEntry) : remainingValue;
}

function updateTarget(records, { referrerType, recordType, summaries }, targetId, record, previous) {
  const target = records.getRecord(recordType, targetId);
  if (!target) return;
  const summary = { ...target.summary };
  for (const definition of summaries) {
    const value = summary[definition.name];
    summary[definition.name] = foldChange(records, referrerType, definition, { targetId, value, record, previous });
  }
  if (summaries.every(({ name }) => summary[name] === target.summary[name])) return;
  const targetType = RECORD_TYPES[recordType];
  writeRecord(records, targetType, assignDerivedValues(records, targetType, { ...target, summary }), target);
}

function updateSummaries(records, type, record, previous) {
  for (const reference of OUTGOING_REFERENCES[type.name]) {
    if (reference.summaries.length === 0) continue;
    const previousIds = new Set(listReferencedIds(previous?.[reference.property]));
    for (const id of listReferencedIds(record?.[reference.property])) {
      updateTarget(records, reference, id, record, previousIds.delete(id) ? previous : undefined);
    }
    for (const id of previousIds) updateTarget(records, reference, id, undefined, previous);
  }
}

function refreshReferrers(records, type, record, previous) {
  for (const { referrerType, property, observedProperties } of INCOMING_REFERENCES[type.name]) {
    if (observedProperties.every((name) => record[name] === previous[name])) continue;
    for (const referrer of records.listRecords(referrerType.name, { [property]: record.id })) {
      const draft = assignInheritedValues(records, referrerType, { ...referrer });
      writeRecord(records, referrerType, assignDerivedValues(records, referrerType, draft), referrer);
    }
  }
}

export function writeRecord(records, type, record, previous) {
  records.putRecord(type.name, record);
  updateSummaries(records, type, record, previous);
  if (previous) refreshReferrers(records, type, record, previous);
}

/** Returns the value of a reference property without `targetId`. */
export const detachId = (value, targetId) => (Array.isArray(value) ? value.filter((id) => id !== targetId) : null);

/** With `isResidentOnly`, history is left in storage for the server's list of deletions to remove. */
export function eraseRecord(records, type, record, isResidentOnly) {
  records.removeRecord(type.name, record.id);
  updateSummaries(records, type, undefined, record);

  for (const { referrerType, property, onDelete } of INCOMING_REFERENCES[type.name]) {
    if (onDelete === 'restrict') continue;
    const where = { [property]: record.id };
    for (const filter of isResidentOnly ? listResidentFilters(referrerType.name, where) : [where]) {
      for (const referrer of records.listRecords(referrerType.name, filter)) {
        if (onDelete === 'cascade') eraseRecord(records, referrerType, referrer, isResidentOnly);
        else
          writeRecord(
            records,
            referrerType,
            { ...referrer, [property]: detachId(referrer[property], record.id) },
            referrer,
          );
      }
    }
  }
}
