import { z } from 'zod';

import { describeOperation, idParamsSchema, referToSchema } from '../openapi/describeOperation.js';
import { COLLECTION_TYPES } from './routes.js';
import { createListQuerySchema, createPatchSchema, createPostSchema } from './schemas.js';

function describeCollection(type) {
  const { name, collection, writers } = type;
  const recordSchema = referToSchema(name);
  const pageSchema = z.object({ items: z.array(recordSchema), nextCursor: z.string().nullable() });
  const describeVerb = (verb, summary, operation) =>
    describeOperation({ id: verb + name[0].toUpperCase() + name.slice(1), tag: collection, summary, ...operation });

  const collectionPath = {
    get: describeVerb('list', 'List records', { query: createListQuerySchema(type), responses: { 200: pageSchema } }),
  };
  const recordPath = {
    get: describeVerb('get', 'Get a record', { params: idParamsSchema, responses: { 200: recordSchema } }),
    patch: describeVerb('update', 'Change a record', {
      params: idParamsSchema,
      body: createPatchSchema(type),
      responses: { 200: recordSchema },
    }),
  };
  if (writers.create !== 'system') {
    collectionPath.post = describeVerb('create', 'Create a record', {
      body: createPostSchema(type),
      responses: { 201: recordSchema },
    });
  }
  if (writers.delete !== 'system') {
    recordPath.delete = describeVerb('delete', 'Delete a record', { params: idParamsSchema, responses: { 204: null } });
  }
  return [
    [`/${collection}`, collectionPath],
    [`/${collection}/{id}`, recordPath],
  ];
}

export const describeRecordPaths = () => Object.fromEntries(COLLECTION_TYPES.flatMap(describeCollection));
