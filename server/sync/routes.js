import { parseWithSchema } from '@zafral/domain/errors.js';
import { Router } from 'express';

import { syncRequestSchema } from './schemas.js';
import { synchronizeDevice } from './synchronizeDevice.js';

export function createSyncRouter(dependencies) {
  return Router().post('/sync', async ({ actor, body }, response) => {
    const syncRequest = parseWithSchema(syncRequestSchema, body);
    response.type('json').send(await synchronizeDevice(dependencies, actor, syncRequest));
  });
}
