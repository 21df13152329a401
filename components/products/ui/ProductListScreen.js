import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { CatalogListScreen } from '../../resources/ui/CatalogListScreen.js';
import { CatalogRow } from '../../resources/ui/CatalogRow.js';

const CATEGORY_APPEARANCE = {
  herbicide: { icon: 'spray', tone: 'warning' },
  fertilizer: { icon: 'sack', tone: 'success' },
  amendment: { icon: 'grain', tone: 'neutral' },
  other: { icon: 'flask-outline', tone: 'info' },
};

function ProductRow({ record }) {
  const { t } = useTranslation('resources');
  const canEdit = useCanWrite('product', 'update', record);
  return (
    <CatalogRow
      {...CATEGORY_APPEARANCE[record.category]}
      typeName="product"
      record={record}
      details={[t(`vocabulary:productCategory.${record.category}`), t(`product.units.${record.unit}`)]}
      onPress={canEdit ? () => router.push(`/products/${record.id}/edit`) : undefined}
    />
  );
}

const renderProduct = ({ item }) => <ProductRow record={item} />;

export function ProductListScreen() {
  const { t } = useTranslation('vocabulary');
  const getCategoryLabel = (product) => t(`productCategory.${product.category}`);
  return <CatalogListScreen typeName="product" renderItem={renderProduct} getSearchText={getCategoryLabel} />;
}
