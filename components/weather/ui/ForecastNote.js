import { joinDetails } from '@zafral/domain/text.js';
import { getApplicationRisk, isForecastFresh, isForecastRelevant } from '@zafral/domain/weather/forecast.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecord } from '../../../services/records/hooks.js';
import { useNow } from '../../../services/time/hooks.js';
import { useForecast } from '../../../services/weather/hooks.js';
import { spacing } from '../../../styles/tokens.js';
import { Badge, Banner, IconBadge } from '../../ui/index.js';
import { useWeatherFormat } from '../hooks/useWeatherFormat.js';

function RiskNote({ farm, date, isDetailed, isIconOnly }) {
  const { t } = useTranslation('weather');
  const { formatAge, formatLongDate } = useFormat();
  const formatDay = useWeatherFormat();
  const now = useNow();
  const { forecast } = useForecast(farm);
  const day = forecast?.days.find((candidate) => candidate.date === date);
  const risk = day && getApplicationRisk(day);
  if (!risk) return null;

  const { icon, rain, wind } = formatDay(day);
  const age = !isForecastFresh(forecast, now) && t('updated', { age: formatAge(forecast.fetchedAt, now) });
  const readings = joinDetails([t('note.readings', { rain, wind }), age]);
  if (isIconOnly) return <IconBadge tone="warning" icon={icon} label={readings} />;
  if (!isDetailed) return <Badge tone="warning" icon={icon} label={readings} style={{ marginTop: spacing.xs }} />;
  return (
    <Banner
      tone="warning"
      icon={icon}
      title={t(`note.${risk}`, { date: formatLongDate(date) })}
      message={readings}
      action={{ label: t('note.action'), onPress: () => router.push(`/farms/${farm.id}/weather`) }}
    />
  );
}

/** Shows the forecast of an application's due date when that day is rainy or windy: a badge, or a banner if `isDetailed`. */
export function ForecastNote({ task, today, isDetailed = false, isIconOnly = false }) {
  const farm = useRecord('farm', task.farmId);
  if (!farm || !isForecastRelevant(task, today)) return null;
  return <RiskNote farm={farm} date={task.dueDate} isDetailed={isDetailed} isIconOnly={isIconOnly} />;
}
