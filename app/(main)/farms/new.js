import { FarmEditorScreen } from '../../../components/farmEditor/ui/FarmEditorScreen.js';

export default function NewFarmRoute() {
  return <FarmEditorScreen />;
}
