/** By record type, the values that replace the author's position when the author deletes their account. */
export const ERASED_POSITIONS = { inspection: { lat: null, lng: null, accuracyM: null } };

/** The record types that are deleted with their author's account. */
export const PERSONAL_RECORD_TYPES = ['photo', 'conflict'];

/** Returns `record` with no reference to `memberId` as its author or last editor. */
export function removeAuthorship(record, memberId) {
  const removeMemberId = (id) => (id === memberId ? null : id);
  return { ...record, authorId: removeMemberId(record.authorId), editorId: removeMemberId(record.editorId) };
}
