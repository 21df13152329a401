import { useLocalSearchParams } from 'expo-router';
import { NewProgressScreen } from '../../../../components/tasks/ui/NewProgressScreen.js';

export default function NewProgressRoute() {
  const { taskId } = useLocalSearchParams();
  return <NewProgressScreen taskId={taskId} />;
}
