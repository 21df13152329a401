import { randomUUID } from 'node:crypto';

import { createRecord, stampMutations } from '@zafral/domain/mutations/changes.js';
import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';
import sharp from 'sharp';

import { applyChanges } from '../../records/applyChanges.js';
import { createSampleChanges, createSampleValues } from './sampleRecords.js';

export const LAND_TYPE_NAMES = ['farm', 'plot', 'field'];
export const FARM_TYPE_NAMES = Object.keys(RECORD_TYPES).filter((name) => !['organization', 'member'].includes(name));

/** Commits `changes` as the server itself, with the member of `session` as their author. Returns their records. */
export async function storeChanges({ repositories, clock }, { actor }, changes) {
  const { results } = await repositories.runTransaction((transaction) =>
    applyChanges(transaction, { actor, changes, source: 'system', now: clock.now() }),
  );
  return results.map(({ record }) => record);
}

/** Stores `createSampleChanges(...sampleArguments)`, and returns the ids by type name. */
export async function storeSamples(server, session, ...sampleArguments) {
  const { ids, changes } = createSampleChanges(...sampleArguments);
  await storeChanges(server, session, changes);
  return ids;
}

export const createSample = (typeName, ids, values, index) =>
  createRecord(typeName, { id: randomUUID(), ...createSampleValues(typeName, ids, index), ...values });

export const createSamples = (recordCount, typeName, ids, getValues) =>
  Array.from({ length: recordCount }, (_item, index) => createSample(typeName, ids, getValues?.(index), index + 1));

/** Lists `<recordType>/<id>` for each record in the `changes` of a sync reply. */
export const listChangedKeys = ({ changes }) =>
  Object.entries(changes).flatMap(([typeName, records]) => records.map(({ id }) => `${typeName}/${id}`));

/** A minimal sync client. It keeps its `cursor`, and in `records` what the server has sent, by `<recordType>/<id>`. */
export function createSyncClient(server, session, sendRequest) {
  const postRequest = async (body) => (await server.createClient(session).post('/sync').send(body).expect(200)).body;
  const client = {
    cursor: null,
    records: new Map(),
    stampChanges: (changes, now = server.clock.now()) => stampMutations(changes, { now, generateId: randomUUID }),
    sendChanges: (changes) => client.sendMutations(client.stampChanges(changes)),

    async sendMutations(mutations, now = server.clock.now()) {
      const body = { deviceId: 'test-device', sentAt: new Date(now).toISOString(), cursor: client.cursor, mutations };
      const reply = await (sendRequest ?? postRequest)(body);
      client.cursor = reply.cursor;
      reply.results.forEach(
        ({ record }, index) => record && client.records.set(`${mutations[index].recordType}/${record.id}`, record),
      );
      for (const [typeName, records] of Object.entries(reply.changes)) {
        for (const record of records) client.records.set(`${typeName}/${record.id}`, record);
      }
      for (const { recordType, recordId } of reply.deletions) client.records.delete(`${recordType}/${recordId}`);
      return reply;
    },

    /** Requests pages until there are no more, and returns the replies. */
    async pullChanges() {
      const replies = [];
      do replies.push(await client.sendMutations([]));
      while (replies.at(-1).hasMore);
      return replies;
    },
  };
  return client;
}

export const createImage = (format = 'jpeg', width = 1200, height = 800) =>
  sharp({ create: { width, height, channels: 3, background: 'green' } }).toFormat(format);

export const uploadPhoto = (client, values, bytes, fileOptions = 'IMG_0001.jpg') =>
  client
    .post('/photos')
    .field({ id: randomUUID(), takenAt: '2024-03-04T10:31:00-04:00', ...values })
    .attach('file', bytes, fileOptions);

/** Calls `action`, and returns the text of each statement that `pool` ran meanwhile. */
export async function recordStatements(pool, action) {
  const statements = [];
  const clients = new Set();
  function watchClient(client) {
    clients.add(client);
    client.query = (statement, ...rest) => {
      statements.push(statement.text ?? statement);
      return Object.getPrototypeOf(client).query.call(client, statement, ...rest);
    };
  }
  pool.on('acquire', watchClient);
  await action();
  pool.off('acquire', watchClient);
  for (const client of clients) delete client.query;
  return statements;
}
