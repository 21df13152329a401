import { useLocalSearchParams } from 'expo-router';
import { ImportScreen } from '../../../../components/imports/ui/ImportScreen.js';

export default function ImportTicketsRoute() {
  const { farmId } = useLocalSearchParams();
  return <ImportScreen farmId={farmId} kind="deliveries" />;
}
