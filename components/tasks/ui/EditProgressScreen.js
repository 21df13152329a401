import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { useRecord, useStoredRecord } from '../../../services/records/hooks.js';
import { useToday } from '../../../services/time/hooks.js';
import { FormScreen } from '../../forms/index.js';
import { LockedScreen } from '../../records/ui/LockedScreen.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { IconButton } from '../../ui/index.js';
import { getTaskTitle } from '../appearance.js';
import { useEditProgressForm } from '../hooks/useProgressForms.js';
import { ProgressInputs } from './ProgressInputs.js';

function EditProgressForm({ entry, task, field }) {
  const { t } = useTranslation('tasks');
  const today = useToday(field.timeZone);
  const { form, doneHa, deleteEntry } = useEditProgressForm({ entry, task, today });
  return (
    <FormScreen
      form={form}
      title={t('progress.edit')}
      subtitle={`${getTaskTitle(task, t)} · ${field.name}`}
      backHref={`/tasks/${task.id}`}
      actions={<IconButton icon="trash-can-outline" label={t('progress.delete')} onPress={deleteEntry} />}
    >
      <ProgressInputs field={field} doneHa={doneHa} plannedHa={task.plannedHa} today={today} />
    </FormScreen>
  );
}

export function EditProgressScreen({ progressEntryId }) {
  const { t } = useTranslation('tasks');
  const { record: entry, ...entryState } = useStoredRecord('progressEntry', progressEntryId);
  const { record: task, ...taskState } = useStoredRecord('task', entry?.taskId);
  const field = useRecord('field', task?.fieldId);
  const canEdit = useCanWrite('progressEntry', 'update', entry);
  if (!field) return <MissingRecordScreen typeName="progressEntry" {...(entry ? taskState : entryState)} />;
  if (canEdit) return <EditProgressForm key={entry.id} entry={entry} task={task} field={field} />;
  return (
    <LockedScreen
      title={t('progress.edit')}
      backHref={`/tasks/${task.id}`}
      heading={t('progress.lockedTitle')}
      message={t('progress.lockedMessage')}
    />
  );
}
