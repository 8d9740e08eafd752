import pg from 'pg';

// Connection exception, insufficient resources, operator intervention, connections disallowed.
const UNAVAILABLE_SQL_STATE_PATTERN = /^(08|53|57|55000)/;
const FOREIGN_KEY_VIOLATION = '23503';

const NETWORK_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);

// pg gives these errors neither a class nor a code.
const CONNECTION_MESSAGE_PATTERN =
  /^Connection terminated|^timeout exceeded when trying to connect|^Query read timeout|is not queryable$/;

/** Returns true when `error` means that PostgreSQL did not answer, so a retry can succeed. */
export function isDatabaseUnavailableError(error: NodeJS.ErrnoException): boolean {
  const code = error.code ?? '';
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQL_STATE_PATTERN.test(code);
  return NETWORK_ERROR_CODES.has(code) || CONNECTION_MESSAGE_PATTERN.test(error.message);
}

/** Returns true when a write failed because its user was deleted after authentication. */
export function isDeletedUserError(error: Error): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === FOREIGN_KEY_VIOLATION &&
    error.constraint === `${error.table}_user_id_fkey`
  );
}
