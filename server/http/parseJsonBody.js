import { createRuleError } from '@zafral/domain/errors.js';
import express from 'express';
import onHeaders from 'on-headers';
import pLimit from 'p-limit';

import { countJsonValues } from '../countJsonValues.js';
import { HttpError } from './HttpError.js';

const MAX_JSON_MEGABYTES = 10;
export const MAX_JSON_BYTES = MAX_JSON_MEGABYTES * 1024 * 1024;
// 10 MB of boundaries with six decimals are 1.4 million values.
const MAX_VALUE_COUNT = 2_000_000;
const LARGE_BODY = { length: 2_000_000, valueCount: 100_000, maxWaitingCount: 20 };

// The reader counts bytes after decompression and stops inflating at the limit.
const readText = express.text({
  type: 'json',
  limit: MAX_JSON_BYTES,
  verify(_request, _response, _bytes, charset) {
    if (!charset.startsWith('utf-')) throw new HttpError('unsupported_media_type');
  },
});
// Large bodies are handled one at a time, so the heap does not grow with the number of clients.
const runExclusively = pLimit(1);

const hasBody = ({ headers }) => headers['transfer-encoding'] !== undefined || Number(headers['content-length']) > 0;

const createMalformedBodyError = () =>
  new HttpError('malformed_request', [], { message: 'The body is not a well-formed JSON object.' });

// The errors of the reader and of `JSON.parse` quote the body, so they are neither returned nor logged.
function translateReadError({ status }) {
  if (status === 413) {
    const message = `A JSON body is limited to ${MAX_JSON_MEGABYTES} MB after decompression.`;
    return new HttpError('payload_too_large', [], { message });
  }
  if (status === 415) return new HttpError('unsupported_media_type');
  return createMalformedBodyError();
}

const readBody = (request, response) =>
  new Promise((resolve, reject) => {
    readText(request, response, (error) => (error ? reject(translateReadError(error)) : resolve(request.body || '{}')));
  });

function parseObject(text) {
  if (!/^\s*{/.test(text)) throw createMalformedBodyError();
  try {
    return JSON.parse(text);
  } catch {
    throw createMalformedBodyError();
  }
}

/** Resolves once no other large body is being handled. The next one waits until `response` starts or closes. */
function waitForExclusiveAccess(response) {
  if (runExclusively.pendingCount >= LARGE_BODY.maxWaitingCount) {
    throw new HttpError('service_unavailable', [], { message: 'Too many large requests are waiting.' });
  }
  const released = new Promise((resolve) => {
    onHeaders(response, resolve);
    response.once('close', resolve);
    if (response.closed) resolve();
  });
  return new Promise((resolve) => {
    runExclusively(() => {
      resolve();
      return released;
    });
  });
}

/** Sets `request.body` to the parsed JSON body, or to `{}` when there is none. Any other content type gets 415. */
export async function parseJsonBody(request, response, next) {
  if (hasBody(request) && !request.is('json')) {
    throw new HttpError('unsupported_media_type', [], { message: 'Content-Type must be application/json.' });
  }
  const text = await readBody(request, response);
  const valueCount = countJsonValues(text);
  if (valueCount > MAX_VALUE_COUNT) {
    const message = `A JSON body is limited to ${MAX_VALUE_COUNT} values`;
    throw createRuleError('too_many', '', message, { maximum: MAX_VALUE_COUNT });
  }
  if (text.length > LARGE_BODY.length || valueCount > LARGE_BODY.valueCount) {
    await waitForExclusiveAccess(response);
    if (response.closed) return;
  }
  request.body = parseObject(text);
  next();
}
