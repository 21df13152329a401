import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getNextCutDate } from '../fields/nextCut.js';
import { listCuttingPlan, planCuts, sumPlanByMonth } from '../harvest/cuttingPlan.js';
import { canUndoReplanting, listReplantReasons, replantField, undoReplanting } from '../harvest/replanting.js';
import { computeSeasonResults, groupCutResults, listCutResults } from '../harvest/seasonResults.js';
import { listSeasons } from '../harvest/seasons.js';
import { createHarvestFarm, TODAY } from './support/createHarvestFarm.js';
import { createRectangle } from './support/createTestFarm.js';

const listResults = (farm, range) => listCutResults(farm.getField(), { today: TODAY, ...range });
const NEW_PLANTING = { plantingDate: '2026-03-01', variety: 'CP72-2086', rowSpacingM: 1.65 };

test('a cut has its yield, its yield per month of age and its estimate, in the range of its first day', async () => {
  const farm = await createHarvestFarm();
  await farm.addEstimate('2025-01-01', 1250);
  await farm.addDelivery('2025-04-10', 700);
  await farm.addDelivery('2025-04-11', 500);
  const [result] = listResults(farm, { from: '2025-04-10', to: '2025-04-10' });
  const { ratoon, tonnes, tPerHa, ageDays, tPerHaPerMonth, estimateTonnes, estimateDifferencePct } = result;
  assert.deepEqual(
    [ratoon, tonnes, tPerHa, ageDays, tPerHaPerMonth, estimateTonnes, estimateDifferencePct],
    [0, 1200, 120, 456, 8.01, 1250, -4],
  );
  assert.deepEqual(listResults(farm, { from: '2025-04-11' }), []);
});

test('tickets for the typed cut of an old ratoon give it no age', async () => {
  const farm = await createHarvestFarm({ plantingDate: '2020-01-10', lastCutDate: '2026-01-10', ratoon: 6 });
  await farm.addDelivery('2026-01-10', 700);
  const [{ tPerHa, ageDays, tPerHaPerMonth }] = listResults(farm);
  assert.deepEqual([tPerHa, ageDays, tPerHaPerMonth], [70, null, null]);
});

test('totals are weighted by area, and a cut in progress adds only its tonnes', async () => {
  const farm = await createHarvestFarm();
  const largeFieldId = await farm.addFrontField({ boundary: createRectangle(500, 600), variety: 'cc 85-92' });
  const unfinishedFieldId = await farm.addFrontField({ variety: 'RB845210' });
  await farm.addDelivery('2026-01-10', 1200);
  await farm.addDelivery('2026-01-10', 2400, { fieldId: largeFieldId });
  await farm.addDelivery(TODAY, 50, { fieldId: unfinishedFieldId });
  const { cuts, total } = computeSeasonResults(farm.listRecords('field'), { today: TODAY });
  assert.deepEqual(
    [total.tonnes, total.areaHa, total.tPerHa, total.tPerHaPerMonth, total.inProgressCount],
    [3650, 40, 90, 3.75, 1],
  );
  assert.deepEqual(
    groupCutResults(cuts, 'variety').map(({ value, tonnes, tPerHa }) => [value, tonnes, tPerHa]),
    [
      ['CC 85-92', 3600, 90],
      ['RB845210', 50, null],
    ],
  );
});

test('the spellings of one variety make one total', () => {
  const cuts = ['CP 72-2086', 'CP72-2086', 'cp722086'].map((variety) => ({ variety, netKg: 100_000, areaHa: 1 }));
  assert.deepEqual(
    groupCutResults(cuts, 'variety').map(({ value, tonnes }) => [value, tonnes]),
    [['CP 72-2086', 300]],
  );
});

test('a cut is in progress until its front closes, or for 14 days after its last delivery', async () => {
  const farm = await createHarvestFarm();
  await farm.addDelivery('2026-03-01', 500);
  assert.equal(listResults(farm)[0].isInProgress, true);
  assert.equal(listResults(farm, { today: '2026-03-16' })[0].isInProgress, false);
  await farm.editRecord('harvestFront', farm.frontId, { status: 'closed' });
  assert.equal(listResults(farm)[0].isInProgress, false);
});

test('a season starts after the longest yearly pause, or in January when there is none', () => {
  const listRanges = (dates) => listSeasons([{ cuts: dates.map((startDate) => ({ startDate })) }]);
  assert.deepEqual(listRanges(['2025-11-20', '2026-03-02', '2025-04-01']), [
    { label: '2025–26', from: '2025-11-01', to: '2026-10-31' },
    { label: '2024–25', from: '2024-11-01', to: '2025-10-31' },
  ]);
  assert.deepEqual(listRanges(['2025-06-20']), [{ label: '2025', from: '2025-06-01', to: '2026-05-31' }]);
  const everyMonth = Array.from({ length: 12 }, (_item, index) => `2025-${String(index + 1).padStart(2, '0')}-15`);
  assert.deepEqual(listRanges(everyMonth), [{ label: '2025', from: '2025-01-01', to: '2025-12-31' }]);
  assert.deepEqual(listRanges([]), []);
});

