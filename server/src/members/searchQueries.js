import { selectRows } from '../database/selectRows.js';
import { getYear } from '../years/queries.js';
import { MEMBER_SUMMARY_COLUMNS_SQL, toMemberSummary } from './memberSummary.js';

const MAX_RESULT_COUNT = 20;

const RESULT_COLUMNS_SQL = `${MEMBER_SUMMARY_COLUMNS_SQL}, constituency, is_member AS "isMember",
  (SELECT service_periods FROM members WHERE id = member_id) AS "servicePeriods"`;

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
  SELECT ${RESULT_COLUMNS_SQL}, is_exact AS "isExact"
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

// Two swapped letters change four trigrams, which leaves too few in a short name to be similar.
const WHOLE_WORDS_SQL = `
  SELECT ${RESULT_COLUMNS_SQL}
  FROM member_years
  WHERE year_id = $yearId AND ' ' || search_text || ' ' LIKE ANY (ARRAY(
    SELECT '% ' || normalize_search_text(text) || ' %' FROM unnest($texts::text[]) AS text
  ))
  ORDER BY is_member DESC, sort_name, member_id
  LIMIT ${MAX_RESULT_COUNT}`;

/** Returns `text` with each pair of adjacent characters swapped: "abc" → ["bac", "acb"]. */
function listTranspositions(text) {
  const characters = [...text];
  return characters
    .slice(1)
    .map((next, index) => characters.toSpliced(index, 2, next, characters[index]).join(''));
}

async function findMatches(database, { q, yearId }) {
  const rows = await selectRows(database, SEARCH_SQL, { bind: { q, yearId } });
  if (rows[0]?.isExact) return rows;
  const bind = { texts: listTranspositions(q), yearId };
  const transposedRows = await selectRows(database, WHOLE_WORDS_SQL, { bind });
  return transposedRows.length > 0 ? transposedRows : rows;
}

/** Returns the exact matches of `q`, or else the rows that differ from it by a typo. */
export async function searchMembers(database, { q, yearId }) {
  const year = await getYear(database, { yearId });
  const rows = await findMatches(database, { q, yearId: year.id });
  return {
    items: rows.map((row) => ({
      ...toMemberSummary(row),
      isMember: row.isMember,
      servicePeriods: row.servicePeriods,
    })),
  };
}
