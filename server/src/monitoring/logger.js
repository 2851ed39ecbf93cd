import pg from 'pg';
import pino from 'pino';
import { BaseError, ConnectionError } from 'sequelize';
import { redactText } from './redactText.js';

/** Query errors quote the values of the query, so their SQLSTATE code stands for the message. */
function canQuoteQueryValues(error) {
  if (error instanceof ConnectionError) return false;
  return error instanceof BaseError || error instanceof pg.DatabaseError;
}

/** Copies named fields only: library errors also carry SQL, parameters, URLs and request bodies. */
function serializeError(error) {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, table, constraint } = error.parent ?? error;
  return {
    type: error.name,
    message: canQuoteQueryValues(error) ? undefined : redactText(error.message),
    code,
    table,
    constraint,
    stack: error.stack?.match(/^ {4}at .*:\d+:\d+\)?$/gm)?.join('\n'),
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

/** Writes JSON lines. Log an error as `logger.error({ err: error }, message)`. */
export function createLogger({ logLevel }, destination = pino.destination({ sync: false })) {
  return pino({ level: logLevel, serializers: { err: serializeError } }, destination);
}
