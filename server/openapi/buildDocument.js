import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';
import { z } from 'zod';

import { describeAccountPaths } from '../accounts/openapi.js';
import { describeCalendarPaths } from '../calendar/openapi.js';
import { describeHarvestPaths } from '../harvest/openapi.js';
import { describeExportPaths } from '../exports/openapi.js';
import { describeServicePaths, errorSchema } from '../http/openapi.js';
import { describeImportPaths } from '../imports/openapi.js';
import { describePhotoPaths } from '../photos/openapi.js';
import { describePushPaths } from '../push/openapi.js';
import { describeRecordPaths } from '../records/openapi.js';
import { describeSyncPaths } from '../sync/openapi.js';
import { describeWeatherPaths } from '../weather/openapi.js';
import { toJsonSchema } from './describeOperation.js';

// Each feature describes its routes in <feature>/openapi.js, as `{[path]: {[method]: describeOperation(...)}}`.
const PATH_DESCRIBERS = [
  describeServicePaths,
  describeAccountPaths,
  describeSyncPaths,
  describeRecordPaths,
  describePhotoPaths,
  describeHarvestPaths,
  describeCalendarPaths,
  describePushPaths,
  describeWeatherPaths,
  describeImportPaths,
  describeExportPaths,
];

/** Returns the OpenAPI 3.1 document, generated from the zod schemas that the routes validate with. */
export function buildDocument() {
  const paths = {};
  for (const [path, operations] of PATH_DESCRIBERS.flatMap((describePaths) => Object.entries(describePaths()))) {
    paths[path] = { ...paths[path], ...operations };
  }
  const schemas = { error: toJsonSchema(z.object({ error: errorSchema }), 'output') };
  for (const { name, recordSchema, presentedShape = {} } of Object.values(RECORD_TYPES)) {
    schemas[name] = toJsonSchema(recordSchema.extend(presentedShape), 'output');
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Zafral API', version: '1' },
    security: [{ bearerToken: [] }],
    paths,
    components: { schemas, securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
  };
}
