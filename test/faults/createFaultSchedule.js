/** By fault, the minimum mean number of confirmed mutations between two injections. */
const FAULT_INTERVALS = {
  'server killed before a commit': 5000,
  'server killed after a commit': 5000,
  'server killed before a photo commit': 5000,
  'database cut before a write': 600,
  'database cut before a commit': 600,
  'database cut after a commit': 600,
  'database cut before a photo commit': 1000,
  'database cut after a photo commit': 1000,
  'all database connections cut': 1000,
  'media write failed': 600,
  'request dropped': 300,
  'reply dropped': 100,
  'request sent twice at once': 200,
  'earlier request repeated': 200,
  'earlier reply repeated': 100,
  'device killed during a save': 150,
  'device killed during a sync': 150,
  'device storage failed during a save': 100,
  'device storage failed during a sync': 150,
  'device clock moved by days': 100,
};

/**
 * Paces faults by the number of mutations, not by time. A fault stays due until it has really happened, so every run
 * has every kind however the processes are scheduled.
 */
export function createFaultSchedule({ getMutationCount, random }) {
  const faultCounts = Object.fromEntries(Object.keys(FAULT_INTERVALS).map((name) => [name, 0]));
  const activeNames = new Set();
  const isDue = (name) => !activeNames.has(name) && faultCounts[name] <= getMutationCount() / FAULT_INTERVALS[name];

  return {
    faultCounts,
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
