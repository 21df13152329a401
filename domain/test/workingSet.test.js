import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { createWorkingSet } from '../mutations/workingSet.js';

test('records of two types that share an id each have their own tombstone', async () => {
  const records = createWorkingSet((_typeName, filters) => filters.filter(({ recordType }) => recordType !== 'task'));
  const listDeletedFlags = () => ['crew', 'worker', 'task'].map((typeName) => records.isDeleted(typeName, 'id'));
  listDeletedFlags();
  assert.equal(await records.loadMissingRecords(), true);
  assert.deepEqual(listDeletedFlags(), [true, true, false]);
  assert.equal(await records.loadMissingRecords(), false);
});

test('a failed load rejects with the earliest error, once the other loads have settled', async () => {
  const settledTypeNames = [];
  const records = createWorkingSet(async (typeName) => {
    if (typeName === 'crew') await setImmediate();
    settledTypeNames.push(typeName);
    throw new Error(`Loading ${typeName} failed`);
  });
  records.getRecord('crew', 'id');
  records.getRecord('worker', 'id');
  await assert.rejects(records.loadMissingRecords(), { message: 'Loading worker failed' });
  assert.deepEqual(settledTypeNames, ['worker', 'crew']);
});
