import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { createRecord } from '@zafral/domain/mutations/changes.js';
import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';
import { z } from 'zod';
import { HIDDEN_PROPERTIES } from '../components/sync/formatValues.js';
import { findMissingReference } from '../db/queue/entries.js';
import syncText from '../locales/en/sync.js';
import { startTestServer } from '../server/test/support/startTestServer.js';
import { assertConverged } from './support/convergence.js';
import { dropReply } from './support/createTestDevice.js';
import { buildInspectionValues, buildTaskValues, createSyncedTeam, INSPECTED_AT } from './support/farmFixtures.js';

const server = await startTestServer();
after(() => server.stop());

const getQueue = (device) => device.getStatus().queue;

async function syncInOrder(...devices) {
  for (const device of devices) await device.sync();
}

/** Both devices save ticket A-1; only the owner's has synced. */
async function createDuplicateTicket() {
  const team = await createSyncedTeam(server);
  const { owner, technician, farm, field } = team;
  const front = await owner.createRecord('harvestFront', { farmId: farm.id, name: 'Front 1', fieldIds: [field.id] });
  await syncInOrder(owner, technician);
  const values = { frontId: front.id, fieldId: field.id, ticket: 'A-1', date: INSPECTED_AT, grossKg: 20_000 };
  await owner.createRecord('delivery', values);
  await owner.sync();
  return { ...team, delivery: await technician.createRecord('delivery', values) };
}

/** The technician's task and its progress entry were sent after the owner deleted their field. */
async function createOrphanedTask() {
  const team = await createSyncedTeam(server);
  const { owner, technician, field } = team;
  const task = await technician.createRecord('task', buildTaskValues(field));
  await technician.createRecord('progressEntry', { taskId: task.id, date: '2026-03-05', ha: 0.5 });
  await owner.deleteRecord('field', field.id);
  await syncInOrder(owner, technician);
  return { ...team, task };
}

describe('a rejected mutation', () => {
  test('keeps its reason and its record, counts in no total, and does not stop the rest', async () => {
    const { technician, field, delivery } = await createDuplicateTicket();
    const inspection = await technician.createRecord('inspection', buildInspectionValues(field));
    await technician.sync();
    await technician.restart();
    assert.deepEqual(
      getQueue(technician).rejected.map(({ error }) => error.code),
      ['duplicate_ticket'],
    );
    assert.equal((await technician.findRecord('delivery', delivery.id)).ticket, 'A-1');
    assert.equal(technician.store.getSyncState('delivery', delivery.id), 'failed');
    assert.equal(technician.store.getSyncState('inspection', inspection.id), 'synced');
    assert.equal(technician.store.getRecord('field', field.id).cuts[0].netKg, 20_000);
  });

  for (const isRejectionKnown of [true, false]) {
    test(`is replaced by an edit saved ${isRejectionKnown ? 'after' : 'before'} the rejection`, async () => {
      const { owner, technician, field, delivery } = await createDuplicateTicket();
      if (isRejectionKnown) await technician.sync();
      await technician.updateRecord('delivery', delivery, { ticket: 'A-2' });
      await syncInOrder(technician, owner);
      assert.deepEqual(getQueue(technician).entries, []);
      assert.equal(owner.store.getRecord('field', field.id).cuts[0].netKg, 40_000);
    });

    test(`is dropped by a deletion saved ${isRejectionKnown ? 'after' : 'before'} the rejection`, async () => {
      const { technician, delivery } = await createDuplicateTicket();
      if (isRejectionKnown) await technician.sync();
      await technician.deleteRecord('delivery', delivery.id);
      await technician.sync();
      assert.deepEqual(getQueue(technician).entries, []);
      await assertConverged(server, [technician]);
    });
  }

  test('applies on Retry once its cause is gone', async () => {
    const { owner, technician, delivery } = await createDuplicateTicket();
    await technician.sync();
    await owner.deleteRecord('delivery', getQueue(technician).rejected[0].error.details[0].params.recordId);
    await owner.sync();
    await technician.store.retryRecord('delivery', delivery.id);
    await technician.sync();
    assert.equal(technician.store.getSyncState('delivery', delivery.id), 'synced');
  });

  test('moves to another parent with its dependants', async () => {
    const { owner, technician, field, otherField, task } = await createOrphanedTask();
    const [entry, ...otherEntries] = getQueue(technician).rejected;
    assert.deepEqual(otherEntries, []);
    assert.deepEqual(findMissingReference(entry), { property: 'fieldId', recordType: 'field', recordId: field.id });
    await technician.store.moveEntry(entry.id, { fieldId: otherField.id });
    await syncInOrder(technician, owner);
    const { fieldId, doneHa } = owner.store.getRecord('task', task.id);
    assert.deepEqual({ fieldId, doneHa }, { fieldId: otherField.id, doneHa: 0.5 });
  });

  test('is discarded with its dependants', async () => {
    const { technician } = await createOrphanedTask();
    await technician.store.discardEntry(getQueue(technician).rejected[0].id);
    assert.deepEqual(getQueue(technician).entries, []);
  });

  test('brings back a record that could not be deleted', async () => {
    const { owner, technician, field } = await createSyncedTeam(server);
    const crew = await owner.createRecord('crew', { name: 'Crew 1' });
    await syncInOrder(owner, technician);
    await technician.createRecord('task', buildTaskValues(field, { crewId: crew.id }));
    await owner.deleteRecord('crew', crew.id);
    await syncInOrder(technician, owner);
    assert.equal(getQueue(owner).rejected[0].error.code, 'record_in_use');
    await owner.updateRecord('crew', owner.store.getRecord('crew', crew.id), { isArchived: true });
    await owner.sync();
    assert.deepEqual(getQueue(owner).entries, []);
  });
});

