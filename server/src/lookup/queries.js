import { selectRows } from '../database/selectRows.js';
import { MEMBER_SUMMARY_COLUMNS_SQL, toMemberSummary } from '../members/memberSummary.js';
import { getYear } from '../years/queries.js';

/** The same ONS code can occur in both boundary sets. Null for a postcode outside every seat. */
const SEAT_KEY_SQL = `boundary_set || ' ' || ons_code AS "seatKey"`;

const MEMBERSHIPS_SQL = `
  SELECT ${MEMBER_SUMMARY_COLUMNS_SQL}, constituency_name AS constituency, ${SEAT_KEY_SQL},
    boundary_set AS "boundarySet", from_date AS "fromDate", to_date AS "toDate"
  FROM memberships
  JOIN constituencies ON constituencies.id = constituency_id
  JOIN member_years USING (member_id)`;

/** Returns the PostcodeGroup rows of the district `outcode`, with `units` as "AA AB ...". */
export function listPostcodeGroups(database, { outcode }) {
  return selectRows(
    database,
    `SELECT sector, boundary_set AS "boundarySet", ${SEAT_KEY_SQL},
       array_to_string(units, ' ') AS units
     FROM postcode_groups
     WHERE sector BETWEEN $firstSector AND $lastSector
     ORDER BY boundary_set`,
    { bind: { firstSector: `${outcode} 0`, lastSector: `${outcode} 9` } },
  );
}

/** Returns each seat's memberships in the year, oldest first, and its holder today, by seat key. */
export async function getSeatIndex(database, { yearId }) {
  const year = await getYear(database, { yearId });
  const yearRows = await selectRows(
    database,
    `${MEMBERSHIPS_SQL}
     WHERE year_id = $id AND from_date <= $endDate AND coalesce(to_date, 'infinity') >= $startDate
     ORDER BY from_date`,
    { bind: year },
  );
  const currentRows = await selectRows(
    database,
    `${MEMBERSHIPS_SQL} WHERE to_date IS NULL AND year_id = (SELECT max(id) FROM financial_years)`,
  );

  const memberships = {};
  for (const row of yearRows) {
    memberships[row.seatKey] ??= [];
    memberships[row.seatKey].push({
      ...toMemberSummary(row),
      fromDate: row.fromDate,
      toDate: row.toDate,
    });
  }
  return {
    yearId: year.id,
    boundarySets: [...new Set(yearRows.map((row) => row.boundarySet))],
    memberships,
    holders: Object.fromEntries(currentRows.map((row) => [row.seatKey, toMemberSummary(row)])),
  };
}
