import { createRuleError, parseWithSchema } from '@zafral/domain/errors.js';
import { decodeMutationTables } from '@zafral/domain/mutations/mutationTables.js';
import { Router } from 'express';

import { syncRequestSchema } from './schemas.js';
import { synchronizeDevice } from './synchronizeDevice.js';

function parseSyncRequest(body) {
  const { mutationTables, ...request } = parseWithSchema(syncRequestSchema, body);
  if (mutationTables.length === 0) return request;
  if (request.mutations.length > 0) {
    throw createRuleError('invalid_value', 'mutationTables', 'A request has mutations or mutationTables, not both');
  }
  return { ...request, mutations: decodeMutationTables(mutationTables) };
}

export function createSyncRouter(dependencies) {
  return Router().post('/sync', async ({ actor, body }, response) => {
    response.type('json').send(await synchronizeDevice(dependencies, actor, parseSyncRequest(body)));
  });
}
