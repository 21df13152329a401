import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { deleteRecord, updateRecord } from '@zafral/domain/mutations/changes.js';
import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';

import { COLLECTION_TYPES } from '../records/routes.js';
import {
  createImage,
  createSample,
  createSyncClient,
  FARM_TYPE_NAMES,
  storeChanges,
  storeSamples,
  uploadPhoto,
} from './support/recordRequests.js';
import { startTestServer } from './support/startTestServer.js';

const OWNER = ['owner'];
const MEMBERS = ['owner', 'author', 'technician', 'supervisor'];
const AUTHOR = ['owner', 'author'];
const mapCollections = (collections, writers) => collections.split(' ').map((collection) => [collection, writers]);

// Stated here on its own, so that a wrong declaration fails. `sync` is who may create by sync, where that differs.
const EXPECTED_WRITERS = Object.fromEntries([
  ...mapCollections('farms plots fields crews workers machines implements products plan-templates', {
    create: OWNER,
    update: OWNER,
    delete: OWNER,
  }),
  ...mapCollections('tasks input-applications field-plans calendar-items harvest-fronts', {
    create: MEMBERS,
    update: MEMBERS,
    delete: MEMBERS,
  }),
  ...mapCollections('inspections yield-estimates progress-entries machine-logs deliveries', {
    create: MEMBERS,
    update: AUTHOR,
    delete: AUTHOR,
  }),
  ['photos', { create: MEMBERS, sync: [], update: AUTHOR, delete: AUTHOR }],
  ['members', { create: OWNER, sync: [], update: OWNER, delete: OWNER }],
  ['alerts', { create: [], update: MEMBERS, delete: [] }],
]);

const server = await startTestServer();
after(server.stop);

const owner = await server.signUpOwner();
const sessions = {
  owner,
  author: await server.addMember(owner, 'technician'),
  technician: await server.addMember(owner, 'technician'),
  supervisor: await server.addMember(owner, 'supervisor'),
  outsider: await server.signUpOwner(),
};
const devices = Object.fromEntries(
  Object.entries(sessions).map(([name, session]) => [name, createSyncClient(server, session)]),
);
const ids = await storeSamples(server, owner, FARM_TYPE_NAMES);
const imageBytes = await createImage('jpeg', 8, 8).toBuffer();
const getStoredRecord = ({ recordType, recordId }) =>
  server.repositories.records.getRecord(owner.actor.orgId, recordType, recordId);

let sampleIndex = 0;
async function prepareChange(type, operation) {
  const parentIds = type.getId ? await storeSamples(server, owner, ['field'], ids) : ids;
  const creation = createSample(type.name, parentIds, {}, ++sampleIndex);
  if (operation === 'create') return creation;
  const [record] = await storeChanges(server, sessions.author, [creation]);
  return operation === 'update' ? updateRecord(type.name, record, {}) : deleteRecord(type.name, record.id);
}

function sendRestRequest(client, { collection }, { operation, recordId, record }) {
  if (operation === 'delete') return client.delete(`/${collection}/${recordId}`);
  if (operation === 'update') return client.patch(`/${collection}/${recordId}`).send(record);
  return collection === 'photos' ? uploadPhoto(client, record, imageBytes) : client.post(`/${collection}`).send(record);
}

const REST_STATUSES = { create: 201, update: 200, delete: 204, forbidden: 403, not_found: 404, unknown_reference: 422 };

const TRANSPORTS = {
  async rest(actorName, type, change) {
    const { status, body } = await sendRestRequest(server.createClient(sessions[actorName]), type, change);
    assert.equal(status, REST_STATUSES[body.error?.code ?? change.operation], JSON.stringify(body));
    return body.error?.code ?? 'applied';
  },
  async sync(actorName, _type, change) {
    const [{ status, error, record }] = (await devices[actorName].sendChanges([change])).results;
    if (actorName === 'outsider' && error) assert.equal(record, null);
    return error?.code ?? status;
  },
};

