/** A clock that follows the system's until `setTime` or `advanceTime` fixes it at another instant. */
export function createSettableClock() {
  let fixedTime = null;
  const getTime = () => fixedTime ?? Date.now();

  return {
    now: getTime,
    /** `time` is epoch milliseconds or an ISO 8601 string. Null returns to the system's time. */
    setTime(time) {
      fixedTime = time === null ? null : new Date(time).getTime();
    },
    advanceTime(durationMs) {
      fixedTime = getTime() + durationMs;
    },
  };
}
