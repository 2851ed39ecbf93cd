import { selectRows } from '../database/selectRows.js';
import { NotFoundError } from '../http/errors.js';

/** IPSA publishes a year's totals in the November after it ends. Null once they are loaded. */
export function getAnnualTotalsDueDate(year) {
  return year.hasAnnualTotals ? null : `${year.endDate.slice(0, 4)}-11-01`;
}

const YEAR_COLUMNS_SQL = `
  id, start_date AS "startDate", end_date AS "endDate", release_date AS "releaseDate",
  has_annual_totals AS "hasAnnualTotals"`;

/** The default year comes first: the newest with annual totals, or else the newest. */
const DEFAULT_YEAR_ORDER_SQL = 'has_annual_totals DESC, id DESC';

export async function listYears(database) {
  const years = await selectRows(
    database,
    `SELECT ${YEAR_COLUMNS_SQL},
       row_number() OVER (ORDER BY ${DEFAULT_YEAR_ORDER_SQL}) = 1 AS "isCurrent",
       -- Only a general election starts a membership for most of a year's members.
       2 * (SELECT count(*) FROM memberships WHERE from_date BETWEEN start_date AND end_date)
         > sitting_member_count AS "isElectionYear"
     FROM financial_years
     ORDER BY id DESC`,
  );
  return {
    items: years.map((year) => ({ ...year, annualTotalsDueDate: getAnnualTotalsDueDate(year) })),
  };
}

/** Returns the year `yearId`, or the default year if `yearId` is undefined. */
export async function getYear(database, { yearId = null, transaction }) {
  const [year] = await selectRows(
    database,
    `SELECT ${YEAR_COLUMNS_SQL}, claim_member_count AS "claimMemberCount"
     FROM financial_years
     WHERE id = coalesce($yearId, id)
     ORDER BY ${DEFAULT_YEAR_ORDER_SQL}
     LIMIT 1`,
    { bind: { yearId }, transaction },
  );
  if (!year) throw new NotFoundError('year_not_found', 'The financial year is not loaded.');
  return year;
}
