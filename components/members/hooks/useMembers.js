import { ROLES } from '@zafral/domain/records/enums.js';
import { compareNames } from '@zafral/domain/text.js';
import { useMemo } from 'react';
import { useRecords } from '../../../services/records/hooks.js';
import { getMemberLabel } from '../getMemberLabel.js';

const compareMembers = (first, second) =>
  Number(first.status === 'invited') - Number(second.status === 'invited') ||
  ROLES.indexOf(first.role) - ROLES.indexOf(second.role) ||
  compareNames(getMemberLabel(first), getMemberLabel(second));

/** Returns the members by role and name, with the invitations last. */
export function useMembers() {
  const members = useRecords('member');
  return useMemo(() => [...members].sort(compareMembers), [members]);
}
