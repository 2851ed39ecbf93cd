/** IPSA's 2010-11 publication omits payroll, so no earlier year can be shown as complete. */
export const FIRST_SUPPORTED_YEAR_ID = '2011-12';

export const UNSUPPORTED_YEAR_REASON =
  `years before ${FIRST_SUPPORTED_YEAR_ID} cannot be loaded: IPSA's 2010-11 file lacks payroll, ` +
  'so its totals would be far too low';

/** 2025 → { id: "2025-26", startDate: "2025-04-01", endDate: "2026-03-31" }. */
export function createFinancialYear(startYear) {
  return {
    id: `${startYear}-${String(startYear + 1).slice(2)}`,
    startDate: `${startYear}-04-01`,
    endDate: `${startYear + 1}-03-31`,
  };
}

/** Reads "25_26", "2025-26" or "2025/2026". Returns null unless the two years are consecutive. */
export function parseFinancialYear(text) {
  const match = /^(?:20)?(\d\d)[_/-](?:20)?(\d\d)$/.exec(text);
  if (!match || Number(match[1]) + 1 !== Number(match[2])) return null;
  return createFinancialYear(2000 + Number(match[1]));
}

/** True if the inclusive period has a day in `year`. A null `toDate` means no end. */
export function overlapsYear({ fromDate, toDate }, year) {
  return fromDate <= year.endDate && (toDate === null || toDate >= year.startDate);
}
