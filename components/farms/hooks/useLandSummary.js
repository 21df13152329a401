import { sumAreaHa } from '@zafral/domain/fields/fieldLists.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';

/** Returns the count and total area of `fields` as one line of text. */
export function useLandSummary(fields) {
  const { t } = useTranslation('farms');
  const { formatHectares } = useFormat();
  if (fields.length === 0) return t('plot.empty.title');
  return `${t('fieldCount', { count: fields.length })} · ${formatHectares(sumAreaHa(fields))}`;
}
