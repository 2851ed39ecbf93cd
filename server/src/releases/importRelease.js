import { assertNoCategoryLost } from './consistencyChecks.js';
import { rebuildDerivedRows } from './derived/rebuildDerivedRows.js';
import { loadParts } from './loadParts.js';
import { readManifest } from './parsers/manifest.js';
import { listReleaseFiles } from './releaseDirectory.js';
import { ReleaseError } from './ReleaseError.js';
import { withReleaseWriter } from './releaseWriter.js';
import { getYearSummaries } from './summary.js';

const LOCK_NOT_AVAILABLE = '55P03';

/** PostgreSQL finishes a killed import's last statement before it frees the lock, hence the wait. */
const LOCK_TIMEOUT = '3s';

async function acquireImportLock(writer) {
  await writer.query(`SET LOCAL lock_timeout = '${LOCK_TIMEOUT}'`);
  try {
    await writer.query("SELECT pg_advisory_xact_lock(hashtext('import-release'))");
  } catch (error) {
    if (error.original?.code !== LOCK_NOT_AVAILABLE) throw error;
    throw new ReleaseError('Another import is running on this database. Try again when it ends.');
  }
  await writer.query('SET LOCAL lock_timeout = 0');
}

/** Refreshes planner statistics, and merges new index entries that each search would have to scan. */
function optimizeForReads(writer) {
  return writer.query(`
    ANALYZE claims, members, memberships, member_totals, constituencies, postcode_groups,
            divisions, votes, interests, portraits, claim_statistics, year_statistics;
    SELECT gin_clean_pending_list('claims_search'), gin_clean_pending_list('member_years_search')`);
}

function assertSameKind(manifest, previousRelease, releaseDirectory) {
  if (!previousRelease || previousRelease.isSample === manifest.isSample) return;
  const describeKind = ({ isSample }) => (isSample ? 'sample' : 'real');
  throw new ReleaseError(
    `this is ${describeKind(manifest)} data, but the database holds ` +
      `${describeKind(previousRelease)} data. The two never mix: set DATABASE_URL to another database.`,
    { path: releaseDirectory },
  );
}

async function writeRelease(writer, releaseDirectory, options) {
  const { Release } = writer.models;
  await acquireImportLock(writer);

  const files = await listReleaseFiles(releaseDirectory);
  const [manifestPath] = files.manifestPaths;
  const manifest = manifestPath ? await readManifest(manifestPath) : { isSample: false };
  const [previousRelease] = await writer.findAll(Release, {
    attributes: { exclude: ['id', 'importedAt'] },
    order: [['id', 'DESC']],
    limit: 1,
  });
  assertSameKind(manifest, previousRelease, releaseDirectory);

  const parts = await loadParts(writer, files, manifest, options);
  const register = parts.find((part) => part.register)?.register;
  if (register && !options.allowShrink) {
    assertNoCategoryLost(register, previousRelease, files.interestPaths);
  }
  // A download that started meanwhile may have replaced files between two reads.
  await listReleaseFiles(releaseDirectory);

  const isChanged = parts.some((part) => part.isChanged);
  if (isChanged) {
    options.onProgress('Computing ranks and medians');
    await rebuildDerivedRows(writer);
  }
  if (isChanged && !options.isDryRun) {
    await optimizeForReads(writer);
    await Release.create(
      {
        ...previousRelease,
        ...register,
        isSample: manifest.isSample,
        parliamentDownloadDate:
          manifest.parliamentDownloadDate ?? previousRelease?.parliamentDownloadDate,
      },
      { transaction: writer.transaction },
    );
  }
  const years = await getYearSummaries(writer);
  return { isChanged, isDryRun: options.isDryRun, parts, years, ignoredPaths: files.ignoredPaths };
}

/**
 * Loads a release directory in one transaction. Readers keep the old release, unblocked, until the
 * commit; an error or a killed process changes nothing. Bad input throws a ReleaseError.
 *
 * @param {import('sequelize').Sequelize} database
 * @param {string} releaseDirectory
 * @param {object} [options]
 * @param {boolean} [options.isDryRun] Do all the work, then roll it back.
 * @param {boolean} [options.allowShrink] Accept a part with far fewer rows than the stored one.
 * @param {boolean} [options.shouldReloadAll] Also load unchanged files, as a changed parser requires.
 * @param {(message: string) => void} [options.onProgress]
 * @returns The summary that `formatImportSummary` prints.
 */
export async function importRelease(
  database,
  releaseDirectory,
  { isDryRun = false, allowShrink = false, shouldReloadAll = false, onProgress = () => {} } = {},
) {
  const options = { isDryRun, allowShrink, shouldReloadAll, onProgress };
  return withReleaseWriter(database, async (writer) => {
    await writer.query('SAVEPOINT before_import');
    const summary = await writeRelease(writer, releaseDirectory, options);
    if (isDryRun) await writer.query('ROLLBACK TO SAVEPOINT before_import');
    return summary;
  });
}
