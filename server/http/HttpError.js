/** Every error that the HTTP layer raises, by code. Errors of schemas and farm rules are the domain's `RuleError`. */
export const ERROR_CATALOGUE = {
  malformed_request: { status: 400, message: 'The request is malformed.' },
  file_unreadable: { status: 400, message: 'The file is damaged or incomplete.' },
  invalid_cursor: { status: 400, message: 'The cursor was not issued by this server.' },

  unauthorized: { status: 401, message: 'A valid bearer token is required.' },
  invalid_credentials: { status: 401, message: 'The email or the password is wrong.' },
  invalid_code: { status: 401, message: 'The code is wrong, expired, already used, or void after 5 wrong tries.' },

  forbidden: { status: 403, message: 'The role of this member does not allow the operation.' },
  email_not_verified: { status: 403, message: 'The email address of the owner must be verified first.' },

  not_found: { status: 404, message: 'The resource does not exist.' },

  email_in_use: { status: 409, message: 'The email is already in use.' },
  id_in_use: { status: 409, message: 'The id is already in use.' },

  payload_too_large: { status: 413, message: 'The request body exceeds the byte limit.' },
  unsupported_media_type: { status: 415, message: 'The content type or encoding of the body is not supported.' },

  invalid_value: { status: 422, message: 'A value cannot be stored: it is out of range or has an invalid character.' },
  email_already_verified: { status: 422, message: 'A verified email address cannot be changed.' },
  email_undeliverable: { status: 422, message: 'The mail server refused the recipient address.' },

  rate_limited: { status: 429, message: 'A rate limit is exceeded.' },

  internal_error: { status: 500, message: 'The server failed to handle the request.' },

  service_unavailable: { status: 503, message: 'The database is unavailable.', retryAfterSeconds: 5 },
  media_unavailable: { status: 503, message: 'The media directory cannot be written.', retryAfterSeconds: 60 },
  imports_busy: { status: 503, message: 'Too many imports are waiting.', retryAfterSeconds: 30 },
  weather_unavailable: { status: 503, message: 'Forecast unavailable.', retryAfterSeconds: 60 },
  mail_unavailable: { status: 503, message: 'The mail server is unavailable.', retryAfterSeconds: 60 },
};

export class HttpError extends Error {
  /**
   * @param {string} code A key of `ERROR_CATALOGUE`.
   * @param {{path: string, code: string, message: string}[]} [details]
   * @param {{message?: string, retryAfterSeconds?: number, cause?: Error}} [options] Overrides of the catalogue entry.
   */
  constructor(code, details = [], options = {}) {
    if (!Object.hasOwn(ERROR_CATALOGUE, code)) throw new TypeError(`Error code "${code}" is not in ERROR_CATALOGUE.`);
    const { status, message, retryAfterSeconds, cause } = { ...ERROR_CATALOGUE[code], ...options };
    super(message, { cause });
    this.name = 'HttpError';
    this.code = code;
    this.status = status;
    this.details = details;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Builds the catalogue error `code` with one detail, which lets a form show it beside the input at `path`. */
export function createPropertyError(code, path, options) {
  return new HttpError(code, [{ path, code, message: ERROR_CATALOGUE[code].message }], options);
}
