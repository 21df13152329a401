import { MUTATION_COLUMNS } from '@zafral/domain/mutations/mutationTables.js';
import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';
import {
  createListSchema,
  dateSchema,
  idSchema,
  instantSchema,
  MAX_ARRAY_LENGTH,
  MAX_NAME_LENGTH,
  offsetDateTimeSchema,
} from '@zafral/domain/records/schemaParts.js';
import { z } from 'zod';

import { getSortProperties, TABLES } from '../records/tables.js';

export const MAX_MUTATION_COUNT = 1000;

/** The order of a first download: structure and open work, parents first, and then history. */
export const DOWNLOAD_STEPS = [
  ...Object.values(RECORD_TYPES)
    .filter(({ partition }) => !partition || partition.residentWhen)
    .map(({ name }) => ({ recordType: name, scope: 'resident' })),
  ...Object.values(RECORD_TYPES)
    .filter(({ partition }) => partition)
    .map(({ name }) => ({ recordType: name, scope: 'history' })),
];

export const findStepIndex = ({ recordType, scope }) =>
  DOWNLOAD_STEPS.findIndex((step) => step.recordType === recordType && step.scope === scope);

const KEY_SCHEMAS = { uuid: idSchema, date: dateSchema, timestamptz: z.iso.datetime().pipe(instantSchema) };

function isDownloadPosition({ recordType, scope, afterKey }) {
  if (findStepIndex({ recordType, scope }) < 0) return false;
  const { columns } = TABLES[recordType];
  const keySchemas = getSortProperties(recordType, scope).map((property) => KEY_SCHEMAS[columns[property].sqlType]);
  return z.tuple(keySchemas).optional().safeParse(afterKey).success;
}

/** What a cursor encodes. While `download` is present, `changeNumber` is where the device continues afterwards. */
export const positionSchema = z.object({
  syncEpoch: z.string(),
  orgId: idSchema,
  changeNumber: z.int().min(0),
  download: z
    .object({ recordType: z.string(), scope: z.string(), afterKey: z.array(z.string()).optional() })
    .refine(isDownloadPosition)
    .optional(),
});

const MUTATION_LIMIT_MESSAGE = `A request is limited to ${MAX_MUTATION_COUNT} mutations`;
const columnSchema = z.array(z.unknown()).max(MAX_MUTATION_COUNT, MUTATION_LIMIT_MESSAGE);

// The properties are counted before they are parsed, so that an oversized object is refused quickly.
const recordColumnsSchema = z.preprocess(
  (value, context) => {
    if (typeof value === 'object' && Object.keys(value ?? {}).length > MAX_ARRAY_LENGTH) {
      context.addIssue(`A table is limited to ${MAX_ARRAY_LENGTH} record properties`);
    }
    return value;
  },
  z.record(z.string(), columnSchema),
);

const listColumns = (table) => [...MUTATION_COLUMNS.map((name) => table[name]), ...Object.values(table.record)];

const mutationTableSchema = z
  .object({
    recordType: z.string().max(MAX_NAME_LENGTH),
    operation: z.string().max(MAX_NAME_LENGTH),
    indexes: createListSchema(z.int().min(0).lt(MAX_MUTATION_COUNT, MUTATION_LIMIT_MESSAGE), MAX_MUTATION_COUNT),
    ...Object.fromEntries(MUTATION_COLUMNS.map((name) => [name, columnSchema])),
    record: recordColumnsSchema,
  })
  .refine(
    (table) => listColumns(table).every((column) => column.length === table.indexes.length),
    'Each column must have the length of indexes',
  );

const hasEachIndexOnce = (tables) =>
  tables
    .flatMap(({ indexes }) => indexes)
    .sort((first, second) => first - second)
    .every((value, index) => value === index);

/** Each mutation is validated as it is applied, so that a malformed one is rejected alone. */
export const syncRequestSchema = z.object({
  deviceId: z.string().max(200).optional(),
  sentAt: offsetDateTimeSchema,
  acceptsPatches: z.boolean().default(false),
  cursor: z.string().nullable().default(null),
  mutations: columnSchema.default([]),
  mutationTables: createListSchema(mutationTableSchema, MAX_MUTATION_COUNT)
    .refine(hasEachIndexOnce, 'The tables must together have each index from 0 once')
    .describe('The mutations by column, in place of mutations'),
});
