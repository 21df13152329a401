import { joinDetails } from '@zafral/domain/text.js';
import { useTranslation } from 'react-i18next';
import { useRecord, useStoredRecord } from '../../../services/records/hooks.js';
import { getTaskTitle } from '../../tasks/index.js';

/** The task of a log, which may be closed or absent, with its field and a `label` that names both. */
export function useLogTask(taskId) {
  const { t } = useTranslation('tasks');
  const { record: task, isLoading, error } = useStoredRecord('task', taskId);
  const field = useRecord('field', task?.fieldId);
  return { task, field, label: task ? joinDetails([getTaskTitle(task, t), field?.name]) : '', isLoading, error };
}
