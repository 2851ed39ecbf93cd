const MILLISECONDS_PER_DAY = 86_400_000;
const NEWEST_START_YEAR = 2026;

/** Each Parliament runs from its election to its dissolution. */
export const PARLIAMENTS = [
  { fromDate: '2010-05-06', toDate: '2015-03-30', boundarySet: 2010 },
  { fromDate: '2015-05-07', toDate: '2017-05-03', boundarySet: 2010 },
  { fromDate: '2017-06-08', toDate: '2019-11-06', boundarySet: 2010 },
  { fromDate: '2019-12-12', toDate: '2024-05-30', boundarySet: 2010 },
  { fromDate: '2024-07-04', toDate: null, boundarySet: 2024 },
];

export function addDays(isoDate, dayCount) {
  return new Date(Date.parse(isoDate) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Counts both `fromDate` and `toDate`. */
export function countDays({ fromDate, toDate }) {
  return (Date.parse(toDate) - Date.parse(fromDate)) / MILLISECONDS_PER_DAY + 1;
}

/** Returns the overlap of two periods, or null. A null `toDate` means that a period is open. */
export function intersectPeriods(first, second) {
  const fromDate = first.fromDate > second.fromDate ? first.fromDate : second.fromDate;
  const toDate = [first.toDate, second.toDate].filter(Boolean).sort()[0] ?? null;
  return toDate === null || fromDate <= toDate ? { fromDate, toDate } : null;
}

/** Returns the parts of the member's memberships that lie within `period`, oldest first. */
export function getMembershipsWithin(member, period) {
  return member.memberships.flatMap((membership) => {
    const overlap = intersectPeriods(membership, period);
    return overlap ? [{ ...membership, ...overlap }] : [];
  });
}

/** Returns `yearCount` financial years, oldest first. The newest has no annual totals yet. */
export function listFinancialYears(yearCount) {
  return Array.from({ length: yearCount }, (_, index) => {
    const startYear = NEWEST_START_YEAR - yearCount + 1 + index;
    const id = `${startYear}-${String(startYear + 1).slice(2)}`;
    return {
      id,
      startYear,
      fileSuffix: id.slice(2).replace('-', '_'),
      fromDate: `${startYear}-04-01`,
      toDate: `${startYear + 1}-03-31`,
      releaseDate: `${Math.min(startYear + 1, NEWEST_START_YEAR)}-11-20`,
      hasAnnualTotals: startYear < NEWEST_START_YEAR,
    };
  });
}
