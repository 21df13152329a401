import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  findPreviousDelivery,
  findRecentStartDate,
  isNetWeightUnusual,
  listRecentTrucks,
  proposeNextTicket,
} from '../harvest/deliveryEntry.js';
import { computeFrontProgress, sumDeliveryDays } from '../harvest/frontProgress.js';
import { listFrontTotals } from '../harvest/fronts.js';
import { roundTo } from '../numbers.js';
import { previewEstimate } from '../yield/estimateForm.js';
import { createHarvestFarm, TODAY } from './support/createHarvestFarm.js';

const getProgress = (farm, frontId = farm.frontId, today = TODAY) =>
  computeFrontProgress(farm.getRecord('harvestFront', frontId), farm.listRecords('field'), today);
const listFigures = ({ netTonnes, estimateTonnes, progressPct }) => [
  netTonnes,
  estimateTonnes,
  progressPct && roundTo(progressPct, 1),
];

test('20 t of an estimated 960 t is 2.1%, and progress can pass 100%', async () => {
  const farm = await createHarvestFarm();
  await farm.addEstimate('2026-02-01', 1100);
  await farm.addEstimate(TODAY, 960);
  assert.deepEqual(listFigures(getProgress(farm)), [0, 960, 0]);
  await farm.addDelivery(TODAY, 20);
  assert.deepEqual(listFigures(getProgress(farm)), [20, 960, 2.1]);
  await farm.addDelivery(TODAY, 988);
  assert.deepEqual(listFigures(getProgress(farm)), [1008, 960, 105]);
});

test("next year's cut starts an open front's progress at zero, against the new estimate", async () => {
  const farm = await createHarvestFarm();
  await farm.addEstimate('2025-01-01', 1000);
  await farm.addDelivery('2025-02-01', 900);
  assert.deepEqual(listFigures(getProgress(farm, farm.frontId, '2025-06-01')), [900, 1000, 90]);
  assert.deepEqual(listFigures(getProgress(farm, farm.frontId, '2025-06-02')), [0, null, null]);
  await farm.addEstimate('2026-02-01', 800);
  assert.deepEqual(listFigures(getProgress(farm)), [0, 800, 0]);
  await farm.addDelivery(TODAY, 40);
  assert.deepEqual(listFigures(getProgress(farm)), [40, 800, 5]);
  assert.equal(farm.getField().ratoon, 2);
});

test('a closed front keeps its cut, with an estimate up to 60 days after its latest delivery', async () => {
  const farm = await createHarvestFarm();
  await farm.addDelivery('2025-02-01', 900);
  await farm.editRecord('harvestFront', farm.frontId, { status: 'closed' });
  await farm.addEstimate('2025-04-02', 1000);
  await farm.addEstimate('2025-04-03', 500);
  const { id: frontId } = await farm.addFront();
  await farm.addDelivery(TODAY, 50, { frontId });
  assert.deepEqual(listFigures(getProgress(farm)), [900, 1000, 90]);
  assert.deepEqual(listFigures(getProgress(farm, frontId)), [50, 500, 10]);
});

test("an estimate of the previous cut's last day is not of this cut", async () => {
  const farm = await createHarvestFarm({ lastCutDate: '2025-02-01', ratoon: 1 });
  await farm.addEstimate('2025-02-01', 1000);
  assert.deepEqual(listFigures(getProgress(farm)), [0, null, null]);
  await farm.addDelivery(TODAY, 20);
  assert.deepEqual(listFigures(getProgress(farm)), [20, null, null]);
});

test('progress counts the whole cut: partial cuts, and what another front delivered', async () => {
  const farm = await createHarvestFarm();
  await farm.addDelivery('2025-02-01', 900);
  await farm.addEstimate('2025-11-01', 1000);
  await farm.addDelivery('2025-12-01', 100, { isPartialCut: true });
  assert.deepEqual(listFigures(getProgress(farm)), [100, 1000, 10]);
  const otherFront = await farm.addFront();
  await farm.addDelivery('2026-03-14', 200);
  await farm.addDelivery('2026-03-14', 50);
  await farm.addDelivery(TODAY, 150, { frontId: otherFront.id });
  assert.deepEqual(listFigures(getProgress(farm)), [500, 1000, 50]);

  const fields = farm.listRecords('field');
  assert.deepEqual(sumDeliveryDays(fields, ({ frontId }) => frontId === farm.frontId).at(-1), {
    date: '2026-03-14',
    tonnes: 250,
    deliveryCount: 2,
  });
  assert.deepEqual(
    listFrontTotals(farm.listRecords('harvestFront'), fields).map(({ tonnes, firstDate }) => [tonnes, firstDate]),
    [
      [150, TODAY],
      [1250, '2025-02-01'],
    ],
  );
});

