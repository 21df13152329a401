import { SyncScreen } from '../../components/sync/ui/SyncScreen.js';

export default function SyncRoute() {
  return <SyncScreen />;
}
