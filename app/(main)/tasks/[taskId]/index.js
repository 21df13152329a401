import { useLocalSearchParams } from 'expo-router';
import { TaskScreen } from '../../../../components/tasks/ui/TaskScreen.js';

export default function TaskRoute() {
  const { taskId } = useLocalSearchParams();
  return <TaskScreen taskId={taskId} />;
}
