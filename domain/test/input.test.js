import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseDateInput } from '../input/parseDateInput.js';
import { formatNumberInput, parseNumberInput } from '../input/parseNumberInput.js';

// [text, options, expected in English, expected in Spanish]
const NUMBER_CASES = [
  ['1,5', {}, 1.5, 1.5],
  ['1.5', {}, 1.5, 1.5],
  ['30,000', {}, 30000, 30],
  ['30.000', {}, 30, 30000],
  ['30,000', { isInteger: true }, 30000, 30000],
  ['30.000', { isInteger: true }, 30000, 30000],
  ['0,125', {}, 0.125, 0.125],
  ['0.125', {}, 0.125, 0.125],
  ['1,250', { max: 5 }, 1.25, 1.25],
  ['-69.203', { max: 180 }, -69.203, -69.203],
  ['1.234,5', {}, 1234.5, 1234.5],
  ['1,234.567', {}, 1234.567, 1234.567],
  ['1.234.567', {}, 1234567, 1234567],
  ['1234.567', {}, 1234.567, 1234.567],
  [' 30\u00A0000,5 ', {}, 30000.5, 30000.5],
  [',5', {}, 0.5, 0.5],
  ['12.', {}, 12, 12],
  ['−45', {}, -45, -45],
  ['-0', {}, 0, 0],
  ['  ', {}, null, null],
];

for (const [text, options, ...expected] of NUMBER_CASES) {
  test(`parses the number "${text}" with ${JSON.stringify(options)}`, () => {
    assert.deepEqual(
      ['en', 'es'].map((locale) => parseNumberInput(text, { locale, ...options })),
      expected,
    );
  });
}

test('returns NaN for text that is not a number', () => {
  for (const text of ['abc', '-', '.', '1,2,3', '1..5', '1 2', '12 kg', '1e3', '0x10', '1,23.4', '9'.repeat(400)]) {
    assert.equal(parseNumberInput(text), NaN, text);
  }
});

test('a formatted number parses back to the same value', () => {
  const property = fc.property(fc.integer(), fc.nat(8), fc.constantFrom('en', 'es'), (digits, decimalCount, locale) => {
    const value = Number(`${digits}e-${decimalCount}`);
    assert.equal(parseNumberInput(formatNumberInput(value, locale), { locale }), value);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('parses dates in ISO, numeric and named-month forms', () => {
  for (const text of ['2026-03-04', '4/3/2026', '04.03.26', '4 de marzo de 2026', 'Mar 4, 2026', '4-mar-26']) {
    assert.equal(parseDateInput(text), '2026-03-04', text);
  }
  assert.equal(parseDateInput('3/4/2026', { dateOrder: 'mdy' }), '2026-03-04');
  assert.equal(parseDateInput('1/12/98'), '1998-12-01');
});

test('returns null for a date that does not exist', () => {
  for (const text of ['', '29/2/2026', '1/13/2026', '4/3', '4 ma 2026', '0202-03-04']) {
    assert.equal(parseDateInput(text), null, text);
  }
});
