import path from 'node:path';
import { formatPence } from '../../../common/money.js';
import { getIpsaConstituencyName } from './annualCosts.js';
import { writeCsvFile } from './files.js';

const ELECTION_START_YEAR = 2024;
/** From this year on, IPSA's headers are shorter and its amounts are formatted as currency. */
const SHORT_HEADER_START_YEAR = 2022;
const NO_BUDGET = { amountPence: 0, reason: 'N/A' };
const WINDING_UP_BUDGET = { amountPence: 5_400_000, reason: 'Budget for closing the office' };

function createHeader(year) {
  const isShort = year.startYear >= SHORT_HEADER_START_YEAR;
  const listBudgetColumns = (label) => [
    isShort ? `${label} budget` : `${label} maximum budget available`,
    'Reason for budget set',
    `${label} spend`,
    `Remaining ${label.toLowerCase()} budget`,
  ];
  const listUncappedColumns = (label) =>
    isShort ? [`${label} (uncapped)`] : [`${label} maximum budget available`, `${label} spend`];
  return [
    "MP's name",
    ...(year.startYear === ELECTION_START_YEAR
      ? ['Previous constituency', 'Constituency since 5 July 2024']
      : ['Constituency']),
    ...['Office', 'Staffing', isShort ? 'Winding-up' : 'Wind-up', 'Accommodation'].flatMap(
      listBudgetColumns,
    ),
    ...['Travel and subsistence', 'Other costs'].flatMap(listUncappedColumns),
    ...(isShort ? [] : ['Overall total spend for this financial year']),
    'pID',
  ];
}

function listConstituencyCells({ member, hasLeft }, year) {
  const name = getIpsaConstituencyName(member, year);
  if (year.startYear !== ELECTION_START_YEAR) return [name];
  const isNewMember = member.memberships[0].fromDate > year.fromDate;
  return [isNewMember ? 'N/A' : name, hasLeft ? 'N/A' : name];
}

function createRow(costs, year) {
  const { member, budgets, spendPence, hasLeft } = costs;
  const isShort = year.startYear >= SHORT_HEADER_START_YEAR;
  const formatAmount = isShort ? formatPence : (amountPence) => String(amountPence / 100);
  const listBudgetCells = (budget, amountPence, overrides) => [
    overrides?.budget ?? formatAmount(budget.amountPence),
    budget.reason,
    overrides?.spend ?? formatAmount(amountPence),
    formatAmount(budget.amountPence - amountPence),
  ];
  const listCategoryCells = (category) =>
    listBudgetCells(
      budgets[category],
      spendPence[category],
      member.cellOverrides?.[year.id]?.[category],
    );
  const listUncappedCells = (amountPence) => [
    ...(isShort ? [] : ['N/A']),
    formatAmount(amountPence),
  ];

  // Since the 2024 election, the cost of closing an office is published under "Other costs".
  const hasWindingUpFigures = year.startYear < ELECTION_START_YEAR;
  const windingUpPence = hasWindingUpFigures && hasLeft ? spendPence.other : 0;
  const totalPence = Object.values(spendPence).reduce((sum, amountPence) => sum + amountPence);
  return [
    member.name,
    ...listConstituencyCells(costs, year),
    ...listCategoryCells('office'),
    ...listCategoryCells('staffing'),
    ...(hasWindingUpFigures
      ? listBudgetCells(hasLeft ? WINDING_UP_BUDGET : NO_BUDGET, windingUpPence)
      : ['N/A', 'N/A', 'N/A', 'N/A']),
    ...listCategoryCells('accommodation'),
    ...listUncappedCells(spendPence.travel),
    ...listUncappedCells(spendPence.other - windingUpPence),
    ...(isShort ? [] : [formatAmount(totalPence)]),
    member.id,
  ];
}

/** Moves the office costs to a second row for the same member. */
function splitCosts(costs) {
  const { budgets, spendPence } = costs;
  return [
    {
      ...costs,
      budgets: { ...budgets, office: NO_BUDGET },
      spendPence: { ...spendPence, office: 0 },
    },
    {
      ...costs,
      budgets: { office: budgets.office, staffing: NO_BUDGET, accommodation: NO_BUDGET },
      spendPence: { office: spendPence.office, staffing: 0, accommodation: 0, travel: 0, other: 0 },
    },
  ];
}

export async function writeAnnualTotalFile(outputDirectory, year, annualCosts) {
  await writeCsvFile(path.join(outputDirectory, `ipsa/totalSpend_${year.fileSuffix}.csv`), {
    header: createHeader(year),
    rows: annualCosts
      .flatMap((costs) => (costs.member.splitRowYearId === year.id ? splitCosts(costs) : [costs]))
      .map((costs) => createRow(costs, year)),
    byteOrderMarkCount: year.startYear === ELECTION_START_YEAR ? 3 : 2,
  });
}
