import { useLocalSearchParams } from 'expo-router';
import { ReplantScreen } from '../../../../components/seasons/ui/ReplantScreen.js';

export default function ReplantRoute() {
  const { fieldId } = useLocalSearchParams();
  return <ReplantScreen fieldId={fieldId} />;
}
