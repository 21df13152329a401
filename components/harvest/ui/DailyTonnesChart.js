import { addDaysToDate } from '@zafral/domain/dates.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { BarChart, ChartCard } from '../../ui/index.js';

export const CHART_DAY_COUNT = 7;

/** The week that ends on the last of `days` (see sumDeliveryDays). */
export function DailyTonnesChart({ days, today }) {
  const { t } = useTranslation('harvest');
  const { formatDate, formatTonnes, formatWeekday } = useFormat();
  const lastDay = days.at(-1);
  if (!lastDay) return null;

  const data = Array.from({ length: CHART_DAY_COUNT }, (_item, index) => {
    const date = addDaysToDate(lastDay.date, index + 1 - CHART_DAY_COUNT);
    return { label: formatWeekday(date), value: Math.round(days.findLast((day) => day.date === date)?.tonnes ?? 0) };
  });
  const dayName = lastDay.date === today ? t('daily.today') : formatDate(lastDay.date);
  const dayTotal = t('daily.total', { count: lastDay.deliveryCount, tonnes: formatTonnes(lastDay.tonnes) });
  return (
    <ChartCard title={t('daily.title')} description={`${dayName}: ${dayTotal}`}>
      <BarChart title={t('daily.title')} unit="t" height={150} data={data} />
    </ChartCard>
  );
}
