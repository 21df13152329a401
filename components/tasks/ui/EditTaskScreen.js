import { useRecord } from '../../../services/records/hooks.js';
import { useToday } from '../../../services/time/hooks.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { useTask } from '../hooks/useTask.js';
import { TaskForm } from './TaskForm.js';

export function EditTaskScreen({ taskId }) {
  const { saved, field, isLoading, error } = useTask(taskId);
  const farm = useRecord('farm', field?.farmId);
  const today = useToday(field?.timeZone);
  if (!saved) return <MissingRecordScreen typeName="task" isLoading={isLoading} error={error} />;
  return (
    <TaskForm
      key={taskId}
      draftKey={`task:${taskId}`}
      saved={saved}
      farm={farm}
      today={today}
      backHref={`/tasks/${taskId}`}
    />
  );
}
