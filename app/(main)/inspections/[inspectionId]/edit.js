import { useLocalSearchParams } from 'expo-router';
import { EditInspectionScreen } from '../../../../components/inspections/ui/EditInspectionScreen.js';

export default function EditInspectionRoute() {
  const { inspectionId } = useLocalSearchParams();
  return <EditInspectionScreen inspectionId={inspectionId} />;
}
