import { TemplatesScreen } from '../../../components/templates/ui/TemplatesScreen.js';

export default function TemplatesRoute() {
  return <TemplatesScreen />;
}
