import { createMediaQueueRepository } from '../photos/createMediaQueueRepository.js';
import { encodeColumns } from './columnParameters.js';
import { groupByType } from './groupByType.js';
import {
  buildSelectByProperties,
  buildSelectPage,
  buildUpdate,
  SELECT_CHANGES,
  TABLE_STATEMENTS,
} from './statements.js';
import { TABLES } from './tables.js';

const SELECT_SYNC_STATE = {
  name: 'select_sync_state',
  text: `
    SELECT (SELECT sync_epoch FROM database_state) AS "syncEpoch", change_number AS "changeNumber"
    FROM change_counters WHERE org_id = $1`,
};
const LOCK_SYNC_STATE = { name: 'lock_sync_state', text: `${SELECT_SYNC_STATE.text} FOR UPDATE` };

const SELECT_TOMBSTONES = {
  name: 'select_tombstones',
  text: `
    SELECT stored.record_type AS "recordType", stored.id
    FROM unnest($2::text[], $3::uuid[]) requested (record_type, id)
    CROSS JOIN LATERAL (
      SELECT * FROM tombstones WHERE org_id = $1 AND id = requested.id AND record_type = requested.record_type LIMIT 1
    ) stored`,
};

const SELECT_APPLIED_MUTATIONS = {
  name: 'select_applied_mutations',
  text: `
    SELECT stored.id AS "mutationId", status, has_conflict AS "hasConflict"
    FROM unnest($2::uuid[]) requested (id)
    CROSS JOIN LATERAL (SELECT * FROM applied_mutations WHERE org_id = $1 AND id = requested.id LIMIT 1) stored`,
};

const ADVANCE_COUNTER = {
  name: 'advance_counter',
  text: `
    WITH remembered AS (
      INSERT INTO applied_mutations (org_id, id, status, has_conflict)
      SELECT $1::uuid, * FROM unnest($3::uuid[], $4::text[], $5::boolean[])
    )
    INSERT INTO change_counters (org_id, change_number) VALUES ($1, $2)
    ON CONFLICT (org_id) DO UPDATE SET change_number = excluded.change_number`,
};

const UPSERT_TOMBSTONES = {
  text: `
    INSERT INTO tombstones (org_id, record_type, id, change_number)
    SELECT $1::uuid, record_type, id, $4::bigint + ordinality
    FROM unnest($2::text[], $3::uuid[]) WITH ORDINALITY deleted (record_type, id)
    ON CONFLICT (org_id, id, record_type) DO UPDATE SET change_number = excluded.change_number`,
};

const DELETE_TOMBSTONES = {
  text: 'DELETE FROM tombstones WHERE org_id = $1 AND record_type = $2 AND id = ANY ($3::uuid[])',
};

/** Returns one array of values for each of `properties`, as `unnest` takes them. */
const toColumnArrays = (items, properties) => properties.map((property) => items.map((item) => item[property]));

/**
 * Stores the records of every type. `queryable` is the pool, or the client of a transaction. `deferResult(promise)`
 * receives each write of `saveChanges`, which waits only for what it returns.
 */
