const getKey = ({ orgId, id, centerLat, centerLng, timeZone }) => [orgId, id, centerLat, centerLng, timeZone].join();

/** The in-memory counterpart of `createForecastRepository`. */
export function createMemoryForecastRepository() {
  const forecasts = new Map();
  return {
    findForecast: async (farm) => forecasts.get(getKey(farm)) ?? null,
    async saveForecast(farm, forecast) {
      forecasts.set(getKey(farm), forecast);
    },
  };
}
