import { useLocalSearchParams } from 'expo-router';
import { NewInspectionScreen } from '../../../components/inspections/ui/NewInspectionScreen.js';

export default function NewInspectionRoute() {
  const { fieldId } = useLocalSearchParams();
  return <NewInspectionScreen fieldId={fieldId} />;
}
