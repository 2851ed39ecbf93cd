import { CATEGORIES } from '../../../../common/categories.js';
import { describeUnknownColumn, mapAnnualTotalColumns } from './annualTotalColumns.js';
import { readCsvHeader } from './csvHeader.js';
import { readCsvRows } from './csvRows.js';
import { isNotApplicable, MAX_INTEGER, parseId, parsePence, ValueError } from './values.js';

/** When a member's rows disagree, the earliest state in this list describes their combined budget. */
const BUDGET_STATE_PRECEDENCE = ['uncapped', 'capped', 'none', 'not_published'];

/** "N/A" means that the heading did not apply, so nothing was spent. An empty cell is unknown. */
function parseSpend(text) {
  return isNotApplicable(text) ? 0 : parsePence(text);
}

function parseBudget(text) {
  if (text === '') return { state: 'not_published' };
  if (isNotApplicable(text)) return { state: 'none' };
  if (/^uncapped$/i.test(text)) return { state: 'uncapped' };
  const [, amountText = text, note] = /^(£? ?[\d,.]*\d)\.? ?([^\d,.].*\p{L}.*)$/u.exec(text) ?? [];
  const pence = parsePence(amountText);
  if (pence < 0) throw new ValueError('expected a budget of zero or more');
  return pence === 0 ? { state: 'none', note } : { state: 'capped', pence, note };
}

function readBudget(row, { isCapped, budgetIndex, reasonIndex }) {
  if (!isCapped) return { state: 'uncapped', reasons: [] };
  if (budgetIndex === undefined) return { state: 'not_published', reasons: [] };
  const { state, pence, note } = row.parse(budgetIndex, parseBudget);
  const reason = reasonIndex === undefined ? '' : row.getText(reasonIndex);
  return { state, pence, reasons: [reason, note].filter((text) => text && !isNotApplicable(text)) };
}

/** Sums the values that are present; null if none is. */
function sumPublished(amounts) {
  const publishedAmounts = amounts.filter(Number.isInteger);
  return publishedAmounts.length > 0 ? publishedAmounts.reduce((sum, pence) => sum + pence) : null;
}

function combineEntries(entries) {
  const budgets = entries.map(({ budget }) => budget);
  const budgetState = BUDGET_STATE_PRECEDENCE.find((state) =>
    budgets.some((budget) => budget.state === state),
  );
  return {
    amountPence: sumPublished(entries.map(({ amountPence }) => amountPence)),
    budgetState,
    budgetPence: budgetState === 'capped' ? sumPublished(budgets.map(({ pence }) => pence)) : null,
    budgetReason: [...new Set(budgets.flatMap(({ reasons }) => reasons))].join('; ') || null,
  };
}

function createMemberTotals(memberId, rows, headings) {
  const measures = {};
  for (const category of CATEGORIES) {
    const categoryHeadings = headings.filter((heading) => heading.category === category);
    const entries = rows.flatMap((row) =>
      categoryHeadings.map((heading) => ({
        amountPence: row.parseOptional(heading.spendIndex, parseSpend),
        budget: readBudget(row, heading),
      })),
    );
    measures[category] = combineEntries(entries);
  }
  const amountPence = sumPublished(CATEGORIES.map((category) => measures[category].amountPence));
  measures.total = { amountPence, budgetState: null, budgetPence: null, budgetReason: null };

  const sums = Object.values(measures).flatMap((entry) => [entry.amountPence, entry.budgetPence]);
  if (sums.some((pence) => Math.abs(pence) > MAX_INTEGER)) {
    throw rows[0].createError(`the amounts of member ${memberId} sum to over £21 million.`);
  }
  return { memberId, line: rows.at(-1).line, measures };
}

/** IPSA has published a file with stray copies of pID in an unnamed column. They are not amounts. */
function assertNoUnknownAmount(row, unknownIndexes) {
  for (const index of unknownIndexes) {
    const text = row.getText(index);
    if (/^[-£(\d,. ]*\d\)?$/.test(text) && text !== row.getText('pID')) {
      throw row.createError(
        describeUnknownColumn(row.header.names[index] || `number ${index + 1}`),
      );
    }
  }
}

/** Two rows of one member are two seats in one year. Identical rows are a copying error. */
function assertNotRepeated(row, earlierRows, headings) {
  const getSpendTexts = (anyRow) => headings.map(({ spendIndex }) => anyRow.getText(spendIndex));
  const spendText = getSpendTexts(row).join('|');
  const twin = earlierRows.find((earlierRow) => getSpendTexts(earlierRow).join('|') === spendText);
  if (twin && /[1-9]/.test(spendText)) {
    throw row.createError(
      `the row repeats line ${twin.line}, which would double a member's total.`,
    );
  }
}

/**
 * Reads totalSpend_<yy_yy>.csv. Returns one `{ memberId, line, measures }` per member, where
 * `measures` holds the source columns of MemberTotal by measure.
 */
export async function readAnnualTotals(path) {
  const header = await readCsvHeader(path, 'pID');
  const { headings, unknownIndexes } = mapAnnualTotalColumns(header);
  const rowsByMemberId = new Map();

  for await (const row of readCsvRows(header)) {
    assertNoUnknownAmount(row, unknownIndexes);
    const memberId = row.parse('pID', parseId);
    const earlierRows = rowsByMemberId.get(memberId) ?? [];
    assertNotRepeated(row, earlierRows, headings);
    rowsByMemberId.set(memberId, [...earlierRows, row]);
  }
  return [...rowsByMemberId].map(([memberId, rows]) =>
    createMemberTotals(memberId, rows, headings),
  );
}
