import path from 'node:path';
import { getIpsaConstituencyName } from './annualCosts.js';
import { addDays, getMembershipsWithin } from './calendar.js';
import { AGGREGATE_COST_TYPES, ITEMISED_COST_TYPES } from './costTypes.js';
import { formatCsvAmount, formatCsvDate, writeCsvFile } from './files.js';
import { MEMBERS, UNUSUAL_CLAIMS, YEARS } from './scenarios.js';

const HEADER = (
  'Parliamentary ID,Year,Date,Claim Number,Name,Constituency,Category,Cost Type,' +
  'Short Description,Details,Journey Type,From,To,Travel,Nights,Mileage,Amount Claimed,' +
  'Amount Paid,Amount Not Paid,Amount Repaid,Status,Reason If Not Paid,Supply Month,Supply Period'
).split(',');
const AGGREGATE_CLAIM_NUMBER = '1';
const PUBLICATION_DELAY_DAYS = 100;
const LONDON_COST_TYPES = ITEMISED_COST_TYPES.filter(
  ({ category }) => category !== 'Accommodation',
);

function createRow({ member, constituencyName, year }, claim) {
  return [
    member.id,
    year.fileSuffix,
    formatCsvDate(claim.date),
    claim.claimNumber,
    member.name,
    constituencyName,
    claim.category,
    claim.costType,
    '',
    claim.details,
    ...['', '', '', '', 0, 0],
    formatCsvAmount(claim.claimedPence),
    formatCsvAmount(claim.paidPence),
    formatCsvAmount(claim.claimedPence - claim.paidPence),
    formatCsvAmount(claim.repaidPence),
    claim.status,
    claim.reason ?? '',
    ...[0, 0],
  ];
}

function createPaidAmounts(amountPence) {
  return { claimedPence: amountPence, paidPence: amountPence, repaidPence: 0, status: 'Paid' };
}

function listAggregateClaims(year, spendPence) {
  return AGGREGATE_COST_TYPES.filter(({ spendCategory }) => spendPence[spendCategory] !== 0).map(
    ({ category, costType, spendCategory, share }) => ({
      date: year.toDate,
      claimNumber: AGGREGATE_CLAIM_NUMBER,
      category,
      costType,
      details: `${costType === 'Payroll' ? 'Total' : 'Aggregated'} amount for ${year.id}`,
      ...createPaidAmounts(Math.round(spendPence[spendCategory] * share)),
    }),
  );
}

function listUnusualClaims() {
  return Object.values(UNUSUAL_CLAIMS).flatMap((claim, index) =>
    Array(claim.rowCount ?? 1).fill({ ...claim, claimNumber: `70000001-${index + 1}` }),
  );
}

function generateItemisedClaim(random, member, membership) {
  const { category, costType, minimumPounds, maximumPounds, descriptions } = random.pickWeighted(
    member.seat.isLondon ? LONDON_COST_TYPES : ITEMISED_COST_TYPES,
  );
  // Squaring makes small amounts the most frequent.
  const pounds = minimumPounds + (maximumPounds - minimumPounds) * random.float(0, 1) ** 2;
  return {
    date: random.date(membership),
    claimNumber: `${random.integer(60_000_000, 69_999_999)}-${random.integer(1, 6)}`,
    category,
    costType,
    details: random.chance(0.08) ? '' : random.pick(descriptions),
    ...createPaidAmounts(Math.round(pounds * 100)),
  };
}

function* generateRows(random, year, annualCosts, claimsPerYear) {
  const publishedPeriod = year.hasAnnualTotals
    ? year
    : { fromDate: year.fromDate, toDate: addDays(year.releaseDate, -PUBLICATION_DELAY_DAYS) };
  const meanClaimCount = claimsPerYear / annualCosts.length;

  for (const { member, spendPence } of annualCosts) {
    const memberships = getMembershipsWithin(member, publishedPeriod);
    if (!member.hasClaimRows || memberships.length === 0) continue;

    const claims = year.hasAnnualTotals ? listAggregateClaims(year, spendPence) : [];
    const claimCount = member.claimsPerYear ?? Math.round(meanClaimCount * random.float(0.5, 1.5));
    for (let index = 0; index < claimCount; index++) {
      claims.push(generateItemisedClaim(random, member, random.pick(memberships)));
    }
    if (member.id === MEMBERS.unusualClaims.id && year.id === YEARS.current) {
      claims.push(...listUnusualClaims());
    }
    const constituencyName = getIpsaConstituencyName(member, year);
    yield* claims.map((claim) => createRow({ member, constituencyName, year }, claim));
  }
}

export async function writeClaimFile(
  outputDirectory,
  { random, year, annualCosts, claimsPerYear },
) {
  const fileName = `individualBusinessCosts_${year.fileSuffix}.csv`;
  await writeCsvFile(path.join(outputDirectory, 'ipsa', fileName), {
    header: HEADER,
    rows: generateRows(random, year, annualCosts, claimsPerYear),
  });
}
