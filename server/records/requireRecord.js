import { idSchema } from '@zafral/domain/records/schemaParts.js';

import { HttpError } from '../http/HttpError.js';

/** Returns the record that `id`, a path parameter, names. A malformed id is as unknown as any other: 404. */
export async function requireRecord({ records }, { orgId }, typeName, id) {
  const recordId = idSchema.safeParse(id).data;
  const record = recordId && (await records.getRecord(orgId, typeName, recordId));
  if (!record) throw new HttpError('not_found', [], { message: `No ${typeName} of this organisation has that id.` });
  return record;
}
