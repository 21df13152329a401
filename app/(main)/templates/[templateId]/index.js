import { useLocalSearchParams } from 'expo-router';
import { TemplateScreen } from '../../../../components/templates/ui/TemplateScreen.js';

export default function TemplateRoute() {
  const { templateId } = useLocalSearchParams();
  return <TemplateScreen templateId={templateId} />;
}
