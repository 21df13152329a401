import { ProductListScreen } from '../../../components/products/ui/ProductListScreen.js';

export default function ProductListRoute() {
  return <ProductListScreen />;
}
