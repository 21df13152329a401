import { useFarm } from '../../farms/hooks/useFarm.js';
import { FarmTabScreen } from '../../farms/ui/FarmTabScreen.js';
import { AlertListScreen } from './AlertListScreen.js';

export function AlertsTab() {
  return <AlertListScreen ScreenComponent={FarmTabScreen} tab="alerts" farmId={useFarm().id} />;
}
