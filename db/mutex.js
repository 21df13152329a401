/** Returns `runExclusively(task)`, which runs tasks one at a time, in call order, and settles as its task does. */
export function createMutex() {
  let lastTask = Promise.resolve();
  return function runExclusively(task) {
    const result = lastTask.then(() => task());
    lastTask = Promise.allSettled([result]);
    return result;
  };
}
