import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { createRecordRepository } from '../records/createRecordRepository.js';
import { assertError } from './support/accountRequests.js';
import { createImportFarm, createSquare, listOutcomes } from './support/importFiles.js';
import { startTestServer } from './support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

const createTickets = (...lines) =>
  ['Nº Boleto;Tablón;Fecha;Bruto (kg);Tara (kg);Neto (kg);Placa', ...lines].join('\n');

/** Field A is in all three fronts, B in the two closed ones, and C in none. */
async function createHarvestFarm() {
  const importFarm = await createImportFarm(server);
  const { postRecord, farm } = importFarm;
  const plot = await postRecord('/plots', { farmId: farm.id, name: 'North' });
  const ids = {};
  for (const name of ['A', 'B', 'C']) {
    const values = { plotId: plot.id, name, boundary: createSquare(), rowSpacingM: 1.5, plantingDate: '2022-01-10' };
    ids[name] = (await postRecord('/fields', values)).id;
  }
  for (const name of ['oldest', 'open', 'latest']) {
    server.clock.advanceTime(1000);
    const values = name === 'open' ? { fieldIds: [ids.A] } : { fieldIds: [ids.A, ids.B], status: 'closed' };
    ids[name] = (await postRecord('/harvest-fronts', { farmId: farm.id, name, ...values })).id;
  }
  const enterTicket = (ticket) =>
    postRecord('/deliveries', {
      frontId: ids.open,
      fieldId: ids.A,
      ticket,
      date: '2024-03-04T21:30:00-06:00',
      grossKg: 30000,
      tareKg: 10000,
    });
  return { ...importFarm, ids, enterTicket };
}

test("each ticket goes to its field's open front, else its latest, in farm time", async () => {
  const { importFile, listRecords, ids } = await createHarvestFarm();
  const content = createTickets(
    '007;A;25/03/2024 9:30 p. m.;30.000;10.000;;C-1',
    '7;a;26/03/2024;;;18.000',
    '007;B;26/03/2024;31.000;;19.000',
  );
  assert.equal((await importFile('deliveries', content, { dryRun: true })).counts.create, 3);
  assert.deepEqual(await listRecords('/deliveries'), []);

  const { rows } = await importFile('deliveries', content);
  assert.deepEqual(
    rows.map(({ record }) => [record.ticket, record.frontId, record.date, record.grossKg, record.tareKg, record.truck]),
    [
      ['007', ids.open, '2024-03-26T03:30:00.000Z', 30000, 10000, 'C-1'],
      ['7', ids.open, '2024-03-26T18:00:00.000Z', 18000, 0, ''],
      ['007', ids.latest, '2024-03-26T18:00:00.000Z', 31000, 12000, ''],
    ],
  );
  const { ratoon, lastCutDate, cuts } = (await listRecords('/fields')).find(({ id }) => id === ids.A);
  assert.deepEqual([ratoon, lastCutDate, cuts[0].netKg], [1, '2024-03-26', 38000]);
});

test('an entered ticket that agrees is unchanged, and one that differs shows both weights', async () => {
  const { importFile, listRecords, enterTicket } = await createHarvestFarm();
  for (const ticket of ['T1', 'T2', 'T3']) await enterTicket(ticket);
  const content = createTickets(
    't1;A;2024-03-04 21:10;30000;10000',
    'T2;A;2024-03-04;;;20000',
    'T3;A;2024-03-04;30500;10000',
  );
  const result = await importFile('deliveries', content);
  assert.deepEqual(listOutcomes(result), ['unchanged', 'unchanged', 'update']);
  const { previous, record } = result.rows[2];
  assert.deepEqual([previous.netKg, record.netKg, record.date], [20000, 20500, '2024-03-05T03:30:00.000Z']);
  assert.equal((await listRecords('/deliveries')).length, 3);
});

test("a ticket on another front is not repeated, and another season's is not overwritten", async () => {
  const { importFile, enterTicket, ids } = await createHarvestFarm();
  await importFile('deliveries', createTickets('1;A;2023-03-04;;;15000'), { frontId: ids.oldest });
  await enterTicket('1');
  await enterTicket('2');
  const content = createTickets('1;A;2023-03-04;;;15000', '1;A;2024-03-04;;;20000', '2;A;2023-03-04;;;16000');
  assert.deepEqual(listOutcomes(await importFile('deliveries', content)), [
    'unchanged',
    'unchanged',
    'duplicate_ticket',
  ]);
});

test('each invalid row has its reason, and stops no other', async () => {
  const { importFile, listRecords } = await createHarvestFarm();
  const expectedOutcomes = {
    '1;A;2024-03-04;30000;10000;19000': 'create',
    '1;A;2024-03-04;;;20000': 'duplicate_ticket',
    '2;Z;2024-03-04;;;20000': 'unknown_field',
    '3;C;2024-03-04;;;20000': 'field_without_front',
    '4;A;31/02/2024;;;20000': 'unreadable_date',
    '5;A;2150-03-04;;;20000': 'date_in_future',
    '6;A;1024-03-04;;;20000': 'invalid_date',
    '7;A;2024-03-04;10000;10000': 'net_not_positive',
    '8;A;2024-03-04;30000': 'required',
    '9;A;2024-03-04;;;heavy': 'unreadable_number',
    ';A;2024-03-04;;;20000': 'required',
    '10;A;2024-03-04;;;20': 'create',
  };
  const result = await importFile('deliveries', createTickets(...Object.keys(expectedOutcomes), 'Totales;;;;;200000'));
  assert.deepEqual(listOutcomes(result), Object.values(expectedOutcomes));
  assert.deepEqual(
    result.rows.flatMap(({ warnings }) => warnings.map(({ code }) => code)),
    ['net_mismatch', 'unusual_weight'],
  );
  assert.equal((await listRecords('/deliveries')).length, 2);
});

