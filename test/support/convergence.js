import assert from 'node:assert/strict';
import { matchesFilter } from '@zafral/domain/records/filters.js';
import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';
import { listReferencedIds } from '@zafral/domain/records/references.js';
import { compareValues } from '@zafral/domain/text.js';
import { createDocumentStore } from '../../db/storage/createDocumentStore.js';
import { openConfirmedRecords } from '../../db/storage/openConfirmedRecords.js';

const ALL_ROWS = { scope: 'all', maxRows: 2 ** 30, maxBytes: 2 ** 30 };

const sortById = (records) => [...records].sort((first, second) => compareValues(first.id, second.id));

export async function listServerRecords(server, orgId, typeName) {
  const rows = await server.repositories.records.listRows(orgId, typeName, ALL_ROWS);
  return sortById(rows.map(({ json }) => JSON.parse(json)));
}

/** Reads the device's storage directly, because a query would hide a record that is stored twice. */
async function openStoredRecords({ storage, session }) {
  const documents = createDocumentStore(storage, `member/${session.member.id}/`);
  return openConfirmedRecords(documents, await documents.read('manifest'));
}

function listReferenceFilters({ references }, records) {
  return Object.keys(references).flatMap((property) => {
    const ids = new Set(records.flatMap((record) => listReferencedIds(record[property])));
    return [...ids].map((id) => ({ [property]: id }));
  });
}

/** Syncs `devices`, which have nothing left to send, and asserts that each stores and shows exactly the server's records. */
export async function assertConverged(server, devices) {
  for (const device of devices) {
    await device.sync();
    const storedRecords = await openStoredRecords(device);
    for (const type of Object.values(RECORD_TYPES)) {
      const expectedRecords = await listServerRecords(server, device.session.member.orgId, type.name);
      assert.deepEqual(sortById(await storedRecords.scanRecords(type.name, () => true)), expectedRecords);
      for (const where of [{}, ...listReferenceFilters(type, expectedRecords)]) {
        const records = await device.store.queryRecords(type.name, { where });
        assert.deepEqual(
          sortById(records),
          expectedRecords.filter((record) => matchesFilter(record, where)),
        );
      }
    }
  }
}
