// A date is a calendar day, 'YYYY-MM-DD'. An instant is epoch milliseconds or an ISO 8601 string.
// Zone conversion uses Intl.DateTimeFormat directly: Hermes has it built in, while @date-fns/tz needs polyfills there.
import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { getOrCreate } from './collections.js';

const MAX_CACHED_OFFSET_COUNT = 10_000;

const formattersByTimeZone = new Map();
// A call to Intl is slow, and one screen converts an instant for each of thousands of fields.
const offsetsByDay = new Map();
const datesByDayIndex = new Map();

function getFormatter(timeZone) {
  const key = timeZone.toLowerCase();
  if (!formattersByTimeZone.has(key)) {
    const digits = { year: 'numeric', month: '2-digit', day: '2-digit', hour: '2-digit', minute: '2-digit' };
    formattersByTimeZone.set(key, new Intl.DateTimeFormat('en-US', { timeZone, hourCycle: 'h23', ...digits }));
  }
  return formattersByTimeZone.get(key);
}

function formatWallClock(time, timeZone) {
  const [month, day, year, hour, minute] = getFormatter(timeZone).format(time).match(/\d+/g);
  // Hermes on Android formats every 24-hour cycle as 1 to 24.
  return `${year}-${month}-${day}T${hour === '24' ? '00' : hour}:${minute}`;
}

/** Returns the milliseconds by which `timeZone` is ahead of UTC at `time`, a whole minute. */
const getUtcOffset = (time, timeZone) => Date.parse(`${formatWallClock(time, timeZone)}:00Z`) - time;

/** Returns the offset of `timeZone` throughout the UTC day of `time`, or null when it changes on that day. */
function getDayOffset(time, timeZone) {
  const dayIndex = Math.floor(time / millisecondsInDay);
  const key = `${dayIndex} ${timeZone}`;
  if (!offsetsByDay.has(key)) {
    if (offsetsByDay.size >= MAX_CACHED_OFFSET_COUNT) offsetsByDay.clear();
    const [start, end] = [dayIndex, dayIndex + 1].map((index) => getUtcOffset(index * millisecondsInDay, timeZone));
    offsetsByDay.set(key, start === end ? start : null);
  }
  return offsetsByDay.get(key);
}

/** Returns the wall-clock time of `instant` in `timeZone` as 'YYYY-MM-DDTHH:mm'. */
export function getLocalDateTime(instant, timeZone) {
  const time = new Date(instant).getTime();
  const offset = getDayOffset(time, timeZone);
  return offset === null ? formatWallClock(time, timeZone) : new Date(time + offset).toISOString().slice(0, 16);
}

const formatDayIndex = (dayIndex) => new Date(dayIndex * millisecondsInDay).toISOString().slice(0, 10);

export function getLocalDate(instant, timeZone) {
  const time = new Date(instant).getTime();
  const offset = getDayOffset(time, timeZone);
  if (offset === null) return formatWallClock(time, timeZone).slice(0, 10);
  return getOrCreate(datesByDayIndex, Math.floor((time + offset) / millisecondsInDay), formatDayIndex);
}

/** Returns 'HH:mm'. */
export const getLocalTime = (instant, timeZone) => getLocalDateTime(instant, timeZone).slice(11);

/** Returns the ISO instant at which clocks in `timeZone` read `date` and `time` ('HH:mm' or 'HH:mm:ss'). */
export function toInstant(date, time, timeZone) {
  const wallClockMinute = Date.parse(`${date}T${time.slice(0, 5)}:00Z`);
  const getOffset = (instant) => getUtcOffset(instant, timeZone);
  const firstOffset = getOffset(wallClockMinute - getOffset(wallClockMinute));
  // The offsets differ only for a time that a daylight-saving change skips; the smaller one moves it forward.
  const offset = Math.min(firstOffset, getOffset(wallClockMinute - firstOffset));
  return new Date(Date.parse(`${date}T${time}Z`) - offset).toISOString();
}

export function isTimeZone(timeZone) {
  try {
    return Boolean(getFormatter(timeZone));
  } catch (error) {
    if (error instanceof RangeError || error.name === 'RangeError') return false;
    throw error;
  }
}

export const addDaysToDate = (date, dayCount) =>
  formatISO(addDays(parseISO(date), dayCount), { representation: 'date' });

/** Returns the Monday of the week that contains `date`. */
export const getWeekStartDate = (date) => formatISO(startOfISOWeek(parseISO(date)), { representation: 'date' });

/** Negative when `endDate` is before `startDate`. */
export const countDaysBetween = (startDate, endDate) =>
  (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;

/** Returns the later of two dates or two UTC instants; either may be null. */
export const getLaterDate = (first, second) => (first === null || (second !== null && second > first) ? second : first);

/** `from` and `to` are inclusive; a missing one leaves that end open. */
export const isDateInRange = (date, { from, to }) => (!from || date >= from) && (!to || date <= to);
