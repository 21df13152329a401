import { MachineListScreen } from '../../../components/machinery/ui/MachineryListScreens.js';

export default function MachineListRoute() {
  return <MachineListScreen />;
}
