import { useLocalSearchParams } from 'expo-router';
import { FarmTabs } from '../../../../../components/farms/ui/FarmTabs.js';

export default function FarmTabsLayout() {
  const { farmId } = useLocalSearchParams();
  return <FarmTabs key={farmId} farmId={farmId} />;
}
