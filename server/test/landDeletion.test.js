import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { deleteRecord, updateRecord } from '@zafral/domain/mutations/changes.js';

import { FIELDS_PER_STAGE } from '../records/applyInStages.js';
import {
  createSample,
  createSamples,
  createSyncClient,
  FARM_TYPE_NAMES,
  storeChanges,
  storeSamples,
} from './support/recordRequests.js';
import { startTestServer } from './support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

/** Stores a farm with a record of each type, whose plot has the fields of three stages. */
async function createLargeFarm() {
  const owner = await server.signUpOwner();
  const ids = await storeSamples(server, owner, FARM_TYPE_NAMES);
  const fields = await storeChanges(server, owner, createSamples(2 * FIELDS_PER_STAGE, 'field', ids));
  return { owner, ids, fields };
}

async function downloadRecords(session) {
  const client = createSyncClient(server, session);
  await client.pullChanges();
  return client;
}

const CHANGE_BUILDERS = {
  'a farm': ({ ids }) => [createSample('inspection', ids), deleteRecord('farm', ids.farm)],
  'a plot that a field has just left'({ ids, fields }) {
    const plot = createSample('plot', ids);
    return [plot, updateRecord('field', fields[0], { plotId: plot.recordId }), deleteRecord('plot', ids.plot)];
  },
};
for (const [name, buildChanges] of Object.entries(CHANGE_BUILDERS)) {
  test(`one reply holds the whole deletion of ${name}`, async () => {
    const farm = await createLargeFarm();
    const client = await downloadRecords(farm.owner);
    const changes = buildChanges(farm);
    const { results } = await client.sendChanges(changes);

    assert.deepEqual(
      results.map(({ status }) => status),
      changes.map(() => 'applied'),
    );
    assert.deepEqual(client.records, (await downloadRecords(farm.owner)).records);
    assert.equal(
      [...client.records.keys()].filter((key) => key.startsWith('field/')).length,
      changes.filter(({ operation }) => operation === 'update').length,
    );
  });
}

test('a refused deletion of a farm deletes none of its fields', async () => {
  const { owner, ids } = await createLargeFarm();
  const technicianClient = await downloadRecords(await server.addMember(owner, 'technician'));
  const { records, stampChanges, sendMutations } = await downloadRecords(owner);
  const recordsBefore = new Map(records);
  const [mutation] = stampChanges([deleteRecord('farm', ids.farm)]);

  await technicianClient.sendMutations([mutation]);
  await sendMutations([{ ...mutation, editedAt: 'never' }]);
  assert.deepEqual((await downloadRecords(owner)).records, recordsBefore);
});
