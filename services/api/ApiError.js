export const NETWORK_ERROR_CODE = 'network_error';

/** A failed API request. `status` is null, and `code` is NETWORK_ERROR_CODE, when no response arrived. */
export class ApiError extends Error {
  constructor({ status = null, code, message = code, details = [], retryAfterSeconds = null, cause }) {
    super(message, { cause });
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Converts an axios rejection. A response without the API's error body, such as a proxy's, is `unexpected_response`. */
export function toApiError(error) {
  const { response } = error;
  if (!response) return new ApiError({ code: NETWORK_ERROR_CODE, message: error.message, cause: error });

  const { code = 'unexpected_response', message = error.message, details } = response.data?.error ?? {};
  const retryAfterSeconds = Number(response.headers?.['retry-after']) || null;
  return new ApiError({ status: response.status, code, message, details, retryAfterSeconds, cause: error });
}
