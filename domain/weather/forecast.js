import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';
import { countDaysBetween } from '../dates.js';
import { isTaskOpen } from '../tasks/taskStatus.js';

export const FORECAST_DAY_COUNT = 7;
export const FORECAST_MAX_AGE_MS = 3 * millisecondsInHour;
export const RAINY_PROBABILITY_PCT = 50;
export const WINDY_SPEED_MS = 4.5;

const readingSchema = z.number().nullable();

export const forecastSchema = z.object({
  fetchedAt: z.iso.datetime(),
  days: z
    .array(
      z.object({
        date: z.iso.date(),
        tMax: readingSchema,
        tMin: readingSchema,
        rainProbPct: readingSchema,
        windMs: readingSchema,
      }),
    )
    .min(1),
});

/** The absolute difference keeps a clock that is set far back from holding a forecast indefinitely. */
export const isForecastFresh = ({ fetchedAt }, now) => Math.abs(now - Date.parse(fetchedAt)) < FORECAST_MAX_AGE_MS;

export const isRainyDay = ({ rainProbPct }) => (rainProbPct ?? 0) >= RAINY_PROBABILITY_PCT;

export const isWindyDay = ({ windMs }) => (windMs ?? 0) >= WINDY_SPEED_MS;

/** Returns 'rain', 'wind', 'rain_and_wind' or null. A missing reading is no risk. */
export function getApplicationRisk(day) {
  if (isRainyDay(day)) return isWindyDay(day) ? 'rain_and_wind' : 'rain';
  return isWindyDay(day) ? 'wind' : null;
}

/** True for an open application that is due within the days of a forecast made `today`. */
export function isForecastRelevant(task, today) {
  const dayOffset = countDaysBetween(today, task.dueDate);
  return task.type === 'application' && isTaskOpen(task) && dayOffset >= 0 && dayOffset < FORECAST_DAY_COUNT;
}
