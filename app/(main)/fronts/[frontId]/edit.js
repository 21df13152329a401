import { useLocalSearchParams } from 'expo-router';
import { FrontEditorScreen } from '../../../../components/harvest/ui/FrontEditorScreen.js';

export default function EditFrontRoute() {
  const { frontId } = useLocalSearchParams();
  return <FrontEditorScreen frontId={frontId} />;
}
