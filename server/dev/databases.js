import 'dotenv/config';
import pg from 'pg';

/** The development database. Release, test and benchmark databases are created beside it. */
export const developmentDatabaseUrl =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/seat_ledger';

/** Returns the address of `databaseName` on the PostgreSQL server of the development database. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(developmentDatabaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `sql` on the `postgres` maintenance database, as CREATE and DROP DATABASE require. */
export async function runMaintenanceQuery(sql, values) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}
