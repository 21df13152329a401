import { encodeMutationTables } from '@zafral/domain/mutations/mutationTables.js';
import { getSentRecord } from '@zafral/domain/mutations/patches.js';
import { gzipSync, strToU8 } from 'fflate';
import { ApiError } from '../api/ApiError.js';

export const MAX_BATCH_MUTATION_COUNT = 1000;
// At 3 bytes a character, a full batch stays under the server's 10 MB limit.
const MAX_BATCH_LENGTH = 2_000_000;
const MIN_COMPRESSED_LENGTH = 1400;
const BASE_TIMEOUT_MS = 60_000;
const SLOWEST_UPLOAD_BYTES_PER_MS = 8;

export const gzipText = (text) => gzipSync(strToU8(text), { level: 2 });

/** Returns `{mutations, tablesText}` for the leading `queuedMutations` that fit in one request: 1 to `maxCount`. */
export function serializeBatch(queuedMutations, maxCount) {
  const mutations = queuedMutations.slice(0, maxCount);
  const tablesText = JSON.stringify(encodeMutationTables(mutations));
  if (tablesText.length <= MAX_BATCH_LENGTH || mutations.length === 1) return { mutations, tablesText };
  return serializeBatch(mutations, Math.ceil(mutations.length / 2));
}

function isSyncReply(reply, { cursor, sentAt, mutations }) {
  // Patches are matched to mutations by position, so those of another request would settle the wrong entries.
  if (reply?.sentAt && reply.sentAt !== sentAt) return false;
  if (reply?.resetRequired) return cursor !== null;
  return typeof reply?.cursor === 'string' && reply.results?.length === mutations.length;
}

/** A result that is only a patch stands for an applied mutation with no conflict. */
function expandResult(result, mutation) {
  if (!result.patch) return result;
  const record = Object.assign(getSentRecord(mutation), result.patch);
  return { mutationId: mutation.mutationId, status: 'applied', hasConflict: false, error: null, record };
}

/** Posts one batch to `/sync`. A 200 that is not the reply to it, such as a captive portal's page, is an error. */
export async function postSync({ httpClient, compress, clock }, { deviceId, cursor, mutations, tablesText, signal }) {
  const sentAt = new Date(clock.now()).toISOString();
  const envelope = JSON.stringify({ deviceId, sentAt, cursor, acceptsPatches: true });
  const text = `${envelope.slice(0, -1)},"mutationTables":${tablesText}}`;
  const isCompressed = text.length >= MIN_COMPRESSED_LENGTH;
  const body = isCompressed ? await compress(text) : text;
  const { data: reply, status } = await httpClient.post('/sync', body, {
    headers: { 'Content-Type': 'application/json', ...(isCompressed && { 'Content-Encoding': 'gzip' }) },
    timeout: BASE_TIMEOUT_MS + Math.round(body.length / SLOWEST_UPLOAD_BYTES_PER_MS),
    signal,
  });
  if (!isSyncReply(reply, { cursor, sentAt, mutations })) {
    throw new ApiError({
      status,
      code: 'unexpected_response',
      message: 'The response body is not the reply to this request',
    });
  }
  return { ...reply, results: reply.results?.map((result, index) => expandResult(result, mutations[index])) };
}
