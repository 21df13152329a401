import { CrewListScreen } from '../../../components/crews/ui/CrewListScreen.js';

export default function CrewListRoute() {
  return <CrewListScreen />;
}
