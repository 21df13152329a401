import { z } from 'zod';
import { catchRuleError, parseWithSchema } from '../errors.js';
import { RECORD_TYPES } from '../records/recordTypes.js';
import { idSchema, instantSchema } from '../records/schemaParts.js';

export const mutationSchema = z.object({
  mutationId: idSchema,
  recordType: z.enum(Object.keys(RECORD_TYPES)),
  operation: z.enum(['create', 'update', 'delete']),
  recordId: idSchema,
  record: z.unknown().optional(),
  editedAt: instantSchema,
  baseVersion: z.string().toLowerCase().nullish(),
});

// An update by the server keeps the server-only properties that it leaves out, in place of their defaults.
function parseSystemValues({ systemSchema, writableProperties }, { operation, record }) {
  if (operation === 'create') return parseWithSchema(systemSchema, record);
  const values = parseWithSchema(systemSchema.partial(), record);
  return Object.fromEntries(
    Object.entries(values).filter(([name]) => name in record || writableProperties.includes(name)),
  );
}

function parseValues(type, mutation, source) {
  if (mutation.operation === 'delete' || source === 'replay') return mutation.record;
  return source === 'system' ? parseSystemValues(type, mutation) : parseWithSchema(type.schema, mutation.record);
}

/**
 * Returns the mutation with its `type` and parsed `values`, or `{error}` when it is malformed. An invalid record
 * gives `valuesError`, which is reported only once the record is known to exist and the role may write it.
 */
export function parseMutation(input, source) {
  return catchRuleError(() => {
    // The server builds an import's mutations itself: only their `record` comes from the file.
    const mutation = source === 'replay' || source === 'import' ? input : parseWithSchema(mutationSchema, input);
    const { mutationId, recordType, operation, recordId, editedAt, baseVersion } = mutation;
    const type = RECORD_TYPES[recordType];
    const { values, error: valuesError } = catchRuleError(() => ({ values: parseValues(type, mutation, source) }));
    return { mutationId, type, operation, recordId, editedAt, baseVersion, values, valuesError };
  });
}
