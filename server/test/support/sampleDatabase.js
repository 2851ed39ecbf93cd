import { importSampleRelease } from '../../dev/sample/importSampleRelease.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import { withDatabase } from '../../src/database/withDatabase.js';
import { copyTemplateDatabase } from './templates.js';

/** Returns `{ database, databaseUrl, drop }` for a new database that holds the sample release. */
export function createSampleDatabase() {
  return copyTemplateDatabase({
    name: 'sample',
    sourceDirectories: ['migrations', 'src/releases', 'dev/sample'],
    async populate(databaseUrl) {
      await migrateDatabase(databaseUrl);
      await withDatabase(databaseUrl, importSampleRelease);
    },
  });
}
