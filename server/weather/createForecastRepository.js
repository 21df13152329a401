const listKeyValues = ({ orgId, id, centerLat, centerLng, timeZone }) => [orgId, id, centerLat, centerLng, timeZone];

/** Caches one `{fetchedAt, days}` per farm. */
export function createForecastRepository(queryable) {
  return {
    /** Returns null unless a forecast was fetched for the farm's present centre and time zone. */
    async findForecast(farm) {
      const { rows } = await queryable.query(
        `SELECT fetched_at AS "fetchedAt", days FROM forecasts
         WHERE (org_id, farm_id, center_lat, center_lng, time_zone) = ($1, $2, $3, $4, $5)`,
        listKeyValues(farm),
      );
      return rows[0] ?? null;
    },

    /** Stores nothing when the farm was moved or deleted during the fetch. */
    async saveForecast(farm, { fetchedAt, days }) {
      await queryable.query(
        `INSERT INTO forecasts (org_id, farm_id, center_lat, center_lng, time_zone, fetched_at, days)
         SELECT org_id, id, center_lat, center_lng, time_zone, $6, $7 FROM farms
         WHERE (org_id, id, center_lat, center_lng, time_zone) = ($1, $2, $3, $4, $5) FOR KEY SHARE
         ON CONFLICT (org_id, farm_id) DO UPDATE
         SET (center_lat, center_lng, time_zone, fetched_at, days) = ($3, $4, $5, $6, $7)`,
        [...listKeyValues(farm), fetchedAt, JSON.stringify(days)],
      );
    },
  };
}
