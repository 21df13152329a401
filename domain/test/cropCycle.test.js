import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDaysToDate } from '../dates.js';
import { getReplantValues, proposeRatoon } from '../fields/baseline.js';
import { getFieldStage } from '../fields/cropCycle.js';
import { updateRecord } from '../mutations/changes.js';
import { createTestFarm } from './support/createTestFarm.js';

async function createHarvestFarm(fieldValues) {
  const farm = await createTestFarm(fieldValues);
  const { farmId, fieldId } = farm;
  const { id: frontId } = await farm.addRecord('harvestFront', { farmId, name: 'Front', fieldIds: [fieldId] });
  const addDelivery = (day, values, options) =>
    farm.addRecord(
      'delivery',
      {
        frontId,
        fieldId,
        ticket: randomUUID(),
        date: `${day}T10:00:00-05:00`,
        grossKg: 30_000,
        tareKg: 10_000,
        ...values,
      },
      options,
    );
  const getCycle = () => [farm.getField().lastCutDate, farm.getField().ratoon, farm.getField().stage];
  return { ...farm, frontId, addDelivery, getCycle };
}

test('the stage changes at 45, 120 and 270 days', async () => {
  const field = (await createTestFarm()).getField();
  const stages = [-1, 0, 44, 45, 119, 120, 269, 270].map((age) =>
    getFieldStage(field, addDaysToDate(field.plantingDate, age)),
  );
  assert.deepEqual(stages, [
    'fallow',
    'establishment',
    'establishment',
    'tillering',
    'tillering',
    'grand_growth',
    'grand_growth',
    'maturation',
  ]);
});

test('age counts from a planting that follows the last cut', async () => {
  const farm = await createHarvestFarm({ plantingDate: '2026-03-01', lastCutDate: '2025-02-01', ratoon: 0 });
  assert.deepEqual(farm.getCycle(), ['2025-02-01', 0, 'establishment']);
});

test('26 trucks raise the ratoon once, and the next cut raises it again', async () => {
  const farm = await createHarvestFarm();
  for (let index = 0; index < 26; index += 1) await farm.addDelivery(`2025-02-0${1 + (index % 3)}`);
  assert.deepEqual(farm.getCycle(), ['2025-02-03', 1, 'maturation']);
  await farm.addDelivery('2026-03-01');
  assert.deepEqual(farm.getCycle(), ['2026-03-01', 2, 'harvested']);
  assert.equal(getFieldStage(farm.getField(), '2026-03-16'), 'establishment');
  assert.deepEqual(farm.getField().cuts, [
    { startDate: '2025-02-01', endDate: '2025-02-03', netKg: 520_000, ratoon: 0, variety: 'CC 85-92', areaHa: 10 },
    { startDate: '2026-03-01', endDate: '2026-03-01', netKg: 20_000, ratoon: 1, variety: 'CC 85-92', areaHa: 10 },
  ]);
});

test('deleting a mistaken delivery restores stage, ratoon and date', async () => {
  const farm = await createHarvestFarm({ lastCutDate: '2025-04-01', ratoon: 3 });
  const fieldBefore = farm.getField();
  const delivery = await farm.addDelivery('2026-03-15');
  assert.deepEqual(farm.getCycle(), ['2026-03-15', 4, 'harvested']);
  await farm.removeRecord('delivery', delivery.id);
  assert.deepEqual(farm.getField(), fieldBefore);
});

test('a stale offline rename does not undo a cut and is no conflict', async () => {
  const farm = await createHarvestFarm();
  const rename = updateRecord('field', farm.getField(), { name: 'Renamed', lastCutDate: null, ratoon: 0 });
  await farm.addDelivery('2026-03-14');
  const { results } = await farm.applyChanges([rename], { source: 'sync' });
  assert.deepEqual([results[0].hasConflict, farm.getField().name], [false, 'Renamed']);
  assert.deepEqual(farm.getCycle(), ['2026-03-14', 1, 'harvested']);
});

test('tickets for a typed cut add no ratoon, and a typed ratoon reads back', async () => {
  const farm = await createHarvestFarm({ lastCutDate: '2026-01-10', ratoon: 2 });
  await farm.addDelivery('2026-01-12');
  assert.deepEqual(farm.getCycle(), ['2026-01-12', 2, 'tillering']);
  await farm.editRecord('field', farm.fieldId, { ratoon: 5 });
  assert.deepEqual([farm.getField().ratoon, farm.getField().cuts[0].ratoon], [5, 4]);
});

test('typing an earlier cut date does not count a delivered cut twice', async () => {
  const farm = await createHarvestFarm();
  await farm.addDelivery('2026-01-12');
  await farm.editRecord('field', farm.fieldId, { lastCutDate: '2025-01-01' });
  assert.equal(farm.getField().ratoon, 1);
});

