import { useLocalSearchParams } from 'expo-router';
import { FrontScreen } from '../../../../components/harvest/ui/FrontScreen.js';

export default function FrontRoute() {
  const { frontId, view, sort } = useLocalSearchParams();
  return <FrontScreen frontId={frontId} view={view} isSorted={Boolean(sort)} />;
}
