/** The `clock` dependency of a real server: `now()` is epoch milliseconds. */
export const systemClock = { now: () => Date.now() };
