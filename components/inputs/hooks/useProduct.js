import { QUANTITY_DECIMAL_COUNT } from '@zafral/domain/tasks/inputQuantity.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecord } from '../../../services/records/hooks.js';

const QUANTITY_FORMAT = { maxDecimals: QUANTITY_DECIMAL_COUNT };

/** A product's name and unit, with formatters in that unit. Without a product, the name is generic and the unit empty. */
export function useProduct(productId) {
  const { t } = useTranslation('tasks');
  const { formatQuantity } = useFormat();
  const { name = t('inputs.product'), unit = '', category } = useRecord('product', productId) ?? {};
  const rateUnit = `${unit}/ha`;
  return {
    name,
    unit,
    category,
    rateUnit,
    formatAmount: (quantity) => formatQuantity(quantity, unit, QUANTITY_FORMAT),
    formatRate: (ratePerHa) => formatQuantity(ratePerHa, rateUnit, QUANTITY_FORMAT),
  };
}
