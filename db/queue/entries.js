import { getRecordType } from '@zafral/domain/records/recordTypes.js';
import { toArray } from '../toArray.js';

/*
 * A queue entry is `{id, sequence, mutation, status, error}`; `id` is the mutation's id and `status` is 'pending',
 * 'rejected' or 'superseded'. A photo upload is a create with a `fileKey`. A deletion has `deletedValues`, which name
 * the record on the sync screen. `isRecovery` marks the create of a record that a restored server lost.
 */

export const createEntry = (mutation, properties) => ({
  ...properties,
  id: mutation.mutationId,
  mutation,
  status: 'pending',
  error: null,
});

export const markPending = (entry) => (entry.status === 'pending' ? entry : createEntry(entry.mutation, entry));

export const markRejected = (entry, { code = 'unknown', message, details = [] }) => ({
  ...entry,
  status: 'rejected',
  error: { code, message, details },
});

export const isCreate = (entry) => entry.mutation.operation === 'create';

export const isDelete = (entry) => entry.mutation.operation === 'delete';

export const getRecordKey = (recordType, recordId) => `${recordType}/${recordId}`;

export const getEntryKey = ({ mutation }) => getRecordKey(mutation.recordType, mutation.recordId);

/** Returns the keys of the records that `values` refers to; with `onDelete`, only through references with that rule. */
function listReferencedKeys(typeName, values, onDelete) {
  const keys = [];
  for (const [property, reference] of Object.entries(getRecordType(typeName).references)) {
    if (!values?.[property] || (onDelete && reference.onDelete !== onDelete)) continue;
    for (const id of toArray(values[property])) keys.push(getRecordKey(reference.recordType, id));
  }
  return keys;
}

export const listEntryReferences = ({ mutation }, onDelete) =>
  listReferencedKeys(mutation.recordType, mutation.record, onDelete);

const MISSING_REFERENCE_CODES = ['parent_deleted', 'unknown_reference'];

/** Returns `{property, recordType, recordId}` when the server rejected `entry` for a record that it does not have. */
export function findMissingReference({ error, mutation }) {
  if (!MISSING_REFERENCE_CODES.includes(error?.code)) return null;
  const { path: property, params } = error.details[0] ?? {};
  const reference = getRecordType(mutation.recordType).references[property];
  if (!reference) return null;
  return { property, recordType: reference.recordType, recordId: params?.recordId ?? mutation.record[property] };
}
