import { idSchema } from '@zafral/domain/records/schemaParts.js';
import { z } from 'zod';

export const MAX_LIMIT = 1000;
const DEFAULT_LIMIT = 200;
const FILTER_PROPERTY_PATTERN = /Id$|^status$|^state$/;

export const optionalIdSchema = z.object({ id: idSchema.nullish() });

/** Builds a shape from `entries` in which every property may be left out, and then has no default. */
const toOptionalShape = (entries) =>
  Object.fromEntries(
    entries.map(([property, schema]) => [
      property,
      (schema instanceof z.ZodDefault ? schema.unwrap() : schema).optional(),
    ]),
  );

/** The query string of `GET /<collection>`. */
export function createListQuerySchema(type) {
  const properties = Object.entries({ ...type.recordSchema.shape, ...type.presentedShape });
  return z.object({
    limit: z.coerce.number().int().min(1).max(MAX_LIMIT).default(DEFAULT_LIMIT),
    cursor: z.string().optional(),
    ...toOptionalShape(properties.filter(([property]) => FILTER_PROPERTY_PATTERN.test(property))),
  });
}

/** Describes the body of `POST /<collection>`, which the write path validates. */
export const createPostSchema = (type) => optionalIdSchema.extend({ ...type.schema.shape, ...type.inputShape });

/** Describes the body of a PATCH, which the write path validates once it is laid over the stored record. */
export const createPatchSchema = (type) =>
  z.object(toOptionalShape(Object.entries({ ...type.schema.shape, ...type.inputShape })));
