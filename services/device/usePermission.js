import { getOrCreate } from '@zafral/domain/collections.js';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

// Every mounted hook of a service learns the answer to a request that any of them made.
const listenersByService = new WeakMap();

const getListeners = (service) => getOrCreate(listenersByService, service, () => new Set());

/**
 * Tracks the permission of `service` (`device.location` or `device.camera`), also after a visit to the system settings.
 * `permission` is null until it is known. A failed query reads as 'denied', with its cause in `error`.
 */
export function usePermission(service) {
  const [permission, setPermission] = useState(null);
  const [error, setError] = useState(null);

  const runQuery = useCallback(
    async (query) => {
      const result = await query().catch((cause) => {
        setError(cause);
        return 'denied';
      });
      getListeners(service).forEach((listener) => listener(result));
      return result;
    },
    [service],
  );

  useEffect(() => {
    getListeners(service).add(setPermission);
    runQuery(service.getPermission);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') runQuery(service.getPermission);
    });
    return () => {
      getListeners(service).delete(setPermission);
      subscription.remove();
    };
  }, [service, runQuery]);

  const requestPermission = useCallback(() => runQuery(service.requestPermission), [service, runQuery]);
  return { permission, requestPermission, error };
}