test('only the latest finished ratoon of the present planting gives reasons to replant', async () => {
  const farm = await createHarvestFarm();
  const listReasons = (averageTPerHa) =>
    listResults(farm).flatMap((result) => listReplantReasons(farm.getField(), result, averageTPerHa));
  await farm.addDelivery('2025-01-10', 800);
  assert.deepEqual(listReasons(200), []);
  const { id } = await farm.addDelivery('2026-01-10', 600);
  assert.deepEqual(listReasons(75), [
    { reason: 'belowAverage', shortfallPct: 20 },
    { reason: 'belowBestCut', shortfallPct: 25 },
  ]);
  await farm.editRecord('delivery', id, { grossKg: 601_000 });
  assert.deepEqual(listReasons(75), []);
  assert.equal(listReasons(200).length, 1);
  await farm.applyChanges([replantField(farm.getField(), NEW_PLANTING)]);
  assert.deepEqual(listReasons(200), []);
});

test('a replanting follows the last delivery, keeps the results and can be undone', async () => {
  const farm = await createHarvestFarm({ lastCutDate: '2025-01-10', ratoon: 3 });
  await farm.addDelivery('2026-01-10', 600);
  const [fieldBefore, resultsBefore] = [farm.getField(), listResults(farm)];
  assert.equal(canUndoReplanting(fieldBefore), false);
  assert.throws(() => replantField(fieldBefore, { ...NEW_PLANTING, plantingDate: '2026-01-10' }), {
    code: 'replant_too_early',
  });
  await farm.applyChanges([replantField(fieldBefore, NEW_PLANTING)]);
  assert.deepEqual([farm.getField().ratoon, farm.getField().rowSpacingM], [0, 1.65]);
  assert.deepEqual(listResults(farm), resultsBefore);

  await farm.applyChanges([undoReplanting(farm.getField())]);
  for (const property of ['plantingDate', 'variety', 'ratoon', 'lastCutDate', 'cuts', 'previousPlantings']) {
    assert.deepEqual(farm.getField()[property], fieldBefore[property]);
  }
});

test('the next cut is the planned one while that is over 120 days into the cycle', () => {
  const field = { plantingDate: '2024-01-10', lastCutDate: '2025-02-01' };
  assert.equal(getNextCutDate(field, { plannedCutDate: '2025-06-02' }), '2025-06-02');
  assert.equal(getNextCutDate(field, { plannedCutDate: '2025-06-01' }), '2026-02-01');
  assert.equal(getNextCutDate(field, null), '2026-02-01');
  assert.equal(getNextCutDate({ plantingDate: null, lastCutDate: null }, { plannedCutDate: '2025-06-02' }), null);
});

test('the cutting plan lists standing cane by age, and sums its expected tonnes by month', async () => {
  const farm = await createHarvestFarm({ name: 'estimated', plantingDate: '2025-06-01' });
  await farm.addEstimate(TODAY, 960);
  await farm.addDelivery('2025-02-01', 800, { fieldId: await farm.addFrontField({ name: 'overdue' }) });
  await farm.addDelivery('2026-03-10', 800, { fieldId: await farm.addFrontField({ name: 'harvested' }) });
  await farm.addField({ name: 'young', plantingDate: '2026-02-01' });
  await farm.addField({ name: 'fallow', isFallow: true });
  const listEntries = () => listCuttingPlan(farm.listRecords('field'), farm.listRecords('fieldPlan'), TODAY);
  assert.deepEqual(
    listEntries().map(({ field, month, basis, expectedTonnes }) => [field.name, month, basis, expectedTonnes]),
    [
      ['overdue', '2026-03', 'lastCut', 800],
      ['estimated', '2026-06', 'estimate', 960],
      ['young', '2027-02', 'none', null],
    ],
  );

  assert.throws(
    () => planCuts(listEntries(), '2026-04-20'),
    ({ details }) => details[0].params.name === 'young',
  );
  await farm.applyChanges(planCuts(listEntries().slice(0, 2), '2026-04-20'));
  assert.deepEqual(sumPlanByMonth(listEntries())[0], { month: '2026-04', tonnes: 1760, fieldCount: 2 });
  await farm.applyChanges(planCuts(listEntries(), null));
  assert.ok(listEntries().every(({ isPlanned }) => !isPlanned));
});
