import { useLocalSearchParams } from 'expo-router';
import { ImplementScreen } from '../../../../components/machinery/ui/ImplementScreen.js';

export default function ImplementRoute() {
  const { implementId } = useLocalSearchParams();
  return <ImplementScreen implementId={implementId} />;
}
