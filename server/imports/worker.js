// The entry point of the process that `createParser` forks. It parses one file for each message.
import { readFile } from 'node:fs/promises';
import { Worker } from 'node:worker_threads';

import { RuleError } from '@zafral/domain/errors.js';
import { BYTES_PER_MEGABYTE } from '@zafral/domain/imports/limits.js';

import { parseFile } from './parseFile.js';
import { writeRowFile } from './rowFile.js';

const maxResidentBytes = Number(process.argv[2]) * BYTES_PER_MEGABYTE;
new Worker(new URL('./memoryWatchdog.js', import.meta.url), { workerData: { maxResidentBytes } }).unref();

async function handleRequest({ filePath, rowFilePath, ...request }) {
  try {
    const { rows, ...summary } = await parseFile({ ...request, bytes: await readFile(filePath) });
    return { parsedFile: { ...summary, chunkSizes: await writeRowFile(rowFilePath, rows) } };
  } catch (error) {
    return error instanceof RuleError ? { refusal: error.toJSON() } : { failure: error.stack };
  }
}

process.on('message', async (request) => {
  const outcome = await handleRequest(request);
  process.send({ ...outcome, residentMegabytes: process.memoryUsage.rss() / BYTES_PER_MEGABYTE });
});
