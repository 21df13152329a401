import { useLocalSearchParams } from 'expo-router';
import { FarmEditorScreen } from '../../../../components/farmEditor/ui/FarmEditorScreen.js';

export default function EditFarmRoute() {
  const { farmId } = useLocalSearchParams();
  return <FarmEditorScreen farmId={farmId} />;
}
