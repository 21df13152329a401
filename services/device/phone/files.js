import { Directory, File, Paths } from 'expo-file-system';

const ROOT_DIRECTORY_NAME = 'files';

// Resolved on each use: iOS moves the document directory when the app is updated.
const getFile = (key) => new File(Paths.document, ROOT_DIRECTORY_NAME, key);
const getDirectory = (path) => new Directory(Paths.document, ROOT_DIRECTORY_NAME, path);

function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

export const files = {
  async save(key, bytes) {
    const file = getFile(key);
    file.create({ intermediates: true, overwrite: true });
    try {
      file.write(bytes);
    } catch (error) {
      deleteIfExists(file);
      throw error;
    }
  },

  async move(key, targetKey) {
    getDirectory(targetKey.slice(0, targetKey.lastIndexOf('/'))).create({ intermediates: true, idempotent: true });
    deleteIfExists(getFile(targetKey));
    getFile(key).move(getFile(targetKey));
  },

  async getUri(key) {
    const file = getFile(key);
    return file.exists ? file.uri : null;
  },

  /** A file URI holds no resource. */
  releaseUri() {},

  async getUploadPart(key) {
    const file = getFile(key);
    return file.exists ? { uri: file.uri, name: file.name, type: 'image/jpeg' } : null;
  },

  async list(path) {
    const directory = getDirectory(path);
    if (!directory.exists) return [];
    return directory
      .list()
      .map((file) => ({ key: `${path}/${file.name}`, byteCount: file.size, savedAt: file.modificationTime }));
  },

  remove: async (key) => deleteIfExists(getFile(key)),
  removeDirectory: async (path) => deleteIfExists(getDirectory(path)),
};
