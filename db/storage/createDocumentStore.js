import { splitIntoBatches } from '@zafral/domain/collections.js';

const MAX_BATCH_KEY_COUNT = 500;
// A UTF-16 code unit takes at most 3 bytes of UTF-8, so a part stays under 1 MB.
const MAX_PART_LENGTH = 300_000;
// `setMany` cannot remove a key, so a removal commits as this value and the key is removed afterwards.
const REMOVED_VALUE = '';

export class StorageError extends Error {
  constructor(cause) {
    super(`Device storage failed: ${cause.name}: ${cause.message}`, { cause });
    this.name = 'StorageError';
    this.code = 'storage_failed';
  }
}

/** A document that its writer has already serialised. */
export class SerializedDocument {
  constructor(text) {
    this.text = text;
  }
}

const stringifyDocument = (document) =>
  document instanceof SerializedDocument ? document.text : JSON.stringify(document);

const isHighSurrogate = (codeUnit) => codeUnit >= 0xd800 && codeUnit <= 0xdbff;

function splitText(text) {
  const parts = [];
  for (let start = 0; start < text.length; start += parts.at(-1).length) {
    const end = start + MAX_PART_LENGTH;
    parts.push(text.slice(start, isHighSurrogate(text.charCodeAt(end - 1)) ? end - 1 : end));
  }
  return parts;
}

/**
 * Stores JSON documents of any size under `prefix`. A document is split into parts; the first is stored as
 * `<partCount>:<text>`. Read a document before replacing it, so that its surplus parts are known and removed.
 */
export function createDocumentStore(storage, prefix) {
  const partCounts = new Map();
  const getPartKey = (name, index) => (index === 0 ? prefix + name : `${prefix}${name}#${index}`);
  const getPartKeys = (name, start, end) =>
    Array.from({ length: Math.max(0, end - start) }, (_, index) => getPartKey(name, start + index));

  async function callStorage(methodName, argument) {
    try {
      return await storage[methodName](argument);
    } catch (error) {
      throw new StorageError(error);
    }
  }

  function setPartCount(name, partCount) {
    if (partCount > 1) partCounts.set(name, partCount);
    else partCounts.delete(name);
  }

  async function readValues(keys) {
    const values = [];
    for (const batch of splitIntoBatches(keys, MAX_BATCH_KEY_COUNT)) {
      const valuesByKey = await callStorage('getMany', batch);
      for (const key of batch) values.push(valuesByKey[key]);
    }
    return values;
  }

  async function removeKeys(keys) {
    for (const batch of splitIntoBatches(keys, MAX_BATCH_KEY_COUNT)) await callStorage('removeMany', batch);
  }

  /** Resolves to the documents in the order of `names`, with null for a missing one. */
  async function readMany(names) {
    const firstParts = await readValues(names.map((name) => getPartKey(name, 0)));
    const documents = [];
    for (const [index, firstPart] of firstParts.entries()) {
      if (!firstPart) {
        documents.push(null);
        continue;
      }
      const separatorIndex = firstPart.indexOf(':');
      const partCount = Number(firstPart.slice(0, separatorIndex));
      const otherParts = partCount > 1 ? await readValues(getPartKeys(names[index], 1, partCount)) : [];
      setPartCount(names[index], partCount);
      documents.push(JSON.parse(firstPart.slice(separatorIndex + 1) + otherParts.join('')));
    }
    return documents;
  }

  function serializeDocument([name, document]) {
    const parts = document === null ? [] : splitText(stringifyDocument(document));
    const values = document === null ? [REMOVED_VALUE] : [`${parts.length}:${parts[0]}`, ...parts.slice(1)];
    return {
      name,
      partCount: parts.length,
      entries: values.map((value, index) => [getPartKey(name, index), value]),
      obsoleteKeys: getPartKeys(name, parts.length, partCounts.get(name) ?? 1),
    };
  }

  /**
   * Writes `[name, document]` pairs in order; a null document is a removal. Batches are filled from the end, so the
   * last 500 keys commit atomically, and no document spans two batches.
   */
  async function writeMany(pairs) {
    const documents = pairs.map(serializeDocument);
    const batches = [];
    for (const { entries } of [...documents].reverse()) {
      if (batches.length === 0 || batches[0].length + entries.length > MAX_BATCH_KEY_COUNT) batches.unshift([]);
      batches[0].push(...entries);
    }
    for (const batch of batches) await callStorage('setMany', Object.fromEntries(batch));
    for (const { name, partCount } of documents) setPartCount(name, partCount);
    // The write is committed and obsolete keys are never read, so a failure to reclaim them must not fail the write.
    await Promise.allSettled([removeKeys(documents.flatMap(({ obsoleteKeys }) => obsoleteKeys))]);
  }

  /** Resolves to the number of keys removed. */
  async function removeByPrefix(namePrefix) {
    const keys = (await callStorage('getAllKeys')).filter((key) => key.startsWith(prefix + namePrefix));
    await removeKeys(keys);
    return keys.length;
  }

  return {
    readMany,
    writeMany,
    removeByPrefix,
    read: async (name) => (await readMany([name]))[0],
    write: (name, document) => writeMany([[name, document]]),
  };
}
