import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { MEASURE_LABELS } from '../../../common/categories.js';
import { createMoneyCell, formatCsv, formatCsvRows } from '../../../common/csv.js';
import { formatMonth } from '../../../common/dates.js';
import { formatCount } from '../../../common/money.js';
import { CONTEXT_NOTE, IPSA_NAME } from '../../../common/wording.js';
import { findClaims, getClaimPosition, resolveClaimList } from './queries.js';

/** Rows per query. Other requests are served between two batches. */
const BATCH_SIZE = 1000;

const COLUMNS = {
  'Financial year': (claim) => claim.yearId,
  Date: (claim) => claim.date,
  MP: (claim) => claim.memberName,
  'Parliament ID': (claim) => claim.memberId,
  Category: (claim) => MEASURE_LABELS[claim.category],
  'Cost type': (claim) => claim.costType,
  Description: (claim) => claim.description,
  'Amount (£)': (claim) => createMoneyCell(claim.amountPence),
  Status: (claim) => claim.status,
  'Reason for status': (claim) => claim.statusReason,
  'Claimed (£)': (claim) => createMoneyCell(claim.claimedPence),
  'Paid (£)': (claim) => createMoneyCell(claim.paidPence),
  'Repaid (£)': (claim) => createMoneyCell(claim.repaidPence),
  Reference: (claim) => claim.reference,
};

function describeScope({ year, member, filters }) {
  const { category, costType, status, q } = filters;
  return [
    member ? member.name : `${formatCount(year.claimMemberCount)} MPs with itemised claims`,
    category && `category: ${MEASURE_LABELS[category]}`,
    costType && `cost type: ${costType}`,
    status && `status: ${status}`,
    q && `words: ${q}`,
  ]
    .filter(Boolean)
    .join(', ');
}

function createHeaderRows(claimList) {
  const { year } = claimList;
  return [
    [`Itemised claims, ${year.id}${year.hasAnnualTotals ? '' : ' (in progress)'}`],
    [`Covers: ${describeScope(claimList)}`],
    [`Source: ${IPSA_NAME}, ${formatMonth(year.releaseDate)}`],
    [
      'Amount is paid minus repaid. Itemised claims can add up to more or less than the annual ' +
        `total, which is the official figure. ${CONTEXT_NOTE}.`,
    ],
    [],
    Object.keys(COLUMNS),
  ];
}

async function* generateCsvChunks(database, claimList) {
  yield formatCsv(createHeaderRows(claimList));
  const cellGetters = Object.values(COLUMNS);
  let position = null;
  do {
    const claims = await findClaims(database, claimList, { position, limit: BATCH_SIZE });
    yield formatCsvRows(claims.map((claim) => cellGetters.map((getCell) => getCell(claim))));
    const isFullBatch = claims.length === BATCH_SIZE;
    position = isFullBatch ? getClaimPosition(claims.at(-1), claimList.filters.sort) : null;
  } while (position);
}

/**
 * Returns `{ fileName, gzipContent }` for every row of the list that `parameters` describe. The
 * file is held compressed, because a whole year is about 20 MB of text.
 */
export async function createClaimsCsv(database, parameters) {
  const claimList = await resolveClaimList(database, parameters);
  const { memberId, yearId } = claimList.filters;
  return {
    fileName: `claims-${memberId ?? 'all-mps'}-${yearId}.csv`,
    gzipContent: await pipeline(generateCsvChunks(database, claimList), createGzip(), buffer),
  };
}
