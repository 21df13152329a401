import { ProductFormScreen } from '../../../components/products/ui/ProductFormScreen.js';

export default function NewProductRoute() {
  return <ProductFormScreen />;
}
