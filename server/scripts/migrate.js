import 'dotenv/config';
import { loadConfig } from '../src/config.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { withDatabase } from '../src/database/withDatabase.js';
import { runCommand } from '../src/runCommand.js';

await runCommand(async () => {
  const { databaseUrl } = loadConfig();
  const output = await withDatabase(databaseUrl, () => migrateDatabase(databaseUrl));
  console.log(output.trim());
});
