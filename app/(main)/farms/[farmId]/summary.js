import { useLocalSearchParams } from 'expo-router';
import { DaySummaryScreen } from '../../../../components/reports/ui/DaySummaryScreen.js';

export default function DaySummaryRoute() {
  const { farmId } = useLocalSearchParams();
  return <DaySummaryScreen farmId={farmId} />;
}
