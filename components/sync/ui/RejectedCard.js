import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findMissingReference, isDelete } from '../../../db/queue/entries.js';
import { useErrorMessage } from '../../../services/i18n/index.js';
import { useRecordStore, useStoredRecord } from '../../../services/records/hooks.js';
import { Text, useAsyncAction } from '../../ui/index.js';
import { getEditRoute } from '../editRoutes.js';
import { useEntryDescription } from '../hooks/useRecordDescription.js';
import { MoveSheet } from './MoveSheet.js';
import { ReviewCard } from './ReviewCard.js';
import { VersionTable } from './VersionTable.js';

function useRejectionReason(entry) {
  const { t, i18n } = useTranslation('sync');
  const reason = useErrorMessage()(entry.error);
  if (entry.fileKey) return t('rejected.upload', { reason });
  if (isDelete(entry)) return t('rejected.deletion', { reason });
  const missingReference = findMissingReference(entry);
  if (missingReference) {
    return t('rejected.missingReference', {
      type: t(`vocabulary:recordType.${missingReference.recordType}`).toLowerCase(),
    });
  }
  const labelKey = `sync:property.${entry.error.details[0]?.path?.split('.')[0]}`;
  return entry.error.code === 'validation_failed' && i18n.exists(labelKey) ? `${t(labelKey)}: ${reason}` : reason;
}

export function RejectedCard({ entry, dependantCount }) {
  const { t } = useTranslation('sync');
  const store = useRecordStore();
  const { runAction, isRunning } = useAsyncAction();
  const [isMoving, setIsMoving] = useState(false);
  const description = useEntryDescription(entry);
  const reason = useRejectionReason(entry);

  const { recordType, record: values } = entry.mutation;
  const missingReference = findMissingReference(entry);
  const canMove = Boolean(missingReference) && typeof values[missingReference.property] === 'string';
  // A duplicate ticket or an overlapping log names the record that it collides with.
  const { record: otherRecord } = useStoredRecord(
    recordType,
    missingReference ? null : entry.error.details[0]?.params?.recordId,
  );
  const canCorrect = description.record && !isDelete(entry) && entry.error.code !== 'forbidden';
  const editRoute = canCorrect ? getEditRoute(recordType, description.record) : null;
  const versions = [
    { label: t('version.mine'), values },
    ...(otherRecord ? [{ label: t('version.recorded'), values: otherRecord }] : []),
  ];

  const dependantsText = dependantCount > 0 ? t('discard.dependants', { count: dependantCount }) : '';
  const discardOptions = {
    confirmation: {
      title: t(entry.fileKey ? 'discard.photoTitle' : 'discard.title'),
      message: `${t('discard.message')} ${dependantsText}`.trim(),
      confirmLabel: t('common:actions.discard'),
    },
    successMessage: t('result.discarded'),
  };
  const moveEntry = (changedValues) =>
    runAction(() => store.moveEntry(entry.id, changedValues), { successMessage: t('result.moved') });
  const actions = [
    canMove && { label: t('action.move'), onPress: () => setIsMoving(true) },
    editRoute && { label: t('action.correct'), onPress: () => router.push(editRoute) },
    { label: t('action.retry'), variant: 'secondary', onPress: () => runAction(() => store.retryEntry(entry.id)) },
    isDelete(entry)
      ? { label: t('action.keepRecord'), onPress: () => runAction(() => store.discardEntry(entry.id)) }
      : {
          label: t('common:actions.discard'),
          variant: 'dangerGhost',
          onPress: () => runAction(() => store.discardEntry(entry.id), discardOptions),
        },
  ];

  return (
    <ReviewCard
      description={description}
      icon={entry.fileKey ? 'image-off-outline' : 'alert-circle-outline'}
      tone="danger"
      reason={reason}
      actions={actions}
      disabled={isRunning}
    >
      {values && !entry.fileKey && (otherRecord || !description.record) ? (
        <VersionTable typeName={recordType} versions={versions} timeZone={description.timeZone} />
      ) : null}
      {dependantCount > 0 && (
        <Text variant="caption" color="muted">
          {t('rejected.dependants', { count: dependantCount })}
        </Text>
      )}
      {isMoving && <MoveSheet reference={missingReference} onMove={moveEntry} onClose={() => setIsMoving(false)} />}
    </ReviewCard>
  );
}
