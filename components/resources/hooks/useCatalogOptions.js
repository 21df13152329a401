import { sortByName } from '@zafral/domain/text.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../services/records/hooks.js';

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
