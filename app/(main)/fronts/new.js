import { useLocalSearchParams } from 'expo-router';
import { FrontEditorScreen } from '../../../components/harvest/ui/FrontEditorScreen.js';

export default function NewFrontRoute() {
  const { farmId } = useLocalSearchParams();
  return <FrontEditorScreen farmId={farmId} />;
}
