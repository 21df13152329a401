import { useLocalSearchParams } from 'expo-router';
import { CrewFormScreen } from '../../../../components/crews/ui/CrewFormScreen.js';

export default function EditCrewRoute() {
  const { crewId } = useLocalSearchParams();
  return <CrewFormScreen crewId={crewId} />;
}
