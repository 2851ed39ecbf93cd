import { selectRows } from '../database/selectRows.js';
import { getYear } from '../years/queries.js';
import { MEMBER_SUMMARY_COLUMNS_SQL, toMemberSummary } from './memberSummary.js';

const MAX_RESULT_COUNT = 20;

// The trigram index finds similar rows. A row is exact if each word typed starts one of its words.
// A typo is compared with whole words, or any longer word with the same start would rank above it.
const SEARCH_SQL = `
  WITH matches AS (
    SELECT member_years.*,
      ' ' || search_text LIKE ALL (ARRAY(
        SELECT '% ' || word || '%' FROM string_to_table(normalize_search_text($q), ' ') AS word
      )) AS is_exact
    FROM member_years
    WHERE year_id = $yearId AND normalize_search_text($q) <% search_text
  )
  SELECT ${MEMBER_SUMMARY_COLUMNS_SQL}, constituency, is_member AS "isMember",
    (SELECT service_periods FROM members WHERE id = member_id) AS "servicePeriods"
  FROM matches AS member_years
  WHERE is_exact OR NOT EXISTS (SELECT FROM matches WHERE is_exact)
  ORDER BY is_exact AND is_member DESC,
    CASE WHEN is_exact THEN word_similarity(normalize_search_text($q), search_text)
      ELSE strict_word_similarity(normalize_search_text($q), search_text)
        + word_similarity(normalize_search_text($q), search_name)
    END DESC,
    is_member DESC,
    strpos(' ' || search_name, ' ' || normalize_search_text($q)) = 0, sort_name, member_id
  LIMIT ${MAX_RESULT_COUNT}`;

/** Returns the exact matches of `q`, or else the rows that differ from it by a typo. */
export async function searchMembers(database, { q, yearId }) {
  const year = await getYear(database, { yearId });
  const rows = await selectRows(database, SEARCH_SQL, { bind: { q, yearId: year.id } });
  return {
    items: rows.map((row) => ({
      ...toMemberSummary(row),
      isMember: row.isMember,
      servicePeriods: row.servicePeriods,
    })),
  };
}
