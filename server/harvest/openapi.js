import { dateSchema, idSchema } from '@zafral/domain/records/schemaParts.js';
import { z } from 'zod';

import { describeOperation, idParamsSchema } from '../openapi/describeOperation.js';

const progressSchema = z.object({
  netTonnes: z.number().describe('Of the fields with an estimate; of all fields when none has one'),
  estimateTonnes: z.number().nullable(),
  progressPct: z.number().nullable(),
  otherTonnes: z.number().describe('The tonnes that netTonnes leaves out'),
  totalTonnes: z.number(),
});

const frontProgressSchema = progressSchema.extend({
  plots: z.array(progressSchema.extend({ plotId: idSchema })),
  fields: z.array(
    progressSchema.extend({ fieldId: idSchema, plotId: idSchema, lastDeliveryDate: dateSchema.nullable() }),
  ),
});

export const describeHarvestPaths = () => ({
  '/harvest-fronts/{id}/progress': {
    get: describeOperation({
      id: 'getFrontProgress',
      tag: 'harvest-fronts',
      summary: 'Get the delivered and estimated tonnes of a front, its plots and its fields',
      params: idParamsSchema,
      responses: { 200: frontProgressSchema },
    }),
  },
});
