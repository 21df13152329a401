import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { createRecord, updateRecord } from '@zafral/domain/mutations/changes.js';
import { createDocumentStore } from '../db/storage/createDocumentStore.js';
import { createPartitionCache } from '../db/storage/createPartitionCache.js';
import { createMemoryStorage } from '../dev/fakes/createMemoryStorage.js';
import { buildInspectionValues, buildTaskValues, createLand, createOfflineDevice } from './support/farmFixtures.js';

const listMutations = async (device) => (await device.store.sync.readOutbox()).mutations;

const receiveChanges = (device, changes, deletions = []) =>
  device.store.sync.applyReply({ results: [], changes, deletions, cursor: randomUUID(), hasMore: false });

/** A device with `fieldCount` confirmed fields, each with one confirmed inspection a month for two years. */
async function createFilledDevice(fieldCount) {
  const author = await createOfflineDevice();
  const { farm, plot, field } = await createLand(author);
  const inspection = await author.createRecord('inspection', buildInspectionValues(field));
  const fields = Array.from({ length: fieldCount }, () => ({ ...field, id: randomUUID() }));
  const inspections = fields.flatMap(({ id: fieldId }) =>
    Array.from({ length: 24 }, (_, month) => ({
      ...inspection,
      id: randomUUID(),
      fieldId,
      at: new Date(Date.UTC(2024, month, 15, 12)).toISOString(),
    })),
  );
  const device = await createOfflineDevice();
  await receiveChanges(device, { farm: [farm], plot: [plot], field: fields, inspection: inspections });
  await device.restart();
  return { device, farm, plot, fields, inspections };
}

describe('save', () => {
  test('shows derived values at once and after a restart', async () => {
    const device = await createOfflineDevice();
    const { field } = await createLand(device);
    const { at } = await device.createRecord('inspection', buildInspectionValues(field));
    assert.equal(device.store.getRecord('field', field.id).lastInspectionAt, at);
    await device.restart();
    assert.equal(device.store.getRecord('field', field.id).lastInspectionAt, at);
    assert.equal(device.store.getSyncState('field', field.id), 'local');
    assert.equal(device.getStatus().pendingCount, 5);
  });

  test('stores nothing when one change is refused', async () => {
    const device = await createOfflineDevice();
    const changes = [createRecord('crew', { name: 'Crew 1' }), createRecord('crew', { name: '' })];
    await assert.rejects(device.store.save(changes), { code: 'validation_failed', changeIndex: 1 });
    await device.restart();
    assert.deepEqual(device.store.getRecords('crew'), []);
  });

  test('queues applied defaults and chains the versions of one record', async () => {
    const device = await createOfflineDevice();
    const { field } = await createLand(device);
    const task = await device.createRecord('task', buildTaskValues(field));
    await device.store.save([
      updateRecord('task', task, { title: 'First' }),
      updateRecord('task', task, { title: 'Second' }),
    ]);
    const [creation, firstEdit, secondEdit] = (await listMutations(device)).slice(-3);
    assert.equal(creation.record.plannedHa, field.areaHa);
    assert.equal(firstEdit.baseVersion, creation.mutationId);
    assert.equal(secondEdit.baseVersion, firstEdit.mutationId);
  });

  test('fails visibly on a full disk, shows nothing, and works once there is space', async () => {
    const device = await createOfflineDevice();
    device.storage.failWritesAfter(0);
    await assert.rejects(device.createRecord('crew', { name: 'Crew 1' }), { code: 'storage_failed' });
    assert.deepEqual(device.store.getRecords('crew'), []);
    device.storage.allowWrites();
    await device.createRecord('crew', { name: 'Crew 2' });
    await device.restart();
    assert.deepEqual(
      device.store.getRecords('crew').map(({ name }) => name),
      ['Crew 2'],
    );
  });

  test('commits thousands of changes, over 6 MB, in one write and in order', async () => {
    const { device, fields } = await createFilledDevice(1);
    const notes = Array.from({ length: 5000 }, (_, index) => String(index).padEnd(1000, '.'));
    device.storage.failWritesAfter(1);
    await device.store.save(
      notes.map((text) => createRecord('inspection', buildInspectionValues(fields[0], { notes: text }))),
    );
    await device.restart();
    assert.deepEqual(
      (await listMutations(device)).map(({ record }) => record.notes),
      notes,
    );
  });

  test('reads nothing and writes under 32 KB with 1,000 mutations queued on a filled store', async () => {
    const { device, fields } = await createFilledDevice(500);
    await device.store.save(
      [...fields, ...fields].map((field) => createRecord('inspection', buildInspectionValues(field))),
    );
    for (const field of fields.slice(0, 50)) {
      const usage = await device.storage.measureUsage(() =>
        device.createRecord('inspection', buildInspectionValues(field)),
      );
      assert.equal(usage.readLength, 0);
      assert.ok(usage.writtenLength < 32_000, `wrote ${usage.writtenLength} characters`);
    }
  });
});

