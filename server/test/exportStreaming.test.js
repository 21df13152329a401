import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { addDaysToDate } from '@zafral/domain/dates.js';
import express from 'express';

import { createFarmReader, PAGE_ROW_COUNT } from '../exports/createFarmReader.js';
import { writeXlsx } from '../exports/writers/xlsx.js';
import { serveApp } from '../http/serveApp.js';
import { streamResponse } from '../http/streamResponse.js';
import { createLogger } from '../logger.js';
import { writeCsv } from '../exports/writers/csv.js';
import { parseWorkbook, requestCsvLines } from './support/exportRequests.js';
import { createSamples, LAND_TYPE_NAMES, storeChanges, storeSamples } from './support/recordRequests.js';
import { startTestServer } from './support/startTestServer.js';

const DELIVERY_COUNT = 3 * PAGE_ROW_COUNT;
const TEXT_COLUMNS = [{ header: 'Notes', type: 'text' }];

const server = await startTestServer({ logger: createLogger({ level: 'silent' }) });
after(server.stop);
const owner = await server.signUpOwner({ language: 'en' });
const ids = await storeSamples(server, owner, [...LAND_TYPE_NAMES, 'harvestFront']);
// The first day is longer than a page; the others straddle page ends.
const getDay = (index) => addDaysToDate('2024-12-01', Math.max(0, Math.floor((index - PAGE_ROW_COUNT) / 70)));
await storeChanges(
  server,
  owner,
  createSamples(DELIVERY_COUNT, 'delivery', ids, (index) => ({ date: `${getDay(index)}T15:00:00Z` })),
);

const fetchExport = (fileName, headers) =>
  fetch(`${server.url}/farms/${ids.farm}/exports/${fileName}`, {
    headers: { Authorization: `Bearer ${owner.token}`, ...headers },
  });

function failListing(context, shouldFail) {
  const { records } = server.repositories;
  const { listRows } = records;
  context.mock.method(records, 'listRows', async (orgId, typeName, query) => {
    if (shouldFail(typeName, query)) throw new Error('Injected read failure');
    return listRows(orgId, typeName, query);
  });
}

async function waitUntilStable(getValue) {
  let previousValue;
  while (previousValue !== getValue()) {
    previousValue = getValue();
    await sleep(200);
  }
}

test('paging yields each record once, by date and then by ticket', async () => {
  const lines = await requestCsvLines(server.createClient(owner), ids.farm, 'deliveries.csv');
  const tickets = lines.slice(1).map((line) => line.split(',')[1]);
  const expectedTickets = Array.from({ length: DELIVERY_COUNT }, (_item, index) => `T-${index + 1}`);
  assert.deepEqual(tickets.toSorted(), expectedTickets.toSorted());
  assert.deepEqual(tickets.slice(PAGE_ROW_COUNT + 70), expectedTickets.slice(PAGE_ROW_COUNT + 70));
});

test('a failure midway breaks the transfer, with or without compression', async (context) => {
  failListing(context, (typeName, { afterKey }) => typeName === 'delivery' && afterKey);
  for (const [fileName, encoding] of [
    ['deliveries.csv', 'identity'],
    ['deliveries.csv', 'gzip'],
    ['all.xlsx', 'gzip'],
  ]) {
    await assert.rejects(async () => (await fetchExport(fileName, { 'Accept-Encoding': encoding })).arrayBuffer());
  }
  assert.equal(server.pool.idleCount, server.pool.totalCount);
});

for (const writeFile of [writeCsv, writeXlsx]) {
  test(`${writeFile.name} waits for a client that stops reading, and ends when it disconnects`, async (context) => {
    const totalBatchCount = 5000;
    let batchCount = 0;
    async function* generateBatches() {
      for (; batchCount < totalBatchCount; batchCount += 1) yield [{ cells: [randomBytes(20_000).toString('base64')] }];
    }
    const table = { title: 'Notes', columns: TEXT_COLUMNS, batches: generateBatches() };
    let completion;
    const app = express().get('/', (_request, response) => {
      completion = streamResponse(response, (signal) => writeFile([table], { language: 'en', signal }));
    });
    const listener = await serveApp(app, { host: '127.0.0.1', port: 0 });
    context.after(listener.close);

    const [response] = await once(http.get(listener.url), 'response');
    await waitUntilStable(() => batchCount);
    response.destroy();
    await completion;
    await waitUntilStable(() => batchCount);
    assert.ok(batchCount < totalBatchCount / 2, `${batchCount} batches were read`);
  });
}

test('a reader holds no connection between pages, and starts no query after an abort', async (context) => {
  const { records } = server.repositories;
  const farm = await records.getRecord(owner.actor.orgId, 'farm', ids.farm);
  const controller = new AbortController();
  const pages = createFarmReader(server.repositories, { farm, signal: controller.signal }).iterateHistory(
    'delivery',
    [],
  );
  assert.equal((await pages.next()).value.length, PAGE_ROW_COUNT);
  assert.equal(server.pool.idleCount, server.pool.totalCount);

  const listRows = context.mock.method(records, 'listRows');
  controller.abort();
  await assert.rejects(pages.next(), { name: 'AbortError' });
  assert.equal(listRows.mock.callCount(), 0);
});

test('a table with more rows than a sheet holds continues on another', async () => {
  async function* generateBatches() {
    for (const text of ['a', 'b', 'c\u0001', 'd']) yield [{ cells: [text] }];
  }
  const table = { title: 'Notes', columns: TEXT_COLUMNS, batches: generateBatches() };
  const { Sheets: sheets } = parseWorkbook(await buffer(writeXlsx([table], { maxSheetRowCount: 3 })));
  assert.deepEqual(
    Object.entries(sheets).map(([name, sheet]) => [name, ...sheet['!data'].map(([cell]) => cell.v)]),
    [
      ['Notes', 'Notes', 'a', 'b'],
      ['Notes 2', 'Notes', 'c\u0001', 'd'],
    ],
  );
});
