const SEPARATOR_PATTERN = /[.,]/g;
const GROUPED_DIGITS_PATTERN = /^[1-9]\d{0,2}([.,\s'’])\d{3}(\1\d{3})*$/;

const decimalSeparators = new Map();

export function getDecimalSeparator(locale) {
  if (!decimalSeparators.has(locale)) decimalSeparators.set(locale, new Intl.NumberFormat(locale).format(1.5)[1]);
  return decimalSeparators.get(locale);
}

/** Returns the index of the decimal separator in the unsigned `text`, or -1 when every separator groups thousands. */
function findDecimalIndex(text, { locale, isInteger, max }) {
  const separators = text.match(SEPARATOR_PATTERN) ?? [];
  if (separators.length === 0) return -1;
  const lastSeparator = separators.at(-1);
  const index = text.lastIndexOf(lastSeparator);
  if (separators.length > 1) return separators[0] === lastSeparator ? -1 : index;
  if (!GROUPED_DIGITS_PATTERN.test(text)) return index;
  if (isInteger) return -1;
  return max < 1000 || lastSeparator === getDecimalSeparator(locale) ? index : -1;
}

/**
 * Parses a typed number with a decimal comma or point and optional thousands separators.
 *
 * One separator followed by exactly three digits is ambiguous. It is decimal after a lone 0, groups thousands when
 * `isInteger`, is decimal when `max` is under 1,000, and otherwise follows `locale`.
 *
 * @returns {number | null} null for blank text, NaN for text that is not a number.
 */
export function parseNumberInput(text, { locale = 'en', isInteger = false, max = Infinity } = {}) {
  if (text.trim() === '') return null;
  const [, sign, unsignedText] = /^([-+−–]?)\s*([^]*)$/.exec(text.trim());
  const decimalIndex = findDecimalIndex(unsignedText, { locale, isInteger, max });
  const integerPart = decimalIndex === -1 ? unsignedText : unsignedText.slice(0, decimalIndex);
  const fractionPart = decimalIndex === -1 ? '' : unsignedText.slice(decimalIndex + 1);
  if (!/^\d*$/.test(fractionPart)) return NaN;
  if (!/^\d*$/.test(integerPart) && !GROUPED_DIGITS_PATTERN.test(integerPart)) return NaN;

  const magnitude = Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`);
  if (!Number.isFinite(magnitude)) return NaN;
  return sign && sign !== '+' && magnitude !== 0 ? -magnitude : magnitude;
}

/** Formats `value` as ungrouped text that `parseNumberInput` reads back in the same `locale`. */
export function formatNumberInput(value, locale) {
  const text = /e-/.test(String(value)) ? value.toFixed(12).replace(/\.?0+$/, '') : String(value);
  return text.replace('.', getDecimalSeparator(locale));
}