describe('queries', () => {
  test('read only the partitions of the field and period', async () => {
    const { device, fields } = await createFilledDevice(200);
    const query = { where: { fieldId: fields[7].id }, from: '2025-03-15', to: '2025-05-15' };
    const { readLength } = await device.storage.measureUsage(() => device.store.queryRecords('inspection', query));
    assert.ok(readLength < 12_000, `read ${readLength} characters`);
    const inspections = await device.store.queryRecords('inspection', query);
    assert.deepEqual(inspections.map(({ at }) => at.slice(0, 7)).sort(), ['2025-03', '2025-04', '2025-05']);
  });

  test('find, move and delete a history record by id', async () => {
    const { device, fields, inspections } = await createFilledDevice(2);
    const movedInspection = { ...inspections[0], fieldId: fields[1].id };
    await receiveChanges(device, { inspection: [movedInspection] }, [
      { recordType: 'inspection', recordId: inspections[1].id },
    ]);
    await device.restart();
    assert.deepEqual(await device.findRecord('inspection', movedInspection.id), movedInspection);
    assert.equal(await device.findRecord('inspection', inspections[1].id), null);
    assert.equal((await device.store.queryRecords('inspection', { where: { fieldId: fields[0].id } })).length, 22);
    assert.equal(
      (await device.store.queryRecords('inspection', { where: { fieldId: fields.map(({ id }) => id) } })).length,
      47,
    );
  });

  test('hide the history under a record whose deletion is pending', async () => {
    const { device, plot, inspections } = await createFilledDevice(2);
    await device.deleteRecord('plot', plot.id);
    assert.deepEqual(await device.store.queryRecords('inspection'), []);
    assert.equal(await device.findRecord('inspection', inspections[0].id), null);
  });

  test('keep a closed task out of the resident records', async () => {
    const { device, farm, fields } = await createFilledDevice(1);
    const task = await device.createRecord('task', buildTaskValues(fields[0]));
    await device.updateRecord('task', task, { status: 'cancelled' });
    assert.deepEqual(device.store.getRecords('task', { farmId: farm.id }), []);
    assert.equal((await device.store.queryRecords('task', { where: { farmId: farm.id } })).length, 1);
  });

  test('notify a watcher, and replace a cached result, only for a related change', async () => {
    const { device, fields } = await createFilledDevice(2);
    const plots = device.store.getRecords('plot');
    const resultCounts = [];
    device.store.watchRecords('inspection', { where: { fieldId: fields[0].id } }, ({ records }) =>
      resultCounts.push(records.length),
    );
    await device.createRecord('inspection', buildInspectionValues(fields[1]));
    await device.createRecord('crew', { name: 'Crew 1' });
    await receiveChanges(device, {});
    await device.createRecord('inspection', buildInspectionValues(fields[0]));
    assert.equal(device.store.getRecords('plot'), plots);
    await device.deleteRecord('field', fields[0].id);
    await flushMicrotasks();
    assert.deepEqual(resultCounts, [24, 25, 0]);
  });

  test('keep a bounded number of history records in memory', () => {
    const cache = createPartitionCache(2);
    cache.setPartition('first', 'inspection', [{ id: 'a' }]);
    cache.setPartition('second', 'inspection', [{ id: 'b' }]);
    cache.getPartition('first');
    cache.setPartition('third', 'inspection', [{ id: 'c' }]);
    assert.deepEqual(
      ['a', 'b', 'c'].filter((id) => cache.getRecord('inspection', id)),
      ['a', 'c'],
    );
  });
});

