import { useLocalSearchParams } from 'expo-router';
import { ImportScreen } from '../../../../components/imports/ui/ImportScreen.js';

export default function ImportFieldsRoute() {
  const { farmId } = useLocalSearchParams();
  return <ImportScreen farmId={farmId} kind="fields" />;
}
