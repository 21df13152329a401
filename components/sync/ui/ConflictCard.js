import { deleteRecord } from '@zafral/domain/mutations/changes.js';
import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { useRecord, useRecordStore } from '../../../services/records/hooks.js';
import { useAsyncAction } from '../../ui/index.js';
import { getRecordName } from '../formatValues.js';
import { useRecordDescription } from '../hooks/useRecordDescription.js';
import { ReviewCard } from './ReviewCard.js';
import { VersionTable } from './VersionTable.js';

export function ConflictCard({ conflict }) {
  const { t } = useTranslation('sync');
  const store = useRecordStore();
  const { runAction, isRunning } = useAsyncAction();
  const { recordType, recordId, losingRecord } = conflict;
  const description = useRecordDescription(recordType, recordId);
  const { record, timeZone } = description;
  const editor = useRecord('member', record?.editorId);
  const canRestore = useCanWrite(recordType, 'update', record);

  const isOtherEditor = editor && editor.id !== conflict.authorId;
  const reason = isOtherEditor ? t('conflict.editedBy', { name: getRecordName(editor, t) }) : t('conflict.edited');
  const versions = [
    { label: t('version.mine'), values: losingRecord },
    ...(record ? [{ label: t('version.current'), values: record }] : []),
  ];
  const actions = [
    record &&
      canRestore && {
        label: t('action.restore'),
        variant: 'secondary',
        onPress: () => runAction(() => store.restoreConflict(conflict), { successMessage: t('result.restored') }),
      },
    {
      label: t('action.keepCurrent'),
      onPress: () => runAction(() => store.save([deleteRecord('conflict', conflict.id)])),
    },
  ];

  return (
    <ReviewCard
      description={description}
      icon="call-split"
      tone="warning"
      reason={reason}
      actions={actions}
      disabled={isRunning}
    >
      <VersionTable typeName={recordType} versions={versions} timeZone={timeZone} />
    </ReviewCard>
  );
}
