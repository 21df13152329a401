import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sortById } from './support/convergence.js';
import { buildTaskValues, createLand, createOfflineDevice } from './support/farmFixtures.js';

const receiveChanges = (device, changes, deletions = []) =>
  device.store.sync.applyReply({ results: [], changes, deletions, cursor: randomUUID(), hasMore: false });

const listTasks = async (device, where) => sortById(await device.store.queryRecords('task', { where }));

/** A restarted device with `crewCount` crews, each with its own implement and one closed task a month for two years. */
async function createFilledDevice(crewCount) {
  const author = await createOfflineDevice();
  const { farm, plot, field } = await createLand(author);
  const task = await author.createRecord('task', buildTaskValues(field, { status: 'cancelled' }));
  const assignments = Array.from({ length: crewCount }, () => ({ crewId: randomUUID(), implementId: randomUUID() }));
  const tasks = assignments.flatMap((assignment) =>
    Array.from({ length: 24 }, (_, month) => ({
      ...task,
      ...assignment,
      id: randomUUID(),
      dueDate: new Date(Date.UTC(2024, month, 15)).toISOString().slice(0, 10),
    })),
  );
  const device = await createOfflineDevice();
  await receiveChanges(device, { farm: [farm], plot: [plot], field: [field], task: tasks });
  await device.restart();
  return { device, assignments, tasks };
}

for (const property of ['crewId', 'implementId']) {
  test(`a query by ${property} reads no other tasks`, async () => {
    const { device, tasks } = await createFilledDevice(50);
    const where = { [property]: tasks[0][property] };
    const expectedTasks = sortById(tasks.slice(0, 24));
    const { readLength } = await device.storage.measureUsage(() => listTasks(device, where));
    assert.ok(readLength < 1.2 * JSON.stringify(expectedTasks).length, `read ${readLength} characters`);
    assert.deepEqual(await listTasks(device, where), expectedTasks);
  });
}

test('the index follows a reassigned, unassigned, reopened, rescheduled and deleted task', async () => {
  const { device, assignments, tasks } = await createFilledDevice(2);
  const [{ crewId }, { crewId: otherCrewId }] = assignments;
  const edits = [
    { crewId: otherCrewId },
    { crewId: null },
    { status: 'planned', crewId: otherCrewId },
    { dueDate: '2021-05-01' },
  ];
  const editedTasks = edits.map((values, index) => ({ ...tasks[index], ...values }));
  const [deletedTask, ...otherTasks] = tasks.slice(edits.length);
  await receiveChanges(device, { task: editedTasks }, [{ recordType: 'task', recordId: deletedTask.id }]);
  await device.restart();
  for (const crewIds of [[crewId], [otherCrewId], [null], [crewId, otherCrewId], [crewId, null]]) {
    const expectedTasks = [...editedTasks, ...otherTasks].filter((task) => crewIds.includes(task.crewId));
    assert.deepEqual(await listTasks(device, { crewId: crewIds }), sortById(expectedTasks));
  }
});

for (const isRestarted of [true, false]) {
  test(`a half-written reply leaves no stale copy ${isRestarted ? 'with' : 'without'} a restart`, async () => {
    const { device, tasks } = await createFilledDevice(50);
    const interruptedTasks = tasks.map((task) => ({ ...task, crewId: randomUUID() }));
    device.storage.failWritesAfter(2);
    await assert.rejects(receiveChanges(device, { task: interruptedTasks }), { code: 'storage_failed' });
    device.storage.allowWrites();
    if (isRestarted) await device.restart();

    const crewId = randomUUID();
    const finalTasks = tasks.map((task) => ({ ...task, crewId }));
    await receiveChanges(device, { task: finalTasks });
    await device.restart();
    assert.deepEqual(
      await listTasks(device, { crewId: [...tasks, ...interruptedTasks].map((task) => task.crewId) }),
      [],
    );
    assert.deepEqual(await listTasks(device, { crewId }), sortById(finalTasks));
  });
}
