import { countTasksByDay } from '@zafral/domain/calendar/week.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { BarChart, ChartCard } from '../../ui/index.js';

/** The `tasks` due on each day of the week that starts on `from`. */
export function WeekChart({ tasks, from }) {
  const { t } = useTranslation('calendar');
  const { formatWeekday } = useFormat();
  const data = countTasksByDay(tasks, from).map(({ date, taskCount }) => ({
    label: formatWeekday(date),
    value: taskCount,
  }));
  return (
    <ChartCard title={t('week.chartTitle')} description={t('week.chartDescription')}>
      <BarChart title={t('week.chartTitle')} data={data} />
    </ChartCard>
  );
}
