import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getApplicationRisk, isForecastFresh, isForecastRelevant } from '../weather/forecast.js';

test('a day is rainy from 50% and windy from 4.5 m/s, and a missing reading is neither', () => {
  for (const [rainProbPct, windMs, expectedRisk] of [
    [49, 4.4, null],
    [50, 4.4, 'rain'],
    [null, 4.5, 'wind'],
    [50, 4.5, 'rain_and_wind'],
    [null, null, null],
  ]) {
    assert.equal(getApplicationRisk({ rainProbPct, windMs }), expectedRisk);
  }
});

test('a forecast is stale after three hours, and on a clock that is set far back', () => {
  const times = ['2024-03-11T14:59:59Z', '2024-03-11T15:00:00Z', '2024-03-11T11:58:00Z', '2023-03-11T12:00:00Z'];
  assert.deepEqual(
    times.map((time) => isForecastFresh({ fetchedAt: '2024-03-11T12:00:00Z' }, Date.parse(time))),
    [true, false, true, false],
  );
});

test('the forecast is relevant to open applications due within seven days', () => {
  const isRelevant = (values) =>
    isForecastRelevant({ type: 'application', status: 'planned', dueDate: '2024-03-11', ...values }, '2024-03-11');
  assert.ok([{}, { dueDate: '2024-03-17' }, { status: 'in_progress' }].every(isRelevant));
  assert.ok(
    ![{ dueDate: '2024-03-10' }, { dueDate: '2024-03-18' }, { status: 'done' }, { type: 'irrigation' }].some(
      isRelevant,
    ),
  );
});
