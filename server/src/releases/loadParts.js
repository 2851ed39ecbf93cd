import { hash } from 'node:crypto';
import { dirname } from 'node:path';
import { formatCount } from '../../../common/money.js';
import { assertCostsHaveMembers, assertPostcodesHaveSeats } from './consistencyChecks.js';
import { loadAnnualTotals } from './loaders/annualTotals.js';
import { loadClaims } from './loaders/claims.js';
import { loadConstituencies } from './loaders/constituencies.js';
import { loadDivisions } from './loaders/divisions.js';
import { loadInterests } from './loaders/interests.js';
import { getMemberIds, loadMembers } from './loaders/members.js';
import { loadPortraits } from './loaders/portraits.js';
import { loadPostcodes } from './loaders/postcodes.js';
import { loadYears } from './loaders/years.js';
import { hashFiles } from './releaseDirectory.js';
import { ReleaseError } from './ReleaseError.js';

/** A part with under this share of the rows that it replaces is taken to be incomplete. */
const MIN_ROW_COUNT_SHARE = 0.9;

function assertNotShrunk(rowCount, storedRowCount, path) {
  if (rowCount >= storedRowCount * MIN_ROW_COUNT_SHARE) return;
  throw new ReleaseError(
    `${formatCount(rowCount)} rows would replace ${formatCount(storedRowCount)}, far fewer rows. ` +
      'If the download is complete, import again with --allow-shrink.',
    { path },
  );
}

async function assertYearsListed(writer, ipsaFiles) {
  const years = await writer.findAll(writer.models.FinancialYear);
  const file = ipsaFiles.find(({ year }) => !years.some(({ id }) => id === year.id));
  if (!file) return;
  throw new ReleaseError(
    `year ${file.year.id} is not in release.json. Add it to "years" with its "releaseDate".`,
    file,
  );
}

/**
 * Loads each part of a release that is present and changed, in dependency order.
 * Returns one `{ name, isChanged, rowCount, ...counts }` per present part.
 */
export async function loadParts(writer, files, manifest, options) {
  const { ReleasePart } = writer.models;
  const { allowShrink, shouldReloadAll, onProgress } = options;
  const storedParts = await writer.findAll(ReleasePart);
  const results = [];

  async function loadPart(name, paths, load, { hashSuffix = '', canShrink = allowShrink } = {}) {
    if (!paths[0]) return;
    const stored = storedParts.find((part) => part.name === name);
    const contentHash = (await hashFiles(paths)) + hashSuffix;
    if (stored?.contentHash === contentHash && !shouldReloadAll) {
      results.push({ name, isChanged: false, rowCount: stored.rowCount });
      return;
    }

    onProgress(`Loading ${name}`);
    const result = await load();
    if (stored && !canShrink) {
      const path = paths.length === 1 ? paths[0] : dirname(paths[0]);
      assertNotShrunk(result.rowCount, stored.rowCount, path);
    }
    await writer.upsert(ReleasePart, { name, contentHash, rowCount: result.rowCount });
    results.push({ name, isChanged: true, ...result });
  }

  const { manifestPath, constituenciesPath, memberPaths, portraitPaths } = files;
  // release.json only adds and updates years, so a shorter list loses nothing.
  await loadPart('years', [manifestPath], () => loadYears(writer, manifest.years), {
    canShrink: true,
  });
  await assertYearsListed(writer, [...files.totalsFiles, ...files.claimsFiles]);
  await loadPart('constituencies', [constituenciesPath], () =>
    loadConstituencies(writer, constituenciesPath),
  );
  await loadPart('members', memberPaths, () => loadMembers(writer, memberPaths));
  await loadPart('portraits', portraitPaths, () => loadPortraits(writer, portraitPaths, options));

  const memberIds = await getMemberIds(writer);
  for (const file of files.totalsFiles) {
    await loadPart(`totals/${file.year.id}`, [file.path], () => loadAnnualTotals(writer, file));
  }
  for (const file of files.claimsFiles) {
    await loadPart(`claims/${file.year.id}`, [file.path], () =>
      loadClaims(writer, file, { memberIds }),
    );
  }

  // These two skip the rows of unknown members, so they load again when the member list changes.
  const memberIdsHash = hash('sha256', [...memberIds].join()).slice(0, 16);
  const memberOptions = { memberIds, memberIdsHash, shouldReloadAll };
  for (const [name, paths, load] of [
    ['divisions', files.divisionPaths, loadDivisions],
    ['interests', files.interestPaths, loadInterests],
  ]) {
    await loadPart(name, paths, () => load(writer, paths, memberOptions), {
      hashSuffix: memberIdsHash,
    });
  }

  for (const postcodeSet of files.postcodeSets) {
    await loadPart(`postcodes/${postcodeSet.boundarySet}`, postcodeSet.paths, () =>
      loadPostcodes(writer, postcodeSet),
    );
  }

  const isChanged = (name) => results.some((part) => part.name === name && part.isChanged);
  if (isChanged('members')) await assertCostsHaveMembers(writer, dirname(memberPaths[0]));
  if (isChanged('constituencies')) await assertPostcodesHaveSeats(writer, constituenciesPath);
  return results;
}
