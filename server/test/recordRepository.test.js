import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, describe, test } from 'node:test';

import { deleteRecord } from '@zafral/domain/mutations/changes.js';
import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';

import { createMemoryRecordRepository } from '../../dev/memory/recordRepository.js';
import { applyChanges } from '../records/applyChanges.js';
import { findTablesContaining } from './support/dumpTables.js';
import { createSamples } from './support/recordRequests.js';
import { createSampleChanges } from './support/sampleRecords.js';
import { openTestDatabase } from './support/startTestServer.js';

const NOW = Date.parse('2025-02-01T12:00:00Z');
const TYPE_NAMES = Object.keys(RECORD_TYPES);
const NO_LIMITS = { maxRows: 1000, maxBytes: 1e6 };

const database = await openTestDatabase();
after(database.close);

const listIds = (items) => items.map(({ id }) => id);

async function createOrganization(records) {
  const { ids, changes } = createSampleChanges(TYPE_NAMES);
  const actor = { orgId: ids.organization, memberId: ids.member, role: 'owner' };
  const saveChanges = (newChanges) =>
    applyChanges({ records }, { actor, changes: newChanges, source: 'system', now: NOW });
  return { ids, orgId: actor.orgId, saveChanges, ...(await saveChanges(changes)) };
}

for (const [storageName, records] of Object.entries({
  PostgreSQL: database.repositories.records,
  memory: createMemoryRecordRepository(),
})) {
  describe(`the record repository in ${storageName}`, () => {
    let ids, orgId, writes, saveChanges;
    beforeEach(async () => {
      ({ ids, orgId, writes, saveChanges } = await createOrganization(records));
    });

    test('returns each type as it was written, to its organisation only', async () => {
      const other = await createOrganization(records);
      assert.equal(writes.length, TYPE_NAMES.length);
      for (const { recordType, record } of writes) {
        assert.deepEqual(await records.getRecord(orgId, recordType, record.id), record);
        assert.equal(await records.getRecord(other.orgId, recordType, record.id), null);
        const rows = await records.listRows(orgId, recordType, NO_LIMITS);
        assert.deepEqual(
          rows.map(({ json }) => JSON.parse(json)),
          [record],
        );
        assert.equal(rows[0].byteCount, Buffer.byteLength(rows[0].json));
      }
    });

    test('finds each matching record once, by id, by several properties and by containment', async () => {
      const findIds = async (typeName, filters) => listIds(await records.findRecords(orgId, typeName, filters));
      assert.deepEqual(await findIds('farm', []), []);
      assert.deepEqual(await findIds('farm', [{ id: ids.farm }, { id: ids.farm }, { id: ids.plot }]), [ids.farm]);
      assert.deepEqual(await findIds('harvestFront', [{ fieldIds: ids.field }, { fieldIds: ids.plot }]), [
        ids.harvestFront,
      ]);
      const ticket = { frontId: ids.harvestFront, ticketKey: 't-0' };
      assert.deepEqual(await findIds('delivery', [ticket, ticket]), [ids.delivery]);
      assert.deepEqual(
        await findIds('delivery', [
          { ...ticket, frontId: ids.farm },
          { ...ticket, ticketKey: '"{,\\' },
        ]),
        [],
      );
      assert.deepEqual(await records.findRecords(randomUUID(), 'delivery', [ticket]), []);
    });

    test('numbers writes and deletions in one sequence', async () => {
      const { changeNumber } = await records.lockOrganization(orgId);
      const [crew] = createSamples(1, 'crew');
      await saveChanges([deleteRecord('worker', ids.worker)]);
      await saveChanges([crew]);
      const listChanges = (query) => records.listChanges(orgId, { after: changeNumber, ...NO_LIMITS, ...query });

      const deletion = {
        changeNumber: changeNumber + 1,
        recordType: 'worker',
        id: ids.worker,
        json: 'null',
        byteCount: 4,
      };
      assert.deepEqual(listIds(await listChanges()), [ids.worker, crew.recordId]);
      for (const query of [{ maxRows: 1 }, { maxBytes: 4 }]) assert.deepEqual(await listChanges(query), [deletion]);
      assert.equal((await records.getSyncState(orgId)).changeNumber, changeNumber + 2);
      const tombstones = [
        { recordType: 'worker', id: ids.worker },
        { recordType: 'crew', id: ids.worker },
      ];
      assert.deepEqual(await records.findRecords(orgId, 'tombstone', tombstones), [tombstones[0]]);
    });

    test('lists resident records by id, and history by owner and date', async () => {
      const tasks = createSamples(3, 'task', ids, (index) => ({
        status: 'cancelled',
        dueDate: `2024-0${index + 1}-01`,
      }));
      await saveChanges(tasks);
      const taskIds = tasks.map(({ recordId }) => recordId);
      const listTaskIds = async (query) => listIds(await records.listRows(orgId, 'task', { ...NO_LIMITS, ...query }));
      assert.deepEqual(await listTaskIds({ scope: 'resident' }), [ids.task]);
      assert.deepEqual(await listTaskIds({ scope: 'dated' }), [...taskIds, ids.task]);
      assert.deepEqual(await listTaskIds({ scope: 'history', maxRows: 2 }), taskIds.slice(0, 2));
      assert.deepEqual(
        await listTaskIds({ scope: 'history', maxBytes: 1, afterKey: [ids.farm, '2024-01-01', taskIds[0]] }),
        [taskIds[1]],
      );
      assert.deepEqual(await listTaskIds({ where: { status: 'cancelled' } }), taskIds.toSorted());
    });

    test('stores updates of different properties and a creation in one call', async () => {
      const [previousCrew] = (await saveChanges(createSamples(1, 'crew'))).writes.map(({ record }) => record);
      const otherCrew = await records.getRecord(orgId, 'crew', ids.crew);
      const crewWrites = [
        { record: { ...previousCrew, name: 'Renamed' }, previous: previousCrew },
        { record: { ...otherCrew, isArchived: true, authorId: null }, previous: otherCrew },
        { record: { ...otherCrew, id: randomUUID() } },
      ].map((write) => ({ ...write, recordType: 'crew' }));
      const { changeNumber } = await records.lockOrganization(orgId);
      await records.saveChanges(orgId, { writes: crewWrites, lastChangeNumber: changeNumber });
      const rows = await records.listChanges(orgId, { after: changeNumber, ...NO_LIMITS });
      assert.deepEqual(
        rows.map((row) => [row.changeNumber, JSON.parse(row.json)]),
        crewWrites.map(({ record }, index) => [changeNumber + index + 1, record]),
      );
    });

    test('stores line breaks, escapes and the text "null" unchanged, in a column and in a nested value', async () => {
      const template = await records.getRecord(orgId, 'inspection', ids.inspection);
      const inspections = ['', 'null', 'a\nb\r\n', '\\n "{[,]}" \\', 'Caña 🌱\u2028'].map((text, index) => ({
        ...template,
        id: randomUUID(),
        notes: text,
        accuracyM: index === 0 ? null : index * 1e-7,
        pests: [{ name: text, severity: 1 }],
      }));
      await records.saveChanges(orgId, {
        writes: inspections.map((record) => ({ recordType: 'inspection', record })),
        lastChangeNumber: writes.length,
      });
      const filters = inspections.map(({ id }) => ({ id }));
      assert.deepEqual(await records.findRecords(orgId, 'inspection', filters), inspections);
    });

    test('remembers applied mutations by organisation', async () => {
      const applied = { mutationId: randomUUID(), status: 'superseded', hasConflict: true };
      await records.saveChanges(orgId, { appliedMutations: [applied], lastChangeNumber: writes.length });
      assert.deepEqual(await records.findAppliedMutations(orgId, [applied.mutationId, randomUUID()]), [applied]);
      assert.deepEqual(await records.findAppliedMutations(randomUUID(), [applied.mutationId]), []);
    });

    test('hands out each queued media deletion once, when it is due', async () => {
      await records.queueMediaDeletions(['a/1', 'a/2', 'a/3'], NOW + 1);
      await records.queueMediaDeletions(['a/1'], NOW);
      assert.deepEqual(
        [await records.cancelMediaDeletion('a/3'), await records.cancelMediaDeletion('a/3')],
        [true, false],
      );
      assert.deepEqual(await records.claimMediaDeletions(NOW, 10), ['a/1']);
      assert.deepEqual(await records.claimMediaDeletions(NOW + 1, 10), ['a/2']);
    });

    test('deletes an organisation, and queues its media directory', async () => {
      const appliedMutations = [{ mutationId: randomUUID(), status: 'applied', hasConflict: false }];
      await records.saveChanges(orgId, { appliedMutations, lastChangeNumber: writes.length });
      await records.deleteOrganization(orgId, NOW);
      assert.equal(await records.getSyncState(orgId), null);
      assert.deepEqual(await records.listChanges(orgId, { after: 0, ...NO_LIMITS }), []);
      assert.deepEqual(await records.claimMediaDeletions(NOW, 10), [orgId]);
      assert.deepEqual(await findTablesContaining(database.pool, [orgId]), []);
    });
  });
}

