import { useLocalSearchParams } from 'expo-router';
import { NewTaskScreen } from '../../../components/tasks/ui/NewTaskScreen.js';

export default function NewTaskRoute() {
  const { fieldId, plotId, farmId, type, crewId, dueDate } = useLocalSearchParams();
  return (
    <NewTaskScreen fieldId={fieldId} plotId={plotId} farmId={farmId} type={type} crewId={crewId} dueDate={dueDate} />
  );
}
