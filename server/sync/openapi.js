import { mutationSchema } from '@zafral/domain/mutations/parseMutation.js';
import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';
import { z } from 'zod';

import { errorSchema } from '../http/openapi.js';
import { describeOperation, referToSchema } from '../openapi/describeOperation.js';
import { MAX_MUTATION_COUNT, syncRequestSchema } from './schemas.js';

export function describeSyncPaths() {
  const typeNames = Object.keys(RECORD_TYPES);
  const resultSchema = z.object({
    mutationId: z.string().nullable(),
    status: z.enum(['applied', 'superseded', 'rejected']),
    hasConflict: z.boolean(),
    error: errorSchema.nullable(),
    record: z.union([z.null(), ...typeNames.map(referToSchema)]),
  });
  const patchSchema = z.looseObject({}).describe('Only with acceptsPatches: the properties that the device lacks');
  const replySchema = z.object({
    results: z.array(z.union([resultSchema, z.object({ patch: patchSchema })])),
    patches: z.record(z.string(), z.array(patchSchema)).optional(),
    sentAt: z.string().optional().describe("The request's, when it has acceptsPatches and mutations"),
    changes: z.object(Object.fromEntries(typeNames.map((name) => [name, z.array(referToSchema(name)).optional()]))),
    deletions: z.array(mutationSchema.pick({ recordType: true, recordId: true })),
    cursor: z.string().nullable(),
    hasMore: z.boolean(),
    resetRequired: z.boolean(),
  });
  const post = describeOperation({
    id: 'sync',
    tag: 'sync',
    summary: 'Apply queued mutations and get the changes after the cursor',
    body: syncRequestSchema.extend({ mutations: z.array(mutationSchema).max(MAX_MUTATION_COUNT).optional() }),
    responses: { 200: replySchema },
  });
  return { '/sync': { post } };
}
