import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createRecord, deleteRecord, updateRecord } from '../mutations/changes.js';
import { RECORD_TYPES } from '../records/recordTypes.js';
import { createRectangle, createTestFarm, TEST_NOW } from './support/createTestFarm.js';

const SYNC = { source: 'sync' };
const AT = '2026-03-14T15:00:00.000Z';
const listOutcomes = ({ results }) => results.map(({ status, error }) => error?.code ?? status);

test('every type is declared after the types that it refers to', () => {
  const names = Object.keys(RECORD_TYPES);
  for (const type of Object.values(RECORD_TYPES)) {
    for (const { recordType } of Object.values(type.references))
      assert.ok(names.slice(0, names.indexOf(type.name)).includes(recordType));
  }
});

test('a rejected mutation does not stop the others, and each sees those before it', async () => {
  const { applyChanges, fieldId } = await createTestFarm();
  const taskId = randomUUID();
  const outcome = await applyChanges(
    [
      createRecord('task', { id: taskId, fieldId, type: 'other', dueDate: '2026-03-20' }),
      createRecord('progressEntry', { taskId, date: '2026-02-30', ha: 1 }),
      { recordType: 'constructor', operation: 'create' },
      createRecord('progressEntry', { taskId, date: '2026-03-15', ha: 2 }),
    ],
    SYNC,
  );
  assert.deepEqual(listOutcomes(outcome), ['applied', 'validation_failed', 'validation_failed', 'applied']);
  assert.deepEqual([outcome.results[0].appliedRecord.doneHa, outcome.results[0].record.doneHa], [0, 2]);
});

test('the query count of a batch and of a cascade does not grow with its size', async () => {
  async function countQueries(fieldCount) {
    const farm = await createTestFarm();
    const changes = [];
    for (let index = 0; index < fieldCount; index += 1) {
      changes.push(createRecord('inspection', { fieldId: (await farm.addField()).id, at: AT }));
    }
    return [
      (await farm.applyChanges(changes, SYNC)).queryCount,
      (await farm.applyChanges([deleteRecord('farm', farm.farmId)])).queryCount,
    ];
  }
  assert.deepEqual(await countQueries(40), await countQueries(2));
});

test('the later edit wins a conflict, and the losing values go to their author', async () => {
  const farm = await createTestFarm();
  const task = await farm.addRecord('task', { fieldId: farm.fieldId, type: 'other', dueDate: '2026-03-20' });
  const [first, second, third] = [1, 2, 3].map(() => ({ ...farm.owner, memberId: randomUUID(), role: 'supervisor' }));
  const editTitle = async (title, actor, offsetMs) =>
    (await farm.applyChanges([updateRecord('task', task, { title })], { ...SYNC, actor, now: TEST_NOW + offsetMs }))
      .results[0];

  const results = [
    await editTitle('A', first, 2000),
    await editTitle('B', second, 1000),
    await editTitle('C', third, 3000),
  ];
  assert.deepEqual(
    results.map(({ status, hasConflict, record }) => [status, hasConflict, record.title]),
    [
      ['applied', false, 'A'],
      ['superseded', true, 'A'],
      ['applied', true, 'C'],
    ],
  );
  assert.deepEqual(
    farm.listRecords('conflict').map(({ authorId, losingRecord }) => [authorId, losingRecord.title]),
    [
      [second.memberId, 'B'],
      [first.memberId, 'A'],
    ],
  );
  await farm.removeRecord('task', task.id);
  assert.deepEqual(farm.listRecords('conflict'), []);
});

test('deletion is final', async () => {
  const farm = await createTestFarm();
  const field = farm.getField();
  await farm.removeRecord('field', field.id);
  const outcome = await farm.applyChanges(
    [
      updateRecord('field', field, { name: 'Renamed' }),
      createRecord('field', field),
      createRecord('inspection', { fieldId: field.id, at: AT }),
      createRecord('inspection', { fieldId: randomUUID(), at: AT }),
      createRecord('harvestFront', { farmId: farm.farmId, name: 'Front', fieldIds: [field.id] }),
    ],
    SYNC,
  );
  assert.deepEqual(listOutcomes(outcome), [
    'superseded',
    'superseded',
    'parent_deleted',
    'unknown_reference',
    'applied',
  ]);
  assert.deepEqual(outcome.results[4].record.fieldIds, []);
});

