import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';
import { dateSchema, idSchema, instantSchema, offsetDateTimeSchema } from '@zafral/domain/records/schemaParts.js';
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

/** Each mutation is validated as it is applied, so that a malformed one is rejected alone. */
export const syncRequestSchema = z.object({
  deviceId: z.string().max(200).optional(),
  sentAt: offsetDateTimeSchema,
  acceptsPatches: z.boolean().default(false),
  cursor: z.string().nullable().default(null),
  mutations: z
    .array(z.unknown())
    .max(MAX_MUTATION_COUNT, `A request is limited to ${MAX_MUTATION_COUNT} mutations`)
    .default([]),
});
