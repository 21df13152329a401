import { isForecastFresh } from '@zafral/domain/weather/forecast.js';
import { createStore } from 'zustand/vanilla';
import { getForecast } from '../api/weatherApi.js';

const RETRY_INTERVAL_MS = 300_000;
export const INITIAL_ENTRY = { forecast: null, isFetching: false, error: null, requestedAt: null };

/** Changes when the farm moves, which discards its forecast. */
export const getLocationKey = ({ id, centerLat, centerLng, timeZone }) => [id, centerLat, centerLng, timeZone].join();

/** Keeps each farm's last forecast in `store.cache`. `state` holds an entry like `INITIAL_ENTRY` by location key. */
export function createForecastCache({ store, httpClient, clock }) {
  const state = createStore(() => ({}));
  const activeLoads = new Map();
  const getEntry = (locationKey) => state.getState()[locationKey] ?? INITIAL_ENTRY;
  const updateEntry = (locationKey, values) =>
    state.setState({ [locationKey]: { ...getEntry(locationKey), ...values } });

  function isRequestDue({ forecast, error, requestedAt }) {
    if (forecast && isForecastFresh(forecast, clock.now())) return false;
    // A request that got no reply is repeated as soon as the device reconnects.
    return requestedAt === null || error?.status === null || Math.abs(clock.now() - requestedAt) >= RETRY_INTERVAL_MS;
  }

  async function loadEntry(farmId, locationKey, isForced) {
    const cacheKey = `forecast/${farmId}`;
    try {
      if (!getEntry(locationKey).forecast) {
        const cachedValue = await store.cache.get(cacheKey);
        if (cachedValue?.locationKey === locationKey) updateEntry(locationKey, { forecast: cachedValue.forecast });
      }
      if (!isForced && !isRequestDue(getEntry(locationKey))) return;
      updateEntry(locationKey, { isFetching: true, requestedAt: clock.now() });
      const forecast = await getForecast(httpClient, farmId);
      updateEntry(locationKey, { forecast, isFetching: false, error: null });
      await store.cache.set(cacheKey, { locationKey, forecast });
    } catch (error) {
      updateEntry(locationKey, { isFetching: false, error });
    }
  }

  return {
    state,

    /** Requests a forecast when there is no fresh one, or when `isForced`. A failure goes to the entry's `error`. */
    loadForecast(farm, { isForced = false } = {}) {
      const locationKey = getLocationKey(farm);
      if (!activeLoads.has(locationKey)) {
        const load = loadEntry(farm.id, locationKey, isForced).finally(() => activeLoads.delete(locationKey));
        activeLoads.set(locationKey, load);
      }
      return activeLoads.get(locationKey);
    },
  };
}
