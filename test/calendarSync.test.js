import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { listCalendarItems } from '@zafral/domain/calendar/calendarItems.js';
import {
  buildAcceptance,
  buildDismissal,
  buildDismissalUndo,
  getItemTaskId,
} from '@zafral/domain/calendar/decisions.js';
import { getFieldPlanId } from '@zafral/domain/ids.js';
import { generateDemoData } from '../dev/demo/generateDemoData.js';
import { seedChanges } from '../dev/demo/seedDemo.js';
import { startTestServer } from '../server/test/support/startTestServer.js';
import { listServerRecords } from './support/convergence.js';
import { createTestDevice } from './support/createTestDevice.js';
import { createSyncedTeam } from './support/farmFixtures.js';

const server = await startTestServer();
after(() => server.stop());

/** Lists what the device would suggest for the field if nothing were decided. */
function listUndecidedItems({ store }, fieldId) {
  const plan = store.getRecord('fieldPlan', getFieldPlanId(fieldId));
  const template = store.getRecord('planTemplate', plan.templateId);
  return listCalendarItems({ field: store.getRecord('field', fieldId), plan, template, storedItems: [] });
}

async function createPlannedTeam() {
  const { owner, technician, field } = await createSyncedTeam(server);
  const items = [{ anchor: 'planting', offsetDays: 10, taskType: 'irrigation', title: 'First irrigation' }];
  const template = await owner.createRecord('planTemplate', { name: 'Plan', items });
  await owner.createRecord('fieldPlan', { fieldId: field.id, templateId: template.id });
  await owner.sync();
  await technician.sync();
  const getItem = (device) => listUndecidedItems(device, field.id)[0];
  const itemId = getItem(owner).id;

  /** Syncs the owner's device first, and describes what both then hold. */
  async function syncDevices() {
    for (const device of [owner, technician, owner]) await device.sync();
    const item = await owner.findRecord('calendarItem', itemId);
    assert.deepEqual(await technician.findRecord('calendarItem', itemId), item);
    const tasks = await listServerRecords(server, owner.session.actor.orgId, 'task');
    const notices = [owner, technician].flatMap(({ getStatus, store }) => [
      ...getStatus().queue.entries,
      ...store.getRecords('conflict'),
    ]);
    return { state: item.state, taskCount: tasks.length, noticeCount: notices.length };
  }

  return {
    owner,
    technician,
    field,
    syncDevices,
    acceptItem: (device, storedItems = []) => device.store.save(buildAcceptance([getItem(device)], storedItems)),
    dismissItem: (device) => device.store.save(buildDismissal(getItem(device), [])),
  };
}

const ONE_TASK = { state: 'accepted', taskCount: 1, noticeCount: 0 };

test('two offline devices accept one item: one task exists, and nobody gets a notice', async () => {
  const { owner, technician, acceptItem, syncDevices } = await createPlannedTeam();
  await acceptItem(owner);
  await acceptItem(technician);
  assert.deepEqual(await syncDevices(), ONE_TASK);
});

test('the first acceptance stands without a notice when dates differ, and progress from both devices counts', async () => {
  const { owner, technician, field, acceptItem, syncDevices } = await createPlannedTeam();
  await owner.updateRecord('field', field, { plantingDate: '2025-01-15' });
  for (const device of [owner, technician]) {
    const [{ id: taskId }] = await acceptItem(device);
    await device.createRecord('progressEntry', { taskId, date: '2025-01-25', ha: 0.25 });
  }
  assert.deepEqual(await syncDevices(), ONE_TASK);
  assert.deepEqual(
    technician.store.getRecords('task').map(({ dueDate, doneHa }) => [dueDate, doneHa]),
    [['2025-01-25', 0.5]],
  );
});

test('a second acceptance does not bring back a deleted task', async () => {
  const { owner, technician, acceptItem, syncDevices } = await createPlannedTeam();
  const [task] = await acceptItem(owner);
  await owner.deleteRecord('task', task.id);
  await acceptItem(technician);
  assert.deepEqual(await syncDevices(), { ...ONE_TASK, taskCount: 0 });
});

test('a dismissal that syncs after an acceptance changes nothing', async () => {
  const { owner, technician, acceptItem, dismissItem, syncDevices } = await createPlannedTeam();
  await acceptItem(owner);
  await dismissItem(technician);
  assert.deepEqual(await syncDevices(), ONE_TASK);
});

test('an acceptance that syncs after a dismissal keeps its task, and its author can restore it', async () => {
  const { owner, technician, acceptItem, dismissItem, syncDevices } = await createPlannedTeam();
  await dismissItem(owner);
  await acceptItem(technician);
  assert.deepEqual(await syncDevices(), { state: 'dismissed', taskCount: 1, noticeCount: 1 });
  await technician.store.restoreEntry(technician.getStatus().queue.superseded[0].id);
  assert.deepEqual(await syncDevices(), ONE_TASK);
});

test('a later offline undo of a dismissal does not take back an acceptance', async () => {
  const { owner, technician, acceptItem, dismissItem, syncDevices } = await createPlannedTeam();
  const [dismissedItem] = await dismissItem(owner);
  await syncDevices();
  await acceptItem(owner, [dismissedItem]);
  server.clock.advanceTime(60_000);
  await technician.store.save(buildDismissalUndo(dismissedItem));
  assert.deepEqual(await syncDevices(), ONE_TASK);
});

test("the demo farm's decisions have the ids that a device derives", async () => {
  const session = await server.signUpOwner();
  await seedChanges(server, session.actor, generateDemoData({ now: server.clock.now(), size: 'small' }).changes);
  const device = await createTestDevice(server, session);
  await device.sync();
  const decisions = await listServerRecords(server, session.actor.orgId, 'calendarItem');
  assert.ok(decisions.length > 20);
  for (const { id, fieldId, state, taskId } of decisions) {
    assert.ok(listUndecidedItems(device, fieldId).some((item) => item.id === id));
    assert.equal(taskId, state === 'accepted' ? getItemTaskId(id) : null);
  }
});
