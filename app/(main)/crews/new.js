import { CrewFormScreen } from '../../../components/crews/ui/CrewFormScreen.js';

export default function NewCrewRoute() {
  return <CrewFormScreen />;
}
