import { instantSchema } from '@zafral/domain/records/schemaParts.js';

import { decodeCursor, encodeCursor } from '../http/cursor.js';
import { HttpError } from '../http/HttpError.js';
import { sweepDeletedMedia } from '../photos/sweepMedia.js';
import { applyMutations, lockAsMember, requireSyncState } from '../records/applyMutations.js';
import { MAX_PAGE_BYTES } from '../records/listRecords.js';
import { readPage } from './readPage.js';
import { DOWNLOAD_STEPS, positionSchema } from './schemas.js';
import { serializeReply } from './serializeReply.js';

const PAGE_LIMITS = { maxRows: 3000, maxBytes: MAX_PAGE_BYTES };
const MAX_REPEATED_MEGABYTES = 20;
const NO_OUTCOME = { results: [], writes: [], deletions: [] };
const RESET_REPLY = { ...NO_OUTCOME, rows: [], cursor: null, hasMore: false, resetRequired: true };

/** Moves each `editedAt` from the device's clock to the server's. An invalid one stays, and is rejected later. */
function correctEditTimes(mutations, sentAt, now) {
  const clockOffset = now - Date.parse(sentAt);
  return mutations.map((mutation) => {
    const editedAt = instantSchema.safeParse(mutation?.editedAt).data;
    if (!editedAt) return mutation;
    const correctedTime = Math.max(0, Math.min(Date.parse(editedAt) + clockOffset, now));
    return { ...mutation, editedAt: new Date(correctedTime).toISOString() };
  });
}

/** Returns where the device stands, or null when its cursor belongs to another history of the database. */
function resolvePosition(position, orgId, { syncEpoch, changeNumber }) {
  if (!position) return { syncEpoch, orgId, changeNumber, download: DOWNLOAD_STEPS[0] };
  // A cursor ahead of the counter reveals a restore whose epoch was not replaced.
  const isKnown = position.syncEpoch === syncEpoch && position.orgId === orgId && position.changeNumber <= changeNumber;
  return isKnown ? position : null;
}

/** Each result holds its whole record, so small mutations of one large record would multiply it. */
function checkRepeatedRecords(results) {
  const seenIds = new Set();
  let repeatedLength = 0;
  for (const { record } of results.filter((result) => result.record)) {
    if (seenIds.has(record.id)) repeatedLength += JSON.stringify(record).length;
    seenIds.add(record.id);
    if (repeatedLength > MAX_REPEATED_MEGABYTES * 1024 * 1024) {
      const message = `Results are limited to ${MAX_REPEATED_MEGABYTES} MB of repeated records: send fewer mutations.`;
      throw new HttpError('payload_too_large', [], { message });
    }
  }
}

async function exchangeChanges(repositories, { actor, mutations, now, requestedPosition, pageLimits }) {
  const { records } = repositories;
  const isLocked = mutations.length > 0;
  const syncState = isLocked
    ? await lockAsMember(repositories, actor)
    : requireSyncState(await records.getSyncState(actor.orgId));
  const startPosition = resolvePosition(requestedPosition, actor.orgId, syncState);
  if (!startPosition) return RESET_REPLY;

  // The page is read first: a write renumbers its record, which would hide that it had changed since the cursor.
  const { rows, position, hasMore } = await readPage(records, startPosition, { ...syncState, isLocked }, pageLimits);
  const outcome = isLocked
    ? await applyMutations(repositories, { actor, mutations, source: 'sync', now, syncState })
    : NO_OUTCOME;
  checkRepeatedRecords(outcome.results);
  // The reply holds all of its own changes, so a device that has caught up continues after them.
  const cursor = encodeCursor(isLocked && !hasMore ? { ...position, changeNumber: outcome.changeNumber } : position);
  // True when the device, given `rows`, holds every record as it stood before these mutations.
  const isDeviceCurrent = !startPosition.download && !hasMore;
  return { ...outcome, rows, cursor, hasMore, resetRequired: false, isDeviceCurrent };
}

/**
 * Applies the mutations of a parsed sync `request`, reads the next page, and returns the reply as JSON text. With
 * mutations, both happen in one transaction, so the reply describes one state. Without, there is no transaction or lock.
 */
export async function synchronizeDevice(dependencies, actor, request, pageLimits = PAGE_LIMITS) {
  const { repositories, clock } = dependencies;
  const now = clock.now();
  const requestedPosition = request.cursor === null ? null : decodeCursor(positionSchema, request.cursor);
  const mutations = correctEditTimes(request.mutations, request.sentAt, now);
  const exchange = { actor, mutations, now, requestedPosition, pageLimits };
  if (mutations.length === 0) return serializeReply(await exchangeChanges(repositories, exchange), request, now);

  const { replyText, deletions } = await repositories.runTransaction(async (transaction) => {
    const reply = await exchangeChanges(transaction, exchange);
    // This runs while PostgreSQL executes the writes.
    return { replyText: serializeReply(reply, request, now), deletions: reply.deletions };
  });
  await sweepDeletedMedia(dependencies, deletions);
  return replyText;
}
