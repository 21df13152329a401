import { useLocalSearchParams } from 'expo-router';
import { TasksTab } from '../../../../../components/tasks/ui/TasksTab.js';

export default function TasksRoute() {
  return <TasksTab searchParams={useLocalSearchParams()} />;
}
