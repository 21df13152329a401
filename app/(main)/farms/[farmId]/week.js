import { useLocalSearchParams } from 'expo-router';
import { WeekScreen } from '../../../../components/calendar/ui/WeekScreen.js';

export default function WeekRoute() {
  const { farmId, ...searchParams } = useLocalSearchParams();
  return <WeekScreen farmId={farmId} searchParams={searchParams} />;
}
