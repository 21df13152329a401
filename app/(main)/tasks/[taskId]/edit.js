import { useLocalSearchParams } from 'expo-router';
import { EditTaskScreen } from '../../../../components/tasks/ui/EditTaskScreen.js';

export default function EditTaskRoute() {
  const { taskId } = useLocalSearchParams();
  return <EditTaskScreen taskId={taskId} />;
}
