import { addDaysToDate, getLocalDate, toInstant } from '@zafral/domain/dates.js';
import { createRandom } from './random.js';

// This zone has no daylight saving time, so every day lasts 24 hours.
export const DEMO_TIME_ZONE = 'America/Caracas';

const HOUR_MS = 3_600_000;
const WORKDAY_START_HOUR = 6;
const WORKDAY_END_HOUR = 17;

/** Returns what every part of the generator shares. A `day` is an offset from today on the farm: -1 is yesterday. */
export function createGeneratorContext({ seed, now, language = 'en' }) {
  const today = getLocalDate(now, DEMO_TIME_ZONE);
  const midnight = Date.parse(toInstant(today, '00:00', DEMO_TIME_ZONE));
  const elapsedFraction = Math.min(1, (now - midnight) / (WORKDAY_END_HOUR * HOUR_MS));

  return {
    random: createRandom(seed),
    language,
    getDate: (day) => addDaysToDate(today, day),
    /** Returns the instant at `fraction` of a working day. Today's hours are compressed so that none is after `now`. */
    getInstant(day, fraction) {
      const hour = WORKDAY_START_HOUR + fraction * (WORKDAY_END_HOUR - WORKDAY_START_HOUR);
      return new Date(midnight + (day === 0 ? hour * elapsedFraction : day * 24 + hour) * HOUR_MS).toISOString();
    },
  };
}
