import { selectRows } from '../database/selectRows.js';
import { getYear } from '../years/queries.js';
import { findMeasure, pickByMeasure } from './measures.js';
import { MEMBER_SUMMARY_COLUMNS_SQL, toMemberSummary } from './memberSummary.js';

const TABLE_SQL = `
  SELECT ${MEMBER_SUMMARY_COLUMNS_SQL}, constituency, party_abbreviation AS "partyAbbreviation",
    is_part_year AS "isPartYear", left_during_year AS "leftDuringYear", periods,
    coalesce(totals, '[]') AS totals
  FROM member_years, LATERAL (
    SELECT max(amount_pence) FILTER (WHERE measure = 'total') AS total_pence,
      json_agg(json_build_object(
        'measure', measure, 'amountPence', amount_pence, 'nationalRank', national_rank,
        'tieCount', tie_count, 'budgetState', budget_state
      )) AS totals
    FROM member_totals
    WHERE member_id = member_years.member_id AND year_id = $yearId
  ) AS measures
  WHERE year_id = $yearId AND is_member
  ORDER BY total_pence DESC NULLS LAST, sort_name, member_id`;

function toTableRow(row) {
  return {
    ...toMemberSummary(row),
    partyAbbreviation: row.partyAbbreviation ?? row.party,
    isPartYear: row.isPartYear,
    leftDuringYear: row.leftDuringYear,
    periods: row.isPartYear ? row.periods : [],
    hasAccommodationBudget: findMeasure(row.totals, 'accommodation')?.budgetState !== 'none',
    amountsPence: pickByMeasure(row.totals, 'amountPence'),
    ranks: pickByMeasure(row.totals, 'nationalRank'),
    tieCounts: pickByMeasure(row.totals, 'tieCount'),
  };
}

function listParties(tableRows, partyMedians) {
  const parties = new Map();
  for (const { party, partyAbbreviation, partyColour } of tableRows) {
    const median = partyMedians.find((partyMedian) => partyMedian.party === party);
    parties.set(party, {
      party,
      partyAbbreviation,
      partyColour,
      memberCount: (parties.get(party)?.memberCount ?? 0) + 1,
      fullYearMemberCount: median?.memberCount ?? 0,
      typicalTotalPence: median?.medianPence ?? null,
    });
  }
  return [...parties.values()].sort(
    (first, second) =>
      second.memberCount - first.memberCount || first.party.localeCompare(second.party),
  );
}

function toOverview(statistics) {
  const total = findMeasure(statistics, 'total');
  return {
    amountsPence: pickByMeasure(statistics, 'publishedSumPence'),
    memberCount: total.rankedMemberCount,
    nonMemberCount: total.publishedMemberCount - total.rankedMemberCount,
    nonMemberTotalPence: total.publishedSumPence - total.rankedSumPence,
  };
}

export async function getNationalTable(database, { yearId }) {
  const year = await getYear(database, { yearId });
  const [rows, statistics] = await Promise.all([
    selectRows(database, TABLE_SQL, { bind: { yearId: year.id } }),
    database.models.YearStatistic.findAll({ where: { yearId: year.id }, raw: true }),
  ]);
  const items = rows.map(toTableRow);
  const total = findMeasure(statistics, 'total');

  return {
    yearId: year.id,
    hasAnnualTotals: year.hasAnnualTotals,
    releaseDate: year.releaseDate,
    items,
    rankedMemberCount: total?.rankedMemberCount ?? 0,
    typicalPence: pickByMeasure(statistics, 'medianPence'),
    typicalMemberCounts: pickByMeasure(statistics, 'medianMemberCount'),
    overview: total ? toOverview(statistics) : null,
    parties: listParties(items, total?.partyMedians ?? []),
  };
}
