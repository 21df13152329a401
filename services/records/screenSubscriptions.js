// A screen that is covered, or in another tab, stays mounted. It takes no updates until it has the focus again, so a
// save or a sync renders one screen however deep the stack is.
import { NavigationContext } from '@react-navigation/native';
import { useContext, useMemo, useSyncExternalStore } from 'react';

/** `navigation` is undefined above the navigators, where updates always apply. */
const isFocused = (navigation) => navigation?.isFocused() ?? true;

/** Like `subscribe(listener)`, but while the screen of `navigation` is not focused, the latest call waits for it. */
export function subscribeWhileFocused(navigation, subscribe, listener) {
  let pendingArguments = null;

  function flushCall() {
    if (!pendingArguments || !isFocused(navigation)) return;
    const listenerArguments = pendingArguments;
    pendingArguments = null;
    listener(...listenerArguments);
  }

  const unsubscribeFromFocus = navigation?.addListener('focus', flushCall);
  const unsubscribe = subscribe((...listenerArguments) => {
    pendingArguments = listenerArguments;
    flushCall();
  });
  return () => {
    unsubscribeFromFocus?.();
    unsubscribe();
  };
}

function createScreenSource({ navigation, store, selectValue, isEqual }) {
  let snapshot = null;
  return {
    subscribe: (listener) => subscribeWhileFocused(navigation, store.subscribe, listener),
    getSnapshot() {
      if (snapshot && !isFocused(navigation)) return snapshot.value;
      const selectedValue = selectValue(store.getState());
      if (snapshot && selectedValue === snapshot.selectedValue) return snapshot.value;
      const isUnchanged = snapshot && isEqual(snapshot.value, selectedValue);
      snapshot = { selectedValue, value: isUnchanged ? snapshot.value : selectedValue };
      return snapshot.value;
    },
  };
}

/** zustand's `useStore`, holding its value while the screen is not focused. `selectValue` must be memoised. */
export function useFocusedStore(store, selectValue, isEqual = Object.is) {
  const navigation = useContext(NavigationContext);
  const { subscribe, getSnapshot } = useMemo(
    () => createScreenSource({ navigation, store, selectValue, isEqual }),
    [navigation, store, selectValue, isEqual],
  );
  return useSyncExternalStore(subscribe, getSnapshot);
}
