import path from 'node:path';
import { generateAnnualCosts } from './annualCosts.js';
import { writeAnnualTotalFile } from './annualTotalFiles.js';
import { listFinancialYears } from './calendar.js';
import { writeClaimFile } from './claimFiles.js';
import { writeDivisionFiles } from './divisionFiles.js';
import { writeJsonFile } from './files.js';
import { writeInterestFiles } from './interestFiles.js';
import { writeConstituencyFile, writeMemberFiles } from './memberFiles.js';
import { generatePopulation } from './population.js';
import { writePortraitFiles } from './portraitFiles.js';
import { writePostcodeFiles } from './postcodeFiles.js';
import { createRandom } from './random.js';
import { PARLIAMENT_DOWNLOAD_DATE } from './scenarios.js';

/** Small enough for each test file to import. `claimsPerYear` counts itemised claims, roughly. */
const DEFAULT_SCALE = {
  yearCount: 6,
  claimYearCount: 4,
  claimsPerYear: 3000,
  divisionCount: 60,
  interestCount: 1200,
  postcodeCount: 2600,
};

/** The benchmark's large release. `postcodeCount` applies to each boundary set. */
export const BENCHMARK_SCALE = {
  yearCount: 10,
  claimYearCount: 10,
  claimsPerYear: 110_000,
  divisionCount: 1210,
  interestCount: 40_000,
  postcodeCount: 2_700_000,
};

async function writeIpsaFiles(outputDirectory, { random, members, years, scale }) {
  const { claimYearCount, claimsPerYear } = scale;
  const claimYears = years.slice(-claimYearCount);
  for (const year of years) {
    const annualCosts = generateAnnualCosts(random, members, year);
    if (year.hasAnnualTotals) await writeAnnualTotalFile(outputDirectory, year, annualCosts);
    if (claimYears.includes(year)) {
      await writeClaimFile(outputDirectory, { random, year, annualCosts, claimsPerYear });
    }
  }
}

/**
 * Writes a release of invented data in the publishers' formats. The same `seed` and `scale` give
 * the same bytes. `scale` overrides any of the sizes in DEFAULT_SCALE.
 */
export async function writeSampleRelease(outputDirectory, { seed = 1, scale } = {}) {
  const fullScale = { ...DEFAULT_SCALE, ...scale };
  const { yearCount, divisionCount, interestCount, postcodeCount } = fullScale;
  const random = createRandom(seed);
  const years = listFinancialYears(yearCount);
  const { constituenciesBySeat, members } = generatePopulation(random, years[0].fromDate);

  await writeJsonFile(path.join(outputDirectory, 'release.json'), {
    isSample: true,
    years: years.map(({ id, releaseDate }) => ({ id, releaseDate })),
    parliamentDownloadDate: PARLIAMENT_DOWNLOAD_DATE,
  });
  await writeConstituencyFile(outputDirectory, constituenciesBySeat);
  await writeMemberFiles(outputDirectory, members);
  await writePostcodeFiles(outputDirectory, constituenciesBySeat, postcodeCount);
  // These draw from one random sequence, so running them concurrently would change the output.
  await writePortraitFiles(outputDirectory, { random, members });
  await writeIpsaFiles(outputDirectory, { random, members, years, scale: fullScale });
  await writeDivisionFiles(outputDirectory, { random, members, divisionCount });
  await writeInterestFiles(outputDirectory, { random, members, interestCount });
}
