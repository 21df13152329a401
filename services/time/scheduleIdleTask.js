// Safari has no idle callbacks. This is after a screen's transition.
const FALLBACK_DELAY_MS = 300;

/** Calls `runTask` once rendering leaves the thread idle. Returns the function that cancels the call. */
export function scheduleIdleTask(runTask) {
  if (!globalThis.requestIdleCallback) {
    const timer = setTimeout(runTask, FALLBACK_DELAY_MS);
    return () => clearTimeout(timer);
  }
  const handle = requestIdleCallback(runTask);
  return () => cancelIdleCallback(handle);
}
