import { dirname } from 'node:path';
import { ReleaseError } from './ReleaseError.js';

// Each loader checks its own files. These compare a replaced part with what was already stored.

export async function assertCostsHaveMembers(writer, membersDirectory) {
  const [orphan] = await writer.query(`
    (SELECT member_id FROM member_totals UNION SELECT member_id FROM claims)
    EXCEPT SELECT id FROM members
    ORDER BY 1 LIMIT 1`);
  if (!orphan) return;
  throw new ReleaseError(
    `member ${orphan.member_id} has costs in the database but is missing from these files. ` +
      'Run download-release to restore the full set.',
    { path: membersDirectory },
  );
}

export async function assertPostcodesHaveSeats(writer, constituenciesPath) {
  const [orphan] = await writer.query(`
    SELECT boundary_set, ons_code FROM postcode_groups WHERE ons_code IS NOT NULL
    EXCEPT SELECT boundary_set, ons_code FROM constituencies
    ORDER BY 1, 2 LIMIT 1`);
  if (!orphan) return;
  throw new ReleaseError(
    `seat ${orphan.ons_code} of the ${orphan.boundary_set} boundary set has postcodes in the ` +
      'database but is missing from this file. Download it again.',
    { path: constituenciesPath },
  );
}

/** A small category is too few rows for the row count check to notice its file missing. */
export function assertNoCategoryLost(register, previousRelease, interestPaths) {
  const lostCategory = previousRelease?.interestCategories.find(
    ({ number }) => !register.interestCategories.some((category) => category.number === number),
  );
  if (!lostCategory) return;
  throw new ReleaseError(
    `the file of category ${lostCategory.number} (${lostCategory.name}) is missing. ` +
      'If the register no longer has it, import again with --allow-shrink.',
    { path: dirname(interestPaths[0]) },
  );
}
