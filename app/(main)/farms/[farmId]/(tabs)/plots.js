import { PlotsTab } from '../../../../../components/farms/ui/PlotsTab.js';

export default function PlotsRoute() {
  return <PlotsTab />;
}
