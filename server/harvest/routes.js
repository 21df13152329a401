import { getLocalDate } from '@zafral/domain/dates.js';
import { computeFrontProgress } from '@zafral/domain/harvest/frontProgress.js';
import { sortByName } from '@zafral/domain/text.js';
import { Router } from 'express';

import { requireRecord } from '../records/requireRecord.js';

export function createHarvestRouter({ repositories, clock }) {
  const router = Router();

  router.get('/harvest-fronts/:id/progress', async ({ actor, params }, response) => {
    const front = await requireRecord(repositories, actor, 'harvestFront', params.id);
    const farm = await requireRecord(repositories, actor, 'farm', front.farmId);
    const fieldFilters = front.fieldIds.map((id) => ({ id }));
    const fields = await repositories.records.findRecords(actor.orgId, 'field', fieldFilters);
    response.json(computeFrontProgress(front, sortByName(fields), getLocalDate(clock.now(), farm.timeZone)));
  });

  return router;
}
