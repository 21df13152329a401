import { useLocalSearchParams } from 'expo-router';
import { PlotEditorScreen } from '../../../../components/plots/ui/PlotEditorScreen.js';

export default function EditPlotRoute() {
  const { plotId } = useLocalSearchParams();
  return <PlotEditorScreen plotId={plotId} />;
}
