import pg from 'pg';
import { ConnectionError, DatabaseError } from 'sequelize';

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;

/** True if `error` means that PostgreSQL is down, restarting or overloaded. */
export function isDatabaseUnavailableError(error) {
  if (error instanceof ConnectionError) return true;
  if (!(error instanceof DatabaseError)) return false;
  // An error that PostgreSQL did not send comes from the socket.
  const isServerError = error.parent instanceof pg.DatabaseError;
  return !isServerError || UNAVAILABLE_SQLSTATE_PATTERN.test(error.parent.code);
}

/** The one-line error of a command that cannot connect. It omits the password. */
export function createConnectionError(databaseUrl, cause) {
  const { host, pathname } = new URL(databaseUrl);
  return new Error(
    `Cannot connect to PostgreSQL at ${host}${pathname} (${cause.message || cause.code}). ` +
      'Start PostgreSQL, or set DATABASE_URL in the environment or in server/.env.',
    { cause },
  );
}

/** Rejects with a one-line error unless `database` accepts a connection. */
export async function checkConnection(database, databaseUrl) {
  try {
    await database.authenticate();
  } catch (error) {
    throw createConnectionError(databaseUrl, error.parent ?? error);
  }
}
