import { getLocalDate, toInstant } from '@zafral/domain/dates.js';
import { PEST_HIGH_INCIDENCE_PCT } from '@zafral/domain/inspections/findings.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage, useFormat } from '../../../services/i18n/index.js';
import { Banner, Card, Column, LineChart, Section, SegmentedControl, SkeletonBlock, Text } from '../../ui/index.js';
import { useCandelillaTrend } from '../hooks/useCandelillaTrend.js';

const MEASURES = ['incidencePct', 'nymphsPerStem', 'adultsPerTrap'];
const CHART_HEIGHT = 180;
const SKELETON_HEIGHT = 266;

function MeasureChart({ field, today, measure }) {
  const { t } = useTranslation('layers');
  const { formatDate, formatDayMonth, formatNumber, formatPercent } = useFormat();
  const getErrorMessage = useErrorMessage();
  const { samples, controlDates, isLoading, error } = useCandelillaTrend(field, today);
  if (error) return <Banner tone="danger" message={getErrorMessage(error)} />;
  if (isLoading) return <SkeletonBlock height={SKELETON_HEIGHT} />;

  const points = samples
    .filter((sample) => sample[measure] !== null)
    .map((sample) => ({ x: Date.parse(sample.at), y: sample[measure] }));
  if (points.length === 0) {
    return <Text color="muted">{t(samples.length === 0 ? 'trend.noSamples' : 'trend.noTraps')}</Text>;
  }

  const { timeZone } = field;
  const isIncidence = measure === 'incidencePct';
  const title = t(`trend.titles.${measure}`);
  const latest = points.at(-1);
  const threshold = {
    value: PEST_HIGH_INCIDENCE_PCT,
    label: t('trend.threshold', { percent: PEST_HIGH_INCIDENCE_PCT }),
  };
  return (
    <>
      <Column gap={0}>
        <Text variant="figure" color={isIncidence && latest.y >= threshold.value ? 'danger' : 'text'}>
          {isIncidence ? formatPercent(latest.y) : formatNumber(latest.y)}
        </Text>
        <Text variant="caption" color="muted">
          {`${title} · ${formatDate(getLocalDate(latest.x, timeZone))}`}
        </Text>
      </Column>
      <LineChart
        title={title}
        height={CHART_HEIGHT}
        series={[{ points }]}
        formatX={(instant) => formatDayMonth(getLocalDate(instant, timeZone))}
        markers={controlDates.map((date) => ({
          x: Date.parse(toInstant(date, '12:00', timeZone)),
          label: t('vocabulary:taskType.application'),
        }))}
        {...(isIncidence && { unit: '%', threshold })}
      />
    </>
  );
}

/** The candelilla charts of `field`. Renders nothing for a field that was never sampled. */
export function CandelillaTrend({ field, today }) {
  const { t } = useTranslation('layers');
  const [measure, setMeasure] = useState(MEASURES[0]);
  if (!field.summary.lastCandelilla) return null;
  return (
    <Section title={t('trend.title')} description={t('trend.period')}>
      <Card>
        <SegmentedControl
          aria-label={t('trend.measure')}
          options={MEASURES.map((value) => ({ value, label: t(`trend.measures.${value}`) }))}
          value={measure}
          onChange={setMeasure}
        />
        <MeasureChart field={field} today={today} measure={measure} />
      </Card>
    </Section>
  );
}