test('deleting a field cascades, leaves its front and keeps the machine history', async () => {
  const farm = await createTestFarm();
  const { fieldId, farmId, addRecord } = farm;
  const machine = await addRecord('machine', { name: 'Tractor', hourMeter: 10 });
  const task = await addRecord('task', { fieldId, type: 'mechanical', dueDate: '2026-03-20' });
  await addRecord('progressEntry', { taskId: task.id, date: '2026-03-15', ha: 2 });
  const log = await addRecord('machineLog', {
    machineId: machine.id,
    taskId: task.id,
    date: '2026-03-15',
    startHours: 10,
    endHours: 12,
  });
  const front = await addRecord('harvestFront', { farmId, name: 'Front', fieldIds: [fieldId] });
  await addRecord('delivery', { frontId: front.id, fieldId, ticket: '1', date: AT, grossKg: 20_000 });
  for (const [typeName, { id }] of [
    ['machine', machine],
    ['task', task],
    ['harvestFront', front],
  ]) {
    await assert.rejects(farm.removeRecord(typeName, id), { code: 'record_in_use' });
  }

  const { deletions } = await farm.applyChanges([deleteRecord('field', fieldId)]);
  assert.deepEqual(
    deletions.map(({ recordType }) => recordType),
    ['field', 'task', 'progressEntry', 'delivery'],
  );
  assert.deepEqual(farm.getRecord('harvestFront', front.id).fieldIds, []);
  assert.deepEqual(
    [farm.getRecord('machineLog', log.id).taskId, farm.getRecord('machine', machine.id).hourMeter],
    [null, 12],
  );
});

test('children follow a moved parent, but land stays on its farm', async () => {
  const farm = await createTestFarm();
  const product = await farm.addRecord('product', { name: 'Urea', category: 'fertilizer', unit: 'kg' });
  const task = await farm.addRecord('task', { fieldId: farm.fieldId, type: 'fertilisation', dueDate: '2026-03-20' });
  const input = await farm.addRecord('inputApplication', { taskId: task.id, productId: product.id, ratePerHa: 100 });
  const plot = await farm.addRecord('plot', { farmId: farm.farmId, name: 'Second' });
  const field = await farm.addField({ plotId: plot.id, boundary: createRectangle(100, 100) });
  await farm.editRecord('task', task.id, { fieldId: field.id });
  assert.deepEqual(farm.getRecord('inputApplication', input.id), { ...input, fieldId: field.id, plotId: plot.id });

  const otherFarm = await farm.addRecord('farm', { name: 'Other', centerLat: 0, centerLng: 0 });
  await assert.rejects(farm.editRecord('plot', plot.id, { farmId: otherFarm.id }), { code: 'immutable_property' });
});

test('the last active owner stays, and a server update keeps what it leaves out', async () => {
  const { owner, editRecord, removeRecord } = await createTestFarm();
  await assert.rejects(editRecord('member', owner.memberId, { role: 'technician' }), { code: 'last_owner' });
  await assert.rejects(removeRecord('member', owner.memberId), { code: 'last_owner' });
  await editRecord('member', owner.memberId, { name: 'Owner' }, { source: 'system' });
  const member = await editRecord('member', owner.memberId, { email: 'new@example.com' }, { source: 'system' });
  assert.deepEqual([member.name, member.email, member.status], ['Owner', 'new@example.com', 'active']);
  assert.equal((await editRecord('member', owner.memberId, { email: 'other@example.com' })).email, 'new@example.com');
});

test('text that PostgreSQL cannot store and oversized arrays are refused by name', async () => {
  const { applyChanges, fieldId } = await createTestFarm();
  const invalidValues = [
    { notes: 'a\0b' },
    { notes: '\ud83d' },
    { notes: '🌱' },
    { pests: Array(5000).fill({ name: 'cane_rat', severity: 1 }) },
  ];
  const { results } = await applyChanges(
    invalidValues.map((values) => createRecord('inspection', { fieldId, at: AT, ...values })),
  );
  assert.deepEqual(
    results.map(({ error }) => error?.details[0].code),
    ['invalid_text', 'invalid_text', undefined, 'too_many'],
  );
});

test('an edit does not restore the position of a record with no author', async () => {
  const { owner, fieldId, addRecord, editRecord } = await createTestFarm();
  const { id } = await addRecord(
    'inspection',
    { fieldId, at: AT },
    { source: 'system', actor: { orgId: owner.orgId } },
  );
  const { lat, lng, notes } = await editRecord('inspection', id, { lat: 3.5, lng: -76.3, notes: 'Edited' }, SYNC);
  assert.deepEqual([lat, lng, notes], [null, null, 'Edited']);
});
