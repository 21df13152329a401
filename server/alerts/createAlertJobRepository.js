/** The alert job's record of its runs, and its outbox of pushes. Times are epoch milliseconds. */
export function createAlertJobRepository(queryable) {
  return {
    /** Returns `{orgId, id, timeZone, checkedAt}` for every farm. `checkedAt` is its last run, else its creation. */
    async listFarms() {
      const { rows } = await queryable.query(
        `SELECT farms.org_id AS "orgId", id, time_zone AS "timeZone", coalesce(ran_at, created_at) AS "checkedAt"
         FROM farms LEFT JOIN alert_runs ON alert_runs.org_id = farms.org_id AND farm_id = id`,
      );
      return rows.map((row) => ({ ...row, checkedAt: Date.parse(row.checkedAt) }));
    },

    /** Returns false, and records nothing, when the farm has had a run since `scheduledTime`. Null always records. */
    async recordRun({ orgId, id }, { now, scheduledTime }) {
      const { rowCount } = await queryable.query(
        `INSERT INTO alert_runs (org_id, farm_id, ran_at) VALUES ($1, $2, $3)
         ON CONFLICT (org_id, farm_id) DO UPDATE SET ran_at = excluded.ran_at
         WHERE $4::timestamptz IS NULL OR alert_runs.ran_at < $4`,
        [orgId, id, new Date(now), scheduledTime && new Date(scheduledTime)],
      );
      return rowCount > 0;
    },

    /** Each of `pushes` is `{alertId, title, body}`. */
    async queuePushes(orgId, pushes) {
      await queryable.query(
        `INSERT INTO pending_pushes (org_id, alert_id, title, body)
         SELECT $1, * FROM json_to_recordset($2) AS push ("alertId" uuid, title text, body text)`,
        [orgId, JSON.stringify(pushes)],
      );
    },

    /** Returns the queued pushes that have no lease at `now`, each with its `orgId`, and leases them. */
    async leasePushes(now, leasedUntil) {
      const { rows } = await queryable.query(
        `WITH available AS (
           SELECT org_id, alert_id FROM pending_pushes
           WHERE leased_until IS NULL OR leased_until <= $1 FOR UPDATE SKIP LOCKED
         )
         UPDATE pending_pushes SET leased_until = $2 WHERE (org_id, alert_id) IN (SELECT * FROM available)
         RETURNING org_id AS "orgId", alert_id AS "alertId", title, body`,
        [new Date(now), new Date(leasedUntil)],
      );
      return rows;
    },

    async dequeuePushes(orgId, alertIds) {
      await queryable.query('DELETE FROM pending_pushes WHERE org_id = $1 AND alert_id = ANY ($2)', [orgId, alertIds]);
    },
  };
}
