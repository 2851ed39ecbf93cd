import { CATEGORIES, MEASURES } from '../../../common/categories.js';
import { selectRows } from '../database/selectRows.js';
import { NotFoundError } from '../http/errors.js';
import { getIpsaUrl, getParliamentUrl } from '../sources/links.js';
import { getAnnualTotalsDueDate, getYear } from '../years/queries.js';
import { findMeasure, pickByMeasure } from './measures.js';
import { MEMBER_SUMMARY_COLUMNS_SQL, toMemberSummary } from './memberSummary.js';

const PROFILE_MEMBER_SQL = `
  SELECT ${MEMBER_SUMMARY_COLUMNS_SQL}, constituency, is_member AS "isMember", periods,
    is_part_year AS "isPartYear", left_during_year AS "leftDuringYear",
    has_claim_rows AS "hasClaimRows", members.name AS "latestName", is_current AS "isCurrent",
    service_periods AS "servicePeriods", party_history -> -1 ->> 'name' AS "latestParty",
    (SELECT constituency_name FROM memberships WHERE member_id = $memberId AND to_date IS NULL
     LIMIT 1) AS "currentConstituency",
    ARRAY(
      SELECT year_id FROM member_years WHERE member_id = $memberId AND is_member
      ORDER BY year_id DESC
    ) AS "memberYearIds"
  FROM member_years JOIN members ON members.id = member_id
  WHERE member_id = $memberId AND year_id = $yearId`;

/** One row for each of $measures, in the shape of the API's CategoryTotal. */
const PROFILE_MEASURES_SQL = `
  SELECT measures.measure, amount_pence AS "amountPence", national_rank AS "nationalRank",
    tie_count AS "tieCount", coalesce(ranked_member_count, 0) AS "rankedMemberCount",
    median_pence AS "typicalPence", coalesce(median_member_count, 0) AS "typicalMemberCount",
    coalesce(budget_state, 'not_published') AS "budgetState", budget_pence AS "budgetPence",
    budget_reason AS "budgetReason", claim_sums.*
  FROM unnest($measures::text[]) AS measures (measure)
  LEFT JOIN member_totals AS totals
    ON totals.measure = measures.measure AND totals.year_id = $yearId AND member_id = $memberId
  LEFT JOIN year_statistics AS statistics
    ON statistics.measure = measures.measure AND statistics.year_id = $yearId
  CROSS JOIN LATERAL (
    SELECT count(*) AS "itemisedClaimCount", coalesce(sum(amount_pence), 0) AS "itemisedClaimsPence"
    FROM claims
    WHERE year_id = $yearId AND member_id = $memberId AND category = measures.measure
      AND NOT is_aggregate
  ) AS claim_sums`;

function createMemberNotFoundError() {
  return new NotFoundError('member_not_found', 'No member has this id.');
}

export async function getMember(database, { memberId, transaction }) {
  const member = await database.models.Member.findByPk(memberId, { raw: true, transaction });
  if (!member) throw createMemberNotFoundError();
  return member;
}

/** Returns `{ image, hash }`, or null. `variant` names a JPEG column of Portrait. */
export function getPortrait(database, { memberId, variant = 'graphicJpeg', transaction }) {
  const { Portrait } = database.models;
  const attributes = [
    [Portrait.getAttributes()[variant].field, 'image'],
    ['content_hash', 'hash'],
  ];
  return Portrait.findByPk(memberId, { attributes, raw: true, transaction });
}

/** A seat is matched by name, because its id changes with each boundary review. */
async function findOtherSeatHolder(database, { memberId, constituency, transaction }) {
  const [holder] = await selectRows(
    database,
    `SELECT ${MEMBER_SUMMARY_COLUMNS_SQL}, constituency_name AS constituency
     FROM memberships JOIN member_years USING (member_id)
     WHERE to_date IS NULL AND constituency_name = $constituency AND member_id <> $memberId
     ORDER BY year_id DESC
     LIMIT 1`,
    { bind: { memberId, constituency }, transaction },
  );
  return holder ? toMemberSummary(holder) : null;
}

function toCategoryTotal({ measure, ...figures }) {
  return { category: measure, ...figures };
}

/** Returns the body of GET /members/{memberId}. Every member has a MemberYear row in every year. */
export async function getMemberProfile(database, { memberId, yearId, transaction }) {
  const year = await getYear(database, { yearId, transaction });
  const queryOptions = { bind: { memberId, yearId: year.id, measures: MEASURES }, transaction };
  const [member] = await selectRows(database, PROFILE_MEMBER_SQL, queryOptions);
  if (!member) throw createMemberNotFoundError();
  const measures = await selectRows(database, PROFILE_MEASURES_SQL, queryOptions);

  const { memberId: id, ...summary } = toMemberSummary(member);
  const { constituency, currentConstituency } = member;
  const total = findMeasure(measures, 'total');
  const categories = CATEGORIES.map((category) => toCategoryTotal(findMeasure(measures, category)));

  return {
    id,
    ...summary,
    sourceUrl: getIpsaUrl(id, member.latestName),
    parliamentUrl: getParliamentUrl(id, 'career'),
    servicePeriods: member.servicePeriods,
    isCurrentMember: member.isCurrent,
    currentSeat: currentConstituency && {
      constituency: currentConstituency,
      party: member.latestParty,
    },
    currentMember: await findOtherSeatHolder(database, { memberId, constituency, transaction }),
    yearId: year.id,
    hasAnnualTotals: year.hasAnnualTotals,
    releaseDate: year.releaseDate,
    annualTotalsDueDate: getAnnualTotalsDueDate(year),
    isMember: member.isMember,
    memberYearIds: member.memberYearIds,
    periods: member.periods,
    isPartYear: member.isPartYear,
    leftDuringYear: member.leftDuringYear,
    totalPence: total.amountPence,
    totalRank: total.nationalRank,
    totalTieCount: total.tieCount,
    rankedMemberCount: total.rankedMemberCount,
    typicalTotalPence: total.typicalPence,
    fullYearMemberCount: total.typicalMemberCount,
    categories,
    itemisedClaimCount: categories.reduce((count, row) => count + row.itemisedClaimCount, 0),
    hasClaimRows: member.hasClaimRows,
  };
}

export async function getMemberTrend(database, { memberId }) {
  const { MemberTotal, MemberYear, YearStatistic } = database.models;
  const [memberYears, totals, statistics] = await Promise.all([
    MemberYear.findAll({ where: { memberId }, order: ['yearId'], raw: true }),
    MemberTotal.findAll({ where: { memberId }, raw: true }),
    YearStatistic.findAll({ attributes: ['yearId', 'measure', 'medianPence'], raw: true }),
    getMember(database, { memberId }),
  ]);

  const items = memberYears.flatMap(({ yearId, isMember, isPartYear, leftDuringYear, periods }) => {
    const isSameYear = (row) => row.yearId === yearId;
    const yearStatistics = statistics.filter(isSameYear);
    // Only a year with annual totals has statistics.
    if (yearStatistics.length === 0) return [];
    // Costs published after leaving would read as a year in office, so that year is a gap.
    const amountsPence = pickByMeasure(isMember ? totals.filter(isSameYear) : [], 'amountPence');
    const typicalPence = pickByMeasure(yearStatistics, 'medianPence');
    return {
      yearId,
      isMember,
      isPartYear,
      leftDuringYear,
      periods,
      totalPence: amountsPence.total,
      medianPence: typicalPence.total,
      amountsPence,
      typicalPence,
    };
  });
  return { items };
}