describe('a write that fails after `saveChanges` has returned', () => {
  const NOT_NULL_VIOLATION = '23502';

  for (const [caseName, continueTransaction] of Object.entries({
    'as the last statement': () => 'reply',
    'before a read': (records, orgId) => records.getSyncState(orgId),
  })) {
    test(`${caseName} rejects the transaction with its own error, and stores nothing`, async () => {
      const { repositories } = database;
      const { ids, orgId, changeNumber } = await createOrganization(repositories.records);
      const crew = await repositories.records.getRecord(orgId, 'crew', ids.crew);
      const missingWorker = {
        ...(await repositories.records.getRecord(orgId, 'worker', ids.worker)),
        id: randomUUID(),
      };
      const writes = [
        { recordType: 'crew', record: { ...crew, name: 'Renamed' }, previous: crew },
        { recordType: 'worker', record: { ...missingWorker, name: 'Renamed' }, previous: missingWorker },
      ];
      const transaction = repositories.runTransaction(async ({ records }) => {
        await records.saveChanges(orgId, { writes, lastChangeNumber: changeNumber });
        return continueTransaction(records, orgId);
      });
      await assert.rejects(transaction, { code: NOT_NULL_VIOLATION });
      assert.deepEqual(await repositories.records.getRecord(orgId, 'crew', ids.crew), crew);
      assert.equal((await repositories.records.getSyncState(orgId)).changeNumber, changeNumber);
    });
  }
});
