import { useLocalSearchParams } from 'expo-router';
import { FieldReportScreen } from '../../../../components/reports/ui/FieldReportScreen.js';

export default function FieldReportRoute() {
  const { fieldId } = useLocalSearchParams();
  return <FieldReportScreen fieldId={fieldId} />;
}
