import { NavigationContext } from '@react-navigation/native';
import { router } from 'expo-router';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** Goes back, or to `fallbackHref` when a reload or a deep link left no history. */
export function goBack(fallbackHref = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}

/** Like `useIsFocused`, but also valid above the navigator (start-up and error screens), where it is true. */
export function useIsScreenFocused() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener) => {
      const unsubscribers = ['focus', 'blur'].map((event) => navigation?.addListener(event, listener));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
