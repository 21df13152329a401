const cleanups = [];

export const addCleanup = (cleanup) => cleanups.push(cleanup);

/** Runs the current test's cleanups in reverse order, so screens unmount before their store closes. */
export async function runCleanups() {
  while (cleanups.length > 0) await cleanups.pop()();
}
