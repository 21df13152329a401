import { useLocalSearchParams } from 'expo-router';
import { SeasonScreen } from '../../../../components/seasons/ui/SeasonScreen.js';

export default function SeasonRoute() {
  const { farmId, ...searchParams } = useLocalSearchParams();
  return <SeasonScreen farmId={farmId} searchParams={searchParams} />;
}