export function createRecordRepository(queryable, deferResult) {
  const runStatement = async (statement, values) => (await queryable.query({ values, ...statement })).rows;
  const sendWrite = (statement, values) => deferResult(runStatement(statement, values));
  const mediaQueue = createMediaQueueRepository(queryable);

  /** Returns the records that match any of `filters`, which have the same properties and no null value. */
  async function findRecords(orgId, typeName, filters) {
    if (filters.length === 0) return [];
    if (typeName === 'tombstone') {
      return runStatement(SELECT_TOMBSTONES, [orgId, ...toColumnArrays(filters, ['recordType', 'id'])]);
    }
    const properties = Object.keys(filters[0]);
    const arrays = toColumnArrays(filters, properties);
    const rows = await (properties.join() === 'id'
      ? runStatement(TABLE_STATEMENTS[typeName].selectByIds, [orgId, [...new Set(arrays[0])]])
      : runStatement(buildSelectByProperties(TABLES[typeName], properties), [orgId, ...arrays]));
    return rows.map(({ record }) => record);
  }

  async function insertRecords(orgId, typeName, writes, lastChangeNumber) {
    const records = writes.map(({ record }) => record);
    const columnValues = encodeColumns(Object.values(TABLES[typeName].columns), records);
    await sendWrite(TABLE_STATEMENTS[typeName].insert, [orgId, lastChangeNumber, ...columnValues]);
    if (TABLES[typeName].type.isRecreatable) {
      await sendWrite(DELETE_TOMBSTONES, [orgId, typeName, ...toColumnArrays(records, ['id'])]);
    }
  }

  /** Sends only the columns that one of `writes` changes, so a new summary does not rewrite a field's boundary. */
  async function updateRecords(orgId, typeName, writes, lastChangeNumber) {
    const table = TABLES[typeName];
    const isChanged = (property) => writes.some(({ record, previous }) => record[property] !== previous[property]);
    const columns = Object.values(table.columns).filter(({ property }) => property === 'id' || isChanged(property));
    const records = writes.map(({ record }) => record);
    await sendWrite(buildUpdate(table, columns), [orgId, lastChangeNumber, ...encodeColumns(columns, records)]);
  }

  async function deleteRecords(orgId, deletions, lastChangeNumber) {
    for (const [typeName, group] of [...groupByType(deletions)].reverse()) {
      await sendWrite(TABLE_STATEMENTS[typeName].deleteByIds, [orgId, ...toColumnArrays(group, ['recordId'])]);
    }
    const keys = toColumnArrays(deletions, ['recordType', 'recordId']);
    await sendWrite(UPSERT_TOMBSTONES, [orgId, ...keys, lastChangeNumber]);
  }

  return {
    ...mediaQueue,
    findRecords,

    getRecord: async (orgId, typeName, id) => (await findRecords(orgId, typeName, [{ id }]))[0] ?? null,

    /** Returns `{syncEpoch, changeNumber}`, or null when the organisation does not exist. Takes no lock. */
    getSyncState: async (orgId) => (await runStatement(SELECT_SYNC_STATE, [orgId]))[0] ?? null,

    /** Like `getSyncState`, but every other writer of the organisation then waits until this transaction ends. */
    lockOrganization: async (orgId) => (await runStatement(LOCK_SYNC_STATE, [orgId]))[0] ?? null,

    /** Returns `{mutationId, status, hasConflict}` for those of `mutationIds` that `saveChanges` has stored. */
    findAppliedMutations: (orgId, mutationIds) => runStatement(SELECT_APPLIED_MUTATIONS, [orgId, mutationIds]),

    /**
     * Stores `writes` and `deletions`, both parents first, and numbers them after `lastChangeNumber`, which
     * `lockOrganization` gave. The `previous` of a write is the stored record, or undefined for a new one. Returns the
     * new value of the counter.
     */
    async saveChanges(orgId, { writes = [], deletions = [], appliedMutations = [], lastChangeNumber }) {
      let changeNumber = lastChangeNumber;
      // Writes go first: a record may have moved away from a parent that the same batch deletes.
      for (const [typeName, group] of groupByType(writes)) {
        const updates = group.filter(({ previous }) => previous);
        const creations = group.filter(({ previous }) => !previous);
        if (updates.length > 0) await updateRecords(orgId, typeName, updates, changeNumber);
        if (creations.length > 0) await insertRecords(orgId, typeName, creations, changeNumber + updates.length);
        changeNumber += group.length;
      }
      if (deletions.length > 0) await deleteRecords(orgId, deletions, changeNumber);
      changeNumber += deletions.length;
      const outcomes = toColumnArrays(appliedMutations, ['mutationId', 'status', 'hasConflict']);
      await sendWrite(ADVANCE_COUNTER, [orgId, changeNumber, ...outcomes]);
      return changeNumber;
    },

    /**
     * Returns `{id, json, byteCount}` for the records after `afterKey`, ordered by `getSortProperties`. `query` is
     * `{scope: 'all' | 'resident' | 'history' | 'dated', where, afterKey, maxRows, maxBytes}`. The row that reaches
     * `maxBytes` is the last. PostgreSQL writes the JSON, so a page can be sent without being parsed.
     */
    listRows: (orgId, typeName, query) => runStatement(buildSelectPage(orgId, TABLES[typeName], query)),

    /**
     * Returns `{changeNumber, recordType, id, json, byteCount}` for the changes numbered above `after`,
     * in order and bounded like `listRows`. The `json` of a deletion is 'null'.
     */
    listChanges: (orgId, { after, maxRows, maxBytes }) =>
      runStatement(SELECT_CHANGES, [orgId, after, maxRows, maxBytes]),

    /** Deletes every row of the organisation, and queues its media directory. */
    async deleteOrganization(orgId, now) {
      await runStatement(LOCK_SYNC_STATE, [orgId]);
      await queryable.query('DELETE FROM organizations WHERE org_id = $1', [orgId]);
      await queryable.query('DELETE FROM applied_mutations WHERE org_id = $1', [orgId]);
      await mediaQueue.queueMediaDeletions([orgId], now);
    },
  };
}
