import { addDaysToDate, getLocalDate } from '@zafral/domain/dates.js';

/** From today: two fair days, a rainy one, a rainy and windy one, a windy one, and two more fair days. */
const FIXED_READINGS = [
  { tMax: 33.2, tMin: 22.1, rainProbPct: 10, windMs: 2.4 },
  { tMax: 32.4, tMin: 22.8, rainProbPct: 35, windMs: 3.1 },
  { tMax: 29.1, tMin: 21.9, rainProbPct: 80, windMs: 3.6 },
  { tMax: 27.6, tMin: 20.7, rainProbPct: 90, windMs: 6.8 },
  { tMax: 30.3, tMin: 20.2, rainProbPct: 25, windMs: 5.7 },
  { tMax: 32.8, tMin: 21.4, rainProbPct: 15, windMs: 2.9 },
  { tMax: 34.5, tMin: 23, rainProbPct: 5, windMs: 1.8 },
];

/** A `WeatherSource` that returns `FIXED_READINGS` for any location. After `setAvailable(false)` it rejects. */
export function createFixedWeatherSource(clock) {
  let isAvailable = true;

  return {
    setAvailable(isNowAvailable) {
      isAvailable = isNowAvailable;
    },
    async fetchDays({ timeZone }) {
      if (!isAvailable) throw new Error('The fixed weather source is set to unavailable.');
      const today = getLocalDate(clock.now(), timeZone);
      return FIXED_READINGS.map((readings, index) => ({ date: addDaysToDate(today, index), ...readings }));
    },
  };
}
