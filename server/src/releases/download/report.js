import path from 'node:path';
import { formatCount } from '../../../../common/money.js';
import { listFileNames } from './files.js';

const PROGRESS_INTERVAL_MS = 5000;
const ONS_PORTAL_URL = 'https://geoportal.statistics.gov.uk';
const IPSA_URL = 'https://www.theipsa.org.uk/mp-staffing-business-costs';

/** The parts of a release that have no API. `fileNamePattern` matches a saved file in `directory`. */
const MANUAL_PARTS = [
  {
    directory: 'ipsa',
    fileName: 'totalSpend_<yy_yy>.csv',
    fileNamePattern: /^totalSpend_.*\.csv$/,
    source: `IPSA's annual totals, one file a year: ${IPSA_URL}/annual-publications`,
  },
  {
    directory: 'ipsa',
    fileName: 'individualBusinessCosts_<yy_yy>.csv',
    fileNamePattern: /^individualBusinessCosts_.*\.csv$/,
    source: `IPSA's individual business costs, one file a year: ${IPSA_URL}`,
  },
  {
    directory: 'parliament',
    fileName: 'constituencies.csv',
    fileNamePattern: /^constituencies\.csv$/,
    source: 'db/data/constituencies/1997-2024.csv in https://github.com/ukparliament/psephology',
  },
  {
    directory: 'postcodes/2010',
    fileName: '*.csv[.gz]',
    fileNamePattern: /\.csv(\.gz)?$/,
    source: `ONS Postcode Directory or NSPL, May 2024 or earlier: ${ONS_PORTAL_URL}`,
  },
  {
    directory: 'postcodes/2024',
    fileName: '*.csv[.gz]',
    fileNamePattern: /\.csv(\.gz)?$/,
    source: `ONS Postcode Directory or NSPL, August 2024 or later: ${ONS_PORTAL_URL}`,
  },
];

/** Returns an `onProgress` callback that prints each step's start and end, and a line in between. */
export function createProgressPrinter(printLine) {
  let lastStep = null;
  let lastPrintTimeMs = 0;
  return ({ step, completedCount, totalCount }) => {
    const isDue = Date.now() - lastPrintTimeMs >= PROGRESS_INTERVAL_MS;
    if (step === lastStep && completedCount !== totalCount && !isDue) return;
    lastStep = step;
    lastPrintTimeMs = Date.now();
    const suffix = totalCount === undefined ? 'so far' : `of ${formatCount(totalCount)}`;
    printLine(`${step}: ${formatCount(completedCount)} ${suffix}`);
  };
}

export function formatSummary({ memberCount, divisions, interests, portraits }) {
  const formatChanges = ({ savedCount, unchangedCount }) =>
    `${formatCount(savedCount)} saved, ${formatCount(unchangedCount)} unchanged`;
  const registerStatus = interests.isUnchanged ? 'unchanged' : 'saved';
  return [
    'Download complete.',
    `  Members    ${formatCount(memberCount)} saved`,
    `  Divisions  ${formatChanges(divisions)}, ${formatCount(divisions.removedCount)} removed`,
    `  Interests  register of ${interests.publishedDate} ${registerStatus}`,
    `  Portraits  ${formatChanges(portraits)}, ${formatCount(portraits.missingCount)} not published`,
    portraits.failedMemberIds.length > 0 &&
      `             failed for members ${portraits.failedMemberIds.join(', ')}; the next run tries again`,
  ]
    .filter(Boolean)
    .join('\n');
}

/** Lists the files to save by hand, how many of each `releaseDirectory` has, and their sources. */
export async function formatManualSteps(releaseDirectory) {
  const lines = [`Save these files by hand in ${releaseDirectory}:`];
  for (const { directory, fileName, fileNamePattern, source } of MANUAL_PARTS) {
    const fileNames = await listFileNames(path.join(releaseDirectory, directory));
    const fileCount = fileNames.filter((name) => fileNamePattern.test(name)).length;
    const status = fileCount === 0 ? 'missing' : `${fileCount} present`;
    lines.push(`  ${directory}/${fileName} (${status})`, `    ${source}`);
  }
  lines.push(
    'List each IPSA year under "years" in release.json, with the date of its latest publication:',
    '  { "id": "2025-26", "releaseDate": "2026-11-21" }',
    'Then run import-release.',
  );
  return lines.join('\n');
}
