import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { parseQuery } from '@zafral/domain/search/ranking.js';
import { createSearchIndex } from '../components/search/createSearchIndex.js';
import { createLand, createOfflineDevice } from './support/farmFixtures.js';

const MONTH_COUNT = 12;

/** A restarted device with one confirmed delivery a month, from ticket T-1 in January to T-12. */
async function createDeviceWithHistory() {
  const author = await createOfflineDevice();
  const { farm, plot, field } = await createLand(author);
  const front = await author.createRecord('harvestFront', { farmId: farm.id, name: 'Front', fieldIds: [field.id] });
  const addDelivery = (target, ticket, monthIndex) =>
    target.createRecord('delivery', {
      frontId: front.id,
      fieldId: field.id,
      ticket,
      date: new Date(Date.UTC(2025, monthIndex, 15)).toISOString(),
      grossKg: 20_000,
    });
  const deliveries = [];
  for (let index = 0; index < MONTH_COUNT; index += 1)
    deliveries.push(await addDelivery(author, `T-${index + 1}`, index));

  const device = await createOfflineDevice();
  const changes = {
    farm: [farm],
    plot: [plot],
    field: author.store.getRecords('field'),
    harvestFront: [front],
    delivery: deliveries,
  };
  await device.store.sync.applyReply({ results: [], changes, deletions: [], cursor: randomUUID(), hasMore: false });
  await device.restart();
  return { device, deliveries, addDelivery };
}

const createIndex = ({ store }) => createSearchIndex({ store, getLabel: () => '' });
const listTickets = (entries) => entries.map(({ record }) => record.ticket);
const searchTickets = async (index, text, options) =>
  listTickets(
    await index.searchHistory(parseQuery(text), { signal: new AbortController().signal, onProgress() {}, ...options }),
  );

function watchPartitionReads(testContext, { storage }) {
  const { mock } = testContext.mock.method(storage, 'getMany');
  return () => mock.calls.flatMap((call) => call.arguments[0]).filter((key) => key.includes('/history/')).length;
}

test('history streams newest first, is read once, and stays out of the partition cache', async (testContext) => {
  const { device } = await createDeviceWithHistory();
  const countReads = watchPartitionReads(testContext, device);
  const index = createIndex(device);
  assert.equal(index.searchResident(parseQuery('field')).length, 2);
  assert.equal(countReads(), 0);

  const interimResults = [];
  await searchTickets(index, 't', { onProgress: (entries) => interimResults.push(listTickets(entries)) });
  assert.deepEqual(interimResults.slice(0, 2), [['T-12'], ['T-12', 'T-11']]);
  assert.deepEqual((await searchTickets(index, 't1')).slice(0, 4), ['T-1', 'T-12', 'T-11', 'T-10']);
  assert.equal(countReads(), MONTH_COUNT);

  await device.store.queryRecords('delivery');
  assert.equal(countReads(), 2 * MONTH_COUNT);
});

test('an aborted search reads no further partition', async (testContext) => {
  const { device } = await createDeviceWithHistory();
  const countReads = watchPartitionReads(testContext, device);
  const controller = new AbortController();
  await searchTickets(createIndex(device), 't', { signal: controller.signal, onProgress: () => controller.abort() });
  assert.equal(countReads(), 1);
});

test('a search that is aborted during a read loses no page for the next one', async (testContext) => {
  const { device } = await createDeviceWithHistory();
  const controller = new AbortController();
  const { getMany } = device.storage;
  testContext.mock.method(device.storage, 'getMany', (keys) => {
    if (keys.some((key) => key.includes('/history/'))) controller.abort();
    return getMany(keys);
  });
  const index = createIndex(device);
  assert.deepEqual(await searchTickets(index, 't', { signal: controller.signal }), []);
  assert.equal((await searchTickets(index, 't')).length, MONTH_COUNT);
});

test('unsynced creations, edits and deletions are reflected', async () => {
  const { device, deliveries, addDelivery } = await createDeviceWithHistory();
  await addDelivery(device, 'X-900', 5);
  await device.updateRecord('delivery', deliveries[2], { ticket: 'X-800' });
  await device.deleteRecord('delivery', deliveries[3].id);
  const index = createIndex(device);
  assert.deepEqual(await searchTickets(index, 'x'), ['X-900', 'X-800']);
  for (const text of ['T-3', 'T-4']) assert.deepEqual(await searchTickets(index, text), []);
});
