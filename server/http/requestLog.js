import { randomUUID } from 'node:crypto';

import pinoHttp from 'pino-http';

import { serializeError } from '../logger.js';

function assignRequestId(_request, response) {
  const requestId = randomUUID();
  response.setHeader('X-Request-Id', requestId);
  return requestId;
}

/** Logs one line per request. Headers, query strings and bodies are left out: they hold tokens and positions. */
export function createRequestLog(logger) {
  return pinoHttp({
    logger,
    genReqId: assignRequestId,
    wrapSerializers: false,
    serializers: {
      req: ({ id, method, originalUrl }) => ({ id, method, path: originalUrl.split('?', 1)[0] }),
      res: ({ statusCode, locals }) => ({ status: statusCode, errorCode: locals.errorCode }),
      err: serializeError,
    },
    customLogLevel: (_request, response) => (response.statusCode >= 500 || response.err ? 'error' : 'info'),
  });
}
