import { useLocalSearchParams } from 'expo-router';
import { ImplementFormScreen } from '../../../../components/machinery/ui/MachineryFormScreens.js';

export default function EditImplementRoute() {
  const { implementId } = useLocalSearchParams();
  return <ImplementFormScreen implementId={implementId} />;
}
