import { createRuleError } from '@zafral/domain/errors.js';
import { BYTES_PER_MEGABYTE } from '@zafral/domain/imports/limits.js';
import multer from 'multer';

import { HttpError } from './HttpError.js';

const MAX_TEXT_PART_COUNT = 30;

function translateUploadError(error, maxMegabytes) {
  const message = {
    LIMIT_FILE_SIZE: `The file is limited to ${maxMegabytes} MB.`,
    LIMIT_FIELD_VALUE: 'A text part is limited to 1 MB.',
  }[error.code];
  if (message) return new HttpError('payload_too_large', [], { message });
  return new HttpError('malformed_request', [], {
    message: `The body must be multipart with one file, in the part "file": ${error.message}.`,
  });
}

/**
 * Middleware for a multipart body: puts its text parts in `request.body` and the part `file` in `request.file`.
 * With `directory`, the file is written there instead of held in memory, and the route must remove `file.path`.
 */
export function createUploadParser(maxMegabytes, { directory } = {}) {
  const limits = {
    fileSize: maxMegabytes * BYTES_PER_MEGABYTE,
    fieldSize: BYTES_PER_MEGABYTE,
    fields: MAX_TEXT_PART_COUNT,
    files: 1,
  };
  const parseMultipart = multer({ dest: directory, limits, defParamCharset: 'utf8' }).single('file');

  return (request, response, next) => {
    if (!request.is('multipart/form-data')) {
      throw new HttpError('unsupported_media_type', [], { message: 'Content-Type must be multipart/form-data.' });
    }
    parseMultipart(request, response, (error) => {
      if (error) return next(translateUploadError(error, maxMegabytes));
      return request.file ? next() : next(createRuleError('required', 'file', 'The part "file" is required'));
    });
  };
}
