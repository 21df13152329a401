import { RuleError } from '@zafral/domain/errors.js';
import { createDetail } from '@zafral/domain/imports/details.js';

/** `code` selects the HTTP status, and `detailCode` the text that the app shows. */
export const createFileError = (code, detailCode, message, params) =>
  new RuleError({ code, message, details: [createDetail(detailCode, 'file', message, params)] });

/** Refuses a file that would exhaust the time or the memory of the parser, before it is parsed. */
export const createComplexityError = (subject, maximum, unit) =>
  createFileError(
    'file_too_complex',
    'file_too_complex',
    `${subject} is limited to ${maximum.toLocaleString('en')} ${unit}`,
  );

export const createUnsupportedFileError = (
  detailCode = 'unsupported_file',
  message = 'The file is not GeoJSON, KML, KMZ, GPX, a zipped shapefile, CSV or XLSX',
) => createFileError('unsupported_media_type', detailCode, message);
