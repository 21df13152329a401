import { compareNames } from '@zafral/domain/text.js';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../services/records/hooks.js';
import { getMemberLabel } from '../getMemberLabel.js';

export function useMemberOptions(selectedId) {
  const { t } = useTranslation('vocabulary');
  return useRecords('member')
    .filter(({ id, status }) => status === 'active' || id === selectedId)
    .map((member) => ({ value: member.id, label: getMemberLabel(member), description: t(`role.${member.role}`) }))
    .sort((first, second) => compareNames(first.label, second.label));
}
