import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage.js';

/** In-memory storage that counts characters read and written, and fails every write after `failWritesAfter(count)`. */
export function createFaultyStorage(storage = createMemoryStorage()) {
  const usage = { readLength: 0, writtenLength: 0 };
  let remainingWriteCount = Infinity;
  let commitsNextFailure = false;
  let failureCount = 0;
  const sumLengths = (valuesByKey) => Object.values(valuesByKey).reduce((sum, value) => sum + (value?.length ?? 0), 0);

  async function runWrite(write) {
    if (remainingWriteCount > 0) {
      remainingWriteCount -= 1;
      return write();
    }
    failureCount += 1;
    if (commitsNextFailure) await write();
    commitsNextFailure = false;
    throw new Error('database or disk is full');
  }

  return {
    ...storage,
    async getMany(keys) {
      const valuesByKey = await storage.getMany(keys);
      usage.readLength += sumLengths(valuesByKey);
      return valuesByKey;
    },
    async setMany(valuesByKey) {
      await runWrite(() => storage.setMany(valuesByKey));
      usage.writtenLength += sumLengths(valuesByKey);
    },
    removeMany: (keys) => runWrite(() => storage.removeMany(keys)),
    /** With `commitsFirstFailure`, that write is stored although it throws, as when the app dies before it returns. */
    failWritesAfter(writeCount, { commitsFirstFailure = false } = {}) {
      remainingWriteCount = writeCount;
      commitsNextFailure = commitsFirstFailure;
    },
    getFailureCount: () => failureCount,
    allowWrites() {
      remainingWriteCount = Infinity;
    },
    /** Resolves to `{readLength, writtenLength}` of `action`. */
    async measureUsage(action) {
      Object.assign(usage, { readLength: 0, writtenLength: 0 });
      await action();
      return { ...usage };
    },
  };
}