function getExpectedOutcome(actorName, type, operation, transport) {
  const writers = EXPECTED_WRITERS[type.collection];
  const allowedNames = (operation === 'create' && writers[transport]) || writers[operation];
  if (actorName !== 'outsider') return allowedNames.includes(actorName) ? 'applied' : 'forbidden';
  if (operation !== 'create') return 'not_found';
  if (allowedNames.length === 0) return 'forbidden';
  // A record that refers to nothing is created in the outsider's own organisation.
  return type.parentProperty ? 'unknown_reference' : 'applied';
}

test('the table covers every collection', () => {
  assert.deepEqual(Object.keys(EXPECTED_WRITERS).sort(), COLLECTION_TYPES.map(({ collection }) => collection).sort());
});

for (const type of COLLECTION_TYPES) {
  for (const [transport, sendChange] of Object.entries(TRANSPORTS)) {
    test(`${type.collection}: each write by ${transport}, as each role and as another organisation`, async () => {
      for (const operation of ['create', 'update', 'delete']) {
        for (const actorName of Object.keys(sessions)) {
          const change = await prepareChange(type, operation);
          const versionBefore = (await getStoredRecord(change))?.version;
          const expectedOutcome = getExpectedOutcome(actorName, type, operation, transport);
          assert.equal(await sendChange(actorName, type, change), expectedOutcome, `${operation} as ${actorName}`);

          // An invitation generates its own id.
          const isInvitation = type.name === 'member' && operation === 'create';
          const isWritten = (await getStoredRecord(change))?.version !== versionBefore;
          assert.equal(isWritten, expectedOutcome === 'applied' && actorName !== 'outsider' && !isInvitation);
        }
      }
    });
  }

  test(`${type.collection}: every member reads, and nobody else`, async () => {
    const id = ids[type.name] ?? owner.member.id;
    for (const [actorName, session] of Object.entries(sessions)) {
      const isMember = actorName !== 'outsider';
      const client = server.createClient(session);
      await client.get(`/${type.collection}/${id}`).expect(isMember ? 200 : 404);
      const { items } = (await client.get(`/${type.collection}`).expect(200)).body;
      assert.equal(
        items.some((item) => item.id === id),
        isMember,
      );
      await devices[actorName].pullChanges();
      assert.equal(devices[actorName].records.has(`${type.name}/${id}`), isMember);
    }
    for (const method of ['get', 'post']) await server.createClient()[method](`/${type.collection}`).expect(401);
    for (const method of ['get', 'patch', 'delete'])
      await server.createClient()[method](`/${type.collection}/${id}`).expect(401);
  });
}

test('by sync, only an owner edits the organisation, and nobody creates or deletes one', async () => {
  const changes = [
    createSample('organization'),
    updateRecord('organization', owner.organization, { inspectionGapDays: 30 }),
    deleteRecord('organization', owner.organization.id),
  ];
  const listErrorCodes = async (actorName) =>
    (await devices[actorName].sendChanges(changes)).results.map(({ error }) => error?.code);
  assert.deepEqual(await listErrorCodes('supervisor'), ['forbidden', 'forbidden', 'forbidden']);
  assert.deepEqual(await listErrorCodes('outsider'), ['forbidden', 'not_found', 'not_found']);
  assert.deepEqual(await listErrorCodes('owner'), ['forbidden', undefined, 'forbidden']);
});

test('a conflict is dismissed by its author or an owner, and written by nobody', async () => {
  for (const operation of ['create', 'update', 'delete']) {
    for (const actorName of MEMBERS) {
      const outcome = await TRANSPORTS.sync(
        actorName,
        RECORD_TYPES.conflict,
        await prepareChange(RECORD_TYPES.conflict, operation),
      );
      assert.equal(outcome, operation === 'delete' && AUTHOR.includes(actorName) ? 'applied' : 'forbidden');
    }
  }
});

test('two organisations can use the same record id and mutation id', async () => {
  const [mutation] = devices.owner.stampChanges([createSample('farm', {}, { name: 'Ours' })]);
  await devices.owner.sendMutations([mutation]);
  const [{ status, record }] = (
    await devices.outsider.sendMutations([{ ...mutation, record: { ...mutation.record, name: 'Theirs' } }])
  ).results;
  await devices.outsider.sendChanges([deleteRecord('farm', mutation.recordId)]);
  assert.deepEqual([status, record.name, (await getStoredRecord(mutation)).name], ['applied', 'Theirs', 'Ours']);
});
