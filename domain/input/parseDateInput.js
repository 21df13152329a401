import { isExists } from 'date-fns/isExists';

const MONTH_NAMES = [
  ['january', 'enero'],
  ['february', 'febrero'],
  ['march', 'marzo'],
  ['april', 'abril'],
  ['may', 'mayo'],
  ['june', 'junio'],
  ['july', 'julio'],
  ['august', 'agosto'],
  ['september', 'septiembre', 'setiembre'],
  ['october', 'octubre'],
  ['november', 'noviembre'],
  ['december', 'diciembre'],
];

// The POSIX convention: two-digit years 69 to 99 are in the twentieth century.
const CENTURY_PIVOT = 69;

const isNumeric = (token) => /^\d+$/.test(token);

function parseMonth(token) {
  if (isNumeric(token)) return Number(token);
  return MONTH_NAMES.findIndex((names) => token.length >= 3 && names.some((name) => name.startsWith(token))) + 1;
}

function parseYear(token) {
  if (/^\d{2}$/.test(token)) return Number(token) + (Number(token) < CENTURY_PIVOT ? 2000 : 1900);
  return /^[12]\d{3}$/.test(token) ? Number(token) : NaN;
}

function orderTokens([first, second, third], dateOrder) {
  if (/^\d{4}$/.test(first)) return [first, second, third];
  const isMonthFirst = !isNumeric(first) || (isNumeric(second) && dateOrder === 'mdy');
  return isMonthFirst ? [third, first, second] : [third, second, first];
}

/**
 * Parses a typed calendar date: ISO, numeric in `dateOrder` ('dmy' or 'mdy'), or with an English or Spanish month name.
 *
 * @returns {string | null} 'YYYY-MM-DD', or null when `text` names no existing day.
 */
export function parseDateInput(text, { dateOrder = 'dmy' } = {}) {
  const tokens = text
    .toLowerCase()
    .split(/[\s/.,-]+/)
    .filter((token) => !['', 'de', 'del'].includes(token));
  if (tokens.length !== 3) return null;

  const [yearToken, monthToken, dayToken] = orderTokens(tokens, dateOrder);
  const [year, month, day] = [parseYear(yearToken), parseMonth(monthToken), Number(dayToken)];
  if (!isNumeric(dayToken) || !isExists(year, month - 1, day)) return null;
  return [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
}
