import { parseWithSchema } from '@zafral/domain/errors.js';
import { dateSchema, idSchema } from '@zafral/domain/records/schemaParts.js';
import { Router } from 'express';
import { z } from 'zod';

import { decideItem, readCalendar, setFieldPlan } from './calendars.js';

const STATES_BY_ACTION = { accept: 'accepted', dismiss: 'dismissed' };

export const planRequestSchema = z.object({ templateId: idSchema.nullable(), plannedCutDate: dateSchema.nullish() });

export function createCalendarRouter(dependencies) {
  const router = Router();

  async function sendCalendar({ actor, params }, response) {
    const { items } = await readCalendar(dependencies.repositories, actor, params.id);
    response.json({ items });
  }

  router
    .route('/fields/:id/calendar')
    .get(sendCalendar)
    .post(async (request, response) => {
      const { actor, params, body } = request;
      await setFieldPlan(dependencies, actor, params.id, parseWithSchema(planRequestSchema, body));
      await sendCalendar(request, response);
    });

  for (const [action, state] of Object.entries(STATES_BY_ACTION)) {
    router.post(`/fields/:id/calendar/:itemId/${action}`, async ({ actor, params }, response) => {
      response.json(await decideItem(dependencies, actor, { fieldId: params.id, itemId: params.itemId, state }));
    });
  }
  return router;
}
