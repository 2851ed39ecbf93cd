import { z } from 'zod';
import { selectRows } from '../database/selectRows.js';
import { createPage, dateSchema, decodeCursor, integerSchema } from '../http/cursors.js';
import { NotFoundError } from '../http/errors.js';
import { getMember } from '../members/queries.js';
import { getIpsaUrl } from '../sources/links.js';
import { getYear } from '../years/queries.js';

const PAGE_SIZE = 50;
const MIN_INDEX_ORDER_MATCH_COUNT = 5000;

const DATE_KEY = { column: 'date', field: 'date', schema: dateSchema };
const AMOUNT_KEY = { column: 'amount_pence', field: 'amountPence', schema: integerSchema };
const SORTS = {
  newest: { ...DATE_KEY, direction: 'DESC' },
  oldest: { ...DATE_KEY, direction: 'ASC' },
  largest: { ...AMOUNT_KEY, direction: 'DESC' },
  smallest: { ...AMOUNT_KEY, direction: 'ASC' },
};

const FILTER_CONDITIONS = {
  yearId: 'year_id = $yearId',
  memberId: 'member_id = $memberId',
  category: 'category = $category',
  costType: 'lower(cost_type) = lower($costType)',
  status: 'status = $status',
  q: 'search_vector @@ build_claim_query($yearId, $q)',
};

const SELECT_CLAIMS_SQL = `
  SELECT id, member_id AS "memberId",
    (SELECT name FROM members WHERE members.id = member_id) AS "memberName",
    year_id AS "yearId", category, date, cost_type AS "costType", description,
    short_description AS "shortDescription", amount_pence AS "amountPence", status,
    status_reason AS "statusReason", claim_number AS reference, claimed_pence AS "claimedPence",
    paid_pence AS "paidPence", not_paid_pence AS "notPaidPence", repaid_pence AS "repaidPence"
  FROM claims
  WHERE NOT is_aggregate`;

function toClaim(row) {
  const sourceUrl = getIpsaUrl(row.memberId, row.memberName);
  return { ...row, supplier: null, published: true, sourceUrl };
}

function getFilterSql(filters) {
  return Object.keys(FILTER_CONDITIONS)
    .filter((name) => filters[name] !== undefined)
    .map((name) => FILTER_CONDITIONS[name])
    .join(' AND ');
}

async function sumMatches(database, filters) {
  // claim_statistics has the sums for every combination of the other filters.
  const sourceSql =
    filters.memberId || filters.q
      ? '(SELECT *, 1 AS claim_count FROM claims WHERE NOT is_aggregate) AS itemised_claims'
      : 'claim_statistics';
  const [sums] = await selectRows(
    database,
    `SELECT coalesce(sum(claim_count), 0) AS "claimCount",
       coalesce(sum(amount_pence), 0)::bigint AS "amountPence"
     FROM ${sourceSql}
     WHERE ${getFilterSql(filters)}`,
    { bind: filters },
  );
  return sums;
}

/** Checks the year and member of a list request. Returns them with its filters and totals. */
export async function resolveClaimList(database, parameters) {
  const { yearId, memberId, category, costType, status, q = '', sort = 'newest' } = parameters;
  const year = await getYear(database, { yearId });
  const member = memberId ? await getMember(database, { memberId }) : null;
  const words = q.trim() || undefined;
  const filters = { yearId: year.id, memberId, category, costType, status, q: words, sort };
  const searchedMemberCount = member ? 1 : year.claimMemberCount;
  const matches = { ...(await sumMatches(database, filters)), searchedMemberCount };
  return { year, member, filters, matches };
}

export function getClaimPosition(claim, sort) {
  return [claim[SORTS[sort].field], claim.id];
}

/** Returns up to `limit` claims of a list: those after `position`, or the first if it is null. */
export async function findClaims(database, { filters, matches }, { position, limit }) {
  if (matches.claimCount === 0) return [];
  const { column, direction } = SORTS[filters.sort];
  // Walking the date or amount index for a few matches reads most of the year. No index matches
  // "+ 0", so PostgreSQL finds the matches first and then sorts them.
  const sortKey = matches.claimCount < MIN_INDEX_ORDER_MATCH_COUNT ? `${column} + 0` : column;
  const operator = direction === 'DESC' ? '<' : '>';
  const positionSql = position ? `AND (${sortKey}, id) ${operator} ($sortValue, $claimId)` : '';
  const rows = await selectRows(
    database,
    `${SELECT_CLAIMS_SQL} AND ${getFilterSql(filters)} ${positionSql}
     ORDER BY ${sortKey} ${direction}, id ${direction}
     LIMIT $limit`,
    { bind: { ...filters, sortValue: position?.[0], claimId: position?.[1], limit } },
  );
  return rows.map(toClaim);
}

export async function listClaims(database, { cursor, ...parameters }) {
  const claimList = await resolveClaimList(database, parameters);
  const { filters, matches } = claimList;
  const positionSchema = z.tuple([SORTS[filters.sort].schema, z.string().regex(/^[\w-]+$/)]);
  const position = decodeCursor(cursor, { listIdentity: filters, positionSchema });

  const claims = await findClaims(database, claimList, { position, limit: PAGE_SIZE + 1 });
  const page = createPage(claims, {
    pageSize: PAGE_SIZE,
    listIdentity: filters,
    getPosition: (claim) => getClaimPosition(claim, filters.sort),
  });
  return { ...page, matches };
}

/** Returns the itemised claims of `claimIds` in that order, omitting those that do not exist. */
export async function getClaimsByIds(database, { claimIds, transaction }) {
  const rows = await selectRows(
    database,
    `${SELECT_CLAIMS_SQL} AND id = ANY($claimIds) ORDER BY array_position($claimIds, id)`,
    { bind: { claimIds }, transaction },
  );
  return rows.map(toClaim);
}

export async function getClaim(database, { claimId }) {
  const [claim] = await getClaimsByIds(database, { claimIds: [claimId] });
  if (!claim) throw new NotFoundError('claim_not_found', 'No itemised claim has this id.');
  return claim;
}
