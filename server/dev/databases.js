import 'dotenv/config';
import pg from 'pg';
import { createConnectionError } from '../src/database/availability.js';

const CONNECTION_TIMEOUT_MS = 10_000;

/** The development database. Release, test and benchmark databases are created beside it. */
export const developmentDatabaseUrl =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/seat_ledger';

/** Returns the address of `databaseName` on the PostgreSQL server of the development database. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(developmentDatabaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export function getDatabaseName(databaseUrl) {
  return new URL(databaseUrl).pathname.slice(1);
}

/** Runs `use(client)` on the `postgres` database, as CREATE and DROP DATABASE require. */
export async function withMaintenanceClient(use) {
  const connectionString = getDatabaseUrl('postgres');
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error) => {
    throw createConnectionError(connectionString, error);
  });
  try {
    return await use(client);
  } finally {
    await client.end();
  }
}

export function runMaintenanceQuery(sql, values) {
  return withMaintenanceClient((client) => client.query(sql, values));
}

export async function createDatabaseIfMissing(databaseUrl) {
  const name = getDatabaseName(databaseUrl);
  const existing = await runMaintenanceQuery('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (existing.rowCount === 0) {
    await runMaintenanceQuery(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  }
}
