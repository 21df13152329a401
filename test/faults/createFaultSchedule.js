/** By fault, the minimum mean number of sessions between two injections. About half of all syncs fail. */
const FAULT_INTERVALS = {
  'server killed before a commit': 100,
  'server killed after a commit': 100,
  'server killed before a photo commit': 100,
  'database cut before a write': 50,
  'database cut before a commit': 40,
  'database cut after a commit': 40,
  'database cut before a photo commit': 50,
  'database cut after a photo commit': 50,
  'all database connections cut': 50,
  'media write failed': 40,
  'request dropped': 40,
  'reply dropped': 12,
  'request sent twice at once': 10,
  'earlier request repeated': 10,
  'earlier reply repeated': 25,
  'device killed during a save': 3,
  'device killed during a sync': 15,
  'device storage failed during a save': 3,
  'device storage failed during a sync': 20,
  'device clock moved by days': 5,
};

/**
 * Paces faults by the number of sessions, not by time. A fault stays due until it has really happened, so every run
 * has every kind however the processes are scheduled.
 */
export function createFaultSchedule(random) {
  const faultCounts = Object.fromEntries(Object.keys(FAULT_INTERVALS).map((name) => [name, 0]));
  const activeNames = new Set();
  let sessionCount = 0;
  let areRepeatsStopped = false;
  const isDue = (name) =>
    !activeNames.has(name) && faultCounts[name] <= (areRepeatsStopped ? 0 : sessionCount / FAULT_INTERVALS[name]);

  return {
    faultCounts,
    countSession() {
      sessionCount += 1;
    },
    /** From now on, only the kinds that have not happened are due. */
    stopRepeats() {
      areRepeatsStopped = true;
    },
    hasInjectedEveryKind: () => Object.values(faultCounts).every((count) => count > 0),

    /**
     * Runs one due injector of `injectorsByName`, or `action` when none is due. An injector receives `countFault`, to
     * call once its fault has happened.
     */
    async runWithFault(injectorsByName, action) {
      const name = random.pickItem(Object.keys(injectorsByName).filter(isDue));
      if (!name) return action();
      activeNames.add(name);
      try {
        return await injectorsByName[name](() => {
          faultCounts[name] += 1;
        });
      } finally {
        activeNames.delete(name);
      }
    },
  };
}
