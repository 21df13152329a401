import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage.js';

/** In-memory storage that counts characters read and written, and fails every write after `failWritesAfter(count)`. */
export function createFaultyStorage(storage = createMemoryStorage()) {
  const usage = { readLength: 0, writtenLength: 0 };
  let remainingWriteCount = Infinity;
  const sumLengths = (valuesByKey) => Object.values(valuesByKey).reduce((sum, value) => sum + (value?.length ?? 0), 0);

  function consumeWrite() {
    if (remainingWriteCount === 0) throw new Error('database or disk is full');
    remainingWriteCount -= 1;
  }

  return {
    ...storage,
    async getMany(keys) {
      const valuesByKey = await storage.getMany(keys);
      usage.readLength += sumLengths(valuesByKey);
      return valuesByKey;
    },
    async setMany(valuesByKey) {
      consumeWrite();
      usage.writtenLength += sumLengths(valuesByKey);
      await storage.setMany(valuesByKey);
    },
    async removeMany(keys) {
      consumeWrite();
      await storage.removeMany(keys);
    },
    failWritesAfter(writeCount) {
      remainingWriteCount = writeCount;
    },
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
