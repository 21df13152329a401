import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listFieldsToIrrigate, sumAreaHa } from '../fields/fieldLists.js';
import { sortByName } from '../text.js';

const createField = (name, irrigationPriority, at) => ({
  name,
  irrigationPriority,
  summary: { lastWaterStress: at && { at } },
});
const listNames = (fields) => fields.map(({ name }) => name);

test('the irrigation list has high before medium priority, each with the oldest reading first', () => {
  const fields = [
    createField('medium', 'medium', '2026-03-01T12:00:00.000Z'),
    createField('recent high', 'high', '2026-03-09T12:00:00.000Z'),
    createField('low', 'low', '2026-03-01T12:00:00.000Z'),
    createField('unread', null, null),
    createField('old high', 'high', '2026-03-05T12:00:00.000Z'),
  ];
  assert.deepEqual(listNames(listFieldsToIrrigate(fields)), ['old high', 'recent high', 'medium']);
});

test('sums areas to two decimals', () => {
  assert.equal(sumAreaHa([{ areaHa: 0.1 }, { areaHa: 0.2 }]), 0.3);
});

test('sorts names numerically without changing the input', () => {
  assert.deepEqual(listNames(sortByName(Object.freeze([{ name: 'T10' }, { name: 'T2' }]))), ['T2', 'T10']);
});
