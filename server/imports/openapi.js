import { OPTION_SCHEMAS, ROW_ACTIONS } from '@zafral/domain/imports/options.js';
import { z } from 'zod';

import { describeOperation, idParamsSchema, toJsonSchema } from '../openapi/describeOperation.js';
import { RECORD_TYPES_BY_KIND } from './routes.js';

const OPERATIONS = {
  fields: { id: 'importFields', summary: 'Import field boundaries or the field register' },
  deliveries: { id: 'importDeliveries', summary: 'Import mill tickets' },
};

const detailsSchema = z.array(z.looseObject({ path: z.string(), code: z.string(), message: z.string() }));

const createReplySchema = (kind) =>
  z.object({
    layerNames: z.array(z.string()),
    columnNames: z.array(z.string()),
    options: OPTION_SCHEMAS[kind],
    counts: z.record(z.enum(ROW_ACTIONS), z.int()),
    rows: z.array(
      z.object({
        index: z.int(),
        rowNumber: z.int(),
        action: z.enum(ROW_ACTIONS),
        record: z
          .looseObject({})
          .nullable()
          .describe(`The resulting ${RECORD_TYPES_BY_KIND[kind]}; null when rejected`),
        previous: z.looseObject({}).optional().describe('The stored values that an update replaces'),
        label: z.string().optional().describe('The name or ticket of a rejected row'),
        errors: detailsSchema,
        warnings: detailsSchema,
      }),
    ),
  });

function describeImport(kind) {
  const contentSchema = toJsonSchema(OPTION_SCHEMAS[kind], 'input');
  return describeOperation({
    ...OPERATIONS[kind],
    tag: 'imports',
    params: idParamsSchema,
    upload: z.object({ options: z.string().meta({ contentMediaType: 'application/json', contentSchema }).optional() }),
    responses: { 200: createReplySchema(kind) },
  });
}

export const describeImportPaths = () =>
  Object.fromEntries(
    Object.keys(OPERATIONS).map((kind) => [`/farms/{id}/imports/${kind}`, { post: describeImport(kind) }]),
  );
