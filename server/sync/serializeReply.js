import { createPatch, createRecordPatch, getSentRecord } from '@zafral/domain/mutations/patches.js';
import { presentRecord, RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';

const DELETED_JSON = 'null';

/**
 * Returns `changes`, by type name and id the JSON of the latest state of each record that `results` does not already
 * hold. With `canPatch`, a structure record that only this request changed goes into `patches` instead.
 */
function mergeChanges({ rows, writes, deletions, results }, mutations, canPatch, now) {
  const changes = new Map(Object.keys(RECORD_TYPES).map((typeName) => [typeName, new Map()]));
  const patches = {};
  const serializeRecord = (typeName, record) => JSON.stringify(presentRecord(typeName, record, now));

  for (const { recordType, id, json } of rows) {
    changes
      .get(recordType)
      .set(id, RECORD_TYPES[recordType].present ? serializeRecord(recordType, JSON.parse(json)) : json);
  }
  const resultRecords = new Set(results.map(({ record }) => record));
  for (const { recordType, record, previous } of writes) {
    if (resultRecords.has(record)) continue;
    if (canPatch && previous && !RECORD_TYPES[recordType].partition && !changes.get(recordType).has(record.id)) {
      (patches[recordType] ??= []).push(createRecordPatch(previous, record));
    } else {
      changes.get(recordType).set(record.id, serializeRecord(recordType, record));
    }
  }
  results.forEach(({ record }, index) => record && changes.get(mutations[index].recordType).delete(record.id));
  for (const { recordType, recordId } of deletions) changes.get(recordType).set(recordId, DELETED_JSON);
  return { changes, patches };
}

function formatResult({ mutationId, status, hasConflict, error, record }, mutation, acceptsPatches, now) {
  if (acceptsPatches && status === 'applied' && !hasConflict && record?.version === mutationId) {
    return { patch: createPatch(getSentRecord(mutation), record) };
  }
  return {
    mutationId: typeof mutationId === 'string' ? mutationId : null,
    status,
    hasConflict,
    error,
    record: record && presentRecord(mutation.recordType, record, now),
  };
}

/** Returns the JSON text of a reply of `synchronizeDevice`. Rows that the database serialised are copied without parsing. */
export function serializeReply(reply, { mutations, acceptsPatches, sentAt }, now) {
  const { changes, patches } = mergeChanges(reply, mutations, acceptsPatches && reply.isDeviceCurrent, now);
  const changeLists = [];
  const deletions = [];
  for (const [recordType, jsonById] of changes) {
    const records = [];
    for (const [recordId, json] of jsonById) {
      if (json === DELETED_JSON) deletions.push({ recordType, recordId });
      else records.push(json);
    }
    if (records.length > 0) changeLists.push(`"${recordType}":[${records.join()}]`);
  }

  const results = reply.results.map((result, index) => formatResult(result, mutations[index], acceptsPatches, now));
  const { cursor, hasMore, resetRequired } = reply;
  // A patch result has no mutationId, so `sentAt` ties the reply to its request.
  const patchProperties = acceptsPatches && { patches, ...(results.length > 0 && { sentAt }) };
  const otherProperties = { results, ...patchProperties, deletions, cursor, hasMore, resetRequired };
  return `{"changes":{${changeLists.join()}},${JSON.stringify(otherProperties).slice(1)}`;
}
