import { sortByName } from '@zafral/domain/fields/fieldLists.js';
import { TASK_TYPES } from '@zafral/domain/records/enums.js';
import { compareNames } from '@zafral/domain/text.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../services/records/hooks.js';
import { getMemberLabel } from '../../members/getMemberLabel.js';
import { TASK_TYPE_APPEARANCE } from '../appearance.js';

export function useTaskTypeOptions() {
  const { t } = useTranslation('vocabulary');
  return TASK_TYPES.map((value) => ({ value, label: t(`taskType.${value}`), icon: TASK_TYPE_APPEARANCE[value].icon }));
}

/** Select options for a catalogue type. An archived record is offered only while it is `selectedId`. */
export function useCatalogOptions(typeName, selectedId) {
  const { t } = useTranslation('vocabulary');
  const records = useRecords(typeName);
  return useMemo(
    () =>
      sortByName(records.filter(({ id, isArchived }) => !isArchived || id === selectedId)).map((record) => ({
        value: record.id,
        label: record.name,
        description: record.category
          ? `${t(`productCategory.${record.category}`)} · ${record.unit}`
          : (record.kind ?? record.leaderName),
      })),
    [records, selectedId, t],
  );
}

export function useMemberOptions(selectedId) {
  const { t } = useTranslation('vocabulary');
  return useRecords('member')
    .filter(({ id, status }) => status === 'active' || id === selectedId)
    .map((member) => ({ value: member.id, label: getMemberLabel(member), description: t(`role.${member.role}`) }))
    .sort((first, second) => compareNames(first.label, second.label));
}
