// Random user actions on any record type, from its declaration. `pickIndex(count)` returns an integer below `count`.
import { addDaysToDate } from '@zafral/domain/dates.js';
import { canWrite } from '@zafral/domain/records/permissions.js';
import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';
import { compareValues } from '@zafral/domain/text.js';
import { findMissingReference } from '../../db/queue/entries.js';
import { createSampleValues } from '../../server/test/support/sampleRecords.js';

// Few variants, so that two devices often collide on a unique value.
const SAMPLE_VARIANT_COUNT = 8;
const TIME_ZONES = ['America/Caracas', 'Australia/Brisbane'];
const UUID_PATTERN = /[0-9a-f-]{36}/g;
const DATE_PATTERN = /^\d{4}-\d\d-\d\d/;

const pickItem = (items, pickIndex) => items[pickIndex(Math.max(1, items.length))];

// Ids are random, so they are left out of the order: a seed then picks the same records in every run.
const getSortKey = (record) => JSON.stringify(Object.entries(record).sort()).replace(UUID_PATTERN, '');

/** The app shows a user only their own conflicts. */
export const getVisibilityFilter = ({ session }, typeName) =>
  typeName === 'conflict' ? { authorId: session.member.id } : {};

async function pickFromAllRecords(device, typeName, pickIndex) {
  const records = await device.store.queryRecords(typeName, { where: getVisibilityFilter(device, typeName) });
  return pickItem(
    records.sort((first, second) => compareValues(getSortKey(first), getSortKey(second))),
    pickIndex,
  );
}

function pickType({ session: { actor } }, operation, pickIndex) {
  const isWritable = ({ name }) => canWrite(actor, name, operation, { authorId: actor.memberId });
  return pickItem(Object.values(RECORD_TYPES).filter(isWritable), pickIndex);
}

/** Returns ids by type name. A field brings its farm and a front one of its fields, as the harvest rules require. */
async function pickReferences(device, type, { pickIndex, pickRecord }) {
  const ids = {};
  for (const { recordType } of Object.values(type.references)) {
    const record = !ids[recordType] && (await pickRecord(device, recordType, pickIndex));
    if (!record) continue;
    ids[recordType] = record.id;
    if (record.farmId) ids.farm = record.farmId;
    if (record.fieldIds) ids.field = pickItem(record.fieldIds, pickIndex);
  }
  return ids;
}

/** Varies references, enums, dates and time zones, which move a record between parents, partitions and residency. */
async function generateValues(device, type, { pickIndex, pickRecord }) {
  const ids = await pickReferences(device, type, { pickIndex, pickRecord });
  const values = createSampleValues(type.name, ids, pickIndex(SAMPLE_VARIANT_COUNT));
  if (values.timeZone) values.timeZone = pickItem(TIME_ZONES, pickIndex);
  for (const [property, schema] of Object.entries(type.schema.shape)) {
    const { options } = schema.unwrap?.() ?? schema;
    if (options && pickIndex(2)) values[property] = pickItem(options, pickIndex);
    if (typeof values[property] === 'string')
      values[property] = values[property].replace(DATE_PATTERN, (date) => addDaysToDate(date, pickIndex(400)));
  }
  return values;
}

/**
 * Each action resolves to the record that it saved, if any, and throws the store's RuleError when the random values are
 * refused. It leaves `protectedIds` alone. The default `pickRecord` is repeatable, but reads every record of a type.
 */
export const USER_ACTIONS = {
  async create(device, { pickIndex, pickRecord = pickFromAllRecords }) {
    const type = pickType(device, 'create', pickIndex);
    return device.createRecord(type.name, await generateValues(device, type, { pickIndex, pickRecord }));
  },

  async update(device, { pickIndex, protectedIds, pickRecord = pickFromAllRecords }) {
    const type = pickType(device, 'update', pickIndex);
    const record = await pickRecord(device, type.name, pickIndex);
    if (!record || protectedIds.includes(record.id)) return null;
    return device.updateRecord(type.name, record, await generateValues(device, type, { pickIndex, pickRecord }));
  },

  async delete(device, { pickIndex, protectedIds, pickRecord = pickFromAllRecords }) {
    const type = pickType(device, 'delete', pickIndex);
    const record = await pickRecord(device, type.name, pickIndex);
    if (record && !protectedIds.includes(record.id)) await device.deleteRecord(type.name, record.id);
  },

  async review(device, { pickIndex, pickRecord = pickFromAllRecords }) {
    const { store } = device;
    const { rejected, superseded } = device.getStatus().queue;
    const entry = pickItem([...rejected, ...superseded], pickIndex);
    if (!entry) return;
    const reference = findMissingReference(entry);
    const parent = reference && (await pickRecord(device, reference.recordType, pickIndex));
    if (pickIndex(3) === 0) await store.discardEntry(entry.id);
    else if (superseded.includes(entry)) await store.restoreEntry(entry.id);
    else if (parent) await store.moveEntry(entry.id, { [reference.property]: parent.id });
    else await store.retryEntry(entry.id);
  },
};
