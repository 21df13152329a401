import pg from 'pg';

// Connection exception, insufficient resources, operator intervention, deadlock, and a standby after a failover.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|53|57|40P01|25006)/;
const SOCKET_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);
// `pg` gives these errors no code.
const DRIVER_MESSAGE_PATTERN = /^(Connection terminated|timeout exceeded when|Query read timeout)|is not queryable$/;

/** Whether `error` means that the database cannot serve requests now, so the same request can succeed later. */
export function isDatabaseUnavailable(error) {
  if (error instanceof pg.DatabaseError) return TRANSIENT_SQLSTATE_PATTERN.test(error.code);
  return (
    error.syscall === 'connect' || SOCKET_ERROR_CODES.has(error.code) || DRIVER_MESSAGE_PATTERN.test(error.message)
  );
}

/** Whether PostgreSQL refused a value itself (SQLSTATE class 22), as it does a NUL character or a numeric overflow. */
export const isDataException = (error) => error instanceof pg.DatabaseError && error.code.startsWith('22');
