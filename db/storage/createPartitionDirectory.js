const BUCKET_NAMES = [...'0123456789abcdef'];

const getBucketName = (ownerId) => (BUCKET_NAMES.includes(ownerId[0]) ? ownerId[0] : BUCKET_NAMES[0]);

/**
 * Lists the partitions of one history type by owner. A partition key is `<ownerId>/<suffix>`; the directory is stored in
 * 16 buckets of `{[ownerId]: suffixes}`, read on demand.
 */
export function createPartitionDirectory(documents, name) {
  const buckets = new Map();
  const getDocumentName = (bucketName) => `${name}/${bucketName}`;

  async function loadBuckets(bucketNames) {
    const missingNames = [...new Set(bucketNames)].filter((bucketName) => !buckets.has(bucketName));
    const storedBuckets = await documents.readMany(missingNames.map(getDocumentName));
    missingNames.forEach((bucketName, index) => buckets.set(bucketName, new Map(storedBuckets[index])));
  }

  /** Resolves to the partition keys of `ownerIds`, or of every owner when it is null. */
  async function listKeys(ownerIds) {
    await loadBuckets(ownerIds ? ownerIds.map(getBucketName) : BUCKET_NAMES);
    const listedOwnerIds = ownerIds ?? [...buckets.values()].flatMap((bucket) => [...bucket.keys()]);
    return listedOwnerIds.flatMap((ownerId) =>
      (buckets.get(getBucketName(ownerId)).get(ownerId) ?? []).map((suffix) => `${ownerId}/${suffix}`),
    );
  }

  /** Adds partition keys, and resolves to the documents that persist the new ones. */
  async function addKeys(keys) {
    await loadBuckets(keys.map(getBucketName));
    const changedNames = new Set();
    for (const key of keys) {
      const ownerId = key.slice(0, key.indexOf('/'));
      const suffix = key.slice(ownerId.length + 1);
      const bucket = buckets.get(getBucketName(ownerId));
      const suffixes = bucket.get(ownerId) ?? [];
      if (suffixes.includes(suffix)) continue;
      bucket.set(ownerId, [...suffixes, suffix]);
      changedNames.add(getBucketName(ownerId));
    }
    return [...changedNames].map((bucketName) => [getDocumentName(bucketName), [...buckets.get(bucketName)]]);
  }

  return { listKeys, addKeys };
}