test('a partial cut adds tonnes to its cycle and nothing else', async () => {
  const farm = await createHarvestFarm();
  await farm.addDelivery('2024-09-01', { isPartialCut: true });
  assert.deepEqual(farm.getCycle(), [null, 0, 'maturation']);
  await farm.addDelivery('2025-02-01');
  assert.deepEqual(
    farm.getField().cuts.map(({ startDate, netKg }) => [startDate, netKg]),
    [['2025-02-01', 40_000]],
  );
});

test('replanting starts at ratoon 0 and keeps the earlier cuts with their variety', async () => {
  const farm = await createHarvestFarm({ plantingDate: '2020-01-01', lastCutDate: '2025-01-01', ratoon: 5 });
  await farm.addDelivery('2026-01-05');
  await farm.editRecord(
    'field',
    farm.fieldId,
    getReplantValues(farm.getField(), { plantingDate: '2026-03-01', variety: 'CG02-163' }),
  );
  assert.deepEqual(farm.getCycle(), [null, 0, 'establishment']);
  assert.deepEqual(
    farm.getField().cuts.map(({ ratoon, variety }) => [ratoon, variety]),
    [[5, 'CC 85-92']],
  );
});

test('status follows open fronts, then fallow', async () => {
  const farm = await createHarvestFarm({ isFallow: true });
  assert.equal(farm.getField().status, 'harvesting');
  await farm.editRecord('harvestFront', farm.frontId, { status: 'closed' });
  assert.equal(farm.getField().status, 'idle');
  await farm.editRecord('field', farm.fieldId, { isFallow: false });
  assert.equal(farm.getField().status, 'active');
});

test("a delivery's day is in farm time, also after the time zone changes", async () => {
  const farm = await createHarvestFarm();
  await farm.addDelivery('', { date: '2026-03-11T02:00:00Z' });
  assert.equal(farm.getField().lastCutDate, '2026-03-10');
  await farm.editRecord('farm', farm.farmId, { timeZone: 'UTC' });
  assert.equal(farm.getField().lastCutDate, '2026-03-11');
});

test('delivery rules', async () => {
  const farm = await createHarvestFarm();
  await farm.addDelivery('2026-03-16', { ticket: 'A-007' });
  await farm.addDelivery('2026-03-16', { ticket: 'A-07' });
  await assert.rejects(farm.addDelivery('2026-03-15', { ticket: ' a-007 ' }), { code: 'duplicate_ticket' });
  await assert.rejects(farm.addDelivery('2026-03-17'), { code: 'date_in_future' });
  await assert.rejects(farm.addDelivery('2026-03-15', { tareKg: 30_000 }), { code: 'net_not_positive' });
  const { id: fieldId } = await farm.addField({ name: '2' });
  await assert.rejects(farm.addDelivery('2026-03-15', { fieldId }), { code: 'field_not_in_front' });
  await farm.editRecord('harvestFront', farm.frontId, { status: 'closed' });
  await assert.rejects(farm.addDelivery('2026-03-15'), { code: 'front_closed' });
  assert.equal((await farm.addDelivery('2026-03-15', { fieldId }, { source: 'sync' })).netKg, 20_000);
});

test('the form proposes the next ratoon for a cut more than 120 days into the cycle', () => {
  const field = { plantingDate: '2024-01-01', lastCutDate: '2025-01-01', ratoon: 1 };
  assert.deepEqual(
    ['2025-05-01', '2025-05-02', null].map((date) => proposeRatoon(field, date)),
    [1, 2, 1],
  );
});

test('any order of the same deliveries gives the same field', async () => {
  const deliveryArbitrary = fc.record({
    dayOffset: fc.nat(900),
    grossKg: fc.integer({ min: 1_000_100, max: 4_000_000 }),
    isPartialCut: fc.boolean(),
    rank: fc.nat(),
  });
  async function deriveField(deliveries) {
    const farm = await createHarvestFarm({ lastCutDate: '2024-12-20', ratoon: 1 });
    for (const { dayOffset, grossKg, isPartialCut } of deliveries) {
      await farm.addDelivery(addDaysToDate('2026-03-15', -dayOffset), { grossKg: grossKg / 100, isPartialCut });
    }
    return [farm.getCycle(), farm.getField().cuts];
  }
  await fc.assert(
    fc.asyncProperty(fc.array(deliveryArbitrary, { maxLength: 12 }), async (deliveries) => {
      assert.deepEqual(
        await deriveField(deliveries.toSorted((first, second) => first.rank - second.rank)),
        await deriveField(deliveries),
      );
    }),
    { seed: 20260315, numRuns: 60 },
  );
});
