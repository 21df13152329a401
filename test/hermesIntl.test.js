import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { getLocalDateTime, toInstant } from '@zafral/domain/dates.js';
import { createFormat } from '../services/i18n/createFormat.js';

// Hermes departs from ECMA-402: on Android every 24-hour cycle is h24, and on iOS a half rounds to the even digit.
const { DateTimeFormat, NumberFormat } = Intl;
mock.method(Intl, 'DateTimeFormat', function (locale, options) {
  const { hourCycle } = new DateTimeFormat(locale, options).resolvedOptions();
  return new DateTimeFormat(locale, { ...options, hourCycle: hourCycle === 'h23' ? 'h24' : hourCycle });
});
mock.method(Intl, 'NumberFormat', function (locale, options) {
  return new NumberFormat(locale, { ...options, roundingMode: 'halfEven' });
});

test('the hour after midnight is hour 0', () => {
  const instant = '2026-03-11T05:30:00.000Z';
  assert.equal(getLocalDateTime(instant, 'America/Bogota'), '2026-03-11T00:30');
  assert.equal(toInstant('2026-03-11', '00:30', 'America/Bogota'), instant);
  assert.equal(createFormat('es').formatDateTime(instant, 'America/Bogota'), '11 mar 2026, 0:30');
  assert.equal(createFormat('es').formatTime('2026-03-11T15:24:00Z', 'America/Bogota'), '10:24');
});

test('a half rounds away from zero', () => {
  const { formatNumber } = createFormat('en');
  assert.deepEqual(
    [formatNumber(2.5, { decimals: 0 }), formatNumber(-2.5, { decimals: 0 }), formatNumber(0.125)],
    ['3', '-3', '0.13'],
  );
});
