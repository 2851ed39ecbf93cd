import { MEASURE_LABELS, MEASURES } from '../../../common/categories';
import { createMoneyCell, formatCsv } from '../../../common/csv';
import { formatMonth } from '../../../common/dates';
import { formatCount } from '../../../common/money';
import { CONTEXT_NOTE, IPSA_NAME, SALARY_NOTE } from '../../../common/wording';
import { describeTableRow } from '../../components/costs/describeTableRow';
import { describeFilters, describeSort } from './describeView';

function listRowNotes(row, table) {
  return [
    ...describeTableRow(row, 'total', table).serviceNotes,
    !row.hasAccommodationBudget && 'No accommodation budget',
    row.amountsPence.total === null && 'Costs not published',
  ].filter(Boolean);
}

/** `[heading, getCell]` for each column. The rank is that of the sorted `measure`. */
function listColumns(table, measure) {
  const rankHeading = `${MEASURE_LABELS[measure]} rank (of ${table.measures[measure].rankedMemberCount})`;
  return [
    ['Financial year', () => table.yearId],
    ['MP', (row) => row.name],
    ['Parliament ID', (row) => row.memberId],
    ['Party', (row) => row.party],
    ['Constituency', (row) => row.constituency],
    ...MEASURES.map((columnMeasure) => [
      `${MEASURE_LABELS[columnMeasure]} (£)`,
      (row) => createMoneyCell(row.amountsPence[columnMeasure]),
    ]),
    [rankHeading, (row) => row.ranks[measure]],
    ['MPs sharing this rank', (row) => row.tieCounts[measure]],
    ['Full year', (row) => (row.isPartYear ? 'No' : 'Yes')],
    ['Notes', (row) => listRowNotes(row, table).join('. ')],
  ];
}

/** Returns `{ fileName, content }` for `rows`, below their year, filters and source. */
export function createTableCsv({ table, rows, view, isSampleData }) {
  const columns = listColumns(table, view.measure);
  const rowCount = `${formatCount(rows.length)} of ${formatCount(table.items.length)} MPs`;
  const source = isSampleData
    ? 'sample data about invented people'
    : `${IPSA_NAME}, ${formatMonth(table.releaseDate)}`;
  return {
    fileName: `mp-costs-${table.yearId}.csv`,
    content: formatCsv([
      [`MPs’ staffing and business costs, ${table.yearId}`],
      [`Covers: ${[rowCount, ...describeFilters(view), describeSort(view)].join('. ')}`],
      [`Source: ${source}`],
      [`${SALARY_NOTE} Ranks are national. An empty amount is not published. ${CONTEXT_NOTE}.`],
      [],
      columns.map(([heading]) => heading),
      ...rows.map((row) => columns.map(([, getCell]) => getCell(row))),
    ]),
  };
}
