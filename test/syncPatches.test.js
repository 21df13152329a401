import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../server/test/support/startTestServer.js';
import { assertConverged } from './support/convergence.js';
import { buildInspectionValues, createSyncedTeam } from './support/farmFixtures.js';

const server = await startTestServer();
after(() => server.stop());

async function uploadInspection(device, field) {
  let reply;
  await device.createRecord('inspection', buildInspectionValues(field));
  await device.syncThrough(async (send) => {
    const response = await send();
    reply = response.data;
    return response;
  });
  return reply;
}

test('a reply repeats neither the sent values nor the boundary of their field', async () => {
  const { technician, field } = await createSyncedTeam(server);
  const { results, changes, patches } = await uploadInspection(technician, field);
  assert.deepEqual(Object.keys(results[0].patch).sort(), ['authorId', 'editedAt', 'editorId', 'farmId']);
  assert.deepEqual(Object.keys(patches.field[0]).sort(), ['id', 'lastInspectionAt', 'summary']);
  assert.deepEqual(Object.keys(patches.field[0].summary), ['lastInspection']);
  assert.deepEqual(changes, {});
  await assertConverged(server, [technician]);
});

test('a field that changed since the cursor comes whole', async () => {
  const { owner, technician, field } = await createSyncedTeam(server);
  await owner.updateRecord('field', field, { name: 'Renamed' });
  await owner.sync();
  const { changes, patches } = await uploadInspection(technician, field);
  assert.deepEqual([changes.field[0].name, patches], ['Renamed', {}]);
  await assertConverged(server, [technician, owner]);
});

test('the reply to an earlier request settles nothing', async () => {
  const { technician, field, otherField } = await createSyncedTeam(server);
  const earlierReply = await uploadInspection(technician, field);
  server.clock.advanceTime(1000);
  await technician.createRecord('inspection', buildInspectionValues(otherField));
  const { error } = await technician.syncThrough(async () => ({ status: 200, data: earlierReply }));
  assert.deepEqual([error?.code, technician.getStatus().pendingCount], ['unexpected_response', 1]);
  await assertConverged(server, [technician]);
});
