import { useLocalSearchParams } from 'expo-router';
import { FieldScreen } from '../../../../components/fields/ui/FieldScreen.js';

export default function FieldRoute() {
  const { fieldId } = useLocalSearchParams();
  return <FieldScreen key={fieldId} fieldId={fieldId} />;
}
