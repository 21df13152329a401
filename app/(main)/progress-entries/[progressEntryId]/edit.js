import { useLocalSearchParams } from 'expo-router';
import { EditProgressScreen } from '../../../../components/tasks/ui/EditProgressScreen.js';

export default function EditProgressRoute() {
  const { progressEntryId } = useLocalSearchParams();
  return <EditProgressScreen progressEntryId={progressEntryId} />;
}
