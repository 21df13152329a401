import { normalizeSearchText } from '../text.js';

const LABELS = { en: { plantCane: 'Plant cane', ratoon: 'Ratoon' }, es: { plantCane: 'Plantilla', ratoon: 'Soca' } };

// By ratoon number: the names that stand alone, and the ordinals that go with the word for ratoon.
const NAMES = [/^(plantilla|planta|cana planta|plant cane|plant|pla?|pc|p)$/, /^(soca|ratoon)$/, /^resoca$/];
const ORDINALS = [
  'i primera first',
  'ii segunda second',
  'iii tercera third',
  'iv cuarta fourth',
  'v quinta fifth',
  'vi sexta sixth',
  'vii septima seventh',
  'viii octava eighth',
  'ix novena ninth',
].map((words) => words.split(' '));
const RATOON_WORD = /^(soca|ratoon|sc|s|r)[\s.#-]*|[\s.]*(soca|ratoon|r)$/;

export const formatRatoon = (ratoon, language) =>
  ratoon === 0 ? LABELS[language].plantCane : `${LABELS[language].ratoon} ${ratoon}`;

/** Parses '2', 'SC1', 'Soca 2', '3rd ratoon' or 'Plantilla'. Returns null for any other `text`. */
export function parseRatoon(text) {
  const label = normalizeSearchText(text);
  const namedRatoon = NAMES.findIndex((pattern) => pattern.test(label));
  if (namedRatoon !== -1) return namedRatoon;
  const numeral = label.replace(RATOON_WORD, '');
  const digits = /^(\d+)([.,]0+|\.?[ªº°]|st|nd|rd|th|[a-z]{0,2}a)?$/.exec(numeral)?.[1];
  return digits ? Number(digits) : ORDINALS.findIndex((words) => words.includes(numeral)) + 1 || null;
}
