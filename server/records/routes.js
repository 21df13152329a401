import { parseWithSchema } from '@zafral/domain/errors.js';
import { createRecord, deleteRecord, updateRecord } from '@zafral/domain/mutations/changes.js';
import { presentRecord, RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';
import { Router } from 'express';

import { commitChanges } from './commitChanges.js';
import { listRecords } from './listRecords.js';
import { requireRecord } from './requireRecord.js';
import { createListQuerySchema, optionalIdSchema } from './schemas.js';

export const COLLECTION_TYPES = Object.values(RECORD_TYPES).filter(({ collection }) => collection);

function addCollectionRoutes(router, type, dependencies) {
  const { repositories, clock } = dependencies;
  const listQuerySchema = createListQuerySchema(type);

  router
    .route(`/${type.collection}`)
    .get(async ({ actor, query }, response) => {
      response.json(await listRecords(dependencies, actor, type, parseWithSchema(listQuerySchema, query)));
    })
    .post(async ({ actor, body }, response) => {
      const change = createRecord(type.name, { ...body, ...parseWithSchema(optionalIdSchema, body) });
      const [record] = await commitChanges(dependencies, actor, () => [change]);
      response.status(201).json(record);
    });

  router
    .route(`/${type.collection}/:id`)
    .get(async ({ actor, params }, response) => {
      const record = await requireRecord(repositories, actor, type.name, params.id);
      response.json(presentRecord(type.name, record, clock.now()));
    })
    .patch(async ({ actor, params, body }, response) => {
      const [record] = await commitChanges(dependencies, actor, async (transaction) => [
        updateRecord(type.name, await requireRecord(transaction, actor, type.name, params.id), body),
      ]);
      response.json(record);
    })
    .delete(async ({ actor, params }, response) => {
      await commitChanges(dependencies, actor, async (transaction) => [
        deleteRecord(type.name, (await requireRecord(transaction, actor, type.name, params.id)).id),
      ]);
      response.sendStatus(204);
    });
}

/** The five routes of every collection. `POST /members` and `POST /photos` are mounted before it, and replace its own. */
export function createRecordRouter(dependencies) {
  const router = Router();
  for (const type of COLLECTION_TYPES) addCollectionRoutes(router, type, dependencies);
  return router;
}
