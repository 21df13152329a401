import assert from 'node:assert/strict';
import { test } from 'node:test';
import en from '../locales/en/index.js';
import es from '../locales/es/index.js';
import { createFormat } from '../services/i18n/createFormat.js';
import { createI18n } from '../services/i18n/createI18n.js';

// West of UTC, a calendar date that passed through UTC would show as the day before.
process.env.TZ = 'America/Bogota';

const flattenMessages = (messages, prefix = '') =>
  Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );

const listParameters = (message) => [...new Set(message.match(/(?<=\{\{)\w+/g))].sort();
const describeMessages = (messages) =>
  Object.fromEntries(flattenMessages(messages).map(([key, message]) => [key, listParameters(message)]));
const getFormat = (language) => createFormat(language, createI18n(language).t);

test('English and Spanish have the same keys, with the same parameters', () => {
  assert.deepEqual(describeMessages(es), describeMessages(en));
});

test('a message with a count before a word has plural forms', () => {
  const isCounted = ([, message]) => /\{\{count[^}]*\}\} \p{L}/u.test(message);
  const countedKeys = flattenMessages(en)
    .filter(isCounted)
    .map(([key]) => key);
  assert.deepEqual(
    countedKeys.filter((key) => !/_(zero|one|other)$/.test(key)),
    [],
  );
});

test('the label of a figure is singular for a count of one', () => {
  const expectedLabels = {
    'farms:stats.fieldCount': ['Field', 'Fields', 'Tablón', 'Tablones'],
    'harvest:front.deliveryCountLabel': ['Delivery', 'Deliveries', 'Entrega', 'Entregas'],
    'imports:filters.rejected': ['Skipped', 'Skipped', 'Omitido', 'Omitidos'],
    'resources:figures.openTaskCount': ['Open task', 'Open tasks', 'Labor abierta', 'Labores abiertas'],
    'today:lists.due.figure': ['Task due', 'Tasks due', 'Labor', 'Labores'],
  };
  const instances = ['en', 'es'].map(createI18n);
  for (const [key, labels] of Object.entries(expectedLabels)) {
    assert.deepEqual(
      instances.flatMap((i18n) => [1, 2].map((count) => i18n.t(key, { count }))),
      labels,
    );
  }
});

test('a calendar date keeps its day west of UTC', () => {
  assert.equal(getFormat('en').formatDate('2026-03-10'), 'Mar 10, 2026');
  assert.equal(getFormat('es').formatDate('2026-03-10'), '10 mar 2026');
});

test('an instant is formatted in the given time zone', () => {
  assert.equal(getFormat('es').formatDateTime('2026-03-10T02:00:00Z', 'America/Caracas'), '9 mar 2026, 22:00');
});

test('numbers follow the language, and a missing value is a dash', () => {
  assert.equal(getFormat('en').formatHectares(12345.6), '12,345.60\u00A0ha');
  assert.equal(getFormat('es').formatHectares(12345.6), '12.345,60\u00A0ha');
  assert.equal(getFormat('en').formatPercent(2.083), '2.1%');
  assert.equal(getFormat('en').formatTonnes(null), '—');
});

test('relative times take the plural form of their count', () => {
  const { formatAge, formatDayOffset } = getFormat('es');
  assert.deepEqual(
    [-5, 1, 150, 1440].map((minuteCount) => formatAge(0, minuteCount * 60_000)),
    ['hace un momento', 'hace 1 minuto', 'hace 2 horas', 'hace 1 día'],
  );
  assert.deepEqual([-3, -1, 0, 1].map(formatDayOffset), ['hace 3 días', 'ayer', 'hoy', 'mañana']);
});
