import { z } from 'zod';

import { describeOperation } from '../openapi/describeOperation.js';

export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.array(z.looseObject({ path: z.string(), code: z.string(), message: z.string() })),
});

export function describeServicePaths() {
  const describeGet = (id, summary, schema) => ({
    get: describeOperation({ id, summary, tag: 'service', isPublic: true, responses: { 200: schema } }),
  });
  return {
    '/health': describeGet('getHealth', 'Check that the database answers', z.object({ status: z.literal('ok') })),
    '/openapi.json': describeGet('getOpenApiDocument', 'Get this document', z.looseObject({})),
  };
}
