import { addDaysToDate, getLocalDate, toInstant } from '../dates.js';

export const ALERT_JOB_TIME = '06:00';

/** Returns the latest instant, up to `now`, at which the alert job was due in `timeZone`, as epoch milliseconds. */
export function getLastScheduledTime(now, timeZone) {
  const getScheduledTime = (date) => Date.parse(toInstant(date, ALERT_JOB_TIME, timeZone));
  const today = getLocalDate(now, timeZone);
  return getScheduledTime(getScheduledTime(today) <= now ? today : addDaysToDate(today, -1));
}
