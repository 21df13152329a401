import { isRainyDay, isWindyDay } from '@zafral/domain/weather/forecast.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';

const POSSIBLE_RAIN_PROBABILITY_PCT = 30;

const OUTLOOK_APPEARANCE = {
  rainLikely: { icon: 'weather-pouring', tone: 'info' },
  windy: { icon: 'weather-windy', tone: 'neutral' },
  rainPossible: { icon: 'weather-partly-rainy', tone: 'info' },
  dry: { icon: 'white-balance-sunny', tone: 'warning' },
  unknown: { icon: 'cloud-question-outline', tone: 'neutral' },
};

function getOutlookName(day) {
  if (isRainyDay(day)) return 'rainLikely';
  if (isWindyDay(day)) return 'windy';
  if (day.rainProbPct === null) return 'unknown';
  return day.rainProbPct >= POSSIBLE_RAIN_PROBABILITY_PCT ? 'rainPossible' : 'dry';
}

/** Returns `formatDay(day)`, which gives its `icon`, `tone` and `outlook`, and `high`, `low`, `rain` and `wind` as text. */
export function useWeatherFormat() {
  const { t } = useTranslation('weather');
  const { formatNumber, formatPercent, formatQuantity } = useFormat();
  // Adding 0 turns the -0 that Math.round can return into 0.
  const formatDegrees = (value) => (value === null ? formatNumber(null) : `${formatNumber(Math.round(value) + 0)}°`);

  return function formatDay(day) {
    const outlookName = getOutlookName(day);
    return {
      ...OUTLOOK_APPEARANCE[outlookName],
      outlook: t(`outlook.${outlookName}`),
      high: formatDegrees(day.tMax),
      low: formatDegrees(day.tMin),
      rain: formatPercent(day.rainProbPct),
      wind: formatQuantity(day.windMs, 'm/s', { decimals: 1 }),
    };
  };
}
