import { roundTo } from '@zafral/domain/numbers.js';

export const MISSING_VALUE = '—';
const MINUTE_MS = 60_000;
const MINUTES_PER_DAY = 1440;
const DAY_MONTH = { day: 'numeric', month: 'short' };
const FULL_DATE = { ...DAY_MONTH, year: 'numeric' };
const CLOCK_TIME = { hour: 'numeric', minute: '2-digit' };

const formatterCache = new Map();

function getFormatter(kind, language, options) {
  const cacheKey = `${kind}:${language}:${JSON.stringify(options)}`;
  if (!formatterCache.has(cacheKey)) formatterCache.set(cacheKey, new Intl[kind](language, options));
  return formatterCache.get(cacheKey);
}

/** Converts 'YYYY-MM-DD' or 'YYYY-MM' to noon in the device's zone, so that no UTC offset can shift the day. */
export function toDeviceDate(calendarDate) {
  const [year, month, day = 1] = calendarDate.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

const allowMissing =
  (formatValue) =>
  (value, ...options) =>
    value == null || Number.isNaN(value) ? MISSING_VALUE : formatValue(value, ...options);

/** Builds the formatters of one language. Each returns a dash for a null, undefined or NaN value. */
export function createFormat(language, t) {
  // Rounded first: Hermes on iOS rounds a half to the even digit.
  const formatNumber = (value, { decimals, maxDecimals = 2 } = {}) =>
    getFormatter('NumberFormat', language, {
      minimumFractionDigits: decimals ?? 0,
      maximumFractionDigits: decimals ?? maxDecimals,
    }).format(roundTo(value, decimals ?? maxDecimals));
  const formatQuantity = (value, unit, options) => `${formatNumber(value, options)}\u00A0${unit}`;
  const createDateFormatter = (options) => (calendarDate) =>
    getFormatter('DateTimeFormat', language, options).format(toDeviceDate(calendarDate));
  // Hermes on Android formats every 24-hour cycle as 1 to 24.
  const createInstantFormatter = (options) => (instant, timeZone) =>
    getFormatter('DateTimeFormat', language, { ...options, timeZone })
      .format(new Date(instant))
      .replace(/\b24:/, '0:');

  function formatDayOffset(dayCount) {
    if (dayCount === 0) return t('common:time.today');
    return t(dayCount < 0 ? 'common:time.pastDays' : 'common:time.futureDays', { count: Math.abs(dayCount) });
  }

  function formatAge(instant, now) {
    const minuteCount = Math.floor((now - new Date(instant).getTime()) / MINUTE_MS);
    if (minuteCount < 1) return t('common:time.justNow');
    if (minuteCount < 60) return t('common:time.minutesAgo', { count: minuteCount });
    if (minuteCount < MINUTES_PER_DAY) return t('common:time.hoursAgo', { count: Math.floor(minuteCount / 60) });
    return t('common:time.daysAgo', { count: Math.floor(minuteCount / MINUTES_PER_DAY) });
  }

  const formatters = {
    formatNumber,
    formatQuantity,
    formatHectares: (value) => formatQuantity(value, 'ha', { decimals: 2 }),
    formatTonnes: (value, options) => formatQuantity(value, 't', options),
    formatPercent: (value, options) => `${formatNumber(value, { maxDecimals: 1, ...options })}%`,
    formatDate: createDateFormatter(FULL_DATE),
    formatSpelledDate: createDateFormatter({ ...FULL_DATE, month: 'long' }),
    formatDayMonth: createDateFormatter(DAY_MONTH),
    formatWeekday: createDateFormatter({ weekday: 'short' }),
    formatLongDate: createDateFormatter({ weekday: 'long', day: 'numeric', month: 'long' }),
    formatMonth: createDateFormatter({ month: 'short', year: 'numeric' }),
    formatShortMonth: createDateFormatter({ month: 'short' }),
    formatDateTime: createInstantFormatter({ ...FULL_DATE, ...CLOCK_TIME }),
    formatTime: createInstantFormatter(CLOCK_TIME),
    formatDayOffset,
    formatAge,
  };
  return {
    language,
    ...Object.fromEntries(Object.entries(formatters).map(([name, formatValue]) => [name, allowMissing(formatValue)])),
  };
}
