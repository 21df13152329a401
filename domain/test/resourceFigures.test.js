import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { selectWorkedTasks, summarizeCrewOutput } from '../crews/crewOutput.js';
import { newWorkersSchema, sortWorkers } from '../crews/workers.js';
import { addDaysToDate } from '../dates.js';
import { buildDateSeries } from '../dateSeries.js';
import { parseWithSchema } from '../errors.js';
import { exceedsOneDay, machineFormSchema } from '../machinery/machineForms.js';
import { buildHoursSeries, listMachineIds, matchLogsToTasks, summarizeLogs } from '../machinery/machineUse.js';
import { sumBy } from '../numbers.js';

const TODAY = '2026-03-15';
const listPoints = ({ points }) => points.map(({ date, value }) => `${date} ${value}`);

describe('worked tasks', () => {
  test('a crew worked on the tasks that have progress within the range', () => {
    const tasks = [['2026-02-28'], ['2026-02-28', '2026-03-01'], [TODAY], ['2026-03-16'], []].map((dates) => ({
      summary: { progressDays: dates.map((date) => ({ date })) },
    }));
    assert.deepEqual(selectWorkedTasks(tasks, { from: '2026-03-01', to: TODAY }), tasks.slice(1, 3));
  });

  test('an implement counts only the logs of its own tasks', () => {
    const tasks = [['tractor2', 'tractor1'], ['tractor2'], []].map((machineIds, index) => ({
      id: `task${index}`,
      summary: { machineUse: machineIds.map((machineId) => ({ machineId })) },
    }));
    const logs = ['task0', 'task0', 'otherTask', null].map((taskId) => ({ taskId }));
    assert.deepEqual(listMachineIds(tasks), ['tractor1', 'tractor2']);
    assert.deepEqual(matchLogsToTasks(logs, tasks), { workedTasks: [tasks[0]], logs: logs.slice(0, 2) });
  });
});

describe('machine use', () => {
  const buildLog = (startHours, endHours, values) => ({ startHours, endHours, fuelL: null, haWorked: null, ...values });

  test('each rate counts only the logs that have both of its figures', () => {
    const logs = [
      buildLog(1200, 1208, { haWorked: 12, fuelL: 96 }),
      buildLog(1208, 1210, { haWorked: 8 }),
      buildLog(1210, 1214, { fuelL: 24 }),
      buildLog(1214, 1220.1),
    ];
    assert.deepEqual(summarizeLogs(logs), {
      hours: 20.1,
      haWorked: 20,
      fuelL: 120,
      haPerHour: 2,
      fuelLPerHour: 10,
      fuelLPerHa: 8,
    });
  });

  test('a recorded zero counts, and a figure that no log has is null', () => {
    assert.deepEqual(summarizeLogs([buildLog(0, 4, { haWorked: 0, fuelL: 20 })]), {
      hours: 4,
      haWorked: 0,
      fuelL: 20,
      haPerHour: 0,
      fuelLPerHour: 5,
      fuelLPerHa: null,
    });
    assert.deepEqual(new Set(Object.values(summarizeLogs([]))), new Set([null]));
  });

  test('hours are summed by weeks that start on Monday, across a new year', () => {
    const logs = [
      buildLog(0, 3, { date: '2025-12-28' }),
      buildLog(3, 8, { date: '2025-12-29' }),
      buildLog(8, 9.5, { date: '2026-01-04' }),
      buildLog(10, 12, { date: '2026-01-12' }),
    ];
    const series = buildHoursSeries(logs, { from: '2025-12-25', to: '2026-01-12', today: TODAY });
    assert.deepEqual(listPoints(series), ['2025-12-22 3', '2025-12-29 6.5', '2026-01-05 0', '2026-01-12 2']);
  });

  test('only a log of over 24 hours exceeds one day', () => {
    assert.equal(exceedsOneDay(buildLog(1000.4, 1024.4)), false);
    assert.equal(exceedsOneDay(buildLog(1000.4, 1024.5)), true);
  });

  test('a blank hour meter is zero', () => {
    assert.deepEqual(machineFormSchema.parse({ name: 'Tractor', hourMeter: null }), {
      name: 'Tractor',
      kind: '',
      hourMeter: 0,
    });
  });
});

