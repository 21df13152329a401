import { presentRecord, RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';

const DELETED_JSON = 'null';

/** By type name and id, the JSON of the latest state of each record that `results` does not already hold. */
function mergeChanges({ rows, writes, deletions, results }, mutations, now) {
  const changes = new Map(Object.keys(RECORD_TYPES).map((typeName) => [typeName, new Map()]));
  const serializeRecord = (typeName, record) => JSON.stringify(presentRecord(typeName, record, now));

  for (const { recordType, id, json } of rows) {
    changes
      .get(recordType)
      .set(id, RECORD_TYPES[recordType].present ? serializeRecord(recordType, JSON.parse(json)) : json);
  }
  const resultRecords = new Set(results.map(({ record }) => record));
  for (const { recordType, record } of writes) {
    if (!resultRecords.has(record)) changes.get(recordType).set(record.id, serializeRecord(recordType, record));
  }
  results.forEach(({ record }, index) => record && changes.get(mutations[index].recordType).delete(record.id));
  for (const { recordType, recordId } of deletions) changes.get(recordType).set(recordId, DELETED_JSON);
  return changes;
}

/** Returns the JSON text of a reply of `synchronize`. Rows that the database serialised are copied without parsing. */
export function serializeReply(reply, mutations, now) {
  const changeLists = [];
  const deletions = [];
  for (const [recordType, jsonById] of mergeChanges(reply, mutations, now)) {
    const records = [];
    for (const [recordId, json] of jsonById) {
      if (json === DELETED_JSON) deletions.push({ recordType, recordId });
      else records.push(json);
    }
    if (records.length > 0) changeLists.push(`"${recordType}":[${records.join()}]`);
  }

  const results = reply.results.map(({ mutationId, status, hasConflict, error, record }, index) => ({
    mutationId: typeof mutationId === 'string' ? mutationId : null,
    status,
    hasConflict,
    error,
    record: record && presentRecord(mutations[index].recordType, record, now),
  }));
  const { cursor, hasMore, resetRequired } = reply;
  const otherProperties = JSON.stringify({ results, deletions, cursor, hasMore, resetRequired }).slice(1, -1);
  return `{"changes":{${changeLists.join()}},${otherProperties}}`;
}
