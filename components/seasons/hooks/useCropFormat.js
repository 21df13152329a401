import { DAYS_PER_MONTH } from '@zafral/domain/harvest/seasonResults.js';
import { formatRatoon } from '@zafral/domain/vocabulary/ratoonLabels.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';

const SIGNS = { 1: '+', 0: '', '-1': '−' };

export function useCropFormat() {
  const { t } = useTranslation('harvest');
  const { formatNumber, formatPercent, formatQuantity, language } = useFormat();
  return {
    formatYield: (tPerHa) => formatQuantity(tPerHa, 't/ha', { maxDecimals: 1 }),
    formatAgeMonths: (ageDays) => t('ageMonths', { months: formatNumber(ageDays / DAYS_PER_MONTH, { decimals: 1 }) }),
    formatDifference(percent) {
      const wholePercent = Math.round(percent);
      return SIGNS[Math.sign(wholePercent)] + formatPercent(Math.abs(wholePercent));
    },
    formatShortRatoon: (ratoon) =>
      ratoon === 0 ? t('ratoons.shortPlantCane') : t('ratoons.shortRatoon', { number: ratoon ?? '?' }),
    formatRatoon: (ratoon) => (ratoon === null ? t('fields:facts.notRecorded') : formatRatoon(ratoon, language)),
  };
}
