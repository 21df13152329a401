import { isTaskOpen } from '@zafral/domain/tasks/taskStatus.js';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../services/time/hooks.js';
import { FormScreen } from '../../forms/index.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { Banner } from '../../ui/index.js';
import { getTaskTitle } from '../appearance.js';
import { useNewProgressForm } from '../hooks/useProgressForms.js';
import { useTask } from '../hooks/useTask.js';
import { CloseSheet } from './CloseSheet.js';
import { CompleteButton } from './CompleteButton.js';
import { ProgressInputs } from './ProgressInputs.js';

function NewProgressForm({ saved, field }) {
  const { t } = useTranslation('tasks');
  const today = useToday(field.timeZone);
  const { form, task, doneHa, closeRequest } = useNewProgressForm({ saved, field, today });
  return (
    <FormScreen
      form={form}
      title={t('progress.add')}
      subtitle={`${getTaskTitle(task, t)} · ${field.name}`}
      backHref={`/tasks/${task.id}`}
      footer={isTaskOpen(task) && <CompleteButton form={form} doneHa={doneHa} plannedHa={task.plannedHa} />}
    >
      {!isTaskOpen(task) && <Banner message={t('progress.taskClosed')} />}
      <ProgressInputs field={field} doneHa={doneHa} plannedHa={task.plannedHa} today={today} />
      {closeRequest && <CloseSheet {...closeRequest} />}
    </FormScreen>
  );
}

export function NewProgressScreen({ taskId }) {
  const { saved, field, isLoading, error } = useTask(taskId);
  if (!saved) return <MissingRecordScreen typeName="task" isLoading={isLoading} error={error} />;
  return <NewProgressForm key={taskId} saved={saved} field={field} />;
}
