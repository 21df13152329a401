// Random user actions on any record type, from its declaration. `random(count)` returns an integer below `count`.
import { addDaysToDate } from '@zafral/domain/dates.js';
import { canWrite } from '@zafral/domain/records/permissions.js';
import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';
import { compareValues } from '@zafral/domain/text.js';
import { findMissingReference } from '../../db/queue/entries.js';
import { createSampleValues } from '../../server/test/support/sampleRecords.js';

// Few variants, so that two devices often collide on a unique value.
const SAMPLE_VARIANT_COUNT = 8;
const UUID_PATTERN = /[0-9a-f-]{36}/g;
const DATE_PATTERN = /^\d{4}-\d\d-\d\d/;

const pickItem = (items, random) => items[random(Math.max(1, items.length))];

// Ids are random, so they are left out of the order: a seed then picks the same records in every run.
const getSortKey = (record) => JSON.stringify(Object.entries(record).sort()).replace(UUID_PATTERN, '');

async function pickRecord(device, typeName, random) {
  const records = await device.store.queryRecords(typeName);
  return pickItem(
    records.sort((first, second) => compareValues(getSortKey(first), getSortKey(second))),
    random,
  );
}

function pickType({ session: { actor } }, operation, random) {
  const isWritable = ({ name }) => canWrite(actor, name, operation, { authorId: actor.memberId });
  return pickItem(Object.values(RECORD_TYPES).filter(isWritable), random);
}

/** Varies references, enums and dates, which move a record between parents, partitions and residency. */
async function generateValues(device, type, random) {
  const ids = {};
  for (const { recordType } of Object.values(type.references))
    ids[recordType] = (await pickRecord(device, recordType, random))?.id;
  const values = createSampleValues(type.name, ids, random(SAMPLE_VARIANT_COUNT));
  for (const [property, schema] of Object.entries(type.schema.shape)) {
    const { options } = schema.unwrap?.() ?? schema;
    if (options && random(2)) values[property] = pickItem(options, random);
    if (typeof values[property] === 'string')
      values[property] = values[property].replace(DATE_PATTERN, (date) => addDaysToDate(date, random(400)));
  }
  return values;
}

/** Each action throws the store's RuleError when the random values are refused. It leaves `protectedIds` alone. */
export const USER_ACTIONS = {
  async create(device, { random }) {
    const type = pickType(device, 'create', random);
    await device.createRecord(type.name, await generateValues(device, type, random));
  },

  async update(device, { random, protectedIds }) {
    const type = pickType(device, 'update', random);
    const record = await pickRecord(device, type.name, random);
    if (record && !protectedIds.includes(record.id))
      await device.updateRecord(type.name, record, await generateValues(device, type, random));
  },

  async delete(device, { random, protectedIds }) {
    const type = pickType(device, 'delete', random);
    const record = await pickRecord(device, type.name, random);
    if (record && !protectedIds.includes(record.id)) await device.deleteRecord(type.name, record.id);
  },

  async review(device, { random }) {
    const { store } = device;
    const { rejected, superseded } = device.getStatus().queue;
    const entry = pickItem([...rejected, ...superseded], random);
    if (!entry) return;
    const reference = findMissingReference(entry);
    const parent = reference && (await pickRecord(device, reference.recordType, random));
    if (random(3) === 0) await store.discardEntry(entry.id);
    else if (superseded.includes(entry)) await store.restoreEntry(entry.id);
    else if (parent) await store.moveEntry(entry.id, { [reference.property]: parent.id });
    else await store.retryEntry(entry.id);
  },
};