describe('storage', () => {
  for (const [isFirstReply, isRestarted] of [
    [true, true],
    [true, false],
    [false, true],
    [false, false],
  ]) {
    test(`recovers from a half-written ${isFirstReply ? 'first' : 'later'} reply ${isRestarted ? 'with' : 'without'} a restart`, async () => {
      const { fields, inspections } = await createFilledDevice(300);
      const device = await createOfflineDevice();
      if (!isFirstReply) await receiveChanges(device, {});
      const { cursor } = await device.store.sync.readOutbox();
      device.storage.failWritesAfter(1);
      await assert.rejects(receiveChanges(device, { field: fields, inspection: inspections }), {
        code: 'storage_failed',
      });
      device.storage.allowWrites();
      if (isRestarted) await device.restart();
      assert.equal((await device.store.sync.readOutbox()).cursor, cursor);

      const [deletedInspection, ...otherInspections] = inspections;
      const deletions = isFirstReply ? [] : [{ recordType: 'inspection', recordId: deletedInspection.id }];
      await receiveChanges(device, { field: fields, inspection: otherInspections }, deletions);
      await device.restart();
      assert.equal((await device.store.queryRecords('inspection')).length, otherInspections.length);
    });
  }

  test('splits a value over 2 MB into well-formed parts under 1 MB, and reclaims them', async () => {
    const storage = createMemoryStorage();
    const text = `${'🌱'.repeat(400_000)}${'€'.repeat(500_000)}`;
    await createDocumentStore(storage, 'test/').write('large', text);
    for (const part of Object.values(await storage.getMany(await storage.getAllKeys()))) {
      assert.ok(part.isWellFormed() && Buffer.byteLength(part) < 1_000_000);
    }
    const documents = createDocumentStore(storage, 'test/');
    assert.equal(await documents.read('large'), text);
    await documents.write('large', null);
    assert.deepEqual(await storage.getAllKeys(), []);
  });

  test('separates members, and destroys only one', async () => {
    const first = await createOfflineDevice();
    await first.createRecord('crew', { name: 'Crew 1' });
    await first.store.drafts.set('form', { notes: 'Typed' });
    const second = await createOfflineDevice({ storage: first.storage });
    assert.deepEqual(second.store.getRecords('crew'), []);
    assert.equal(await second.store.drafts.get('form'), null);

    await second.createRecord('crew', { name: 'Crew 2' });
    await second.store.destroy();
    await second.store.drafts.set('form', { notes: 'Late' });
    assert.deepEqual(
      (await first.storage.getAllKeys()).filter((key) => key.includes(second.session.member.id)),
      [],
    );
    await first.restart();
    assert.equal(first.store.getRecords('crew').length, 1);
    assert.deepEqual(await first.store.drafts.get('form'), { notes: 'Typed' });
  });

  test('refuses a store of a later format', async () => {
    const device = await createOfflineDevice();
    await createDocumentStore(device.storage, `member/${device.session.member.id}/`).write('manifest', {
      formatVersion: 2,
    });
    await assert.rejects(device.restart(), { code: 'unsupported_store_format' });
  });
});

test('the create of a record that exists is refused, unless it repeats its values', async () => {
  const device = await createOfflineDevice();
  const { field } = await createLand(device);
  const createPlan = (plannedCutDate) => device.createRecord('fieldPlan', { fieldId: field.id, plannedCutDate });
  const plan = await createPlan('2026-02-01');
  assert.deepEqual(await createPlan('2026-02-01'), plan);
  await assert.rejects(createPlan('2026-03-01'), { code: 'id_in_use', changeIndex: 0 });
});
