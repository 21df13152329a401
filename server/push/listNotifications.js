import { z } from 'zod';

import { decodeCursor, encodeCursor } from '../http/cursor.js';
import { requireSyncState } from '../records/applyMutations.js';

export const NOTIFICATION_PAGE_SIZE = 200;

const positionSchema = z.object({ syncEpoch: z.string(), sequenceNumber: z.int().min(0) });

/** Returns the user's pushes after `cursor`, oldest first. `nextCursor` follows the last item, and is null with none. */
export async function listNotifications({ records, pushes }, { orgId, memberId }, cursor) {
  const position = cursor ? decodeCursor(positionSchema, cursor) : null;
  const { syncEpoch } = requireSyncState(await records.getSyncState(orgId));
  // A restored database issues the same sequence numbers again, so a cursor of another epoch starts over.
  const after = position?.syncEpoch === syncEpoch ? position.sequenceNumber : 0;
  const rows = await pushes.listNotifications(memberId, { after, maxRows: NOTIFICATION_PAGE_SIZE });
  return {
    items: rows.map(({ id, title, body, sentAt }) => ({ id, title, body, sentAt })),
    nextCursor: rows.length > 0 ? encodeCursor({ syncEpoch, sequenceNumber: rows.at(-1).sequenceNumber }) : null,
  };
}
