import { createMutex } from './mutex.js';

/** Form drafts by key. They have their own lock, so typing never waits for a download. */
export function createDraftStore(documents) {
  const runExclusively = createMutex();
  const getName = (key) => `draft/${key}`;
  let isDestroyed = false;

  const writeDraft = (key, draft) =>
    runExclusively(async () => {
      if (!isDestroyed) await documents.write(getName(key), draft ?? null);
    });

  return {
    get: (key) => runExclusively(() => documents.read(getName(key))),
    set: writeDraft,
    remove: (key) => writeDraft(key, null),
    flushWrites: () => runExclusively(() => undefined),
    /** Ignores later writes: a form that unmounts after account deletion must not store its draft again. */
    disableWrites: () =>
      runExclusively(() => {
        isDestroyed = true;
      }),
  };
}
