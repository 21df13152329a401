// A cell is text or a number. `normalizeCell` turns every blank one into ''.
import { addDaysToDate } from '../dates.js';
import { parseDateInput } from '../input/parseDateInput.js';
import { parseNumberInput } from '../input/parseNumberInput.js';
import { findUnit } from './columns.js';
import { unescapeFormula } from './formulaText.js';

// Longer than any valid value, so that the schemas still refuse a truncated cell.
const MAX_CELL_LENGTH = 250;
const INVISIBLE_CHARACTERS = /[\0\u200b\ufeff]/g;
const MISSING_VALUE = /^([-–—?.]+|#?n\/?[ad]|s\/[dnf]|null|none|nan|0+[-/]0+[-/]0+)$/i;

const SERIAL_EPOCH = '1899-12-30';
// From 1954 to 2118: a smaller number is a year or a count.
const [MIN_SERIAL, MAX_SERIAL] = [20_000, 80_000];
const SECONDS_PER_DAY = 86_400;
const TIME_SUFFIX =
  /(?:t|,?\s+)(\d{1,2}):([0-5]\d)(?::([0-5]\d)(?:[.,]\d+)?)?\s*(?:([ap])\.?\s?m\.?)?\s*(z|utc|[+-](?:0\d|1[0-4])(?::?[0-5]\d)?)?$/i;

export function normalizeCell(cell) {
  if (typeof cell === 'number') return Number.isFinite(cell) ? cell : '';
  const text = String(cell ?? '')
    .replace(INVISIBLE_CHARACTERS, '')
    .trim();
  return text.slice(0, MAX_CELL_LENGTH);
}

/** Also undoes what keeps a CSV cell as text in Excel: an apostrophe before a formula, and ="007" for leading zeros. */
export const normalizeCsvCell = (text) => unescapeFormula(normalizeCell(text).replace(/^="(.*)"$/, '$1'));

export const isMissingValue = (cell) => cell === '' || MISSING_VALUE.test(cell);

function parseSerial(serial) {
  const secondCount = Math.round(serial * SECONDS_PER_DAY);
  const date = addDaysToDate(SERIAL_EPOCH, Math.floor(secondCount / SECONDS_PER_DAY));
  if (secondCount % SECONDS_PER_DAY === 0) return { date };
  return { date, time: new Date(secondCount * 1000).toISOString().slice(11, 19) };
}

function parseTime([, hourText, minute, second = '00', meridiem, zone]) {
  const hour = meridiem ? (Number(hourText) % 12) + (/p/i.test(meridiem) ? 12 : 0) : Number(hourText);
  if (hour > 23) return null;
  const offset = zone && (/^[+-]/.test(zone) ? `${zone.slice(0, 3)}:${zone.slice(3).slice(-2) || '00'}` : 'Z');
  return { time: `${String(hour).padStart(2, '0')}:${minute}:${second}`, offset };
}

/** Returns `{date, time?, offset?}` for a written date or an Excel serial number, or null for anything else. */
export function parseDateCell(cell, dateOrder) {
  const text = String(cell);
  const serial = Number(text.replace(',', '.'));
  if (serial >= MIN_SERIAL && serial < MAX_SERIAL) return parseSerial(serial);
  const timeMatch = TIME_SUFFIX.exec(text);
  const dateText = text.slice(0, timeMatch?.index).replace(/^((?:19|20)\d\d)(\d\d)(\d\d)$/, '$1-$2-$3');
  // With no `dateOrder`, the file has no date that reads both ways.
  const date = dateOrder
    ? parseDateInput(dateText, { dateOrder })
    : (parseDateInput(dateText) ?? parseDateInput(dateText, { dateOrder: 'mdy' }));
  const time = timeMatch ? parseTime(timeMatch) : {};
  return date && time && { date, ...time };
}

/** Splits '28,5 t' into `{amount, unit}`. A suffix that is no unit stays in `amount`. */
export function splitUnit(cell) {
  const match = typeof cell === 'string' && /\s*[a-z]+\.?$/i.exec(cell);
  const unit = match ? findUnit(match[0]) : undefined;
  return { amount: unit ? cell.slice(0, match.index) : cell, unit };
}

/** Returns NaN for text that is no number. Without `decimalSeparator`, `range` decides as in a number input. */
export function parseNumberCell(cell, decimalSeparator, range) {
  if (typeof cell === 'number') return cell;
  if (/^\d([.,]\d+)?e[+-]?\d\d?$/i.test(cell)) return Number(cell.replace(',', '.'));
  return parseNumberInput(cell, decimalSeparator ? { locale: decimalSeparator === ',' ? 'es' : 'en' } : range) ?? NaN;
}
