import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { basename, dirname } from 'node:path';
import { beforeEach, describe, it } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createClaimsFile, createReleaseFiles, PATHS, writeFiles } from './support/release.js';
import { useReleaseDatabase } from './support/releaseDatabase.js';

const SCRIPT_PATH = fileURLToPath(new URL('../../scripts/importRelease.js', import.meta.url));
const UPDATE_FILES = { [PATHS.claims]: createClaimsFile(25) };

const context = useReleaseDatabase();
const { findRows, hashTables, importFiles, importFixture, query } = context;

function runImportCommand(commandArguments, environment) {
  const env = { ...process.env, DATABASE_URL: context.databaseUrl, ...environment };
  return promisify(execFile)(process.execPath, [SCRIPT_PATH, ...commandArguments], { env });
}

/**
 * Starts an import and holds it at its last write, the insert into `releases`, with a lock that
 * still allows reads. All its other changes are then made but not committed.
 */
async function startPausedImport(testContext) {
  const transaction = await context.database.transaction();
  await context.database.query('LOCK releases IN SHARE MODE', { transaction });
  const commandPromise = runImportCommand([await writeFiles(UPDATE_FILES)]);
  const resultPromise = Promise.allSettled([commandPromise]);
  async function resume() {
    if (!transaction.finished) await transaction.commit();
    await resultPromise;
  }
  testContext.after(resume);

  const waitingSql = `
    SELECT 1 FROM pg_locks JOIN pg_database ON pg_database.oid = database
    WHERE datname = current_database() AND relation = 'releases'::regclass AND NOT granted`;
  while ((await query(waitingSql)).length === 0) {
    assert.equal(commandPromise.child.exitCode, null, 'the import exited before its last write');
    await setTimeout(25);
  }
  return { child: commandPromise.child, resume };
}

describe('import-release', () => {
  it('prints the rows and sums of each year', async () => {
    const { stdout } = await runImportCommand([await writeFiles(createReleaseFiles())]);
    assert.match(stdout, /2023-24 +20 +20 +£32,610\.00/);
  });

  it('resolves the directory against the directory in which npm was run', async () => {
    const directory = await writeFiles(createReleaseFiles());
    await runImportCommand([basename(directory)], { INIT_CWD: dirname(directory) });
    assert.equal((await findRows('Release')).length, 1);
  });

  it('changes nothing when npm has consumed --dry-run', async () => {
    await runImportCommand([await writeFiles(createReleaseFiles())], {
      npm_config_dry_run: 'true',
    });
    assert.deepEqual(await findRows('Release'), []);
  });

  it('exits with 1 and one line on bad input', async () => {
    const directory = await writeFiles(createReleaseFiles({ [PATHS.claims]: '<html>' }));
    await assert.rejects(runImportCommand([directory]), {
      code: 1,
      stderr: /^.*individualBusinessCosts_24_25\.csv, line 1: this is an HTML page.*\n$/,
    });
  });
});

describe('an unfinished import', () => {
  let oldHashes;
  beforeEach(async () => {
    await importFixture();
    oldHashes = await hashTables();
  });

  it('lets readers see the whole old release', async (testContext) => {
    await startPausedImport(testContext);
    assert.deepEqual(await hashTables(), oldHashes);
  });

  it('shows the new release once it commits', async (testContext) => {
    const { resume } = await startPausedImport(testContext);
    await resume();
    assert.equal((await findRows('Claim')).length, 25);
  });

  it('makes a second import fail', async (testContext) => {
    await startPausedImport(testContext);
    await assert.rejects(importFiles(UPDATE_FILES), /Another import is running/);
  });

  it('leaves the old release, and no lock, when it is killed', async (testContext) => {
    const { child, resume } = await startPausedImport(testContext);
    child.kill('SIGKILL');
    await once(child, 'exit');
    await resume();
    // This import waits for the killed one's transaction to end, and has nothing to change.
    await importFixture();
    assert.deepEqual(await hashTables(), oldHashes);
  });
});
