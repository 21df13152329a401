import { RuleError } from '@zafral/domain/errors.js';

import { isDataException, isDatabaseUnavailable } from '../database/databaseErrors.js';
import { ERROR_CATALOGUE, HttpError } from './HttpError.js';

const RULE_ERROR_STATUS = 422;

function translateError(error) {
  if (error instanceof HttpError) return error;
  if (error instanceof RuleError) {
    const { code, message, details } = error;
    return { status: ERROR_CATALOGUE[code]?.status ?? RULE_ERROR_STATUS, code, message, details };
  }
  // Express and its middleware put a status on their errors, such as an undecodable path or an unsatisfiable range.
  if (error.status === 404) return new HttpError('not_found');
  if (error.status >= 400 && error.status < 500) return new HttpError('malformed_request');
  if (isDatabaseUnavailable(error)) return new HttpError('service_unavailable');
  if (isDataException(error)) return new HttpError('invalid_value');
  return new HttpError('internal_error');
}

/** Writes any error as `{error: {code, message, details}}`, and hands server-side failures to the request log. */
export function handleError(error, _request, response, _next) {
  const { status, code, message, details = [], retryAfterSeconds } = translateError(error);
  response.locals.errorCode = code;
  if (status >= 500) response.err = error;

  if (response.headersSent) {
    // Closing the connection tells the client that the streamed body is incomplete. To an HTTP/1.0 proxy an orderly
    // close is the end of the body, so a TCP connection is reset.
    if (response.socket?.writable && !response.socket.encrypted) response.socket.resetAndDestroy();
    response.destroy();
    return;
  }
  for (const name of ['Content-Disposition', 'Content-Encoding', 'Content-Type', 'ETag']) response.removeHeader(name);
  if (retryAfterSeconds !== undefined) response.set('Retry-After', String(retryAfterSeconds));
  if (code === 'unauthorized') response.set('WWW-Authenticate', 'Bearer');
  response.set('Cache-Control', 'no-store').status(status).json({ error: { code, message, details } });
}