describe('crew output', () => {
  const buildTask = (...progressDays) => ({ summary: { progressDays } });
  const tasks = [
    buildTask(
      { date: '2026-03-11', ha: 9, staffedHa: 9, workers: 1 },
      { date: '2026-03-12', ha: 3, staffedHa: 3, workers: 6 },
    ),
    buildTask(
      { date: '2026-03-12', ha: 2, staffedHa: 1, workers: 4 },
      { date: '2026-03-14', ha: 4, staffedHa: 0, workers: 0 },
    ),
  ];

  test('sums the days in the range, and leaves entries with no worker count out of the worker-day rate', () => {
    const { series, ...figures } = summarizeCrewOutput(tasks, { from: '2026-03-12', to: '2026-03-14', today: TODAY });
    assert.deepEqual(figures, { totalHa: 9, workedDayCount: 2, haPerWorkedDay: 4.5, haPerWorkerDay: 0.4 });
    assert.deepEqual(listPoints(series), ['2026-03-12 5', '2026-03-13 0', '2026-03-14 4']);
  });

  test('an open range runs from the first day worked to today', () => {
    const { points } = summarizeCrewOutput(tasks, { from: null, to: null, today: TODAY }).series;
    assert.deepEqual([points[0].date, points.at(-1).date], ['2026-03-11', TODAY]);
  });

  test('a range with no progress has no rates and no points', () => {
    const { series, ...figures } = summarizeCrewOutput(tasks, { from: TODAY, to: TODAY, today: TODAY });
    assert.deepEqual(figures, { totalHa: 0, workedDayCount: 0, haPerWorkedDay: null, haPerWorkerDay: null });
    assert.deepEqual(series.points, []);
  });
});

test('a longer range takes a longer interval and keeps its total', () => {
  const expectedIntervals = { 1: 'day', 100: 'day', 101: 'week', 700: 'week', 701: 'month', 3101: 'year' };
  for (const [dayCount, expectedInterval] of Object.entries(expectedIntervals)) {
    const entries = Array.from({ length: dayCount }, (_item, index) => ({
      date: addDaysToDate(TODAY, -index),
      value: 1,
    }));
    const { interval, points } = buildDateSeries(entries, {
      from: null,
      to: null,
      today: TODAY,
      shortestInterval: 'day',
    });
    assert.deepEqual([interval, sumBy(points, (point) => point.value)], [expectedInterval, entries.length]);
  }
});

describe('workers', () => {
  const parseNames = (names) => parseWithSchema(newWorkersSchema, { names }).names;

  test('a pasted list gives one clean name per line', () => {
    const names = parseNames('1. Worker 1\r\n\n 2) Worker\t 2 \n- Worker, 3\n4.- 4 Worker\n•');
    assert.deepEqual(names, ['Worker 1', 'Worker 2', 'Worker, 3', '4 Worker']);
  });

  test('a blank list and an overlong line are refused by cause', () => {
    assert.throws(
      () => parseNames(' \n'),
      (error) => error.details[0].code === 'required',
    );
    assert.throws(
      () => parseNames('Worker, '.repeat(30)),
      (error) => error.details[0].code === 'name_line_too_long',
    );
  });

  test('active workers sort first, in natural order', () => {
    const workers = [
      { name: 'Worker 1', active: false },
      { name: 'Worker 10', active: true },
      { name: 'Worker 2', active: true },
    ];
    assert.deepEqual(
      sortWorkers(workers).map(({ name }) => name),
      ['Worker 2', 'Worker 10', 'Worker 1'],
    );
  });
});
