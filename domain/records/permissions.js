import { getRecordType } from './recordTypes.js';

/** Whether `actor` (`{memberId, role}`) may 'create', 'update' or 'delete'. The last two may need the `record`. */
export function canWrite(actor, typeName, operation, record) {
  const writer = getRecordType(typeName).writers[operation === 'update' ? 'edit' : operation];
  if (writer === 'system') return false;
  if (writer === 'member' || actor.role === 'owner') return true;
  return writer === 'author' && record?.authorId === actor.memberId;
}
