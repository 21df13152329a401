import { parseWithSchema } from '@zafral/domain/errors.js';
import { Router } from 'express';

import { syncRequestSchema } from './schemas.js';
import { serializeReply } from './serializeReply.js';
import { synchronizeDevice } from './synchronizeDevice.js';

export function createSyncRouter(dependencies) {
  return Router().post('/sync', async ({ actor, body }, response) => {
    const syncRequest = parseWithSchema(syncRequestSchema, body);
    const reply = await synchronizeDevice(dependencies, actor, syncRequest);
    response.type('json').send(serializeReply(reply, syncRequest, dependencies.clock.now()));
  });
}
