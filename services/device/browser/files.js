import { createStore, delMany, get, getMany, keys, setMany } from 'idb-keyval';

// Metadata has its own entry, so that listing a directory loads no image bytes.
const getBytesKey = (key) => `bytes:${key}`;
const getMetadataKey = (key) => `metadata:${key}`;

export function createFiles() {
  const store = createStore('zafral-files', 'files');

  async function readFile(key) {
    const bytes = await get(getBytesKey(key), store);
    return bytes ? new File([bytes], key.split('/').at(-1), { type: 'image/jpeg' }) : null;
  }

  async function listFiles(directory) {
    const prefix = getMetadataKey(`${directory}/`);
    const metadataKeys = (await keys(store)).filter((key) => key.startsWith(prefix));
    return (await getMany(metadataKeys, store)).filter(Boolean);
  }

  function removeFiles(fileKeys) {
    const entryKeys = fileKeys.flatMap((key) => [getBytesKey(key), getMetadataKey(key)]);
    return delMany(entryKeys, store);
  }

  function saveFile(key, bytes) {
    const metadata = { key, byteCount: bytes.byteLength, savedAt: Date.now() };
    const entries = { [getBytesKey(key)]: bytes, [getMetadataKey(key)]: metadata };
    return setMany(Object.entries(entries), store);
  }

  return {
    save: saveFile,
    async move(key, targetKey) {
      const bytes = await get(getBytesKey(key), store);
      await removeFiles([key]);
      await saveFile(targetKey, bytes);
    },
    async getUri(key) {
      const file = await readFile(key);
      return file && URL.createObjectURL(file);
    },
    releaseUri: (uri) => URL.revokeObjectURL(uri),
    getUploadPart: readFile,
    list: listFiles,
    remove: (key) => removeFiles([key]),
    removeDirectory: async (directory) => removeFiles((await listFiles(directory)).map(({ key }) => key)),
  };
}
