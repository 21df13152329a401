import { HarvestTab } from '../../../../../components/harvest/ui/HarvestTab.js';

export default function HarvestRoute() {
  return <HarvestTab />;
}
