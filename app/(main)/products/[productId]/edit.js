import { useLocalSearchParams } from 'expo-router';
import { ProductFormScreen } from '../../../../components/products/ui/ProductFormScreen.js';

export default function EditProductRoute() {
  const { productId } = useLocalSearchParams();
  return <ProductFormScreen productId={productId} />;
}
