import { gunzipSync } from 'node:zlib';
import { decodeMutationTables } from '@zafral/domain/mutations/mutationTables.js';

/** Returns the mutations in the `body`, text or gzip, of a sync request that the app sent. */
export const readSentMutations = (body) =>
  decodeMutationTables(JSON.parse(typeof body === 'string' ? body : gunzipSync(body)).mutationTables);
