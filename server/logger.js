import pino from 'pino';

/** Keeps an allowlist of properties: others, such as `detail` of a PostgreSQL error, quote the values of a row. */
export function serializeError(error) {
  const { name, code, message, constraint, stack, cause } = error;
  return { name, code, message, constraint, stack, cause: cause instanceof Error ? serializeError(cause) : undefined };
}

/** Creates the JSON logger. `destination` is a writable stream, and defaults to standard output. */
export function createLogger({ level = 'info', destination } = {}) {
  return pino({ level, serializers: { err: serializeError }, timestamp: pino.stdTimeFunctions.isoTime }, destination);
}
