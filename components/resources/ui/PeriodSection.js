import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { PeriodFilter } from '../../periods/ui/PeriodFilter.js';
import { BarChart, Card, Column, ErrorState, Row, Skeleton, StatTiles, Text } from '../../ui/index.js';

const PERIODS = ['last7Days', 'last30Days', 'last90Days', 'last365Days'];

function SeriesChart({ series: { interval, points }, quantityName, unit }) {
  const { t } = useTranslation('resources');
  const { formatDayMonth, formatMonth } = useFormat();
  const formatLabel = { month: formatMonth, year: (date) => date.slice(0, 4) }[interval] ?? formatDayMonth;
  const title = t(`chart.${interval}`, { quantity: quantityName });
  return (
    <Card>
      <Text variant="label">{title}</Text>
      <BarChart
        title={title}
        unit={unit}
        data={points.map(({ date, value }) => ({ label: formatLabel(date), value }))}
      />
    </Card>
  );
}

/** The chart and figures of `period`, which comes from `usePeriod`. `series` comes from `buildDateSeries`. */
export function PeriodSection({ title, period, isLoading, error, emptyMessage, stats, ...chartProps }) {
  const { t } = useTranslation('resources');

  function renderContent() {
    if (error) return <ErrorState error={error} />;
    if (isLoading) return <Skeleton />;
    if (chartProps.series.points.length === 0) {
      return (
        <Card>
          <Text color="muted">{emptyMessage}</Text>
        </Card>
      );
    }
    return (
      <>
        <SeriesChart {...chartProps} />
        <StatTiles stats={stats} />
      </>
    );
  }

  return (
    <Column>
      <Row wrap justify="space-between">
        <Text variant="heading" headingLevel={2}>
          {title}
        </Text>
        <PeriodFilter
          name={t('period')}
          periods={PERIODS}
          today={period.range.today}
          value={period.selection}
          onChange={period.setSelection}
        />
      </Row>
      {renderContent()}
    </Column>
  );
}
