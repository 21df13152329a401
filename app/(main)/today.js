import { useLocalSearchParams } from 'expo-router';
import { TodayListScreen } from '../../components/today/ui/TodayListScreen.js';

export default function TodayRoute() {
  const { list } = useLocalSearchParams();
  return <TodayListScreen listName={list} />;
}
