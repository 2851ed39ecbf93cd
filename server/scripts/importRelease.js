import 'dotenv/config';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { loadConfig } from '../src/config.js';
import { withDatabase } from '../src/database/withDatabase.js';
import { importRelease } from '../src/releases/importRelease.js';
import { formatImportSummary } from '../src/releases/summary.js';
import { runCommand } from '../src/runCommand.js';

const USAGE = `Usage: npm --prefix server run import-release -- <release_directory> [options]
  --dry-run       Check the files and print what would change, without changing anything.
  --allow-shrink  Accept a file with far fewer rows than the one that it replaces.
  --reload        Load unchanged files too.`;

await runCommand(async () => {
  const { values: flags, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'dry-run': { type: 'boolean' },
      'allow-shrink': { type: 'boolean' },
      reload: { type: 'boolean' },
      help: { type: 'boolean' },
    },
  });
  if (flags.help) return console.log(USAGE);
  if (positionals.length !== 1) throw new Error(USAGE);

  // npm runs scripts in server/ and keeps the caller's directory in INIT_CWD.
  const releaseDirectory = resolve(process.env.INIT_CWD ?? '.', positionals[0]);
  const summary = await withDatabase(loadConfig().databaseUrl, (database) =>
    importRelease(database, releaseDirectory, {
      // npm consumes a --dry-run that precedes "--", and still runs the script.
      isDryRun: flags['dry-run'] ?? process.env.npm_config_dry_run === 'true',
      allowShrink: flags['allow-shrink'],
      shouldReloadAll: flags.reload,
      onProgress: console.log,
    }),
  );
  console.log(`\n${formatImportSummary(summary)}`);
});
