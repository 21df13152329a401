import { extendObject } from '@zafral/domain/collections.js';
import { createEntry, getEntryKey, isCreate, isDelete, listEntryReferences, markPending } from './entries.js';

/** Returns the entry with `entryId` and the later, unsettled entries of the same record. */
export function findRecordEntries(entries, entryId) {
  const index = entries.findIndex((entry) => entry.id === entryId);
  if (index === -1) return [];
  const first = entries[index];
  if (first.status === 'superseded') return [first];
  const key = getEntryKey(first);
  return entries.slice(index).filter((entry) => entry.status !== 'superseded' && getEntryKey(entry) === key);
}

/** Returns the entries of other records that need the record that `root` creates, directly or through each other. */
function findDependants(entries, root, listReferences) {
  if (!isCreate(root) || root.status === 'superseded') return new Set();
  const createdKeys = new Set([getEntryKey(root)]);
  const dependantKeys = new Set();
  const dependants = new Set();
  for (const entry of entries.slice(entries.indexOf(root) + 1)) {
    const key = getEntryKey(entry);
    if (entry.status === 'superseded') continue;
    if (!dependantKeys.has(key) && !listReferences(entry).some((reference) => createdKeys.has(reference))) continue;
    dependants.add(entry);
    dependantKeys.add(key);
    if (isCreate(entry)) createdKeys.add(key);
  }
  return dependants;
}

/** Returns a function that lists the parents of a queued create, without those that a later edit moved it away from. */
function createParentLister(entries) {
  const lastEditsByKey = new Map(
    entries.filter((entry) => !isDelete(entry)).map((entry) => [getEntryKey(entry), entry]),
  );
  return (entry) => {
    if (!isCreate(entry)) return [];
    const lastParentKeys = listEntryReferences(lastEditsByKey.get(getEntryKey(entry)), 'cascade');
    return listEntryReferences(entry, 'cascade').filter((key) => lastParentKeys.includes(key));
  };
}

/**
 * Removes an entry, the later entries of its record and, for a create, the queued children of that record. Other
 * entries that refer to the record become pending, so the server answers each with its own reason.
 */
export function discardEntry(entries, entryId) {
  const recordEntries = findRecordEntries(entries, entryId);
  if (recordEntries.length === 0) return entries;
  const children = findDependants(entries, recordEntries[0], createParentLister(entries));
  const dependants = findDependants(entries, recordEntries[0], listEntryReferences);
  return entries
    .filter((entry) => !recordEntries.includes(entry) && !children.has(entry))
    .map((entry) => (dependants.has(entry) ? markPending(entry) : entry));
}

/** A mutation carries the whole record, so the last one's values stand, with the first one's operation and base. */
function mergeRecordEntries(recordEntries) {
  const first = recordEntries[0];
  const last = recordEntries.at(-1);
  // The server ignores the values of a repeated upload, so a new caption stays a mutation of its own.
  if (first.fileKey) return recordEntries.map(markPending);
  if (isDelete(first) || isDelete(last)) return [markPending(last)];
  const { operation, baseVersion } = first.mutation;
  return [createEntry({ ...last.mutation, operation, baseVersion }, last)];
}

/** Makes a held entry pending again, merged with the later entries of its record and followed by its dependants. */
export function requeueEntry(entries, entryId) {
  const recordEntries = findRecordEntries(entries, entryId);
  if (recordEntries.length === 0) return entries;
  if (isCreate(recordEntries[0]) && isDelete(recordEntries.at(-1))) return discardEntry(entries, entryId);

  const dependants = findDependants(entries, recordEntries[0], listEntryReferences);
  const lastIndex = entries.indexOf(recordEntries.at(-1));
  const earlierEntries = entries.slice(0, lastIndex).filter((entry) => !recordEntries.includes(entry));
  return [
    ...earlierEntries.filter((entry) => !dependants.has(entry)),
    ...mergeRecordEntries(recordEntries),
    ...earlierEntries.filter((entry) => dependants.has(entry)).map(markPending),
    ...entries.slice(lastIndex + 1).map((entry) => (dependants.has(entry) ? markPending(entry) : entry)),
  ];
}

/** Numbers `entries` in order. An entry whose `sequence` already fits keeps its identity, and so is not written again. */
export function assignSequences(entries) {
  let previousSequence = -Infinity;
  return entries.map((entry) => {
    const fitsOrder = entry.sequence > previousSequence;
    const nextSequence = Number.isFinite(previousSequence) ? previousSequence + 1 : 0;
    previousSequence = fitsOrder ? entry.sequence : nextSequence;
    return fitsOrder ? entry : extendObject(entry, { sequence: nextSequence });
  });
}
