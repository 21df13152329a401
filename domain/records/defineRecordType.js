import { z } from 'zod';
import { idSchema, instantSchema } from './schemaParts.js';

const COMMON_SHAPE = {
  id: idSchema,
  version: idSchema,
  editedAt: instantSchema,
  authorId: idSchema.nullable(),
  editorId: idSchema.nullable(),
};

/**
 * Declares a record type. REST routes, sync, cascades and the local store all follow from the result.
 *
 * - `name`, `collection`: the sync name and the REST path segment (null without generic routes).
 * - `shape`: zod shape of what clients write. `serverShape`: what only the 'system' source writes.
 *   `derivedShape`: what is computed and stored; `orgId` and `createdAt` are filled in when it lists them.
 *   `presentedShape` and `present(record, now)`: what depends on the date and is added on output.
 * - `writers`: `{create, edit, delete}`, each 'owner', 'member', 'author' (or an owner) or 'system';
 *   `delete` defaults to `edit`.
 * - `parentProperty`: the reference to the record that this one belongs to.
 * - `references`: by property, in dependency order, `{recordType, onDelete, blocksDeletion, inherits, watches,
 *   getOwnerIds}`. `onDelete` is 'cascade', 'setNull', 'remove' (from an array) or 'restrict'. `blocksDeletion` refuses
 *   a direct deletion of the target, but not a cascade through it. `inherits` lists properties copied from the target,
 *   and `watches` others that `derive` reads. `getOwnerIds(target)` lists the partition owners of its referrers.
 * - `immutableProperties`: what an update may not change.
 * - `partition`: for history, `{ownerProperty, dateProperty, period, shardProperty, residentWhen, indexProperties}`.
 *   A device stores a further copy of the history for each reference in `indexProperties`.
 * - `summaries`: what each record contributes to `summary` of a record that it refers to (see summaries.js).
 * - `getId(values)`, `isRecreatable`: for a name-based id, which can be created again after its deletion.
 * - `isRedundantCreate(values, record)`: true when a create that another device's has superseded loses nothing that
 *   its author typed, so it needs no notice. `record` is null when it has been deleted since.
 * - `convertInput(values, current)`: translates form, REST or import values into `shape`; `inputShape` lists the
 *   further properties that it takes.
 * - `prepare(record, context)`: returns the normalised and defaulted properties of a user's write.
 * - `derive(record, records)`: returns the derived properties. It runs on every change and never throws.
 * - `check(record, context)`, `checkDeletion(record, context)`: throw a RuleError.
 * - `requestReads(values, records)`: makes a read of `check` in advance, which saves a batch its second pass.
 *
 * `context` is `{records, previous, source, now, hasConflict}`.
 */
export function defineRecordType({ shape, serverShape, derivedShape, writers, ...declaration }) {
  return {
    parentProperty: null,
    references: {},
    immutableProperties: [],
    summaries: [],
    ...declaration,
    writers: { delete: writers.edit, ...writers },
    writableProperties: Object.keys(shape),
    schema: z.object(shape),
    systemSchema: z.object({ ...shape, ...serverShape }),
    recordSchema: z.object({ ...COMMON_SHAPE, ...shape, ...serverShape, ...derivedShape }),
  };
}

export const OWNER_WRITES = { create: 'owner', edit: 'owner' };
export const MEMBER_WRITES = { create: 'member', edit: 'member' };
export const AUTHOR_EDITS = { create: 'member', edit: 'author' };

export const FIELD_REFERENCE = { recordType: 'field', onDelete: 'cascade', inherits: ['farmId'] };

/** History that is read both for a whole farm's month and for one field. */
export const createFarmPartition = (dateProperty, residentWhen) => ({
  ownerProperty: 'farmId',
  dateProperty,
  period: 'month',
  shardProperty: 'fieldId',
  residentWhen,
});

export const createFieldPartition = (dateProperty) => ({ ownerProperty: 'fieldId', dateProperty, period: 'year' });

/** True for a write whose author saw the current records, unlike a queued or imported one. */
export const isInteractive = (source) => source === 'form' || source === 'rest';
