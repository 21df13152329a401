import { useLocalSearchParams } from 'expo-router';
import { ExportScreen } from '../../../../components/exports/ui/ExportScreen.js';

export default function ExportRoute() {
  const { farmId } = useLocalSearchParams();
  return <ExportScreen farmId={farmId} />;
}
