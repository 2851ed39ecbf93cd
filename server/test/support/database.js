import { randomBytes } from 'node:crypto';
import { getDatabaseUrl, runMaintenanceQuery } from '../../dev/databases.js';
import { createDatabase } from '../../src/database/connection.js';
import { migrateDatabase } from '../../src/database/migrate.js';

/** Creates a migrated, empty database with a unique name. `drop` closes and deletes it. */
export async function createTestDatabase() {
  const databaseName = `seat_ledger_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  await runMaintenanceQuery(`CREATE DATABASE ${databaseName}`);
  await migrateDatabase(databaseUrl);
  const database = createDatabase(databaseUrl);

  async function drop() {
    await database.close();
    await runMaintenanceQuery(`DROP DATABASE ${databaseName} WITH (FORCE)`);
  }

  return { database, databaseUrl, drop };
}
