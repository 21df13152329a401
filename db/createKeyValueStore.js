import { createMutex } from './mutex.js';

/** Values by key, under `namePrefix`. They have their own lock, so typing never waits for a download. */
export function createKeyValueStore(documents, namePrefix) {
  const runExclusively = createMutex();
  const getName = (key) => namePrefix + key;
  let isDestroyed = false;

  const writeValue = (key, value) =>
    runExclusively(async () => {
      if (!isDestroyed) await documents.write(getName(key), value ?? null);
    });

  return {
    get: (key) => runExclusively(() => documents.read(getName(key))),
    set: writeValue,
    remove: (key) => writeValue(key, null),
    flushWrites: () => runExclusively(() => undefined),
    /** Ignores later writes: a form that unmounts after account deletion must not store its draft again. */
    disableWrites: () =>
      runExclusively(() => {
        isDestroyed = true;
      }),
  };
}
