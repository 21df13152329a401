import express from 'express';

import { HttpError } from './HttpError.js';

const MAX_JSON_MEGABYTES = 10;
export const MAX_JSON_BYTES = MAX_JSON_MEGABYTES * 1024 * 1024;

// The parser counts bytes after decompression and stops inflating at the limit.
const parseJson = express.json({ limit: MAX_JSON_BYTES });

const hasBody = ({ headers }) => headers['transfer-encoding'] !== undefined || Number(headers['content-length']) > 0;

const createMalformedBodyError = () =>
  new HttpError('malformed_request', [], { message: 'The body is not a well-formed JSON object.' });

// The parser's own errors quote the body, so they are neither returned nor logged.
function translateParserError({ status }) {
  if (status === 413) {
    const message = `A JSON body is limited to ${MAX_JSON_MEGABYTES} MB after decompression.`;
    return new HttpError('payload_too_large', [], { message });
  }
  if (status === 415) return new HttpError('unsupported_media_type');
  return createMalformedBodyError();
}

/** Sets `request.body` to the parsed JSON body, or to `{}` when there is none. Any other content type gets 415. */
export function parseJsonBody(request, response, next) {
  if (hasBody(request) && !request.is('json')) {
    throw new HttpError('unsupported_media_type', [], { message: 'Content-Type must be application/json.' });
  }
  parseJson(request, response, (error) => {
    request.body ??= {};
    if (error) return next(translateParserError(error));
    return Array.isArray(request.body) ? next(createMalformedBodyError()) : next();
  });
}
