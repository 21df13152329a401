import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseDateCell } from '../imports/cells.js';
import { DELIVERY_COLUMNS, FIELD_COLUMNS, matchColumns } from '../imports/columns.js';
import { escapeFormula, unescapeFormula } from '../imports/formulaText.js';
import { inferDateOrder } from '../imports/inferOptions.js';
import { suggestFarmCenter } from '../imports/suggestCenter.js';
import { formatRatoon, parseRatoon } from '../vocabulary/ratoonLabels.js';

test('every exported header and ratoon label is recognised', () => {
  for (const language of ['en', 'es']) {
    for (const columns of [FIELD_COLUMNS, DELIVERY_COLUMNS]) {
      const expected = Object.fromEntries(
        Object.entries(columns).map(([name, { headers }]) => [name, headers[language]]),
      );
      assert.deepEqual(matchColumns(columns, ['Name', 'Code', ...Object.values(expected)]), expected);
    }
    for (const ratoon of [0, 1, 12]) assert.equal(parseRatoon(formatRatoon(ratoon, language)), ratoon);
  }
});

test('ratoon labels', () => {
  const labelsByRatoon = [
    '0|PLANTILLA|PL|Caña planta',
    'SC1|Soca|R1|1ra soca|1st ratoon',
    'Soca 2|SC-02|Resoca|Soca II|2ª soca|2.0',
  ];
  labelsByRatoon.forEach((labels, ratoon) => {
    for (const label of labels.split('|')) assert.equal(parseRatoon(label), ratoon, label);
  });
  for (const label of ['1.5', '-1', 'Corte 2', 'vieja']) assert.equal(parseRatoon(label), null, label);
});

test('date cells', () => {
  for (const cell of [
    '4/3/24',
    '04.03.2024',
    '2024/03/04',
    '4-mar-24',
    '4 de marzo de 2024',
    'March 4, 2024',
    20240304,
    45355,
    '45355',
  ]) {
    assert.deepEqual(parseDateCell(cell, 'dmy'), { date: '2024-03-04' }, String(cell));
  }
  for (const cell of [45355.75, '4/3/2024 6:00 PM', '2024-03-04T18:00:00.000', '4/3/2024, 06:00:00 p. m.']) {
    assert.equal(parseDateCell(cell, 'dmy').time, '18:00:00', String(cell));
  }
  assert.deepEqual(
    ['Z', '-06', '+0530'].map((zone) => parseDateCell(`2024-03-04T18:00${zone}`).offset),
    ['Z', '-06:00', '+05:30'],
  );
  for (const cell of [2024, '03/2024', '30/02/2024', '4/3/2024 25:00']) assert.equal(parseDateCell(cell, 'dmy'), null);
});

test('one date settles the order of all, unless another contradicts it', () => {
  assert.deepEqual(inferDateOrder(['03/04/2024', '04/13/2024']), { value: 'mdy' });
  assert.deepEqual(inferDateOrder(['03/03/2024', '2024-03-04', '4 mar 24 10:11', 45355]), {});
  assert.equal(inferDateOrder(['03/04/2024', '04/13/2024', '13/04/2024']).question.params.example, '03/04/2024');
});

test('escaped text never starts a formula, and reads back', () => {
  const property = fc.property(fc.string({ unit: fc.constantFrom(..."'=+-@a") }), (text) => {
    assert.doesNotMatch(escapeFormula(text), /^[=+\-@]/);
    assert.equal(unescapeFormula(escapeFormula(text)), text);
  });
  fc.assert(property, { seed: 1 });
});

test('a new farm centre is suggested only when the present one is away from the fields', () => {
  const fields = [
    {
      boundary: [
        [10, 20],
        [10.2, 20],
        [10.2, 20.1],
      ],
    },
  ];
  assert.deepEqual(suggestFarmCenter(fields, { centerLng: 0, centerLat: 0 }), { centerLng: 10.1, centerLat: 20.05 });
  assert.equal(suggestFarmCenter(fields, { centerLng: 9.99, centerLat: 20 }), null);
});
