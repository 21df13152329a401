import { useLocalSearchParams } from 'expo-router';
import { PlotScreen } from '../../../../components/plots/ui/PlotScreen.js';

export default function PlotRoute() {
  const { plotId, view } = useLocalSearchParams();
  return <PlotScreen key={plotId} plotId={plotId} view={view} />;
}
