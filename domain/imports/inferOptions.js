// Each function returns `{value}` when the cells settle the option or do not need it, and `{question}` otherwise.
import { parseDateCell, parseNumberCell } from './cells.js';
import { createQuestion } from './details.js';

export const DATE_ORDERS = ['dmy', 'mdy'];
export const DECIMAL_SEPARATORS = [',', '.'];
export const WEIGHT_UNITS = ['kg', 't'];

/** No truck carries this many tonnes, or this few kilograms. */
export const WEIGHT_UNIT_THRESHOLD = 1000;

export const parseTonnes = (amount, decimalSeparator) =>
  parseNumberCell(amount, decimalSeparator, { max: WEIGHT_UNIT_THRESHOLD - 1 });

export const parseKilograms = (amount, decimalSeparator) =>
  parseNumberCell(amount, decimalSeparator, { isInteger: true });

const askOption = (path, choices, example) => ({
  question: createQuestion(path, choices, `${path} is required: "${example}" is ambiguous`, {
    example: String(example),
  }),
});

export function inferDateOrder(cells) {
  const provenOrders = new Set();
  let ambiguousDate;
  for (const text of new Set(cells.map((cell) => /^\d\d?\D+\d\d?\D+\d+/.exec(cell)?.[0] ?? ''))) {
    const [dayFirst, monthFirst] = DATE_ORDERS.map((order) => parseDateCell(text, order)?.date);
    if (dayFirst === monthFirst) continue;
    if (dayFirst && monthFirst) ambiguousDate ??= text;
    else provenOrders.add(dayFirst ? 'dmy' : 'mdy');
  }
  if (provenOrders.size === 1) return { value: [...provenOrders][0] };
  return ambiguousDate ? askOption('dateOrder', DATE_ORDERS, ambiguousDate) : {};
}

/** A separator that is not followed by exactly three digits is decimal. Only contradicting `amounts` raise a question. */
export function inferDecimalSeparator(amounts) {
  const texts = amounts.filter((amount) => typeof amount === 'string');
  const provenSeparators = new Set(texts.flatMap((text) => /([.,])(\d\d?|\d{4,})$/.exec(text)?.[1] ?? []));
  if (provenSeparators.size <= 1) return { value: [...provenSeparators][0] };
  const ambiguousText = texts.find((text) => /^[1-9]\d{0,2}[.,]\d{3}$/.test(text));
  return ambiguousText ? askOption('decimalSeparator', DECIMAL_SEPARATORS, ambiguousText) : {};
}

/** `amounts` are the weights for which neither the header nor the cell names a unit. */
export function inferWeightUnit(amounts, decimalSeparator) {
  const readAmount = (amount) => parseKilograms(amount, decimalSeparator);
  const positiveAmounts = amounts.filter((amount) => readAmount(amount) > 0);
  const smallAmounts = positiveAmounts.filter((amount) => readAmount(amount) < WEIGHT_UNIT_THRESHOLD);
  // Beside a small amount, '28.450' can be tonnes; '28450' cannot, and makes the small one a typing error.
  const largeAmounts = positiveAmounts.filter((amount) => parseTonnes(amount) >= WEIGHT_UNIT_THRESHOLD);
  if (smallAmounts.length === 0 || smallAmounts.length < largeAmounts.length) return { value: 'kg' };
  return askOption('weightUnit', WEIGHT_UNITS, smallAmounts[0]);
}