test('times are right on both sides of a daylight-saving change', async () => {
  const { importFile, client, farm } = await createHarvestFarm();
  await client.patch(`/farms/${farm.id}`).send({ timeZone: 'America/New_York' }).expect(200);
  const dates = ['2024-03-09 12:00', '2024-03-10 01:00', '2024-03-10 12:00', '2024-03-11 12:00'];
  const { rows } = await importFile(
    'deliveries',
    createTickets(...dates.map((date, index) => `${index};A;${date};;;9000`)),
  );
  assert.deepEqual(
    rows.map(({ record }) => record.date.slice(8, 13)),
    ['09T17', '10T06', '10T16', '11T16'],
  );
});

test('frontId must be a front of the farm that holds the field', async () => {
  const { importFile, sendFile, ids } = await createHarvestFarm();
  const content = createTickets('1;B;2024-03-04;;;20000');
  assert.deepEqual(listOutcomes(await importFile('deliveries', content, { frontId: ids.open })), [
    'field_not_in_front',
  ]);
  assertError(await sendFile('deliveries', content, { frontId: randomUUID() }), 422, 'unknown_reference');
});

test('defaultValues stand in for missing columns', async () => {
  const { importFile, ids } = await createHarvestFarm();
  const defaultValues = { field: 'B', date: '2024-03-04', tareWeight: 10 };
  const [{ record }] = (await importFile('deliveries', 'ticket,gross\n1,30.5', { defaultValues, weightUnit: 't' }))
    .rows;
  assert.deepEqual([record.fieldId, record.day, record.netKg], [ids.B, '2024-03-04', 20500]);
});

test("a supervisor imports tickets, but cannot change someone else's", async () => {
  const { importFile, enterTicket, owner } = await createHarvestFarm();
  await enterTicket('1');
  const session = await server.addMember(owner, 'supervisor');
  const content = createTickets('1;A;2024-03-04;;;21000', '2;A;2024-03-04;;;21000');
  assert.deepEqual(listOutcomes(await importFile('deliveries', content, {}, { session })), ['forbidden', 'create']);
});

test('tickets in several chunks add up on their fields, and a repeat in a later chunk is rejected', async () => {
  const { importFile, listRecords, enterTicket, ids } = await createHarvestFarm();
  await enterTicket('1200');
  const lines = Array.from({ length: 1600 }, (_item, index) => `${index};${'AB'[index % 2]};2024-03-04;;;10000`);
  const content = createTickets(...lines, lines[0], lines[1499], lines[1599]);
  for (const dryRun of [true, false]) {
    const { rows, counts } = await importFile('deliveries', content, { dryRun });
    assert.deepEqual(counts, { create: 1599, update: 1, unchanged: 0, rejected: 3 });
    assert.ok(rows.every(({ index }, position) => index === position));
  }
  const fields = await listRecords('/fields');
  assert.deepEqual(
    [ids.A, ids.B].map((fieldId) => fields.find(({ id }) => id === fieldId).cuts[0].netKg),
    [8_000_000, 8_000_000],
  );
  const { counts } = await importFile('deliveries', content);
  assert.deepEqual(counts, { create: 0, update: 0, unchanged: 1600, rejected: 3 });
});

test('a chunk of new tickets takes one read, and a field is stored once', async ({ mock }) => {
  const { importFile } = await createHarvestFarm();
  const { runTransaction } = server.repositories;
  let reads, saves;
  mock.method(server.repositories, 'runTransaction', (operation) =>
    runTransaction((transaction) => {
      [reads, saves] = ['findRecords', 'saveChanges'].map((name) => mock.method(transaction.records, name).mock);
      return operation(transaction);
    }),
  );
  const readCounts = [];
  for (const length of [500, 1500]) {
    const lines = Array.from({ length }, (_item, index) => `${length}-${index};A;2024-03-1${index >> 8};;;10000`);
    await importFile('deliveries', createTickets(...lines));
    readCounts.push(reads.callCount());
  }
  assert.equal(readCounts[1] - readCounts[0], 2);
  const writes = saves.calls.flatMap((call) => call.arguments[1].writes);
  assert.equal(writes.filter(({ recordType }) => recordType === 'field').length, 1);
});

test('looking up tickets reads no other delivery, whatever the statistics', async () => {
  const { importFile, ids, farm } = await createHarvestFarm();
  const tickets = Array.from({ length: 1500 }, (_item, index) => String(index));
  await importFile('deliveries', createTickets(...tickets.map((ticket) => `${ticket};A;2024-03-04;;;10000`)));
  const filters = ['1', '1', ...tickets.map((ticket) => `new-${ticket}`)].map((ticketKey) => ({
    frontId: ids.open,
    ticketKey,
  }));

  const client = await server.pool.connect();
  const countRowsRead = async () =>
    (
      await client.query(
        "SELECT seq_tup_read + idx_tup_fetch AS count FROM pg_stat_xact_user_tables WHERE relname = 'deliveries'",
      )
    ).rows[0].count;
  try {
    for (const statement of ['BEGIN', 'ANALYZE deliveries']) {
      await client.query(statement);
      const countBefore = await countRowsRead();
      const deliveries = await createRecordRepository(client).findRecords(farm.orgId, 'delivery', filters);
      assert.deepEqual([deliveries.length, (await countRowsRead()) - countBefore], [1, 1]);
    }
  } finally {
    client.release(true);
  }
});