describe('superseded work', () => {
  test('the author of the earlier edit gets the notice and can restore the values', async () => {
    const { owner, technician, field } = await createSyncedTeam(server);
    const task = await owner.createRecord('task', buildTaskValues(field));
    await syncInOrder(owner, technician);
    await technician.updateRecord('task', task, { title: 'Earlier' });
    server.clock.advanceTime(60_000);
    await owner.updateRecord('task', task, { title: 'Later' });
    await syncInOrder(technician, owner, technician);
    assert.equal(technician.store.getRecord('task', task.id).title, 'Later');
    assert.deepEqual([owner.getStatus().conflictCount, technician.getStatus().conflictCount], [0, 1]);

    await technician.store.restoreConflict(technician.store.getRecords('conflict')[0]);
    await syncInOrder(technician, owner);
    assert.equal(owner.store.getRecord('task', task.id).title, 'Earlier');
    assert.deepEqual(owner.store.getRecords('conflict'), []);
  });

  test('edits of a deleted record give one notice, and can be saved as a new record', async () => {
    const { owner, technician, field } = await createSyncedTeam(server);
    const task = await owner.createRecord('task', buildTaskValues(field));
    await syncInOrder(owner, technician);
    const editedTask = await technician.updateRecord('task', task, { title: 'First' });
    await technician.updateRecord('task', editedTask, { title: 'Second' });
    await owner.deleteRecord('task', task.id);
    await syncInOrder(owner, technician);
    assert.equal(technician.getStatus().conflictCount, 1);

    await technician.store.restoreEntry(getQueue(technician).superseded[0].id);
    await syncInOrder(technician, owner);
    assert.deepEqual(
      owner.store.getRecords('task').map(({ title }) => title),
      ['Second'],
    );
    assert.equal(technician.getStatus().conflictCount, 0);
  });

  test('a duplicate create gives a notice only when its values differ', async () => {
    const { owner, technician, field, otherField } = await createSyncedTeam(server);
    for (const { id } of [field, otherField]) await owner.createRecord('fieldPlan', { fieldId: id });
    await technician.createRecord('fieldPlan', { fieldId: field.id });
    const plan = await technician.createRecord('fieldPlan', { fieldId: otherField.id, plannedCutDate: '2026-12-01' });
    await syncInOrder(owner, technician);
    assert.deepEqual(
      getQueue(technician).superseded.map(({ mutation }) => mutation.recordId),
      [plan.id],
    );

    await technician.store.restoreEntry(getQueue(technician).superseded[0].id);
    await syncInOrder(technician, owner);
    assert.equal(owner.store.getRecord('fieldPlan', plan.id).plannedCutDate, '2026-12-01');
  });
});

