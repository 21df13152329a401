import { EXPORTS, MEDIA_TYPES } from '@zafral/domain/exports/catalog.js';
import { z } from 'zod';

import { describeOperation, idParamsSchema } from '../openapi/describeOperation.js';
import { exportQuerySchema } from './routes.js';

export const describeExportPaths = () => ({
  '/farms/{id}/exports/{name}.{format}': {
    get: describeOperation({
      id: 'exportRecords',
      tag: 'exports',
      summary: "Download a farm's records; geojson and kml are for fields only, and all is xlsx only",
      params: idParamsSchema.extend({ name: z.enum(Object.keys(EXPORTS)), format: z.enum(Object.keys(MEDIA_TYPES)) }),
      query: exportQuerySchema,
      responses: { 200: Object.values(MEDIA_TYPES) },
    }),
  },
});
