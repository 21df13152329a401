/** Device tokens, and the pushes that wait for devices to collect them. Times are epoch milliseconds. */
export function createPushRepository(queryable) {
  return {
    async saveDeviceToken({ userId, token, platform }, now) {
      await queryable.query(
        `INSERT INTO device_tokens (user_id, token, platform, registered_at)
         SELECT id, $2, $3, $4 FROM users WHERE id = $1 FOR KEY SHARE
         ON CONFLICT (user_id, token) DO UPDATE SET platform = excluded.platform, registered_at = excluded.registered_at`,
        [userId, token, platform, new Date(now)],
      );
    },

    /**
     * Stores each `{id, alertId, userIds, title, body}` once per recipient, skipping deleted users and alerts. Call it
     * in a transaction: it takes the lock of the recipients' organisations, so that a cursor skips no row.
     */
    async insertNotifications(pushes, now) {
      await queryable.query(
        `SELECT FROM change_counters WHERE org_id IN (SELECT org_id FROM users WHERE id = ANY ($1))
         ORDER BY org_id FOR UPDATE`,
        [[...new Set(pushes.flatMap(({ userIds }) => userIds))]],
      );
      await queryable.query(
        `INSERT INTO notifications (user_id, org_id, id, alert_id, title, body, sent_at)
         SELECT users.id, users.org_id, push.id, "alertId", title, body, $2
         FROM json_to_recordset($1) AS push (id uuid, "alertId" uuid, "userIds" uuid[], title text, body text)
         CROSS JOIN unnest("userIds") recipient (id) JOIN users ON users.id = recipient.id
         WHERE "alertId" IS NULL OR EXISTS (SELECT FROM alerts WHERE org_id = users.org_id AND id = "alertId")
         ON CONFLICT (id, user_id) DO NOTHING`,
        [JSON.stringify(pushes), new Date(now)],
      );
    },

    /** Returns `{sequenceNumber, id, title, body, sentAt}` for the user's rows numbered above `after`, in order. */
    async listNotifications(userId, { after, maxRows }) {
      const { rows } = await queryable.query(
        `SELECT sequence_number AS "sequenceNumber", id, title, body, sent_at AS "sentAt"
         FROM notifications WHERE user_id = $1 AND sequence_number > $2 ORDER BY sequence_number LIMIT $3`,
        [userId, after, maxRows],
      );
      return rows;
    },

    async deleteExpiredRows({ notificationCutoff, maxDevicesPerUser }) {
      await queryable.query('DELETE FROM notifications WHERE sent_at < $1', [new Date(notificationCutoff)]);
      await queryable.query(
        `DELETE FROM device_tokens WHERE (user_id, token) IN (
           SELECT user_id, token FROM (
             SELECT *, row_number() OVER (PARTITION BY user_id ORDER BY registered_at DESC) FROM device_tokens
           ) ranked WHERE row_number > $1
         )`,
        [maxDevicesPerUser],
      );
    },
  };
}
