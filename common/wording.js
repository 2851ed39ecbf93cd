// Context that accompanies a figure on screens, in graphics and in CSV files.

import { formatPeriod } from './dates.js';

export const SALARY_NOTE = 'Includes staff pay. This is not the MP’s salary.';
export const CLOSING_COSTS_NOTE = 'Includes costs of closing the office after leaving';
export const CONTEXT_NOTE = 'Figures should be read in context';
export const IPSA_NAME = 'Independent Parliamentary Standards Authority (IPSA)';

/** "Part year: 1 Apr 2024 to 30 May 2024". `periods` are the periods served within the year. */
export function formatPartYearLabel(periods) {
  return `Part year: ${periods.map(formatPeriod).join(' and ')}`;
}
