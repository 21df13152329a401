// The entry point of the process that `parseInWorker` forks. It parses one file.
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import { RuleError } from '@zafral/domain/errors.js';

import { parseFile } from './parseFile.js';
import { splitIntoChunks } from './splitIntoChunks.js';

const sendMessage = promisify(process.send.bind(process));

process.once('message', async ({ filePath, ...request }) => {
  try {
    const { rows, ...summary } = await parseFile({ ...request, bytes: await readFile(filePath) });
    for (const chunk of splitIntoChunks(rows)) await sendMessage({ rows: chunk });
    await sendMessage({ summary });
  } catch (error) {
    await sendMessage(error instanceof RuleError ? { refusal: error.toJSON() } : { failure: error.stack });
  }
});
