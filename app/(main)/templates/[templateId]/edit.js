import { useLocalSearchParams } from 'expo-router';
import { TemplateEditorScreen } from '../../../../components/templates/ui/TemplateEditorScreen.js';

export default function EditTemplateRoute() {
  const { templateId } = useLocalSearchParams();
  return <TemplateEditorScreen templateId={templateId} />;
}
