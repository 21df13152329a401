import { getRecordType } from '@zafral/domain/records/recordTypes.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { useRecordStore, useStoredRecord } from '../../../services/records/hooks.js';
import { useAsyncAction } from '../../ui/index.js';
import { useEntryDescription } from '../hooks/useRecordDescription.js';
import { MoveSheet } from './MoveSheet.js';
import { ReviewCard } from './ReviewCard.js';
import { VersionTable } from './VersionTable.js';

/** Returns `{property, recordType}` when the parent that `values` names no longer exists, else null. */
function useMissingParent(typeName, values) {
  const { parentProperty: property, references } = getRecordType(typeName);
  const recordType = references[property]?.recordType ?? typeName;
  const { record, isLoading } = useStoredRecord(recordType, property && values[property]);
  return property && !record && !isLoading ? { property, recordType } : null;
}

/** An edit that lost to a deletion or to a later edit, or a record that someone else created first. */
export function SupersededCard({ entry }) {
  const { t } = useTranslation('sync');
  const store = useRecordStore();
  const { runAction, isRunning } = useAsyncAction();
  const [isMoving, setIsMoving] = useState(false);
  const { recordType, operation, record: values } = entry.mutation;
  const description = useEntryDescription(entry);
  const { record, timeZone } = description;
  const missingParent = useMissingParent(recordType, values);
  const canRestore = useCanWrite(recordType, record ? 'update' : 'create', record);

  const restoreEntry = (changedValues) =>
    runAction(() => store.restoreEntry(entry.id, changedValues), { successMessage: t('result.restored') });
  const confirmation = {
    title: t('discard.title'),
    message: t('discard.message'),
    confirmLabel: t('common:actions.discard'),
  };
  const existingRecordReason = operation === 'create' ? 'conflict.duplicate' : 'conflict.edited';
  const versions = [
    { label: t('version.mine'), values },
    ...(record ? [{ label: t('version.current'), values: record }] : []),
  ];
  const actions = [
    canRestore && {
      label: t(record ? 'action.restore' : 'action.saveAsNew'),
      variant: 'secondary',
      onPress: () => (missingParent ? setIsMoving(true) : restoreEntry()),
    },
    {
      label: t('common:actions.discard'),
      variant: 'dangerGhost',
      onPress: () =>
        runAction(() => store.discardEntry(entry.id), { confirmation, successMessage: t('result.discarded') }),
    },
  ];

  return (
    <ReviewCard
      description={description}
      icon={record ? 'content-duplicate' : 'delete-alert-outline'}
      tone="warning"
      reason={t(record ? existingRecordReason : 'conflict.deleted')}
      actions={actions}
      disabled={isRunning}
    >
      <VersionTable typeName={recordType} versions={versions} timeZone={timeZone} />
      {isMoving && missingParent && (
        <MoveSheet reference={missingParent} onMove={restoreEntry} onClose={() => setIsMoving(false)} />
      )}
    </ReviewCard>
  );
}
