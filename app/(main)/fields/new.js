import { useLocalSearchParams } from 'expo-router';
import { FieldEditorScreen } from '../../../components/fieldEditor/ui/FieldEditorScreen.js';

export default function NewFieldRoute() {
  const { plotId } = useLocalSearchParams();
  return <FieldEditorScreen plotId={plotId} />;
}
