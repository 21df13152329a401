import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sortByValue } from '../sorting.js';

const sortValues = (values, options) => sortByValue(values, (value) => value, options);

test('sorts text in natural order, ignoring accents and letter case', () => {
  assert.deepEqual(sortValues(['T10', 't2', 'Ávila', 'b']), ['Ávila', 'b', 't2', 'T10']);
});

test('sorts numbers by value, including zero, fractions and negatives', () => {
  assert.deepEqual(sortValues([1.5, 0, 1.25, -3, 10]), [-3, 0, 1.25, 1.5, 10]);
});

test('puts missing values last in both directions', () => {
  assert.deepEqual(sortValues([null, 1, 2]), [1, 2, null]);
  assert.deepEqual(sortValues(['', 'a', undefined, 'b'], { isDescending: true }), ['b', 'a', '', undefined]);
});

test('keeps the order of ties in both directions, and does not mutate its input', () => {
  const items = Object.freeze(['bb', 'aa', 'c']);
  const getLength = (item) => item.length;
  assert.deepEqual(sortByValue(items, getLength), ['c', 'bb', 'aa']);
  assert.deepEqual(sortByValue(items, getLength, { isDescending: true }), ['bb', 'aa', 'c']);
});
