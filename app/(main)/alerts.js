import { useLocalSearchParams } from 'expo-router';
import { AllAlertsScreen } from '../../components/alerts/ui/AllAlertsScreen.js';

export default function AlertsRoute() {
  const { alertId } = useLocalSearchParams();
  return <AllAlertsScreen alertId={alertId} />;
}
