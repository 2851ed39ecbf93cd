// Context that accompanies a figure on screens, in graphics and in CSV files.

import { formatDate, formatMonth, formatPeriod } from './dates.js';
import { formatCount, formatWholePounds } from './money.js';

export const SALARY_NOTE = 'Includes staff pay. This is not the MP’s salary.';
export const CLOSING_COSTS_NOTE = 'Includes costs of closing the office after leaving';
export const CONTEXT_NOTE = 'Figures should be read in context';
export const IPSA_NAME = 'Independent Parliamentary Standards Authority (IPSA)';

/** "Part year: 1 Apr 2024 to 30 May 2024". `periods` are the periods served within the year. */
export function formatPartYearLabel(periods) {
  return `Part year: ${periods.map(formatPeriod).join(' and ')}`;
}

/** "MP since 7 May 2015", or "MP 1 May 1997 to 30 May 2024". Separate periods are all listed. */
export function formatService(servicePeriods) {
  return `MP ${servicePeriods.map(formatPeriod).join(' and ')}`;
}

/** One membership, which runs from an election: "Elected 12 Dec 2019, sat until 30 May 2024". */
export function formatMembership({ fromDate, toDate }) {
  return `Elected ${formatDate(fromDate)}${toDate ? `, sat until ${formatDate(toDate)}` : ''}`;
}

/** "budget £35,930", "no fixed budget", "no budget" or "budget not published". */
export function formatBudget({ budgetState, budgetPence }) {
  if (budgetState === 'capped') return `budget ${formatWholePounds(budgetPence)}`;
  return { uncapped: 'no fixed budget', none: 'no budget', not_published: 'budget not published' }[
    budgetState
  ];
}

/** "548 MPs had £0.00" for a zero amount that several members share; otherwise null. */
export function formatSharedZero(amountPence, tieCount) {
  return amountPence === 0 && tieCount > 1 ? `${formatCount(tieCount)} MPs had £0.00` : null;
}

/** "1 claim", "1,204 claims". */
export function formatQuantity(count, singularNoun, pluralNoun = `${singularNoun}s`) {
  return `${formatCount(count)} ${count === 1 ? singularNoun : pluralNoun}`;
}

/** Says when the annual totals of a year in progress are expected. */
export function formatTotalsDue({ annualTotalsDueDate }) {
  return `Annual totals and ranks are expected in ${formatMonth(annualTotalsDueDate)}.`;
}
