import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { addProgress, completeTask, listTaskChanges } from '@zafral/domain/tasks/taskAggregate.js';
import { startTestServer } from '../server/test/support/startTestServer.js';
import { buildFieldValues, buildTaskValues, createSyncedTeam } from './support/farmFixtures.js';

const WORK_DATE = '2026-03-05';

const server = await startTestServer();
after(() => server.stop());

async function createSharedTask() {
  const team = await createSyncedTeam(server);
  const { owner, technician, field } = team;
  const task = await owner.createRecord('task', buildTaskValues(field, { plannedHa: 0.3 }));
  async function syncBoth() {
    for (const device of [owner, technician, owner]) await device.sync();
  }
  async function assertTask(expectedValues, taskId = task.id) {
    for (const device of [owner, technician]) {
      const { status, doneHa } = await device.findRecord('task', taskId);
      const { pendingCount, rejectedCount, conflictCount } = device.getStatus();
      assert.deepEqual({ status, doneHa }, expectedValues);
      assert.deepEqual([pendingCount, rejectedCount, conflictCount], [0, 0, 0]);
    }
  }
  await syncBoth();
  const addEntry = (device, ha) => device.createRecord('progressEntry', { taskId: task.id, date: WORK_DATE, ha });
  return { ...team, task, syncBoth, assertTask, addEntry };
}

test('progress from two offline phones adds up without a conflict, and completes the task', async () => {
  const { owner, technician, task, syncBoth, assertTask, addEntry } = await createSharedTask();
  await addEntry(owner, 0.1);
  await addEntry(technician, 0.2);
  await syncBoth();
  await assertTask({ status: 'in_progress', doneHa: 0.3 });

  await technician.updateRecord('task', await technician.findRecord('task', task.id), { status: 'done' });
  await syncBoth();
  await assertTask({ status: 'done', doneHa: 0.3 });
});

test('a deleted entry corrects doneHa, offline at once and then on every phone', async () => {
  const { owner, technician, task, syncBoth, assertTask, addEntry } = await createSharedTask();
  const entries = [await addEntry(owner, 0.1), await addEntry(technician, 0.2)];
  await syncBoth();

  await technician.deleteRecord('progressEntry', entries[1].id);
  assert.equal((await technician.findRecord('task', task.id)).doneHa, 0.1);
  await syncBoth();
  await assertTask({ status: 'in_progress', doneHa: 0.1 });

  await owner.deleteRecord('progressEntry', entries[0].id);
  await syncBoth();
  await assertTask({ status: 'planned', doneHa: 0 });
});

test('a reopened task is planned again once its progress is deleted', async () => {
  const { owner, task, syncBoth, assertTask, addEntry } = await createSharedTask();
  const entry = await addEntry(owner, 0.1);
  const cancelledTask = await owner.updateRecord('task', task, { status: 'cancelled' });
  await owner.updateRecord('task', cancelledTask, { status: 'planned' });
  await owner.deleteRecord('progressEntry', entry.id);
  await syncBoth();
  await assertTask({ status: 'planned', doneHa: 0 });
});

test('progress queued on one phone lands on a task that another closed', async () => {
  const { owner, technician, task, syncBoth, assertTask, addEntry } = await createSharedTask();
  const saved = { task, inputs: [] };
  const closed = completeTask(addProgress(saved, { date: WORK_DATE, ha: 0.1 }), { totals: [], today: WORK_DATE });
  await owner.store.save(listTaskChanges(saved, closed));
  await addEntry(technician, 0.15);
  await syncBoth();
  await assertTask({ status: 'done', doneHa: 0.25 });
});

test('a task created and closed in one offline save syncs as done', async () => {
  const { technician, field, syncBoth, assertTask } = await createSharedTask();
  const task = buildTaskValues(field, { id: randomUUID(), plannedHa: 1, doneHa: 0 });
  const progressed = addProgress({ task, inputs: [] }, { date: WORK_DATE, ha: 0.4 });
  await technician.store.save(listTaskChanges(null, completeTask(progressed, { totals: [], today: WORK_DATE })));
  await syncBoth();
  await assertTask({ status: 'done', doneHa: 0.4 }, task.id);
});

test('a task moved offline to a field of another plot keeps its entries and inputs', async () => {
  const { owner, farm, task, syncBoth, addEntry } = await createSharedTask();
  const product = await owner.createRecord('product', { name: 'Urea', category: 'fertilizer', unit: 'kg' });
  const plot = await owner.createRecord('plot', { farmId: farm.id, name: 'Plot 2' });
  const field = await owner.createRecord('field', buildFieldValues(plot));
  await owner.createRecord('inputApplication', { taskId: task.id, productId: product.id, ratePerHa: 100 });
  await addEntry(owner, 0.1);
  await syncBoth();

  await owner.updateRecord('task', await owner.findRecord('task', task.id), { fieldId: field.id });
  const countRecords = async (typeName, where) => (await owner.store.queryRecords(typeName, { where })).length;
  assert.equal(await countRecords('progressEntry', { taskId: task.id }), 1);
  assert.equal(await countRecords('inputApplication', { plotId: plot.id }), 1);
});
