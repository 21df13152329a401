import assert from 'node:assert/strict';
import { getEntryKey, isDelete, listEntryReferences } from '../../db/queue/entries.js';

/** Returns the status under which the sync screen lists `entry`, or null while it waits to be sent. */
function getShownStatus({ rootIds }, entry) {
  if (entry.status === 'superseded') return 'superseded';
  return rootIds.has(entry.id) ? 'rejected' : null;
}

/**
 * Records every entry that passes through the queue of `device`, for `auditSaves`. A save has the `entry`
 * as last seen, `isConfirmed` when a user's action reported it saved and, once it has left the queue, `removal`:
 * `{isByUser, shownStatus, isReplaced}`. It is replaced when the user queued a later save of its record or deleted its parent.
 */
export function createSaveLedger(device) {
  const saves = new Map();
  const shownConflictIds = new Set();
  let lastQueue = device.getStatus().queue;
  let confirmedCount = 0;

  function observeStore({ isByUser = false, isConfirmed = false } = {}) {
    for (const { id } of device.store.getRecords('conflict', { authorId: device.session.member.id })) {
      shownConflictIds.add(id);
    }
    const { queue } = device.getStatus();
    if (queue === lastQueue) return;
    const entryIds = new Set(queue.entries.map(({ id }) => id));
    const newEntries = queue.entries.filter(({ id }) => !saves.has(id));
    let deletedKeys;

    for (const [index, entry] of lastQueue.entries.entries()) {
      if (entryIds.has(entry.id)) continue;
      deletedKeys ??= new Set(lastQueue.entries.filter(isDelete).map(getEntryKey));
      const isParentDeleted = listEntryReferences(entry, 'cascade').some((key) => deletedKeys.has(key));
      if (isParentDeleted) deletedKeys.add(getEntryKey(entry));
      const laterEntries = [...lastQueue.entries.slice(index + 1), ...newEntries];
      const isReplaced =
        isParentDeleted || laterEntries.some(({ mutation }) => mutation.recordId === entry.mutation.recordId);
      saves.get(entry.id).removal = { isByUser, shownStatus: getShownStatus(lastQueue, entry), isReplaced };
    }
    for (const { id } of newEntries) saves.set(id, { isConfirmed, shownConflictIds });
    for (const entry of queue.entries) {
      assert.ok(!saves.get(entry.id).removal, `A settled entry of ${getEntryKey(entry)} is back in the queue`);
      saves.get(entry.id).entry = entry;
    }
    if (isConfirmed) confirmedCount += newEntries.length;
    lastQueue = queue;
  }

  /** Runs a user's action, which must not overlap a write of the sync engine. It may resolve to the saved record. */
  async function trackAction(action) {
    observeStore();
    let isConfirmed = false;
    try {
      const record = await action();
      isConfirmed = true;
      const isQueued = !record || device.getStatus().queue.entries.some(({ id }) => id === record.version);
      if (!isQueued) assert.fail(`A confirmed save queued nothing: ${JSON.stringify(record)}`);
      return record;
    } finally {
      observeStore({ isByUser: true, isConfirmed });
    }
  }

  return {
    trackAction,
    getConfirmedCount: () => confirmedCount,

    /** Returns the saves by mutation id. */
    getSaves() {
      observeStore();
      return saves;
    },

    /** A request interceptor, so that the ledger sees the queue after each reply. */
    trackRequest(send) {
      observeStore();
      return send();
    },

    /** Discards every rejected and superseded entry, and resolves to whether there was one. */
    async discardShownEntries() {
      observeStore();
      const entries = [...lastQueue.rejected, ...lastQueue.superseded];
      for (const entry of entries) {
        if (getShownStatus(lastQueue, entry)) await trackAction(() => device.store.discardEntry(entry.id));
      }
      return entries.length > 0;
    },
  };
}
