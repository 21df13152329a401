import { useLocalSearchParams } from 'expo-router';
import { CrewScreen } from '../../../../components/crews/ui/CrewScreen.js';

export default function CrewRoute() {
  const { crewId } = useLocalSearchParams();
  return <CrewScreen crewId={crewId} />;
}
