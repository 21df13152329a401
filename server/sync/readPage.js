import { sumBy } from '@zafral/domain/numbers.js';
import { getSortProperties } from '../records/tables.js';
import { DOWNLOAD_STEPS, findStepIndex } from './schemas.js';

const countBytes = (rows) => sumBy(rows, (row) => row.byteCount);

// Each step has its own snapshot. That loses nothing: whatever changes during a download is sent after it.
async function readDownloadPage(records, position, syncState, limits) {
  const rows = [];
  let { maxRows, maxBytes } = limits;
  let { afterKey } = position.download;

  for (const { recordType, scope } of DOWNLOAD_STEPS.slice(findStepIndex(position.download))) {
    const stepRows = await records.listRows(position.orgId, recordType, { scope, afterKey, maxRows, maxBytes });
    for (const { id, json } of stepRows) rows.push({ recordType, id, json });
    maxRows -= stepRows.length;
    maxBytes -= countBytes(stepRows);
    if (maxRows <= 0 || maxBytes <= 0) {
      const lastRecord = JSON.parse(rows.at(-1).json);
      afterKey = getSortProperties(recordType, scope).map((property) => lastRecord[property]);
      return { rows, position: { ...position, download: { recordType, scope, afterKey } }, hasMore: true };
    }
    afterKey = undefined;
  }
  // A write during this page can add a child whose parent's step was already read, so the counter is read again.
  const { changeNumber } = syncState.isLocked ? syncState : ((await records.getSyncState(position.orgId)) ?? syncState);
  return { rows, position: { ...position, download: undefined }, hasMore: position.changeNumber < changeNumber };
}

async function readChangePage(records, position, syncState, limits) {
  if (position.changeNumber === syncState.changeNumber) return { rows: [], position, hasMore: false };

  // Without the lock, numbers above the counter are later commits, which the snapshot has whole.
  const rows = await records.listChanges(position.orgId, { after: position.changeNumber, ...limits });
  const hasMore = rows.length >= limits.maxRows || countBytes(rows) >= limits.maxBytes;
  const lastChangeNumber = rows.at(-1)?.changeNumber ?? 0;
  const changeNumber = hasMore ? lastChangeNumber : Math.max(lastChangeNumber, syncState.changeNumber);
  return { rows, position: { ...position, changeNumber }, hasMore };
}

/**
 * Returns `{rows: [{recordType, id, json}], position, hasMore}` for the page after `position`. `syncState` has the
 * counter as it stood before the request's mutations, and `isLocked` when the request holds its lock.
 */
export function readPage(records, position, syncState, limits) {
  return (position.download ? readDownloadPage : readChangePage)(records, position, syncState, limits);
}
