import { compareNames } from '@zafral/domain/text.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePosition } from '../../../services/device/usePosition.js';
import { useRecords } from '../../../services/records/hooks.js';
import { FieldPickerSheet } from '../../fieldPicker/index.js';
import { SelectSheet } from '../../ui/index.js';
import { useDescribeRecord } from '../hooks/useRecordDescription.js';

function FieldSheet(sheetProps) {
  const { position } = usePosition({ shouldPrompt: false });
  return <FieldPickerSheet position={position} {...sheetProps} />;
}

function RecordSheet({ recordType, ...sheetProps }) {
  const { t } = useTranslation('sync');
  const records = useRecords(recordType);
  const describeRecord = useDescribeRecord();
  const options = useMemo(
    () =>
      records
        .filter(({ isArchived }) => !isArchived)
        .map((record) => {
          const { name, context } = describeRecord(recordType, record);
          return { value: record.id, label: name, description: context };
        })
        .sort((first, second) => compareNames(first.label, second.label)),
    [describeRecord, records, recordType],
  );
  return <SelectSheet visible options={options} emptyMessage={t('move.empty')} {...sheetProps} />;
}

/** Picks the record that replaces a missing `reference` (`{property, recordType}`); `onMove` receives the new values. */
export function MoveSheet({ reference: { property, recordType }, onMove, onClose }) {
  const { t } = useTranslation('sync');
  const sheetProps = {
    title: t('move.title', { type: t(`vocabulary:recordType.${recordType}`) }),
    onChange: (id) => onMove({ [property]: id }),
    onClose,
  };
  return recordType === 'field' ? (
    <FieldSheet {...sheetProps} />
  ) : (
    <RecordSheet recordType={recordType} {...sheetProps} />
  );
}
