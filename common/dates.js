// Calendar dates are "YYYY-MM-DD" strings. They never pass through Date, which applies a time zone.

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

function splitDate(isoDate) {
  const [year, month, day] = isoDate.split('-').map(Number);
  return { year, monthName: MONTH_NAMES[month - 1], day };
}

/** "2026-03-22" → "22 Mar 2026". */
export function formatDate(isoDate) {
  const { year, monthName, day } = splitDate(isoDate);
  return `${day} ${monthName.slice(0, 3)} ${year}`;
}

/** "2026-11-21" → "November 2026". */
export function formatMonth(isoDate) {
  const { year, monthName } = splitDate(isoDate);
  return `${monthName} ${year}`;
}

/** "1 Apr 2024 to 30 May 2024", or "since 4 Jul 2024" when `toDate` is null. */
export function formatPeriod({ fromDate, toDate }) {
  return toDate
    ? `${formatDate(fromDate)} to ${formatDate(toDate)}`
    : `since ${formatDate(fromDate)}`;
}
