/** The queue of storage keys whose files must be removed. Times are epoch milliseconds. */
export function createMediaQueueRepository(queryable) {
  return {
    /** A key that is already queued takes the new `dueAt`. */
    async queueMediaDeletions(storageKeys, dueAt) {
      await queryable.query(
        `INSERT INTO media_deletions (storage_key, due_at) SELECT unnest($1::text[]), $2
         ON CONFLICT (storage_key) DO UPDATE SET due_at = excluded.due_at`,
        [storageKeys, new Date(dueAt)],
      );
    },

    /** Returns whether `storageKey` was still queued. */
    async cancelMediaDeletion(storageKey) {
      const { rowCount } = await queryable.query('DELETE FROM media_deletions WHERE storage_key = $1', [storageKey]);
      return rowCount > 0;
    },

    /** Dequeues and returns up to `maxCount` due keys that no other transaction holds. A rollback restores them. */
    async claimMediaDeletions(now, maxCount) {
      const { rows } = await queryable.query(
        `WITH due AS (SELECT storage_key FROM media_deletions WHERE due_at <= $1 LIMIT $2 FOR UPDATE SKIP LOCKED)
         DELETE FROM media_deletions WHERE storage_key IN (SELECT storage_key FROM due) RETURNING storage_key`,
        [new Date(now), maxCount],
      );
      return rows.map((row) => row.storage_key);
    },
  };
}
