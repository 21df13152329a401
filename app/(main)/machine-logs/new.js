import { useLocalSearchParams } from 'expo-router';
import { NewLogScreen } from '../../../components/machinery/ui/NewLogScreen.js';

export default function NewMachineLogRoute() {
  const { machineId, taskId } = useLocalSearchParams();
  return <NewLogScreen machineId={machineId} taskId={taskId} />;
}
