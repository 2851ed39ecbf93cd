import { resolve } from 'node:path';
import { loadConfig } from '../src/config.js';
import { getCurrentRelease } from '../src/database/currentRelease.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { withDatabase } from '../src/database/withDatabase.js';
import { importRelease } from '../src/releases/importRelease.js';
import { runCommand } from '../src/runCommand.js';
import { runServer } from '../src/runServer.js';
import { createDevelopmentApp } from './createDevelopmentApp.js';
import {
  createDatabaseIfMissing,
  developmentDatabaseUrl,
  getDatabaseName,
  getDatabaseUrl,
} from './databases.js';
import { createFakeStoreVerifiers } from './fakeStoreVerifier.js';
import { importSampleRelease } from './sample/importSampleRelease.js';

// npm runs a script in its package's directory and sets INIT_CWD to where the command was typed.
const releaseDirectory =
  process.env.RELEASE_DIRECTORY &&
  resolve(process.env.INIT_CWD ?? '.', process.env.RELEASE_DIRECTORY);

async function loadData(database) {
  if (releaseDirectory) {
    console.log(`Importing ${releaseDirectory}`);
    await importRelease(database, releaseDirectory, { onProgress: console.log });
  } else if (!(await getCurrentRelease(database))) {
    console.log('Importing the sample release');
    await importSampleRelease(database);
  }
}

await runCommand(async () => {
  const config = loadConfig({ ...process.env, DATABASE_URL: developmentDatabaseUrl });
  // A separate database, so that invented and real people are never in the same one.
  const databaseUrl = releaseDirectory
    ? getDatabaseUrl(`${getDatabaseName(config.databaseUrl)}_release`)
    : config.databaseUrl;

  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);
  await withDatabase(databaseUrl, loadData);

  await runServer({
    config: { ...config, databaseUrl },
    storeVerifiers: createFakeStoreVerifiers(),
    createApp: createDevelopmentApp,
  });
});
