import { CATEGORIES } from '../../../common/categories.js';
import { selectRows } from '../database/selectRows.js';
import { NotFoundError } from '../http/errors.js';
import { getIpsaUrl, getParliamentUrl } from '../sources/links.js';
import { getAnnualTotalsDueDate, getYear } from '../years/queries.js';
import { findMeasure, pickByMeasure } from './measures.js';
import { MEMBER_SUMMARY_COLUMNS_SQL, toMemberSummary } from './memberSummary.js';

export async function getMember(database, { memberId, transaction }) {
  const member = await database.models.Member.findByPk(memberId, { raw: true, transaction });
  if (!member) throw new NotFoundError('member_not_found', 'No member has this id.');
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

async function findCurrentSeat(database, { member, transaction }) {
  const membership = await database.models.Membership.findOne({
    where: { memberId: member.id, toDate: null },
    raw: true,
    transaction,
  });
  if (!membership) return null;
  return { constituency: membership.constituencyName, party: member.partyHistory.at(-1).name };
}

function sumItemisedClaimsByCategory(database, { memberId, yearId, transaction }) {
  return selectRows(
    database,
    `SELECT category AS measure, count(*) AS "claimCount", sum(amount_pence) AS "amountPence"
     FROM claims
     WHERE year_id = $yearId AND member_id = $memberId AND NOT is_aggregate
     GROUP BY category`,
    { bind: { memberId, yearId }, transaction },
  );
}

function toCategoryTotal(category, { totals, statistics, claimSums }) {
  const total = findMeasure(totals, category);
  const statistic = findMeasure(statistics, category);
  const claimSum = findMeasure(claimSums, category);
  return {
    category,
    amountPence: total?.amountPence ?? null,
    nationalRank: total?.nationalRank ?? null,
    tieCount: total?.tieCount ?? null,
    rankedMemberCount: statistic?.rankedMemberCount ?? 0,
    typicalPence: statistic?.medianPence ?? null,
    typicalMemberCount: statistic?.medianMemberCount ?? 0,
    budgetState: total?.budgetState ?? 'not_published',
    budgetPence: total?.budgetPence ?? null,
    budgetReason: total?.budgetReason ?? null,
    itemisedClaimCount: claimSum?.claimCount ?? 0,
    itemisedClaimsPence: claimSum?.amountPence ?? 0,
  };
}

/** Returns the body of GET /members/{memberId}. */
export async function getMemberProfile(database, { memberId, yearId, transaction }) {
  const { MemberTotal, MemberYear, YearStatistic } = database.models;
  const findRows = (model, where, order) => model.findAll({ where, order, raw: true, transaction });

  const year = await getYear(database, { yearId, transaction });
  const member = await getMember(database, { memberId, transaction });
  const memberYears = await findRows(MemberYear, { memberId }, [['yearId', 'DESC']]);
  const memberYear = memberYears.find((row) => row.yearId === year.id);
  const key = { memberId, yearId: year.id };
  const totals = await findRows(MemberTotal, key);
  const statistics = await findRows(YearStatistic, { yearId: year.id });
  const claimSums = await sumItemisedClaimsByCategory(database, { ...key, transaction });

  const { memberId: id, ...summary } = toMemberSummary(memberYear);
  const total = findMeasure(totals, 'total');
  const totalStatistic = findMeasure(statistics, 'total');
  const { constituency } = memberYear;

  return {
    id,
    ...summary,
    sourceUrl: getIpsaUrl(id, member.name),
    parliamentUrl: getParliamentUrl(id, 'career'),
    servicePeriods: member.servicePeriods,
    isCurrentMember: member.isCurrent,
    currentSeat: await findCurrentSeat(database, { member, transaction }),
    currentMember: await findOtherSeatHolder(database, { memberId, constituency, transaction }),
    yearId: year.id,
    hasAnnualTotals: year.hasAnnualTotals,
    releaseDate: year.releaseDate,
    annualTotalsDueDate: getAnnualTotalsDueDate(year),
    isMember: memberYear.isMember,
    memberYearIds: memberYears.filter((row) => row.isMember).map((row) => row.yearId),
    periods: memberYear.periods,
    isPartYear: memberYear.isPartYear,
    leftDuringYear: memberYear.leftDuringYear,
    totalPence: total?.amountPence ?? null,
    totalRank: total?.nationalRank ?? null,
    totalTieCount: total?.tieCount ?? null,
    rankedMemberCount: totalStatistic?.rankedMemberCount ?? 0,
    typicalTotalPence: totalStatistic?.medianPence ?? null,
    fullYearMemberCount: totalStatistic?.medianMemberCount ?? 0,
    categories: CATEGORIES.map((category) =>
      toCategoryTotal(category, { totals, statistics, claimSums }),
    ),
    itemisedClaimCount: claimSums.reduce((count, row) => count + row.claimCount, 0),
    hasClaimRows: memberYear.hasClaimRows,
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
