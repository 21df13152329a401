import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import querystring from 'node:querystring';
import { Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { parseWithSchema } from '@zafral/domain/errors.js';
import { MAX_FILE_MEGABYTES } from '@zafral/domain/imports/limits.js';
import { OPTION_SCHEMAS } from '@zafral/domain/imports/options.js';
import { canWrite } from '@zafral/domain/records/permissions.js';
import { Router } from 'express';
import pLimit from 'p-limit';

import { HttpError } from '../http/HttpError.js';
import { createUploadParser } from '../http/parseUpload.js';
import { streamResponse } from '../http/streamResponse.js';
import { requireRecord } from '../records/requireRecord.js';
import { createParser } from './createParser.js';
import { runImport } from './runImport.js';

export const RECORD_TYPES_BY_KIND = { fields: 'field', deliveries: 'delivery' };
const MAX_WAITING_IMPORT_COUNT = 20;

function parseOptionsJson(text) {
  try {
    return JSON.parse(text || '{}');
  } catch (cause) {
    throw new HttpError('malformed_request', [], { message: 'The part "options" is not valid JSON.', cause });
  }
}

function encodeReply(request, response, gzippedReply) {
  response.vary('Accept-Encoding');
  if (!request.acceptsEncodings('gzip')) return Readable.from(gzippedReply).pipe(createGunzip());
  response.set('Content-Encoding', 'gzip');
  return gzippedReply;
}

export function createImportRouter(dependencies) {
  const router = Router();
  // Uploads wait on disk and run one at a time, so memory does not grow with the number of clients.
  const parseUpload = createUploadParser(MAX_FILE_MEGABYTES, { directory: tmpdir() });
  const runExclusively = pLimit(1);
  const parseInWorker = createParser();

  const createGuard =
    (typeName) =>
    async ({ actor, params }, _response, next) => {
      await requireRecord(dependencies.repositories, actor, 'farm', params.id);
      if (!canWrite(actor, typeName, 'create')) throw new HttpError('forbidden');
      if (runExclusively.pendingCount >= MAX_WAITING_IMPORT_COUNT) throw new HttpError('imports_busy');
      next();
    };

  async function importUpload(kind, { actor, params, body, file }, signal) {
    const rowFilePath = `${file.path}.rows`;
    try {
      const options = parseWithSchema(OPTION_SCHEMAS[kind], parseOptionsJson(body.options));
      // React Native percent-encodes the name of an uploaded file.
      const fileName = querystring.unescape(file.originalname);
      return await runExclusively(async () => {
        const parsedFile = await parseInWorker({ kind, filePath: file.path, rowFilePath, fileName, options }, signal);
        return runImport(dependencies, { kind, actor, farmId: params.id, rowFilePath, options, signal }, parsedFile);
      });
    } finally {
      await Promise.all([file.path, rowFilePath].map((filePath) => rm(filePath, { force: true })));
    }
  }

  for (const [kind, typeName] of Object.entries(RECORD_TYPES_BY_KIND)) {
    router.post(`/farms/:id/imports/${kind}`, createGuard(typeName), parseUpload, async (request, response) => {
      await streamResponse(response.type('json'), async (signal) =>
        encodeReply(request, response, await importUpload(kind, request, signal)),
      );
    });
  }
  return router;
}
