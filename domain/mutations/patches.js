// A sync reply can describe a record by how it differs from one that the device already holds.
import isEqual from 'fast-deep-equal';
import { extendObject } from '../collections.js';

/** Returns the properties of `record` that differ from those of `base`. */
export function createPatch(base, record) {
  const patch = {};
  for (const property in record) if (!isEqual(record[property], base[property])) patch[property] = record[property];
  return patch;
}

/** Like `createPatch`, with the record's `id`, and with only the entries of `summary` that differ. */
export function createRecordPatch(base, record) {
  const patch = createPatch(base, record);
  patch.id = record.id;
  if (patch.summary) patch.summary = createPatch(base.summary, record.summary);
  return patch;
}

/** Returns the record that `patch`, a result of `createRecordPatch`, describes. */
export function applyRecordPatch(base, patch) {
  const record = extendObject(base, patch);
  if (patch.summary) record.summary = extendObject(base.summary, patch.summary);
  return record;
}

/** The base of a result's patch: what the device knows of the record from sending `mutation`. */
export const getSentRecord = ({ record, recordId, mutationId }) =>
  extendObject(record, { id: recordId, version: mutationId });
