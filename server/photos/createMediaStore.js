import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

const THUMBNAIL_SUFFIX = '.thumbnail.jpg';
const PARTIAL_SUFFIX = '.partial';

async function flushDirectory(directory) {
  // Windows cannot flush a directory, and journals its entries itself.
  if (process.platform === 'win32') return;
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

async function writeAtomically(filePath, bytes) {
  await writeFile(filePath + PARTIAL_SUFFIX, bytes, { flush: true });
  await rename(filePath + PARTIAL_SUFFIX, filePath);
}

/** Photo files under `directory`. A storage key is `<orgId>/<file name>`, or `<orgId>` for all of an organisation's. */
export function createMediaStore(directory) {
  const rootDirectory = path.resolve(directory);

  /** Returns the absolute path of the image, or of its thumbnail when `size` is 'thumbnail'. */
  function getFilePath(storageKey, size) {
    const filePath = path.resolve(rootDirectory, storageKey);
    if (!filePath.startsWith(rootDirectory + path.sep)) {
      throw new RangeError(`storageKey "${storageKey}" is outside the media directory.`);
    }
    return size === 'thumbnail' ? filePath + THUMBNAIL_SUFFIX : filePath;
  }

  return {
    getFilePath,

    /** Resolves once both files would survive a power failure. */
    async savePhoto(storageKey, { image, thumbnail }) {
      const organizationDirectory = path.dirname(getFilePath(storageKey));
      const isNewDirectory = await mkdir(organizationDirectory, { recursive: true });
      await writeAtomically(getFilePath(storageKey), image);
      await writeAtomically(getFilePath(storageKey, 'thumbnail'), thumbnail);
      await flushDirectory(organizationDirectory);
      if (isNewDirectory) await flushDirectory(rootDirectory);
    },

    /** Removes whatever exists of `storageKey`, including the partial files of an interrupted save. */
    async removeMedia(storageKey) {
      const filePaths = [getFilePath(storageKey), getFilePath(storageKey, 'thumbnail')];
      const allPaths = filePaths.flatMap((filePath) => [filePath, filePath + PARTIAL_SUFFIX]);
      await Promise.all(allPaths.map((filePath) => rm(filePath, { recursive: true, force: true })));
    },
  };
}
