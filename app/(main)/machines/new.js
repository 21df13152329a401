import { MachineFormScreen } from '../../../components/machinery/ui/MachineryFormScreens.js';

export default function NewMachineRoute() {
  return <MachineFormScreen />;
}
