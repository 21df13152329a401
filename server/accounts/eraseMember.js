import { ERASED_POSITIONS, PERSONAL_RECORD_TYPES, removeAuthorship } from '@zafral/domain/accounts/erasure.js';
import { deleteRecord, updateRecord } from '@zafral/domain/mutations/changes.js';
import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';

import { applyChanges } from '../records/applyChanges.js';
import { lockSyncState } from '../records/applyMutations.js';

const PAGE_LIMITS = { maxRows: 1000, maxBytes: 4_000_000 };

/** Yields the matching records a page at a time, so that memory does not grow with a member's history. */
async function* readPages({ repositories, orgId }, typeName, where) {
  const readRows = (afterKey) =>
    repositories.records.listRows(orgId, typeName, { scope: 'all', where, afterKey, ...PAGE_LIMITS });
  for (let rows = await readRows(); rows.length > 0; rows = await readRows([rows.at(-1).id])) {
    yield rows.map(({ json }) => JSON.parse(json));
  }
}

const applySystemChanges = ({ repositories, orgId, now }, changes) =>
  applyChanges(repositories, { actor: { orgId, memberId: null }, changes, source: 'system', now });

/** Stores `editRecord(record)` for each of `records`. Devices receive them, and no edit conflicts: `version` stays. */
async function overwriteRecords({ repositories, orgId }, recordType, records, editRecord) {
  const { changeNumber } = await lockSyncState(repositories, orgId);
  const writes = records.map((previous) => ({ recordType, record: editRecord(previous), previous }));
  await repositories.records.saveChanges(orgId, { writes, lastChangeNumber: changeNumber });
}

async function deletePersonalRecords(context) {
  for (const typeName of PERSONAL_RECORD_TYPES) {
    for await (const records of readPages(context, typeName, { authorId: context.memberId })) {
      const changes = records.map(({ id }) => deleteRecord(typeName, id));
      await applySystemChanges(context, changes);
    }
  }
}

async function erasePositions(context) {
  for (const [recordType, values] of Object.entries(ERASED_POSITIONS)) {
    for await (const records of readPages(context, recordType, { authorId: context.memberId })) {
      // An ordinary update, so that the summaries that copy a position are recomputed.
      const changes = records
        .filter(({ lat }) => lat !== null)
        .map((record) => updateRecord(recordType, record, values));
      await applySystemChanges(context, changes);

      // Another member's losing edit of such a record holds a copy of the position.
      const filters = records.map(({ id }) => ({ recordType, recordId: id }));
      const conflicts = await context.repositories.records.findRecords(context.orgId, 'conflict', filters);
      await overwriteRecords(context, 'conflict', conflicts, (conflict) => ({
        ...conflict,
        losingRecord: { ...conflict.losingRecord, ...values },
      }));
    }
  }
}

async function eraseAuthorship(context) {
  for (const typeName of Object.keys(RECORD_TYPES)) {
    for (const property of ['authorId', 'editorId']) {
      for await (const records of readPages(context, typeName, { [property]: context.memberId })) {
        await overwriteRecords(context, typeName, records, (record) => removeAuthorship(record, context.memberId));
      }
    }
  }
}

/** Deletes a member with their user, photos and positions, inside a transaction. Their records stay, with no author. */
export async function eraseMember(repositories, { orgId, memberId }, now) {
  const context = { repositories, orgId, memberId, now };
  await applySystemChanges(context, [deleteRecord('member', memberId)]);
  await deletePersonalRecords(context);
  await erasePositions(context);
  await eraseAuthorship(context);
}
