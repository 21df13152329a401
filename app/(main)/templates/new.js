import { useLocalSearchParams } from 'expo-router';
import { TemplateEditorScreen } from '../../../components/templates/ui/TemplateEditorScreen.js';

export default function NewTemplateRoute() {
  const { source } = useLocalSearchParams();
  return <TemplateEditorScreen source={source} />;
}
