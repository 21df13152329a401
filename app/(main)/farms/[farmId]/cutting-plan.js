import { useLocalSearchParams } from 'expo-router';
import { CuttingPlanScreen } from '../../../../components/seasons/ui/CuttingPlanScreen.js';

export default function CuttingPlanRoute() {
  const { farmId, month, plotId } = useLocalSearchParams();
  return <CuttingPlanScreen farmId={farmId} month={month} plotId={plotId} />;
}
