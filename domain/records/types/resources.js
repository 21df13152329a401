import { z } from 'zod';
import { defineRecordType, OWNER_WRITES } from '../defineRecordType.js';
import { PRODUCT_CATEGORIES, PRODUCT_UNITS } from '../enums.js';
import { flagSchema, idSchema, nameSchema, optionalNameSchema } from '../schemaParts.js';

/** Declares a named entry of the organisation's catalogue, which is archived once it is in use. */
export const defineCatalogType = ({ shape, derivedShape, ...declaration }) =>
  defineRecordType({
    ...declaration,
    shape: { name: nameSchema, ...shape, isArchived: flagSchema },
    derivedShape: { orgId: idSchema, ...derivedShape },
    writers: OWNER_WRITES,
  });

export const crew = defineCatalogType({ name: 'crew', collection: 'crews', shape: { leaderName: optionalNameSchema } });

export const worker = defineRecordType({
  name: 'worker',
  collection: 'workers',
  shape: { crewId: idSchema, name: nameSchema, active: z.boolean().default(true) },
  parentProperty: 'crewId',
  references: { crewId: { recordType: 'crew', onDelete: 'cascade' } },
  writers: OWNER_WRITES,
});

export const implement = defineCatalogType({
  name: 'implement',
  collection: 'implements',
  shape: { kind: optionalNameSchema },
});

export const product = defineCatalogType({
  name: 'product',
  collection: 'products',
  shape: { category: z.enum(PRODUCT_CATEGORIES), unit: z.enum(PRODUCT_UNITS) },
});
