import { hash } from 'node:crypto';
import { dirname } from 'node:path';
import { assertCostsHaveMembers, assertPostcodesHaveSeats } from './consistencyChecks.js';
import { loadAnnualTotals } from './loaders/annualTotals.js';
import { loadClaims } from './loaders/claims.js';
import { loadConstituencies } from './loaders/constituencies.js';
import { loadDivisions } from './loaders/divisions.js';
import { loadInterests } from './loaders/interests.js';
import { getMemberIds, loadMembers } from './loaders/members.js';
import { loadPortraits } from './loaders/portraits.js';
import { loadPostcodes, readPostcodeSet } from './loaders/postcodes.js';
import { assertYearsListed, loadYears } from './loaders/years.js';
import { createPartLoader } from './partLoader.js';

/** Loads the members, then every part that refers to them. */
async function loadMemberParts(writer, files, { inspectPart, loadPart }, { shouldReloadAll }) {
  const { memberPaths, portraitPaths, divisionPaths, interestPaths } = files;
  const membersPart = await inspectPart('members', memberPaths);
  await loadPart(membersPart, () => loadMembers(writer, memberPaths));
  const memberIds = await getMemberIds(writer);
  const memberIdsHash = hash('sha256', [...memberIds].join()).slice(0, 16);
  const options = { memberIds, memberIdsHash, shouldReloadAll };

  await loadPart(await inspectPart('portraits', portraitPaths), () =>
    loadPortraits(writer, portraitPaths, options),
  );
  for (const file of files.totalsFiles) {
    const part = await inspectPart(`totals/${file.year.id}`, [file.path]);
    await loadPart(part, () => loadAnnualTotals(writer, file));
  }
  for (const file of files.claimsFiles) {
    const part = await inspectPart(`claims/${file.year.id}`, [file.path]);
    await loadPart(part, () => loadClaims(writer, file, options));
  }
  if (membersPart.isChanged) await assertCostsHaveMembers(writer, dirname(memberPaths[0]));

  // These two skip the rows of unknown members, so they load again when the member list changes.
  await loadPart(await inspectPart('divisions', divisionPaths, memberIdsHash), () =>
    loadDivisions(writer, divisionPaths, options),
  );
  await loadPart(await inspectPart('interests', interestPaths, memberIdsHash), () =>
    loadInterests(writer, interestPaths, options),
  );
}

/** Postcodes are most of a release's bytes, so they are read while `loadOtherParts` runs. */
async function loadPostcodeParts(writer, postcodeSets, { inspectPart, loadPart }, loadOtherParts) {
  const seats = await writer.findAll(writer.models.Constituency);
  const abortController = new AbortController();
  const { signal } = abortController;
  const reads = [];
  try {
    for (const postcodeSet of postcodeSets) {
      const { boundarySet, paths } = postcodeSet;
      const part = await inspectPart(`postcodes/${boundarySet}`, paths);
      const groupsPromise =
        part.isChanged && readPostcodeSet(writer.database, postcodeSet, { seats, signal });
      // allSettled handles a rejection now; awaiting groupsPromise below reports it.
      const settledPromise = Promise.allSettled([groupsPromise]);
      reads.push({ part, boundarySet, groupsPromise, settledPromise });
    }
    await loadOtherParts();
    for (const { part, boundarySet, groupsPromise } of reads) {
      await loadPart(part, async () => loadPostcodes(writer, boundarySet, await groupsPromise));
    }
  } finally {
    abortController.abort();
    await Promise.all(reads.map(({ settledPromise }) => settledPromise));
  }
}

/** Loads each part of a release that is present and changed. Returns one result per present part. */
export async function loadParts(writer, files, manifest, options) {
  const partLoader = await createPartLoader(writer, options);
  const { inspectPart, loadPart } = partLoader;

  // release.json only adds and updates years, so a shorter list loses nothing.
  const yearsPart = await inspectPart('years', files.manifestPaths);
  await loadPart(yearsPart, () => loadYears(writer, manifest.years), { canShrink: true });
  await assertYearsListed(writer, [...files.totalsFiles, ...files.claimsFiles]);

  const [constituenciesPath] = files.constituencyPaths;
  const constituenciesPart = await inspectPart('constituencies', files.constituencyPaths);
  await loadPart(constituenciesPart, () => loadConstituencies(writer, constituenciesPath));

  await loadPostcodeParts(writer, files.postcodeSets, partLoader, () =>
    loadMemberParts(writer, files, partLoader, options),
  );
  if (constituenciesPart.isChanged) await assertPostcodesHaveSeats(writer, constituenciesPath);
  return partLoader.results;
}
