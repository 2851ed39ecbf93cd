import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { basename, extname, join } from 'node:path';
import {
  FIRST_SUPPORTED_YEAR_ID,
  parseFinancialYear,
  UNSUPPORTED_YEAR_REASON,
} from './financialYears.js';
import { CHUNK_SIZE } from './parsers/text.js';
import { ReleaseError } from './ReleaseError.js';

const BOUNDARY_SETS = [2010, 2024];
const IPSA_FILE_PATTERN = /^(totalSpend|individualBusinessCosts)_(\d\d_\d\d)\.csv$/i;

/** Hidden files, and the lock files and thumbnail caches that Excel and Windows leave behind. */
const SYSTEM_FILE_PATTERN = /^(\.|~\$|thumbs\.db$|desktop\.ini$)/i;

async function listPaths(directory) {
  try {
    const fileNames = (await readdir(directory)).filter((name) => !SYSTEM_FILE_PATTERN.test(name));
    return fileNames.sort().map((fileName) => join(directory, fileName));
  } catch (error) {
    if (error.code === 'ENOENT') return [];
    throw new ReleaseError(`the directory cannot be read (${error.code}).`, { path: directory });
  }
}

/** An unexpected name is refused: the operator would otherwise believe that the file was loaded. */
function describeIpsaFile(path) {
  const [, prefix, yearText = ''] = IPSA_FILE_PATTERN.exec(basename(path)) ?? [];
  const year = parseFinancialYear(yearText);
  if (!year) {
    throw new ReleaseError(
      'expected a file named like totalSpend_25_26.csv or individualBusinessCosts_25_26.csv. ' +
        'Rename or remove it.',
      { path },
    );
  }
  if (year.id < FIRST_SUPPORTED_YEAR_ID) {
    throw new ReleaseError(`${UNSUPPORTED_YEAR_REASON}. Remove the file.`, { path });
  }
  return { path, year, isTotals: prefix.toLowerCase() === 'totalspend' };
}

/** ONS's download is a ZIP archive whose CSV files are in a subdirectory. Neither is read. */
async function assertNoPostcodeArchive(directory) {
  const path = (await listPaths(directory)).find((entryPath) =>
    /^(\.zip)?$/i.test(extname(entryPath)),
  );
  if (!path) return;
  throw new ReleaseError(
    `archives and subdirectories are not read. Put the CSV files directly in ${directory}.`,
    { path },
  );
}

/** Lists the files of a release by part. An absent part is an empty list. */
export async function listReleaseFiles(releaseDirectory) {
  const ignoredPaths = [];
  async function listMatchingPaths(subdirectory, fileNamePattern) {
    const paths = await listPaths(join(releaseDirectory, subdirectory));
    ignoredPaths.push(...paths.filter((path) => !fileNamePattern.test(basename(path))));
    return paths.filter((path) => fileNamePattern.test(basename(path)));
  }
  const filterByName = (paths, fileName) => paths.filter((path) => basename(path) === fileName);

  const rootPaths = await listMatchingPaths('.', /^(release\.json|ipsa|parliament|postcodes)$/);
  const parliamentPaths = await listMatchingPaths(
    'parliament',
    /^(constituencies\.csv|members|divisions|interests|portraits|downloadState\.json|DOWNLOAD_IN_PROGRESS)$/,
  );
  const [markerPath] = filterByName(parliamentPaths, 'DOWNLOAD_IN_PROGRESS');
  if (markerPath) {
    throw new ReleaseError('the download is incomplete. Run download-release again to finish it.', {
      path: markerPath,
    });
  }

  const ipsaFiles = (await listPaths(join(releaseDirectory, 'ipsa'))).map(describeIpsaFile);
  const postcodeSets = [];
  await listMatchingPaths('postcodes', new RegExp(`^(${BOUNDARY_SETS.join('|')})$`));
  for (const boundarySet of BOUNDARY_SETS) {
    const paths = await listMatchingPaths(`postcodes/${boundarySet}`, /\.csv(\.gz)?$/i);
    if (paths.length > 0) postcodeSets.push({ boundarySet, paths });
    else await assertNoPostcodeArchive(join(releaseDirectory, `postcodes/${boundarySet}`));
  }

  const files = {
    manifestPaths: filterByName(rootPaths, 'release.json'),
    constituencyPaths: filterByName(parliamentPaths, 'constituencies.csv'),
    memberPaths: await listMatchingPaths('parliament/members', /\.json$/i),
    portraitPaths: await listMatchingPaths('parliament/portraits', /^[1-9]\d{0,8}\.jpg$/),
    divisionPaths: await listMatchingPaths('parliament/divisions', /^[1-9]\d{0,8}\.json$/),
    interestPaths: await listMatchingPaths('parliament/interests', /\.csv$/i),
    totalsFiles: ipsaFiles.filter(({ isTotals }) => isTotals),
    claimsFiles: ipsaFiles.filter(({ isTotals }) => !isTotals),
    postcodeSets,
  };
  if (!Object.values(files).some((part) => part.length > 0)) {
    throw new ReleaseError(
      'no release files found. Expected a directory with release.json, ipsa/, parliament/ or postcodes/.',
      { path: releaseDirectory },
    );
  }
  return { ...files, ignoredPaths };
}

/** SHA-256 of the files' names and bytes. */
export async function hashFiles(paths) {
  const hash = createHash('sha256');
  for (const path of paths) {
    hash.update(`${basename(path)}\0`);
    try {
      const fileStream = createReadStream(path, { highWaterMark: CHUNK_SIZE });
      for await (const bytes of fileStream) hash.update(bytes);
    } catch (error) {
      throw new ReleaseError(`the file cannot be read (${error.code}).`, { path });
    }
  }
  return hash.digest('hex');
}
