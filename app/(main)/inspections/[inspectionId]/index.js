import { useLocalSearchParams } from 'expo-router';
import { InspectionScreen } from '../../../../components/inspections/ui/InspectionScreen.js';

export default function InspectionRoute() {
  const { inspectionId, photoId } = useLocalSearchParams();
  return <InspectionScreen inspectionId={inspectionId} photoId={photoId} />;
}
