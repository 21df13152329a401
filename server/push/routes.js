import { parseWithSchema } from '@zafral/domain/errors.js';
import { nameSchema } from '@zafral/domain/records/schemaParts.js';
import { Router } from 'express';
import { z } from 'zod';

import { listNotifications } from './listNotifications.js';

export const deviceTokenSchema = z.object({ token: nameSchema, platform: nameSchema });
export const notificationQuerySchema = z.object({ cursor: z.string().optional() });

export function createPushRouter({ repositories, pushService }) {
  const router = Router();

  router.post('/device-tokens', async ({ actor, body }, response) => {
    const { token, platform } = parseWithSchema(deviceTokenSchema, body);
    await pushService.register(token, { userId: actor.memberId, platform });
    response.status(204).end();
  });

  router.get('/notifications', async ({ actor, query }, response) => {
    const { cursor } = parseWithSchema(notificationQuerySchema, query);
    response.json(await listNotifications(repositories, actor, cursor));
  });

  return router;
}
