import { useLocalSearchParams } from 'expo-router';
import { FieldCalendarScreen } from '../../../../components/calendar/ui/FieldCalendarScreen.js';

export default function FieldCalendarRoute() {
  const { fieldId } = useLocalSearchParams();
  return <FieldCalendarScreen fieldId={fieldId} />;
}
