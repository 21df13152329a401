import assert from 'node:assert/strict';
import { getOrCreate } from '@zafral/domain/collections.js';
import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';
import { listReferencedIds } from '@zafral/domain/records/references.js';
import { compareValues } from '@zafral/domain/text.js';
import { createDocumentStore } from '../../db/storage/createDocumentStore.js';
import { openConfirmedRecords } from '../../db/storage/openConfirmedRecords.js';

const ALL_ROWS = { scope: 'all', maxRows: 2 ** 30, maxBytes: 2 ** 30 };

export const sortById = (records) => [...records].sort((first, second) => compareValues(first.id, second.id));

export async function listServerRecords(server, orgId, typeName) {
  const rows = await server.repositories.records.listRows(orgId, typeName, ALL_ROWS);
  return sortById(rows.map(({ json }) => JSON.parse(json)));
}

/** Resolves to the organisation's records by type name, sorted by id. */
export async function readServerRecords(server, orgId) {
  const recordsByType = {};
  for (const typeName of Object.keys(RECORD_TYPES)) {
    recordsByType[typeName] = await listServerRecords(server, orgId, typeName);
  }
  return recordsByType;
}

/** Reads the device's storage directly, because a query would hide a record that is stored twice. */
async function openStoredRecords({ storage, session }) {
  const documents = createDocumentStore(storage, `member/${session.member.id}/`);
  return openConfirmedRecords(documents, await documents.read('manifest'));
}

/** Maps each id that the reference `property` holds to the `records` that hold it. */
export function groupByReference(records, property) {
  const recordsById = new Map();
  for (const record of records) {
    for (const id of listReferencedIds(record[property])) getOrCreate(recordsById, id, () => []).push(record);
  }
  return recordsById;
}

/** Asserts that `device` stores and lists exactly `recordsByType`. */
export async function assertStoresRecords(device, recordsByType) {
  const storedRecords = await openStoredRecords(device);
  for (const [typeName, expectedRecords] of Object.entries(recordsByType)) {
    assert.deepEqual(sortById(await storedRecords.scanRecords(typeName, () => true)), expectedRecords);
    assert.deepEqual(sortById(await device.store.queryRecords(typeName)), expectedRecords);
  }
}

/** Asserts that a query of `device` by any reference in `recordsByType` finds exactly the records that hold it. */
export async function assertFindsByReference(device, recordsByType) {
  for (const { name, references } of Object.values(RECORD_TYPES)) {
    for (const property of Object.keys(references)) {
      for (const [id, expectedRecords] of groupByReference(recordsByType[name], property)) {
        const records = await device.store.queryRecords(name, { where: { [property]: id } });
        assert.deepEqual(sortById(records), expectedRecords);
      }
    }
  }
}

/** Syncs `devices`, which have nothing left to send, and asserts that each stores and shows exactly the server's records. */
export async function assertConverged(server, devices) {
  for (const device of devices) {
    await device.sync();
    const recordsByType = await readServerRecords(server, device.session.member.orgId);
    await assertStoresRecords(device, recordsByType);
    await assertFindsByReference(device, recordsByType);
  }
}
