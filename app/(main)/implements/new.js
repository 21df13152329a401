import { ImplementFormScreen } from '../../../components/machinery/ui/MachineryFormScreens.js';

export default function NewImplementRoute() {
  return <ImplementFormScreen />;
}
