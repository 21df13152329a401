import { PRODUCT_CATEGORIES, PRODUCT_UNITS } from '@zafral/domain/records/enums.js';
import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../../services/records/hooks.js';
import { FormChipGroup, FormSegmentedControl } from '../../forms/index.js';
import { CatalogFormScreen } from '../../resources/ui/CatalogFormScreen.js';
import { Banner } from '../../ui/index.js';

const schema = RECORD_TYPES.product.schema.omit({ isArchived: true });

function UnitChangeWarning({ productId }) {
  const { t } = useTranslation('resources');
  const savedUnit = useRecord('product', productId)?.unit;
  const unit = useWatch({ name: 'unit' });
  if (!savedUnit || unit === savedUnit) return null;
  return <Banner tone="warning" message={t('product.unitChanged', { savedUnit, unit })} />;
}

export function ProductFormScreen({ productId }) {
  const { t } = useTranslation('resources');
  return (
    <CatalogFormScreen
      typeName="product"
      recordId={productId}
      schema={schema}
      blankValues={{ category: null, unit: null }}
    >
      <FormChipGroup
        name="category"
        label={t('product.category')}
        options={PRODUCT_CATEGORIES.map((value) => ({ value, label: t(`vocabulary:productCategory.${value}`) }))}
      />
      <FormSegmentedControl
        name="unit"
        label={t('product.unit')}
        hint={t('product.unitHint')}
        options={PRODUCT_UNITS.map((value) => ({ value, label: t(`product.units.${value}`) }))}
      />
      <UnitChangeWarning productId={productId} />
    </CatalogFormScreen>
  );
}
