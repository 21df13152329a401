import { useLocalSearchParams } from 'expo-router';
import { MachineFormScreen } from '../../../../components/machinery/ui/MachineryFormScreens.js';

export default function EditMachineRoute() {
  const { machineId } = useLocalSearchParams();
  return <MachineFormScreen machineId={machineId} />;
}
