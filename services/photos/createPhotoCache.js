export const MAX_CACHE_BYTES = 100_000_000;
const MAX_CACHE_FILE_COUNT = 500;
const DOWNLOAD_TIMEOUT_MS = 120_000;

/** Keeps downloaded photos on the device, oldest out first, so that a photo seen once opens offline. */
export function createPhotoCache({ files, httpClient, store, memberId }) {
  const directory = `${memberId}/cache`;
  const getCacheKey = (photoId, size) => `${directory}/${photoId}_${size}.jpg`;
  const getPhotoId = (key) => key.slice(directory.length + 1).split('_')[0];

  async function evictOldest() {
    const entries = (await files.list(directory)).sort((first, second) => second.savedAt - first.savedAt);
    let totalBytes = 0;
    for (const [index, entry] of entries.entries()) {
      totalBytes += entry.byteCount;
      if (totalBytes > MAX_CACHE_BYTES || index >= MAX_CACHE_FILE_COUNT) await files.remove(entry.key);
    }
  }

  async function downloadPhoto(photoId, size, key) {
    const { data } = await httpClient.get(`/photos/${photoId}/file`, {
      params: size === 'thumbnail' ? { size } : {},
      responseType: 'arraybuffer',
      timeout: DOWNLOAD_TIMEOUT_MS,
    });
    await files.save(key, new Uint8Array(data));
    await evictOldest();
    return files.getUri(key);
  }

  /** Like `loadUri`, but resolves to null where that would download. */
  async function findUri({ id, fileKey }, size) {
    const queuedUri = fileKey ? await files.getUri(fileKey) : null;
    return queuedUri ?? (await files.getUri(getCacheKey(id, size))) ?? files.getUri(getCacheKey(id, 'full'));
  }

  return {
    /** Resolves to a URI of `photo` at `size` ('thumbnail' or 'full'), which the caller passes to `files.releaseUri`. */
    loadUri: async (photo, size) =>
      (await findUri(photo, size)) ?? downloadPhoto(photo.id, size, getCacheKey(photo.id, size)),
    findUri,

    /** Moves the file of an uploaded photo from the queue into the cache, so that its author still has it offline. */
    async keepUploadedFile({ id, fileKey }) {
      await files.move(fileKey, getCacheKey(id, 'full'));
      await evictOldest();
    },

    /** Removes the copies of photos that have been deleted, on this device or another. */
    async removeDeletedPhotos() {
      const keys = (await files.list(directory)).map(({ key }) => key);
      if (keys.length === 0) return;
      const photos = await store.queryRecords('photo', { where: { id: keys.map(getPhotoId) } });
      const storedIds = new Set(photos.map(({ id }) => id));
      await Promise.all(keys.filter((key) => !storedIds.has(getPhotoId(key))).map((key) => files.remove(key)));
    },
  };
}
