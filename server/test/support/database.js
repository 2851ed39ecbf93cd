import { migrateDatabase } from '../../src/database/migrate.js';
import { copyTemplateDatabase } from './templates.js';

/** Returns `{ database, databaseUrl, drop }` for a new database that is migrated and empty. */
export function createTestDatabase() {
  return copyTemplateDatabase({
    name: 'empty',
    sourceDirectories: ['migrations'],
    populate: migrateDatabase,
  });
}
