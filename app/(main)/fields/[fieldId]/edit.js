import { useLocalSearchParams } from 'expo-router';
import { FieldEditorScreen } from '../../../../components/fieldEditor/ui/FieldEditorScreen.js';

export default function EditFieldRoute() {
  const { fieldId } = useLocalSearchParams();
  return <FieldEditorScreen fieldId={fieldId} />;
}
