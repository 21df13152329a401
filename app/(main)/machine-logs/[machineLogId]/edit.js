import { useLocalSearchParams } from 'expo-router';
import { EditLogScreen } from '../../../../components/machinery/ui/EditLogScreen.js';

export default function EditMachineLogRoute() {
  const { machineLogId } = useLocalSearchParams();
  return <EditLogScreen machineLogId={machineLogId} />;
}
