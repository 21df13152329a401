import { isForecastFresh, RAINY_PROBABILITY_PCT, WINDY_SPEED_MS } from '@zafral/domain/weather/forecast.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { useNow, useToday } from '../../../services/time/hooks.js';
import { useForecast } from '../../../services/weather/hooks.js';
import { spacing } from '../../../styles/tokens.js';
import { useFarm } from '../../farms/hooks/useFarm.js';
import { FarmTabScreen } from '../../farms/ui/FarmTabScreen.js';
import { TaskCard } from '../../tasks/index.js';
import { Banner, Button, Column, EmptyState, Row, Section, Skeleton, Text, useIsDesktop } from '../../ui/index.js';
import { useTasksAtRisk } from '../hooks/useTasksAtRisk.js';
import { ForecastDays } from './ForecastDays.js';
import { TodayCard } from './TodayCard.js';

const renderTask = ({ item }) => <TaskCard task={item} />;

function MissingForecast({ error, isFetching, refreshForecast }) {
  const { t } = useTranslation('weather');
  if (!error) return <Skeleton count={4} />;
  const retryAction = { label: t('common:actions.retry'), icon: 'refresh', variant: 'secondary' };
  return (
    <EmptyState
      icon="weather-cloudy-alert"
      tone="neutral"
      title={t('unavailable.title')}
      message={t(error.status === null ? 'unavailable.offline' : 'unavailable.source')}
      action={{ ...retryAction, loading: isFetching, onPress: refreshForecast }}
    />
  );
}

function Forecast({ forecast, isFetching, refreshForecast, today, timeZone }) {
  const { t } = useTranslation('weather');
  const { formatAge, formatDateTime } = useFormat();
  const now = useNow();
  const upcomingDays = forecast.days.filter(({ date }) => date >= today);
  const hasEnded = upcomingDays.length === 0;
  return (
    <>
      <Row>
        <Column flex gap={0}>
          <Text variant="label">{t('updated', { age: formatAge(forecast.fetchedAt, now) })}</Text>
          <Text variant="caption" color="muted">
            {formatDateTime(forecast.fetchedAt, timeZone)}
          </Text>
        </Column>
        <Button
          compact
          variant="ghost"
          icon="refresh"
          label={t('refresh')}
          loading={isFetching}
          onPress={refreshForecast}
        />
      </Row>
      {!isForecastFresh(forecast, now) && (
        <Banner tone="warning" icon="clock-alert-outline" message={t(hasEnded ? 'ended' : 'stale')} />
      )}
      {upcomingDays[0]?.date === today && <TodayCard day={upcomingDays[0]} />}
      <ForecastDays days={hasEnded ? forecast.days : upcomingDays} today={today} />
      <Column gap="xs">
        <Text variant="caption" color="muted">
          {t('legend', { rainProbPct: RAINY_PROBABILITY_PCT, windMs: WINDY_SPEED_MS })}
        </Text>
        <Text variant="small" color="muted">
          {t('credit')}
        </Text>
      </Column>
    </>
  );
}

export function WeatherTab() {
  const { t } = useTranslation('weather');
  const farm = useFarm();
  const isDesktop = useIsDesktop();
  const today = useToday(farm.timeZone);
  const forecastState = useForecast(farm);
  const tasks = useTasksAtRisk(farm.id, forecastState.forecast, today);
  const hasAside = isDesktop && tasks.length > 0;
  const forecast = forecastState.forecast ? (
    <Forecast {...forecastState} today={today} timeZone={farm.timeZone} />
  ) : (
    <MissingForecast {...forecastState} />
  );
  return (
    <FarmTabScreen
      tab="weather"
      aside={hasAside && forecast}
      list={{ data: tasks, gap: spacing.sm, initialNumToRender: 3, renderItem: renderTask }}
    >
      {!hasAside && forecast}
      {tasks.length > 0 && <Section title={t('atRisk.title')} description={t('atRisk.description')} />}
    </FarmTabScreen>
  );
}
