import { formatDate } from '../../../common/dates.js';
import { countDays, getMembershipsWithin } from './calendar.js';

const REFERENCE_START_YEAR = 2025;
const ANNUAL_BUDGET_GROWTH = 1.06;
const REFERENCE_BUDGETS_PENCE = {
  london: { office: 3_956_000, staffing: 28_198_000, accommodation: 0 },
  elsewhere: { office: 3_593_000, staffing: 26_337_000, accommodation: 3_184_000 },
};
const WINDING_UP_DAY_COUNT = 120;

/** Returns how much of `year` the member's budgets cover. A leaver's run on while winding up. */
function getCoverage(member, year) {
  const memberships = getMembershipsWithin(member, year);
  if (memberships.length === 0) return { fraction: 0, hasLeft: false, note: '' };
  const { fromDate } = memberships[0];
  const { toDate } = memberships.at(-1);
  const hasLeft = toDate < year.toDate;
  const dayCount = countDays({ fromDate, toDate }) + (hasLeft ? WINDING_UP_DAY_COUNT : 0);
  const startNote = fromDate > year.fromDate ? `, starting on ${formatDate(fromDate)}` : '';
  return {
    fraction: Math.min(1, dayCount / countDays(year)),
    hasLeft,
    note: startNote + (hasLeft ? ', reduced after leaving the House' : ''),
  };
}

function getBudgets(member, year, { fraction, note }) {
  const { isLondon } = member.seat;
  const referencePence = REFERENCE_BUDGETS_PENCE[isLondon ? 'london' : 'elsewhere'];
  const factor = fraction * ANNUAL_BUDGET_GROWTH ** (year.startYear - REFERENCE_START_YEAR);
  const createBudget = (category, reason) => {
    const amountPence = Math.round((referencePence[category] * factor) / 1000) * 1000;
    return { amountPence, reason: amountPence === 0 ? 'N/A' : reason + note };
  };
  const areaReason = `Usual budget for a seat ${isLondon ? 'in' : 'outside'} London`;
  return {
    office: createBudget('office', areaReason),
    staffing: createBudget('staffing', areaReason),
    accommodation: createBudget('accommodation', 'Usual budget for a rented home in London'),
  };
}

function generateSpend(random, member, budgets, { fraction, hasLeft }) {
  const spendBudget = (category, minimumOffset) => {
    const usage = Math.min(1, member.budgetUsage + random.float(minimumOffset, 0.05));
    return Math.round(budgets[category].amountPence * usage);
  };
  const miscellaneousPence = random.chance(0.25) ? random.integer(5_000, 400_000) : 0;
  return {
    staffing: spendBudget('staffing', -0.04),
    office: spendBudget('office', -0.25),
    accommodation: spendBudget('accommodation', -0.15),
    travel: Math.round(member.travelPence * fraction * random.float(0.8, 1.2)),
    other: hasLeft ? random.integer(1_200_000, 4_800_000) : miscellaneousPence,
  };
}

/**
 * Returns `{ member, budgets, spendPence, hasLeft }` for everybody with costs in `year`.
 * The annual file and the claims file's aggregate rows are both written from it.
 */
export function generateAnnualCosts(random, members, year) {
  return members.flatMap((member) => {
    const coverage = getCoverage(member, year);
    const fixedSpendPence = member.spendPence?.[year.id];
    if (!member.hasAnnualRows || (coverage.fraction === 0 && !fixedSpendPence)) return [];
    const budgets = getBudgets(member, year, coverage);
    const spendPence = fixedSpendPence ?? generateSpend(random, member, budgets, coverage);
    return [{ member, budgets, spendPence, hasLeft: coverage.hasLeft }];
  });
}

/** IPSA adds the seat's type (borough or county constituency) to its name. */
export function getIpsaConstituencyName(member, year) {
  const membership = getMembershipsWithin(member, year).at(-1) ?? member.memberships.at(-1);
  return `${membership.constituency.name} ${member.seat.isLondon ? 'BC' : 'CC'}`;
}