test('the sync screen has a label for every writable property', () => {
  const properties = new Set();
  for (const { schema } of Object.values(RECORD_TYPES)) {
    const collectProperties = ({ jsonSchema }) =>
      Object.keys(jsonSchema.properties ?? {}).forEach((name) => properties.add(name));
    z.toJSONSchema(schema, { unrepresentable: 'any', override: collectProperties });
  }
  assert.ok(properties.has('stemsSampled'));
  assert.deepEqual(
    [...properties].filter((name) => !syncText.property[name] && !HIDDEN_PROPERTIES.includes(name)),
    [],
  );
});

test('a record that was moved to another parent outlives its first parent, which is rejected and deleted', async () => {
  const { owner, technician, field } = await createSyncedTeam(server);
  const crew = await owner.createRecord('crew', { name: 'Crew 1' });
  const otherTask = await owner.createRecord('task', buildTaskValues(field));
  await assertConverged(server, [owner, technician]);
  await owner.deleteRecord('crew', crew.id);
  await owner.sync();

  const task = await technician.createRecord('task', buildTaskValues(field, { crewId: crew.id }));
  const entry = await technician.createRecord('progressEntry', { taskId: task.id, date: '2026-03-05', ha: 0.5 });
  await technician.updateRecord('progressEntry', entry, { taskId: otherTask.id });
  await technician.deleteRecord('task', task.id);
  await assertConverged(server, [technician, owner]);
  assert.equal((await owner.findRecord('progressEntry', entry.id))?.taskId, otherTask.id);
});

describe('a superseded edit whose reply was lost', () => {
  const PAGE_ROW_COUNT = 3000;
  const getSupersededDates = (device) =>
    getQueue(device).superseded.map(({ mutation }) => mutation.record.plannedCutDate);

  /** The technician's edit has lost to the owner's, and `changeCount` other changes precede its conflict. */
  async function createLostReply(changeCount) {
    const { owner, technician, field } = await createSyncedTeam(server);
    const plan = await owner.createRecord('fieldPlan', { fieldId: field.id });
    await assertConverged(server, [owner, technician]);
    await technician.updateRecord('fieldPlan', plan, { plannedCutDate: '2026-02-01' });
    server.clock.advanceTime(60_000);
    await owner.updateRecord('fieldPlan', plan, { plannedCutDate: '2026-03-01' });
    await owner.store.save(
      Array.from({ length: changeCount }, (_, index) => createRecord('crew', { name: `Crew ${index}` })),
    );
    await owner.sync();
    await technician.syncThrough(dropReply);
    return { owner, technician, plan };
  }

  test('is shown when its conflict is deleted before the repeated result', async () => {
    const { owner, technician, plan } = await createLostReply(1);
    await owner.deleteRecord('fieldPlan', plan.id);
    await owner.sync();
    await owner.createRecord('fieldPlan', { fieldId: plan.fieldId });
    await assertConverged(server, [owner, technician]);
    assert.deepEqual(getSupersededDates(technician), ['2026-02-01']);
  });

  test('is shown when its conflict is deleted between the repeated result and the next page', async () => {
    const { owner, technician, plan } = await createLostReply(PAGE_ROW_COUNT);
    let requestCount = 0;
    await technician.syncThrough(async (sendRequest) => {
      requestCount += 1;
      if (requestCount === 2) await owner.deleteRecord('fieldPlan', plan.id).then(owner.sync);
      return sendRequest();
    });
    assert.equal(requestCount, 2);
    assert.deepEqual(getSupersededDates(technician), ['2026-02-01']);
  });

  test('is shown once when its conflict arrives on the next page', async () => {
    const { technician } = await createLostReply(PAGE_ROW_COUNT);
    await technician.sync();
    assert.deepEqual(getSupersededDates(technician), []);
    const losingDates = technician.store.getRecords('conflict').map(({ losingRecord }) => losingRecord.plannedCutDate);
    assert.deepEqual(losingDates, ['2026-02-01']);
  });
});
