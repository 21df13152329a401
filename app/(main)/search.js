import { useLocalSearchParams } from 'expo-router';
import { SearchScreen } from '../../components/search/ui/SearchScreen.js';

export default function SearchRoute() {
  const { farmId, text = '' } = useLocalSearchParams();
  return <SearchScreen farmId={farmId} initialText={String(text)} />;
}
