import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../auth/hooks.js';
import { useSyncEngine } from '../records/hooks.js';
import { subscribeToTicks } from '../time/subscribeToTicks.js';
import { getLocationKey, INITIAL_ENTRY } from './createForecastCache.js';

/** Returns `{forecast, isFetching, error, refreshForecast}`, and keeps the forecast of `farm` fresh while mounted. */
export function useForecast(farm) {
  const { state, loadForecast } = useSession().forecastCache;
  const isOnline = useStore(useSyncEngine().state, (engineState) => engineState.isOnline);
  const entry = useStore(state, (entries) => entries[getLocationKey(farm)] ?? INITIAL_ENTRY);

  useEffect(() => {
    loadForecast(farm);
    return isOnline ? subscribeToTicks(() => loadForecast(farm)) : undefined;
  }, [loadForecast, farm, isOnline]);

  return { ...entry, refreshForecast: () => loadForecast(farm, { isForced: true }) };
}
