import { finished } from 'node:stream/promises';

import { BYTES_PER_MEGABYTE, MAX_UNZIPPED_MEGABYTES } from '@zafral/domain/imports/limits.js';
import yauzl from 'yauzl';

import { createFileError } from './errors.js';

const METADATA_PATH = /(^|\/)(__MACOSX\/|\._)/;

/** Fills one buffer: collecting the chunks first would take twice the memory. */
async function readStream(stream, byteCount) {
  const bytes = Buffer.alloc(byteCount);
  let offset = 0;
  for await (const chunk of stream) offset += chunk.copy(bytes, offset);
  return bytes;
}

/**
 * Lists the members of an archive as `{path, isMetadata, readBytes, verifySize}`. The limit is checked on the declared sizes, and
 * yauzl fails a stream that inflates past its declared size.
 */
export async function listZipMembers(bytes) {
  const archive = await yauzl.fromBufferPromise(bytes, { lazyEntries: true });
  const members = [];
  let byteCount = 0;
  for await (const entry of archive.eachEntry()) {
    byteCount += entry.uncompressedSize;
    if (byteCount > MAX_UNZIPPED_MEGABYTES * BYTES_PER_MEGABYTE) {
      const message = `The file is limited to ${MAX_UNZIPPED_MEGABYTES} MB unzipped`;
      throw createFileError('payload_too_large', 'unzipped_too_large', message, { maximum: MAX_UNZIPPED_MEGABYTES });
    }
    members.push({
      path: entry.fileName,
      isMetadata: METADATA_PATH.test(entry.fileName),
      readBytes: async () => readStream(await archive.openReadStreamPromise(entry), entry.uncompressedSize),
      verifySize: async () => finished((await archive.openReadStreamPromise(entry)).resume()),
    });
  }
  return members;
}
