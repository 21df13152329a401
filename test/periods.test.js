import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countDaysBetween } from '@zafral/domain/dates.js';
import { getPeriodRange } from '../components/periods/periods.js';

const TODAY = '2025-03-03';
const DAY_COUNTS = { next7Days: 7, next30Days: 30, last7Days: 7, last30Days: 30, last90Days: 90, last365Days: 365 };

for (const [period, expectedDayCount] of Object.entries(DAY_COUNTS)) {
  test(`${period} spans ${expectedDayCount} days, including today`, () => {
    const { from, to } = getPeriodRange({ period }, TODAY);
    assert.equal(countDaysBetween(from, to) + 1, expectedDayCount);
    assert.equal(period.startsWith('next') ? from : to, TODAY);
  });
}
