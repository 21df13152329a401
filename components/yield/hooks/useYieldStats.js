import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';

/** The ResultCard `stats` of `estimate`, with dashes when that is null. */
export function useYieldStats(estimate) {
  const { t } = useTranslation('yield');
  const { formatNumber } = useFormat();
  return [
    { label: t('result.tPerHa'), value: formatNumber(estimate?.tPerHa, { maxDecimals: 1 }), unit: 't/ha' },
    { label: t('result.tonnes'), value: formatNumber(estimate?.tonnes, { maxDecimals: 1 }), unit: 't' },
  ];
}
