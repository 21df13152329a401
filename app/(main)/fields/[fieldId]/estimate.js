import { useLocalSearchParams } from 'expo-router';
import { EstimateScreen } from '../../../../components/yield/ui/EstimateScreen.js';

export default function EstimateRoute() {
  const { fieldId, estimateId } = useLocalSearchParams();
  return <EstimateScreen fieldId={fieldId} estimateId={estimateId} />;
}
