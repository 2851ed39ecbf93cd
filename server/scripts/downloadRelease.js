import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { DownloadError } from '../src/releases/download/DownloadError.js';
import { downloadRelease } from '../src/releases/download/downloadRelease.js';
import { DEFAULT_REQUESTS_PER_SECOND } from '../src/releases/download/httpClient.js';
import {
  createProgressPrinter,
  formatManualSteps,
  formatSummary,
} from '../src/releases/download/report.js';

const OPTIONS = {
  'members-url': { type: 'string', default: 'https://members-api.parliament.uk' },
  'votes-url': { type: 'string', default: 'https://commonsvotes-api.parliament.uk' },
  'interests-url': { type: 'string', default: 'https://interests-api.parliament.uk' },
  'requests-per-second': { type: 'string', default: String(DEFAULT_REQUESTS_PER_SECOND) },
};

const USAGE = [
  'Usage: npm --prefix server run download-release -- <release_directory> [options]',
  ...Object.entries(OPTIONS).map(([name, option]) => `  --${name} (default ${option.default})`),
].join('\n');

const baseUrlSchema = z.url({ protocol: /^https?$/ });
const optionsSchema = z.object({
  'members-url': baseUrlSchema,
  'votes-url': baseUrlSchema,
  'interests-url': baseUrlSchema,
  'requests-per-second': z.coerce.number().positive(),
});

function parseCommandLine() {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (positionals.length !== 1) throw new Error('Expected one release_directory.');
  const { data: options, error } = optionsSchema.safeParse(values);
  if (error) throw new Error(z.prettifyError(error));
  return {
    // npm runs scripts in server/. INIT_CWD is the directory where the command was typed.
    releaseDirectory: path.resolve(process.env.INIT_CWD ?? '', positionals[0]),
    requestsPerSecond: options['requests-per-second'],
    baseUrls: {
      members: options['members-url'],
      votes: options['votes-url'],
      interests: options['interests-url'],
    },
  };
}

async function runDownload({ releaseDirectory, ...options }) {
  try {
    const summary = await downloadRelease(releaseDirectory, {
      ...options,
      onProgress: createProgressPrinter(console.log),
      onRetry: (error) => console.warn(`${error.message}; retrying`),
    });
    console.log(`\n${formatSummary(summary)}\n\n${await formatManualSteps(releaseDirectory)}`);
  } catch (error) {
    const isExpected = error instanceof DownloadError || error.syscall !== undefined;
    console.error(isExpected ? error.message : error);
    console.error('The download did not finish. A new run keeps what is already saved.');
    process.exitCode = 1;
  }
}

let commandLine;
try {
  commandLine = parseCommandLine();
} catch (error) {
  console.error(`${error.message}\n${USAGE}`);
  process.exit(2);
}
await runDownload(commandLine);
