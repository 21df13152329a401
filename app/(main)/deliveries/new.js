import { useLocalSearchParams } from 'expo-router';
import { NewDeliveryScreen } from '../../../components/deliveries/ui/NewDeliveryScreen.js';

export default function NewDeliveryRoute() {
  const { frontId, fieldId, farmId } = useLocalSearchParams();
  return <NewDeliveryScreen frontId={frontId} fieldId={fieldId} farmId={farmId} />;
}
