// A sync reply can describe a record by how it differs from one that the device already holds.
import isEqual from 'fast-deep-equal';

/** Returns the properties of `record` that differ from those of `base`. */
export function createPatch(base, record) {
  const patch = {};
  for (const property in record) if (!isEqual(record[property], base[property])) patch[property] = record[property];
  return patch;
}

/** The base of a result's patch: what the device knows of the record from sending `mutation`. */
export const getSentRecord = ({ record, recordId, mutationId }) => ({ ...record, id: recordId, version: mutationId });
