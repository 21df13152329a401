// Maps each record type to its table. SQL identifiers come from here, never from a request.
import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';
import { z } from 'zod';

const SQL_TYPES = {
  uuid: 'uuid',
  date: 'date',
  'date-time': 'timestamptz',
  string: 'text',
  integer: 'integer',
  number: 'double precision',
  boolean: 'boolean',
  array: 'json',
  object: 'json',
};

const toSnakeCase = (name) => name.replaceAll(/[A-Z]/g, '_$&').replaceAll('-', '_').toLowerCase();

function describeColumn([property, schema]) {
  const { anyOf, ...jsonSchema } = z.toJSONSchema(schema);
  const { format, type, items } = anyOf?.[0] ?? jsonSchema;
  const sqlType = items?.format === 'uuid' ? 'uuid[]' : (SQL_TYPES[format] ?? SQL_TYPES[[type].flat()[0]]);
  return [property, { property, name: toSnakeCase(property), sqlType }];
}

function describeTable(type) {
  return {
    type,
    name: toSnakeCase(type.collection ?? `${type.name}s`),
    columns: Object.fromEntries(Object.entries(type.recordSchema.shape).map(describeColumn)),
  };
}

/** By type name, `{type, name, columns}`; `columns` has `{property, name, sqlType}` by property. */
export const TABLES = Object.fromEntries(Object.values(RECORD_TYPES).map((type) => [type.name, describeTable(type)]));

/** True for the scopes that are read by partition owner and date: 'history', and 'dated', which adds resident records. */
export const isPartitionOrdered = (scope) => scope === 'history' || scope === 'dated';

/** The properties that order a listing. History follows the device's partitions, so that each is written once. */
export function getSortProperties(typeName, scope) {
  const { partition } = RECORD_TYPES[typeName];
  return isPartitionOrdered(scope) ? [partition.ownerProperty, partition.dateProperty, 'id'] : ['id'];
}
