import { readClaims } from '../parsers/claims.js';

const UNCHANGED_COLUMNS = `
  member_id, year_id, date, amount_pence, is_aggregate, category, status, source_category,
  claim_number, description, short_description, status_reason,
  claimed_pence, paid_pence, not_paid_pence, repaid_pence`;

/** Numbers the repeats of identical rows, and gives each cost type its most frequent spelling. */
const CREATE_YEAR_CLAIMS_SQL = `
  CREATE TEMPORARY TABLE year_claims AS
  SELECT id || coalesce('-' || nullif(row_number() OVER (PARTITION BY id), 1), '') AS id,
         spellings.spelling AS cost_type, ${UNCHANGED_COLUMNS}
  FROM parsed_claims
  JOIN (
    SELECT cost_type,
           first_value(cost_type) OVER (
             PARTITION BY lower(cost_type) ORDER BY count(*) DESC, cost_type COLLATE "C"
           ) AS spelling
    FROM parsed_claims
    GROUP BY cost_type
  ) AS spellings USING (cost_type)`;

const DELETE_REMOVED_SQL = `
  WITH removed AS (
    DELETE FROM claims
    WHERE year_id = $1 AND NOT EXISTS (SELECT FROM year_claims WHERE year_claims.id = claims.id)
    RETURNING 1
  )
  SELECT count(*) AS "removedCount" FROM removed`;

const UPDATE_SPELLINGS_SQL = `
  UPDATE claims SET cost_type = year_claims.cost_type
  FROM year_claims
  WHERE claims.year_id = $1 AND claims.id = year_claims.id
    AND claims.cost_type <> year_claims.cost_type`;

// Ordered by member so that one member's claims share few pages.
const INSERT_ADDED_SQL = `
  WITH added AS (
    INSERT INTO claims (id, cost_type, ${UNCHANGED_COLUMNS}, search_vector)
    SELECT id, cost_type, ${UNCHANGED_COLUMNS},
           build_claim_vector(year_id, normalize_search_text(
             concat_ws(' ', description, short_description, cost_type)
           ))
    FROM year_claims
    WHERE id IN (SELECT id FROM year_claims EXCEPT SELECT id FROM claims WHERE year_id = $1)
    ORDER BY member_id, category, date
    RETURNING 1
  )
  SELECT count(*) AS "addedCount" FROM added`;

const INSERT_STATISTICS_SQL = `
  INSERT INTO claim_statistics (year_id, category, cost_type, status, claim_count, amount_pence)
  SELECT year_id, category, cost_type, status, count(*), sum(amount_pence)
  FROM year_claims
  WHERE NOT is_aggregate
  GROUP BY year_id, category, cost_type, status`;

/**
 * Makes one year's claims equal to the file, writing only the rows that differ. The rows stream
 * into PostgreSQL, which does all work that needs the whole file, so memory use is constant.
 */
export async function loadClaims(writer, { path, year }, { memberIds }) {
  const { Claim, ClaimStatistic } = writer.models;
  await writer.query('CREATE TEMPORARY TABLE parsed_claims AS SELECT * FROM claims WITH NO DATA');
  const rowCount = await writer.copyRows(Claim, readClaims(path, { yearId: year.id, memberIds }), {
    tableName: 'parsed_claims',
  });
  await writer.query(CREATE_YEAR_CLAIMS_SQL);
  await writer.query('ANALYZE year_claims (id)');

  const [{ removedCount }] = await writer.query(DELETE_REMOVED_SQL, [year.id]);
  await writer.query(UPDATE_SPELLINGS_SQL, [year.id]);
  const [{ addedCount }] = await writer.query(INSERT_ADDED_SQL, [year.id]);
  await writer.destroy(ClaimStatistic, { yearId: year.id });
  await writer.query(INSERT_STATISTICS_SQL);
  await writer.query('DROP TABLE parsed_claims, year_claims');
  return { rowCount, addedCount, removedCount };
}
