import { isResident } from '@zafral/domain/records/partitions.js';
import { matchesFilter } from '@zafral/domain/records/filters.js';
import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';

import { getSortProperties } from '../../server/records/tables.js';

const createOrganization = () => ({
  changeNumber: 0,
  appliedMutations: new Map(),
  // By type name and id, `{recordType, id, record, changeNumber}`. The `record` of a tombstone is null.
  tables: Object.fromEntries(Object.keys(RECORD_TYPES).map((typeName) => [typeName, new Map()])),
});

const copyRecord = (record) => JSON.parse(JSON.stringify(record));

function takePage(entries, { maxRows, maxBytes }) {
  const rows = [];
  let totalBytes = 0;
  for (const { record, ...entry } of entries) {
    if (rows.length >= maxRows || totalBytes >= maxBytes) break;
    const json = JSON.stringify(record);
    rows.push({ ...entry, json, byteCount: Buffer.byteLength(json) });
    totalBytes += rows.at(-1).byteCount;
  }
  return rows;
}

function createMediaQueue() {
  const dueTimes = new Map();
  return {
    async queueMediaDeletions(storageKeys, dueAt) {
      for (const storageKey of storageKeys) dueTimes.set(storageKey, dueAt);
    },
    cancelMediaDeletion: async (storageKey) => dueTimes.delete(storageKey),
    async claimMediaDeletions(now, maxCount) {
      const storageKeys = [...dueTimes.keys()].filter((key) => dueTimes.get(key) <= now).slice(0, maxCount);
      for (const storageKey of storageKeys) dueTimes.delete(storageKey);
      return storageKeys;
    },
  };
}

/** The in-memory counterpart of `createRecordRepository`. It has no locks: transactions must run one at a time. */
export function createMemoryRecordRepository() {
  const organizations = new Map();
  const syncEpoch = crypto.randomUUID();
  const mediaQueue = createMediaQueue();
  const getOrganization = (orgId) => organizations.get(orgId) ?? createOrganization();
  const listRecords = (orgId, typeName) =>
    [...getOrganization(orgId).tables[typeName].values()].flatMap(({ record }) => record ?? []);

  async function findRecords(orgId, typeName, filters) {
    const { tables } = getOrganization(orgId);
    if (typeName === 'tombstone')
      return filters.filter(({ recordType, id }) => tables[recordType].get(id)?.record === null);
    const records = filters.every((filter) => Object.keys(filter).join() === 'id')
      ? filters.flatMap(({ id }) => tables[typeName].get(id)?.record ?? [])
      : listRecords(orgId, typeName).filter((record) => filters.some((filter) => matchesFilter(record, filter)));
    return [...new Set(records)].map(copyRecord);
  }

  const getSyncState = async (orgId) =>
    organizations.has(orgId) ? { syncEpoch, changeNumber: organizations.get(orgId).changeNumber } : null;

  return {
    ...mediaQueue,
    findRecords,
    getSyncState,
    lockOrganization: getSyncState,
    getRecord: async (orgId, typeName, id) => (await findRecords(orgId, typeName, [{ id }]))[0] ?? null,

    findAppliedMutations: async (orgId, mutationIds) =>
      mutationIds.flatMap((mutationId) => getOrganization(orgId).appliedMutations.get(mutationId) ?? []),

    async saveChanges(orgId, { writes = [], deletions = [], appliedMutations = [] }) {
      const organization = getOrganization(orgId);
      organizations.set(orgId, organization);
      const putEntry = (recordType, id, record) =>
        organization.tables[recordType].set(id, { recordType, id, record, changeNumber: ++organization.changeNumber });
      for (const { recordType, record } of writes) putEntry(recordType, record.id, copyRecord(record));
      for (const { recordType, recordId } of deletions) putEntry(recordType, recordId, null);
      for (const { status, hasConflict, ...mutation } of appliedMutations) {
        const mutationId = mutation.mutationId.toLowerCase();
        organization.appliedMutations.set(mutationId, { mutationId, status, hasConflict });
      }
      return organization.changeNumber;
    },

    async listRows(orgId, typeName, { scope = 'all', where = {}, afterKey, ...limits }) {
      // The parts of a key have fixed widths, so the joined keys sort as the tuples do.
      const sortProperties = getSortProperties(typeName, scope);
      const entries = listRecords(orgId, typeName)
        .filter((record) => ['all', 'dated'].includes(scope) || isResident(typeName, record) === (scope === 'resident'))
        .map((record) => ({ record, key: sortProperties.map((property) => record[property]).join() }))
        .filter(({ record, key }) => key > (afterKey?.join() ?? '') && matchesFilter(record, where))
        .sort((left, right) => (left.key < right.key ? -1 : 1))
        .map(({ record }) => ({ id: record.id, record }));
      return takePage(entries, limits);
    },

    async listChanges(orgId, { after, ...limits }) {
      const entries = Object.values(getOrganization(orgId).tables)
        .flatMap((table) => [...table.values()])
        .filter(({ changeNumber }) => changeNumber > after)
        .sort((left, right) => left.changeNumber - right.changeNumber);
      return takePage(entries, limits);
    },

    async deleteOrganization(orgId, now) {
      organizations.delete(orgId);
      await mediaQueue.queueMediaDeletions([orgId], now);
    },
  };
}
