import { useLocalSearchParams } from 'expo-router';
import { PlotEditorScreen } from '../../../components/plots/ui/PlotEditorScreen.js';

export default function NewPlotRoute() {
  const { farmId } = useLocalSearchParams();
  return <PlotEditorScreen farmId={farmId} />;
}
