import { useLocalSearchParams } from 'expo-router';
import { FarmFieldsScreen } from '../../../../components/farms/ui/FarmFieldsScreen.js';

export default function FarmFieldsRoute() {
  const { farmId } = useLocalSearchParams();
  return <FarmFieldsScreen farmId={farmId} />;
}
