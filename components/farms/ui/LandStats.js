import { sumAreaHa } from '@zafral/domain/fields/fieldLists.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { HeroStats } from '../../ui/index.js';

/** The hero figures of `fields`. */
export function LandStats({ fields }) {
  const { t } = useTranslation('farms');
  const { formatNumber } = useFormat();
  const areaHa = sumAreaHa(fields);
  return (
    <HeroStats
      stats={[
        { label: t('stats.area'), value: formatNumber(areaHa, { decimals: areaHa < 1000 ? 2 : 0 }), unit: 'ha' },
        { label: t('stats.fieldCount', { count: fields.length }), value: formatNumber(fields.length) },
        { label: t('fields:pestHigh'), value: formatNumber(fields.filter((field) => field.pestHigh).length) },
      ]}
    />
  );
}
