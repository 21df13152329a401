import { ImplementListScreen } from '../../../components/machinery/ui/MachineryListScreens.js';

export default function ImplementListRoute() {
  return <ImplementListScreen />;
}
