import { createHash, randomBytes } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { getDatabaseUrl, runMaintenanceQuery, withMaintenanceClient } from '../../dev/databases.js';
import { createDatabase } from '../../src/database/connection.js';

const serverDirectory = fileURLToPath(new URL('../..', import.meta.url));

async function hashDirectories(directories) {
  const hash = createHash('sha256');
  for (const directory of directories) {
    const options = { recursive: true, withFileTypes: true };
    const entries = await readdir(join(serverDirectory, directory), options);
    const paths = entries
      .filter((entry) => entry.isFile())
      .map((entry) => join(entry.parentPath, entry.name));
    for (const path of paths.sort()) hash.update(await readFile(path));
  }
  return hash.digest('hex');
}

/** Builds the template, unless one that was built from `sourceHash` exists. */
async function prepareTemplate(client, { templateName, sourceHash, populate }) {
  const { rowCount } = await client.query(
    "SELECT FROM pg_database WHERE datname = $1 AND shobj_description(oid, 'pg_database') = $2",
    [templateName, sourceHash],
  );
  if (rowCount > 0) return;

  await client.query(`DROP DATABASE IF EXISTS ${templateName} WITH (FORCE)`);
  await client.query(`CREATE DATABASE ${templateName}`);
  await populate(getDatabaseUrl(templateName));
  // Written last, so an interrupted build is repeated.
  await client.query(`COMMENT ON DATABASE ${templateName} IS '${sourceHash}'`);
}

/**
 * Returns a uniquely named copy of the database that `populate(databaseUrl)` fills. The original
 * is kept as a template until a file in `sourceDirectories` changes. `drop` deletes the copy.
 */
export async function copyTemplateDatabase({ name, sourceDirectories, populate }) {
  const templateName = `seat_ledger_template_${name}`;
  const databaseName = `seat_ledger_test_${randomBytes(6).toString('hex')}`;
  const sourceHash = await hashDirectories(sourceDirectories);

  await withMaintenanceClient(async (client) => {
    // Test files run in parallel processes. The lock ends with the connection.
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [templateName]);
    await prepareTemplate(client, { templateName, sourceHash, populate });
    await client.query(`CREATE DATABASE ${databaseName} TEMPLATE ${templateName}`);
  });

  const databaseUrl = getDatabaseUrl(databaseName);
  const database = createDatabase(databaseUrl);

  async function drop() {
    await database.close();
    await runMaintenanceQuery(`DROP DATABASE ${databaseName} WITH (FORCE)`);
  }

  return { database, databaseUrl, drop };
}
