import { getClosingCostsNote } from '../../../common/closingCosts';
import { formatPence, formatWholePounds } from '../../../common/money';
import { formatPartYearLabel } from '../../../common/wording';

/** Reduces the API's trend items to one measure. A null `amountPence` is a gap. */
export function getTrendPoints(items, measure) {
  return items.map(({ amountsPence, typicalPence, ...item }) => ({
    ...item,
    measure,
    amountPence: amountsPence[measure],
    typicalPence: amountsPence[measure] === null ? null : typicalPence[measure],
  }));
}

/** Returns a function from pence to the distance below the top of a plot of `plotHeight`. */
export function createTrendScale(points, plotHeight) {
  const values = points.flatMap((point) => [point.amountPence ?? 0, point.typicalPence ?? 0]);
  const minPence = Math.min(0, ...values);
  // The lower bound of 1 keeps the range positive when every amount is zero.
  const maxPence = Math.max(1, ...values);
  return (amountPence) => ((maxPence - amountPence) / (maxPence - minPence)) * plotHeight;
}

export function formatGapReason({ isMember }) {
  return isMember ? 'not published' : 'not an MP that year';
}

/** The part-year dates and the closing-costs note of one year, or '' if neither applies. */
export function formatYearContext({ isPartYear, leftDuringYear, periods, measure }) {
  return [
    isPartYear && formatPartYearLabel(periods),
    leftDuringYear && getClosingCostsNote(measure),
  ]
    .filter(Boolean)
    .join('. ');
}

/** The text alternative of one column. */
export function describeTrendPoint(point) {
  const { yearId, amountPence, typicalPence } = point;
  if (amountPence === null) return `${yearId}, ${formatGapReason(point)}`;
  return [
    yearId,
    formatPence(amountPence),
    typicalPence !== null && `typical full year ${formatWholePounds(typicalPence)}`,
    formatYearContext(point),
  ]
    .filter(Boolean)
    .join(', ');
}
