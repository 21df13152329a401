import { buildHoursSeries, summarizeLogs } from '@zafral/domain/machinery/machineUse.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFigureStats } from '../../resources/hooks/useFigureStats.js';
import { PeriodSection } from '../../resources/ui/PeriodSection.js';
import { useCountedLogs } from '../hooks/useCountedLogs.js';

/** The hours chart of `logs`, and the figures of `summarizeLogs` that `figureNames` lists. */
export function UsageSection({ logs, figureNames, period, ...sectionProps }) {
  const { t } = useTranslation('resources');
  const buildStats = useFigureStats();
  const countedLogs = useCountedLogs(logs);
  const series = useMemo(() => buildHoursSeries(countedLogs, period.range), [countedLogs, period.range]);
  return (
    <PeriodSection
      title={t('usage')}
      period={period}
      series={series}
      quantityName={t('chart.hours')}
      unit="h"
      stats={buildStats(summarizeLogs(countedLogs), figureNames)}
      {...sectionProps}
    />
  );
}
