import { formatWholePounds } from '../../../common/money';
import { formatNationalRank } from '../../../common/ranks';
import { CLOSING_COSTS_NOTE, formatPartYearLabel, formatSharedZero } from '../../../common/wording';

function describeValue(amountPence, hasNoBudget) {
  if (amountPence !== null) return formatWholePounds(amountPence);
  return hasNoBudget ? 'No budget' : 'Not published';
}

/**
 * The wording of one member's amount in an indexed national table. `amountNotes` explain the
 * amount and `serviceNotes` the time served. A year in progress has no `value` or `rank`.
 */
export function describeTableRow(row, measure, table) {
  const serviceNotes = [
    row.isPartYear && formatPartYearLabel(row.periods),
    row.leftDuringYear && table.hasAnnualTotals && CLOSING_COSTS_NOTE,
  ].filter(Boolean);
  if (!table.hasAnnualTotals) return { value: null, rank: null, amountNotes: [], serviceNotes };

  const amountPence = row.amountsPence[measure];
  const tieCount = row.tieCounts[measure];
  const hasNoBudget = measure === 'accommodation' && !row.hasAccommodationBudget;
  const { rankedMemberCount } = table.measures[measure];
  return {
    value: describeValue(amountPence, hasNoBudget),
    rank: row.ranks[measure] && formatNationalRank(row.ranks[measure], tieCount, rankedMemberCount),
    amountNotes: [
      hasNoBudget && amountPence !== null && 'No accommodation budget',
      formatSharedZero(amountPence, tieCount),
    ].filter(Boolean),
    serviceNotes,
  };
}
