const PATHS_BY_ERROR_CODE = { invalid_code: 'code', email_in_use: 'email', email_undeliverable: 'email' };

/** Rethrows `error` with a detail for the input that its code concerns, so that the form shows it there. */
export function assignErrorPath(error) {
  const path = PATHS_BY_ERROR_CODE[error.code];
  if (path) error.details = [{ path, code: error.code }];
  throw error;
}
