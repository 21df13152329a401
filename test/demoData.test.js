import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { isMonitoringOverdue } from '@zafral/domain/alerts/alertCauses.js';
import { getLocalDate } from '@zafral/domain/dates.js';
import { getFieldStage, getFieldStatus } from '@zafral/domain/fields/cropCycle.js';
import { isPositionInField } from '@zafral/domain/geometry/containment.js';
import { computeFrontProgress } from '@zafral/domain/harvest/frontProgress.js';
import { listReplantReasons } from '@zafral/domain/harvest/replanting.js';
import { findLastCutResult } from '@zafral/domain/harvest/seasonResults.js';
import { listSeasons } from '@zafral/domain/harvest/seasons.js';
import { stampMutations } from '@zafral/domain/mutations/changes.js';
import { evaluateMutations } from '@zafral/domain/mutations/evaluateMutations.js';
import { FIELD_STAGES, FIELD_STATUSES, TASK_STATUSES, TASK_TYPES } from '@zafral/domain/records/enums.js';
import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';
import { isTaskOverdue } from '@zafral/domain/tasks/taskStatus.js';
import { generateDemoData } from '../dev/demo/generateDemoData.js';
import { DEMO_TIME_ZONE } from '../dev/demo/generatorContext.js';

const NOW = Date.parse('2027-03-10T15:00:00Z');

async function applyDemoData(options) {
  const { now } = options;
  const { results, writes } = await evaluateMutations({
    mutations: stampMutations(generateDemoData(options).changes, { now, generateId: randomUUID }),
    actor: { orgId: randomUUID(), memberId: null },
    source: 'system',
    now,
    loadRecords: () => [],
  });
  assert.equal(results.find(({ error }) => error)?.error, undefined);
  return (typeName) => writes.filter(({ recordType }) => recordType === typeName).map(({ record }) => record);
}

test('equal arguments give equal data, and another seed gives other data', () => {
  const generateChanges = (seed) => generateDemoData({ now: NOW, size: 'small', seed }).changes;
  assert.deepEqual(generateChanges(3), generateChanges(3));
  assert.notDeepEqual(generateChanges(3), generateChanges(4));
});

test('the usual benchmark size has 200 fields and 24,000 records', () => {
  const creations = generateDemoData({ now: NOW, size: 'usual', seed: 11 }).changes.filter(
    ({ operation }) => operation === 'create',
  );
  assert.equal(new Set(creations.map(({ recordId }) => recordId)).size, 24_000);
  assert.equal(creations.filter(({ recordType }) => recordType === 'field').length, 200);
});

test('demo fields do not overlap, and include holes and second parts', async () => {
  const fields = (await applyDemoData({ now: NOW }))('field');
  for (const field of fields) {
    const overlappedFields = fields.filter(
      (other) => other !== field && field.boundary.some((position) => isPositionInField(position, other)),
    );
    assert.deepEqual(
      overlappedFields.map(({ name }) => name),
      [],
      field.name,
    );
  }
  assert.ok(fields.some(({ innerRings }) => innerRings.length > 0));
  assert.ok(fields.some(({ additionalOuterRings }) => additionalOuterRings.length > 0));
});

test('the demo farm has three seasons, a field past its estimate and fields to replant', async () => {
  const today = getLocalDate(NOW, DEMO_TIME_ZONE);
  const listRecords = await applyDemoData({ now: NOW });
  const front = listRecords('harvestFront').find(({ status }) => status === 'open');
  const fields = listRecords('field').filter(({ farmId }) => farmId === front.farmId);
  const frontFields = fields.filter(({ id }) => front.fieldIds.includes(id));
  assert.equal(listSeasons(fields).length, 3);
  assert.ok(computeFrontProgress(front, frontFields, today).fields.some(({ progressPct }) => progressPct > 100));
  assert.ok(fields.some((field) => listReplantReasons(field, findLastCutResult(field, today), null).length > 0));
});

for (const [size, instant] of [
  ['demo', '2027-03-10T15:00:00Z'],
  ['demo', '2028-01-01T04:01:00Z'],
  ['small', '2027-08-01T03:59:00Z'],
]) {
  test(`the ${size} size shows every record type and state at ${instant}`, async () => {
    const now = Date.parse(instant);
    const today = getLocalDate(now, DEMO_TIME_ZONE);
    const listRecords = await applyDemoData({ now, size });
    const [fields, tasks, deliveries] = ['field', 'task', 'delivery'].map(listRecords);

    const emptyTypeNames = Object.keys(RECORD_TYPES).filter((typeName) => listRecords(typeName).length === 0);
    assert.deepEqual(emptyTypeNames, ['organization', 'member', 'alert', 'conflict', 'photo']);
    assert.deepEqual(new Set(fields.map((field) => getFieldStage(field, today))), new Set(FIELD_STAGES));
    assert.deepEqual(new Set(fields.map((field) => getFieldStatus(field, today))), new Set(FIELD_STATUSES));
    assert.deepEqual(new Set(tasks.map(({ status }) => status)), new Set(TASK_STATUSES));
    assert.deepEqual(new Set(tasks.map(({ type }) => type)), new Set(TASK_TYPES));
    assert.ok(fields.some(({ pestHigh }) => pestHigh));
    assert.ok(fields.some(({ irrigationPriority }) => irrigationPriority === 'high'));
    assert.ok(fields.every(({ cuts }) => cuts.length >= 2));
    assert.ok(deliveries.some(({ day }) => day === today));
    assert.ok(deliveries.every(({ date }) => Date.parse(date) <= now));
    assert.ok(fields.some((field) => isMonitoringOverdue(field, 21, today)));
    assert.ok(tasks.some((task) => isTaskOverdue(task, today)));
  });
}
