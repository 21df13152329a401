import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDaysToDate, countDaysBetween, getLocalDateTime, isTimeZone, toInstant } from '../dates.js';
import { roundTo } from '../numbers.js';

test('21:00 in UTC-5 is still that day, and midnight is hour 00', () => {
  assert.equal(getLocalDateTime('2026-03-11T02:00:00Z', 'America/Bogota'), '2026-03-10T21:00');
  assert.equal(getLocalDateTime('2026-03-11T05:00:00Z', 'America/Bogota'), '2026-03-11T00:00');
});

test('getLocalDateTime agrees with Intl across daylight-saving changes', () => {
  for (const timeZone of ['America/New_York', 'America/Havana', 'Australia/Lord_Howe', 'Asia/Kathmandu']) {
    const formatter = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
    for (let time = Date.UTC(2026, 0); time < Date.UTC(2027, 0); time += 97 * 60_000 + 1) {
      assert.equal(getLocalDateTime(time, timeZone), formatter.format(time).replace(' ', 'T'));
    }
  }
});

test('toInstant follows daylight-saving changes', () => {
  assert.equal(toInstant('2026-03-07', '06:00', 'America/New_York'), '2026-03-07T11:00:00.000Z');
  assert.equal(toInstant('2026-03-08', '06:00:30', 'America/New_York'), '2026-03-08T10:00:30.000Z');
  assert.equal(
    getLocalDateTime(toInstant('2026-03-08', '00:00', 'America/Havana'), 'America/Havana'),
    '2026-03-08T01:00',
  );
  assert.equal(
    getLocalDateTime(toInstant('2026-10-04', '02:30', 'Australia/Sydney'), 'Australia/Sydney'),
    '2026-10-04T03:30',
  );
});

test('calendar arithmetic crosses leap days and years', () => {
  assert.deepEqual([addDaysToDate('2024-02-28', 2), addDaysToDate('2026-01-10', -45)], ['2024-03-01', '2025-11-26']);
  assert.equal(countDaysBetween('2024-03-01', '2024-02-28'), -2);
});

test('isTimeZone knows IANA names', () => {
  assert.deepEqual(['UTC', 'America/Caracas', 'Mars/Olympus', ''].map(isTimeZone), [true, true, false, false]);
});

test('roundTo rounds the decimal value', () => {
  assert.deepEqual([roundTo(0.1 + 0.2), roundTo(1.005), roundTo(-0.001), roundTo(2.0005, 3)], [0.3, 1.01, 0, 2.001]);
});
