import { useLocalSearchParams } from 'expo-router';
import { EditDeliveryScreen } from '../../../../components/deliveries/ui/EditDeliveryScreen.js';

export default function EditDeliveryRoute() {
  const { deliveryId } = useLocalSearchParams();
  return <EditDeliveryScreen deliveryId={deliveryId} />;
}
