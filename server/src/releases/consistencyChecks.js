import { ReleaseError } from './ReleaseError.js';

// Each loader checks its own files. These checks cover stored rows that a replaced part has orphaned.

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
