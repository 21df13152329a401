import { AppState } from 'react-native';

const TICK_INTERVAL_MS = 30_000;

const listeners = new Set();
let stopTicking = null;

function startTicking() {
  const notifyListeners = () => listeners.forEach((listener) => listener());
  const timer = setInterval(notifyListeners, TICK_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', notifyListeners);
  return () => {
    clearInterval(timer);
    appStateSubscription.remove();
  };
}

/** Calls `listener` every TICK_INTERVAL_MS and on foreground. All listeners share one timer, so React batches them. */
export function subscribeToTicks(listener) {
  if (listeners.size === 0) stopTicking = startTicking();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopTicking();
  };
}
