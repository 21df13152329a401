const MAX_BATCH_KEY_COUNT = 500;
const MAX_VALUE_LENGTH = 1_000_000;

function checkBatchSize(keyCount) {
  if (keyCount > MAX_BATCH_KEY_COUNT) throw new Error(`Batch of ${keyCount} keys exceeds ${MAX_BATCH_KEY_COUNT}`);
}

function checkValue(key, value) {
  if (typeof value !== 'string') throw new TypeError(`Value of "${key}" is not a string`);
  if (value.length > MAX_VALUE_LENGTH) throw new Error(`Value of "${key}" exceeds ${MAX_VALUE_LENGTH} characters`);
}

/** In-memory AsyncStorage 3. It rejects the batch and value sizes that are unsafe on a phone; `setMany` is atomic. */
export function createMemoryStorage(initialEntries = {}) {
  const values = new Map(Object.entries(initialEntries));

  const storage = {
    async getMany(keys) {
      checkBatchSize(keys.length);
      return Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null]));
    },
    async setMany(valuesByKey) {
      const entries = Object.entries(valuesByKey);
      checkBatchSize(entries.length);
      for (const [key, value] of entries) checkValue(key, value);
      for (const [key, value] of entries) values.set(key, value);
    },
    async removeMany(keys) {
      checkBatchSize(keys.length);
      for (const key of keys) values.delete(key);
    },
    getItem: async (key) => (await storage.getMany([key]))[key],
    setItem: (key, value) => storage.setMany({ [key]: value }),
    removeItem: (key) => storage.removeMany([key]),
    getAllKeys: async () => [...values.keys()],
    clear: async () => values.clear(),
  };
  return storage;
}
