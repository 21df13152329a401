// Parsed rows pass from the worker to the server in a file, so the server holds one chunk at a time.
import { open, writeFile } from 'node:fs/promises';
import { deserialize, serialize } from 'node:v8';

import { splitIntoChunks } from './splitRows.js';

/** Resolves to the size of each chunk, in bytes. */
export async function writeRowFile(filePath, rows) {
  const chunkSizes = [];
  function* serializeChunks() {
    for (const chunk of splitIntoChunks(rows)) {
      const bytes = serialize(chunk);
      chunkSizes.push(bytes.length);
      yield bytes;
    }
  }
  await writeFile(filePath, serializeChunks());
  return chunkSizes;
}

/** Yields the rows of each chunk. */
export async function* readRowFile(filePath, chunkSizes) {
  const file = await open(filePath);
  try {
    for (const size of chunkSizes) yield deserialize((await file.read(Buffer.alloc(size))).buffer);
  } finally {
    await file.close();
  }
}