test('a plot and a front sum the fields with an estimate, and report the other tonnes apart', async () => {
  const farm = await createHarvestFarm();
  const { id: plotId } = await farm.addRecord('plot', { farmId: farm.farmId, name: 'Other plot' });
  const unestimatedId = await farm.addFrontField();
  const otherPlotFieldId = await farm.addFrontField({ plotId });
  await farm.addEstimate(TODAY, 1000);
  await farm.addEstimate(TODAY, 600, otherPlotFieldId);
  await farm.addDelivery(TODAY, 400);
  await farm.addDelivery(TODAY, 70, { fieldId: unestimatedId });

  const progress = getProgress(farm);
  assert.deepEqual([...listFigures(progress), progress.otherTonnes, progress.totalTonnes], [400, 1600, 25, 70, 470]);
  assert.deepEqual(
    progress.plots.map((plot) => [plot.plotId, ...listFigures(plot), plot.otherTonnes]),
    [
      [farm.plotId, 400, 1000, 40, 70],
      [plotId, 0, 600, 0, 0],
    ],
  );
  assert.deepEqual(listFigures(progress.fields.find(({ fieldId }) => fieldId === unestimatedId)), [70, null, null]);
});

test('the next ticket keeps its prefix and width, and skips the recorded ones', () => {
  assert.deepEqual(
    ['0099', '999', '26-A-007b', '90071992547409930', 'S/N', ''].map((ticket) => proposeNextTicket(ticket, [])),
    ['0100', '1000', '26-A-008b', '90071992547409931', '', ''],
  );
  assert.equal(proposeNextTicket('A1', [{ ticketKey: 'a2' }, { ticketKey: 'a3' }]), 'A4');
});

test("a form follows the member's own last delivery, and offers each truck's last tare", () => {
  const deliveries = [
    { date: '2026-03-15T10:00:00.000Z', ticket: '9', truck: 't-10', tareKg: 9000, authorId: 'first' },
    { date: '2026-03-15T10:00:00.000Z', ticket: '10', truck: 'T-10', tareKg: 9200, authorId: 'first' },
    { date: '2026-03-15T11:00:00.000Z', ticket: '500', truck: '', tareKg: 0, authorId: 'second' },
    { date: '2026-03-15T09:00:00.000Z', ticket: '8', truck: 'T-9', tareKg: 8000, authorId: 'first' },
  ];
  assert.equal(findPreviousDelivery(deliveries, 'first').ticket, '10');
  assert.equal(findPreviousDelivery(deliveries, 'third').ticket, '500');
  assert.deepEqual(listRecentTrucks(deliveries), [
    { truck: 'T-9', tareKg: 8000 },
    { truck: 'T-10', tareKg: 9200 },
  ]);
});

test('a page of deliveries starts on a whole day', () => {
  const days = ['2026-03-01', '2026-03-02', '2026-03-03'].map((date) => ({ date, deliveryCount: 10 }));
  assert.deepEqual(
    [10, 11, 21, 99].map((deliveryCount) => findRecentStartDate(days, deliveryCount)),
    ['2026-03-03', '2026-03-02', null, null],
  );
});

test('a net weight outside 1 to 130 t is unusual', () => {
  assert.deepEqual([20, 999, 1000, 130_000, 130_001].map(isNetWeightUnusual), [true, true, false, false, true]);
});

test('the live estimate averages the complete sample points', () => {
  const basis = { rowSpacingM: 1.5, areaHa: 10 };
  const incompleteSamples = [
    { stalksPerM: 30, stalkWeightKg: null },
    { stalksPerM: 12, stalkWeightKg: 5.1 },
  ];
  const samples = [
    { stalksPerM: 11, stalkWeightKg: 1.1 },
    { stalksPerM: 13, stalkWeightKg: 1.3 },
    ...incompleteSamples,
  ];
  const { tPerHa, tonnes, sampleCount, isUnusual } = previewEstimate(samples, basis);
  assert.deepEqual([tPerHa, tonnes, sampleCount, isUnusual], [96, 960, 2, false]);
  assert.equal(previewEstimate(incompleteSamples, basis), null);
  assert.equal(previewEstimate([{ stalksPerM: 120, stalkWeightKg: 1.2 }], basis).isUnusual, true);
});
