import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { formatDateRange } from '../../periods/periods.js';

/** Describes a date range by its dates, which stay true after the report is sent. */
export function usePeriodLabel({ from, to }) {
  const { t } = useTranslation('tasks');
  const { formatDate } = useFormat();
  return from || to ? formatDateRange({ from, to }, { t, formatDate }) : t('reports:period.all');
}
