import { rebuildMemberYears } from './memberYears.js';

const UPDATE_YEAR_FLAGS_SQL = `
  UPDATE financial_years
  SET has_annual_totals = EXISTS (SELECT FROM member_totals WHERE year_id = financial_years.id)`;

const UPDATE_YEAR_COUNTS_SQL = `
  UPDATE financial_years
  SET sitting_member_count = (
        SELECT count(*) FROM member_years WHERE year_id = financial_years.id AND is_member
      ),
      claim_member_count = (
        SELECT count(DISTINCT member_id) FROM claims
        WHERE year_id = financial_years.id AND NOT is_aggregate
      )`;

// Files before 2013-14 leave budgets empty, and there zero spend is the only sign of no budget.
const NO_BUDGET_SQL = `(budget_state = 'none' OR budget_state = 'not_published' AND amount_pence = 0)`;

const UPDATE_RANKS_SQL = `
  WITH classified AS (
    SELECT member_id, year_id, measure, amount_pence,
           is_member AND amount_pence IS NOT NULL AS is_ranked,
           NOT is_part_year AND NOT (measure = 'accommodation' AND ${NO_BUDGET_SQL}) AS is_typical
    FROM member_totals JOIN member_years USING (member_id, year_id)
  ),
  ranked AS (
    SELECT member_id, year_id, measure,
           CASE WHEN is_ranked THEN rank() OVER by_amount END AS national_rank,
           CASE WHEN is_ranked THEN count(*) OVER (by_amount RANGE CURRENT ROW) END AS tie_count,
           is_ranked AND is_typical AS is_in_median
    FROM classified
    WINDOW by_amount AS (PARTITION BY year_id, measure, is_ranked ORDER BY amount_pence DESC)
  )
  UPDATE member_totals AS stored
  SET national_rank = ranked.national_rank,
      tie_count = ranked.tie_count,
      is_in_median = ranked.is_in_median
  FROM ranked
  WHERE (stored.member_id, stored.year_id, stored.measure)
      = (ranked.member_id, ranked.year_id, ranked.measure)
    AND (stored.national_rank, stored.tie_count, stored.is_in_median)
      IS DISTINCT FROM (ranked.national_rank, ranked.tie_count, ranked.is_in_median)`;

// The cast to numeric makes a half penny round away from zero instead of to the even penny.
const MEDIAN_SQL = `round((
  percentile_cont(0.5) WITHIN GROUP (ORDER BY amount_pence) FILTER (WHERE is_in_median)
)::numeric)`;

const INSERT_STATISTICS_SQL = `
  WITH parties AS (
    SELECT year_id, measure, party, ${MEDIAN_SQL} AS median_pence, count(*) AS member_count,
           min(party_abbreviation) AS abbreviation, min(party_colour) AS colour
    FROM member_totals JOIN member_years USING (member_id, year_id)
    WHERE is_in_median
    GROUP BY year_id, measure, party
  )
  INSERT INTO year_statistics (
    year_id, measure, ranked_member_count, ranked_sum_pence, published_member_count,
    published_sum_pence, median_pence, median_member_count, party_medians
  )
  SELECT year_id, measure,
         count(national_rank),
         coalesce(sum(amount_pence) FILTER (WHERE national_rank IS NOT NULL), 0),
         count(amount_pence),
         coalesce(sum(amount_pence), 0),
         ${MEDIAN_SQL},
         count(*) FILTER (WHERE is_in_median),
         (
           SELECT coalesce(jsonb_agg(
             jsonb_build_object(
               'party', party, 'partyAbbreviation', abbreviation, 'partyColour', colour,
               'medianPence', median_pence, 'memberCount', member_count
             ) ORDER BY member_count DESC, party
           ), '[]')
           FROM parties
           WHERE (parties.year_id, parties.measure) = (member_totals.year_id, member_totals.measure)
         )
  FROM member_totals
  GROUP BY year_id, measure`;

/**
 * Recomputes everything that combines parts: each member's years, ranks and medians.
 * It reads only the database, so it is right whichever parts the import changed.
 */
export async function rebuildDerivedRows(writer) {
  await writer.query(UPDATE_YEAR_FLAGS_SQL);
  await rebuildMemberYears(writer);
  await writer.query('ANALYZE member_years, member_totals');
  await writer.query(UPDATE_YEAR_COUNTS_SQL);
  await writer.query(UPDATE_RANKS_SQL);
  await writer.destroy(writer.models.YearStatistic);
  await writer.query(INSERT_STATISTICS_SQL);
}
