import { formatCount } from './money.js';

/** 1 → "1st", 112 → "112th". */
export function formatOrdinal(number) {
  const isTeen = number % 100 >= 11 && number % 100 <= 13;
  const suffix = isTeen ? 'th' : ({ 1: 'st', 2: 'nd', 3: 'rd' }[number % 10] ?? 'th');
  return `${formatCount(number)}${suffix}`;
}

/** "6th", or "Joint 104th". `tieCount` counts the members with this amount, the member included. */
export function formatRank(rank, tieCount) {
  return `${tieCount > 1 ? 'Joint ' : ''}${formatOrdinal(rank)}`;
}

/** "6th of 651", or "Joint 104th of 651". */
export function formatNationalRank(rank, tieCount, rankedMemberCount) {
  return `${formatRank(rank, tieCount)} of ${formatCount(rankedMemberCount)}`;
}
