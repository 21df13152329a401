import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../../services/records/hooks.js';
import { IconButton } from '../../ui/index.js';
import { getTaskTitle } from '../appearance.js';

/** The `action` of an open task's TaskRow: a shortcut to its progress form. */
export function AddProgressButton({ task, ...buttonProps }) {
  const { t } = useTranslation('tasks');
  const field = useRecord('field', task.fieldId);
  return (
    <IconButton
      icon="progress-pencil"
      variant="tonal"
      label={t('progress.addTo', { title: getTaskTitle(task, t), field: field?.name })}
      onPress={() => router.push(`/tasks/${task.id}/progress`)}
      {...buttonProps}
    />
  );
}
