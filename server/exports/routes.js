import { getLocalDate } from '@zafral/domain/dates.js';
import { parseWithSchema } from '@zafral/domain/errors.js';
import { buildExportFileName, EXPORTS, MEDIA_TYPES } from '@zafral/domain/exports/catalog.js';
import { DECIMAL_SEPARATORS } from '@zafral/domain/imports/inferOptions.js';
import { LANGUAGES } from '@zafral/domain/records/enums.js';
import { dateRangeSchema } from '@zafral/domain/records/schemaParts.js';
import { Router } from 'express';
import { z } from 'zod';

import { requireUser } from '../accounts/sessions.js';
import { HttpError } from '../http/HttpError.js';
import { streamResponse } from '../http/streamResponse.js';
import { requireRecord } from '../records/requireRecord.js';
import { writeExport } from './writeExport.js';

export const exportQuerySchema = dateRangeSchema.safeExtend({
  language: z.enum(LANGUAGES).optional(),
  decimalSeparator: z.enum(DECIMAL_SEPARATORS).optional(),
});

const omitEmptyValues = (query) => Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

export function createExportRouter({ repositories, clock }) {
  const router = Router();

  router.get('/farms/:id/exports/:name.:format', async ({ actor, params, query }, response) => {
    const { name, format } = params;
    const farm = await requireRecord(repositories, actor, 'farm', params.id);
    if (!Object.hasOwn(EXPORTS, name) || !EXPORTS[name].formats.includes(format)) {
      throw new HttpError('not_found', [], { message: 'No export has that name and format.' });
    }
    const options = { name, format, ...parseWithSchema(exportQuerySchema, omitEmptyValues(query)) };
    options.language ??= (await requireUser(repositories, actor)).language;
    const today = getLocalDate(clock.now(), farm.timeZone);

    response.attachment(buildExportFileName(farm, options, today)).type(MEDIA_TYPES[format]);
    await streamResponse(response, (signal) => writeExport(repositories, { ...options, farm, today, signal }));
  });

  return router;
}
