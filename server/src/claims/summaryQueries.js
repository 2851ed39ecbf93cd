import { selectRows } from '../database/selectRows.js';
import { getMember } from '../members/queries.js';
import { getYear } from '../years/queries.js';

/** IPSA's travel categories say whose travel it was. */
const TRAVEL_QUALIFIERS = {
  'mp travel': 'MP',
  'staff travel': 'Staff',
  'dependant travel': 'Dependants',
};

export async function listCostTypes(database, { yearId, category = null }) {
  const year = await getYear(database, { yearId });
  const items = await selectRows(
    database,
    `SELECT cost_type AS "costType", sum(claim_count) AS "claimCount",
       sum(amount_pence)::bigint AS "amountPence"
     FROM claim_statistics
     WHERE year_id = $yearId AND category = coalesce($category, category)
     GROUP BY cost_type
     ORDER BY lower(cost_type)`,
    { bind: { yearId: year.id, category } },
  );
  return { items };
}

export async function getClaimSummary(database, { memberId, yearId, category = null }) {
  const year = await getYear(database, { yearId });
  await getMember(database, { memberId });
  const bind = { memberId, yearId: year.id, category };
  const memberClaimsSql = `claims
    WHERE year_id = $yearId AND member_id = $memberId AND category = coalesce($category, category)`;

  const [memberYear, costTypes, aggregates] = await Promise.all([
    database.models.MemberYear.findOne({ where: { memberId, yearId: year.id }, raw: true }),
    selectRows(
      database,
      `SELECT cost_type AS "costType", count(*) AS "claimCount", sum(amount_pence) AS "amountPence"
       FROM ${memberClaimsSql} AND NOT is_aggregate
       GROUP BY cost_type
       ORDER BY "amountPence" DESC, cost_type`,
      { bind },
    ),
    selectRows(
      database,
      `SELECT category, cost_type AS "costType", lower(source_category) AS "sourceCategory",
         sum(amount_pence) AS "amountPence"
       FROM ${memberClaimsSql} AND is_aggregate
       GROUP BY category, cost_type, "sourceCategory"
       ORDER BY "amountPence" DESC, cost_type, "sourceCategory"`,
      { bind },
    ),
  ]);

  return {
    hasClaimRows: memberYear.hasClaimRows,
    itemisedClaimCount: costTypes.reduce((count, row) => count + row.claimCount, 0),
    itemisedClaimsPence: costTypes.reduce((sum, row) => sum + row.amountPence, 0),
    costTypes,
    aggregates: aggregates.map(({ sourceCategory, ...aggregate }) => ({
      ...aggregate,
      qualifier: TRAVEL_QUALIFIERS[sourceCategory] ?? null,
    })),
  };
}
