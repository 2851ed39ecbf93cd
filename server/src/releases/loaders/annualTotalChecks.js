import { createFinancialYear, overlapsYear } from '../financialYears.js';
import { describeUnknownMember, ReleaseError } from '../ReleaseError.js';

/** IPSA's files have a row for every member who sat; this much is tolerated and reported. */
const MAX_MISSING_MEMBER_SHARE = 0.005;
const MIN_MISMATCH_COUNT_FOR_WRONG_YEAR = 3;

/** -1, 1, -2, 2 and so on, so that of two years that match equally well the nearer is named. */
const CANDIDATE_YEAR_OFFSETS = Array.from({ length: 20 }, (_, index) => [
  -index - 1,
  index + 1,
]).flat();

function getSittingMemberIds(memberships, year) {
  const overlapping = memberships.filter((membership) => overlapsYear(membership, year));
  return new Set(overlapping.map(({ memberId }) => memberId));
}

function findMissingIds(totals, sittingIds) {
  const publishedIds = new Set(totals.map(({ memberId }) => memberId));
  return [...sittingIds].filter((id) => !publishedIds.has(id));
}

/** Early files leave budgets empty, and there spend stands for one. */
function hasStaffingBudget({ measures: { staffing } }) {
  if (staffing.budgetState === 'not_published') return staffing.amountPence > 0;
  return staffing.budgetState === 'capped';
}

/** Counts the members who sat in `year` without a row, and the staffing budgets of non-members. */
function countMismatches(totals, memberships, year) {
  // Budgets continue through a dissolution, and one that starts in March ends in the next year.
  const startDate = `${year.startDate.slice(0, 4)}-03-01`;
  const eligibleIds = getSittingMemberIds(memberships, { ...year, startDate });
  const unexpectedBudgets = totals.filter(
    (entry) => hasStaffingBudget(entry) && !eligibleIds.has(entry.memberId),
  );
  const missingIds = findMissingIds(totals, getSittingMemberIds(memberships, year));
  return missingIds.length + unexpectedBudgets.length;
}

/**
 * The file does not state its year. Its members identify it, because by-elections make each year's
 * membership different.
 */
function assertYearMatches({ path, year }, totals, memberships) {
  const mismatchCount = countMismatches(totals, memberships, year);
  if (mismatchCount < MIN_MISMATCH_COUNT_FOR_WRONG_YEAR) return;

  const startYear = parseInt(year.id, 10);
  const [bestMatch] = CANDIDATE_YEAR_OFFSETS.map((offset) =>
    createFinancialYear(startYear + offset),
  )
    .filter((candidate) => getSittingMemberIds(memberships, candidate).size > 0)
    .map((candidate) => ({
      id: candidate.id,
      mismatchCount: countMismatches(totals, memberships, candidate),
    }))
    .sort((first, second) => first.mismatchCount - second.mismatchCount);
  if (bestMatch && bestMatch.mismatchCount * 2 < mismatchCount) {
    throw new ReleaseError(
      `the contents belong to ${bestMatch.id}, not ${year.id}: its members differ from those who ` +
        `sat in ${year.id} by ${mismatchCount}, and from those who sat in ${bestMatch.id} by ` +
        `${bestMatch.mismatchCount}. Download the ${year.id} file again.`,
      { path },
    );
  }
}

/** pID is IPSA's last column, so a download that stops inside it gives costs to another member. */
function assertLastIdComplete(path, totals, missingIds, sittingIds) {
  const { memberId, line } = totals.reduce((last, entry) =>
    entry.line > last.line ? entry : last,
  );
  const fullId = missingIds.find((id) => String(id).startsWith(String(memberId)));
  const hasSecondRow = totals.at(-1).memberId !== memberId;
  if (fullId && (hasSecondRow || !sittingIds.has(memberId))) {
    throw new ReleaseError(
      `the file is truncated: the last pID is ${memberId}, and member ${fullId} has no row.`,
      { path, line },
    );
  }
}

/** Checks a totals file against Parliament's data. Returns the ids of sitting members without a row. */
export function checkAnnualTotals(file, totals, memberships) {
  const { path, year } = file;
  const sittingIds = getSittingMemberIds(memberships, year);
  const missingIds = findMissingIds(totals, sittingIds);
  assertLastIdComplete(path, totals, missingIds, sittingIds);

  const knownIds = new Set(memberships.map(({ memberId }) => memberId));
  const unknownEntry = totals.find(({ memberId }) => !knownIds.has(memberId));
  if (unknownEntry) {
    const { memberId, line } = unknownEntry;
    throw new ReleaseError(describeUnknownMember(memberId), { path, line });
  }
  if (sittingIds.size === 0) {
    throw new ReleaseError(`no member in Parliament's data sat in ${year.id}.`, { path });
  }

  assertYearMatches(file, totals, memberships);
  if (missingIds.length > Math.ceil(sittingIds.size * MAX_MISSING_MEMBER_SHARE)) {
    throw new ReleaseError(
      `${missingIds.length} of the ${sittingIds.size} members who sat in ${year.id} have no row ` +
        `(such as ${missingIds.slice(0, 3).join(', ')}). The file is truncated, filtered or from ` +
        'another year. Download it again.',
      { path },
    );
  }
  return missingIds;
}
