import { z } from 'zod';
import { idSchema, MAX_NAME_LENGTH } from '../records/schemaParts.js';
import { DELIVERY_COLUMNS, FIELD_COLUMNS } from './columns.js';
import { DATE_ORDERS, DECIMAL_SEPARATORS, WEIGHT_UNITS } from './inferOptions.js';

export const ROW_ACTIONS = ['create', 'update', 'unchanged', 'rejected'];

function createOptionsSchema(columns) {
  const createPropertyMap = (valueSchema) =>
    z.partialRecord(z.enum(Object.keys(columns)), valueSchema.nullable()).default({});
  return z.object({
    dryRun: z.boolean().default(false),
    layer: z.string().nullish(),
    dateOrder: z.enum(DATE_ORDERS).nullish(),
    decimalSeparator: z.enum(DECIMAL_SEPARATORS).nullish(),
    columnMapping: createPropertyMap(z.string()),
    defaultValues: createPropertyMap(z.union([z.string().max(MAX_NAME_LENGTH), z.number()])),
  });
}

export const OPTION_SCHEMAS = {
  fields: createOptionsSchema(FIELD_COLUMNS),
  deliveries: createOptionsSchema(DELIVERY_COLUMNS).extend({
    frontId: idSchema.nullish(),
    weightUnit: z.enum(WEIGHT_UNITS).nullish(),
  }),
};
