import { getOrCreate } from '@zafral/domain/collections.js';
import { toArray } from '../toArray.js';

const SEGMENT_HASH_COUNT = 1000;

/** FNV-1a, truncated to 30 bits so that every JavaScript engine stores it as a small integer. */
function hashId(id) {
  let hash = 0x811c9dc5;
  for (let index = 0; index < id.length; index += 1) hash = Math.imul(hash ^ id.charCodeAt(index), 0x01000193);
  return hash >>> 2;
}

/**
 * Reads the append-only index from record id to partition key of one history type. It holds hashes, and keeps the
 * entries of deleted and moved records, so a lookup returns candidates: a false one costs one partition read.
 */
export async function openLocator(documents, name) {
  const getSegmentName = (index) => `${name}/${index}`;
  const keysByHash = new Map();
  let segmentCount = (await documents.read(name))?.segmentCount ?? 0;
  let lastSegment = new Map();
  let lastSegmentHashCount = 0;
  let hasUnwrittenEntries = false;

  function indexHash(hash, key) {
    const keys = keysByHash.get(hash);
    if (keys !== undefined && toArray(keys).includes(key)) return false;
    keysByHash.set(hash, keys === undefined ? key : [...toArray(keys), key]);
    return true;
  }

  const segmentNames = Array.from({ length: segmentCount }, (_, index) => getSegmentName(index));
  for (const segment of await documents.readMany(segmentNames)) {
    lastSegment = new Map(segment);
    lastSegmentHashCount = 0;
    for (const [key, hashes] of lastSegment) {
      lastSegmentHashCount += hashes.length;
      for (const hash of hashes) indexHash(hash, key);
    }
  }

  return {
    findKeys: (id) => toArray(keysByHash.get(hashId(id)) ?? []),

    addEntry(id, key) {
      const hash = hashId(id);
      if (!indexHash(hash, key)) return;
      if (!hasUnwrittenEntries && (segmentCount === 0 || lastSegmentHashCount >= SEGMENT_HASH_COUNT)) {
        segmentCount += 1;
        lastSegment = new Map();
        lastSegmentHashCount = 0;
      }
      getOrCreate(lastSegment, key, () => []).push(hash);
      lastSegmentHashCount += 1;
      hasUnwrittenEntries = true;
    },

    /** Returns the documents that persist the entries added since the previous call. */
    takeDocuments() {
      if (!hasUnwrittenEntries) return [];
      hasUnwrittenEntries = false;
      return [
        [getSegmentName(segmentCount - 1), [...lastSegment]],
        [name, { segmentCount }],
      ];
    },
  };
}
