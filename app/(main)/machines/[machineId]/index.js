import { useLocalSearchParams } from 'expo-router';
import { MachineScreen } from '../../../../components/machinery/ui/MachineScreen.js';

export default function MachineRoute() {
  const { machineId } = useLocalSearchParams();
  return <MachineScreen machineId={machineId} />;
}
