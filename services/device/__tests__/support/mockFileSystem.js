// The part of expo-file-system that the phone services use. Like the native module, it throws for a missing entry.
export const bytesByUri = new Map();
export const Paths = { document: 'file:///container-1/Documents', cache: 'file:///container-1/Caches' };

export class File {
  constructor(...segments) {
    this.uri = segments.join('/');
    this.name = this.uri.split('/').at(-1);
  }

  get exists() {
    return bytesByUri.has(this.uri);
  }

  get size() {
    return bytesByUri.get(this.uri).byteLength;
  }

  create() {
    bytesByUri.set(this.uri, new Uint8Array());
  }

  write(bytes) {
    bytesByUri.set(this.uri, bytes);
  }

  move(destination) {
    destination.write(bytesByUri.get(this.uri));
    this.delete();
  }

  async bytes() {
    return bytesByUri.get(this.uri);
  }

  delete() {
    if (!bytesByUri.delete(this.uri)) throw new Error(`"${this.uri}" does not exist`);
  }
}

export class Directory {
  constructor(...segments) {
    this.uri = `${segments.join('/')}/`;
  }

  get exists() {
    return this.list().length > 0;
  }

  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`"${this.uri}" already exists`);
  }

  list() {
    return [...bytesByUri.keys()].filter((uri) => uri.startsWith(this.uri)).map((uri) => new File(uri));
  }

  delete() {
    if (!this.exists) throw new Error(`"${this.uri}" does not exist`);
    this.list().forEach((file) => file.delete());
  }
}

/** Does what an iOS update does to the app's container. */
export function moveDocumentDirectory(documentUri) {
  for (const [uri, bytes] of [...bytesByUri]) {
    bytesByUri.delete(uri);
    bytesByUri.set(uri.replace(Paths.document, documentUri), bytes);
  }
  Paths.document = documentUri;
}
